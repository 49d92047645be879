import { countMoreToday, describeTurn, ownTurnLabel } from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { selectStarTurns } from '../../store/turns';
import { themedStyles } from '../../theme/themedStyles';
import { LightButton, LightText, LightView } from '../common';

const useStyles = themedStyles(({ colors, tones, type, space, gutter, radius, touchTarget }) => {
  const text = (face, color) => ({ flexShrink: 1, ...face, color });
  return {
    card: {
      paddingVertical: space.lg,
      paddingHorizontal: gutter,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.card,
      boxShadow: '0 3px 10px #0f172a24',
    },
    halves: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
    turn: { flexGrow: 100, flexShrink: 1, flexBasis: 170 },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: space.md,
    },
    moreToday: {
      flexGrow: 1,
      minWidth: touchTarget,
      minHeight: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      padding: space.sm,
      borderRadius: radius.control,
      backgroundColor: tones.danger.fill,
    },
    title: text(type.note, colors.muted),
    noTurn: text(type.body, colors.body),
    countdown: text(type.strong, colors.link),
    urgent: text(type.strong, colors.danger),
    hitch: { ...text(type.body, tones.danger.text), fontWeight: '700' },
    name: text(type.strong, colors.strong),
    when: text(type.note, colors.body),
    moreCount: { ...text(type.label, tones.danger.text), textAlign: 'center' },
  };
});

/** The most pressing turn among the starred complexes. */
export function YourNextTurn() {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const navigation = useNavigation();
  const openComplex = useOpenComplex();
  const stars = useSelector((state) => selectStarTurns(state, now));
  const [first] = stars;
  const progress = useProgress(first?.timeline.complex.id);
  const title = <LightText style={styles.title}>{t('calendar.nextTurn')}</LightText>;

  if (!first?.turn) {
    return (
      <LightView style={styles.card}>
        {title}
        <LightText style={styles.noTurn}>
          {t(first ? 'calendar.noTurnLeft' : 'calendar.starToSee')}
        </LightText>
      </LightView>
    );
  }
  const { complex } = first.timeline;
  const label = ownTurnLabel(words, first.turn, { timeline: first.timeline, progress });
  const { when, countdown, isUrgent, hitch } = describeTurn(words, first.turn, first, now);
  const count = countMoreToday(stars.flatMap(({ turn }) => turn ?? []));
  return (
    <LightView testID="your-next-turn" style={[styles.card, styles.halves]}>
      <LightButton style={styles.turn} onPress={() => openComplex(complex.id)}>
        <LightView style={styles.line}>
          {title}
          <LightText style={isUrgent ? styles.urgent : styles.countdown}>{countdown}</LightText>
        </LightView>
        {hitch && <LightText style={styles.hitch}>{hitch}</LightText>}
        <LightView style={styles.line}>
          <LightText style={styles.name}>{complex.name}</LightText>
          <LightText style={styles.when}>{`${label} · ${when}`}</LightText>
        </LightView>
      </LightButton>
      {count > 0 && (
        <LightButton style={styles.moreToday} onPress={() => navigation.navigate('Watchlist')}>
          <LightText style={styles.moreCount}>{t('calendar.moreToday', { count })}</LightText>
        </LightButton>
      )}
    </LightView>
  );
}
