import * as v from 'valibot';
import { memoryStorage, openTestStore } from '../../../test/testStore';
import { selectWatchItems, starComplex } from '../watch';
import {
  abandonUnreadableStorage,
  retryStorage,
  selectHasUnsavedChanges,
  selectIsStorageUnreadable,
} from './storageSlice';
import { decode } from './storedFormat';

const KEY = 'aptcal.watch';
const starsIn = (store) => selectWatchItems(store.getState()).map(({ complexId }) => complexId);
const isUnreadable = (store) => selectIsStorageUnreadable(store.getState());
const flush = (store) => store.dispatch((dispatch, getState, { storage }) => storage.flush());

async function star(store, complexId) {
  await store.dispatch(starComplex(complexId));
  await flush(store);
}

async function rowsWithAStar() {
  const { store, services } = await openTestStore();
  await star(store, 'applyhome-1');
  return services.rows;
}

const starsAfterRestart = async (rows) => starsIn((await openTestStore({ rows })).store);

test('a load that takes a minute is waited for', async () => {
  const rows = await rowsWithAStar();
  jest.useFakeTimers();
  const read = (key) => new Promise((resolve) => setTimeout(() => resolve(rows.read(key)), 60_000));
  const opening = starsAfterRestart({ ...rows, read });
  await jest.advanceTimersByTimeAsync(180_000);
  jest.useRealTimers();
  expect(await opening).toEqual(['applyhome-1']);
});

test.each([
  ['cut short', (rows) => rows.texts.set(KEY, rows.texts.get(KEY).slice(0, 40))],
  ['of the wrong shape', (rows) => rows.texts.set(KEY, '{"version":1,"state":[]}')],
  ['gone', (rows) => rows.texts.delete(KEY)],
])('a row that is %s is restored from its copy', async (name, damage) => {
  const rows = await rowsWithAStar();
  damage(rows);
  const { store } = await openTestStore({ rows });
  await star(store, 'applyhome-2');
  expect((await starsAfterRestart(rows)).sort()).toEqual(['applyhome-1', 'applyhome-2']);
});

test('a row that cannot be read is never written, and a retry brings it back', async () => {
  const rows = await rowsWithAStar();
  const before = rows.texts.get(KEY);
  let isFailing = true;
  const read = (key) => (isFailing ? Promise.reject(new Error('I/O')) : rows.read(key));
  const { store } = await openTestStore({ rows: { ...rows, read } });
  expect(isUnreadable(store)).toBe(true);
  await star(store, 'applyhome-2');
  expect(rows.texts.get(KEY)).toBe(before);

  isFailing = false;
  await store.dispatch(retryStorage());
  expect([isUnreadable(store), starsIn(store)]).toEqual([false, ['applyhome-1']]);
});

test("a newer release's row is left alone, while its copy is shown", async () => {
  const rows = await rowsWithAStar();
  const newer = '{"version":99,"state":{}}';
  rows.texts.set(KEY, newer);
  const { store } = await openTestStore({ rows });
  await flush(store);
  expect([isUnreadable(store), starsIn(store), rows.texts.get(KEY)]).toEqual([
    true,
    ['applyhome-1'],
    newer,
  ]);
});

test('with both copies damaged, the user can go on, and the damaged text is kept aside', async () => {
  const rows = memoryStorage([
    [KEY, '{'],
    [`${KEY}.copy`, '{'],
  ]);
  const { store } = await openTestStore({ rows });
  await star(store, 'applyhome-2');
  await store.dispatch(abandonUnreadableStorage());
  expect([isUnreadable(store), rows.texts.get(`${KEY}.unreadable`)]).toEqual([false, '{']);
  expect(await starsAfterRestart(rows)).toEqual(['applyhome-2']);
});

test('full storage is reported, and the change is saved once there is room', async () => {
  const rows = await rowsWithAStar();
  let isFull = true;
  const write = (key, text) => (isFull ? Promise.reject(new Error('Full')) : rows.write(key, text));
  const { store } = await openTestStore({ rows: { ...rows, write } });
  await star(store, 'applyhome-2');
  expect(selectHasUnsavedChanges(store.getState())).toBe(true);

  isFull = false;
  await store.dispatch(retryStorage());
  expect(selectHasUnsavedChanges(store.getState())).toBe(false);
  expect(await starsAfterRestart(rows)).toHaveLength(2);
});

test('saving leaves the state the very same, so that it redraws nothing', async () => {
  const { store } = await openTestStore();
  store.dispatch(starComplex('applyhome-1'));
  const { settings, filters, watch } = store.getState();
  await flush(store);
  for (const [name, slice] of Object.entries({ settings, filters, watch })) {
    expect(store.getState()[name]).toBe(slice);
  }
});

test('a damaged cache starts empty and blocks nothing', async () => {
  const { store } = await openTestStore({ files: memoryStorage([['aptcal.content', '{"vers']]) });
  expect([isUnreadable(store), store.getState().content.listings]).toEqual([false, []]);
});

test('migrations run in order from the stored version', () => {
  const step =
    (name) =>
    ({ steps }) => ({ steps: [...steps, name] });
  const format = {
    schema: v.object({ steps: v.array(v.string()) }),
    migrations: [step('to 2'), step('to 3')],
  };
  const stepsFrom = (version) =>
    decode(format, JSON.stringify({ version, state: { steps: [] } })).steps;
  expect([1, 2, 3].map(stepsFrom)).toEqual([['to 2', 'to 3'], ['to 3'], []]);
});
