// Each file in saved/ is one invented device as a released format stored it. The files never
// change: a new format must migrate them.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { kstIso } from '@aptcal/core';
import { at, makeProfile } from '@aptcal/core/testing';
import { reconcileAlerts } from '../src/store/alerts';
import { selectTimelines, selectLastSeen } from '../src/store/content';
import { selectDetails, selectScoreChoices } from '../src/store/details';
import { selectIsStorageUnreadable } from '../src/store/persistence/storageSlice';
import { selectFilters, selectProgress, selectSettings } from '../src/store/preferences';
import { selectProfile } from '../src/store/profile';
import { selectOutbox, selectWatchItems } from '../src/store/watch';
import { createTestNotifier } from './alerts/testNotifier';
import { memoryStorage, openTestStore } from './testStore';

const ID = 'applyhome-1';
const NOW = at('2027-01-06 08:00');
const FILES = readdirSync(path.join(__dirname, 'saved')).sort((a, b) => parseInt(a) - parseInt(b));

const holding = (saved) =>
  memoryStorage(Object.entries(saved).map(([key, value]) => [key, JSON.stringify(value)]));

async function openSaved(file) {
  const saved = require(`./saved/${file}`);
  const notifier = createTestNotifier(NOW);
  const { store } = await openTestStore({
    rows: holding(saved.rows),
    files: holding(saved.files),
    now: () => NOW,
    notifier,
  });
  return { saved, store, notifier };
}

test.each(FILES)('a device saved as %s opens whole, with the same alerts', async (file) => {
  const { store, notifier } = await openSaved(file);
  const state = store.getState();
  expect(selectIsStorageUnreadable(state)).toBe(false);
  expect(selectWatchItems(state)).toMatchObject([
    { complexId: ID, enabledEvents: ['appEnd', 'winner', 'contractStart'] },
  ]);
  expect(selectOutbox(state)).toHaveLength(2);
  expect(selectSettings(state)).toMatchObject({
    dayBeforeOn: false,
    language: 'en',
    isOnboarded: true,
  });
  expect(selectFilters(state)).toMatchObject({ regions: ['서울'], eligibleOnly: true });
  expect(selectProgress(state, ID)).toMatchObject({
    status: 'applied',
    appointments: [{ kind: 'contract' }],
  });
  expect(selectProfile(state)).toEqual(makeProfile());
  expect(selectScoreChoices(state, ID)).toEqual({ residence: 1 });
  expect(selectTimelines(state)).toHaveLength(1);
  expect(Object.keys(selectLastSeen(state))).toEqual([ID]);
  expect(JSON.stringify(selectDetails(state, ID))).toContain('주민등록표 등본');

  await store.dispatch(reconcileAlerts());
  expect((await notifier.list()).map((alert) => kstIso(alert.at).slice(5, 16)).sort()).toEqual([
    '01-12T00:00',
    '01-12T08:00',
    '01-25T09:00',
    '01-26T09:00',
    '01-26T10:00',
    '01-26T16:00',
  ]);
});

test('the newest file holds every stored slice, as it is stored today', async () => {
  const { saved, store } = await openSaved(FILES.at(-1));
  const stored = Object.entries(store.getState()).filter(([, slice]) => slice._persist);
  const all = { ...saved.rows, ...saved.files };
  expect(Object.keys(all).sort()).toEqual(stored.map(([name]) => `aptcal.${name}`).sort());
  for (const [name, slice] of stored) expect(slice).toMatchObject(all[`aptcal.${name}`].state);
});
