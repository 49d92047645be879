import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectJudge } from '../store/profile';

/** A function from a timeline to the segments that are the user's own, by their profile. */
export function useOwnSegments() {
  const judge = useSelector(selectJudge);
  return useCallback(
    (timeline) => (judge ? judge(timeline).ownTimeline : timeline).segments,
    [judge],
  );
}
