import { makeListing } from '@aptcal/core/testing';
import fc from 'fast-check';
import { memoryStorage, openTestStore } from '../../../test/testStore';
import { starredListingsArrived, starredListingsDropped } from '../content/starredSlice';
import { retryStorage, selectIsStorageUnreadable } from './storageSlice';

const KEY = 'aptcal.starred';
const PATCH = `${KEY}.patch`;

const listing = (number, name = 'first') => makeListing({ id: `applyhome-${number}`, name });
const arrival = (...listings) => starredListingsArrived({ listings });
const namesIn = (store) =>
  Object.fromEntries(
    Object.entries(store.getState().starred.listings).map(([id, one]) => [id, one.complex.name]),
  );

async function open(files) {
  const { store } = await openTestStore({ files });
  async function save(action) {
    store.dispatch(action);
    await store.dispatch((dispatch, getState, { storage }) => storage.flush());
  }
  return { store, save };
}

const afterRestart = async (files) => namesIn((await open(files)).store);

async function withFortyStars() {
  const files = memoryStorage();
  const app = await open(files);
  await app.save(arrival(...Array.from({ length: 40 }, (_, number) => listing(number))));
  return { files, ...app };
}

test('one more star writes that star alone, also after a restart', async () => {
  const { files } = await withFortyStars();
  const base = files.texts.get(KEY);
  const { save } = await open(files);
  await save(arrival(listing(40)));
  await save(starredListingsDropped(['applyhome-3']));
  expect(files.texts.get(KEY)).toBe(base);
  expect(files.texts.get(PATCH).length).toBeLessThan(base.length / 20);
  const names = await afterRestart(files);
  expect([names['applyhome-40'], names['applyhome-3']]).toEqual(['first', undefined]);
  expect(Object.keys(names)).toHaveLength(40);
});

test('a base and its patch, as they are stored, open whole', async () => {
  const stored = (notes, ...listings) =>
    JSON.stringify({
      version: 2,
      stamp: 'a',
      ...notes,
      state: {
        listings: Object.fromEntries(listings.map((one) => [one.complex.id, one])),
        lastSeen: {},
        lastTold: {},
        etags: {},
      },
    });
  const files = memoryStorage([
    [KEY, stored({}, listing(1), listing(2), listing(3))],
    [PATCH, stored({ removed: { listings: ['applyhome-1'] } }, listing(2, 'second'))],
  ]);
  expect(await afterRestart(files)).toEqual({ 'applyhome-2': 'second', 'applyhome-3': 'first' });
});

test('a damaged patch is restored from the copy, and two damaged patches block the slice', async () => {
  const { files, store, save } = await withFortyStars();
  await save(arrival(listing(40)));
  const damaged = (...keys) => memoryStorage([...files.texts, ...keys.map((key) => [key, '{'])]);
  expect(await afterRestart(damaged(PATCH))).toEqual(namesIn(store));
  const blocked = await open(damaged(PATCH, `${KEY}.copy.patch`));
  expect(selectIsStorageUnreadable(blocked.store.getState())).toBe(true);
});

test('a change is saved after another tab has replaced the base', async () => {
  const { files, store, save } = await withFortyStars();
  const other = await open(files);
  await other.save(arrival(...Array.from({ length: 30 }, (_, at) => listing(at, 'other'))));
  await save(arrival(listing(40)));
  expect(await afterRestart(files)).toEqual(namesIn(store));
});

test('a save that is cut short at any write leaves the old state or the new, and a retry ends it', async () => {
  const step = fc.record({
    numbers: fc.uniqueArray(fc.nat(60), { minLength: 1, maxLength: 16, size: 'max' }),
    isDropped: fc.boolean(),
    writesLeft: fc.nat(5),
    isTorn: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 5 }), async (steps) => {
    const { files } = await withFortyStars();
    let fault;
    async function write(key, text) {
      if (!key.startsWith(KEY) || !fault || fault.writesLeft-- > 0) return files.write(key, text);
      if (fault.isTorn) await files.write(key, text.slice(0, 20));
      throw new Error('Full');
    }
    const { store, save } = await open({ ...files, write });
    for (const [index, { numbers, isDropped, ...failure }] of steps.entries()) {
      const before = namesIn(store);
      fault = failure;
      await save(
        isDropped
          ? starredListingsDropped(numbers.map((number) => `applyhome-${number}`))
          : arrival(...numbers.map((number) => listing(number, `step ${index}`))),
      );
      const opened = await afterRestart(memoryStorage(files.texts));
      expect([before, namesIn(store)]).toContainEqual(opened);
      fault = null;
      await store.dispatch(retryStorage());
      expect(await afterRestart(memoryStorage(files.texts))).toEqual(namesIn(store));
    }
  });
  await fc.assert(property, { seed: 20270110, numRuns: 20 });
});
