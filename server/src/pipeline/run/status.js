import { LAST_HOLIDAY_YEAR, daysBetween, kstDay } from '#core';
import { readCallsBySource } from '../read/portal/quota.js';
import { loadComplexesWithoutFindings } from '../store/findings.js';
import { loadRuns } from '../store/sourceRuns.js';
import { announcementFolderSource } from './announcementFolder.js';
import { entriesSource } from './entries.js';
import { findOperatorWarnings } from './operatorWarnings.js';

const HOLIDAY_WARNING_DAYS = 90;

function holidayWarnings(today) {
  const lastDay = `${LAST_HOLIDAY_YEAR}-12-31`;
  if (daysBetween(today, lastDay) > HOLIDAY_WARNING_DAYS) return [];
  return [
    `The table of public holidays ends on ${lastDay}, and later ones count as working days. ` +
      'Update @hyunbinseo/holidays-kr, then release the server and the app.',
  ];
}

/**
 * Each source's latest read, the open complexes whose announcement has not been read, and the
 * `warnings` that belong to no source.
 */
export async function readStatus({ db, now }) {
  const today = kstDay(now);
  const calls = await readCallsBySource(db, today);
  const { ofEntries, ofFiles } = await findOperatorWarnings(db, now);
  const standing = { [entriesSource.name]: ofEntries, [announcementFolderSource.name]: ofFiles };
  const runs = await loadRuns(db);
  return {
    sources: runs.map(({ readThrough, warnings, ...run }) => ({
      ...run,
      warnings: [...warnings, ...(standing[run.name] ?? [])],
      callsToday: calls.get(run.name) ?? 0,
    })),
    missingAnnouncements: await loadComplexesWithoutFindings(db, today),
    warnings: holidayWarnings(today),
  };
}
