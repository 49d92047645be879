import { orderAgenda, holidayName, monthOf } from '@aptcal/core';
import { useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useStarredIdsOnce } from '../../hooks/useStarredIdsOnce';
import { useWords } from '../../hooks/useWords';
import { Body, Fill, Heading, PageColumn, Row } from '../common';
import { AgendaRow } from './AgendaRow';
import { ComplexList } from './ComplexList';
import { MonthGrid } from './MonthGrid';
import { NothingScheduled } from './NothingScheduled';

const SideBySide = styled.View(({ theme }) => ({
  flex: 1,
  flexDirection: 'row',
  width: '100%',
  maxWidth: theme.pageWidth * 1.7,
  alignSelf: 'center',
}));
const Side = styled.ScrollView({ flex: 1 });
const DayTitle = styled(Row).attrs({ $wrap: true, $gap: 'sm' })({ alignItems: 'baseline' });

/** The month of `day` over that day's agenda, or beside it on a wide screen. `top` scrolls with it. */
export function MonthView({ timelines, day, today, top, onSelectDay, onOpen }) {
  const words = useWords();
  const isWide = useWindowDimensions().width >= useTheme().wideScreen;
  const month = monthOf(day);
  const readStarredIds = useStarredIdsOnce();
  const agenda = useMemo(
    () => orderAgenda(timelines, day, readStarredIds()),
    [timelines, day, readStarredIds],
  );
  const renderItem = useCallback(
    ({ item }) => <AgendaRow words={words} timeline={item} day={day} onOpen={onOpen} />,
    [words, day, onOpen],
  );

  const grid = (
    <MonthGrid
      words={words}
      month={month}
      timelines={timelines}
      today={today}
      selectedDay={day}
      onSelect={onSelectDay}
    />
  );
  const facts = [holidayName(day), words.t('schedule.complexes', { count: agenda.length })].filter(
    Boolean,
  );
  const list = (
    <ComplexList
      data={agenda}
      renderItem={renderItem}
      header={
        <>
          {!isWide && top}
          <PageColumn>
            {!isWide && grid}
            <DayTitle>
              <Heading>{words.format.day(day)}</Heading>
              <Body $color="muted">{`· ${facts.join(' · ')}`}</Body>
            </DayTitle>
          </PageColumn>
        </>
      }
      empty={<NothingScheduled month={month} title={words.t('calendar.emptyDay')} />}
    />
  );
  if (!isWide) return list;
  return (
    <SideBySide>
      <Side>
        {top}
        <PageColumn>{grid}</PageColumn>
      </Side>
      <Fill>{list}</Fill>
    </SideBySide>
  );
}
