import { monthOf, shiftMonth } from '@aptcal/core';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CalendarHeader } from '../../components/calendar/CalendarHeader';
import { CalendarTop } from '../../components/calendar/CalendarTop';
import { LinesView } from '../../components/calendar/LinesView';
import { ListBesideComplex } from '../../components/calendar/ListBesideComplex';
import { MonthView } from '../../components/calendar/MonthView';
import { useIsWide } from '../../components/calendar/useIsWide';
import { LightView, SwipeToPage } from '../../components/common';
import { useToday } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useVisibleTimelines } from '../../hooks/useVisibleTimelines';
import { lookUpMonth, selectIsMonthCached, selectLookupState } from '../../store/content';
import { selectCalendarView } from '../../store/preferences';

const NONE = [];
const FILL = { flex: 1 };
const MONTH_AND_AGENDA_SHARE = 0.63;
const TOP = <CalendarTop />;

function Schedules({ view, day, today, onSelectDay, onPage }) {
  const dispatch = useDispatch();
  const timelines = useVisibleTimelines();
  const openComplex = useOpenComplex();
  const month = monthOf(day);

  const isCached = useSelector((state) => selectIsMonthCached(state, month, today));
  useEffect(() => {
    if (!isCached) dispatch(lookUpMonth(month));
  }, [dispatch, month, isCached]);

  // Without its own request, an old month would show only its long-running complexes.
  const isWhole = useSelector((state) => isCached || selectLookupState(state, month) === 'loaded');
  const shared = { timelines: isWhole ? timelines : NONE, today, top: TOP, onOpen: openComplex };
  return (
    <SwipeToPage onPage={onPage}>
      {view === 'month' ? (
        <MonthView {...shared} day={day} onSelectDay={onSelectDay} />
      ) : (
        <LinesView {...shared} month={month} />
      )}
    </SwipeToPage>
  );
}

export function CalendarScreen() {
  const today = useToday();
  const view = useSelector(selectCalendarView);
  const fitsThree = useIsWide('threeColumns');
  // Null follows today, so that an open calendar moves on at midnight.
  const [chosenDay, chooseDay] = useState(null);
  const day = chosenDay ?? today;
  const month = monthOf(day);
  const isMonth = view === 'month';

  const page = useCallback(
    (step) =>
      chooseDay((shown) => {
        const next = shiftMonth(monthOf(shown ?? today), step);
        return next === monthOf(today) ? null : `${next}-01`;
      }),
    [today],
  );
  const showToday = useCallback(() => chooseDay(null), []);
  return (
    <LightView style={FILL}>
      <CalendarHeader month={month} onPage={page} onToday={showToday} />
      <ListBesideComplex
        fillsUntilChosen={isMonth}
        listShare={isMonth && fitsThree ? MONTH_AND_AGENDA_SHARE : undefined}
      >
        <Schedules view={view} day={day} today={today} onSelectDay={chooseDay} onPage={page} />
      </ListBesideComplex>
    </LightView>
  );
}
