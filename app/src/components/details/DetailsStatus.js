import { useWords } from '../../hooks/useWords';
import { ActionButton, Callout, Card, EmptyState } from '../common';

const ICONS = { offline: 'cloud-offline-outline', failed: 'warning-outline' };

/** Says that the details are loading, could not be read, or are a copy from `readAt`. */
export function DetailsStatus({ request, readAt, onRetry }) {
  const { t, format } = useWords();
  const icon = ICONS[request];
  if (!icon)
    return readAt ? null : (
      <Card>
        <EmptyState busy title={t('details.loading')} />
      </Card>
    );
  return (
    <Callout
      role="status"
      tone="warning"
      icon={icon}
      title={t(`details.${request}`)}
      text={readAt ? t('details.savedCopy', { time: format.instant(readAt) }) : t('details.noCopy')}
    >
      <ActionButton kind="outlined" label={t('common.retry')} onPress={onRetry} />
    </Callout>
  );
}
