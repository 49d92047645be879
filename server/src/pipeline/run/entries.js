import { groupedBy } from '#core';
import { causeOf, isDatabaseOutage } from '../../errors.js';
import { publishComplexes } from '../publish/publishComplexes.js';
import { orderWarnings } from '../read/facts/periods.js';
import { readEntries } from '../read/operator/entryFolder.js';
import { resolveComplexId } from '../store/complexes.js';
import { storeEntry } from '../store/entries.js';

async function importEntry(context, result) {
  const complexId = await resolveComplexId(context.db, result.id);
  if (context.complexId && context.complexId !== complexId) return false;
  await context.db.transaction(async (tx) => {
    await storeEntry(tx, result);
    await publishComplexes(tx, [complexId], context);
  });
  return true;
}

export const entriesSource = {
  name: 'operator-files',
  async run(context) {
    const results = await readEntries(context.settings.dataDir, context.sampleEntries);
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
        if (await context.inTurn(() => importEntry(context, result))) outcome.rows++;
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
