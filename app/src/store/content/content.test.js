import { makeListing, rankedPeriods } from '@aptcal/core/testing';
import { contentRoutes, memoryStorage, openTestStore } from '../../../test/testStore';
import { progressChanged, selectProgress } from '../preferences';
import { selectWatchItems, starComplex } from '../watch';
import {
  changeSeen,
  lookUpMonth,
  refreshContent,
  selectTimelines,
  selectTimeline,
  selectFreshness,
  selectLastSeen,
  selectLookupState,
  selectStarredTimelines,
} from './index';

const ID = 'applyhome-1';

async function starredDevice() {
  const listings = [makeListing(), makeListing({ id: 'applyhome-2' })];
  const routes = contentRoutes(listings);
  const { store, services } = await openTestStore({ routes });
  const refresh = () => store.dispatch(refreshContent());
  await refresh();
  await store.dispatch(starComplex(ID));
  await refresh();
  return {
    store,
    services,
    listings,
    routes,
    refresh,
    select: (selector, ...args) => selector(store.getState(), ...args),
  };
}

test('a refresh with nothing new gets only 304s and keeps every timeline', async () => {
  const { routes, refresh, select } = await starredDevice();
  const before = select(selectTimelines);
  const spies = Object.keys(routes).map((route) => jest.spyOn(routes, route));
  await refresh();
  expect(spies.flatMap(({ mock }) => mock.results.map(({ value }) => value.status))).toEqual([
    304, 304, 304, 304,
  ]);
  expect(select(selectTimelines)).toBe(before);
});

test.each([
  ['network', () => Promise.reject(new Error('Offline'))],
  ['refused', () => ({ status: 503 })],
  ['malformed', () => ({ data: '<html>Sign in to this Wi-Fi</html>' })],
  ['tooOld', () => ({ status: 426 })],
])(
  'a %s failure of one route keeps the cache whole, until the next refresh',
  async (problem, reply) => {
    const { listings, routes, refresh, select } = await starredDevice();
    const before = select(selectTimelines);
    const working = routes['GET /schedule'];
    listings.push(makeListing({ id: 'applyhome-3' }));
    routes['GET /schedule'] = reply;
    await refresh();
    expect(select(selectTimelines)).toBe(before);
    expect(select(selectFreshness).problem).toBe(problem);

    routes['GET /schedule'] = working;
    await refresh();
    expect([select(selectTimelines).length, select(selectFreshness).problem]).toEqual([3, null]);
  },
);

test("a star's schedule outlives the cache, and an empty reply", async () => {
  const { store, services, listings, refresh } = await starredDevice();
  listings.length = 0;
  await refresh();
  await store.dispatch((dispatch, getState, { storage }) => storage.flush());
  const files = memoryStorage(
    [...services.files.texts].filter(([key]) => key !== 'aptcal.content'),
  );
  const restarted = await openTestStore({ rows: services.rows, files });
  expect(selectStarredTimelines(restarted.store.getState())[0].items).toEqual(makeListing().items);
});

test('while the backend refuses an old star, it keeps its copy and the others are updated', async () => {
  const { store, listings, routes, refresh, select } = await starredDevice();
  await store.dispatch(starComplex('applyhome-2'));
  await refresh();
  const old = select(selectTimeline, ID);
  const moved = makeListing({
    id: 'applyhome-2',
    periods: [{ stage: 'priority1', from: '2027-01-20', to: '2027-01-20' }],
  });
  listings.splice(0, 2, moved);
  for (const [route, answer] of Object.entries(routes)) {
    routes[route] = (request) =>
      request.params?.complexId?.includes(ID) ? { status: 503 } : answer(request);
  }
  await refresh();
  const starredItems = (id) =>
    select(selectStarredTimelines).find(({ complex }) => complex.id === id).items;
  expect([starredItems(ID), starredItems('applyhome-2')]).toEqual([old.items, moved.items]);
  expect(select(selectWatchItems)).toHaveLength(2);
  expect(select(selectFreshness).problem).toBe('refused');
});

test('a star loses its dates only when its complex says that it changed', async () => {
  const { listings, refresh, select } = await starredDevice();
  listings[0] = makeListing({ periods: [] });
  await refresh();
  expect(select(selectTimeline, ID).items).toEqual(makeListing().items);
  listings[0] = makeListing({ periods: [], updatedAt: '2027-01-02T09:00:00+09:00' });
  await refresh();
  expect(select(selectTimeline, ID).items).toEqual([]);
});

test('a refresh asked for during one that fails is still made', async () => {
  const { routes, refresh, select } = await starredDevice();
  const working = routes['GET /schedule'];
  let reconnected;
  routes['GET /schedule'] = async () => {
    routes['GET /schedule'] = working;
    reconnected = refresh();
    throw new Error('Offline');
  };
  await refresh();
  await reconnected;
  expect(select(selectFreshness).problem).toBeNull();
});

test('changed times are held against what the user last saw, until seen or changed back', async () => {
  const { store, listings, refresh, select } = await starredDevice();
  const moveTo = (day) => ((listings[0] = makeListing({ periods: rankedPeriods(day) })), refresh());
  await moveTo('2027-01-05');
  await moveTo('2027-01-06');
  expect(select(selectTimeline, ID).days.from).toBe('2027-01-06');
  expect(select(selectLastSeen)[ID].items).toEqual(makeListing().items);
  await moveTo('2027-01-04');
  expect(select(selectLastSeen)).toEqual({});
  await moveTo('2027-01-05');
  store.dispatch(changeSeen(ID));
  expect(select(selectLastSeen)).toEqual({});
});

test('a star and its progress follow a merge', async () => {
  const { store, listings, refresh, select } = await starredDevice();
  store.dispatch(progressChanged({ complexId: ID, status: 'won' }));
  listings[0] = makeListing({ id: 'lh-9', aliases: [ID] });
  await refresh();
  expect(select(selectWatchItems).map(({ complexId }) => complexId)).toEqual(['lh-9']);
  expect(select(selectProgress, 'lh-9').status).toBe('won');
  expect(select(selectTimeline, ID).complex.id).toBe('lh-9');
  expect(select(selectTimelines)).toHaveLength(2);
});

test('an older month that failed to load can be asked for again', async () => {
  const routes = {};
  const { store } = await openTestStore({ routes });
  await store.dispatch(lookUpMonth('2020-06'));
  expect(selectLookupState(store.getState(), '2020-06')).toBe('failed');
  Object.assign(routes, contentRoutes([makeListing()]));
  await store.dispatch(lookUpMonth('2020-06'));
  expect(selectTimelines(store.getState())).toHaveLength(1);
});

test('among 120 stars, a new one is read alone, and the next refresh re-reads only the last batch', async () => {
  const listings = Array.from({ length: 121 }, (_, serial) =>
    makeListing({ id: `lh-${100 + serial}` }),
  );
  const routes = contentRoutes(listings);
  const { store } = await openTestStore({ routes });
  listings.slice(1).forEach(({ complex }) => store.dispatch(starComplex(complex.id)));
  await store.dispatch(refreshContent());
  const { mock } = jest.spyOn(routes, 'GET /complexes');
  store.dispatch(starComplex('lh-100'));
  await new Promise(setImmediate);
  await store.dispatch(refreshContent());
  expect(mock.results.flatMap(({ value }) => value.data?.length ?? [])).toEqual([1, 21]);
});
