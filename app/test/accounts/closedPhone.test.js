// From the app's entry file down: a browser and a closed phone, with the real routes between them.
import { backgroundTasks, keychain } from './phoneSystem';
import { startPhone } from '../alerts/simulatedPhone';
import { at, makeListing } from '@aptcal/core/testing';
import { BackgroundTaskResult } from 'expo-background-task';
import '../../index';
import { createAccountServices } from '../../src/services/account';
import { appWoke } from '../../src/store/events';
import * as watch from '../../src/store/watch';
import { createTestNotifier } from '../alerts/testNotifier';
import { contentRoutes, memoryStorage } from '../testStore';
import { newNumber, openDevice } from './device';
import { startRealRoutes } from './realRoutes';

const ID = 'applyhome-1';

let mockApp;
// The system starts a closed app afresh, with nothing but what it stored.
jest.mock('../../src/store/appStore', () => ({
  openAppStore: async () => (await mockApp?.restart())?.store,
}));
jest.mock('../../src/App', () => () => null);

let server, phone, browser;
beforeAll(async () => {
  server = await startRealRoutes();
  Object.assign(server.routes, contentRoutes([makeListing()]));
});
afterAll(() => server.stop());

const runInBackground = () => backgroundTasks.run([...backgroundTasks.registered.keys()][0]);
const tokens = () => Array.from(keychain.items.values(), ({ password }) => password);

async function starOnTheWeb() {
  browser.star(ID);
  await browser.sync();
}

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(async () => {
    phone = startPhone(os, at('2027-01-20 12:00'));
    Object.assign(keychain, { items: new Map(), lock: 'unlocked', failingWrites: 0 });
    backgroundTasks.registered.clear();
    const { tokenVault, signOutVault } = createAccountServices();
    const now = () => phone.now;
    mockApp = await openDevice(server, { tokenVault, signOutVault, now, files: memoryStorage() });
    mockApp.dispatch(appWoke('start'));
    const number = newNumber();
    await mockApp.signIn(number);
    browser = await openDevice(server, { starSource: 'web', notifier: createTestNotifier(0) });
    await browser.signIn(number);
  });

  test('a star made on the web gets its alerts while the phone is locked', async () => {
    await starOnTheWeb();
    keychain.lock = 'locked';
    expect(await runInBackground()).toBe(BackgroundTaskResult.Success);
    expect(mockApp.select(watch.selectWatchItem, ID).source).toBe('web');
    expect(phone.armed().at(-1)).toBe(at('2027-01-27 15:00'));
    expect([...keychain.items.values()]).toMatchObject([
      { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    ]);
  });

  test('a run before the first unlock signs nobody out, and the next one catches up', async () => {
    await starOnTheWeb();
    keychain.lock = 'restarted';
    await runInBackground();
    expect([mockApp.select(watch.selectSyncStatus).problem, phone.armed()]).toEqual([
      'keychain',
      [],
    ]);
    keychain.lock = 'locked';
    await runInBackground();
    expect(mockApp.stars()).toEqual([ID]);
  });

  test('an offline run reports failure, and a later one sends the sign-out that waited', async () => {
    const signedIn = tokens();
    mockApp.isOffline = true;
    await mockApp.dispatch(watch.signOut());
    expect([await runInBackground(), tokens()]).toEqual([BackgroundTaskResult.Failed, signedIn]);
    mockApp.isOffline = false;
    const requests = mockApp.recordRequests();
    await runInBackground();
    expect(requests.map(({ route }) => route)).toContain('POST /auth/sign-out');
    expect(tokens()).toEqual([]);
  });

  test('a renewed token that the keychain refuses leaves the earlier one in place', async () => {
    const earlier = tokens();
    await server.letADayPass();
    keychain.failingWrites = 1;
    await runInBackground();
    expect(tokens()).toEqual(earlier);
    await runInBackground();
    expect(tokens()).toEqual([expect.not.stringContaining(earlier[0])]);
  });
});
