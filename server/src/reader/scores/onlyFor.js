// The ranks or groups that alone may claim some points, from the words in and beside a criterion.
import { distinct } from '#core';
import { squeezed } from '../document/text.js';

const RANKS = String.raw`\d(?:순위)?(?:(?:[,·ㆍ․/~∼-]|및|또는|[과와])\d(?:순위)?)*(?<=순위)`;
const GROUP =
  '(?:예비)?신혼부부|대학생|취업준비생|청년|고령자|한부모가족|주거약자|(?:우선|일반)공급';
const GROUPS = `(?:${GROUP})(?:계층)?(?:(?:[,·ㆍ․/]|및|또는)(?:${GROUP})(?:계층)?)*`;
const WHO = `(${RANKS}|${GROUPS})`;

const ONLY_THEM = new RegExp(
  `(?<![가-힣\\d])${WHO}(?:자격|신청자?|대상자?|해당자|자|인경우|의경우|경합|경쟁|시|간|내)*(?:에?만(?:적용|해당|인정|가점|부여|[)\\]]|$)|에?한[함하해정])`,
);
const IN_BRACKETS = new RegExp(`[([](${RANKS})[)\\]]`);
const ALONE = new RegExp(`^${WHO}$`);

/** `2, 3순위` and `1~3순위` name each rank. */
function namesIn(who) {
  if (!/^\d/.test(who)) return who.split(/[,·ㆍ․/]|및|또는/);
  const ranks = who.replace(/(\d)(?:순위)?[~∼-](\d)/, (_, first, last) =>
    '123456789'.slice(first - 1, last),
  );
  return distinct(ranks.match(/\d/g) ?? []).map((rank) => `${rank}순위`);
}

function firstNamed(texts, patterns) {
  const [, who] =
    texts
      .flatMap((text) => patterns.map((pattern) => squeezed(text).match(pattern)))
      .find(Boolean) ?? [];
  return who ? namesIn(who) : null;
}

/** From a criterion's or an option's own lines: `1순위 자격 경합 시에만 적용`, or `(2, 3순위)`. */
export const restrictionIn = (lines) => firstNamed(lines, [ONLY_THEM, IN_BRACKETS]);

/** From cells that only say whom their rows are for. */
export const scopeIn = (cells) =>
  firstNamed(
    cells.map(({ text }) => text),
    [ALONE],
  );
