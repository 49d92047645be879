import { countByDay, monthWeeks } from '@aptcal/core';
import { Fragment, useMemo } from 'react';
import { themedStyles } from '../../theme/themedStyles';
import { percent } from '../../utils/barGeometry';
import { DayCell, MOST_TEXT_SCALE } from './DayCell';
import { WeekLanes } from './WeekLanes';
import { LightText, LightView } from '../common';

const useStyles = themedStyles(({ colors, stages, type, space, radius, touchTarget }) => {
  const column = { width: percent(1 / 7), textAlign: 'center' };
  const date = (color) => ({
    ...column,
    paddingBottom: touchTarget - 28,
    ...type.body,
    lineHeight: 28,
    fontWeight: '700',
    color,
  });
  // Marks lie behind a day's button, whose spoken label says the same.
  const centred = (width) => ({
    position: 'absolute',
    width,
    marginLeft: -width / 2,
  });
  const disc = { ...centred(26), top: 1, height: 26, borderRadius: 13 };
  return {
    card: {
      paddingHorizontal: space.xs,
      paddingVertical: space.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    week: { flexDirection: 'row' },
    firstWeek: { flexDirection: 'row', justifyContent: 'flex-end' },
    weekday: { ...column, ...type.note, lineHeight: 20, color: colors.muted },
    workday: date(colors.strong),
    saturday: date(colors.saturday),
    dayOff: date(colors.danger),
    selected: date(colors.onFill),
    todayRing: { ...disc, borderWidth: 1.5, borderColor: colors.primary },
    selectedDisc: { ...disc, backgroundColor: colors.primaryFill },
    count: {
      ...centred(24),
      bottom: 1,
      overflow: 'hidden',
      borderRadius: 7,
      backgroundColor: stages.priority1.tint,
      ...type.tiny,
      textAlign: 'center',
      color: colors.link,
    },
  };
});

const CENTRES = Array.from({ length: 7 }, (_, column) => ({ left: percent((column + 0.5) / 7) }));

/** Each day's date and how many complexes have a stage on it, with the stars' lines below. */
export function MonthGrid({ words, month, timelines, today, selectedDay, onSelect }) {
  const styles = useStyles();
  const weeks = useMemo(() => monthWeeks(month), [month]);
  const counts = useMemo(() => countByDay(timelines, month), [timelines, month]);
  const countOn = (day) => (day ? counts[Number(day.slice(8)) - 1] : 0);
  const mark = (days, day, style) =>
    days.includes(day) && <LightView style={[style, CENTRES[days.indexOf(day)]]} />;
  // Keys are positions, so that paging rewrites the cells and does not replace them.
  return (
    <LightView style={styles.card}>
      <LightView aria-hidden style={styles.week}>
        {words.format.weekdays.map((name) => (
          <LightText key={name} maxFontSizeMultiplier={MOST_TEXT_SCALE} style={styles.weekday}>
            {name}
          </LightText>
        ))}
      </LightView>
      {weeks.map((week, row) => (
        <Fragment key={row}>
          <LightView style={row ? styles.week : styles.firstWeek}>
            {mark(week.days, today, styles.todayRing)}
            {mark(week.days, selectedDay, styles.selectedDisc)}
            {week.days.map(
              (day, column) =>
                countOn(day) > 0 && (
                  <LightText
                    key={column}
                    aria-hidden
                    maxFontSizeMultiplier={MOST_TEXT_SCALE}
                    style={[styles.count, CENTRES[column]]}
                  >
                    {countOn(day)}
                  </LightText>
                ),
            )}
            {week.days.map(
              (day, column) =>
                day && (
                  <DayCell
                    key={column}
                    words={words}
                    styles={styles}
                    day={day}
                    count={countOn(day)}
                    isToday={day === today}
                    isSelected={day === selectedDay}
                    onSelect={onSelect}
                  />
                ),
            )}
          </LightView>
          <WeekLanes words={words} week={week} />
        </Fragment>
      ))}
    </LightView>
  );
}
