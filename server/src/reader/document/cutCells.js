// Tells from its words that a page break cut a cell in two. The ruling lines do not say: both
// parts are drawn as whole cells.
import { squeezed } from './text.js';

/** Words that head rows and name documents, and so are the ones that a narrow cell wraps. */
const WORDS =
  /다자녀가구|노부모부양|신혼부부|생애최초|기관추천|(?:특별|일반|우선|추첨)공급|공통서류|주민등록표?[등초]본|[가-힣]{2}(?:증명서|확인서|동의서|진단서)/g;
/** Alone these name nothing, so they end what stands above them. */
const BARE_ENDING = /^(?:증명서|확인서|동의서|진단서|특별공급|공급|서류|[등초사]본)(?:\(.*\))?$/;
const KIND_OF_SUPPLY = /(?:가구|부양|부부|최초|추천|신생아|청년)$/;

export const wording = ({ blocks }) => squeezed(blocks.map(({ text }) => text ?? '').join(''));

const openBrackets = (text) => text.split('(').length - text.split(')').length;

function breaksWord(start, end) {
  const words = Array.from((start + end).matchAll(WORDS), ({ 0: word, index }) => ({
    word,
    index,
  }));
  return words.some(
    ({ word, index }) => index < start.length && start.length < index + word.length,
  );
}

/** What joins the two parts, nothing or a space, or null if `below` is a cell of its own. */
export function glueBetween(above, below) {
  const [start, end] = [wording(above), wording(below)];
  if (!start || !end) return null;
  if (breaksWord(start, end)) return '';
  const isUnfinished =
    (openBrackets(start) > 0 && openBrackets(end) < 0) ||
    /(?:및|또는)$/.test(start) ||
    (/\d원?~$/.test(start) && /^[\d,]+원?$/.test(end)) ||
    (BARE_ENDING.test(end) && (end !== '특별공급' || KIND_OF_SUPPLY.test(start)));
  return isUnfinished ? ' ' : null;
}
