import { useEffect, useRef } from 'react';

const ROW_IN_VIEW = 80;

/**
 * A ref for a list, which goes back to its top when the `month` or the `day` changes. Where the
 * header is taller than the screen, a new day stops short of that, or its rows would be out of view.
 */
export function useTopOnChange(month, day) {
  const ref = useRef(null);
  const shown = useRef({ month, day });
  useEffect(() => {
    const before = shown.current;
    shown.current = { month, day };
    if (before.month === month && before.day === day) return;
    const list = ref.current;
    const { offset, headerHeight, height } = list.measure();
    const stop = Math.max(0, Math.min(headerHeight + ROW_IN_VIEW - height, offset));
    list.scrollToOffset({ offset: before.month === month ? stop : 0, animated: false });
  }, [month, day]);
  return ref;
}
