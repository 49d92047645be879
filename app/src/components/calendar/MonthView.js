import { monthOf, splitAgenda } from '@aptcal/core';
import { use, useCallback, useMemo, useState } from 'react';
import styled from 'styled-components/native';
import { ChosenComplex } from '../../hooks/useOpenComplex';
import { useStarredIdsOnce } from '../../hooks/useStarredIdsOnce';
import { useWords } from '../../hooks/useWords';
import { EmptyState, Fill, PageColumn } from '../common';
import { AgendaHeading } from './AgendaHeading';
import { AgendaRow } from './AgendaRow';
import { ComplexList } from './ComplexList';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { NothingScheduled } from './NothingScheduled';
import { useIsWide } from './useIsWide';
import { useTopOnChange } from './useTopOnChange';

const SideBySide = styled.View({ flex: 1, flexDirection: 'row' });
const Side = styled.ScrollView(({ $isHidden }) => ({
  flex: 1,
  display: $isHidden ? 'none' : 'flex',
}));

/** The month of `day` over that day's agenda, or beside it on a wide screen. `top` scrolls with it. */
export function MonthView({ timelines, day, today, top, onSelectDay, onOpen }) {
  const words = useWords();
  const { t } = words;
  const isWide = useIsWide();
  const fitsThree = useIsWide('threeColumns');
  const chosenId = use(ChosenComplex);
  // An open complex takes the month's room where three columns do not fit.
  const isCrowded = !fitsThree && chosenId !== null;
  const month = monthOf(day);
  const list = useTopOnChange(month, day);
  const readStarredIds = useStarredIdsOnce();
  const agenda = useMemo(
    () => splitAgenda(timelines, day, readStarredIds()),
    [timelines, day, readStarredIds],
  );
  // By day, so that each day opens on its applications.
  const [dayOfOthers, setDayOfOthers] = useState(null);
  const hasOthers = agenda.others.length > 0;
  const showsOthers = hasOthers && dayOfOthers === day;
  const renderItem = useCallback(
    ({ item }) => <AgendaRow words={words} timeline={item} day={day} onOpen={onOpen} />,
    [words, day, onOpen],
  );

  const calendar = (
    <>
      {top}
      <PageColumn $above="xs" $below="none">
        <MonthGrid
          words={words}
          month={month}
          timelines={timelines}
          today={today}
          selectedDay={day}
          onSelect={onSelectDay}
          onOpen={onOpen}
        />
      </PageColumn>
    </>
  );
  return (
    <SideBySide>
      {isWide && (
        <Side $isHidden={isCrowded}>
          {calendar}
          <Legend />
        </Side>
      )}
      <Fill>
        <ComplexList
          ref={list}
          data={showsOthers ? agenda.others : agenda.listed}
          renderItem={renderItem}
          header={
            <>
              {!isWide && calendar}
              <AgendaHeading
                words={words}
                day={day}
                agenda={agenda}
                showsOthers={showsOthers}
                onSwap={() => setDayOfOthers(showsOthers ? null : day)}
              />
            </>
          }
          empty={
            hasOthers ? (
              <EmptyState icon="calendar-clear-outline" title={t('calendar.noApplications')} />
            ) : (
              <NothingScheduled month={month} title={t('calendar.emptyDay')} />
            )
          }
        />
      </Fill>
    </SideBySide>
  );
}
