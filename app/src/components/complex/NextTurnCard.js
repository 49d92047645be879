import { describeTurn, nextOpenDay } from '@aptcal/core';
import { useWords } from '../../hooks/useWords';
import { Body, Card, Column, Heading, Note, Row, Strong } from '../common';
import { HourTicks } from '../schedule/HourBar';
import { SegmentDay } from '../schedule/SegmentDay';

/** The user's next stage, with the hours of its next day. */
export function NextTurnCard({ timeline, turn, now }) {
  const words = useWords();
  const { t, format } = words;
  const { segment } = turn;
  const { label, when, countdown, isUrgent, hitch, alsoToday } = describeTurn(
    words,
    turn,
    { timeline },
    now,
  );
  const day = nextOpenDay(segment, now);
  return (
    <Card testID="next-turn" $tone="info" $gap="xs">
      <Note $color="body">{t('complex.nextTurn')}</Note>
      {hitch && (
        <Body $bold $tone="danger">
          {hitch}
        </Body>
      )}
      <Row $spread $wrap>
        <Heading>{label}</Heading>
        <Strong $color={isUrgent ? 'danger' : 'link'}>{countdown}</Strong>
      </Row>
      <Body>{when}</Body>
      {alsoToday.map((line) => (
        <Body key={line} $color="danger">
          {line}
        </Body>
      ))}
      {!segment.appointment && (
        <Column $gap="none">
          <SegmentDay
            words={words}
            segment={segment}
            day={day}
            now={now}
            heading={<Body $bold>{format.day(day)}</Body>}
          />
          <HourTicks />
        </Column>
      )}
      {segment.isApplication && (
        <Note $color="body">
          {t('complex.finishBeforeClosing', {
            site: t(`schedule.site.${timeline.complex.applySite}`),
          })}
        </Note>
      )}
    </Card>
  );
}
