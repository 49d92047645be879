// Finds a value that a summary box or a sentence states about the offer.
import { cellsBelow, cellsRightOf } from './tables.js';
import { squeezed } from './text.js';

const BY_LAW = '(?:[^.]{0,80}?조[^.]{0,20}?에(?:따라|의거|의하여|의해),?)?';
const THIS = '(?:금회|금번|본|이번?|당해?)(?:에?(?:공급|모집|분양)[되하]는)?';
const OF_KIND = '(?:공공|지원|민영|민간|분양|임대|도시형생활|무순위|잔여)*';
const OFFER =
  '(?:주택|아파트|오피스텔|단지|생활형?숙박시설|세대|건축물|목적물|임의공급|재공급|(?<=무순위)(?:청약|공급))';

/** How a sentence about this offer, and not about the law or an earlier win, begins. */
export const THIS_OFFER = new RegExp(
  `^[^가-힣]*(?:[가-힣]{2,10}[:：])?${BY_LAW}${THIS}${OF_KIND}${OFFER}`,
);

export const NONE =
  /^(?:(?:전매|재당첨)?제한|거주의무)?(?:기간)?(?:(?:해당(?:사항)?)?없음|[미비]적용|미해당|적용(?:안[됨함]|없음|[되하받]지않))/;

/** The day that a period counts from, or a dash for none, may stand between its label and its value. */
const COUNTED_FROM =
  /^(?:-|(?:최초)?(?:당첨(?:자발표)?일|입주자로선정된날|입주가능일|거주의무개시일)(?:\([^()]*\))?)$/;
const REMARK_ON_START = /\([^()]*(?:기준|부터)\)$/;
/** So may the share of the homes that a row's area is given. */
const SHARE = /^\d+ ?%$/;
/** `있음(3년)` is 3 years. */
const APPLIES = /^(?:있음|적용)\(?(?=\d)/;

const isRead = (value) => value !== null && value !== undefined;

/** A label's value stands below it, or else beside it. */
function inTable(table, { label, inCell, keyOf }) {
  return table.cells
    .filter(({ text }) => label.test(squeezed(text).replace(REMARK_ON_START, '')))
    .map((cell) => {
      const [below, beside] = [cellsBelow, cellsRightOf].map((neighbours) =>
        neighbours(table, cell)
          .map(({ text }) => squeezed(text))
          .filter((text) => !COUNTED_FROM.test(text) && !SHARE.test(text))
          .slice(0, 2)
          .map((text) => inCell(text.replace(APPLIES, ''))),
      );
      const headsRow = SHARE.test(cellsRightOf(table, cell)[0]?.text);
      const [value, further] = !headsRow && below.some(isRead) ? below : beside;
      // A run of different values lists the law's cases, not this announcement's.
      const isRun = isRead(value) && isRead(further) && keyOf(further) !== keyOf(value);
      return { value: isRun ? null : value, page: cell.page };
    });
}

/** What a change of zone or law may bring is not what holds. */
const withoutMaybes = (text) =>
  text.includes('수있')
    ? text
        .split(/(?<=다\.|며)/)
        .filter((clause) => !/(?:제한될|금지될|적용될|받을)수있/.test(clause))
        .join('')
    : text;

/** The articles cited between a subject and its value only keep the two apart. */
const CITATION =
  /(?<=[은는])「[^」]+」(?:「[^」]+」|제\d+[조항호](?:의\d+)?|및|같은법|동법|시행령|별표\d|,)+에(?:따라|의거|의하여|의해),?/g;

/** `label : value` on a line is read as a cell is. */
function inParagraph(text, { label, inCell, inSentence }) {
  const [, words, value] = text.match(/^[^가-힣]*([가-힣]+)[:：–-](.+)/) ?? [];
  return words && label.test(words)
    ? inCell(value.replace(APPLIES, ''))
    : inSentence(withoutMaybes(text).replace(CITATION, ''));
}

/**
 * Every `{value, page}` that states a subject, or none if they differ. A box is believed before the
 * prose, unless it says none. A subject has a `label` to find in tables, reads a value with
 * `inCell` and `inSentence`, and gives the number that values must share with `keyOf`.
 */
export function findStated(nodes, { keyOf = (value) => value, ...subject }) {
  const hasValue = ({ value }) => isRead(value);
  const boxed = nodes
    .flatMap((node) => (node.cells ? inTable(node, { keyOf, ...subject }) : []))
    .filter(hasValue);
  const inProse = nodes
    .filter(({ text }) => text)
    .map(({ text, page }) => ({ value: inParagraph(squeezed(text), subject), page }))
    .filter(hasValue);
  const stated = boxed.length ? boxed : inProse;
  const keys = new Set(stated.map(({ value }) => keyOf(value)));
  const isDenied = keys.has(0) && inProse.some(({ value }) => keyOf(value) !== 0);
  return keys.size === 1 && !isDenied ? stated : [];
}

/** A subject whose value is a number, as `{[name]: number, page}`. */
export function findStatedNumber(nodes, subject, name) {
  const [first] = findStated(nodes, subject);
  return first ? { [name]: first.value, page: first.page } : null;
}
