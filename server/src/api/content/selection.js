import * as v from 'valibot';
import { ComplexIdField, MAX_STARS, addDays, distinct, isDay } from '#core';
import { UNDATED_LIFE_DAYS } from '../../db/schema/content.js';
import { sortedById } from './bundles.js';

const DAYS_KEPT_AFTER_END = 60;

/** `complexId=a,b`, or the parameter repeated. */
export const ComplexIds = v.pipe(
  v.union([v.string(), v.array(v.string())]),
  v.transform((given) => distinct(String(given).match(/[^,\s]+/g) ?? [])),
  v.maxLength(MAX_STARS, `Ask for at most ${MAX_STARS} ids at a time`),
);

const EXPECTED_DAY = 'Expected one date such as 2027-01-06';
const Day = v.pipe(v.string(EXPECTED_DAY), v.check(isDay, EXPECTED_DAY));

export const ContentQuery = v.pipe(
  v.object({ complexId: v.optional(ComplexIds), from: v.optional(Day), to: v.optional(Day) }),
  v.forward(
    v.check(({ from, to }) => !(from > to), 'Expected a date no earlier than from'),
    ['to'],
  ),
);

/** The first last day of what the default reply holds. */
export const oldestListedDay = (today) => addDays(today, -DAYS_KEPT_AFTER_END);

const findKept = ({ byId, byAlias }, id) => byId.get(id) ?? byAlias.get(id);

const couldBeArchived = (snapshot, id) => !findKept(snapshot, id) && v.is(ComplexIdField, id);

/** The archive may be ahead of the snapshot, whose copy of a complex then stands. */
function joined(snapshot, kept, archived) {
  const all = [...kept, ...archived.map((bundle) => snapshot.byId.get(bundle.id) ?? bundle)];
  return sortedById([...new Map(all.map((bundle) => [bundle.id, bundle])).values()]);
}

/**
 * An alias gives the complex that it was merged into. An unknown id gives nothing. Whoever names a
 * complex usually asks for its details next, so an ended one is read whole unless `form` says less.
 */
export async function selectByIds({ snapshot, archive }, ids, form = 'whole') {
  const kept = ids.flatMap((id) => findKept(snapshot, id) ?? []);
  const others = ids.filter((id) => couldBeArchived(snapshot, id));
  return joined(snapshot, kept, await archive.findBundles(others, form));
}

/** Whether a range of days reaches back beyond the snapshot, and so may take long to read. */
export const isArchivedRange = ({ keptFrom }, { complexId, from, to }) =>
  !complexId && (from ? from < keptFrom : Boolean(to));

async function selectByDays({ snapshot, archive }, { from, to }, form) {
  const kept = snapshot.bundles.filter(
    ({ firstDay, lastDay }) => firstDay && (!from || lastDay >= from) && (!to || firstDay <= to),
  );
  if (!isArchivedRange(snapshot, { from, to })) return kept;
  const others = (await archive.findIdsBetween({ from, to })).filter(
    (id) => !snapshot.byId.has(id),
  );
  return joined(snapshot, kept, await archive.findBundles(others, form));
}

export async function select(content, { complexId, from, to }, { today, withDetails }) {
  if (complexId) return selectByIds(content, complexId);
  if (from || to) return selectByDays(content, { from, to }, withDetails ? 'whole' : 'listing');
  const oldest = oldestListedDay(today);
  const oldestUndated = addDays(today, -UNDATED_LIFE_DAYS);
  return content.snapshot.bundles.filter(({ lastDay, noticeDate }) =>
    lastDay ? lastDay >= oldest : (noticeDate ?? today) >= oldestUndated,
  );
}
