// The three shares of the price, where only a sentence gives them.
import { distinct } from '#core';
import { squeezed } from '../document/text.js';
import { namesSideDeal } from '../periods/labels.js';
import { HOME_PRICE, sum } from './paymentTable.js';

const share = (name) => String.raw`${name}[은:(]?(\d\d?)%\)?[,/·→및]?`;
/** A balance that is due so long after signing is dated with the other sentences that say so. */
const USUAL_DUE = /\((?:계약시|입주시|입주지정일|계약(?:체결)?일로?부터\d+(?:일|개월)이?내)\)/g;
/** Without its day, such a balance would seem due at move-in. */
const DATED_BALANCE = /잔금[은:(]?\d\d?%\)?\([^()]*\d/;
const SHARES = new RegExp(`${share('계약금')}(?:${share('중도금')})?${share('잔금')}`);
/** The law's ceilings are printed in the same form. */
const NOT_THE_PLAN = /범위|이내|초과|한도|예시|경우/;

/** `{downPercent, interimPercent, balancePercent, page}`, if every such sentence agrees. */
export function findSharesInProse(nodes) {
  const found = nodes.flatMap(({ text: printed = '', headings, page }) => {
    const text = squeezed(printed).replace(USUAL_DUE, '');
    const shares = text
      .match(SHARES)
      ?.slice(1)
      .map((each = 0) => Number(each));
    if (!shares || sum(shares) !== 100 || NOT_THE_PLAN.test(text) || DATED_BALANCE.test(text))
      return [];
    if (!HOME_PRICE.test(text) && !/대금납부조건/.test(text)) return [];
    return [text, ...headings].some(namesSideDeal) ? [] : { shares, page };
  });
  if (distinct(found.map(({ shares }) => String(shares))).length !== 1) return null;
  const [downPercent, interimPercent, balancePercent] = found[0].shares;
  return { downPercent, interimPercent, balancePercent, page: found[0].page };
}
