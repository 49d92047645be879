import { useSelector } from 'react-redux';
import { selectEligible } from '../store/profile';
import { useNow } from './useNow';

/** `{eligible, check, maybe}` among the complexes that can still be applied for. Needs a profile. */
export function useEligibleCounts() {
  const now = useNow();
  return useSelector((state) => selectEligible(state, now).counts);
}
