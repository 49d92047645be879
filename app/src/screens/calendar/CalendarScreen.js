import { monthOf, shiftMonth } from '@aptcal/core';
import { useEffect, useMemo, useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDispatch, useSelector } from 'react-redux';
import { CalendarHeader } from '../../components/calendar/CalendarHeader';
import { CalendarTop } from '../../components/calendar/CalendarTop';
import { LinesView } from '../../components/calendar/LinesView';
import { MonthView } from '../../components/calendar/MonthView';
import { Fill } from '../../components/common';
import { useToday } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useVisibleTimelines } from '../../hooks/useVisibleTimelines';
import { lookUpMonth, selectIsMonthCached, selectLookupState } from '../../store/content';

const SWIPE_DISTANCE = 60;
const NONE = [];

const monthSwipe = (page) =>
  Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-15, 15])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) page(translationX < 0 ? 1 : -1);
    });

export function CalendarScreen() {
  const dispatch = useDispatch();
  const today = useToday();
  const timelines = useVisibleTimelines();
  const openComplex = useOpenComplex();
  const [view, setView] = useState('month');
  // Null follows today, so that an open calendar moves on at midnight.
  const [chosenDay, chooseDay] = useState(null);
  const day = chosenDay ?? today;
  const month = monthOf(day);

  const page = useMemo(
    () => (step) => {
      const next = shiftMonth(month, step);
      chooseDay(next === monthOf(today) ? null : `${next}-01`);
    },
    [month, today],
  );
  const swipe = useMemo(() => monthSwipe(page), [page]);
  const top = useMemo(() => <CalendarTop view={view} onChangeView={setView} />, [view]);

  const isCached = useSelector((state) => selectIsMonthCached(state, month, today));
  useEffect(() => {
    if (!isCached) dispatch(lookUpMonth(month));
  }, [dispatch, month, isCached]);

  // Without its own request, an old month would show only its long-running complexes.
  const isWhole = useSelector((state) => isCached || selectLookupState(state, month) === 'loaded');
  const shared = { timelines: isWhole ? timelines : NONE, today, top, onOpen: openComplex };
  return (
    <Fill>
      <CalendarHeader month={month} onPage={page} onToday={() => chooseDay(null)} />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Fill collapsable={false}>
          {view === 'month' ? (
            <MonthView {...shared} day={day} onSelectDay={chooseDay} />
          ) : (
            <LinesView {...shared} month={month} />
          )}
        </Fill>
      </GestureDetector>
    </Fill>
  );
}
