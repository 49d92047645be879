import { applicationsByDay, monthWeeks } from '@aptcal/core';
import { Fragment, useMemo } from 'react';
import { themedStyles } from '../../theme/themedStyles';
import { percent } from '../../utils/barGeometry';
import { DayCell, MOST_TEXT_SCALE } from './DayCell';
import { DayMarks } from './DayMarks';
import { WeekLanes } from './WeekLanes';
import { LightText, LightView } from '../common';

const useStyles = themedStyles(({ colors, type, space, radius, touchTarget }) => {
  const column = { width: percent(1 / 7), textAlign: 'center' };
  const date = (color) => ({
    ...column,
    paddingBottom: touchTarget - 28,
    ...type.body,
    lineHeight: 28,
    fontWeight: '700',
    color,
  });
  const centred = (width) => ({
    position: 'absolute',
    pointerEvents: 'none',
    width,
    marginLeft: -width / 2,
  });
  const week = { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.track };
  const disc = { ...centred(24), top: 2, height: 24, borderRadius: 12 };
  return {
    card: {
      paddingHorizontal: space.xs,
      paddingVertical: space.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    weekdays: { flexDirection: 'row' },
    week,
    firstWeek: { ...week, justifyContent: 'flex-end' },
    weekday: { ...column, ...type.note, lineHeight: 22, color: colors.muted },
    workday: date(colors.strong),
    saturday: date(colors.saturday),
    dayOff: date(colors.danger),
    selected: { ...date(colors.onFill), position: 'relative' },
    todayRing: { ...disc, borderWidth: 1.5, borderColor: colors.primary },
    selectedDisc: { ...disc, backgroundColor: colors.primaryFill },
  };
});

const CENTRES = Array.from({ length: 7 }, (_, column) => ({ left: percent((column + 0.5) / 7) }));

/** Each day's date and how many complexes take applications on it, with the stars' lines below. */
export function MonthGrid({ words, month, timelines, today, selectedDay, onSelect, onOpen }) {
  const styles = useStyles();
  const weeks = useMemo(() => monthWeeks(month), [month]);
  const applications = useMemo(() => applicationsByDay(timelines, month), [timelines, month]);
  const applicationsOn = (day) => day && applications[Number(day.slice(8)) - 1];
  const mark = (days, day, style) =>
    days.includes(day) && <LightView style={[style, CENTRES[days.indexOf(day)]]} />;
  // Keys are positions, so that paging rewrites the cells and does not replace them.
  return (
    <LightView style={styles.card}>
      <LightView aria-hidden style={styles.weekdays}>
        {words.format.weekdays.map((name) => (
          <LightText
            key={name}
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            style={styles.weekday}
          >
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
                applicationsOn(day)?.count > 0 && (
                  <DayMarks
                    key={column}
                    words={words}
                    column={column}
                    applications={applicationsOn(day)}
                  />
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
                    count={applicationsOn(day).count}
                    isToday={day === today}
                    isSelected={day === selectedDay}
                    onSelect={onSelect}
                  />
                ),
            )}
          </LightView>
          <WeekLanes words={words} week={week} onOpen={onOpen} />
        </Fragment>
      ))}
    </LightView>
  );
}
