import { toSegments } from './segments.js';

const timesOf = (item) =>
  JSON.stringify([item.startAt, item.endAt, item.dailyWindowEnd, item.shortlistAt, item.slots]);

/**
 * How a complex's times differ between two versions of its items, as `{before, after}` segments.
 * `before` is null for a new stage, and `after` for one that was withdrawn.
 */
export function changesBetween(oldItems, newItems) {
  const differing = (items, others) => {
    const known = new Set(others.map((item) => item.stage + timesOf(item)));
    const sameId = new Map(others.map((item) => [item.id, item]));
    // An item that only changed its id, as when two feeds are merged, has not moved.
    return items.filter((item) =>
      sameId.has(item.id)
        ? timesOf(sameId.get(item.id)) !== timesOf(item)
        : !known.has(item.stage + timesOf(item)),
    );
  };
  const holding = (items, changed) =>
    toSegments(items).filter((segment) => segment.items.some((item) => changed.includes(item)));

  const left = holding(oldItems, differing(oldItems, newItems));
  const moved = holding(newItems, differing(newItems, oldItems)).map((after) => {
    const sharesItem = ({ items }) =>
      items.some(({ id }) => after.items.some((item) => item.id === id));
    const before = left.find(sharesItem) ?? left.find(({ stage }) => stage === after.stage) ?? null;
    return { before, after };
  });
  const withdrawn = left.filter((segment) => !moved.some(({ before }) => before === segment));
  return [...moved, ...withdrawn.map((before) => ({ before, after: null }))];
}
