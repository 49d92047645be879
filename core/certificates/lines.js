// A PDF gives pieces of text in any order. Their positions say what belongs together.

/** Shares of the text's height. */
const SAME_LINE = 0.45;
const SAME_WORD = 0.15;
const SAME_CELL = 0.8;
const LONGEST_PIECE = 300;

/** Hangul is about twice as wide as digits and marks. */
const textWidth = (text) => text.length + text.replace(/[ -~]/g, '').length;

function splitWords({ text, x, width, height }) {
  const clean = text.slice(0, LONGEST_PIECE).replaceAll('\0', ' ').normalize('NFKC');
  const at = (index) => x + (width * textWidth(clean.slice(0, index))) / textWidth(clean);
  return Array.from(clean.matchAll(/\S+/g), ({ 0: word, index }) => ({
    text: word,
    x: at(index),
    end: at(index + word.length),
    height,
    followsSpace: index > 0,
  }));
}

function joined(parts, belongsTo, glue) {
  const wholes = [];
  for (const part of parts) {
    const last = wholes.at(-1);
    if (last && belongsTo(last, part))
      Object.assign(last, { text: last.text + glue + part.text, end: part.end });
    else wholes.push({ ...part });
  }
  return wholes;
}

const isNear = (share) => (last, next) => next.x - last.end < share * next.height;

export const joinWords = (words) => words.map(({ text }) => text).join(' ');

/** Titles and labels are printed with spaces between their letters. */
export const squeeze = (text) => text.replaceAll(' ', '');

function toLine(pieces, top) {
  const parts = pieces.flatMap(splitWords).sort((a, b) => a.x - b.x);
  const words = joined(
    parts,
    (last, next) => !next.followsSpace && isNear(SAME_WORD)(last, next),
    '',
  );
  const text = joinWords(words);
  return {
    top,
    words,
    cells: joined(words, isNear(SAME_CELL), ' '),
    text,
    squeezed: squeeze(text),
  };
}

/** A page's lines, as `{top, words, cells, text, squeezed}`. `top` is a share of the page's height. */
export function toLines({ height, pieces }) {
  const rows = [];
  for (const piece of [...pieces].sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row && piece.y - row[0].y <= SAME_LINE * piece.height) row.push(piece);
    else rows.push([piece]);
  }
  return rows.map((row) => toLine(row, row[0].y / height)).filter(({ text }) => text);
}

/** The lines under a table's head, which may repeat on each page, up to its end. */
export function tableLines(pages, isHead, isEnd) {
  const found = [];
  for (const lines of pages) {
    const head = lines.findIndex(isHead);
    if (head < 0) continue;
    for (const line of lines.slice(head + 1)) {
      if (isEnd(line)) return found;
      found.push(line);
    }
  }
  return found;
}
