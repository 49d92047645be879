// Gives each paragraph and table the headings that it stands under.
import { namesGroup, shortHeading } from './groups.js';
import { ARROW_LEVEL, DOT_LEVEL, RING_LEVEL, endsSentence, markerLevel, unmarked } from './text.js';

const LONGEST_HEADING = 48;
const LONGEST_SUBHEADING = 32;
const LEAST_CHAPTERS = 3;
// As shares of the body's size.
const ALIKE = 1.04;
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

/**
 * Titles in the body's size whose number has a box of its own, on their line or the one above.
 * Unless one names a group, only numbers that rise through the document tell them from a list.
 */
function findNumberedTitles(nodes) {
  const titles = nodes.flatMap((node, at) => {
    if (!node.lines || node.lines.length > 1) return [];
    const above = node.lines[0].frame && nodes[at - 1]?.text?.match(/^\d\d?$/);
    const [number] = above || node.text.match(/^\d\d?(?= [가-힣][^\d:：]{2,24}$)/) || [];
    const isSure = Boolean(above) && namesGroup(shortHeading(node.text));
    return number ? { node, at, isSure, number: Number(number) } : [];
  });
  const rises = titles.every(
    ({ number, at }, place) =>
      !place || (number > titles[place - 1].number && at > titles[place - 1].at + 1),
  );
  const areChapters = rises && titles.length >= LEAST_CHAPTERS;
  return new Set(titles.filter(({ isSure }) => areChapters || isSure).map(({ node }) => node));
}

function headingLevel({ text, size, lines }, body) {
  const level = markerLevel(text);
  const standsOut = size > body * LARGER || lines[0].isTitle;
  if (level === SECTION) return level;
  if (level >= 0 && level < UNMARKED) return standsOut ? level : LIST;
  // A bullet from a symbol font says nothing of its rank, but large type does.
  if (level === DOT_LEVEL && size > body * MUCH_LARGER) return UNMARKED;
  if (level >= 0) return level <= DOT_LEVEL ? level : null;
  // In the body's size, a box is a title only if it names a group: a flow chart has boxes too.
  if (size <= body * LARGER && lines[0].isTitle && namesGroup(shortHeading(text))) return UNMARKED;
  if (size <= body * LARGER || size > body * COVER || /^["“(→]/.test(text)) return null;
  return lines[0].isTitle || /^\d\d? \D/.test(text) ? CHAPTER : UNMARKED;
}

function looksLikeHeading({ text, lines }, level) {
  const longest =
    level <= SECTION ? Infinity : level < RING_LEVEL ? LONGEST_HEADING : LONGEST_SUBHEADING;
  return (
    lines.length === 1 &&
    text.replace(/\(.*\)|\[.*\]/, '').length <= longest &&
    /[가-힣] ?[가-힣]/.test(text) &&
    !/,$|[.…·]{5}/.test(text) &&
    !endsSentence(text)
  );
}

const isArrowOrRing = ({ level }) => level === ARROW_LEVEL || level === RING_LEVEL;

/** The marker decides, unless the heading is set much larger. Nothing holds a chapter. */
function isInside(heading, next) {
  // Announcements put ▷ under ○ as often as ○ under ▷, so whichever comes first is the outer one.
  if (isArrowOrRing(heading) && isArrowOrRing(next)) return next.size <= heading.size * ALIKE;
  return (
    next.level !== CHAPTER && (heading.level < next.level || heading.size > next.size * MUCH_LARGER)
  );
}

/** The headings that stay open, nearest first, once `next` has closed its siblings. */
function around(open, next) {
  const sibling = open.findIndex((each) => isArrowOrRing(each) && each.marker === next.marker);
  return open.slice(sibling + 1).filter((heading) => isInside(heading, next));
}

/** Adds `headings`, nearest first and without their markers, and marks each heading `isHeading`. */
export function withHeadings(nodes) {
  const body = bodySize(nodes);
  const chapters = findNumberedTitles(nodes);
  let open = [];
  return nodes.map((node) => {
    const ownLevel = node.cells ? null : headingLevel(node, body);
    const level = chapters.has(node) ? CHAPTER : ownLevel;
    const isHeading = level !== null && looksLikeHeading(node, level);
    const rank = { level, size: node.size, marker: node.text?.[0] };
    // A sentence with a heading's marker closes that heading, though it opens none.
    if (isHeading || (level !== null && markerLevel(node.text) >= 0)) open = around(open, rank);
    const headings = open.map(({ text }) => text);
    if (isHeading)
      open = [{ ...rank, text: unmarked(node.text).replace(/^\d\d? (?=\D)/, '') }, ...open];
    return { ...node, headings, isHeading };
  });
}
