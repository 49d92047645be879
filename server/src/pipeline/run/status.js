import { kstDay } from '#core';
import { readCallsBySource } from '../read/portal/quota.js';
import { loadComplexesWithoutFindings } from '../store/findings.js';
import { loadRuns } from '../store/sourceRuns.js';
import { entriesSource } from './entries.js';
import { findEntryWarnings } from './entryWarnings.js';

/** Each source's latest read, and the open complexes whose announcement has not been read. */
export async function readStatus({ db, now }) {
  const today = kstDay(now);
  const calls = await readCallsBySource(db, today);
  const ofEntries = await findEntryWarnings(db, now);
  const runs = await loadRuns(db);
  return {
    sources: runs.map(({ readThrough, warnings, ...run }) => ({
      ...run,
      warnings: run.name === entriesSource.name ? [...warnings, ...ofEntries] : warnings,
      callsToday: calls.get(run.name) ?? 0,
    })),
    missingAnnouncements: await loadComplexesWithoutFindings(db, today),
  };
}
