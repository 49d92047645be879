// The three shares of the price, where only a sentence gives them.
import { distinct } from '#core';
import { squeezed } from '../document/text.js';
import { namesSideDeal } from '../periods/labels.js';
import { HOME_PRICE, sum } from './paymentTable.js';

const share = (name) => String.raw`${name}[은:(]?(\d\d?)%\)?[,/·→및]?`;
const SHARES = new RegExp(`${share('계약금')}(?:${share('중도금')})?${share('잔금')}`);
/** The law's ceilings are printed in the same form. */
const NOT_THE_PLAN = /범위|이내|초과|한도|예시|경우/;

/** `{downPercent, interimPercent, balancePercent, page}`, if every such sentence agrees. */
export function findSharesInProse(nodes) {
  const found = nodes.flatMap(({ text: printed = '', headings, page }) => {
    const text = squeezed(printed);
    const shares = text
      .match(SHARES)
      ?.slice(1)
      .map((each = 0) => Number(each));
    if (!shares || sum(shares) !== 100 || !HOME_PRICE.test(text) || NOT_THE_PLAN.test(text))
      return [];
    return [text, ...headings].some(namesSideDeal) ? [] : { shares, page };
  });
  if (distinct(found.map(({ shares }) => String(shares))).length !== 1) return null;
  const [downPercent, interimPercent, balancePercent] = found[0].shares;
  return { downPercent, interimPercent, balancePercent, page: found[0].page };
}
