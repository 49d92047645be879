import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { LeaveAccount } from '../../components/account/LeaveAccount';
import { LeftoverStars } from '../../components/account/LeftoverStars';
import { SignInForm } from '../../components/account/SignInForm';
import { SyncCard } from '../../components/account/SyncCard';
import { Callout, Note, Page } from '../../components/common';
import { selectIsSessionExpired, selectUserId } from '../../store/watch';

export function AccountScreen() {
  const { t } = useTranslation();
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
