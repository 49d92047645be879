import { describeTurn } from '@aptcal/core';
import { Body, Pill, Row, Strong } from '../common';

/** A list row's turn with its countdown and time, or why it has none. */
export function TurnSummary({ words, timeline, progress, turn, now }) {
  const { label, when, countdown, isUrgent, hitch, alsoToday } = describeTurn(
    words,
    turn,
    { timeline, progress },
    now,
  );
  if (!turn) return <Body>{label}</Body>;
  return (
    <>
      {hitch && (
        <Body $bold $tone="danger">
          {hitch}
        </Body>
      )}
      <Row $wrap>
        <Pill stage={turn.segment.stage} label={label} />
        <Strong $color={isUrgent ? 'danger' : 'link'}>{countdown}</Strong>
      </Row>
      <Body>{when}</Body>
      {alsoToday.map((line) => (
        <Body key={line} $color="danger">
          {line}
        </Body>
      ))}
    </>
  );
}
