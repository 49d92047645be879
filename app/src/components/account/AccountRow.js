import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { selectIsSessionExpired, selectLeftoverStars, selectUserId } from '../../store/watch';
import { Card, LinkRow } from '../common';
import { useSyncSummary } from './useSyncSummary';

export function AccountRow() {
  const { t } = useWords();
  const navigation = useNavigation();
  const isSignedIn = Boolean(useSelector(selectUserId));
  const isExpired = useSelector(selectIsSessionExpired);
  const count = useSelector(selectLeftoverStars).length;
  const sync = useSyncSummary();

  const guestHint = t(isExpired ? 'account.expiredTitle' : 'account.rowHint');
  const hints = [
    isSignedIn ? `${t('account.signedIn')} · ${sync.title}` : guestHint,
    count && t('account.leftoverTitle', { count }),
  ];
  return (
    <Card>
      <LinkRow
        icon={isSignedIn ? 'person-circle' : 'person-circle-outline'}
        label={t(isSignedIn ? 'common.screens.Account' : 'account.signIn')}
        hint={hints.filter(Boolean).join('\n')}
        onPress={() => navigation.navigate('Account')}
      />
    </Card>
  );
}
