import { DAYS_BEFORE_FOLD, foldDays, holidayName, kstDay, stageLabel } from '@aptcal/core';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { hoursAround } from '../../utils/barGeometry';
import { ActionButton, Body, Column, Note, Pill, Row } from '../common';
import { HourTicks } from '../schedule/HourBar';
import { SegmentDay } from '../schedule/SegmentDay';

const DAYS_PER_UNFOLD = 30;

/** Each day of a documents or contract period on its own hour bar. */
export function SlotDays({ complex, segment, now }) {
  const words = useWords();
  const { t, format } = words;
  const [count, setCount] = useState(DAYS_BEFORE_FOLD);
  const { leading, hidden, last } = foldDays(segment, kstDay(now), count);
  const isAssumed = segment.hours === 'assumed';
  const hours = hoursAround(segment.daily);
  const draw = (day) => (
    <Column key={day} testID="slot-day" $gap="none">
      <SegmentDay
        hideNote
        words={words}
        segment={segment}
        day={day}
        now={now}
        hours={hours}
        heading={
          <Body $bold $color={day < kstDay(now) ? 'muted' : 'strong'}>
            {[format.day(day), holidayName(day)].filter(Boolean).join(' ')}
          </Body>
        }
      />
    </Column>
  );
  const caution = segment.due < segment.end ? 'schedule.mayCloseAtNoon' : 'complex.slots.assumed';
  const source = segment.page
    ? t('complex.announcementPage', { page: segment.page })
    : t('complex.slots.stated');
  return (
    <Column $gap="none">
      <Row $spread $wrap>
        <Pill stage={segment.stage} label={stageLabel(words, segment, complex)} />
        <Note>{isAssumed ? t(caution) : source}</Note>
      </Row>
      {leading.map(draw)}
      {hidden > 0 && (
        <ActionButton
          kind="quiet"
          icon="chevron-down"
          label={t('complex.slots.moreDays', { count: hidden })}
          onPress={() => setCount(count + DAYS_PER_UNFOLD)}
        />
      )}
      {last.map(draw)}
      {!segment.daily && <HourTicks />}
    </Column>
  );
}
