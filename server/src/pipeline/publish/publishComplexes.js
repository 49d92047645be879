import { isDeepStrictEqual } from 'node:util';
import { desc, inArray, lt } from 'drizzle-orm';
import { raiseContentVersion } from '../../db/contentVersion.js';
import { complexes, details } from '../../db/schema/content.js';
import { COMPOSITION_VERSION, composeComplex } from '../compose/composeComplex.js';
import { weighLayers } from '../compose/newerWord.js';
import { loadLayers, storeStandings } from '../store/layers.js';
import { selectAmong, upsert } from '../store/queries.js';
import { publishDetails } from './publishDetails.js';

function compose(layers, { now, isSample }) {
  const { inForce, changed } = weighLayers(layers);
  return { ...composeComplex({ ...inForce, now, isSample }), standings: changed };
}

/** The row to write, or none if the stored one says the same. */
function changedRow({ summaries, scoreTables, terms, standings, ...row }, stored) {
  if (!stored) return { ...row, revision: 1 };
  const { revision, compositionVersion, ...old } = stored;
  const record = { ...row.record, updatedAt: old.record.updatedAt };
  if (isDeepStrictEqual({ ...row, record }, old)) return [];
  const isSameEvent =
    record.status === old.record.status && isDeepStrictEqual(row.schedule, old.schedule);
  return { ...row, revision: isSameEvent ? revision : revision + 1 };
}

async function writeComplexes(tx, composed) {
  const ids = composed.map(({ id }) => id);
  const stored = new Map((await selectAmong(tx, complexes.id, ids)).map((row) => [row.id, row]));
  const stamp = { compositionVersion: COMPOSITION_VERSION };
  const outdated = ids.filter((id) => stored.get(id)?.compositionVersion < COMPOSITION_VERSION);
  if (outdated.length > 0)
    await tx.update(complexes).set(stamp).where(inArray(complexes.id, outdated));

  const changed = composed.flatMap((row) => changedRow(row, stored.get(row.id)));
  await upsert(
    tx,
    complexes,
    complexes.id,
    changed.map((row) => ({ ...row, ...stamp })),
  );
  if (changed.length > 0) await raiseContentVersion(tx);

  for (const { standings } of composed) await storeStandings(tx, standings);

  const byId = (field) => new Map(composed.map((row) => [row.id, row[field]]));
  await publishDetails(tx, 'summaries', byId('summaries'), ids.length);
  await publishDetails(tx, 'score-tables', byId('scoreTables'), ids.length);
  await publishDetails(tx, 'terms', byId('terms'), ids.length);
}

async function withdrawComplexes(tx, ids) {
  if (ids.length === 0) return;
  const gone = await tx
    .delete(complexes)
    .where(inArray(complexes.id, ids))
    .returning({ id: complexes.id });
  await tx.delete(details).where(inArray(details.complexId, ids));
  if (gone.length > 0) await raiseContentVersion(tx);
}

/**
 * Publishes the complexes from their stored layers, and withdraws an id that is no longer one.
 * Call it in the transaction that changed a layer, so that no half-imported complex is served.
 */
export async function publishComplexes(tx, ids, context) {
  const composed = (await loadLayers(tx, ids)).map((layers) => compose(layers, context));
  await writeComplexes(tx, composed);
  await withdrawComplexes(
    tx,
    ids.filter((id) => !composed.some((row) => row.id === id)),
  );
}

/** The complexes that an earlier version composed. Those that end last come first. */
export async function loadOutdatedIds(db) {
  const rows = await db
    .select({ id: complexes.id })
    .from(complexes)
    .where(lt(complexes.compositionVersion, COMPOSITION_VERSION))
    .orderBy(desc(complexes.lastDay), complexes.id);
  return rows.map(({ id }) => id);
}

/**
 * Publishes complexes whose layers have not changed, so it withdraws none. One that cannot be
 * composed stays as it is, and is among the `{id, reason}` that this resolves to.
 */
export async function republishComplexes(tx, ids, context) {
  const [composed, failures] = [[], []];
  for (const layers of await loadLayers(tx, ids)) {
    try {
      composed.push(compose(layers, context));
    } catch (error) {
      failures.push({ id: layers.id, reason: error.message });
    }
  }
  await writeComplexes(tx, composed);
  return failures;
}
