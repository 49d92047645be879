// The tests of the offers that need no account. They never say no: see `unrankedVerdict`.
import { adultReason, headReason, noHomeReason, rewinReason } from './rankedTests.js';
import { MET, UNSURE, combineReasons, doubted, reason } from './reasons.js';
import { localReason, provinceReason } from './residence.js';
import { isSpecialOnly } from './supplies.js';

const NO_ACCOUNT_NEEDED = reason('noAccountNeeded', MET);
const SPECIAL_ONLY = reason('specialOnly', UNSURE);

/** Since 2025-06-10, 무순위 and 재공급 bar households that own a home. */
export const barsOwners = ({ offer }) => offer === 'unranked' || offer === 'remaining';

function unrankedReasons(context) {
  const { applicant, complex } = context;
  const isForSpecial = isSpecialOnly(context);
  const reasons = [NO_ACCOUNT_NEEDED, adultReason(context)];
  if (isForSpecial) reasons.unshift(SPECIAL_ONLY);
  if (complex.name.includes('공공지원')) reasons.push(doubted(noHomeReason(context)));
  if (!barsOwners(complex)) return reasons;

  reasons.push(noHomeReason(context));
  if (complex.offer === 'unranked') reasons.push(provinceReason(context));
  else reasons.push(localReason(context), isForSpecial ? [] : headReason(context));
  if (applicant.hasWon) reasons.push(rewinReason(context));
  return reasons;
}

/** Never "no" or "maybe", since the unranked family always passes the filter. */
export function unrankedVerdict(context, stage) {
  const reasons = unrankedReasons(context);
  const verdict = combineReasons(reasons) === 'eligible' ? 'eligible' : 'check';
  return { stage, category: null, verdict, reasons };
}
