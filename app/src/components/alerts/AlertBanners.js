import { distinct } from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useAlertDevice } from '../../hooks/useAlertDevice';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectCatchUp, selectDelivery } from '../../store/alerts';
import { Card, LinkRow } from '../common';
import { ArmingFailure, WrongClock } from './DeliveryWarnings';
import { PermissionBanner } from './PermissionBanner';

const Strip = styled(Card)({ paddingTop: 4, paddingBottom: 4 });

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
    <Strip $tone="info">
      <LinkRow
        icon="notifications"
        label={t('alerts.banner.catchUp', { count })}
        onPress={() => navigation.navigate('DueAlerts')}
      />
    </Strip>
  );
}

/** The way to the check-up, with the limits that apply to this device right now. */
function CheckupLink() {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { isWeb, isSureToBeExact } = useAlertDevice();
  const uncoveredFrom = useSelector((state) => selectDelivery(state).uncoveredFrom);
  const limits = [
    isWeb && t('alerts.banner.webLimit'),
    !isWeb && uncoveredFrom && t('alerts.banner.covered', { when: format.instant(uncoveredFrom) }),
    !isSureToBeExact && t('alerts.banner.mayBeLate'),
  ];
  return (
    <Strip>
      <LinkRow
        icon="pulse-outline"
        label={t('common.screens.AlertCheckup')}
        hint={limits.filter(Boolean).join(' ')}
        onPress={() => navigation.navigate('AlertCheckup')}
      />
    </Strip>
  );
}

export function AlertBanners({ catchUpOnly }) {
  if (catchUpOnly) return <CatchUpLink />;
  return (
    <>
      <PermissionBanner />
      <ArmingFailure />
      <WrongClock />
      <CatchUpLink />
      <CheckupLink />
    </>
  );
}
