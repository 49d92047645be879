import {
  requestCode,
  selectWatchItems,
  signIn,
  starComplex,
  syncWatchlist,
} from '../../src/store/watch';
import { memoryKeychain, memoryStorage, openTestStore } from '../testStore';

let serial = 0;
export const newNumber = () => `010${20_000_000 + ++serial}`;

export { memoryKeychain };

/**
 * The real store, talking to `server`. Set `isOffline`, or `intercept(route, send, request)` to
 * stand between the two. `restart()` keeps only what was stored.
 */
export async function openDevice(server, overrides) {
  const routes = Object.fromEntries(
    Object.entries(server.routes).map(([route, answer]) => [
      route,
      (request) => {
        if (device.isOffline) throw new Error('Offline');
        const send = () => answer(request);
        return device.intercept ? device.intercept(route, send, request) : send();
      },
    ]),
  );

  const device = {
    rows: memoryStorage(),
    tokenVault: memoryKeychain(),
    signOutVault: memoryKeychain(),
    ...overrides,
    dispatch: (action) => device.store.dispatch(action),
    select: (selector, ...args) => selector(device.store.getState(), ...args),
    stars: () =>
      device
        .select(selectWatchItems)
        .map(({ complexId }) => complexId)
        .sort(),
    star: (...ids) => ids.map((id) => device.dispatch(starComplex(id))),
    recordRequests() {
      const requests = [];
      device.intercept = (route, send, request) => {
        requests.push({ route, request });
        return send();
      };
      return requests;
    },
    sync: () => device.dispatch(syncWatchlist()),
    async signIn(phone) {
      await device.dispatch(requestCode(phone));
      await device.dispatch(signIn({ phone, code: server.lastCode() }));
      await device.sync();
      return device;
    },
    async restart(rows = device.rows) {
      const { tokenVault, signOutVault } = device;
      Object.assign(
        device,
        { rows },
        await openTestStore({ routes, ...overrides, rows, tokenVault, signOutVault }),
      );
      return device;
    },
  };
  return device.restart();
}
