// What the user does about alerts.
import { selectWords } from '../preferences';
import { selectWatchItems } from '../watch';
import { reconcileAlerts } from './reconcile';
import { selectPermission } from './selectors';
import { alertMemoryChanged, deliveryChanged, selectAlertMemory } from './slices';
import { notifierLabels, testNotification } from './notifications';

/** Long enough to lock the screen, which is when phones hold alerts back. */
export const TEST_DELAY_SECONDS = 10;

/** Shows the system's prompt, if it still has one to show. Resolves to whether alerts are allowed. */
export const requestAlertPermission =
  () =>
  async (dispatch, getState, { notifier, whenDrawn }) => {
    dispatch(alertMemoryChanged({ hasAskedPermission: true }));
    // Android 13 shows no prompt until a channel exists.
    await notifier.prepare(notifierLabels(selectWords(getState())));
    const permission = await notifier.requestPermission();
    await whenDrawn();
    await dispatch(reconcileAlerts({ afresh: true }));
    return permission.status === 'granted';
  };

/** After a star: asks for permission if it was never asked, then offers a Samsung's guidance once. */
export const prepareForAlerts =
  () =>
  async (dispatch, getState, { alertDevice }) => {
    if (!selectAlertMemory(getState()).hasAskedPermission) await dispatch(requestAlertPermission());
    if (alertDevice.traits().isSamsung && !selectAlertMemory(getState()).hasOfferedBatteryHelp) {
      dispatch(alertMemoryChanged({ hasOfferedBatteryHelp: true }));
      dispatch(deliveryChanged({ isOfferingBatteryHelp: true }));
    }
  };

export const batteryHelpClosed = () => deliveryChanged({ isOfferingBatteryHelp: false });

/** Resolves to false, sending nothing, when the device would not show it. */
export const sendTestAlert =
  () =>
  async (dispatch, getState, { notifier, now }) => {
    await dispatch(reconcileAlerts());
    const permission = selectPermission(getState());
    if (permission?.status !== 'granted' || permission.blockedChannels.includes('deadline'))
      return false;
    const at = now() + TEST_DELAY_SECONDS * 1000;
    await notifier.schedule(testNotification(selectWords(getState()), at));
    return true;
  };

/** Takes these complexes' alerts so far off the catch-up list. Only stars are remembered. */
export const markAlertsSeen =
  (complexIds) =>
  (dispatch, getState, { now }) => {
    const earlier = selectAlertMemory(getState()).seenAt;
    const seen = selectWatchItems(getState())
      .map(({ complexId }) => [
        complexId,
        complexIds.includes(complexId) ? now() : earlier[complexId],
      ])
      .filter(([, at]) => at !== undefined);
    dispatch(alertMemoryChanged({ seenAt: Object.fromEntries(seen) }));
  };

/** `listeners` is `{onTap, onShown}`. Returns how to stop. */
export const listenToNotifications =
  (listeners) =>
  (dispatch, getState, { notifier }) =>
    notifier.listen(listeners);

export const readDeviceTraits =
  () =>
  (dispatch, getState, { alertDevice }) =>
    alertDevice.traits();

/** `page` is `notifications`, `battery` or `exactAlarms`. */
export const openDeviceSettings =
  (page) =>
  async (dispatch, getState, { alertDevice }) =>
    alertDevice.openSettings(page);
