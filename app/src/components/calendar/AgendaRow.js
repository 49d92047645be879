import { overlaps, stageLabel } from '@aptcal/core';
import { memo } from 'react';
import { useNow } from '../../hooks/useNow';
import { themedStyles } from '../../theme/themedStyles';
import { LightView, Pill } from '../common';
import { VerdictBadge } from '../profile/VerdictBadge';
import { ComplexCard } from '../schedule/ComplexCard';
import { HourBar } from '../schedule/HourBar';
import { OfferFacts } from '../schedule/OfferFacts';
import { DayStanding, SegmentDay } from '../schedule/SegmentDay';
import { StageStops } from '../schedule/StageStops';
import { StatusFlags } from '../schedule/StatusFlags';
import { NewMark } from '../searches/NewMark';

const useStyles = themedStyles(({ space }) => ({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginBottom: space.md,
  },
}));

/** A complex on one day: each of its stages as a bar at its real hours, over its whole course. */
export const AgendaRow = memo(function AgendaRow({ words, timeline, day, onOpen }) {
  const styles = useStyles();
  const now = useNow();
  const { complex } = timeline;
  const segments = timeline.segments.filter((segment) => overlaps(segment, { from: day, to: day }));
  const pill = (segment) => (
    <Pill stage={segment.stage} label={stageLabel(words, segment, complex)} />
  );
  // A single stage, which is the usual case, needs no heading of its own.
  const only = segments.length === 1 && { words, segment: segments[0], day, now };
  const marks = (
    <>
      {only && pill(only.segment)}
      <NewMark complexId={complex.id} />
      <StatusFlags words={words} timeline={timeline} />
      <VerdictBadge timeline={timeline} />
    </>
  );
  return (
    <ComplexCard testID="agenda-row" complex={complex} marks={marks} onOpen={onOpen}>
      <LightView style={only ? styles.facts : undefined}>
        <OfferFacts words={words} timeline={timeline} />
        {only && <DayStanding {...only} isBrief />}
      </LightView>
      {only ? (
        <HourBar {...only} />
      ) : (
        segments.map((segment, index) => (
          <SegmentDay
            key={index}
            words={words}
            segment={segment}
            day={day}
            now={now}
            heading={pill(segment)}
          />
        ))
      )}
      <StageStops words={words} timeline={timeline} now={now} />
    </ComplexCard>
  );
});
