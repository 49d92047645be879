import { monthOf } from '@aptcal/core';
import { use, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { ScrollView } from 'react-native';
import { ChosenComplex } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import { pageColumn } from '../../theme/pageColumn';
import { themedStyles } from '../../theme/themedStyles';
import { EmptyState, LightView } from '../common';
import { AgendaHeading } from './AgendaHeading';
import { AgendaRow } from './AgendaRow';
import { ComplexList } from './ComplexList';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { NothingScheduled } from './NothingScheduled';
import { useAgenda } from './useAgenda';
import { useIsWide } from './useIsWide';
import { useRowsBelowMonth } from './useRowsBelowMonth';
import { useTopOnChange } from './useTopOnChange';

const useStyles = themedStyles((theme) => ({
  sideBySide: { flex: 1, flexDirection: 'row' },
  side: { flex: 1 },
  grid: { ...pageColumn(theme), paddingTop: theme.space.xs },
}));

/** The month of `day` over that day's agenda, or beside it on a wide screen. `top` scrolls with it. */
export function MonthView({ timelines, day, today, top, onSelectDay, onOpen }) {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const isWide = useIsWide();
  const fitsThree = useIsWide('threeColumns');
  const chosenId = use(ChosenComplex);
  // Where three columns do not fit, an open complex moves the month above the agenda.
  const isCrowded = !fitsThree && chosenId !== null;
  const month = monthOf(day);
  const list = useTopOnChange(month, day);
  const firstRowCount = useRowsBelowMonth(month);
  const agenda = useAgenda(timelines, day);
  // By day, so that each day opens on its applications.
  const [dayOfOthers, setDayOfOthers] = useState(null);
  const hasOthers = agenda.others.length > 0;
  const showsOthers = hasOthers && dayOfOthers === day;
  const renderItem = useCallback(
    ({ item }) => <AgendaRow words={words} timeline={item} day={day} onOpen={onOpen} />,
    [words, day, onOpen],
  );

  const rows = showsOthers ? agenda.others : agenda.listed;
  const keepChosenInView = useEffectEvent(() => {
    const index = rows.findIndex(({ complex }) => complex.id === chosenId);
    if (index >= 0) list.current.showRow(index);
  });
  useEffect(() => {
    if (isCrowded) keepChosenInView();
  }, [isCrowded]);

  const isStacked = !isWide || isCrowded;
  const grid = (
    <LightView style={styles.grid}>
      <MonthGrid
        words={words}
        month={month}
        timelines={timelines}
        today={today}
        selectedDay={day}
        onSelect={onSelectDay}
        onOpen={onOpen}
      />
    </LightView>
  );
  return (
    <LightView style={styles.sideBySide}>
      {!isStacked && (
        <ScrollView style={styles.side}>
          {top}
          {grid}
          <Legend />
        </ScrollView>
      )}
      <ComplexList
        ref={list}
        data={rows}
        renderItem={renderItem}
        firstRowCount={firstRowCount}
        header={
          <>
            {isStacked && top}
            {isStacked && grid}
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
    </LightView>
  );
}
