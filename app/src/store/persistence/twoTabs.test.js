// Two stores on one set of rows. Neither hears of the other's write until both have saved.
import { openDevice } from '../../../test/accounts/device';
import { createStandIn } from '../../../test/accounts/standIn';
import { memoryKeychain, memoryStorage } from '../../../test/testStore';
import { createTurns } from '../../services/turns';
import { progressChanged, selectProgress, selectSettings, settingsChanged } from '../preferences';
import { selectOutbox, selectUserId, signOut, unstarComplex } from '../watch';
import { selectIsStorageUnreadable } from './storageSlice';

const NUMBER = '010-1111-2222';
const [A, B, C] = ['manual-a', 'manual-b', 'manual-c'];

let server, rows, first, second, listeners, openTab;
beforeEach(async () => {
  server = createStandIn();
  listeners = [];
  rows = { ...memoryStorage(), onChangedElsewhere: (listener) => listeners.push(listener) };
  const shared = { rows, tokenVault: memoryKeychain(), exclusively: createTurns() };
  openTab = () => openDevice(server, shared);
  [first, second] = [await openTab(), await openTab()];
});

const flush = (tab) => tab.dispatch((dispatch, getState, { storage }) => storage.flush());

/** Resolves to both tabs, and to one opened afterwards. */
async function settle() {
  await Promise.all([first, second].map(flush));
  await Promise.all([...rows.texts.keys()].flatMap((key) => listeners.map((hear) => hear(key))));
  return [first, second, await openTab()];
}

test('both tabs’ stars and unstars hold, and a complex starred in both shows once', async () => {
  first.star(A);
  await settle();
  first.star(B, C);
  second.dispatch(unstarComplex(A));
  second.star(C);
  for (const tab of await settle()) expect(tab.store.getState().watch.items).toHaveLength(2);
  expect([first.stars(), second.stars()]).toEqual([
    [B, C],
    [B, C],
  ]);
});

test('both reach the account, also when each tab syncs at once', async () => {
  await first.signIn(NUMBER);
  await settle();
  first.star(A);
  second.star(B);
  await Promise.all([first.sync(), second.sync()]);
  for (const tab of await settle())
    expect([tab.stars(), tab.select(selectOutbox)]).toEqual([[A, B], []]);
  expect((await (await openDevice(server)).signIn(NUMBER)).stars()).toEqual([A, B]);
});

test('a tab that has not heard of a sign-in or a sign-out follows it all the same', async () => {
  await first.signIn(NUMBER);
  second.star(A);
  await flush(second);
  await second.sync();
  await settle();
  await first.dispatch(signOut());
  second.dispatch(unstarComplex(A));
  await second.sync();
  for (const tab of await settle()) {
    expect([tab.select(selectUserId), tab.select(selectOutbox)]).toEqual([null, []]);
  }
  expect((await (await openDevice(server)).signIn(NUMBER)).stars()).toEqual([A]);
});

test('both tabs’ progress and settings hold, down to one complex’s appointments', async () => {
  const visit = (id) => [{ id, kind: 'contract', at: '2027-01-26T10:00:00+09:00' }];
  first.dispatch(progressChanged({ complexId: A, status: 'won', appointments: visit('one') }));
  first.dispatch(settingsChanged({ atEndOn: false }));
  second.dispatch(progressChanged({ complexId: A, appointments: visit('two') }));
  second.dispatch(progressChanged({ complexId: B, status: 'applied' }));
  second.dispatch(settingsChanged({ language: 'en' }));
  for (const tab of await settle()) {
    const { status, appointments } = tab.select(selectProgress, A);
    expect([status, ...appointments.map(({ id }) => id).sort()]).toEqual(['won', 'one', 'two']);
    expect(tab.select(selectProgress, B).status).toBe('applied');
    expect(tab.select(selectSettings)).toMatchObject({ atEndOn: false, language: 'en' });
  }
});

test('a row that a newer release wrote in another tab is not overwritten', async () => {
  await settle();
  const newer = '{"version":99,"state":{}}';
  rows.texts.set('aptcal.watch', newer);
  first.star(A);
  await flush(first);
  expect([rows.texts.get('aptcal.watch'), first.select(selectIsStorageUnreadable)]).toEqual([
    newer,
    true,
  ]);
});
