import { isDeepStrictEqual } from 'node:util';
import { getTableColumns, inArray } from 'drizzle-orm';
import * as v from 'valibot';
import { ComplexIdField, distinct, groupedBy } from '#core';
import { notices } from '../../../db/schema/pipeline.js';
import { FactsSchema } from '../../read/facts/schema.js';
import { checked } from '../checked.js';
import { inBatches } from '../../../batches.js';
import { selectAmong, selectInPages, upserting } from '../queries.js';
import { assignComplexes } from './assignComplexes.js';
import { extractClues } from './clues.js';
import { withKeptFacts } from './keptFacts.js';

const NoticeSchema = v.strictObject({ id: ComplexIdField, ...FactsSchema.entries });

/** Checked one by one, so that one bad notice cannot fail the transaction of a hundred. */
function withFault(notice) {
  if (notice.reason) return notice;
  try {
    checked(NoticeSchema, { ...notice.facts, id: notice.id });
    return notice;
  } catch (error) {
    return { id: notice.id, reason: error.message };
  }
}

const { facts: _facts, ...WITHOUT_FACTS } = getTableColumns(notices);
const IDS_AT_ONCE = 500;

const selectWithoutFacts = (db) => (condition) =>
  db.select(WITHOUT_FACTS).from(notices).where(condition);
const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

async function loadAmong(db, ids) {
  const pages = [];
  for (const batch of inBatches(ids, IDS_AT_ONCE)) {
    pages.push(await selectWithoutFacts(db)(inArray(notices.id, batch)));
  }
  return pages.flat();
}

/**
 * What to write for the notices that a feed has `read`, and for those that it no longer lists.
 * Each of the `changes` is one complex's rows, and the `rejected` notices are left out of them.
 * `readBefore` has each notice's `lastReadAt` from before the feed was asked. Those of
 * `endedIds` that read as they are stored are left alone.
 */
export async function planNotices(db, { source, read, unlistedIds, readBefore, endedIds, now }) {
  const judged = read.map(withFault);
  const rejected = judged.filter(({ reason }) => reason);
  const accepted = judged.filter(({ reason }) => !reason);

  const stored = byId(await loadAmong(db, [...accepted.map(({ id }) => id), ...unlistedIds]));
  const isNews = ({ id, clues, listed }) =>
    listed !== stored.get(id)?.listed || !isDeepStrictEqual(clues, stored.get(id).clues);
  const touched = new Map();
  for (const { id, facts: given } of await withKeptFacts(db, accepted)) {
    // An import that began after this one has stored it meanwhile.
    const lastReadAt = stored.get(id)?.lastReadAt;
    if (lastReadAt > now && lastReadAt !== readBefore?.get(id)) continue;
    // As the database would give them back.
    const facts = JSON.parse(JSON.stringify(given));
    const fresh = { id, source, facts, clues: extractClues(facts), listed: true, lastReadAt: now };
    if (endedIds?.has(id) && !isNews(fresh)) continue;
    touched.set(id, { firstReadAt: now, ...stored.get(id), ...fresh });
  }
  for (const id of unlistedIds)
    touched.set(id, { ...stored.get(id), ...touched.get(id), listed: false });

  // Which notices are one complex can change only with their clues.
  const rows = [...touched.values()];
  const placed = rows.some(isNews) ? await regroup(db, touched, now) : rows;
  const changes = [...groupedBy(placed, ({ complexId }) => complexId).values()];
  return { accepted, rejected, changes };
}

/** The `touched` rows, and any others that must move, each with its `complexId` and `formerId`. */
async function regroup(db, touched, now) {
  const stored = await selectInPages(db, notices.id, selectWithoutFacts(db));
  const all = [...new Map([...byId(stored), ...touched]).values()];
  const complexIds = assignComplexes(all, now);
  return all
    .map((row) => ({ ...row, complexId: complexIds.get(row.id), formerId: row.complexId }))
    .filter((row) => touched.has(row.id) || row.complexId !== row.formerId);
}

/**
 * For some of a plan's `changes`: the `ids` of the complexes that they touch, all the `notices` that
 * those will have, and the `writes` that store them.
 */
export async function prepareNotices(db, changes) {
  const rows = changes.flat();
  const ids = distinct(
    rows.flatMap(({ complexId, formerId }) => [complexId, formerId ?? complexId]),
  );
  const after = byId(await selectAmong(db, notices.complexId, ids));
  for (const { formerId, ...row } of rows) after.set(row.id, { ...after.get(row.id), ...row });
  const writes = upserting(
    notices,
    notices.id,
    rows.map(({ id }) => after.get(id)),
  );
  return { ids, notices: [...after.values()], writes };
}
