import { describeTurn } from '@aptcal/core';
import { Body, Pill, Row, Strong } from '../common';

/** A list row's next stage with its countdown and time, or why it has none. */
export function TurnSummary({ words, timeline, turn, now }) {
  const { label, when, countdown, isUrgent } = describeTurn(words, turn, timeline, now);
  if (!turn) return <Body>{label}</Body>;
  return (
    <>
      <Row $wrap>
        <Pill stage={turn.segment.stage} label={label} />
        <Strong $color={isUrgent ? 'danger' : 'link'}>{countdown}</Strong>
      </Row>
      <Body>{when}</Body>
    </>
  );
}
