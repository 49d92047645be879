import { DAY, MINUTE } from '@aptcal/core';
import { useSelector } from 'react-redux';
import { selectIsEligibleOnly, selectVisibleTimelines } from '../store/profile';
import { useNow } from './useNow';

/** The complexes that pass the filters. */
export function useVisibleTimelines() {
  // Only "Eligible only" depends on the time, so without it nothing redraws by the minute.
  const now = useNow(useSelector(selectIsEligibleOnly) ? MINUTE : DAY);
  return useSelector((state) => selectVisibleTimelines(state, now));
}
