import { distinct } from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useAlertDevice } from '../../hooks/useAlertDevice';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectCatchUp, selectDelivery } from '../../store/alerts';
import { Column, Strip } from '../common';
import { ArmingFailure, WrongClock } from './DeliveryWarnings';
import { PermissionBanner } from './PermissionBanner';

function CatchUpLink() {
  const { t } = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const count = useSelector(
    // The list that it opens has one card for each complex.
    (state) => distinct(selectCatchUp(state, now).map(({ complexId }) => complexId)).length,
  );
  if (!count) return null;
  return (
    <Strip
      tone="info"
      icon="notifications"
      title={t('alerts.banner.catchUp', { count })}
      onPress={() => navigation.navigate('DueAlerts')}
    />
  );
}

/** The way to the check-up, with the limits that apply to this device right now. */
function CheckupLink() {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { isWeb, isSureToBeExact } = useAlertDevice();
  const uncoveredFrom = useSelector((state) => selectDelivery(state).uncoveredFrom);
  const limits = [
    isWeb && t('alerts.banner.webLimitBrief'),
    !isWeb && uncoveredFrom && t('alerts.banner.covered', { when: format.instant(uncoveredFrom) }),
    !isSureToBeExact && t('alerts.banner.mayBeLate'),
  ];
  return (
    <Strip
      icon="pulse-outline"
      title={t('common.screens.AlertCheckup')}
      text={limits.filter(Boolean).join(' ')}
      onPress={() => navigation.navigate('AlertCheckup')}
    />
  );
}

/** One slim line each, so that the stars stay in view. The check-up has the particulars. */
export function AlertBanners({ catchUpOnly }) {
  if (catchUpOnly) return <CatchUpLink />;
  return (
    <Column $gap="sm">
      <PermissionBanner compact />
      <ArmingFailure compact />
      <WrongClock compact />
      <CatchUpLink />
      <CheckupLink />
    </Column>
  );
}
