import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import { stepOfDots } from '../../utils/barGeometry';
import { textWidth, trackWidth } from '../schedule/textRoom';
import { DOT, DottedCount } from './DottedCount';

const BETWEEN_DAYS = 3;

/** Under a date: a dot for each stage that takes applications, and how many complexes do. */
export const DayMarks = memo(function DayMarks({ words, column, applications: { stages, count } }) {
  const theme = useTheme();
  const text = words.t('calendar.dayCount', { count });
  const width = textWidth(text, theme.type.tiny);
  const step = stepOfDots(stages.length, DOT + 1, trackWidth() / 7 - BETWEEN_DAYS - width);
  const dots = step ? stages.map((stage) => theme.stages[stage].mark) : [];
  return <DottedCount column={column} dots={dots} step={step} text={text} textWidth={width} />;
});
