import { eq, getTableColumns, inArray } from 'drizzle-orm';
import { distinct, groupedBy } from '#core';
import { notices } from '../../../db/schema/pipeline.js';
import { batchesOf } from '../../../batches.js';
import { publishComplexes } from '../../publish/publishComplexes.js';
import { upsert } from '../upsert.js';
import { assignComplexes } from './assignComplexes.js';
import { cluesOf } from './clues.js';

const datesOf = ({ periods }) =>
  distinct(
    periods.map(({ stage, from, to, hours }) =>
      [stage, from, to, hours?.open, hours?.close].join(),
    ),
  ).join();

/** A reply that has lost its dates or its unit types does not take the stored ones away. */
function keeping(old, facts) {
  const hasLost = (field) => facts[field]?.length === 0 && old?.[field]?.length > 0;
  if (hasLost('periods')) return { ...old, state: facts.state };
  if (!hasLost('unitTypes')) return facts;
  const { unitTypes, estateNames, units, rent, categories, rules, summaries } = old;
  return {
    ...facts,
    ...{ unitTypes, estateNames, rent, categories, summaries },
    units: facts.units ?? units,
    rules: { ...facts.rules, national: rules.national },
    // The categories of special supply come from the unit types too.
    periods: datesOf(old) === datesOf(facts) ? old.periods : facts.periods,
  };
}

async function withKeptFacts(db, read) {
  const isThin = ({ facts }) => facts.periods.length === 0 || facts.unitTypes?.length === 0;
  const stored = new Map();
  for (const batch of batchesOf(read.filter(isThin))) {
    const ids = batch.map(({ id }) => id);
    const rows = await db.select().from(notices).where(inArray(notices.id, ids));
    for (const { id, facts } of rows) stored.set(id, facts);
  }
  return read.map(({ id, facts }) => ({ id, facts: keeping(stored.get(id), facts) }));
}

async function writeNotices(tx, rows) {
  await upsert(
    tx,
    notices,
    notices.id,
    rows.filter(({ facts }) => facts),
  );
  for (const { id, complexId, listed } of rows.filter(({ facts }) => !facts)) {
    await tx.update(notices).set({ complexId, listed }).where(eq(notices.id, id));
  }
}

/**
 * Stores the notices that a source has read, each `{id, facts}`, marks those that it no longer
 * lists, and publishes every complex that this touches.
 */
export async function storeNotices(context, { source, read, unlistedIds }) {
  const { db, now } = context;
  const { facts: _facts, ...withoutFacts } = getTableColumns(notices);
  const all = new Map((await db.select(withoutFacts).from(notices)).map((row) => [row.id, row]));

  for (const { id, facts } of await withKeptFacts(db, read)) {
    const fresh = { id, source, facts, clues: cluesOf(facts), listed: true, lastReadAt: now };
    all.set(id, { firstReadAt: now, ...all.get(id), ...fresh });
  }
  for (const id of unlistedIds) all.get(id).listed = false;

  const complexIds = assignComplexes([...all.values()], now);
  const touched = [...all.values()].filter(
    ({ id, facts, complexId }) => facts || unlistedIds.has(id) || complexId !== complexIds.get(id),
  );
  const byComplex = [...groupedBy(touched, ({ id }) => complexIds.get(id)).values()];
  for (const batch of batchesOf(byComplex, context.complexesPerTransaction)) {
    const formerIds = batch.flat().flatMap(({ complexId }) => complexId ?? []);
    const rows = batch.flat().map((row) => ({ ...row, complexId: complexIds.get(row.id) }));
    const ids = distinct([...rows.map(({ complexId }) => complexId), ...formerIds]);
    await publishComplexes(context, ids, (tx) => writeNotices(tx, rows));
  }
}
