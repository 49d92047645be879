import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import {
  batteryHelpClosed,
  declineComplex,
  listenToNotifications,
  selectDelivery,
} from '../../store/alerts';
import { whereTapLeads } from '../../utils/alertLanding';
import { showToast } from '../../utils/showToast';
import { ActionButton, Sheet } from '../common';
import { BatteryHelp } from './BatteryHelp';

function useNotifications() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const open = (notification) => navigation.navigate(...whereTapLeads(notification).route);

  const onTap = useEffectEvent(({ notification, isDecline }) => {
    const declined = isDecline && dispatch(declineComplex(notification.parts[0].complexId));
    open(notification);
    if (!declined) return;
    showToast(t('alerts.declined', { name: declined.name }), {
      action: { label: t('common.undo'), onPress: declined.undo },
    });
  });

  // Only on the web, where the page itself may be all that is allowed to show an alert.
  const onShown = useEffectEvent((notification) =>
    showToast(`${notification.title}\n${notification.parts[0]?.lines[0] ?? notification.body}`, {
      tone: 'info',
      action: { label: t('alerts.view'), onPress: () => open(notification) },
    }),
  );

  useEffect(
    () =>
      dispatch(
        listenToNotifications({ onTap: (tap) => onTap(tap), onShown: (shown) => onShown(shown) }),
      ),
    [dispatch],
  );
}

/** Follows taps on notifications, so it must wait for navigation and the stored state. */
export function AlertEffects() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const isOffering = useSelector((state) => selectDelivery(state).isOfferingBatteryHelp);
  useNotifications();
  if (!isOffering) return null;
  const close = () => dispatch(batteryHelpClosed());
  return (
    <Sheet title={t('alerts.checkup.battery.offer')} onClose={close}>
      <BatteryHelp />
      <ActionButton kind="quiet" label={t('common.close')} onPress={close} />
    </Sheet>
  );
}
