// What the titles of LH and 마이홈 notices say.
const MARKS = /^(\s*[[(]\s*(정정|수정|취소|공고\s?취소)\s*(공고)?\s*[\])])+\s*/;
const MARK_WITHIN = /정정\s?공고|[[(]\s*정정\s*[\])]/;

/** The title without its `[정정공고]` marks, which can repeat, and what they say. */
export function splitTitle(title) {
  const marks = title.match(MARKS)?.[0] ?? '';
  return {
    name: title.slice(marks.length),
    isAmendment: marks !== '' || MARK_WITHIN.test(title),
    isCancellation: marks.includes('취소'),
  };
}

/** Daycare centres and shops are let among the homes. `kind` is the feed's name for the programme. */
export const isNoHome = ({ title, kind }) =>
  /어린이집|상가|근린생활|주차장/.test(kind) || /어린이집.*(운영|임차인)/.test(title);

/** A sale of leftover homes is not ranked supply: it uses no account. */
export function classifySale(title) {
  if (/선착순|수의\s?계약/.test(title)) return 'random';
  return /무순위|잔여|추가\s?(입주자|모집)/.test(title) ? 'unranked' : 'ranked';
}

/** Of an application with no group of its own. A rental's 무순위 is an ordinary window. */
export const classifyWindow = (label, isSale) =>
  isSale && label.includes('무순위') ? 'unranked' : 'priority1';

/** 신혼희망타운 is for newlyweds, though it has no special supply of its own. */
export const categoriesOfTitle = (title) => (/신혼\s?희망/.test(title) ? ['newlywed'] : []);
