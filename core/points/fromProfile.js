import { addMonths, monthsBetween } from '../time/index.js';
import { calculatePoints } from './calculatePoints.js';

export const ADULT_MONTHS = 19 * 12;
const COUNTED_FROM_MONTHS = 30 * 12;
/** Of the time as a minor, 2 years count from before this day, and 5 years in all (Art. 10⑥). */
const MINOR_RULE_CHANGED = '2024-01-01';

const earlier = (a, b) => (a < b ? a : b);
const later = (a, b) => (a > b ? a : b);

function homelessYearsOn(profile, day) {
  const { birthDate, householdOwnsHome, everOwnedHome, homelessSince, married, marriedAt } =
    profile;
  if (householdOwnsHome) return null;
  if (!birthDate || (everOwnedHome !== false && !homelessSince)) return undefined;
  const thirtieth = addMonths(birthDate, COUNTED_FROM_MONTHS);
  // A sale after the 30th birthday restarts the count, whenever the marriage was.
  const marriageMatters = !homelessSince || homelessSince < thirtieth;
  if (marriageMatters && married !== false && !marriedAt) return undefined;
  const start = later(earlier(thirtieth, marriedAt ?? thirtieth), homelessSince ?? '');
  return start > day ? null : Math.floor(monthsBetween(start, day) / 12);
}

/** The account's age as the rules count it. With no birth date, all of it counts. */
function countedAccountMonths({ accountOpenedAt, birthDate }, day) {
  const monthsUntil = (end) => Math.max(0, monthsBetween(accountOpenedAt, earlier(end, day)));
  if (!birthDate) return monthsUntil(day);
  const adulthood = addMonths(birthDate, ADULT_MONTHS);
  const beforeChange = monthsUntil(earlier(adulthood, MINOR_RULE_CHANGED));
  const asMinor = monthsUntil(adulthood);
  const counted = Math.min(60, Math.min(24, beforeChange) + asMinor - beforeChange);
  return monthsUntil(day) - asMinor + counted;
}

function accountMonthsOn(profile, day) {
  if (profile.hasAccount === false || profile.accountOpenedAt > day) return null;
  return profile.accountOpenedAt ? countedAccountMonths(profile, day) : undefined;
}

/** What `calculatePoints` takes, as of a day. An input is undefined where an answer is missing. */
export const pointInputsOn = (profile, day) => ({
  homelessYears: homelessYearsOn(profile, day),
  dependants: profile.dependants ?? undefined,
  accountMonths: accountMonthsOn(profile, day),
});

/** The user's points as of a day, or null when there is no profile or answers are missing. */
export function pointsOn(profile, day) {
  const inputs = profile && pointInputsOn(profile, day);
  return !inputs || Object.values(inputs).includes(undefined) ? null : calculatePoints(inputs);
}
