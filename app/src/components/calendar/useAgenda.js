import { splitAgenda } from '@aptcal/core';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useStarredIdsOnce } from '../../hooks/useStarredIdsOnce';
import { selectPayingLines } from '../../store/starLines';

/** `splitAgenda` for a day, on which the user's own payments count as stages. */
export function useAgenda(timelines, day) {
  const readStarredIds = useStarredIdsOnce();
  const paying = useSelector(selectPayingLines, shallowEqual);
  return useMemo(() => {
    const own = new Map(paying.map((line) => [line.complex.id, line]));
    const lines = timelines.map((timeline) => own.get(timeline.complex.id) ?? timeline);
    return splitAgenda(lines, day, readStarredIds());
  }, [timelines, paying, day, readStarredIds]);
}
