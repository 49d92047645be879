// The operator's files in DATA_DIR/manual. Entries are kept in the database, so a mistake, or a
// replica without the file, takes nothing away.
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { groupedBy } from '#core';
import { manualEntries } from '../../db/schema/pipeline.js';
import { causeOf, isDatabaseOutage } from '../../errors.js';
import { listFolder, readFileUpTo } from '../read/operator/folders.js';
import { resolveComplexId } from '../store/complexes.js';
import { publishComplexes } from '../publish/publishComplexes.js';
import { orderWarnings } from '../read/facts/periods.js';
import { upsert } from '../store/upsert.js';
import { parseOperatorFile } from '../read/operator/parseFile.js';

const MAX_FILE_BYTES = 256 * 1024;

async function readResults({ settings, sampleEntries = [] }) {
  const folder = path.join(settings.dataDir, 'manual');
  const results = [];
  for (const name of await listFolder(folder, /\.ya?ml$/i)) {
    const file = `manual/${name}`;
    try {
      const bytes = await readFileUpTo(MAX_FILE_BYTES, folder, name);
      const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
      results.push(...parseOperatorFile(text).map((result) => ({ file, ...result })));
    } catch (error) {
      results.push({ file, reason: error.message });
    }
  }
  const isOverridden = ({ id }) => results.some((result) => result.id === id);
  const samples = sampleEntries.flatMap(parseOperatorFile).filter((each) => !isOverridden(each));
  return [...results, ...samples.map((result) => ({ file: 'sample', ...result }))];
}

const storeEntry = (tx, { id, entry }) =>
  entry
    ? upsert(tx, manualEntries, manualEntries.complexId, [{ complexId: id, entry }])
    : tx.delete(manualEntries).where(eq(manualEntries.complexId, id));

async function publishEntry(context, result) {
  const complexId = await resolveComplexId(context.db, result.id);
  if (context.complexId && context.complexId !== complexId) return false;
  await publishComplexes(context, [complexId], (tx) => storeEntry(tx, result));
  return true;
}

export const operatorSource = {
  name: 'operator-files',
  async read(context) {
    const results = await readResults(context);
    const outcome = { rows: 0, rejected: [], warnings: [] };
    const reject = ({ file }, reason) => outcome.rejected.push({ id: file, reason });
    for (const result of results.filter(({ reason }) => reason)) reject(result, result.reason);

    const readable = results.filter(({ reason }) => !reason);
    for (const [id, [result, twin]] of groupedBy(readable, (each) => each.id)) {
      if (twin) {
        reject(twin, `id: ${id} is also in ${result.file}; keep one of the two`);
        continue;
      }
      try {
        if (await context.inTurn(() => publishEntry(context, result))) outcome.rows++;
      } catch (error) {
        if (isDatabaseOutage(error)) throw error;
        reject(result, causeOf(error));
      }
      const periods = Object.values(result.entry?.stages ?? {})
        .flat()
        .filter(({ from }) => from);
      outcome.warnings.push(...orderWarnings(periods).map((text) => `${result.file}: ${text}`));
    }
    return outcome;
  },
};
