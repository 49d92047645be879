import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import {
  batteryHelpClosed,
  listenToNotifications,
  markAlertsSeen,
  selectDelivery,
  selectStars,
} from '../../store/alerts';
import { whereTapLeads } from '../../utils/alertLanding';
import { closeOpenSheets } from '../../utils/openSheets';
import { showToast } from '../../utils/showToast';
import { ActionButton, Sheet } from '../common';
import { BatteryHelp } from './BatteryHelp';

function useNotifications() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const store = useStore();
  const act = useAct();

  function open(notification) {
    const { parts } = notification;
    closeOpenSheets();
    // Its page may be open already, and then nothing else would mark them.
    if (parts.length === 1) dispatch(markAlertsSeen([parts[0].complexId]));
    navigation.navigate(...whereTapLeads(notification).route);
  }

  const onTap = useEffectEvent(({ notification, isDecline }) => {
    const complexId = notification.parts[0]?.complexId;
    // One left in the tray must not overrule a later answer.
    const isUnanswered = selectStars(store.getState()).get(complexId)?.progress.status === null;
    if (isDecline && isUnanswered) act({ type: 'answer', complexId, status: 'notApplied' });
    open(notification);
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
    <Sheet title={t('alerts.battery.offer')} onClose={close}>
      <BatteryHelp />
      <ActionButton kind="quiet" label={t('common.close')} onPress={close} />
    </Sheet>
  );
}
