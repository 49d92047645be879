// Three real stores against the real routes. The model knows nothing of outboxes: each thing that
// a user did takes effect exactly once, when its device first gets a write through.
import { WATCH_EVENTS } from '@aptcal/core';
import fc from 'fast-check';
import { newNumber, openDevice } from '../../../test/accounts/device';
import { startRealRoutes } from '../../../test/accounts/realRoutes';
import { memoryStorage } from '../../../test/testStore';
import {
  selectOutbox,
  selectWatchItem,
  selectWatchItems,
  setEnabledEvents,
  signOut,
  starComplex,
  unstarComplex,
} from '.';

const complexIds = fc.constantFrom('manual-a', 'manual-b', 'manual-c');
const edits = fc.record({
  complexId: complexIds,
  // Null taps the star, and an event flips that switch.
  event: fc.option(fc.constantFrom(...WATCH_EVENTS), { freq: 2 }),
});
const steps = fc.record({
  who: fc.nat(2),
  offlineEdits: fc.array(edits, { maxLength: 3 }),
  then: fc.constantFrom(
    ...['stayOffline', 'restart', 'sync', 'loseRequest', 'loseReply', 'crashAfterWrite'],
    ...['editDuringWrite', 'beOvertaken', 'lendPhone'],
  ),
  extraEdit: edits,
});

let server;
beforeAll(async () => (server = await startRealRoutes()));
afterAll(() => server.stop());

function tap(device, { complexId, event }) {
  const star = device.select(selectWatchItem, complexId);
  if (!star) {
    device.dispatch(starComplex(complexId));
    device.unsent.push((model) => (model[complexId] = WATCH_EVENTS));
  } else if (!event) {
    device.dispatch(unstarComplex(complexId));
    device.unsent.push((model) => delete model[complexId]);
  } else {
    const isOn = !star.enabledEvents.includes(event);
    const flipped = (events) =>
      WATCH_EVENTS.filter((other) => (other === event ? isOn : events.includes(other)));
    device.dispatch(setEnabledEvents({ complexId, enabledEvents: flipped(star.enabledEvents) }));
    device.unsent.push((model) => (model[complexId] &&= flipped(model[complexId])));
  }
}

/** Goes online for one sync. `fault(write)` takes the place of its first write. */
async function connect(device, model, fault) {
  let pendingFault = fault;
  device.intercept = (route, send) => {
    if (route !== 'PUT /watch') return send();
    const carried = device.unsent.length;
    async function write() {
      const reply = await send();
      if (reply.status < 300) device.unsent.splice(0, carried).forEach((edit) => edit(model));
      return reply;
    }
    const act = pendingFault ?? write;
    pendingFault = null;
    return act(write);
  };
  device.isOffline = false;
  await device.sync();
  device.isOffline = true;
  await device.sync();
}

const lost = () => Promise.reject(new Error('Lost'));

const THEN = {
  stayOffline() {},
  restart: ({ device }) => device.restart(),
  sync: ({ device, model }) => connect(device, model),
  loseRequest: ({ device, model }) => connect(device, model, lost),
  loseReply: ({ device, model }) => connect(device, model, (write) => write().then(lost)),
  async crashAfterWrite({ device, model }) {
    let rows = device.rows;
    await connect(device, model, (write) => {
      rows = memoryStorage(rows.texts);
      return write();
    });
    await device.restart(rows);
  },
  editDuringWrite: ({ device, model, extraEdit }) =>
    connect(device, model, (write) => {
      tap(device, extraEdit);
      return write();
    }),
  beOvertaken: ({ device, neighbour, model, extraEdit }) =>
    connect(device, model, async (write) => {
      tap(neighbour, extraEdit);
      await connect(neighbour, model);
      return write();
    }),
  async lendPhone({ device, model, phone, friend }) {
    const stars = device.stars();
    await device.dispatch(signOut());
    Object.assign(device, { isOffline: false, intercept: null });
    await device.signIn(friend);
    expect(device.stars()).toEqual(stars);
    await device.dispatch(signOut());
    await signInWithoutSync(device, phone);
    await connect(device, model);
  },
};

async function signInWithoutSync(device, phone) {
  device.intercept = (route, send) => (route.includes('/auth/') ? send() : lost());
  await device.signIn(phone);
  device.isOffline = true;
}

test('three devices converge: no star is lost, no unstar returns, none reaches a friend', async () => {
  const guestStars = fc.array(fc.uniqueArray(complexIds), { minLength: 3, maxLength: 3 });
  const script = fc.array(steps, { minLength: 6, maxLength: 14 });

  const property = fc.asyncProperty(guestStars, script, async (starred, played) => {
    const [phone, friend] = [newNumber(), newNumber()];
    const model = {};
    const devices = [];
    for (const ids of starred) {
      const device = Object.assign(await openDevice(server), { unsent: [] });
      ids.forEach((complexId) => tap(device, { complexId }));
      await signInWithoutSync(device, phone);
      devices.push(device);
    }

    for (const { who, offlineEdits, then, extraEdit } of played) {
      const [device, neighbour] = [devices[who], devices[(who + 1) % 3]];
      offlineEdits.forEach((edit) => tap(device, edit));
      await device.sync();
      await THEN[then]({ device, neighbour, model, extraEdit, phone, friend });
    }
    for (const device of [...devices, ...devices]) await connect(device, model);

    const items = devices[0].select(selectWatchItems);
    expect(Object.fromEntries(items.map((star) => [star.complexId, star.enabledEvents]))).toEqual(
      model,
    );
    for (const device of devices) {
      expect(device.select(selectWatchItems)).toEqual(items);
      expect([device.select(selectOutbox), device.unsent]).toEqual([[], []]);
    }
    expect((await (await openDevice(server)).signIn(friend)).stars()).toEqual([]);
  });
  await fc.assert(property, { seed: 6, numRuns: 25 });
});
