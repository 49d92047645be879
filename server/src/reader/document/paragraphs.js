// Joins wrapped lines into paragraphs.
import { endsSentence, markerLevel } from './text.js';

// As shares of the type size.
const WIDEST_LEADING = 1.3;
const CELL_PADDING = 1.2;

const SHORT_LINE = 16;
const PARTICLE =
  /^(?:[은는을를의에로과와며고다]|으로|에서|에게|니다|습니다|[하되][여며고는지어])(?![가-힣])/;

/**
 * Korean lines may break inside a word, and not every file says where. The document's own
 * spelling decides: whether the letters around the break occur more often joined or apart.
 */
export function spacerFor(lines) {
  const counts = new Map();
  const count = (key) => counts.set(key, (counts.get(key) ?? 0) + 1);
  for (const { text } of lines) {
    for (let at = 0; at < text.length - 1; at++) {
      for (const length of [2, 3, 4])
        if (at + length <= text.length) count(text.slice(at, at + length));
    }
  }
  const lean = (end, start) =>
    (counts.get(end + start) ?? 0) - (counts.get(`${end} ${start}`) ?? 0);
  return (before, after) => {
    if (!/[가-힣]$/.test(before) || !/^[가-힣]/.test(after))
      return /[([「]$/.test(before) ? '' : ' ';
    const wide = lean(before.slice(-2), after[0]) + lean(before.at(-1), after.slice(0, 2));
    // Two letters alone say too little about the short lines of a name or a label.
    const narrow = before.length > SHORT_LINE && lean(before.at(-1), after[0]);
    return (wide || narrow || PARTICLE.test(after)) > 0 ? '' : ' ';
  };
}

const hasOpenBracket = (text) => text.split('(').length > text.split(')').length;

function runsOn({ text, lines }, line) {
  const last = lines.at(-1);
  const closes = line.text.split(')').length > line.text.split('(').length && hasOpenBracket(text);
  if ((markerLevel(line.text) >= 0 && !closes) || last.pieces.length > 1 || line.pieces.length > 1)
    return false;
  if (last.frame !== line.frame && line.page === last.page) return false;
  if (last.isTitle || line.isTitle || Math.abs(last.size - line.size) > last.size * 0.25)
    return false;
  const isNextPage = line.top < last.top - last.size;
  if (!isNextPage && line.top - last.bottom > WIDEST_LEADING * last.size) return false;
  if (endsSentence(last.text) && line.left <= last.left + 1 && !line.text.startsWith('('))
    return false;
  if (closes || text.endsWith(',')) return true;
  const firstWord = Math.min(line.text.search(/ |$/), 8) * line.size;
  return last.right + firstWord + CELL_PADDING * last.size > last.margin;
}

/**
 * Lines become `{text, lines, page, size}`. Tables pass through. Lines need their right `margin`,
 * and one that is known to go on from the line before has the `glue` that joins them.
 */
export function joinParagraphs(blocks, spacer) {
  const nodes = [];
  for (const block of blocks) {
    const open = nodes.at(-1);
    if (block.cells) nodes.push(block);
    else if (open?.lines && (block.glue !== undefined || runsOn(open, block))) {
      open.text +=
        (block.glue ?? (open.lines.at(-1).endsWithSpace ? ' ' : spacer(open.text, block.text))) +
        block.text;
      open.lines.push(block);
    } else nodes.push({ text: block.text, lines: [block], page: block.page, size: block.size });
  }
  return nodes;
}
