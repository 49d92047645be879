// Names the applicants, or the homes, that a part of the announcement is for.
import { oneLine } from './text.js';

const GROUP =
  /^[^:：]{0,30}(?:계층|특별공급|신혼부부 ?[ⅠⅡ]|우선배정)|^(?:대학생|청년|\(?예비\)? ?신혼|신혼부부|고령자|주거급여|주거약자|산업단지|일반공급$|우선공급$)/;

/** A heading without what trails it: the article of law, the number of homes, the unit. */
export const shortHeading = (heading) =>
  oneLine(heading.replace(/(?<=특별공급) ?\(?[「『].*|\(?[「『].*|[[(] ?단위.*|\(금액단위.*/, ''));

export const namesGroup = (heading) => GROUP.test(heading) && !/서류|모집|공고/.test(heading);

/** The groups among a node's headings, outermost first. */
export const groupsNamedAbove = ({ headings }) =>
  headings
    .filter(namesGroup)
    .map(shortHeading)
    .filter((group, at, all) => !all.slice(0, at).some((inner) => inner.includes(group)))
    .reverse();
