// A phone's notification system, in place of the native half of expo-notifications. The library's
// own JavaScript and our adapter run above it. It has the faults that real phones are reported to.
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

const IOS_KEEPS = 64;
const ANDROID_ALLOWS = 500;
const INEXACT_DELAY = 50 * 60_000;
const TAPPED = 'expo.modules.notifications.actions.DEFAULT';

const mockEvents = new EventEmitter();
let mockPhone;

/** A native module whose every function is the current phone's. */
function mockModule(...names) {
  const calls = names.map((name) => [name, (...args) => mockPhone.native[name](...args)]);
  function addListener(event, listener) {
    mockEvents.on(event, listener);
    return { remove: () => mockEvents.off(event, listener) };
  }
  const emitter = { __expo_module_name__: 'Simulated', addListener, emit() {} };
  return { __esModule: true, default: { ...Object.fromEntries(calls), ...emitter } };
}

jest.mock('expo-notifications/build/NotificationScheduler', () =>
  mockModule(
    'scheduleNotificationAsync',
    'cancelScheduledNotificationAsync',
    'getAllScheduledNotificationsAsync',
  ),
);
jest.mock('expo-notifications/build/NotificationPermissionsModule', () =>
  mockModule('getPermissionsAsync', 'requestPermissionsAsync'),
);
jest.mock('expo-notifications/build/NotificationChannelManager', () =>
  mockModule('setNotificationChannelAsync', 'getNotificationChannelsAsync'),
);
jest.mock('expo-notifications/build/NotificationCategoriesModule', () =>
  mockModule('setNotificationCategoryAsync'),
);
jest.mock('expo-notifications/build/NotificationPresenterModule', () =>
  mockModule('dismissNotificationAsync'),
);
jest.mock('expo-notifications/build/NotificationsEmitterModule', () =>
  mockModule('getLastNotificationResponse', 'clearLastNotificationResponse'),
);
jest.mock('expo-notifications/build/NotificationsHandlerModule', () =>
  mockModule('handleNotificationAsync'),
);
// Jest resolves files as iOS does, and these two differ on Android.
jest.mock('expo-notifications/build/setNotificationChannelAsync', () =>
  jest.requireActual('expo-notifications/build/setNotificationChannelAsync.android'),
);
jest.mock('expo-notifications/build/getNotificationChannelsAsync', () =>
  jest.requireActual('expo-notifications/build/getNotificationChannelsAsync.android'),
);

/** `os` is `ios` or `android`. `shown` collects `{id, at, ...content, channelId}`. */
export function startPhone(os, now) {
  const isIos = os === 'ios';
  Platform.OS = os;
  // What the library lists, and what the system will really fire. Only on iOS are they one thing.
  const saved = new Map();
  const alarms = new Map();
  const forget = (id) => [saved, alarms].forEach((place) => place.delete(id));
  let lastResponse = null;

  function show(request) {
    const { identifier: id, content, trigger } = request;
    const channelId = trigger?.channelId;
    if (phone.permission.status !== 'granted' || phone.channels[channelId]?.importance === 2)
      return;
    phone.shown.push({ id, at: phone.now, ...content, channelId, request });
  }

  function arm(request) {
    if (phone.refuses(request) || (!isIos && alarms.size >= ANDROID_ALLOWS)) {
      throw new Error('Maximum limit of concurrent alarms reached');
    }
    // Whether an alarm is exact is settled when it is set.
    const delay = phone.allowsExactAlarms ? 0 : INEXACT_DELAY;
    alarms.set(request.identifier, request.trigger.timestamp + delay);
    if (isIos && alarms.size > IOS_KEEPS) forget(alarms.keys().next().value);
  }

  const native = {
    async scheduleNotificationAsync(identifier, content, trigger) {
      const request = JSON.parse(JSON.stringify({ identifier, content, trigger }));
      phone.scheduleCalls++;
      if (trigger?.type !== 'date') return (show(request), identifier);
      if (typeof trigger.timestamp !== 'number') throw new Error('The timestamp is not a number');
      const isPast = trigger.timestamp <= phone.now;
      if (isPast && isIos) throw new Error('time interval must be greater than 0');
      forget(identifier);
      if (isPast) return identifier;
      // Android saves before it arms, so a refused alert is listed all the same.
      if (!isIos) saved.set(identifier, request);
      arm(request);
      saved.set(identifier, request);
      return identifier;
    },
    cancelScheduledNotificationAsync: async (id) => forget(id),
    getAllScheduledNotificationsAsync: async () =>
      Array.from(saved.values(), ({ identifier, content: { data, ...content }, trigger }) =>
        isIos
          ? { identifier, content: { ...content, data }, trigger: { type: 'timeInterval' } }
          : { identifier, content: { ...content, dataString: JSON.stringify(data) }, trigger },
      ),
    getPermissionsAsync: async () => phone.permission,
    async requestPermissionsAsync() {
      const canPrompt = isIos || Object.keys(phone.channels).length > 0;
      if (canPrompt && phone.permission.canAskAgain && phone.permission.status !== 'granted') {
        phone.prompts++;
        phone.permission = { status: phone.answer, canAskAgain: false };
      }
      return phone.permission;
    },
    async setNotificationChannelAsync(id, channel) {
      const importance = phone.channels[id]?.importance ?? channel.importance;
      phone.channels[id] = { ...channel, id, importance };
    },
    getNotificationChannelsAsync: async () => Object.values(phone.channels),
    setNotificationCategoryAsync: async (id, buttons) => void (phone.buttons[id] = buttons),
    dismissNotificationAsync: async (id) => void phone.dismissed.push(id),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    handleNotificationAsync: async (id, behaviour) => mockEvents.emit('handled', behaviour),
  };

  const phone = {
    native,
    now,
    permission: { status: 'granted', canAskAgain: true },
    answer: 'granted',
    allowsExactAlarms: true,
    refuses: () => false,
    channels: {},
    buttons: {},
    shown: [],
    dismissed: [],
    prompts: 0,
    scheduleCalls: 0,
    listed: () => [...saved.keys()],
    armed: () => [...alarms.values()].sort((a, b) => a - b),
    alarmOf: (id) => alarms.get(id),

    advanceTo(time) {
      for (const [id, due] of [...alarms].sort((a, b) => a[1] - b[1])) {
        if (due > time) break;
        phone.now = Math.max(phone.now, due);
        show(saved.get(id));
        forget(id);
      }
      phone.now = time;
    },

    /** On Android, as also after a revoked permission or hibernation: listed, but never fired. */
    forceStop: () => isIos || alarms.clear(),

    /** Starting up sets the alarms again, and deletes unseen those that came due meanwhile. */
    stayOffUntil(time) {
      phone.now = time;
      for (const request of [...saved.values()]) {
        if (request.trigger.timestamp > time) arm(request);
        else forget(request.identifier);
      }
    },

    tap({ request, at }, actionIdentifier = TAPPED) {
      lastResponse = { notification: { request, date: at }, actionIdentifier };
      mockEvents.emit('onDidReceiveNotificationResponse', lastResponse);
    },

    /** Resolves to how the app, being open, wants a notification to be shown. */
    askApp: ({ id, request }) =>
      new Promise((resolve) => {
        mockEvents.once('handled', resolve);
        mockEvents.emit('onHandleNotification', { id, notification: { request } });
      }),
  };
  return (mockPhone = phone);
}
