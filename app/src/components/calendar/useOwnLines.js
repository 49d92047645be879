import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectPayingLines } from '../../store/starLines';

/** The timelines, with the user's own payments as stages of theirs. */
export function useOwnLines(timelines) {
  const paying = useSelector(selectPayingLines, shallowEqual);
  return useMemo(() => {
    const own = new Map(paying.map((line) => [line.complex.id, line]));
    return timelines.map((timeline) => own.get(timeline.complex.id) ?? timeline);
  }, [timelines, paying]);
}
