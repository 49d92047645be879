import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Icon, Note, Row, Touchable } from '../common';
import { Countdown } from '../schedule/TurnLines';
import { useNextAlert } from './useNextAlert';

const Target = styled(Touchable)(({ theme }) => ({
  minHeight: theme.touchTarget,
  maxWidth: '100%',
  marginLeft: 'auto',
  alignItems: 'flex-end',
  gap: theme.space.sm,
  padding: `${theme.space.md}px ${theme.space.lg}px ${theme.space.md}px ${theme.space.hair}px`,
}));

/** A row's countdown over its next alert. Pressing them opens the row to its switches. */
export function AlertToggle({ name, watchItem, turn, now, isOpen, onPress }) {
  const { t } = useWords();
  const { when, trouble } = useNextAlert(watchItem, now);
  const text = when ?? trouble ?? t('watchlist.nextAlert.none');
  const tone = trouble ? 'warning' : undefined;
  // Voice control needs the shown words in one piece.
  const spoken = [
    t('watchlist.alertsOf', { name }),
    turn?.countdownTo,
    when
      ? t('watchlist.nextAlert.spoken', { when: trouble ? `${when} (${trouble})` : when })
      : text,
  ];
  return (
    <Target aria-label={spoken.filter(Boolean).join(', ')} aria-expanded={isOpen} onPress={onPress}>
      <Row $gap="hair">
        {turn && <Countdown turn={turn} />}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} />
      </Row>
      <Row testID="next-alert" $gap="hair">
        <Icon
          name={when ? 'notifications-outline' : 'notifications-off-outline'}
          size={13}
          tone={tone}
        />
        <Note $tone={tone} $right>
          {when && trouble ? `${when}\n${trouble}` : text}
        </Note>
      </Row>
    </Target>
  );
}
