import { at, makeListing } from '@aptcal/core/testing';
import { NavigationRouteContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { contentRoutes, openTestStore } from '../../../test/testStore';
import { AppProviders } from '../../AppProviders';
import { ContentBanner } from '../../components/calendar/ContentBanner';
import { settingsChanged } from '../preferences';
import { refreshContent, selectFreshness } from '.';

const LISTINGS = [makeListing({ id: 'applyhome-1' }), makeListing({ id: 'lh-1' })];
const FRESH = { readAt: '2027-01-06T11:00:00+09:00', isStale: false };
const STALE = { readAt: '2027-01-03T12:00:00+09:00', isStale: true };
const NEVER_READ = { readAt: null, isStale: true };

let header, store, services, routes;
async function refreshWith(sources) {
  header = typeof sources === 'string' ? sources : JSON.stringify(sources);
  await store.dispatch(refreshContent());
}

beforeEach(async () => {
  routes = contentRoutes(LISTINGS);
  const answer = routes['GET /complexes'];
  routes['GET /complexes'] = (request) => {
    const reply = answer(request);
    return { ...reply, headers: { ...reply.headers, 'x-sources': header } };
  };
  ({ store, services } = await openTestStore({ routes }));
  store.dispatch(settingsChanged({ language: 'en' }));
});

function shown({ complex, params } = {}) {
  render(
    <AppProviders store={store}>
      <NavigationRouteContext value={{ params }}>
        <ContentBanner complex={complex} />
      </NavigationRouteContext>
    </AppProviders>,
  );
  const texts = screen.queryAllByText(/\w/).map(({ props }) => props.children);
  screen.unmount();
  return texts.join(' | ');
}

test('a source that has failed for three days is named on its own complexes, until it is read', async () => {
  await refreshWith({ applyhome: FRESH, lh: FRESH });
  expect([shown(), selectFreshness(store.getState()).updatedAt]).toEqual([
    '',
    at('2027-01-06 11:00'),
  ]);

  // The records have not changed, so this reply is a 304.
  await refreshWith({ applyhome: STALE, lh: FRESH, myhome: NEVER_READ, deals: NEVER_READ });
  const banner = /^Last updated Sun 3 Jan 12:00( KST)? \| Updates from 청약홈 aren't/;
  expect(shown()).toMatch(banner);
  expect(shown({ complex: LISTINGS[0].complex })).toMatch(banner);
  expect(shown({ params: { id: 'applyhome-1' } })).toMatch(banner);
  expect(shown({ params: { id: 'lh-1' } })).toBe('');

  await refreshWith({ applyhome: FRESH, lh: FRESH });
  expect(shown()).toBe('');
});

test('offline after a restart, each complex gives its own source’s time', async () => {
  await refreshWith({ applyhome: STALE, lh: FRESH });
  await store.dispatch((dispatch, getState, { storage }) => storage.flush());
  ({ store } = await openTestStore({ rows: services.rows, files: services.files }));
  await store.dispatch(refreshContent());
  expect(shown()).toMatch(/^Last updated Sun 3 Jan 12:00.*offline/);
  expect(shown({ params: { id: 'lh-1' } })).toMatch(/^Last updated Wed 6 Jan 11:00.*offline/);
});

test('a source that was never read whole states no time', async () => {
  await refreshWith({ applyhome: FRESH, lh: NEVER_READ });
  expect(shown({ params: { id: 'lh-1' } })).toMatch(/^This may be out of date \| Updates from LH/);
});

test.each([undefined, '{"lh', '{"lh":{"readAt":"soon","isStale":true}}'])(
  'with the header %s, the refresh still counts',
  async (text) => {
    await refreshWith(text);
    expect(selectFreshness(store.getState())).toMatchObject({
      problem: null,
      updatedAt: at('2027-01-06 12:00'),
    });
  },
);
