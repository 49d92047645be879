import { themedStyles } from '../../theme/themedStyles';
import { LightText, LightView, Pill } from '../common';

const useStyles = themedStyles(({ colors, type, space }) => {
  const countdown = { flexShrink: 0, marginLeft: 'auto', ...type.body, fontWeight: '700' };
  return {
    step: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
      rowGap: space.hair,
      marginTop: space.xs,
    },
    timing: {
      flexDirection: 'row',
      alignItems: 'center',
      columnGap: space.sm,
      flexGrow: 1,
      flexShrink: 1,
    },
    shrinking: { flexShrink: 1 },
    when: { flexShrink: 1, ...type.note, color: colors.body },
    warning: { marginTop: space.hair, ...type.label, color: colors.danger },
    countdown: { ...countdown, color: colors.link },
    urgent: { ...countdown, color: colors.danger },
  };
});

/** The countdown of a turn from `describeTurn`. It is red on the day that the turn closes. */
export function Countdown({ turn: { countdown, isUrgent } }) {
  const styles = useStyles();
  if (!countdown) return null;
  return <LightText style={isUrgent ? styles.urgent : styles.countdown}>{countdown}</LightText>;
}

/** A turn from `describeTurn` in a row, or why there is none. `before` and `after` share its line. */
export function TurnLines({ turn, stage, withCountdown, before, after }) {
  const styles = useStyles();
  const { label, when, hitch, alsoToday } = turn;
  return (
    <>
      {hitch && <LightText style={styles.warning}>{hitch}</LightText>}
      <LightView style={styles.step}>
        {before}
        {stage && <Pill stage={stage} label={label} />}
        <LightView style={withCountdown ? styles.timing : styles.shrinking}>
          <LightText style={styles.when}>{when ?? label}</LightText>
          {withCountdown && <Countdown turn={turn} />}
        </LightView>
        {after}
      </LightView>
      {alsoToday.map((line) => (
        <LightText key={line} style={styles.warning}>
          {line}
        </LightText>
      ))}
    </>
  );
}
