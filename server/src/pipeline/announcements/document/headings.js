// Gives each paragraph and table the headings that it stands under.
import { DOT_LEVEL, endsSentence, markerLevel, unmarked } from './text.js';

const LONGEST_HEADING = 48;
// As shares of the body's size.
const LARGER = 1.08;
const COVER = 2.4;
const MUCH_LARGER = 1.25;
// Places among the markers' levels.
const [CHAPTER, SECTION, UNMARKED, LIST] = [0, 1, 2.5, 5.5];

/** The size that most of the text is set in. */
function bodySize(nodes) {
  const sizes = nodes.flatMap(({ lines = [] }) => lines.filter(({ text }) => text.length > 30));
  return sizes.map(({ size }) => size).sort((a, b) => a - b)[Math.floor(sizes.length / 2)] ?? 0;
}

function levelOf({ text, size, lines }, body) {
  const level = markerLevel(text);
  const standsOut = size > body * LARGER || lines[0].isTitle;
  if (level === SECTION) return level;
  if (level >= 0 && level < UNMARKED) return standsOut ? level : LIST;
  if (level >= 0) return level <= DOT_LEVEL ? level : null;
  if (size <= body * LARGER || size > body * COVER || /^["“(→]/.test(text)) return null;
  return lines[0].isTitle || /^\d\d? \D/.test(text) ? CHAPTER : UNMARKED;
}

const looksLikeHeading = ({ text, lines }, level) =>
  lines.length === 1 &&
  (level <= SECTION || text.replace(/\(.*\)|\[.*\]/, '').length <= LONGEST_HEADING) &&
  /[가-힣]{2}|[가-힣] [가-힣]/.test(text) &&
  !endsSentence(text);

/** The marker decides, unless the heading is set much larger. Nothing holds a chapter. */
const isInside = (heading, { size, level }) =>
  level !== CHAPTER && (heading.level < level || heading.size > size * MUCH_LARGER);

/** Adds `headings`, nearest first and without their markers, and marks each heading `isHeading`. */
export function withHeadings(nodes) {
  const body = bodySize(nodes);
  let open = [];
  return nodes.map((node) => {
    const level = node.cells ? null : levelOf(node, body);
    const isHeading = level !== null && looksLikeHeading(node, level);
    // A sentence with a heading's marker closes that heading, though it opens none.
    if (isHeading || (level !== null && markerLevel(node.text) >= 0)) {
      open = open.filter((heading) => isInside(heading, { size: node.size, level }));
    }
    const headings = open.map(({ text }) => text);
    const text = isHeading && unmarked(node.text).replace(/^\d\d? (?=\D)/, '');
    if (isHeading) open = [{ text, size: node.size, level }, ...open];
    return { ...node, headings, isHeading };
  });
}
