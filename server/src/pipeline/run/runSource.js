import { kstDay, kstIso } from '#core';
import { causeOf } from '../../errors.js';
import { cleanText } from '../read/facts/cells.js';
import { loadRun, storeRun } from '../store/sourceRuns.js';

const MOST_REMARKS_KEPT = 200;
const MOST_REMARKS_PRINTED = 20;

function successfulRun(
  { now, from, isListsOnly },
  name,
  { rows, rejected, warnings, error = null },
) {
  return {
    name,
    lastAttemptAt: kstIso(now),
    lastSuccessAt: kstIso(now),
    // A range that the operator chose, or a shortened one, may leave a gap before it.
    ...(!from && !isListsOnly && { readThrough: kstDay(now) }),
    rows,
    rejected: rejected
      .slice(0, MOST_REMARKS_KEPT)
      .map(({ id, reason }) => ({ id: cleanText(id), reason: cleanText(reason) })),
    warnings: warnings.slice(0, MOST_REMARKS_KEPT).map(cleanText),
    error,
  };
}

function printOutcome(report, name, { rows, rejected, warnings }) {
  report(`${name}: ${rows} rows, ${rejected.length} set aside`);
  const remarks = [
    ...rejected.map(({ id, reason }) => `set aside ${id}: ${reason}`),
    ...warnings.map((warning) => `warning: ${warning}`),
  ];
  for (const remark of remarks.slice(0, MOST_REMARKS_PRINTED)) report(`  ${cleanText(remark)}`);
  if (remarks.length > MOST_REMARKS_PRINTED) report('  `aptcal status` lists more');
}

/**
 * Runs one source, whose `run(context)` takes it through the four steps and resolves to
 * `{rows, rejected, warnings}`, and records how it went. An `error` among those fails a source
 * that was read to its end.
 * Its failure is its own: this rejects only if the database does. Resolves to null if the source
 * has nothing to do with the one complex asked for.
 */
export async function runSource(context, { name, run }) {
  const { db, now, complexId, report } = context;
  // Reading one complex says nothing about how fresh the source is.
  const record = (row) => complexId || storeRun(db, row);
  const last = await loadRun(db, name);
  try {
    const outcome = await run({
      ...context,
      portal: context.portalFor(name),
      readThrough: last?.readThrough,
      lastRejected: last?.rejected ?? [],
    });
    if (!outcome) return null;
    await record(successfulRun(context, name, outcome));
    printOutcome(report, name, outcome);
    const { rows, rejected, error = null } = outcome;
    return { name, ok: !error, rows, rejected, error };
  } catch (cause) {
    const error = cleanText(causeOf(cause));
    await record({ name, lastAttemptAt: kstIso(now), error });
    report(`${name}: failed: ${error}`);
    return { name, ok: false, rows: 0, rejected: [], error };
  }
}
