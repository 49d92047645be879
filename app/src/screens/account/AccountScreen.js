import { useSelector } from 'react-redux';
import { LeaveAccount } from '../../components/account/LeaveAccount';
import { LeftoverStars } from '../../components/account/LeftoverStars';
import { SignInForm } from '../../components/account/SignInForm';
import { SyncCard } from '../../components/account/SyncCard';
import { Callout, Note, Page } from '../../components/common';
import { useWords } from '../../hooks/useWords';
import { selectIsSessionExpired, selectUserId } from '../../store/watch';

export function AccountScreen() {
  const { t } = useWords();
  const isSignedIn = Boolean(useSelector(selectUserId));
  const isExpired = useSelector(selectIsSessionExpired);
  return (
    <Page>
      {isExpired && (
        <Callout tone="warning" title={t('account.expiredTitle')} text={t('account.expired')} />
      )}
      {isSignedIn ? <SyncCard /> : <SignInForm />}
      <LeftoverStars />
      {isSignedIn && <LeaveAccount />}
      <Note $center>{t('account.privacy')}</Note>
    </Page>
  );
}
