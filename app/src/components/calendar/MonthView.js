import { orderAgenda, holidayName, monthOf } from '@aptcal/core';
import { useCallback, useMemo } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStarredIdsOnce } from '../../hooks/useStarredIdsOnce';
import { useWords } from '../../hooks/useWords';
import { themedStyles } from '../../theme/themedStyles';
import { Body, Heading, usePageStyles } from '../common';
import { AgendaRow } from './AgendaRow';
import { ComplexList } from './ComplexList';
import { MonthGrid } from './MonthGrid';
import { NothingScheduled } from './NothingScheduled';

const useStyles = themedStyles(({ pageWidth }) => ({
  sideBySide: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: pageWidth * 1.7,
    alignSelf: 'center',
  },
  side: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
}));

/** The month of `day` over that day's agenda, or beside it on a wide screen. `top` scrolls with it. */
export function MonthView({ timelines, day, today, top, onSelectDay, onOpen }) {
  const words = useWords();
  const styles = useStyles();
  const { column } = usePageStyles();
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
  const facts = [holidayName(day), words.format.complexes(agenda.length)].filter(Boolean);
  const list = (
    <ComplexList
      data={agenda}
      renderItem={renderItem}
      header={
        <>
          {!isWide && top}
          <View style={column}>
            {!isWide && grid}
            <View style={styles.title}>
              <Heading>{words.format.day(day)}</Heading>
              <Body $color="muted">{`· ${facts.join(' · ')}`}</Body>
            </View>
          </View>
        </>
      }
      empty={<NothingScheduled month={month} title={words.t('calendar.emptyDay')} />}
    />
  );
  if (!isWide) return list;
  return (
    <View style={styles.sideBySide}>
      <ScrollView style={styles.side}>
        {top}
        <View style={column}>{grid}</View>
      </ScrollView>
      <View style={styles.side}>{list}</View>
    </View>
  );
}
