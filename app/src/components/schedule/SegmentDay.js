import { dayNote, dayStatus, isPosting, kstDay, stateAt } from '@aptcal/core';
import { themedStyles } from '../../theme/themedStyles';
import { HourBar } from './HourBar';
import { LightText, LightView } from '../common';

const useStyles = themedStyles(({ colors, type, space }) => {
  const note = { flexShrink: 1, ...type.note, color: colors.muted };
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

const PLAIN_STATES = ['upcoming', 'open'];

/** How one day of a segment stands, with any caution. `isBrief` omits what its bar already shows. */
export function DayStanding({ words, segment, day, now, hideNote, isBrief }) {
  const styles = useStyles();
  const isLastDay = day === segment.lastDay && day !== segment.firstDay && !isPosting(segment);
  const isPlain = day !== kstDay(now) || PLAIN_STATES.includes(stateAt(segment, now));
  const status = [
    isLastDay && words.t('schedule.lastDay'),
    !(isBrief && isPlain) && dayStatus(words, segment, day, now),
    !hideNote && dayNote(words, segment, day),
  ].filter(Boolean);
  if (!status.length) return null;
  return (
    <LightText style={isLastDay && now < segment.over ? styles.lastDay : styles.note}>
      {status.join(' · ')}
    </LightText>
  );
}

/** One day of a segment: a `heading`, how it stands, and its hour bar. */
export function SegmentDay({ words, segment, day, now, hours, heading, hideNote }) {
  const styles = useStyles();
  return (
    <>
      <LightView style={styles.heading}>
        {heading}
        <DayStanding words={words} segment={segment} day={day} now={now} hideNote={hideNote} />
      </LightView>
      <HourBar words={words} segment={segment} day={day} now={now} hours={hours} />
    </>
  );
}
