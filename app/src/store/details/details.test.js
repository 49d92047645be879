import { HOUR } from '@aptcal/core';
import { makeListing, makeTerms } from '@aptcal/core/testing';
import { contentRoutes, openTestStore } from '../../../test/testStore';
import { appWoke, complexMerged } from '../events';
import { profileForgotten } from '../profile';
import { starComplex } from '../watch';
import { MOST_KEPT } from './detailsSlice';
import {
  loadDetails,
  scoreOptionChosen,
  selectDetails,
  selectDetailsRequest,
  selectScoreChoices,
  selectTerms,
} from '.';

const ID = 'applyhome-1';
const summaryOf = (complexId) => ({
  complexId,
  category: 'rent',
  items: [],
  docStart: null,
  docEnd: null,
});
const settled = () => new Promise((resolve) => setTimeout(resolve));

async function open(overrides) {
  const backend = { time: 0, asked: [], fault: null };
  const route =
    (recordsOf) =>
    ({ params, headers }) => {
      if (backend.fault) return backend.fault();
      if (headers['If-None-Match'] === 'v1') return { status: 304, headers: { etag: 'v1' } };
      return { data: recordsOf(params.complexId), headers: { etag: 'v1' } };
    };
  const routes = {
    ...contentRoutes([makeListing()]),
    'GET /benchmarks': route(() => []),
    'GET /past-results': route(() => []),
    'GET /score-tables': route(() => []),
    'GET /terms': (request) => backend.terms ?? route(() => [])(request),
    'GET /price-comparisons': route(() => []),
    'GET /summaries': (request) => {
      backend.asked.push(request.headers['If-None-Match']);
      return route((id) => [summaryOf(id)])(request);
    },
  };
  const { store, services } = await openTestStore({
    routes,
    now: () => backend.time,
    ...overrides,
  });
  const summaries = (id = ID) => selectDetails(store.getState(), id)?.routes.summaries.records;
  const flush = () => store.dispatch((dispatch, getState, { storage }) => storage.flush());
  return { store, services, backend, summaries, flush };
}

const offline = () => {
  throw new Error('No network');
};

test('details are revalidated by ETag, and are there after a restart', async () => {
  const { store, services, backend, flush } = await open();
  await store.dispatch(loadDetails(ID));
  await store.dispatch(loadDetails(ID));
  expect(backend.asked).toEqual([undefined, 'v1']);
  await flush();
  expect((await open({ files: services.files })).summaries()).toEqual([summaryOf(ID)]);
});

test.each([
  ['offline', offline],
  ['failed', () => ({ status: 500 })],
  ['failed', () => ({ data: [{ complexId: 5 }] })],
])('a request that ends %s keeps the copy, and is tried again on waking', async (state, fault) => {
  const { store, backend, summaries } = await open();
  await store.dispatch(loadDetails(ID));
  backend.fault = fault;
  await store.dispatch(loadDetails(ID));
  expect([selectDetailsRequest(store.getState(), ID), summaries()]).toEqual([
    state,
    [summaryOf(ID)],
  ]);
  backend.fault = null;
  store.dispatch(appWoke('reconnect'));
  await settled();
  expect(selectDetailsRequest(store.getState(), ID)).toBeUndefined();
});

test('terms that cannot be read leave the last good copy, and cost no other detail', async () => {
  const { store, backend, summaries } = await open();
  backend.terms = { data: [makeTerms({ complexId: ID, builder: 5 })] };
  await store.dispatch(loadDetails(ID));
  expect([selectTerms(store.getState(), ID), summaries()]).toEqual([null, [summaryOf(ID)]]);

  for (const builder of ['가온건설', 5]) {
    backend.terms = { data: [makeTerms({ complexId: ID, builder })] };
    await store.dispatch(loadDetails(ID));
    expect(selectTerms(store.getState(), ID).builder).toBe('가온건설');
  }
});

test('a star is fetched at once and again twice a day, and outlasts a full cache', async () => {
  const { store, backend, summaries } = await open();
  store.dispatch(starComplex(ID));
  await settled();
  for (const hours of [1, 13]) {
    backend.time = hours * HOUR;
    store.dispatch(appWoke('timer'));
    await settled();
  }
  expect(backend.asked).toHaveLength(2);

  for (let n = 0; n < MOST_KEPT; n++) {
    backend.time++;
    await store.dispatch(loadDetails(`lh-${n}`));
  }
  expect([ID, 'lh-0', 'lh-1'].map((id) => Boolean(summaries(id)))).toEqual([true, false, true]);
});

test('score choices follow a merged complex, and go with the profile', async () => {
  const { store, services, flush } = await open();
  store.dispatch(scoreOptionChosen({ complexId: 'lh-1', key: 'residence', choice: 2 }));
  store.dispatch(complexMerged({ from: 'lh-1', to: ID }));
  expect(selectScoreChoices(store.getState(), ID)).toEqual({ residence: 2 });
  store.dispatch(profileForgotten());
  await flush();
  await settled();
  expect([...services.rows.texts.values()].join()).not.toContain('residence"');
});
