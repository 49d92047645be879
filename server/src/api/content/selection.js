import * as v from 'valibot';
import { MAX_STARS, addDays, distinct, isDay } from '#core';
import { UNDATED_LIFE_DAYS } from '../../db/schema/content.js';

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

/** An alias gives the complex that it was merged into. An unknown id gives nothing. */
export const selectByIds = ({ byId, byAlias }, ids) =>
  distinct(ids.map((id) => byId.get(id) ?? byAlias.get(id)))
    .filter(Boolean)
    .sort((a, b) => (a.id < b.id ? -1 : 1));

export function select(snapshot, { complexId, from, to }, today) {
  if (complexId) return selectByIds(snapshot, complexId);
  if (from || to) {
    return snapshot.bundles.filter(
      ({ firstDay, lastDay }) => firstDay && (!from || lastDay >= from) && (!to || firstDay <= to),
    );
  }
  const oldest = addDays(today, -DAYS_KEPT_AFTER_END);
  const oldestUndated = addDays(today, -UNDATED_LIFE_DAYS);
  return snapshot.bundles.filter(({ lastDay, noticeDate }) =>
    lastDay ? lastDay >= oldest : (noticeDate ?? today) >= oldestUndated,
  );
}
