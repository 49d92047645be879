import { at, makeListing, rankedPeriods, NO_ACCOUNT, makeProfile } from '@aptcal/core/testing';
import { contentRoutes, memoryStorage, openTestStore } from '../../../test/testStore';
import { refreshContent } from '../content';
import { appWoke } from '../events';
import { abandonUnreadableStorage, selectIsStorageUnreadable } from '../persistence/storageSlice';
import { filtersChanged } from '../preferences';
import {
  answersTyped,
  deleteProfile,
  profileSaved,
  rentalMaybesFolded,
  selectProfile,
  selectVisibleTimelines,
} from '.';
import { answersLeft, selectAnswers } from './answers';

const BIRTH_DATE = makeProfile().birthDate;
const save = (store, fields) => store.dispatch(profileSaved({ profile: makeProfile(fields) }));
const flush = (store) => store.dispatch((dispatch, getState, { storage }) => storage.flush());
const everythingIn = ({ texts }) => [...texts.values()].join();
const withSweep = (options) =>
  openTestStore({ documents: { sweepPickedCopies: jest.fn(async () => {}) }, ...options });

describe('storage', () => {
  test('the profile survives a restart, in private rows only, and a draft is not stored', async () => {
    const { store, services } = await withSweep();
    save(store);
    store.dispatch(answersTyped({ birthDate: '1970.1.1' }));
    await flush(store);
    expect(everythingIn(services.files)).not.toContain(BIRTH_DATE);
    const { store: again } = await withSweep({ rows: services.rows });
    expect(selectProfile(again.getState())).toEqual(makeProfile());
    expect(selectAnswers(again.getState()).birthDate).toBe('1991.10.17');
  });

  test("deleting leaves no copy, and the picker's copies are swept then and at each start", async () => {
    const { store, services } = await withSweep();
    store.dispatch(appWoke('start'));
    save(store);
    await flush(store);
    expect(everythingIn(services.rows)).toContain(BIRTH_DATE);
    await store.dispatch(deleteProfile());
    expect(everythingIn(services.rows)).not.toContain(BIRTH_DATE);
    expect(selectAnswers(store.getState())).toEqual({});
    expect(services.documents.sweepPickedCopies).toHaveBeenCalledTimes(2);
  });

  test.each([false, true])(
    'deleting wipes rows that could not be read (set aside: %s)',
    async (isSetAside) => {
      const damaged = `{"birthDate":"${BIRTH_DATE}`;
      const rows = memoryStorage(
        ['aptcal.profile', 'aptcal.profile.copy'].map((key) => [key, damaged]),
      );
      const { store } = await withSweep({ rows });
      if (isSetAside) await store.dispatch(abandonUnreadableStorage());
      expect(everythingIn(rows)).toContain(BIRTH_DATE);
      await store.dispatch(deleteProfile());
      expect(everythingIn(rows)).not.toContain(BIRTH_DATE);
      expect(selectIsStorageUnreadable(store.getState())).toBe(false);
    },
  );

  test('a deletion that cannot be written is not reported as done', async () => {
    const { store, services } = await withSweep();
    save(store);
    await flush(store);
    services.rows.write = () => Promise.reject(new Error('Disk full'));
    await expect(store.dispatch(deleteProfile())).rejects.toThrow('Disk full');
  });
});

test('the visible timelines are worked out again only when a window closes or the profile changes', async () => {
  const listings = [
    makeListing({ id: 'applyhome-1' }),
    makeListing({ id: 'applyhome-2', periods: rankedPeriods('2027-01-11') }),
    makeListing({
      id: 'lh-3',
      offer: 'publicRental',
      periods: [{ stage: 'priority1', from: '2027-01-20' }],
    }),
  ];
  const { store } = await openTestStore({
    routes: contentRoutes(listings),
    now: () => at('2027-01-07 09:00'),
  });
  await store.dispatch(refreshContent());
  const visibleAt = (time) => selectVisibleTimelines(store.getState(), at(`2027-01-07 ${time}`));
  store.dispatch(filtersChanged({ eligibleOnly: true }));
  expect(visibleAt('09:00')).toHaveLength(3);

  save(store);
  const morning = visibleAt('09:00');
  expect(morning).toHaveLength(2);
  store.dispatch(answersTyped({ dependants: '4' }));
  expect(visibleAt('17:29')).toBe(morning);
  expect(visibleAt('17:30')).toHaveLength(1);
  expect(visibleAt('17:30')[0]).toBe(morning[1]);

  save(store, NO_ACCOUNT);
  expect(visibleAt('17:30')).toEqual([]);
  store.dispatch(filtersChanged({ showMaybes: true }));
  expect(visibleAt('17:30').map(({ complex }) => complex.id)).toEqual(['lh-3']);
});

test('with only rental types chosen, the maybes start unfolded', async () => {
  const periods = [{ stage: 'priority1', from: '2027-01-20' }];
  const rental = makeListing({ offer: 'publicRental', housingType: 'happyHousing', periods });
  const { store } = await openTestStore({ routes: contentRoutes([rental]) });
  await store.dispatch(refreshContent());
  save(store);
  const countWith = (housingTypes) => {
    store.dispatch(filtersChanged({ eligibleOnly: true, housingTypes }));
    return selectVisibleTimelines(store.getState(), at('2027-01-07 09:00')).length;
  };
  expect([[], ['happyHousing', 'privateApt'], ['happyHousing']].map(countWith)).toEqual([0, 0, 1]);
  store.dispatch(rentalMaybesFolded(true));
  expect(countWith(['happyHousing'])).toBe(0);
});

test('after leaving, the fields show what the verdicts use', async () => {
  const { store } = await openTestStore();
  const leaveWith = (typed) => {
    store.dispatch(answersTyped(typed));
    const outcome = store.dispatch(answersLeft());
    const state = store.getState();
    return [outcome, selectAnswers(state).dependants, selectProfile(state)?.dependants];
  };
  expect(leaveWith({ dependants: '5' })).toEqual([null, '5', undefined]);
  save(store);
  expect(leaveWith({ dependants: '2' })).toEqual([null, '2', 2]);
  expect(leaveWith({ dependants: '4' })).toEqual(['saved', '4', 4]);
  expect(leaveWith({ dependants: '둘' })).toEqual(['dropped', '4', 4]);
});
