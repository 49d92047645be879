// The native halves of react-native-keychain, expo-task-manager and expo-background-task, as their
// sources describe them. The libraries' own JavaScript runs above these.
import { EventEmitter } from 'node:events';

const mockTaskEvents = new EventEmitter();

const READABLE_WHILE_LOCKED = /^AccessibleAfterFirstUnlock/;

export const keychain = { items: new Map(), lock: 'unlocked', failingWrites: 0 };

/** `lock` is `unlocked`, `locked`, or `restarted` for a phone that nobody has unlocked since. */
function demandAccess({ accessible }) {
  const isOpen =
    keychain.lock === 'locked'
      ? READABLE_WHILE_LOCKED.test(accessible)
      : keychain.lock === 'unlocked';
  if (!isOpen) throw new Error('User interaction is not allowed.');
}

const mockKeychain = {
  async getGenericPasswordForOptions({ service }) {
    const item = keychain.items.get(service);
    if (item) demandAccess(item);
    return item ?? false;
  },
  async setGenericPasswordForOptions({ service, accessible }, username, password) {
    if (!username || !password) throw new Error('you passed empty or null username/password');
    // iOS deletes the old item first, whatever becomes of the new one.
    keychain.items.delete(service);
    demandAccess({ accessible });
    if (keychain.failingWrites-- > 0) throw new Error('I/O error.');
    keychain.items.set(service, { service, username, password, accessible });
    return { service, storage: 'keychain' };
  },
  resetGenericPasswordForOptions: async ({ service }) => (keychain.items.delete(service), true),
};

const mockTasks = new Map();

export const backgroundTasks = {
  registered: mockTasks,
  /** Starts a task as the system would, and resolves to the result that the app reports. */
  run: (taskName) =>
    new Promise((resolve) => {
      mockTaskEvents.once('finished', resolve);
      mockTaskEvents.emit('execute', { executionInfo: { eventId: '1', taskName } });
    }),
};

jest.mock('react-native-keychain', () => jest.requireActual('react-native-keychain/src/index'));
jest.mock('react-native-keychain/src/NativeKeychainManager', () => mockKeychain);
jest.mock('expo-task-manager/build/ExpoTaskManager', () => ({
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: 'execute',
  addListener: (event, listener) => mockTaskEvents.on(event, listener),
  isTaskRegisteredAsync: async (name) => mockTasks.has(name),
  notifyTaskFinishedAsync: async (name, { result }) => mockTaskEvents.emit('finished', result),
  unregisterTaskAsync: async (name) => mockTasks.delete(name),
}));
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({
  getStatusAsync: async () =>
    jest.requireActual('expo-background-task/build/BackgroundTask.types').BackgroundTaskStatus
      .Available,
  registerTaskAsync: async (name, options) => void mockTasks.set(name, options),
}));
// A release build, with no screen to mount.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent() {},
}));
jest.mock('@expo/metro-runtime', () => ({}));
