// Writes small PDFs for tests. The Korean font is named but not embedded, as in many real files.
import { deflateSync } from 'node:zlib';

const [WIDTH, HEIGHT, MARGIN] = [595, 842, 40];
const [SIZE, LEADING, PADDING] = [9, 13, 4];

const widthOf = (text, size) =>
  [...text].reduce((sum, letter) => sum + (letter < '\x7f' ? size / 2 : size), 0);

/**
 * A table. In `rows`, `<` merges a cell with the one to its left, `^` with the one above, and a
 * newline breaks a line. `lines` is `all`, `inner` (no outer sides) or `none`.
 */
export const table = (rows, { lines = 'all', widths } = {}) => ({ rows, lines, widths });

export const heading = (text) => ({ text, size: 13 });

export const boxed = (text) => table([[text]]);

/** A long sentence as the lines that fill the page's width. */
export const wrapped = (text) =>
  text.split(' ').reduce((lines, word) => {
    const longer = `${lines.at(-1)} ${word}`;
    const fits = lines.length > 0 && widthOf(longer, SIZE) <= WIDTH - 2 * MARGIN;
    return fits ? lines.with(-1, longer) : [...lines, word];
  }, []);

function drawTable({ rows, lines, widths }, top, { text, rule }) {
  const shares = widths ?? rows[0].map(() => 1);
  const unit = (WIDTH - 2 * MARGIN) / shares.reduce((sum, share) => sum + share);
  const xs = shares.reduce((edges, share) => [...edges, edges.at(-1) + share * unit], [MARGIN]);
  let y = top;
  for (const row of rows) {
    const height = Math.max(...row.map((cell) => cell.split('\n').length)) * LEADING + 2 * PADDING;
    row.forEach((cell, at) => {
      const span = row.slice(at + 1).findIndex((next) => next !== '<');
      const right = xs[span < 0 ? row.length : at + span + 1];
      if (lines !== 'none' && cell !== '^') rule(xs[at], y, xs[at + 1], y);
      if (lines !== 'none' && cell !== '<' && (at || lines === 'all'))
        rule(xs[at], y, xs[at], y + height);
      if (cell === '<' || cell === '^') return;
      cell.split('\n').forEach((line, below) => {
        const spare = right - xs[at] - widthOf(line, SIZE);
        if (spare < 0) throw new Error(`"${line}" does not fit its cell`);
        text(line, xs[at] + spare / 2, y + PADDING + SIZE + below * LEADING, SIZE);
      });
    });
    if (lines === 'all') rule(xs.at(-1), y, xs.at(-1), y + height);
    y += height;
  }
  if (lines !== 'none') rule(MARGIN, y, xs.at(-1), y);
  return y;
}

/** `digitsLast` draws the letters first and then the rest, as some word processors do. */
function drawPage(blocks, { digitsLast }) {
  const [first, last] = [[], []];
  const pen = {
    rule: (x1, y1, x2, y2) => first.push(`${x1} ${HEIGHT - y1} m ${x2} ${HEIGHT - y2} l S`),
    text(line, left, y, size) {
      let x = left;
      for (const run of digitsLast ? (line.match(/[가-힣]+|[^가-힣]+/g) ?? []) : [line]) {
        const codes = Buffer.from(run, 'utf16le').swap16().toString('hex');
        const drawn = digitsLast && !/[가-힣]/.test(run) ? last : first;
        drawn.push(`BT /F ${size} Tf ${x} ${HEIGHT - y} Td <${codes}> Tj ET`);
        x += widthOf(run, size);
      }
    },
  };
  let y = 2 * MARGIN + 10;
  for (const block of blocks) {
    if (block.rows) y = drawTable(block, y + PADDING, pen) + LEADING;
    else pen.text(block.text ?? block, MARGIN, (y += (block.size ?? SIZE) + 6), block.size ?? SIZE);
  }
  return [...first, ...last].join('\n');
}

const FONT = `<</Type/Font/Subtype/Type0/BaseFont/HYGoThic-Medium/Encoding/UniKS-UCS2-H
/DescendantFonts[<</Type/Font/Subtype/CIDFontType0/BaseFont/HYGoThic-Medium/DW 1000/W[1 95 500]
/CIDSystemInfo<</Registry(Adobe)/Ordering(Korea1)/Supplement 1>>
/FontDescriptor<</Type/FontDescriptor/FontName/HYGoThic-Medium/Flags 6>>>>]>>`;

const LOCK = `/Encrypt<</Filter/Standard/V 1/R 2/P -4/O<${'ab'.repeat(32)}>/U<${'cd'.repeat(32)}>>>/ID[<01><01>]`;

/** A PDF of raw content streams, each already deflated. */
export function writeRawPdf(streams, { size = [WIDTH, HEIGHT], encrypted } = {}) {
  const kids = streams.map((_, at) => `${4 + 2 * at} 0 R`).join(' ');
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Kids[${kids}]/Count ${streams.length}/MediaBox[0 0 ${size.join(' ')}]>>`,
    FONT,
    ...streams.flatMap((stream, at) => [
      `<</Type/Page/Parent 2 0 R/Resources<</Font<</F 3 0 R>>>>/Contents ${5 + 2 * at} 0 R>>`,
      `<</Length ${stream.length}/Filter/FlateDecode>>\nstream\n${stream.toString('latin1')}\nendstream`,
    ]),
  ];
  let file = '%PDF-1.4\n';
  const places = objects.map((object, at) => {
    const place = file.length;
    file += `${at + 1} 0 obj\n${object}\nendobj\n`;
    return `${String(place).padStart(10, '0')} 00000 n \n`;
  });
  const index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n${places.join('')}`;
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R${encrypted ? LOCK : ''}>>`;
  return Buffer.from(`${file}${index}${trailer}\nstartxref\n${file.length}\n%%EOF\n`, 'latin1');
}

/** A PDF of pages, each a list of lines, headings and tables. `sheet` is `twoUp`, `newspaper` or `sideways`. */
export function writePdf(pages, { sheet, ...options } = {}) {
  const contents = pages.map((blocks) => drawPage(blocks, options));
  const paired = (content, at) =>
    at % 2 ? [] : `${content}\n1 0 0 1 ${WIDTH} 0 cm\n${contents[at + 1] ?? ''}`;
  const [streams, size] = {
    upright: [contents],
    twoUp: [contents.flatMap(paired), [2 * WIDTH, HEIGHT]],
    newspaper: [
      contents.flatMap(paired).map((content) => `0.7 0 0 1.5 0 0 cm\n${content}`),
      [1.4 * WIDTH, 1.5 * HEIGHT],
    ],
    sideways: [contents.map((content) => `0 1 -1 0 ${HEIGHT} 0 cm\n${content}`), [HEIGHT, WIDTH]],
  }[sheet ?? 'upright'];
  return writeRawPdf(
    streams.map((stream) => deflateSync(stream)),
    { size, ...options },
  );
}
