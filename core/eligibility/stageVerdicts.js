import { SPECIAL_CATEGORIES, UNRANKED_STAGES } from '../records/index.js';
import { ACCOUNT_OFFERS } from './deriveRules.js';
import {
  adultReason,
  basicReasons,
  depositReasons,
  firstPriorityReasons,
  nationalNoHome,
  noHomeReason,
} from './rankedTests.js';
import { UNSURE, doubted, reason, combineReasons } from './reasons.js';
import { specialReasonsFor } from './specialTests.js';
import { unrankedVerdict } from './unrankedTests.js';

const RENTAL_TERMS = reason('rentalTerms', UNSURE);
const GROUP_TERMS = reason('groupTerms', UNSURE);

const decided = (stage, reasons, category = null) => ({
  stage,
  category,
  verdict: combineReasons(reasons),
  reasons,
});

/** LH offers its leftover units in windows of its own, on terms of its own. */
function isLeftover({ offer }, segments) {
  if (UNRANKED_STAGES.includes(offer)) return true;
  return offer !== 'ranked' && segments.some(({ audiences }) => audiences.includes('무순위'));
}

function rentalReasons(context) {
  const { offer, housingType, name } = context.complex;
  // Homes for the young test only the applicant, and some private rentals test nobody.
  const isStrict =
    offer === 'publicRental' && housingType !== 'happyHousing' && !name.includes('청년');
  const noHome = noHomeReason(context);
  return [adultReason(context), isStrict ? noHome : doubted(noHome), RENTAL_TERMS];
}

function specialVerdicts(reasonsOf, segments) {
  const verdicts = [];
  for (const { items } of segments) {
    for (const { supplyCategory: category } of items) {
      if (!SPECIAL_CATEGORIES.includes(category)) continue;
      if (verdicts.some((known) => known.category === category)) continue;
      verdicts.push(decided('special', reasonsOf(category), category));
    }
  }
  return verdicts.length ? verdicts : [decided('special', reasonsOf(null))];
}

function accountVerdicts(context) {
  const { offer, applySite } = context.complex;
  const basics = basicReasons(context);
  // Every stage needs these, so the rest would add nothing. Most of the country ends here.
  if (combineReasons(basics) === 'no') return (stage) => [decided(stage, basics)];
  if (offer !== 'ranked') basics.push(RENTAL_TERMS);
  const general = [basics, nationalNoHome(context)];
  const firstPriority = firstPriorityReasons(context);

  return (stage, segments) => {
    if (stage === 'special')
      return specialVerdicts(specialReasonsFor(context, basics, firstPriority), segments);
    // Elsewhere a window is for a group of the issuer's own, not for 청약홈's 1st priority.
    if (applySite !== 'applyhome') return [decided(stage, [general, GROUP_TERMS])];
    if (stage !== 'priority1') return [decided(stage, general)];
    return [decided(stage, [general, firstPriority, depositReasons(context, 'general')])];
  };
}

/**
 * A function from an application stage and its segments to `{stage, category, verdict, reasons}`
 * records: one for each category of special supply, and otherwise just one.
 */
export function stageVerdictsFor(context) {
  const withAccount = ACCOUNT_OFFERS.includes(context.complex.offer) && accountVerdicts(context);
  return (stage, segments) => {
    if (UNRANKED_STAGES.includes(stage)) return [unrankedVerdict(context, stage)];
    if (isLeftover(context.complex, segments)) return [decided(stage, [GROUP_TERMS])];
    return withAccount ? withAccount(stage, segments) : [decided(stage, rentalReasons(context))];
  };
}
