import { DAY, MINUTE } from '@aptcal/core';
import { shallowEqual, useSelector } from 'react-redux';
import { selectFilters } from '../store/preferences';
import {
  selectIsEligibleOnly,
  selectUnknownTimelines,
  selectVisibleTimelines,
} from '../store/profile';
import { useNow } from './useNow';

// Only these two depend on the time, so without them nothing redraws by the minute.
const selectStep = (state) =>
  selectIsEligibleOnly(state) || selectFilters(state).openNow ? MINUTE : DAY;

function useFiltered(select) {
  const now = useNow(useSelector(selectStep));
  return useSelector((state) => select(state, now), shallowEqual);
}

/** The complexes that pass the filters. */
export const useVisibleTimelines = () => useFiltered(selectVisibleTimelines);

/** Those that would pass but for an unknown price or size, whether or not they are shown. */
export const useUnknownTimelines = () => useFiltered(selectUnknownTimelines);
