// The printed 재당첨 제한, and how long one must have lived nearby to count as local.
import { cellsBelow, cellsRightOf } from './document/tables.js';
import { squeezed } from './document/text.js';

const monthsIn = ([, count, unit]) => Number(count) * (unit === '년' ? 12 : 1);

const REWIN = {
  label: /^재당첨제한(?:기간|여부)?$/,
  inCell(text) {
    const years = [...text.matchAll(/(?<![\d.])(\d\d?)년/g)];
    if (/^(?:없음|해당없음|미적용|비적용|해당사항없음)/.test(text)) return years.length ? null : 0;
    return years.length === 1 && /^(?:적용\(?|당첨일로부터)?\d/.test(text)
      ? Number(years[0][1])
      : null;
  },
  inSentence(text) {
    const labelled = text.match(/^[^가-힣]*재당첨제한(?:기간)?[:：](.*)/);
    if (labelled) return REWIN.inCell(labelled[1]);
    if (!/^[^가-힣]*(?:금회|본|이)[가-힣]{0,8}(?:주택|아파트)/.test(text)) return null;
    const bans = text.matchAll(/(\d\d?)년[’'”]?(?:간|동안)(?:다른분양주택|재당첨)/g);
    const years = Array.from(bans, ([, count]) => Number(count));
    return years.length === 1 ? years[0] : null;
  },
};

const STAY = /(\d\d?)(년|개월)이상/g;

const RESIDENCE = {
  label: /^해당(?:주택건설)?지역$/,
  inCell(text) {
    const stays = [...text.matchAll(STAY)];
    if (!/^[^.]{2,30}거주자?/.test(text) || stays.length > 1) return null;
    if (stays.length) return monthsIn(stays[0]);
    return /^[가-힣()·,]+거주자$/.test(text) ? 0 : null;
  },
  inSentence(text) {
    const stay = text.match(
      /해당(?:주택건설)?지역[^\d]{0,20}(\d\d?)(년|개월)이상(?:계속)?거주.{0,45}우선/,
    );
    return stay && monthsIn(stay);
  },
};

/** A label's value stands below it, or else beside it. */
function inTable(table, { label, inCell }) {
  return table.cells
    .filter(({ text }) => label.test(squeezed(text)))
    .map((cell) => {
      const read = (each) => each && inCell(squeezed(each.text));
      const [below, further] = cellsBelow(table, cell).map(read);
      // A column of values lists the law's cases, not this notice's.
      const value = Number.isInteger(further)
        ? null
        : (below ?? read(cellsRightOf(table, cell)[0]));
      return { value, page: cell.page };
    });
}

/** The summary box is believed before the prose, and readings that differ give nothing. */
function findStated(nodes, subject, name) {
  const isRead = ({ value }) => Number.isInteger(value);
  const boxed = nodes.flatMap((node) => (node.cells ? inTable(node, subject) : [])).filter(isRead);
  const inProse = nodes
    .filter(({ text }) => text)
    .map(({ text, page }) => ({ value: subject.inSentence(squeezed(text)), page }))
    .filter(isRead);
  const [first, ...rest] = boxed.length ? boxed : inProse;
  if (!first || rest.some(({ value }) => value !== first.value)) return null;
  return { [name]: first.value, page: first.page };
}

export const findRewin = (nodes) => findStated(nodes, REWIN, 'years');

export const findResidence = (nodes) => findStated(nodes, RESIDENCE, 'months');
