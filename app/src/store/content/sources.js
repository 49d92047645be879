// A reply from the backend says nothing of how old its data is. Its sources do.
import { MINUTE, distinct } from '@aptcal/core';
import { createSelector } from '@reduxjs/toolkit';

/** A complex's id begins with the name of its source. */
export const sourceOf = ({ id }) => id.split('-')[0];

/** The sources that the cache has complexes from. Another's failure makes nothing on screen old. */
const selectUsedSources = createSelector([(state) => state.content.listings], (listings) =>
  distinct(listings.map(({ complex }) => sourceOf(complex))),
);

/** When the oldest of those sources was read, on the device's clock, and never after `now`. */
export function selectOldestRead(state, now) {
  const { sources, clockSkew } = state.freshness;
  // Whole minutes, since the backend's clock is known only to the second.
  const skew = Math.round((clockSkew ?? 0) / MINUTE) * MINUTE;
  const reads = selectUsedSources(state).flatMap((name) => sources[name]?.readAt ?? []);
  return Math.min(now, ...reads.map((readAt) => readAt + skew));
}

/** The names of the stale sources behind `complex`, or with none given, behind the lists. */
export const selectStaleSources = (state, complex) =>
  (complex ? [sourceOf(complex)] : selectUsedSources(state)).filter(
    (name) => state.freshness.sources[name]?.isStale,
  );

/** When what is shown of `complex`, or in the lists, was last read from its source. Null if never. */
export function selectLastUpdated(state, complex) {
  const { sources, updatedAt } = state.freshness;
  const stale = selectStaleSources(state, complex);
  const names = complex ? [sourceOf(complex)] : stale;
  const reads = names.flatMap((name) => sources[name]?.readAt ?? []);
  if (reads.length) return Math.min(...reads);
  return stale.length ? null : updatedAt;
}
