import { MAX_STARS, WATCH_EVENTS } from '@aptcal/core';
import { at } from '@aptcal/core/testing';
import { openDevice } from '../../../test/accounts/device';
import { createStandIn } from '../../../test/accounts/standIn';
import { memoryStorage } from '../../../test/testStore';
import { appWoke, complexMerged } from '../events';
import { progressChanged, selectSettings } from '../preferences';
import * as watch from '.';

const [ANNA, BORA] = ['010-1111-2222', '010-3333-4444'];
const [A, B, C] = ['manual-a', 'manual-b', 'manual-c'];

let server;
let phone;
beforeEach(async () => {
  server = createStandIn();
  phone = await openDevice(server, { now: () => at('2027-01-06 12:00') });
});

const signedInAs = async (number) => (await openDevice(server)).signIn(number);
const starsOnServer = async (number) => (await signedInAs(number)).stars();
const star = (device, ...ids) => ids.map((id) => device.dispatch(watch.starComplex(id)));
const settled = () => new Promise((resolve) => setTimeout(resolve));

function recordRequests(device) {
  const requests = [];
  device.intercept = (route, send, request) => {
    requests.push({ route, request });
    return send();
  };
  return requests;
}

describe('stars', () => {
  test('a guest’s star has every alert on, survives a restart and calls nobody', async () => {
    const requests = recordRequests(phone);
    star(phone, A, A);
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
    star(phone, A);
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
    star(phone, A, B);
    const before = phone.select(watch.selectWatchItems);
    await phone.sync();
    expect(phone.select(watch.selectWatchItems)).toBe(before);
    phone.dispatch(watch.setEnabledEvents({ complexId: B, enabledEvents: [] }));
    await phone.sync();
    expect(phone.select(watch.selectWatchItem, A)).toBe(before[0]);
  });

  test('a merged complex takes its star along, on every device', async () => {
    await phone.signIn(ANNA);
    star(phone, A);
    phone.dispatch(complexMerged({ from: A, to: B }));
    await phone.sync();
    expect([phone.stars(), await starsOnServer(ANNA)]).toEqual([[B], [B]]);
  });

  test('a full list refuses a star, and a merge that overfills it loses none', async () => {
    const other = await signedInAs(ANNA);
    star(other, A);
    await other.sync();
    star(phone, ...Array.from({ length: MAX_STARS }, (_, serial) => `manual-${serial}`));
    expect(star(phone, B)).toEqual([false]);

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
    star(phone, A);
    await phone.sync();
    expect(phone.select(watch.selectSyncStatus)).toEqual({ isSyncing: false, problem: 'network' });
    await phone.restart();
    phone.isOffline = false;
    phone.dispatch(appWoke('reconnect'));
    await settled();
    expect(await starsOnServer(ANNA)).toEqual([A]);
    expect(phone.select(selectSettings).lastSyncAt).toBe('2027-01-06T12:00:00+09:00');
  });

  test('with nothing to send it only reads, and calls made together share one read', async () => {
    await phone.signIn(ANNA);
    const requests = recordRequests(phone);
    await Promise.all([phone.sync(), phone.sync(), phone.sync()]);
    expect(requests.map(({ route }) => route)).toEqual(['GET /watch']);
  });

  test('it carries no progress, and the token is in no stored row', async () => {
    const requests = recordRequests(phone);
    phone.dispatch(progressChanged({ complexId: A, status: 'won' }));
    star(phone, A);
    await phone.signIn(ANNA);
    const { request } = requests.find(({ route }) => route === 'PUT /watch');
    expect(request.data).not.toContain('"won"');
    expect([...phone.rows.texts.values()].join()).not.toContain(phone.tokenVault.token);
  });

  test('it does nothing while storage is unreadable, and keeps the token', async () => {
    await phone.signIn(ANNA);
    const requests = recordRequests(phone);
    await phone.restart({ ...phone.rows, read: () => Promise.reject(new Error('Locked')) });
    phone.dispatch(appWoke('start'));
    await phone.sync();
    expect(requests).toEqual([]);
    expect(phone.tokenVault.token).not.toBeNull();
  });

  test('a device whose storage fell behind loses no new star', async () => {
    await phone.signIn(ANNA);
    const older = memoryStorage(phone.rows.texts);
    star(phone, A, B);
    await phone.sync();
    star(await phone.restart(older), C);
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
    star(phone, A);
    await phone.signIn(ANNA);
    phone.intercept = () => ({ data: '<html>Sign in to the Wi-Fi</html>' });
    await phone.sync();
    expect([phone.stars(), phone.select(watch.selectSyncStatus).problem]).toEqual([[A], 'server']);
  });
});

