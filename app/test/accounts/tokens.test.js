// The token's whole life, against the real routes.
import { createAccountApi } from '../../src/services/account/accountApi';
import { appWoke } from '../../src/store/events';
import { retryWhileFailing } from '../../src/store/retries';
import * as watch from '../../src/store/watch';
import { backendAnswering, contentRoutes, memoryStorage } from '../testStore';
import { newNumber, openDevice } from './device';
import { startRealRoutes } from './realRoutes';

let server, number, phone;
beforeAll(async () => {
  server = await startRealRoutes();
  Object.assign(server.routes, contentRoutes([]));
});
afterAll(() => server.stop());
beforeEach(async () => {
  number = newNumber();
  phone = await (await openDevice(server)).signIn(number);
});

const isAlive = (token) =>
  createAccountApi(backendAnswering(server.routes))
    .readList({ token })
    .then(Boolean, ({ status }) => status !== 401);

const until = (isDone) =>
  new Promise((resolve) => {
    const stop = phone.store.subscribe(() => isDone() && resolve(stop()));
  });

test('signing out ends this device’s token, and no other’s', async () => {
  const tablet = await (await openDevice(server)).signIn(number);
  const { token } = phone.tokenVault;
  await phone.dispatch(watch.signOut());
  expect([await isAlive(token), await isAlive(tablet.tokenVault.token)]).toEqual([false, true]);
  expect([phone.tokenVault.token, phone.signOutVault.token]).toEqual([null, null]);
});

test('offline, it waits in the keychain alone, through a restart and a new sign-in', async () => {
  const { token } = phone.tokenVault;
  phone.intercept = (route, send) =>
    route === 'POST /auth/sign-out' ? Promise.reject(new Error('Offline')) : send();
  await phone.dispatch(watch.signOut());
  expect([phone.select(watch.selectUserId), await isAlive(token)]).toEqual([null, true]);
  expect([...phone.rows.texts.values()].join()).not.toContain(token);

  await (await phone.restart()).signIn(number);
  phone.intercept = null;
  phone.dispatch(appWoke('reconnect'));
  await until(() => !phone.select(watch.selectIsSignOutWaiting));
  expect([await isAlive(token), await isAlive(phone.tokenVault.token)]).toEqual([false, true]);
  expect(phone.signOutVault.token).toBeNull();
});

test('a Wi-Fi sign-in page passes for neither a sign-out nor a deletion', async () => {
  const { token } = phone.tokenVault;
  phone.intercept = () => ({ data: '<html>Sign in to the Wi-Fi</html>' });
  await expect(phone.dispatch(watch.deleteAccount())).rejects.toMatchObject({ kind: 'malformed' });
  await phone.dispatch(watch.signOut());
  expect(phone.signOutVault.token).toBe(token);
});

test('a token that outlives an uninstall is signed out, and never used', async () => {
  const { token } = phone.tokenVault;
  const requests = phone.recordRequests();
  await phone.restart(memoryStorage());
  phone.dispatch(appWoke('start'));
  while (phone.tokenVault.token) await new Promise(setImmediate);
  await phone.sync();
  expect(await isAlive(token)).toBe(false);
  expect(requests.map(({ route }) => route)).not.toContain('GET /watch');
});

test('a token renews itself, and signing out ends the earlier one too', async () => {
  const first = phone.tokenVault.token;
  await server.letADayPass();
  await phone.sync();
  const second = phone.tokenVault.token;
  expect([second === first, await isAlive(second)]).toEqual([false, true]);
  await phone.dispatch(watch.signOut());
  expect([await isAlive(first), await isAlive(second)]).toEqual([false, false]);
});

test('a renewal that arrives after a sign-out is dropped', async () => {
  await server.letADayPass();
  phone.intercept = async (route, send) => {
    phone.intercept = null;
    const reply = await send();
    expect(reply.headers['x-renewed-token']).toBeDefined();
    await phone.dispatch(watch.signOut());
    return reply;
  };
  await phone.sync();
  expect(phone.tokenVault.token).toBeNull();
  expect.assertions(2);
});

test.each([
  ['a sync', 'PUT /watch', () => (phone.star('manual-a'), phone.sync())],
  ['a sign-out', 'POST /auth/sign-out', () => phone.dispatch(watch.signOut())],
])('%s that fails once is tried again within seconds, unasked', async (name, failing, act) => {
  const stop = retryWhileFailing(phone.store);
  const retried = new Promise((resolve) => {
    let failedAt;
    phone.intercept = async (route, send) => {
      if (route !== failing) return send();
      if (!failedAt) return ((failedAt = Date.now()), { status: 503 });
      const reply = await send();
      resolve({ status: reply.status, waited: Date.now() - failedAt });
      return reply;
    };
  });
  await act();
  const { status, waited } = await retried;
  stop();
  await phone.sync();
  expect(status).toBeLessThan(300);
  expect(waited).toBeGreaterThan(1000);
  expect(phone.select(watch.selectOutbox)).toEqual([]);
});

test('a star reads the list with a 304, and another device’s change still arrives', async () => {
  const statuses = [];
  phone.intercept = async (route, send) => {
    const reply = await send();
    if (route.endsWith('/watch')) statuses.push(reply.status);
    return reply;
  };
  phone.star('manual-a');
  await phone.sync();
  expect(statuses).toEqual([304, 204]);
  const tablet = await openDevice(server);
  tablet.star('manual-b');
  await tablet.signIn(number);
  await phone.sync();
  expect(phone.stars()).toEqual(['manual-a', 'manual-b']);
});
