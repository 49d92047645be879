import { DAY, MINUTE } from '@aptcal/core';
import { useSelector } from 'react-redux';
import { selectIsEligibleOnly, selectVisibleEntries } from '../store/profile';
import { useNow } from './useNow';

/** The complexes that pass the filters. */
export function useVisibleEntries() {
  // Only "Eligible only" depends on the time, so without it nothing redraws by the minute.
  const now = useNow(useSelector(selectIsEligibleOnly) ? MINUTE : DAY);
  return useSelector((state) => selectVisibleEntries(state, now));
}
