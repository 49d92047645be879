// Follows a page's drawing operators to place every glyph and ruling line. pdf.js's own text
// extraction joins glyphs in the order drawn, which scrambles files that draw digits last.
import { OPS, Util } from './pdfjs.js';
import { rulesOfPath } from './paths.js';

const IDENTITY = [1, 0, 0, 1, 0, 0];
const GLYPH_UNIT = 0.001;

function moveLine(state, x, y) {
  state.lineMatrix = Util.transform(state.lineMatrix, [1, 0, 0, 1, x, y]);
  state.advance = 0;
}

function startLine(state, matrix) {
  state.lineMatrix = [...matrix];
  state.advance = 0;
}

function concat(state, matrix) {
  state.matrix = Util.transform(state.matrix, [...matrix]);
}

const STATE_CHANGES = {
  [OPS.transform]: (state, ...matrix) => concat(state, matrix),
  [OPS.paintFormXObjectBegin]: (state, matrix) => concat(state, matrix ?? IDENTITY),
  [OPS.beginText]: (state) => startLine(state, IDENTITY),
  [OPS.setTextMatrix]: startLine,
  [OPS.moveText]: moveLine,
  [OPS.nextLine]: (state) => moveLine(state, 0, -state.leading),
  [OPS.setLeadingMoveText]: (state, x, y) => {
    state.leading = -y;
    moveLine(state, x, y);
  },
  [OPS.setLeading]: (state, leading) => (state.leading = leading),
  [OPS.setCharSpacing]: (state, spacing) => (state.charSpacing = spacing),
  [OPS.setWordSpacing]: (state, spacing) => (state.wordSpacing = spacing),
  [OPS.setHScale]: (state, percent) => (state.stretch = percent / 100),
  [OPS.setFont]: (state, font, size) => Object.assign(state, { font, size }),
};
const SAVES = [OPS.save, OPS.paintFormXObjectBegin];
const RESTORES = [OPS.restore, OPS.paintFormXObjectEnd];

function showText(state, run, unit, glyphs) {
  const [a, b, c, d, e, f] = Util.transform(state.matrix, state.lineMatrix);
  const size = Math.abs(state.size) * Math.hypot(c, d);
  const angle = Math.round((Math.atan2(b, a) * 180) / Math.PI);
  for (const glyph of run) {
    if (typeof glyph === 'number') {
      state.advance -= glyph * GLYPH_UNIT * state.size * state.stretch;
      continue;
    }
    const width = glyph.width * unit * state.size * state.stretch;
    const [x, y] = [e + a * state.advance, f + b * state.advance];
    glyphs.push({ text: glyph.unicode, x, y, width: width * Math.hypot(a, b), size, angle });
    const spacing = state.charSpacing + (glyph.isSpace ? state.wordSpacing : 0);
    state.advance += width + spacing * state.stretch;
  }
}

async function glyphUnits(page, { fnArray, argsArray }) {
  const units = new Map();
  for (const [at, operator] of fnArray.entries()) {
    const name = operator === OPS.setFont && argsArray[at][0];
    if (!name || units.has(name)) continue;
    const font = await new Promise((resolve) => page.commonObjs.get(name, resolve));
    units.set(name, font.fontMatrix?.[0] ?? GLYPH_UNIT);
  }
  return units;
}

function follow({ fnArray, argsArray }, matrix, units) {
  const [glyphs, rules, saved] = [[], [], []];
  const spacing = { leading: 0, charSpacing: 0, wordSpacing: 0, stretch: 1 };
  let state = { matrix, lineMatrix: IDENTITY, advance: 0, size: 0, ...spacing };
  fnArray.forEach((operator, at) => {
    const values = argsArray[at] ?? [];
    if (SAVES.includes(operator)) saved.push({ ...state });
    if (RESTORES.includes(operator)) state = saved.pop() ?? state;
    if (operator === OPS.showText) showText(state, values[0], units.get(state.font), glyphs);
    if (operator === OPS.constructPath) rulesOfPath(values, state.matrix, rules);
    STATE_CHANGES[operator]?.(state, ...values);
  });
  return { glyphs, rules };
}

function commonestAngle(glyphs) {
  const counts = new Map([[0, 0]]);
  for (const { angle } of glyphs) counts.set(angle, (counts.get(angle) ?? 0) + 1);
  return [...counts].reduce((best, each) => (each[1] > best[1] ? each : best))[0];
}

/**
 * `{width, height, glyphs, rules}` in points from the top left, turned so that the text is upright.
 * Slanted text, such as a watermark, and text off the page are left out.
 */
export async function readDrawing(page, operators) {
  const units = await glyphUnits(page, operators);
  const turnedBy = (degrees) => {
    const { transform, width, height } = page.getViewport({ scale: 1, rotation: degrees });
    return { width, height, ...follow(operators, transform, units) };
  };
  const asSaved = turnedBy(0);
  const quarters = Math.round(commonestAngle(asSaved.glyphs) / 90);
  const drawing = quarters ? turnedBy(-90 * quarters) : asSaved;
  const isShown = ({ x, y, size, angle }) =>
    Math.abs(angle) < 3 && size > 1 && x >= 0 && x < drawing.width && y > 0 && y <= drawing.height;
  return { ...drawing, glyphs: drawing.glyphs.filter(isShown) };
}
