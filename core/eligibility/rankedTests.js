// The tests for offers that need an account. Each takes `{applicant, complex, day}`.
import { ADULT_MONTHS } from '../points/index.js';
import { ownsHomeOn } from './applicant.js';
import { FIRST_PRIORITY_MONTHS, depositsFor, unregulatedAreaClass } from './deriveRules.js';
import { doubted, not, toOutcome, reason, reasonBetween } from './reasons.js';
import { areaReason } from './residence.js';
import { judgedArea } from './supplies.js';

const NONE = [];
const LONGEST_REWIN_MONTHS = 10 * 12;
const WIN_BAR_MONTHS = 5 * 12;
const SMALLEST_DEPOSITS = depositsFor(0);
const LARGEST_DEPOSITS = depositsFor(Infinity);
const DEPOSIT_COLUMNS = {
  서울: 'seoulBusan',
  부산: 'seoulBusan',
  인천: 'metropolitan',
  대구: 'metropolitan',
  대전: 'metropolitan',
  울산: 'metropolitan',
  광주: 'metropolitan',
};
/** From this day 광주 and 전남 are one city, and the deposit table does not say which kind. */
const MERGER = { day: '2026-07-01', regions: ['광주', '전남'] };

export const atLeast = (value) => (needed) => (value === null ? null : value >= needed);

/** The tests where a flag of the notice is true; doubted where it is unknown. */
function where(flag, tests) {
  if (flag === false) return NONE;
  return flag ? tests() : tests().flat().map(doubted);
}

const isRegulated = ({ areaClass }) => areaClass && areaClass === 'regulated';

export const noHomeReason = ({ applicant, day }) =>
  reason('noHome', toOutcome(not(ownsHomeOn(applicant, day))));

export const headReason = ({ applicant }) => reason('head', toOutcome(applicant.isHouseholdHead));

export function adultReason({ applicant, day }) {
  const adult = reason('adult', toOutcome(applicant.hasReached('birthDate', ADULT_MONTHS, day)));
  // A minor who heads a household and raises children or siblings may apply.
  return applicant.isHouseholdHead === false ? adult : doubted(adult);
}

function hasNoWinWithin({ applicant, day }, months) {
  if (!applicant.hasWon) return not(applicant.hasWon);
  return applicant.lastWinAt && applicant.monthsAfter('lastWinAt', months) < day;
}

/** How long a win restricts depends on the home that was won, which the check doesn't ask. */
export const rewinReason = (context) =>
  doubted(reason('noRewin', toOutcome(hasNoWinWithin(context, LONGEST_REWIN_MONTHS))));

/** What every stage of a ranked offer asks. */
export function basicReasons(context) {
  const { applicant, complex, day } = context;
  const { national } = complex.rules;
  const hasAccount = applicant.hasAccount && applicant.hasReached('accountOpenedAt', 0, day);
  const reasons = [
    adultReason(context),
    areaReason(context),
    reason('account', toOutcome(hasAccount)),
  ];
  if (national !== false || isRegulated(complex.rules) !== false)
    reasons.push(rewinReason(context));
  return reasons;
}

export const nationalNoHome = (context) =>
  where(context.complex.rules.national, () => [noHomeReason(context)]);

function depositReason({ applicant, complex, day }, areaM2) {
  const { residenceRegion: region, depositTotal } = applicant;
  const isColumnKnown = region && !(day >= MERGER.day && MERGER.regions.includes(region));
  const column = isColumnKnown && (DEPOSIT_COLUMNS[region] ?? 'elsewhere');
  const deposits = areaM2 ? depositsFor(areaM2) : complex.rules.deposits;
  const low = (deposits ?? SMALLEST_DEPOSITS)[column || 'elsewhere'];
  const high = (deposits ?? LARGEST_DEPOSITS)[column || 'seoulBusan'];
  return reasonBetween('deposit', low, high, atLeast(depositTotal));
}

/** The deposit that a private home needs, for the type judged or the supply's smallest. */
export function depositReasons(context, supply) {
  if (context.applicant.hasAccount === false) return NONE;
  const isPrivate = not(context.complex.rules.national);
  return where(isPrivate, () => [depositReason(context, judgedArea(context, supply))]);
}

/** The account's age, with as many payments for a national home. */
export function savingsReasons(context, low, high = low) {
  const { applicant, complex, day } = context;
  if (applicant.hasAccount === false) return NONE;
  const { national } = complex.rules;
  const isOldEnough = (months) => applicant.hasReached('accountOpenedAt', months, day);
  return [
    reasonBetween('accountMonths', low, high, isOldEnough),
    where(national, () => [reasonBetween('payments', low, high, atLeast(applicant.depositCount))]),
  ];
}

function regulatedReasons(context) {
  const { applicant, complex } = context;
  const hasSeveral = applicant.householdOwnsHome && applicant.ownsSeveralHomes;
  return [
    headReason(context),
    reason('noRecentWin', toOutcome(hasNoWinWithin(context, WIN_BAR_MONTHS))),
    complex.rules.national ? NONE : reason('fewerThanTwoHomes', toOutcome(not(hasSeveral))),
  ];
}

/** What 1st priority asks beyond the basics and the deposit. */
export function firstPriorityReasons(context) {
  const { region, rules } = context.complex;
  const low = rules.accountMonths ?? FIRST_PRIORITY_MONTHS[unregulatedAreaClass(region)];
  const high = rules.accountMonths ?? FIRST_PRIORITY_MONTHS.regulated;
  return [
    savingsReasons(context, low, high),
    where(isRegulated(rules), () => regulatedReasons(context)),
  ];
}
