import * as BackgroundTask from 'expo-background-task';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

const REFRESH_TASK = 'refresh-alerts';
const REFRESH_EVERY_MINUTES = 120;
const ANDROID_12 = 31;
const ANDROID_13 = 33;

const isAndroid = () => Platform.OS === 'android';
const isSamsung = () => isAndroid() && /samsung/i.test(Platform.constants.Manufacturer);

/** This SDK cannot ask. Only USE_EXACT_ALARM, from Android 13, is certain to have been granted. */
function isSureToBeExact() {
  if (!isAndroid() || Platform.Version < ANDROID_12) return true;
  return Platform.Version >= ANDROID_13 && Constants.expoConfig.extra.usesExactAlarm;
}

const openNeverSleepingApps = () =>
  startActivityAsync('com.samsung.android.sm.ACTION_OPEN_CHECKABLE_LISTACTIVITY', {
    packageName: 'com.samsung.android.lool',
    extra: { activity_type: 2 },
  });

const SETTINGS = {
  notifications: () => Linking.openSettings(),
  // Samsung's own list is not on every model, and the app's page leads to the same choice.
  battery: () =>
    isSamsung()
      ? openNeverSleepingApps().catch(() => Linking.openSettings())
      : Linking.openSettings(),
  exactAlarms: () =>
    startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig.android.package}`,
    }),
};

/** What this phone does to alerts, and the way to its settings. */
export const alertDevice = {
  traits: () => ({
    isWeb: false,
    isSamsung: isSamsung(),
    limitsBattery: isAndroid(),
    isSureToBeExact: isSureToBeExact(),
  }),

  openSettings: (page) => SETTINGS[page](),

  /** Must run as the bundle loads, because the system starts the task without any screen. */
  defineBackgroundRefresh: (refresh) =>
    TaskManager.defineTask(REFRESH_TASK, async () =>
      (await refresh())
        ? BackgroundTask.BackgroundTaskResult.Success
        : BackgroundTask.BackgroundTaskResult.Failed,
    ),

  /** Resolves to whether the system allows it. Even then it promises no run. */
  async startBackgroundRefresh() {
    const status = await BackgroundTask.getStatusAsync();
    if (status !== BackgroundTask.BackgroundTaskStatus.Available) return false;
    await BackgroundTask.registerTaskAsync(REFRESH_TASK, {
      minimumInterval: REFRESH_EVERY_MINUTES,
    });
    return true;
  },
};
