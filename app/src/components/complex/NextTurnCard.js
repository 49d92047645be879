import { describeTurn, needsBankCertificate, nextOpenDay } from '@aptcal/core';
import { useWords } from '../../hooks/useWords';
import { Body, Card, Column, Heading, Note, Row, Strong } from '../common';
import { HourTicks } from '../schedule/HourBar';
import { SegmentDay } from '../schedule/SegmentDay';

function ApplyingNote({ complex }) {
  const { t } = useWords();
  const notes = [
    t('complex.finishBeforeClosing'),
    needsBankCertificate(complex) && t('complex.bankCertificate'),
  ];
  return <Note $color="body">{notes.filter(Boolean).join(' ')}</Note>;
}

/** The user's next step, with the hours of its next day. */
export function NextTurnCard({ timeline, turn, now }) {
  const words = useWords();
  const { t, format } = words;
  const { segment } = turn;
  const { label, when, closes, countdownTo, isUrgent, hitch, alsoToday } = describeTurn(
    words,
    turn,
    { timeline },
    now,
  );
  const hasHours = !segment.appointment && !segment.payment;
  const day = hasHours && nextOpenDay(segment, now);
  return (
    <Card testID="next-turn" $tone="info" $gap="xs">
      {hitch && (
        <Body $bold $tone="danger">
          {hitch}
        </Body>
      )}
      <Column $gap="none">
        <Row $spread $wrap $rowGap="none">
          <Note $color="body">{t('complex.nextTurn')}</Note>
          <Strong $color={isUrgent ? 'danger' : 'link'}>{countdownTo}</Strong>
        </Row>
        <Heading>{label}</Heading>
        <Body>{closes ?? when}</Body>
        {alsoToday.map((line) => (
          <Body key={line} $color="danger">
            {line}
          </Body>
        ))}
        {hasHours && (
          <>
            <SegmentDay
              words={words}
              segment={segment}
              day={day}
              now={now}
              heading={
                <Note $bold $color="body">
                  {format.day(day)}
                </Note>
              }
            />
            <HourTicks />
          </>
        )}
      </Column>
      {segment.isApplication && <ApplyingNote complex={timeline.complex} />}
    </Card>
  );
}
