import { distinct } from '../collections.js';
import { parseTypedWon } from '../typed/index.js';

const MOST_WON = 1e12;
/** Nobody means a home's money in less than this, so a unit was probably left out. */
const LEAST_PLAIN_WON = 1_000_000;

const isSensible = (won) => won !== null && won <= MOST_WON;

/**
 * The amounts in won that a typed text may mean: none if it is no amount, and several if it is
 * ambiguous, as `25000` and `2억 5` are.
 */
export function possibleAmounts(text) {
  const typed = text.normalize('NFKC').trim();
  const withUnits = (units) =>
    distinct(units.map((unit) => parseTypedWon(typed + unit)).filter(isSensible));
  if (/억\s*\d$/.test(typed)) return withUnits(['천', '만']);
  const won = parseTypedWon(typed);
  const lacksUnit = typed !== '' && !/[억만원]/.test(typed) && won < LEAST_PLAIN_WON;
  return lacksUnit ? withUnits(['만', '억', '원']) : [won].filter(isSensible);
}
