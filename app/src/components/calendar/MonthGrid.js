import { countByDay, weeksOf } from '@aptcal/core';
import { Fragment, useMemo } from 'react';
import { Text, View } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { DayCell, useGridStyles } from './DayCell';
import { WeekLanes } from './WeekLanes';

const useStyles = themedStyles(({ colors, font, radius }) => ({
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
}));

export function MonthGrid({ words, month, entries, today, selectedDay, onSelect }) {
  const styles = useStyles();
  const cellStyles = useGridStyles();
  const weeks = useMemo(() => weeksOf(month), [month]);
  const counts = useMemo(() => countByDay(entries, month), [entries, month]);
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
                  count={counts[Number(day.slice(8)) - 1]}
                  isToday={day === today}
                  isSelected={day === selectedDay}
                  onSelect={onSelect}
                />
              ) : (
                <View key={column} style={styles.blank} />
              ),
            )}
          </View>
          <WeekLanes words={words} week={week} />
        </Fragment>
      ))}
    </View>
  );
}
