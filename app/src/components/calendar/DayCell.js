import { holidayName, weekdayOf } from '@aptcal/core';
import { memo } from 'react';
import { LightText } from '../common';

const SELECTED = { selected: true };

/** Seven columns leave no room for larger text. The agenda below scales fully. */
export const MOST_TEXT_SCALE = 1.15;

/** A date as one pressable text: a Pressable around each of the 31 would cost a third of a month. */
export const DayCell = memo(function DayCell({
  words,
  styles,
  day,
  count,
  isToday,
  isSelected,
  onSelect,
}) {
  const holiday = holidayName(day);
  const weekday = weekdayOf(day);
  const spoken = [words.format.spokenDay(day), holiday, words.t('calendar.applying', { count })];
  const ink =
    holiday || weekday === 0 ? styles.dayOff : weekday === 6 ? styles.saturday : styles.workday;
  return (
    <LightText
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-pressed={isSelected}
      accessibilityState={isSelected ? SELECTED : undefined}
      aria-current={isToday ? 'date' : undefined}
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      style={isSelected ? styles.selected : ink}
      onPress={() => onSelect(day)}
    >
      {Number(day.slice(8))}
    </LightText>
  );
});
