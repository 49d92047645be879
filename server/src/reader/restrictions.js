// The printed 재당첨 제한, and how long one must have lived nearby to count as local.
import { cellsBelow, cellsRightOf } from './document/tables.js';
import { squeezed } from './document/text.js';

const monthsIn = ([, years = 0, months = 0]) => years * 12 + Number(months);

const THIS_OFFER =
  /^[^가-힣]*(?:금회|본|이번?)(?:(?:공급|모집|분양)[되하]는)?(?:공공|민영|분양|임대)*(?:주택|아파트)/;
const EARLIER_WIN = /과거|기당첨|이미|받고있/;

const REWIN = {
  label: /^재당첨제한(?:기간|여부)?$/,
  inCell(text) {
    const years = [...text.matchAll(/(?<![\d.])(\d\d?)년/g)];
    if (/^(?:없음|해당없음|미적용|비적용|해당사항없음)/.test(text)) return years.length ? null : 0;
    return years.length === 1 && /^(?:적용\(?|당첨(?:자발표)?일로?부터)?\d/.test(text)
      ? Number(years[0][1])
      : null;
  },
  inSentence(text) {
    const labelled = text.match(/^[^가-힣]*재당첨제한(?:기간)?[:：](.*)/);
    if (labelled) return REWIN.inCell(labelled[1]);
    if (!THIS_OFFER.test(text) || EARLIER_WIN.test(text)) return null;
    const bans = text.matchAll(
      /(\d\d?)년[’'”]?(?:간|동안)(?:다른분양주택|재당첨)|재당첨제한(?:기간)?\((\d\d?)년간?\)/g,
    );
    const years = Array.from(bans, ([, before, after]) => Number(before ?? after));
    return years.length === 1 ? years[0] : null;
  },
};

const STAY = /(?=\d)(?:(\d\d?)년)?(?:(\d\d?)개월)?이상/g;
/** A sentence that names no place is quoting the law. */
const LOCALS_FIRST = new RegExp(
  `해당(?:주택건설)?지역\\D{1,20}[시군도]\\D{0,4}${STAY.source}(?:계속)?거주.{0,45}우선`,
);

const RESIDENCE = {
  label: /^해당(?:주택건설)?지역$/,
  inCell(text) {
    const stays = [...text.matchAll(STAY)];
    if (!/^[^.]{2,30}거주자?/.test(text) || stays.length > 1) return null;
    if (stays.length) return monthsIn(stays[0]);
    return /^[가-힣()·,]+거주자$/.test(text) ? 0 : null;
  },
  inSentence(text) {
    const stay = text.match(LOCALS_FIRST);
    return stay && monthsIn(stay);
  },
};

/** A label's value stands below it, or else beside it. */
function inTable(table, { label, inCell }) {
  return table.cells
    .filter(({ text }) => label.test(squeezed(text)))
    .map((cell) => {
      const [below, beside] = [cellsBelow, cellsRightOf].map((neighbours) =>
        neighbours(table, cell)
          .map(({ text }) => squeezed(text))
          .filter((text) => !/^당첨(?:자발표)?일$/.test(text))
          .map(inCell),
      );
      const headsRow = /^\d+ ?%$/.test(cellsRightOf(table, cell)[0]?.text);
      const [value, further] = !headsRow && Number.isInteger(below[0] ?? below[1]) ? below : beside;
      // A run of values lists the law's cases, not this announcement's.
      return { value: Number.isInteger(further) ? null : value, page: cell.page };
    });
}

/** A box is believed before the prose, unless it says none. Readings that differ give nothing. */
function findStated(nodes, subject, name) {
  const isRead = ({ value }) => Number.isInteger(value);
  const boxed = nodes.flatMap((node) => (node.cells ? inTable(node, subject) : [])).filter(isRead);
  const inProse = nodes
    .filter(({ text }) => text)
    .map(({ text, page }) => ({ value: subject.inSentence(squeezed(text)), page }))
    .filter(isRead);
  const [first, ...rest] = boxed.length ? boxed : inProse;
  if (first?.value === 0 && inProse.some(({ value }) => value)) return null;
  if (!first || rest.some(({ value }) => value !== first.value)) return null;
  return { [name]: first.value, page: first.page };
}

export const findRewin = (nodes) => findStated(nodes, REWIN, 'years');

export const findResidence = (nodes) => findStated(nodes, RESIDENCE, 'months');
