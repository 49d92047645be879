// Finds a value that a summary box or a sentence states about the offer.
import { cellsBelow, cellsRightOf } from './tables.js';
import { squeezed } from './text.js';

/** How a sentence about this offer, and not about the law or an earlier win, begins. */
export const THIS_OFFER =
  /^[^가-힣]*(?:[가-힣]{2,10}[:：])?(?:금회|금번|본|이번?|당해)(?:에?(?:공급|모집|분양)[되하]는)?(?:공공|민영|분양|임대|도시형생활|무순위|잔여)*(?:주택|아파트|오피스텔|단지|생활형?숙박시설|세대)/;

export const NONE =
  /^(?:없음|해당없음|미적용|비적용|해당사항없음|제한없음|적용(?:안[됨함]|없음|[되하받]지않))/;

/** The day that a period counts from may stand between its label and its value. */
const COUNTED_FROM = /^(?:최초)?당첨(?:자발표)?일$/;

const isRead = (value) => value !== null && value !== undefined;

/** A label's value stands below it, or else beside it. */
function inTable(table, { label, inCell, keyOf }) {
  return table.cells
    .filter(({ text }) => label.test(squeezed(text)))
    .map((cell) => {
      const [below, beside] = [cellsBelow, cellsRightOf].map((neighbours) =>
        neighbours(table, cell)
          .map(({ text }) => squeezed(text))
          .filter((text) => !COUNTED_FROM.test(text))
          .slice(0, 2)
          .map(inCell),
      );
      const headsRow = /^\d+ ?%$/.test(cellsRightOf(table, cell)[0]?.text);
      const [value, further] = !headsRow && below.some(isRead) ? below : beside;
      // A run of different values lists the law's cases, not this announcement's.
      const isRun = isRead(value) && isRead(further) && keyOf(further) !== keyOf(value);
      return { value: isRun ? null : value, page: cell.page };
    });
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
    .map(({ text, page }) => ({ value: subject.inSentence(squeezed(text)), page }))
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
