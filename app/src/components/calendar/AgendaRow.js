import { overlaps, stageLabel } from '@aptcal/core';
import { memo } from 'react';
import { useNow } from '../../hooks/useNow';
import { themedStyles } from '../../theme/themedStyles';
import { placeAndType } from '../../utils/placeLabel';
import { LightText, LightView, Pill, Touchable } from '../common';
import { StarButton } from '../complex/StarButton';
import { VerdictBadge } from '../profile/VerdictBadge';
import { HourTicks } from '../schedule/HourBar';
import { SegmentDay } from '../schedule/SegmentDay';
import { StatusFlags } from '../schedule/StatusFlags';

const useStyles = themedStyles(
  ({ colors, type, space, gutter, radius, touchTarget, pageWidth }) => ({
    row: {
      width: '100%',
      maxWidth: pageWidth,
      alignSelf: 'center',
      paddingHorizontal: gutter,
      paddingBottom: space.lg,
    },
    card: {
      paddingHorizontal: gutter,
      paddingVertical: space.xl,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    name: {
      marginRight: touchTarget - gutter,
      ...type.strong,
      color: colors.strong,
    },
    facts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.md,
      marginTop: space.hair,
    },
    place: { ...type.note, color: colors.muted },
    star: { position: 'absolute', top: 1, right: gutter + 2 },
  }),
);

/** A complex on one day: each of its stages as a bar at its real hours. */
export const AgendaRow = memo(function AgendaRow({ words, timeline, day, onOpen }) {
  const styles = useStyles();
  const now = useNow();
  const { complex } = timeline;
  const segments = timeline.segments.filter((segment) => overlaps(segment, { from: day, to: day }));
  return (
    <LightView testID="agenda-row" style={styles.row}>
      <Touchable style={styles.card} onPress={() => onOpen(complex.id)}>
        <LightText style={styles.name}>{complex.name}</LightText>
        <LightView style={styles.facts}>
          <LightText style={styles.place}>{placeAndType(words.t, complex)}</LightText>
          <StatusFlags words={words} timeline={timeline} />
          <VerdictBadge timeline={timeline} />
        </LightView>
        {segments.map((segment, index) => (
          <SegmentDay
            key={index}
            words={words}
            segment={segment}
            day={day}
            now={now}
            heading={<Pill stage={segment.stage} label={stageLabel(words, segment, complex)} />}
          />
        ))}
        <HourTicks />
      </Touchable>
      <StarButton complex={complex} style={styles.star} />
    </LightView>
  );
});
