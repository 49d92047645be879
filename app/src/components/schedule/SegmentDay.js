import { dayNote, dayStatus, isPosting } from '@aptcal/core';
import { themedStyles } from '../../theme/themedStyles';
import { HourBar } from './HourBar';
import { LightText, LightView } from '../common';

const useStyles = themedStyles(({ colors, type, space }) => {
  const note = { ...type.note, color: colors.muted };
  return {
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: space.md,
      marginTop: space.md,
      marginBottom: space.sm,
    },
    note,
    lastDay: { ...note, color: colors.danger, fontWeight: '700' },
  };
});

/** One day of a segment: a `heading`, how it stands, and its hour bar. */
export function SegmentDay({ words, segment, day, now, hours, heading, hideNote }) {
  const styles = useStyles();
  const isLastDay = day === segment.lastDay && day !== segment.firstDay && !isPosting(segment);
  const status = [
    isLastDay && words.t('schedule.lastDay'),
    dayStatus(words, segment, day, now),
    !hideNote && dayNote(words, segment, day),
  ];
  return (
    <>
      <LightView style={styles.heading}>
        {heading}
        <LightText style={isLastDay && now < segment.over ? styles.lastDay : styles.note}>
          {status.filter(Boolean).join(' · ')}
        </LightText>
      </LightView>
      <HourBar words={words} segment={segment} day={day} now={now} hours={hours} />
    </>
  );
}
