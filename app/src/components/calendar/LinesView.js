import { addDays, eachDay, orderLines, monthRange, weekdayOf } from '@aptcal/core';
import { memo, useCallback, useMemo, useState } from 'react';
import { Dimensions } from 'react-native';
import { useStarredIdsOnce } from '../../hooks/useStarredIdsOnce';
import { useWords } from '../../hooks/useWords';
import { themedStyles } from '../../theme/themedStyles';
import { evenAxis, percent } from '../../utils/barGeometry';
import { ComplexList } from './ComplexList';
import { Legend } from './Legend';
import { LineRow, useLineStyles } from './LineRow';
import { NothingScheduled } from './NothingScheduled';
import { useOwnLines } from './useOwnLines';
import { useTopOnChange } from './useTopOnChange';
import { LightText, LightView } from '../common';

const LEAST_ROW_HEIGHT = 90;
const countScreenful = () => Math.floor(Dimensions.get('window').height / LEAST_ROW_HEIGHT);

const useStyles = themedStyles(({ colors, type }) => {
  const date = {
    position: 'absolute',
    width: 24,
    marginLeft: -12,
    ...type.caption,
    textAlign: 'center',
  };
  return {
    ruler: { height: type.caption.lineHeight },
    date: { ...date, color: colors.muted },
    today: { ...date, color: colors.link, fontWeight: '800' },
  };
});

/** Sundays and today, above the lines. */
const DayRuler = memo(function DayRuler({ axis, today }) {
  const styles = useStyles();
  const { row } = useLineStyles();
  const isNearToday = (day) => day === addDays(today, 1) || day === addDays(today, -1);
  const marked = eachDay(axis.from, axis.to).filter(
    (day) => day === today || (weekdayOf(day) === 0 && !isNearToday(day)),
  );
  return (
    <LightView aria-hidden testID="day-ruler" style={row}>
      <LightView style={styles.ruler}>
        {marked.map((day) => (
          <LightText
            key={day}
            maxFontSizeMultiplier={1.2}
            style={[
              day === today ? styles.today : styles.date,
              { left: percent((axis.at(day) + axis.at(addDays(day, 1))) / 2) },
            ]}
          >
            {Number(day.slice(8))}
          </LightText>
        ))}
      </LightView>
    </LightView>
  );
});

/** Every complex of the month as one named line. `top` scrolls with them. */
export function LinesView({ timelines, month, today, top, onOpen }) {
  const words = useWords();
  const { t } = words;
  const list = useTopOnChange(month);
  const readStarredIds = useStarredIdsOnce();
  const axis = useMemo(() => evenAxis(monthRange(month)), [month]);
  // Once, since a browser's bars change its height while the rows scroll.
  const [firstRowCount] = useState(countScreenful);
  const lines = useOwnLines(timelines);
  const rows = useMemo(
    () => orderLines(lines, month, today, readStarredIds()),
    [lines, month, today, readStarredIds],
  );
  const renderItem = useCallback(
    ({ item }) => <LineRow words={words} timeline={item} axis={axis} onOpen={onOpen} />,
    [words, axis, onOpen],
  );
  return (
    <ComplexList
      ref={list}
      data={rows}
      renderItem={renderItem}
      firstRowCount={firstRowCount}
      heading={rows.length > 0 && <DayRuler axis={axis} today={today} />}
      header={
        <>
          {top}
          <Legend />
        </>
      }
      empty={<NothingScheduled month={month} title={t('calendar.emptyMonth')} />}
    />
  );
}
