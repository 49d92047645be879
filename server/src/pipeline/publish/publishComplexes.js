import { isDeepStrictEqual } from 'node:util';
import { desc, inArray, lt } from 'drizzle-orm';
import { raiseContentVersion } from '../../db/contentVersion.js';
import { complexes, details } from '../../db/schema/content.js';
import { COMPOSITION_VERSION, composeComplex } from '../compose/composeComplex.js';
import { weighLayers } from '../compose/newerWord.js';
import { loadLayers, storingStandings } from '../store/layers.js';
import { selectAmong, upserting, writeTogether } from '../store/queries.js';
import { planDetails } from './publishDetails.js';

// On the embedded database, a user's sync waits for the statement in progress.
export const COMPLEXES_AT_ONCE = 25;

/** The field of a composed complex that each of its routes serves. */
const DETAIL_FIELDS = { summaries: 'summaries', 'score-tables': 'scoreTables', terms: 'terms' };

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

const withdrawing = (db, ids) =>
  ids.length === 0
    ? []
    : [
        db.delete(complexes).where(inArray(complexes.id, ids)),
        db.delete(details).where(inArray(details.complexId, ids)),
      ];

/** The statements that publish what is `composed`, and withdraw the complexes `formerIds`. */
async function planPublication(db, composed, formerIds = []) {
  const byId = new Map(composed.map((row) => [row.id, row]));
  const ids = [...byId.keys()];
  const rows = await selectAmong(db, complexes.id, [...ids, ...formerIds]);
  const stored = new Map(rows.map((row) => [row.id, row]));
  const stamp = { compositionVersion: COMPOSITION_VERSION };

  const changed = composed.flatMap((row) => changedRow(row, stored.get(row.id)));
  const publishing = [
    ...upserting(
      complexes,
      complexes.id,
      changed.map((row) => ({ ...row, ...stamp })),
    ),
    ...(await planDetails(
      db,
      Object.keys(DETAIL_FIELDS),
      ids,
      (kind, id) => byId.get(id)[DETAIL_FIELDS[kind]],
    )),
    ...withdrawing(
      db,
      formerIds.filter((id) => stored.has(id)),
    ),
  ];
  const stillGood = ids
    .filter((id) => stored.get(id)?.compositionVersion < COMPOSITION_VERSION)
    .filter((id) => !changed.some((row) => row.id === id));
  return [
    ...publishing,
    ...(publishing.length > 0 ? [raiseContentVersion(db)] : []),
    ...(stillGood.length > 0
      ? [db.update(complexes).set(stamp).where(inArray(complexes.id, stillGood))]
      : []),
    ...composed.flatMap(({ standings }) => storingStandings(db, standings)),
  ];
}

/**
 * Publishes the complexes from their layers, and withdraws an id that is no longer one. So that no
 * half-imported complex is served, call it in the transaction that changed a layer, or pass what
 * is `pending`: the complexes' `notices` as they will be, and the `writes` that make them so.
 */
export async function publishComplexes(db, ids, context, pending = { writes: [] }) {
  const layers = await loadLayers(db, ids, pending.notices);
  const composed = layers.map((ofComplex) => compose(ofComplex, context));
  const formerIds = ids.filter((id) => !composed.some((row) => row.id === id));
  await writeTogether(db, [...pending.writes, ...(await planPublication(db, composed, formerIds))]);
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
export async function republishComplexes(db, ids, context) {
  const [composed, failures] = [[], []];
  for (const layers of await loadLayers(db, ids)) {
    try {
      composed.push(compose(layers, context));
    } catch (error) {
      failures.push({ id: layers.id, reason: error.message });
    }
  }
  await writeTogether(db, await planPublication(db, composed));
  return failures;
}
