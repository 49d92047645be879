import { useWords } from '../../hooks/useWords';
import { themedStyles } from '../../theme/themedStyles';
import { Icon, LightButton, LightText, LightView } from '../common';
import { Countdown } from '../schedule/TurnLines';
import { useNextAlert } from './useNextAlert';

const useStyles = themedStyles(({ colors, tones, type, space, touchTarget }) => {
  const note = { flexShrink: 1, ...type.note, textAlign: 'right' };
  return {
    target: {
      minHeight: touchTarget,
      maxWidth: '100%',
      marginLeft: 'auto',
      alignItems: 'flex-end',
      gap: space.sm,
      paddingVertical: space.md,
      paddingLeft: space.hair,
      paddingRight: space.lg,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
    note: { ...note, color: colors.muted },
    trouble: { ...note, color: tones.warning.text },
  };
});

/** A row's countdown over its next alert. Pressing them opens the row to its switches. */
export function AlertToggle({ name, watchItem, turn, now, isOpen, onPress }) {
  const styles = useStyles();
  const { t } = useWords();
  const { when, trouble } = useNextAlert(watchItem, now);
  const text = when ?? trouble ?? t('watchlist.nextAlert.none');
  // Voice control needs the shown words in one piece.
  const spoken = [
    t('watchlist.alertsOf', { name }),
    turn?.countdownTo,
    when
      ? t('watchlist.nextAlert.spoken', { when: trouble ? `${when} (${trouble})` : when })
      : text,
  ];
  return (
    <LightButton
      style={styles.target}
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-expanded={isOpen}
      onPress={onPress}
    >
      <LightView style={styles.line}>
        {turn && <Countdown turn={turn} />}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} />
      </LightView>
      <LightView testID="next-alert" style={styles.line}>
        <Icon
          name={when ? 'notifications-outline' : 'notifications-off-outline'}
          size={13}
          tone={trouble ? 'warning' : undefined}
        />
        <LightText style={trouble ? styles.trouble : styles.note}>
          {when && trouble ? `${when}\n${trouble}` : text}
        </LightText>
      </LightView>
    </LightButton>
  );
}
