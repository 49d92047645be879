import { MAX_STARS, WATCH_EVENTS } from '@aptcal/core';
import { at, makeListing, rankedPeriods } from '@aptcal/core/testing';
import { openDevice } from '../../../test/accounts/device';
import { createStandIn } from '../../../test/accounts/standIn';
import { contentRoutes, memoryStorage } from '../../../test/testStore';
import { refreshInBackground } from '../alerts';
import { appWoke, complexMerged } from '../events';
import { progressChanged, selectSettings } from '../preferences';
import * as watch from '.';

const ANNA = '010-1111-2222';
const [A, B, C] = ['manual-a', 'manual-b', 'manual-c'];

let server;
let phone;
beforeEach(async () => {
  server = createStandIn();
  phone = await openDevice(server, { now: () => at('2027-01-06 12:00') });
});

const signedInAs = async (number) => (await openDevice(server)).signIn(number);
const starsOnServer = async (number) => (await signedInAs(number)).stars();
const settled = () => new Promise((resolve) => setTimeout(resolve));

describe('stars', () => {
  test('a guest’s star has every alert on, survives a restart and calls nobody', async () => {
    const requests = phone.recordRequests();
    phone.star(A, A);
    await settled();
    expect((await phone.restart()).select(watch.selectWatchItems)).toEqual([
      {
        id: expect.stringMatching(/^[\w-]{21}$/),
        complexId: A,
        userId: null,
        enabledEvents: WATCH_EVENTS,
        createdAt: '2027-01-06T12:00:00+09:00',
        source: 'app',
      },
    ]);
    expect(requests).toEqual([]);
  });

  test('undo brings back the same star, also on the server', async () => {
    await phone.signIn(ANNA);
    phone.star(A);
    phone.dispatch(watch.setEnabledEvents({ complexId: A, enabledEvents: ['winner'] }));
    const removed = phone.select(watch.selectWatchItem, A);
    phone.dispatch(watch.unstarComplex(A));
    await phone.sync();
    phone.dispatch(watch.restoreStar(removed));
    await phone.sync();
    expect((await signedInAs(ANNA)).select(watch.selectWatchItems)).toEqual([removed]);
  });

  test('what has not changed keeps its identity', async () => {
    await phone.signIn(ANNA);
    phone.star(A, B);
    const before = phone.select(watch.selectWatchItems);
    await phone.sync();
    expect(phone.select(watch.selectWatchItems)).toBe(before);
    phone.dispatch(watch.setEnabledEvents({ complexId: B, enabledEvents: [] }));
    await phone.sync();
    expect(phone.select(watch.selectWatchItem, A)).toBe(before[0]);
  });

  test('a merged complex takes its star along, on every device', async () => {
    await phone.signIn(ANNA);
    phone.star(A);
    phone.dispatch(complexMerged({ from: A, to: B }));
    await phone.sync();
    expect([phone.stars(), await starsOnServer(ANNA)]).toEqual([[B], [B]]);
  });

  test('a full list refuses a star, and a merge that overfills it loses none', async () => {
    const other = await signedInAs(ANNA);
    other.star(A);
    await other.sync();
    phone.star(...Array.from({ length: MAX_STARS }, (_, serial) => `manual-${serial}`));
    expect(phone.star(B)).toEqual([false]);

    await phone.signIn(ANNA);
    expect(phone.stars()).toHaveLength(MAX_STARS + 1);
    expect(phone.select(watch.selectSyncStatus).problem).toBe('tooManyStars');
    phone.dispatch(watch.unstarComplex('manual-0'));
    await phone.sync();
    expect(await starsOnServer(ANNA)).toEqual(phone.stars());
  });
});

describe('sync', () => {
  test('an offline star waits through a restart, and goes on reconnecting', async () => {
    await phone.signIn(ANNA);
    phone.isOffline = true;
    phone.star(A);
    await phone.sync();
    expect(phone.select(watch.selectSyncStatus)).toEqual({ isSyncing: false, problem: 'network' });
    await phone.restart();
    phone.isOffline = false;
    phone.dispatch(appWoke('reconnect'));
    await settled();
    expect(await starsOnServer(ANNA)).toEqual([A]);
    expect(phone.select(selectSettings).lastSyncAt).toBe('2027-01-06T12:00:00+09:00');
  });

  test('a background run gives a web star its alerts, though nobody opens it', async () => {
    const listing = makeListing({ id: A, periods: rankedPeriods('2027-01-11') });
    Object.assign(server.routes, contentRoutes([listing]));
    const armed = new Map();
    const notifier = {
      prepare: async () => {},
      permission: async () => ({ status: 'granted', blockedChannels: [] }),
      list: async () => [...armed.values()],
      schedule: async (notification) => void armed.set(notification.id, notification),
      cancel: async (id) => void armed.delete(id),
    };
    phone = await openDevice(server, { notifier, now: () => at('2027-01-06 12:00') });
    await phone.signIn(ANNA);
    const web = await openDevice(server, { starSource: 'web' });
    web.star(A);
    await web.signIn(ANNA);

    await (await phone.restart()).dispatch(refreshInBackground());
    expect(phone.select(watch.selectWatchItem, A).source).toBe('web');
    expect([...armed.values()].map((alert) => alert.at)).toContain(at('2027-01-11 16:30'));
  });

  test('with nothing to send it only reads, and calls made together share one read', async () => {
    await phone.signIn(ANNA);
    const requests = phone.recordRequests();
    await Promise.all([phone.sync(), phone.sync(), phone.sync()]);
    expect(requests.map(({ route }) => route)).toEqual(['GET /watch']);
  });

  test('it carries no progress, and the token is in no stored row', async () => {
    const requests = phone.recordRequests();
    phone.dispatch(progressChanged({ complexId: A, status: 'won' }));
    phone.star(A);
    await phone.signIn(ANNA);
    const { request } = requests.find(({ route }) => route === 'PUT /watch');
    expect(request.data).not.toContain('"won"');
    expect([...phone.rows.texts.values()].join()).not.toContain(phone.tokenVault.token);
  });

  test('it does nothing while storage is unreadable, and keeps the token', async () => {
    await phone.signIn(ANNA);
    const requests = phone.recordRequests();
    await phone.restart({ ...phone.rows, read: () => Promise.reject(new Error('Locked')) });
    phone.dispatch(appWoke('start'));
    await phone.sync();
    expect(requests).toEqual([]);
    expect(phone.tokenVault.token).not.toBeNull();
  });

  test('a device whose storage fell behind loses no new star', async () => {
    await phone.signIn(ANNA);
    const older = memoryStorage(phone.rows.texts);
    phone.star(A, B);
    await phone.sync();
    (await phone.restart(older)).star(C);
    await phone.sync();
    expect(await starsOnServer(ANNA)).toEqual([A, B, C]);
  });

  test('a locked keychain delays it, and signs nobody out', async () => {
    await phone.signIn(ANNA);
    phone.tokenVault.read = () => Promise.reject(new Error('Locked'));
    await phone.sync();
    expect(phone.select(watch.selectSyncStatus).problem).toBe('keychain');
    expect(phone.select(watch.selectUserId)).not.toBeNull();
  });

  test('a reply that is not a list leaves the stars alone', async () => {
    phone.star(A);
    await phone.signIn(ANNA);
    phone.intercept = () => ({ data: '<html>Sign in to the Wi-Fi</html>' });
    await phone.sync();
    expect([phone.stars(), phone.select(watch.selectSyncStatus).problem]).toEqual([[A], 'server']);
  });
});
