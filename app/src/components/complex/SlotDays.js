import { DAYS_BEFORE_FOLD, foldDays, holidayName, kstDay, stageLabel } from '@aptcal/core';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { hoursAround } from '../../utils/barGeometry';
import { ActionButton, Body, Column, Note, Pill, Row } from '../common';
import { HourTicks } from '../schedule/HourBar';
import { SegmentDay } from '../schedule/SegmentDay';

const DAYS_PER_UNFOLD = 30;

function sourceOfHours(t, { hours, due, end, page }) {
  if (hours === 'assumed')
    return t(due < end ? 'schedule.mayCloseAtNoon' : 'complex.slots.assumed');
  return page ? t('complex.announcementPage', { page }) : t(`complex.slots.${hours}`);
}

/** Each day of a period on its own hour bar. `hideLabel` is for where its stage is already named. */
export function SlotDays({ complex, segment, now, hideLabel }) {
  const words = useWords();
  const { t, format } = words;
  const [count, setCount] = useState(DAYS_BEFORE_FOLD);
  const { leading, hidden, last } = foldDays(segment, kstDay(now), count);
  const hours = hoursAround(segment.daily);
  // "KST", on a device outside Korea.
  const zone = format.zoned('').trim();
  const draw = (day) => (
    <Column key={day} testID="slot-day" $gap="none">
      <SegmentDay
        hideNote={segment.hours === 'assumed'}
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
  return (
    <Column $gap="none">
      <Row $spread $wrap>
        {!hideLabel && <Pill stage={segment.stage} label={stageLabel(words, segment, complex)} />}
        <Note>{[sourceOfHours(t, segment), zone].filter(Boolean).join(' · ')}</Note>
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
