// Drops running heads, footers and page numbers, so that text and tables run on across pages.
import { groupedBy } from '#core';

const MARGIN = 0.1;
const LEAST_REPEATS = 3;

const wording = ({ text }) => text.replace(/[\d\s|/–-]/g, '');

const inMargin = ({ height, blocks }) =>
  blocks.filter(
    ({ text, top, bottom }) => text && (bottom < height * MARGIN || top > height * (1 - MARGIN)),
  );

export function withoutFurniture(pages) {
  const byWording = groupedBy(pages.flatMap(inMargin), wording);
  const least = Math.max(LEAST_REPEATS, pages.length / 5);
  const furniture = new Set(
    [...byWording].flatMap(([words, lines]) =>
      words ? (lines.length >= least ? lines : []) : lines.filter(({ text }) => text.length < 10),
    ),
  );
  return pages.map(({ blocks }) => blocks.filter((block) => !furniture.has(block)));
}
