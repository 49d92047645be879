import { makeListing } from '@aptcal/core/testing';
import { contentRoutes, openTestStore } from '../../test/testStore';
import { lookUpMonth, selectFreshness, selectLookupState, selectTimelines } from './content';
import { loadDetails } from './details';
import { appWoke } from './events';
import { retryWhileFailing } from './retries';

let routes, store, stop;
const working = contentRoutes([makeListing()]);

beforeEach(async () => {
  routes = { ...working };
  ({ store } = await openTestStore({ routes }));
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  stop = retryWhileFailing(store);
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('a 503 at the first start is retried, twice as slowly each time, until it works', async () => {
  const start = Date.now();
  const seconds = [];
  routes['GET /complexes'] = () => (seconds.push((Date.now() - start) / 1000), { status: 503 });
  store.dispatch(appWoke('start'));
  await jest.advanceTimersByTimeAsync(31_000);
  expect(seconds).toEqual([0, 2, 6, 14, 30]);
  Object.assign(routes, working);
  await jest.advanceTimersByTimeAsync(32_000);
  expect(selectTimelines(store.getState())).toHaveLength(1);
  expect([selectFreshness(store.getState()).problem, jest.getTimerCount()]).toEqual([null, 0]);
});

test('the first failed request of any kind raises the banner', async () => {
  await store.dispatch(loadDetails('applyhome-1'));
  expect(selectFreshness(store.getState()).problem).toBe('network');
});

test('an old month that failed is asked for again', async () => {
  delete routes['GET /schedule'];
  await store.dispatch(lookUpMonth('2020-06'));
  Object.assign(routes, working);
  await jest.advanceTimersByTimeAsync(2000);
  expect(selectLookupState(store.getState(), '2020-06')).toBe('loaded');
});
