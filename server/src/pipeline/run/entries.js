import { distinct, groupedBy } from '#core';
import { causeOf, isDatabaseOutage } from '../../errors.js';
import { publishComplexes } from '../publish/publishComplexes.js';
import { orderWarnings } from '../read/facts/periods.js';
import { readEntries } from '../read/operator/entryFolder.js';
import { resolveComplexId } from '../store/complexes.js';
import { storeEntry } from '../store/entries.js';

/** With one complex asked for: its entries, and the mistakes that cannot be told to be another's. */
async function ofAskedComplex({ db, complexId }, results) {
  if (!complexId) return results;
  const ids = await Promise.all(results.map(({ id }) => id && resolveComplexId(db, id)));
  return results.filter((_, index) => !ids[index] || ids[index] === complexId);
}

const importEntry = (context, result) =>
  context.db.transaction(async (tx) => {
    await storeEntry(tx, result);
    await publishComplexes(tx, [await resolveComplexId(tx, result.id)], context);
  });

export const entriesSource = {
  name: 'operator-files',
  async run(context) {
    const read = await readEntries(context.settings.dataDir, context.sampleEntries);
    const results = await ofAskedComplex(context, read.results);
    const outcome = { rows: 0, rejected: [], warnings: read.warnings };
    const reject = ({ file }, reason) => outcome.rejected.push({ id: file, reason });
    for (const result of results.filter(({ reason }) => reason)) reject(result, result.reason);

    const readable = results.filter(({ reason }) => !reason);
    for (const [id, [result, twin]] of groupedBy(readable, (each) => each.id)) {
      if (twin) {
        reject(twin, `id: ${id} is also in ${result.file}; keep one of the two`);
        continue;
      }
      try {
        await context.inTurn(() => importEntry(context, result));
        outcome.rows++;
      } catch (error) {
        if (isDatabaseOutage(error)) throw error;
        reject(result, causeOf(error));
      }
      const periods = Object.values(result.entry?.stages ?? {})
        .flat()
        .filter(({ from }) => from);
      outcome.warnings.push(...orderWarnings(periods).map((text) => `${result.file}: ${text}`));
    }
    const files = distinct(outcome.rejected.map(({ id }) => id));
    return {
      ...outcome,
      error: files.length > 0 ? `Mend the mistakes in ${files.join(', ')}` : null,
    };
  },
};
