import { eq, getTableColumns } from 'drizzle-orm';
import * as v from 'valibot';
import { ComplexIdField, distinct, groupedBy } from '#core';
import { notices } from '../../../db/schema/pipeline.js';
import { FactsSchema } from '../../read/facts/schema.js';
import { checked } from '../checked.js';
import { upsert } from '../queries.js';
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

/**
 * What to write for the notices that a feed has `read`, and for those that it no longer lists.
 * Each of the `changes` is one complex's rows, and the `rejected` notices are left out of them.
 * `readBefore` has each notice's `lastReadAt` from before the feed was asked.
 */
export async function planNotices(db, { source, read, unlistedIds, readBefore, now }) {
  const judged = read.map(withFault);
  const rejected = judged.filter(({ reason }) => reason);
  const accepted = judged.filter(({ reason }) => !reason);
  if (accepted.length === 0 && unlistedIds.size === 0) return { accepted, rejected, changes: [] };

  const { facts: _facts, ...withoutFacts } = getTableColumns(notices);
  const all = new Map((await db.select(withoutFacts).from(notices)).map((row) => [row.id, row]));
  for (const { id, facts } of await withKeptFacts(db, accepted)) {
    // An import that began after this one has stored it meanwhile.
    const lastReadAt = all.get(id)?.lastReadAt;
    if (lastReadAt > now && lastReadAt !== readBefore?.get(id)) continue;
    const fresh = { id, source, facts, clues: extractClues(facts), listed: true, lastReadAt: now };
    all.set(id, { firstReadAt: now, ...all.get(id), ...fresh });
  }
  for (const id of unlistedIds) all.get(id).listed = false;

  const complexIds = assignComplexes([...all.values()], now);
  const touched = [...all.values()]
    .map((row) => ({ ...row, complexId: complexIds.get(row.id), formerId: row.complexId }))
    .filter((row) => row.facts || unlistedIds.has(row.id) || row.complexId !== row.formerId);
  const changes = [...groupedBy(touched, ({ complexId }) => complexId).values()];
  return { accepted, rejected, changes };
}

/** Writes some of a plan's `changes`, and resolves to the ids of the complexes that they touch. */
export async function storeNotices(tx, changes) {
  const rows = changes.flat();
  const fresh = rows.filter(({ facts }) => facts).map(({ formerId, ...row }) => row);
  await upsert(tx, notices, notices.id, fresh);
  for (const { id, complexId, listed } of rows.filter(({ facts }) => !facts)) {
    await tx.update(notices).set({ complexId, listed }).where(eq(notices.id, id));
  }
  return distinct([
    ...rows.map(({ complexId }) => complexId),
    ...rows.flatMap(({ formerId }) => formerId ?? []),
  ]);
}
