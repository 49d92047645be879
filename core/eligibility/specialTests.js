// The four kinds of special supply that the check asks about (Art. 35-3, 40, 41 and 43).
import { atLeast, noHomeReason, savingsReasons } from './rankedTests.js';
import { MET, NOTE, SKIPPED, UNMET, UNSURE, doubted, not, toOutcome, reason } from './reasons.js';

const SPECIAL_ACCOUNT_MONTHS = 6;
const NEWLYWED_MONTHS = 7 * 12;
const NEWBORN_MONTHS = 2 * 12;
const FIRST_TIME_SAVINGS = 6_000_000;
const LARGEST_FOR_ONE_M2 = 60;

const INCOME_NOTE = reason('incomeLimits', NOTE);
const TAX_NOTE = reason('incomeTax', NOTE);
const OTHER_KINDS = reason('otherSpecial', UNSURE);

/** The anniversary itself is still within. */
const isWithin = (applicant, field, months, day) =>
  applicant[field] && day <= applicant.monthsAfter(field, months);

function newlywedReason({ applicant, complex, day }) {
  const { married, marriedAt } = applicant;
  // Public sales take engaged couples too.
  if (married === false || marriedAt > day) {
    return complex.rules.national === false ? reason('newlywed', UNMET) : reason('engaged', UNSURE);
  }
  return reason('newlywed', toOutcome(isWithin(applicant, 'marriedAt', NEWLYWED_MONTHS, day)));
}

function firstTimeReasons({ applicant, complex }) {
  const { householdOwnsHome, everOwnedHome, married, dependants, depositTotal } = applicant;
  const { national, floorAreas } = complex.rules;
  const reasons = [reason('neverOwned', toOutcome(not(householdOwnsHome || everOwnedHome)))];
  if (national && applicant.hasAccount !== false) {
    const hasSaved = atLeast(depositTotal)(FIRST_TIME_SAVINGS);
    reasons.push(reason('saved', toOutcome(hasSaved), FIRST_TIME_SAVINGS));
  }
  if (floorAreas[0] > LARGEST_FOR_ONE_M2) {
    reasons.push(reason('notAlone', toOutcome(married || atLeast(dependants)(1))));
  }
  return reasons;
}

function multiChildReason({ applicant: { childrenCount, isExpecting } }) {
  if (childrenCount === null) return reason('twoChildren', SKIPPED);
  return reason('twoChildren', toOutcome(childrenCount === 1 ? isExpecting : childrenCount > 1));
}

function newbornReason({ applicant, day }) {
  const { childrenCount, isExpecting } = applicant;
  const hasBaby = childrenCount !== 0 && isWithin(applicant, 'youngestBornAt', NEWBORN_MONTHS, day);
  if (hasBaby || isExpecting) return reason('newborn', MET);
  return reason('newborn', hasBaby === null || isExpecting === null ? SKIPPED : UNMET);
}

/** A function from a category to its reasons. `basics` and `firstPriority` are the general ones. */
export function specialReasonsFor(context, basics, firstPriority) {
  const shared = [basics, noHomeReason(context)];
  // It can be won once, and the check doesn't ask what kind a past win was.
  shared.push(doubted(reason('noSpecialWin', toOutcome(not(context.applicant.hasWon)))));
  const savings = savingsReasons(context, SPECIAL_ACCOUNT_MONTHS);

  return (category) => {
    switch (category) {
      case 'newlywed':
        return [newlywedReason(context), shared, savings, INCOME_NOTE];
      case 'firstTime':
        return [firstTimeReasons(context), shared, firstPriority, TAX_NOTE, INCOME_NOTE];
      case 'multiChild':
        return [multiChildReason(context), shared, savings, INCOME_NOTE];
      case 'newborn': {
        const account = context.complex.rules.national ? savings : firstPriority;
        return [newbornReason(context), shared, account, INCOME_NOTE];
      }
      default:
        return [OTHER_KINDS, shared];
    }
  };
}
