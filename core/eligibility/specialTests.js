// The four kinds of special supply that the check asks about (Art. 35-3, 40, 41 and 43).
import { atLeast, depositReasons, noHomeReason, savingsReasons } from './rankedTests.js';
import { MET, NOTE, SKIPPED, UNSURE, anyOf, doubted, not, reason, toOutcome } from './reasons.js';
import { judgedArea } from './supplies.js';

const SPECIAL_ACCOUNT_MONTHS = 6;
const NEWLYWED_MONTHS = 7 * 12;
const NEWBORN_MONTHS = 2 * 12;
// A child is "6 or under" until the seventh birthday.
const YOUNG_CHILD_MONTHS = 7 * 12;
const FIRST_TIME_SAVINGS = 6_000_000;
const LARGEST_FOR_ONE_M2 = 60;

const INCOME_NOTE = reason('incomeLimits', NOTE);
const TAX_NOTE = reason('incomeTax', NOTE);
const OTHER_KINDS = reason('otherSpecial', UNSURE);

/** The anniversary itself is still within. */
const isWithin = (applicant, field, months, day) =>
  applicant[field] && day <= applicant.monthsAfter(field, months);

/** Whether 공공주택 특별법 sets the tests: true, false or null. */
function isUnderAct({ rules, applySite }) {
  if (rules.national === false) return false;
  return rules.underPublicHousingAct ?? (applySite === 'lh' || null);
}

function newlywedReason({ applicant, complex, day }) {
  const { married, marriedAt, childrenCount, isExpecting } = applicant;
  const isUnmarried = married === false || marriedAt > day;
  const isNewlywed = !isUnmarried && isWithin(applicant, 'marriedAt', NEWLYWED_MONTHS, day);
  const { national } = complex.rules;
  if (isNewlywed || national === false) return reason('newlywed', toOutcome(isNewlywed));

  // A public sale also takes the parents of a young child, married or not, and engaged couples.
  const hasYoungChild =
    childrenCount !== 0 && not(applicant.hasReached('youngestBornAt', YOUNG_CHILD_MONTHS, day));
  const isPublicSale = isUnderAct(complex) ?? national;
  if (hasYoungChild) return reason('newlywedOrChild', isPublicSale ? MET : UNSURE);
  if (isNewlywed === null || hasYoungChild === null) return reason('newlywedOrChild', SKIPPED);
  if (isUnmarried) return reason('engaged', UNSURE);
  return reason('newlywedOrChild', isExpecting ? UNSURE : toOutcome(isExpecting));
}

/** With no answer on who lives with them, the dependants tell: a child at home is one. */
function hasSpouseOrChild({ married, childrenCount, isExpecting, livesWith, dependants }) {
  const hasAdultChild = livesWith ? livesWith === 'adultChild' : dependants === 0 ? false : null;
  return anyOf(married, atLeast(childrenCount)(1), isExpecting, hasAdultChild);
}

function notAloneReasons(context) {
  const { applicant, complex } = context;
  const { livesWith, dependants } = applicant;
  const { floorAreas } = complex.rules;
  const area = judgedArea(context, 'firstTime');
  if ((area ?? floorAreas.at(-1)) <= LARGEST_FOR_ONE_M2) return [];
  const hasParent = livesWith ? livesWith === 'parent' : dependants > 0 || null;
  const tested = reason('notAlone', toOutcome(anyOf(hasSpouseOrChild(applicant), hasParent)));
  // A small type may have such units, where the feed does not say which types have.
  return (area ?? floorAreas[0]) > LARGEST_FOR_ONE_M2 ? tested : doubted(tested);
}

function householdReasons(context) {
  const underAct = isUnderAct(context.complex);
  if (underAct === false) return notAloneReasons(context);
  const tested = reason('spouseOrChild', toOutcome(hasSpouseOrChild(context.applicant)));
  if (underAct || tested.outcome === MET) return tested;
  return [doubted(tested), notAloneReasons(context)];
}

function firstTimeReasons(context) {
  const { householdOwnsHome, everOwnedHome, depositTotal, hasAccount } = context.applicant;
  const reasons = [reason('neverOwned', toOutcome(not(householdOwnsHome || everOwnedHome)))];
  if (context.complex.rules.national && hasAccount !== false) {
    const hasSaved = atLeast(depositTotal)(FIRST_TIME_SAVINGS);
    reasons.push(reason('saved', toOutcome(hasSaved), FIRST_TIME_SAVINGS));
  }
  return [reasons, householdReasons(context)];
}

function multiChildReason({ applicant: { childrenCount, isExpecting } }) {
  if (childrenCount === null) return reason('twoChildren', SKIPPED);
  return reason('twoChildren', toOutcome(childrenCount === 1 ? isExpecting : childrenCount > 1));
}

function newbornReason({ applicant, day }) {
  const { childrenCount, isExpecting } = applicant;
  const hasBaby = childrenCount !== 0 && isWithin(applicant, 'youngestBornAt', NEWBORN_MONTHS, day);
  return reason('newborn', toOutcome(anyOf(hasBaby, isExpecting)));
}

/** A function from a category to its reasons. `basics` and `firstPriority` are the general ones. */
export function specialReasonsFor(context, basics, firstPriority) {
  const shared = [basics, noHomeReason(context)];
  // It can be won once, and the check doesn't ask what kind a past win was.
  shared.push(doubted(reason('noSpecialWin', toOutcome(not(context.applicant.hasWon)))));
  const savings = savingsReasons(context, SPECIAL_ACCOUNT_MONTHS);

  return (category) => {
    const deposit = depositReasons(context, category);
    switch (category) {
      case 'newlywed':
        return [newlywedReason(context), shared, savings, deposit, INCOME_NOTE];
      case 'firstTime':
        return [firstTimeReasons(context), shared, firstPriority, deposit, TAX_NOTE, INCOME_NOTE];
      case 'multiChild':
        return [multiChildReason(context), shared, savings, deposit, INCOME_NOTE];
      case 'newborn': {
        const account = context.complex.rules.national ? savings : firstPriority;
        return [newbornReason(context), shared, account, deposit, INCOME_NOTE];
      }
      default:
        return [OTHER_KINDS, shared];
    }
  };
}
