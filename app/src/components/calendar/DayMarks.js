import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import { textWidth, trackWidth } from '../schedule/textRoom';
import { DOT, DottedCount } from './DottedCount';

const LEAST_STEP = 2;
const BETWEEN_DAYS = 3;

/** Under a date: a dot for each stage that takes applications, and how many complexes do. */
export const DayMarks = memo(function DayMarks({ words, column, applications: { stages, count } }) {
  const theme = useTheme();
  const text = words.t('calendar.dayCount', { count });
  const width = textWidth(text, theme.type.tiny);
  // In a narrow cell the dots overlap, and then give way to the count.
  const room = trackWidth() / 7 - BETWEEN_DAYS - width - (DOT + 1);
  const step = Math.min(DOT + 1, room / Math.max(1, stages.length - 1));
  const dots = step >= LEAST_STEP ? stages.map((stage) => theme.stages[stage].mark) : [];
  return <DottedCount column={column} dots={dots} step={step} text={text} textWidth={width} />;
});
