import { isPosting } from '@aptcal/core';
import { themedStyles } from '../../theme/themedStyles';
import { dayNote, dayStatus } from '../../utils/describeSegment';
import { HourBar } from './HourBar';
import { LightText, LightView } from '../common';

const useStyles = themedStyles(({ colors, font }) => {
  const note = { fontFamily: font, fontSize: 12, lineHeight: 17, color: colors.muted };
  return {
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 8,
      marginTop: 8,
      marginBottom: 6,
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
