// The document as the finders read it: a list of paragraphs and tables, each with its `page` and
// `headings`. A cell has `nodes` of its own, and their `text`, a paragraph to a line.
import { joinedPages } from './continuedTables.js';
import { withoutFurniture } from './furniture.js';
import { withHeadings } from './headings.js';
import { joinParagraphs, spacerFor } from './paragraphs.js';
import { sharesColumn, sharesRow } from './tables.js';
import { markerLevel } from './text.js';

const isSectionNumber = ({ blocks }) =>
  blocks.length === 1 && /^[\dⅠ-Ⅻ.-]{1,4}$/.test(blocks[0].text);

/** A frame or a title's box has no two cells side by side, and is read as the text in it. */
function unframed(block) {
  if (!block.cells) return [block];
  const filled = block.cells.filter(({ blocks }) => blocks.length);
  const cells = filled.length === 2 && isSectionNumber(filled[0]) ? filled.slice(1) : filled;
  const isTable = cells.some((a) => cells.some((b) => sharesRow(a, b) && !sharesColumn(a, b)));
  if (isTable) return [block];
  const frame = Symbol('frame');
  return cells.flatMap(({ blocks }) => {
    const isTitle = cells.length === 1 && blocks.length === 1 && !blocks[0].cells;
    return blocks.flatMap(unframed).map((inner) => ({ frame, isTitle, ...inner }));
  });
}

const allLines = (blocks) =>
  blocks.flatMap((block) => block.cells?.flatMap((cell) => allLines(cell.blocks)) ?? block);

const textOf = (node) => node.cells?.flatMap(({ text }) => text || []).join('\n') ?? node.text;

function toNodes(blocks, spacer) {
  return joinParagraphs(blocks, spacer).map((node) => {
    if (!node.cells) return node;
    const cells = node.cells.map(({ blocks: inner, ...cell }) => {
      const nodes = toNodes(inner.flatMap(unframed), spacer);
      return { ...cell, nodes, text: nodes.map(textOf).join('\n') };
    });
    return { ...node, cells };
  });
}

export function buildOutline(printedPages) {
  const pages = withoutFurniture(printedPages).map((blocks) => blocks.flatMap(unframed));
  const blocks = joinedPages(pages);
  return withHeadings(toNodes(blocks, spacerFor(allLines(blocks))));
}

/**
 * The nodes, each followed by whatever its cells hold. Each knows the node `before` it, and the
 * one `twoBefore`. One in a cell has its table's headings, and `places`: the `{table, cell}` around
 * it, innermost first.
 */
export const withNested = (nodes, headings = [], places = []) =>
  nodes.flatMap((each, at) => {
    const node = { headings, ...each, places, before: nodes[at - 1], twoBefore: nodes[at - 2] };
    const inside = (cell) =>
      withNested(cell.nodes, node.headings, [{ table: node, cell }, ...places]);
    return [node, ...(node.cells ?? []).flatMap(inside)];
  });

/** The text of the `next` of the nested nodes, if it stands under this one and is no item of its list. */
export function textUnder(node, next) {
  if (!next?.text || next.before?.lines !== node.lines) return '';
  // In a table without vertical lines, the next line holds every column's value.
  if ([node, next].some(({ lines }) => lines.some(({ pieces }) => pieces.length > 1))) return '';
  const level = markerLevel(next.text);
  return level < 0 || level > markerLevel(node.text) ? next.text : '';
}
