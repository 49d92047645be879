// Whether two titles name one offer in other words. Neighbours' titles differ by a letter and a
// rewording's by a phrase, so this compares what each part says, and not how alike they look.
import { distinct } from '#core';

const DATE = /(?:20)?\d\d ?\. ?\d\d? ?\. ?\d\d?\.?|\d\d?월 ?\d\d?일/g;
const UNIT_COUNT = /[\d,]+ ?(?:세대|호)(?![가-힣])/g;
const YEAR = /(?<!\d)(?:20)?([2-9]\d)년도?(?! ?(?:공공|임대))/g;
const ROUND = /제? ?(\d+) ?(?:회차|차|회)/g;
const BLOCK_WORD = /(?<=[\dA-Z]) ?(?:BLOCK|BL|블[록럭]|단지)/g;
const CODE = /[A-Z]+(?:[- ]?\d+(?:-\d+)*)?|\d+(?:-\d+)*/g;
const PROGRAMME = /통합공공|국민|영구|행복|매입|전세|분양 ?전환|분양|희망타운/g;
const HOUSEHOLD = /청년|대학생|신혼|신생아|고령자|다자녀|한부모|기숙사|상반기|하반기/g;
/** What any notice may say, and a correction may say otherwise. */
const PHRASING = new RegExp(
  `입주자격|입주대기자|입주예정자|입주자|입주|대기자|예비자|예비|재모집|모집|재공고|공고문|공고|안내|추가|자격|완화|
  정정|수정(?!구)|변경|연장|기간|일정|접수|신청|최초|정례|상시|수시|신규|잔여|세대|선착순|무순위|동호|지정|계약|
  일반|공급|공공|임대|주택|아파트|지구|지역|부부|본청약|소득|자산|기준|요건|대상자|선정|및`.replace(
    /\s/g,
    '',
  ),
  'g',
);
const BREAK = '|';

const wordsIn = (text) => text.match(/[가-힣]+/g) ?? [];

/** `A-02` and `A2` are one block, and `A-2-1` is not `A-21`. */
const spellCode = (code) => code.replace(/(?<=[A-Z])[- ]/, '').replace(/(?<!\d)0+(?=\d)/g, '');

function readTitle(title) {
  let rest = title.normalize('NFKC').toUpperCase();
  function take(pattern, leaving = ' ') {
    const found = [...rest.matchAll(pattern)].map(([whole, part]) => part ?? whole);
    rest = rest.replace(pattern, leaving);
    return found;
  }
  const asKey = (values) => distinct(values).sort().join().replaceAll(' ', '');

  for (const noise of [DATE, UNIT_COUNT, BLOCK_WORD, /\bLH\b/g]) take(noise);
  const [year, round] = [asKey(take(YEAR)), asKey(take(ROUND))];
  const blocks = distinct(take(CODE).map(spellCode)).join();
  const [programme, households] = [asKey(take(PROGRAMME, BREAK)), asKey(take(HOUSEHOLD, BREAK))];
  take(/지구|지역/g);
  take(PHRASING, BREAK);
  // The place is the first thing that is left, and any later word may be a place or a phrase.
  const [place = [], ...later] = rest
    .split(BREAK)
    .map(wordsIn)
    .filter((words) => words.length > 0);
  return { year, round, programme, blocks, households, place: place.join(''), later: later.flat() };
}

export function isRetitled(original, correction) {
  const [a, b] = [readTitle(original), readTitle(correction)];
  const isSame = (part) => a[part] === b[part];
  const isCompatible = (part) => isSame(part) || !a[part] || !b[part];
  const hasOwnWords = (one, other) =>
    one.later.some((word) => !other.later.join('').includes(word));
  // One word in place of another may be another estate, unless the place and block already name it.
  const swapsWords = hasOwnWords(a, b) && hasOwnWords(b, a);
  return (
    ['place', 'blocks', 'households'].every(isSame) &&
    ['year', 'round', 'programme'].every(isCompatible) &&
    Boolean(a.place || a.blocks || (a.programme && isSame('programme'))) &&
    (!swapsWords || Boolean(a.place && a.blocks))
  );
}
