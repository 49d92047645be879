import { isForRent, shownBenefit } from '@aptcal/core';
import { useSelector } from 'react-redux';
import { useKeptDetails } from '../../hooks/useDetails';
import { useToday } from '../../hooks/useNow';
import { selectTimeline } from '../../store/content';

/** See `shownBenefit`. Null for a rental, and until the details have been read. */
export function useBenefit(complex, unitType) {
  const details = useKeptDetails(complex.id);
  const lastDay = useSelector((state) => selectTimeline(state, complex.id)?.days?.to);
  const today = useToday();
  if (!details || isForRent(complex)) return null;
  const { priceComparisons: comparisons, benchmarks } = details;
  const hasEnded = complex.status === 'cancelled' || lastDay < today;
  return shownBenefit({ complex, comparisons, benchmarks, unitType, hasEnded });
}
