import { toSegments } from './segments.js';

const timesKey = ({ stage, start, end, daily, slots }) =>
  JSON.stringify([stage, start, end, daily?.close, slots]);

/**
 * How a complex's times differ between two versions of its items, as `{before, after}` segments.
 * `before` is null for a new stage, and `after` for one that was withdrawn.
 */
export function changesBetween(oldItems, newItems) {
  const differing = (segments, others) => {
    const known = new Set(others.map(timesKey));
    const timesById = new Map(
      others.flatMap((other) => other.items.map(({ id }) => [id, timesKey(other)])),
    );
    // An item that only changed its id, as when two feeds are merged, has not moved.
    return segments.filter((segment) => {
      const times = timesKey(segment);
      return segment.items.some(({ id }) =>
        timesById.has(id) ? timesById.get(id) !== times : !known.has(times),
      );
    });
  };
  const [olds, news] = [toSegments(oldItems), toSegments(newItems)];
  const left = differing(olds, news);
  const moved = differing(news, olds).map((after) => {
    const sharesItem = ({ items }) =>
      items.some(({ id }) => after.items.some((item) => item.id === id));
    const before = left.find(sharesItem) ?? left.find(({ stage }) => stage === after.stage) ?? null;
    return { before, after };
  });
  const withdrawn = left.filter((segment) => !moved.some(({ before }) => before === segment));
  return [...moved, ...withdrawn.map((before) => ({ before, after: null }))];
}
