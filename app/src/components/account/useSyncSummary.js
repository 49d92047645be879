import { MAX_STARS } from '@aptcal/core';
import { useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { selectSettings } from '../../store/preferences';
import { selectOutbox, selectSyncStatus } from '../../store/watch';

/** The sync status in words: `{tone, title, details, isSyncing}`. */
export function useSyncSummary() {
  const { t, format } = useWords();
  const { isSyncing, problem } = useSelector(selectSyncStatus);
  const { lastSyncAt } = useSelector(selectSettings);
  const count = useSelector(selectOutbox).length;

  const [tone, title] = (() => {
    if (isSyncing) return ['info', t('account.syncing')];
    if (count) return ['warning', t('account.waiting', { count })];
    if (problem || !lastSyncAt) return ['warning', t('account.notSynced')];
    return ['success', t('account.synced')];
  })();
  const details = [
    problem && t(`account.failures.${problem}`, { most: MAX_STARS }),
    lastSyncAt && t('account.lastSync', { time: format.instant(Date.parse(lastSyncAt)) }),
  ];
  return { tone, title, details: details.filter(Boolean).join('\n'), isSyncing };
}
