import { distinct } from '../collections.js';
import { findPredecessors } from './lineage.js';
import { toSegments } from './segments.js';

const timesKey = ({ stage, start, end, hours, daily, slots }) =>
  JSON.stringify([stage, start, end, hours === 'assumed', daily, slots]);

const allItems = (segments) => segments.flatMap(({ items }) => items);

/**
 * How a complex's times differ between two versions of its items, as `{before, after}` segments.
 * `before` is null for a new stage, and `after` for one that was withdrawn.
 */
export function changesBetween(oldItems, newItems) {
  const [olds, news] = [toSegments(oldItems), toSegments(newItems)];
  const predecessors = findPredecessors(allItems(olds), allItems(news));
  const pairs = news.flatMap((after) => {
    const earlierItems = after.items.flatMap((item) => predecessors.get(item));
    const befores = distinct(
      earlierItems.map((item) => olds.find(({ items }) => items.includes(item))),
    );
    return (befores.length ? befores : [null]).map((before) => ({ before, after }));
  });
  const withdrawn = olds
    .filter((segment) => !pairs.some(({ before }) => before === segment))
    .map((before) => ({ before, after: null }));
  const hasTimes = (segments, segment) => segments.map(timesKey).includes(timesKey(segment));
  return [...pairs, ...withdrawn].filter(({ before, after }) => {
    if (before && after) return timesKey(before) !== timesKey(after);
    return after ? !hasTimes(olds, after) : !hasTimes(news, before);
  });
}

/** What is remembered of a listing, to hold a later one against. */
export const toVersion = ({ complex, items }) => ({ status: complex.status, items });

export const differsFrom = (version, listing) =>
  version.status !== listing.complex.status ||
  changesBetween(version.items, listing.items).length > 0;

/**
 * What has happened to a listing since `version` and still matters at `now`, as `{status, moves}`,
 * or null. `status` is the one that it has turned to, if that is not `listed`.
 */
export function newsSince(version, { complex, items }, now) {
  const hasTurned = complex.status !== version.status && complex.status !== 'listed';
  const moves =
    complex.status === 'cancelled'
      ? []
      : changesBetween(version.items, items).filter(
          ({ before, after }) => now < before?.over || now < after?.over,
        );
  return hasTurned || moves.length ? { status: hasTurned ? complex.status : null, moves } : null;
}
