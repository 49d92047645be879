// The only file that knows expo-notifications.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

const DECLINABLE = 'declinable';
const DECLINE = 'decline';

// One for each urgency. Android never lets an app raise a channel's importance afterwards.
const CHANNELS = {
  deadline: { importance: AndroidImportance.HIGH },
  normal: { importance: AndroidImportance.HIGH },
  silent: { importance: AndroidImportance.DEFAULT, sound: null, enableVibrate: false },
  notices: { importance: AndroidImportance.DEFAULT },
};

const isAndroid = () => Platform.OS === 'android';

/** iOS forgets a trigger's instant, so each request carries the whole of our own record. */
function readNotification({ identifier, content }) {
  const { record } = content.data ?? {};
  const { title, body } = content;
  return { at: null, parts: [], ...(record && JSON.parse(record)), id: identifier, title, body };
}

// Set as the module loads: without a prompt answer, an alert due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: readNotification(request).urgency !== 'silent',
    shouldSetBadge: false,
  }),
});

/** A trigger with no `type` fires at once, and a date given as text is passed on unconverted. */
const toTrigger = ({ at, urgency: channelId }) =>
  at === null ? { channelId } : { type: SchedulableTriggerInputTypes.DATE, date: at, channelId };

function schedule(notification) {
  const { id, title, body, ...record } = notification;
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    trigger: toTrigger(notification),
    content: {
      title,
      body,
      data: { record: JSON.stringify(record) },
      sound: record.urgency !== 'silent',
      interruptionLevel: record.urgency === 'deadline' ? 'timeSensitive' : 'active',
      ...(record.canDecline && { categoryIdentifier: DECLINABLE }),
    },
  });
}

async function prepare({ channels, decline }) {
  // The button opens the app: iOS tells a closed app of no other kind, and the undo must be seen.
  await Notifications.setNotificationCategoryAsync(DECLINABLE, [
    { identifier: DECLINE, buttonTitle: decline, options: { opensAppToForeground: true } },
  ]);
  if (!isAndroid()) return;
  for (const [id, channel] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, { ...channel, name: channels[id] });
  }
}

/** Blocking a channel leaves the permission granted. */
async function blockedChannels() {
  const channels = isAndroid() ? await Notifications.getNotificationChannelsAsync() : [];
  return channels
    .filter(({ id, importance }) => id in CHANNELS && importance === AndroidImportance.NONE)
    .map(({ id }) => id);
}

// `granted` is not read: on Android 13 it can be true while notifications are switched off.
async function describePermission({ status, canAskAgain, ios }) {
  const blocked = await blockedChannels();
  return {
    status: status === 'granted' && ios?.allowsAlert === false ? 'denied' : status,
    canAsk: status !== 'granted' && canAskAgain,
    blockedChannels: blocked.filter((id) => id !== 'notices'),
    blocksNotices: blocked.includes('notices'),
  };
}

function listen({ onTap }) {
  let lastTap;
  function handle(response) {
    if (!response) return;
    const { notification, actionIdentifier } = response;
    // The tap that launched the app can arrive both ways.
    const tap = `${notification.request.identifier} ${notification.date} ${actionIdentifier}`;
    if (tap === lastTap) return;
    lastTap = tap;
    Notifications.clearLastNotificationResponse();
    const isDecline = actionIdentifier === DECLINE;
    onTap({ notification: readNotification(notification.request), isDecline });
    // Android leaves a notification in the tray after one of its buttons.
    if (isDecline) return Notifications.dismissNotificationAsync(notification.request.identifier);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  handle(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export const createNotifier = () => ({
  prepare,
  schedule,
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  list: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(readNotification),
  permission: async () => describePermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => describePermission(await Notifications.requestPermissionsAsync()),
  listen,
});
