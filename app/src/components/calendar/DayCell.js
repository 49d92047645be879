import { holidayName, weekdayOf } from '@aptcal/core';
import { memo } from 'react';
import { Pressable, Text } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';

export const useGridStyles = themedStyles(({ colors, tones, font, touchTarget }) => ({
  cell: { flex: 1, minHeight: touchTarget, alignItems: 'center', paddingTop: 2, paddingBottom: 16 },
  pressed: { opacity: 0.6 },
  date: {
    minWidth: 26,
    overflow: 'hidden',
    borderRadius: 13,
    borderWidth: 1.5,
    borderColor: 'transparent',
    fontFamily: font,
    fontSize: 14,
    lineHeight: 23,
    fontWeight: '700',
    textAlign: 'center',
    color: colors.strong,
  },
  dayOff: { color: colors.danger },
  saturday: { color: tones.info.text },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primaryFill, color: colors.onFill },
}));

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
  const spoken = [words.format.spokenDay(day), holiday, words.format.complexes(count)];
  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-pressed={isSelected}
      aria-current={isToday ? 'date' : undefined}
      onPress={() => onSelect(day)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <Text
        maxFontSizeMultiplier={1.5}
        style={[
          styles.date,
          holiday || weekday === 0 ? styles.dayOff : weekday === 6 && styles.saturday,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        {Number(day.slice(8))}
      </Text>
    </Pressable>
  );
});
