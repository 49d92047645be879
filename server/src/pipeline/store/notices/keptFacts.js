import { inArray } from 'drizzle-orm';
import { distinct } from '#core';
import { inBatches } from '../../../batches.js';
import { notices } from '../../../db/schema/pipeline.js';

const datesKey = ({ periods }) =>
  distinct(
    periods.map(({ stage, from, to, hours }) =>
      [stage, from, to, hours?.open, hours?.close].join(),
    ),
  ).join();

/** A reply that has lost its dates or its unit types does not take the stored ones away. */
function keeping(old, facts) {
  const hasLost = (field) => facts[field]?.length === 0 && old?.[field]?.length > 0;
  if (hasLost('periods')) return { ...old, state: facts.state, listEntry: facts.listEntry };
  if (!hasLost('unitTypes')) return facts;
  const { unitTypes, estateNames, units, rent, categories, rules, summaries } = old;
  return {
    ...facts,
    ...{ unitTypes, estateNames, rent, categories, summaries },
    units: facts.units ?? units,
    rules: { ...facts.rules, national: rules.national },
    // The categories of special supply come from the unit types too.
    periods: datesKey(old) === datesKey(facts) ? old.periods : facts.periods,
  };
}

export async function withKeptFacts(db, read) {
  const isThin = ({ facts }) => facts.periods.length === 0 || facts.unitTypes?.length === 0;
  const stored = new Map();
  for (const batch of inBatches(read.filter(isThin))) {
    const ids = batch.map(({ id }) => id);
    const rows = await db.select().from(notices).where(inArray(notices.id, ids));
    for (const { id, facts } of rows) stored.set(id, facts);
  }
  return read.map(({ id, facts }) => ({ id, facts: keeping(stored.get(id), facts) }));
}
