// Finds the ruling lines in a painted path: upright strokes, and filled shapes as thin as a line.
import { OPS } from './pdfjs.js';

const STROKES = [
  OPS.stroke,
  OPS.closeStroke,
  OPS.fillStroke,
  OPS.eoFillStroke,
  OPS.closeFillStroke,
  OPS.closeEOFillStroke,
];
const FILLS = [OPS.fill, OPS.eoFill];

// pdf.js packs a path as a code followed by its numbers: move, line, two kinds of curve, close.
const [MOVE, LINE, CLOSE] = [0, 1, 4];
const NUMBERS_AFTER = [2, 2, 6, 4, 0];

const THICKEST_RULE = 2.5;
const SLANT = 0.5;

function unpackOutlines(packed, [a, b, c, d, e, f]) {
  const outlines = [];
  for (let at = 0; at < packed.length;) {
    const code = packed[at];
    at += 1 + NUMBERS_AFTER[code];
    const [x, y] = [packed[at - 2], packed[at - 1]];
    const point = code === CLOSE ? outlines.at(-1)?.[0] : [a * x + c * y + e, b * x + d * y + f];
    if (code === MOVE) outlines.push([]);
    outlines.at(-1)?.push([point[0], point[1], code === LINE || code === CLOSE]);
  }
  return outlines;
}

function addRule(points, thickness, rules) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  const across = right - left >= bottom - top;
  if (Math.min(right - left, bottom - top) > thickness) return;
  if (across) rules.push({ across, at: (top + bottom) / 2, from: left, to: right });
  else rules.push({ across, at: (left + right) / 2, from: top, to: bottom });
}

/** Adds each as `{across, at, from, to}`: `across` is horizontal, and `at` its other coordinate. */
export function rulesOfPath([paint, [packed]], matrix, rules) {
  if (!packed) return;
  for (const points of unpackOutlines(packed, matrix)) {
    if (FILLS.includes(paint)) addRule(points, THICKEST_RULE, rules);
    if (!STROKES.includes(paint)) continue;
    points.forEach((point, at) => {
      const [, , isStraight] = point;
      if (isStraight) addRule([points[at - 1], point], SLANT, rules);
    });
  }
}
