import { holidayName } from '@aptcal/core';
import styled from 'styled-components/native';
import { Body, Heading, Note, Row, Touchable } from '../common';

const Bar = styled(Row).attrs({ $spread: true, $wrap: true, $rowGap: 'none' })(({ theme }) => ({
  minHeight: theme.touchTarget,
}));
const DayTitle = styled(Row).attrs({ $wrap: true, $gap: 'sm', $rowGap: 'none' })({
  flexShrink: 1,
  alignItems: 'baseline',
});
const Swap = styled(Touchable)(({ theme }) => ({
  minHeight: theme.touchTarget,
  flexShrink: 1,
  justifyContent: 'center',
}));

/** The chosen day, and the way between its applications and other people's later stages. */
export function AgendaHeading({ words, day, agenda: { applying, others }, showsOthers, onSwap }) {
  const { t, format } = words;
  const count = showsOthers
    ? t('calendar.others', { count: others.length })
    : t('calendar.applying', { count: applying });
  return (
    <Bar>
      <DayTitle>
        <Heading>{format.day(day)}</Heading>
        <Note>{[holidayName(day), count].filter(Boolean).join(' · ')}</Note>
      </DayTitle>
      {others.length > 0 && (
        <Swap onPress={onSwap}>
          <Body $bold $color="link">
            {showsOthers
              ? t('calendar.showApplying', { count: applying })
              : t('calendar.showOthers', { count: others.length })}
          </Body>
        </Swap>
      )}
    </Bar>
  );
}
