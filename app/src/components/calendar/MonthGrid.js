import { countByDay, weeksOf } from '@aptcal/core';
import { Fragment, useMemo } from 'react';
import { Text, View } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { percent } from '../../utils/barGeometry';
import { DayCell, useGridStyles } from './DayCell';
import { WeekLanes } from './WeekLanes';

const COUNT_WIDTH = 24;
const COLUMN_CENTRES = Array.from({ length: 7 }, (_, column) => ({
  left: percent((column + 0.5) / 7),
}));

const useStyles = themedStyles(({ colors, stages, font, radius }) => ({
  card: {
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  week: { flexDirection: 'row' },
  weekday: {
    flex: 1,
    fontFamily: font,
    fontSize: 12,
    lineHeight: 20,
    textAlign: 'center',
    color: colors.muted,
  },
  blank: { flex: 1 },
  // It lies over its day's button, whose spoken label holds the count.
  count: {
    position: 'absolute',
    bottom: 1,
    width: COUNT_WIDTH,
    marginLeft: -COUNT_WIDTH / 2,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: 7,
    backgroundColor: stages.priority1.tint,
    fontFamily: font,
    fontSize: 10,
    lineHeight: 14,
    fontWeight: '600',
    textAlign: 'center',
    color: colors.link,
  },
}));

export function MonthGrid({ words, month, entries, today, selectedDay, onSelect }) {
  const styles = useStyles();
  const cellStyles = useGridStyles();
  const weeks = useMemo(() => weeksOf(month), [month]);
  const counts = useMemo(() => countByDay(entries, month), [entries, month]);
  const countOn = (day) => (day ? counts[Number(day.slice(8)) - 1] : 0);
  // Keys are positions, so that paging rewrites the cells and does not replace them.
  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.week}>
        {words.format.weekdays.map((name) => (
          <Text key={name} maxFontSizeMultiplier={1.5} style={styles.weekday}>
            {name}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <Fragment key={row}>
          <View style={styles.week}>
            {week.days.map((day, column) =>
              day ? (
                <DayCell
                  key={column}
                  words={words}
                  styles={cellStyles}
                  day={day}
                  count={countOn(day)}
                  isToday={day === today}
                  isSelected={day === selectedDay}
                  onSelect={onSelect}
                />
              ) : (
                <View key={column} style={styles.blank} />
              ),
            )}
            {week.days.map(
              (day, column) =>
                countOn(day) > 0 && (
                  <Text
                    key={column}
                    aria-hidden
                    maxFontSizeMultiplier={1.15}
                    style={[styles.count, COLUMN_CENTRES[column]]}
                  >
                    {countOn(day)}
                  </Text>
                ),
            )}
          </View>
          <WeekLanes words={words} week={week} />
        </Fragment>
      ))}
    </View>
  );
}
