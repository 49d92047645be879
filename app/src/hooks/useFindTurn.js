import { nextTurn, remainingSegments } from '@aptcal/core';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectAllProgress } from '../store/preferences';
import { useOwnSegments } from './useOwnSegments';

/** `(timeline, now)` → the user's next turn in that complex, by their profile and progress, or null. */
export function useFindTurn() {
  const ownSegments = useOwnSegments();
  const progress = useSelector(selectAllProgress);
  return useCallback(
    (timeline, now) =>
      nextTurn(remainingSegments(ownSegments(timeline), progress[timeline.complex.id]), now),
    [ownSegments, progress],
  );
}
