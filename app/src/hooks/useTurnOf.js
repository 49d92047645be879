import { nextTurn, remainingSegments } from '@aptcal/core';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectAllProgress } from '../store/preferences';
import { useOwnSegments } from './useOwnSegments';

/** `(entry, now)` → the user's next turn in that complex, by their profile and progress, or null. */
export function useTurnOf() {
  const ownSegments = useOwnSegments();
  const progress = useSelector(selectAllProgress);
  return useCallback(
    (entry, now) =>
      nextTurn(remainingSegments(ownSegments(entry), progress[entry.complex.id]), now),
    [ownSegments, progress],
  );
}
