import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectJudge } from '../store/profile';

/** A function from an entry to the segments that are the user's own, by their profile. */
export function useOwnSegments() {
  const judge = useSelector(selectJudge);
  return useCallback((entry) => (judge ? judge(entry).ownEntry : entry).segments, [judge]);
}
