import { createMatcher, isOpenNow, lacksFigure } from '@aptcal/core';
import { shallowEqual } from 'react-redux';
import { selectTimelines } from '../content';
import { createLatestSelector } from '../createLatestSelector';
import { selectFilters } from '../preferences';

/** An equal list is the same list, so that a passing minute redraws nothing. */
const createListSelector = (inputs, compute) =>
  createLatestSelector(inputs, compute, { memoizeOptions: { resultEqualityCheck: shallowEqual } });

const selectNotRuledOut = createListSelector(
  [selectTimelines, selectFilters, (state, now) => (selectFilters(state).openNow ? now : null)],
  (timelines, filters, now) => {
    const matches = createMatcher(filters);
    return timelines.filter(
      (timeline) => matches(timeline.complex) && (!filters.openNow || isOpenNow(timeline, now)),
    );
  },
);

/** `(state, now)`: what matches as far as is known, but lacks a price or a size that is asked about. */
export const selectUnknown = createListSelector(
  [selectNotRuledOut, selectFilters],
  (timelines, filters) => timelines.filter(({ complex }) => lacksFigure(complex, filters)),
);

/** `(state, now)`: what passes every filter but "Eligible only". */
export const selectMatching = createListSelector(
  [selectNotRuledOut, selectFilters],
  (timelines, filters) =>
    timelines.filter(({ complex }) => filters.showUnknown || !lacksFigure(complex, filters)),
);
