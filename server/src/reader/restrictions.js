// The printed 재당첨 제한, and how long one must have lived nearby to count as local.
import { NONE, THIS_OFFER, findStatedNumber } from './document/statedValues.js';
import { squeezed } from './document/text.js';

const monthsIn = ([, years = 0, months = 0]) => years * 12 + Number(months);

/** The years of an earlier win's ban, or of a penalty, are not this offer's. */
const ANOTHER_BAN =
  /과거|기당첨|이미|받고있|기간(?:중인|중에있|내에있)|(?:부적격|위반|교란).*\d년[’'”]?(?:간|동안)/;
const NO_REWIN =
  '재당첨제한(?:[및,·][가-힣]{2,12}?)?(?:등|규정)?[이가은는을를의]?(?:적용[을이]?)?(?:[되받하]지않|없|대상이아[니닙]|대상자로관리[되하]지않)';
const NONE_AFTER_WINNING = new RegExp(
  `(?:당첨|선정|계약|체결)(?:되어도|[되하]더라도|해도|시에?도?|자는)[^.]{0,20}${NO_REWIN}`,
);
/** Offers that bring no ban. Of others, the same words may only say that someone under one can apply. */
const FREE_KIND = [
  '^[^.]{0,12}(?:오피스텔|숙박시설|도시형)',
  '^[^.]{0,24}(?:민간임대|임의공급)',
  '비(?:규제|청약과열)지역[^.]*분양가상한제미적용민영주택',
].join('|');
const NONE_FOR_THIS_KIND = new RegExp(`(?:${FREE_KIND})[^.]*${NO_REWIN}`);
/** Listed with the ban on selling, it is the winner's. */
const NONE_OF_THE_BANS = new RegExp(`(?=재당첨제한[및,·]전매)${NO_REWIN}`);

const REWIN_YEARS = new RegExp(
  [
    `(\\d\\d?)년[’'”]?(?:(?:간|동안)다른분양주택|(?:간의?|동안|의)재당첨)`,
    '재당첨제한(?:기간)?(?:\\(|[은이](?:당첨(?:자발표)?일로?부터)?)(\\d\\d?)년',
  ].join('|'),
  'g',
);

const REWIN = {
  label: /^재당첨제한(?:기간|여부)?$/,
  inCell(text) {
    const years = [...text.matchAll(/(?<![\d.])(\d\d?)년/g)];
    if (NONE.test(text)) return years.length ? null : 0;
    return years.length === 1 && /^(?:당첨(?:자발표)?일로?부터)?\d/.test(text)
      ? Number(years[0][1])
      : null;
  },
  inSentence(text) {
    if (!/재당첨|다른분양/.test(text) || !THIS_OFFER.test(text)) return null;
    if ([NONE_AFTER_WINNING, NONE_FOR_THIS_KIND, NONE_OF_THE_BANS].some((none) => none.test(text)))
      return 0;
    if (ANOTHER_BAN.test(text)) return null;
    const years = Array.from(text.matchAll(REWIN_YEARS), ([, before, after]) =>
      Number(before ?? after),
    );
    return years.length === 1 ? years[0] : null;
  },
};

const STAY = /(?=\d)(?:(\d\d?)년)?(?:(\d\d?)개월)?이상/g;
/** A sentence that names no place is quoting the law. */
const LOCALS_FIRST = new RegExp(
  `해당(?:주택건설)?지역\\D{1,20}[시군도]\\D{0,4}${STAY.source}(?:계속)?거주.{0,45}우선`,
);
/** A province's residents come second, so only a city or county is the local area. */
const CITY_FIRST = new RegExp(
  `공고일(?:\\([^()]*\\))?현재[가-힣]{2,10}[시군]에?${STAY.source}(?:계속)?거주(?:자|[한하]는?[분자])에게(?:\\d+%를?)?우선공급`,
);

const RESIDENCE = {
  label: /^해당(?:주택건설)?지역(?:\([가-힣]+[시군]\))?$/,
  inCell(text) {
    const stays = [...text.matchAll(STAY)];
    if (!/^[^.]{2,30}거주자?/.test(text) || stays.length > 1) return null;
    if (stays.length) return monthsIn(stays[0]);
    return /^[가-힣()·,]+거주(?:자|하는[자분]|(?:하는)?무주택세대(?:주|구성원))(?:\((?:거주)?기간(?:제한)?(?:없음|무관)\))?$/.test(
      text,
    )
      ? 0
      : null;
  },
  inSentence(text) {
    const stay = text.match(LOCALS_FIRST) ?? text.match(CITY_FIRST);
    return stay && monthsIn(stay);
  },
};

/** A one-sheet edition's box names the local area alone, where no period is asked for. */
function findBareLocalArea(nodes) {
  const boxes = nodes.filter(({ cells }) =>
    cells?.some(({ text }) => /^규제지역/.test(squeezed(text))),
  );
  const inCell = (text) => (/^[가-힣]{2,20}[시군]$/.test(text) ? 0 : null);
  return findStatedNumber(boxes, { ...RESIDENCE, inCell }, 'months');
}

export const findRewin = (nodes) => findStatedNumber(nodes, REWIN, 'years');

export function findResidence(nodes) {
  const mentionsStay = nodes.some(
    ({ text }) => text && /[년월]이상(?:계속)?거주/.test(squeezed(text)),
  );
  return (
    findStatedNumber(nodes, RESIDENCE, 'months') ?? (mentionsStay ? null : findBareLocalArea(nodes))
  );
}
