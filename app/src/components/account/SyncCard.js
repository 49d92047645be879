import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { selectAccountStarCount, syncWatchlist } from '../../store/watch';
import { ActionButton, Body, Callout, Card, Column, Heading, Note } from '../common';
import { useSyncSummary } from './useSyncSummary';

export function SyncCard() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { tone, title, details, isSyncing } = useSyncSummary();
  const count = useSelector(selectAccountStarCount);
  return (
    <Card $gap="xl">
      <Column $gap="hair">
        <Heading>{t('account.signedIn')}</Heading>
        <Body>{t('account.starCount', { count })}</Body>
      </Column>
      <Callout role="status" tone={tone} title={title} text={details} />
      <ActionButton
        kind="outlined"
        icon="sync-outline"
        label={t('account.syncNow')}
        busy={isSyncing}
        onPress={() => dispatch(syncWatchlist())}
      />
      <Note>{t('account.syncNote')}</Note>
    </Card>
  );
}