describe('leaving an account', () => {
  beforeEach(async () => {
    star(phone, A, B);
    await phone.signIn(ANNA);
  });

  test('a 401 signs out, keeps the stars, and loses no change', async () => {
    phone.intercept = () => ({ status: 401 });
    star(phone, C);
    await phone.sync();
    expect((await phone.restart()).select(watch.selectIsSessionExpired)).toBe(true);
    expect([phone.stars(), phone.tokenVault.token]).toEqual([[A, B, C], null]);

    phone.dispatch(watch.unstarComplex(A));
    phone.intercept = null;
    await phone.signIn(ANNA);
    expect(await starsOnServer(ANNA)).toEqual([B, C]);
  });

  test('a second account gets only the guest’s stars, and cannot change the first’s', async () => {
    await phone.dispatch(watch.signOut());
    star(phone, C);
    await phone.signIn(BORA);
    expect(phone.stars()).toEqual([A, B, C]);
    expect(phone.select(watch.selectLeftoverStars)).toHaveLength(2);

    const removed = phone.select(watch.selectWatchItem, B);
    [A, B].forEach((id) => phone.dispatch(watch.unstarComplex(id)));
    phone.dispatch(watch.restoreStar(removed));
    await phone.sync();
    await phone.dispatch(watch.signOut());
    await phone.signIn(ANNA);
    expect([await starsOnServer(ANNA), await starsOnServer(BORA)]).toEqual([[A, B], [C]]);
  });

  test('a complex that both accounts star shows once, with the alerts of both', async () => {
    const other = await signedInAs(BORA);
    star(other, A);
    other.dispatch(watch.setEnabledEvents({ complexId: A, enabledEvents: [] }));
    await other.sync();
    await phone.dispatch(watch.signOut());
    await phone.signIn(BORA);
    expect(phone.stars()).toEqual([A, B]);
    expect(phone.select(watch.selectWatchItem, A).enabledEvents).toEqual(WATCH_EVENTS);
  });

  test('removing leftover stars from the device leaves their account’s list whole', async () => {
    await phone.dispatch(watch.signOut());
    star(phone, C);
    phone.dispatch(watch.leftoverStarsRemoved());
    expect(phone.stars()).toEqual([C]);
    expect((await phone.signIn(ANNA)).stars()).toEqual([A, B, C]);
  });

  test.each([
    ['list', (send) => send()],
    ['401', () => ({ status: 401 })],
  ])('a late %s for the first account does not reach the second', async (name, answer) => {
    phone.intercept = async (route, send) => {
      phone.intercept = null;
      await phone.dispatch(watch.signOut());
      await phone.dispatch(watch.signIn({ phone: BORA, code: server.lastCode() }));
      return answer(send);
    };
    await phone.sync();
    await phone.sync();
    expect(phone.select(watch.selectUserId)).not.toBeNull();
    expect([phone.stars(), await starsOnServer(BORA)]).toEqual([[A, B], []]);
  });

  test('deleting it signs out every device, and each keeps its stars', async () => {
    const tablet = await signedInAs(ANNA);
    expect(await phone.dispatch(watch.deleteAccount())).toBe(true);
    expect(await tablet.dispatch(watch.deleteAccount())).toBe(false);
    for (const device of [phone, tablet]) {
      expect([device.select(watch.selectUserId), device.tokenVault.token]).toEqual([null, null]);
      expect(device.stars()).toEqual([A, B]);
    }
    await phone.signIn(ANNA);
    expect(await starsOnServer(ANNA)).toEqual([]);
  });

  test('a token that outlives an uninstall is cleared, never used', async () => {
    const requests = recordRequests(phone);
    await phone.restart(memoryStorage());
    phone.dispatch(appWoke('start'));
    await phone.sync();
    expect([phone.tokenVault.token, requests]).toEqual([null, []]);
  });
});
