// Puts glyphs into lines by where they stand, whatever order they were drawn in.

// All as shares of the type size.
const SAME_LINE = 0.5;
const WORD_GAP = 0.2;
const COLUMN_GAP = 1.6;
const OVERPRINT = 0.2;

/** The height of a glyph's middle: letters of different sizes share it better than a baseline. */
export const verticalMiddle = ({ y, size }) => y - size * 0.35;

export const isBlank = ({ text }) => !/[^\s\p{Cc}]/u.test(text);

const readable = (text) => text.replace(/\p{Cc}/gu, '').replace(/[\p{Co}\ufffd]/gu, '•');

function groupIntoRows(glyphs) {
  const rows = [];
  for (const glyph of glyphs.toSorted((a, b) => verticalMiddle(a) - verticalMiddle(b))) {
    const first = rows.at(-1)?.[0];
    const isBeside =
      first &&
      verticalMiddle(glyph) - verticalMiddle(first) <= SAME_LINE * Math.max(glyph.size, first.size);
    if (isBeside) rows.at(-1).push(glyph);
    else rows.push([glyph]);
  }
  return rows.map((row) => row.sort((a, b) => a.x - b.x));
}

/** The stretches of a row that wide gaps set apart. */
function splitAtGaps(row) {
  const pieces = [];
  let last, blank;
  for (const glyph of row) {
    if (isBlank(glyph)) {
      blank = glyph;
      continue;
    }
    // Bold is often faked by drawing a glyph twice.
    if (last?.text === glyph.text && glyph.x - last.x < OVERPRINT * glyph.width) continue;
    const gap = last ? (glyph.x - last.x - last.width) / Math.max(glyph.size, last.size) : Infinity;
    if (gap > COLUMN_GAP) pieces.push({ text: '', left: glyph.x });
    const piece = pieces.at(-1);
    // Some files draw digits over a run of blanks, which then part nothing.
    const hasBlank = blank && last && blank.x + blank.width / 2 > last.x + last.width;
    if (piece.text && (gap > WORD_GAP || hasBlank)) piece.text += ' ';
    piece.text += readable(glyph.text);
    piece.right = glyph.x + glyph.width;
    [last, blank] = [glyph, null];
  }
  return { pieces, endsWithSpace: Boolean(blank) };
}

/** Lines from top to bottom, each `{text, pieces, left, right, top, bottom, size, endsWithSpace}`. */
export function toLines(glyphs) {
  return groupIntoRows(glyphs).flatMap((row) => {
    const { pieces, endsWithSpace } = splitAtGaps(row);
    if (!pieces.length) return [];
    const inked = row.filter((glyph) => !isBlank(glyph));
    const { size, y } = inked[Math.floor(inked.length / 2)];
    const box = { left: pieces[0].left, right: pieces.at(-1).right, top: y - size, bottom: y };
    return { text: pieces.map(({ text }) => text).join(' '), pieces, size, endsWithSpace, ...box };
  });
}
