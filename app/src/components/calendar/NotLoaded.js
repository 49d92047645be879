import { useWords } from '../../hooks/useWords';
import { ActionButton, EmptyState } from '../common';

export function NotLoaded({ onRetry }) {
  const { t } = useWords();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('calendar.notLoaded')}
      text={t('calendar.notLoadedHelp')}
    >
      <ActionButton kind="outlined" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
