import { runInThisContext } from 'node:vm';
import { refreshInBackground } from '../../src/store/alerts';
import { appWoke } from '../../src/store/events';
import { settingsChanged } from '../../src/store/preferences';
import { requestCode, signIn, starComplex, syncWatchlist } from '../../src/store/watch';
import { memoryKeychain, newNumber, openDevice } from '../accounts/device';
import { createStandIn } from '../accounts/standIn';
import { contentRoutes, memoryStorage, openTestStore } from '../testStore';
import { createTestNotifier } from './testNotifier';

/** Jest gives a test a copy of `process`, and only the real one moves the device's zone. */
export function setDeviceZone(zone) {
  const { env } = runInThisContext('process');
  if (zone === undefined) delete env.TZ;
  else env.TZ = zone;
}

/**
 * The app's real store on a device whose time is `clock.now`, with a backend that serves `listings`.
 * Each method resolves once the app has done all that follows from it.
 */
export async function installApp(clock, listings, overrides) {
  const routes = contentRoutes(listings);
  const device = {
    rows: memoryStorage(),
    files: memoryStorage(),
    tokenVault: memoryKeychain(),
    routes,
    ...overrides,
  };

  async function launch() {
    await app.quit();
    app.store = (await openTestStore({ now: () => clock.now, ...device })).store;
  }

  const app = {
    ...device,
    select: (selector, ...args) => selector(app.store.getState(), ...args),
    async dispatch(action) {
      const result = await app.store.dispatch(action);
      // Everything that follows is a chain of promises, so it is done by the next turn of the loop.
      await new Promise(setImmediate);
      return result;
    },
    async coldStart() {
      await launch();
      await app.dispatch(appWoke('start'));
    },
    foreground: () => app.dispatch(appWoke('foreground')),
    async runInBackground() {
      await launch();
      return app.dispatch(refreshInBackground());
    },
    quit: () => app.store?.dispatch((dispatch, getState, { storage }) => storage.flush()),
    star: (id) => app.dispatch(starComplex(id)),
    /** Starts again with all of `listings` starred, which is far quicker than a tap on each. */
    async starAll() {
      await app.star(listings[0].complex.id);
      await app.quit();
      const stored = JSON.parse(device.rows.texts.get('aptcal.watch'));
      const [star] = stored.state.items;
      stored.state.items = listings.map(({ complex: { id } }) => ({ ...star, id, complexId: id }));
      device.rows.texts.set('aptcal.watch', JSON.stringify(stored));
      await app.coldStart();
    },
  };
  await app.coldStart();
  await app.dispatch(settingsChanged({ language: 'en', isOnboarded: true }));
  return app;
}

/** Signs the app in, and resolves to another device of the same account. */
export async function withSecondDevice(app) {
  const server = createStandIn();
  const phone = newNumber();
  const other = await (await openDevice(server, { notifier: createTestNotifier(0) })).signIn(phone);
  Object.assign(app.routes, server.routes);
  await app.dispatch(requestCode(phone));
  await app.dispatch(signIn({ phone, code: server.lastCode() }));
  await app.dispatch(syncWatchlist());
  await other.sync();
  return other;
}
