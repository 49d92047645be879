import { useTranslation } from 'react-i18next';
import { ActionButton, EmptyState } from '../common';

export function NotLoaded({ onRetry }) {
  const { t } = useTranslation();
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
