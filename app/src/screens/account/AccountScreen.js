import { useSelector } from 'react-redux';
import { LeaveAccount } from '../../components/account/LeaveAccount';
import { LeftoverStars } from '../../components/account/LeftoverStars';
import { SignInForm } from '../../components/account/SignInForm';
import { SyncCard } from '../../components/account/SyncCard';
import { Callout, Note, Page } from '../../components/common';
import { useWords } from '../../hooks/useWords';
import { selectIsSessionExpired, selectIsSignOutWaiting, selectUserId } from '../../store/watch';

export function AccountScreen() {
  const { t } = useWords();
  const isSignedIn = Boolean(useSelector(selectUserId));
  const isExpired = useSelector(selectIsSessionExpired);
  const isSignOutWaiting = useSelector(selectIsSignOutWaiting);
  return (
    <Page>
      {isExpired && (
        <Callout tone="warning" title={t('account.expiredTitle')} text={t('account.expired')} />
      )}
      {isSignOutWaiting && !isSignedIn && (
        <Callout role="status" text={t('account.signOutWaiting')} />
      )}
      {isSignedIn ? <SyncCard /> : <SignInForm />}
      <LeftoverStars />
      {isSignedIn && <LeaveAccount />}
      <Note $center>{t('account.privacy')}</Note>
    </Page>
  );
}
