import { inBatches } from '../../batches.js';
import {
  COMPLEXES_AT_ONCE,
  loadOutdatedIds,
  republishComplexes,
} from '../publish/publishComplexes.js';

/** After an upgrade, composes the stored complexes, or the one asked for, again. It asks no source. */
export async function recomposeOutdated(context) {
  const { db, report, complexId } = context;
  const ids = (await loadOutdatedIds(db)).filter((id) => !complexId || id === complexId);
  if (ids.length > 0) report(`Composing ${ids.length} stored complexes again for this version`);
  for (const batch of inBatches(ids, COMPLEXES_AT_ONCE)) {
    const failures = await context.inTurn(() => republishComplexes(db, batch, context));
    for (const { id, reason } of failures) report(`warning: ${id} stays as it was: ${reason}`);
  }
}
