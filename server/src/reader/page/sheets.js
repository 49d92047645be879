// Parts a sheet that holds more than one column of text: two pages side by side, or a whole
// announcement set like a newspaper's page.
import { isBlank } from './lines.js';

const GUTTER = 5;
/** Both sides of a newspaper's sheet are longer than A4's short one by far. */
const LEAST_SHEET_SIDE = 700;
// As shares of the sheet's height and width.
const LEAST_GUTTER_LENGTH = 0.55;
const LEAST_COLUMN_WIDTH = 0.15;
/** As a share of the type size. It closes the gaps between words. */
const GLYPH_REACH = 0.3;
const RULE_REACH = 0.6;

const middleOf = ({ across, at, from, to }) =>
  across ? { x: (from + to) / 2, y: at } : { x: at, y: (from + to) / 2 };

const partWhere = ({ glyphs, rules }, holds) => ({
  glyphs: glyphs.filter(holds),
  rules: rules.filter((rule) => holds(middleOf(rule))),
});

/** A wide sheet with nothing across its middle holds two pages. */
function isTwoPages({ width, height, glyphs, rules }) {
  const middle = width / 2;
  const crosses = (left, right) => left < middle + GUTTER && right > middle - GUTTER;
  const isBody = (y) => y > height * 0.06 && y < height * 0.92;
  return (
    width > height &&
    !glyphs.some((one) => isBody(one.y) && !isBlank(one) && crosses(one.x, one.x + one.width)) &&
    !rules.some(
      ({ across, at, from, to }) =>
        across && isBody(at) && from < middle - GUTTER && to > middle + GUTTER,
    )
  );
}

/** For each whole x, the heights at which something is drawn across it. */
function crossingsOf({ glyphs, rules }, width) {
  const crossings = new Map();
  const add = (left, right, y) => {
    for (let x = Math.max(0, Math.ceil(left)); x <= Math.min(right, width); x++)
      (crossings.get(x) ?? crossings.set(x, []).get(x)).push(y);
  };
  for (const { x, y, width: own, size } of glyphs.filter((glyph) => !isBlank(glyph)))
    add(x - size * GLYPH_REACH, x + own + size * GLYPH_REACH, y);
  for (const { across, at, from, to } of rules)
    if (across) add(from - RULE_REACH, to + RULE_REACH, at);
  return crossings;
}

/** The longest upright stretch that nothing crosses, with a column's width of text on each side. */
function findGutter(part, { width, height }) {
  const crossings = crossingsOf(part, width);
  const xs = part.glyphs.map(({ x }) => x).sort((a, b) => a - b);
  const margin = width * LEAST_COLUMN_WIDTH;
  let best = { top: 0, bottom: height * LEAST_GUTTER_LENGTH };
  for (let x = Math.ceil(xs[0] + margin); x < xs.at(-1) - margin; x++) {
    const ys = [0, ...(crossings.get(x) ?? []).sort((a, b) => a - b), height];
    ys.slice(1).forEach((bottom, at) => {
      if (bottom - ys[at] > best.bottom - best.top) best = { x, top: ys[at], bottom };
    });
  }
  return best.x ? best : null;
}

/** A banner above the columns, the columns from left to right, and a footer below them. */
function columnsOf(part, sheet) {
  const gutter = findGutter(part, sheet);
  if (!gutter) return [part];
  const [top, bottom] = [gutter.top + RULE_REACH, gutter.bottom - RULE_REACH];
  const body = partWhere(part, ({ y }) => top < y && y < bottom);
  const sides = [true, false].map((isLeft) => partWhere(body, ({ x }) => x < gutter.x === isLeft));
  // Blank paper beside a short text is no gutter.
  const spans = ({ glyphs }) => {
    const ys = glyphs.map(({ y }) => y).sort((a, b) => a - b);
    return ys.at(-1) - ys[0] > (sheet.height * LEAST_GUTTER_LENGTH) / 2;
  };
  if (!sides.every(spans)) return [part];
  return [
    partWhere(part, ({ y }) => y <= top),
    ...sides.flatMap((side) => columnsOf(side, sheet)),
    partWhere(part, ({ y }) => y >= bottom),
  ];
}

/** The sheet's parts in reading order, each `{glyphs, rules}`. */
export function splitSheet(sheet) {
  if (Math.min(sheet.width, sheet.height) >= LEAST_SHEET_SIDE) {
    const columns = columnsOf(sheet, sheet);
    if (columns.length > 1) return columns;
  }
  if (!isTwoPages(sheet)) return [sheet];
  return [true, false].map((isLeft) => partWhere(sheet, ({ x }) => x < sheet.width / 2 === isLeft));
}
