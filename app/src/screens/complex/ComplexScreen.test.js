// What the page hands to a phone: the browser, the dialler and the share sheet.
import { at, makeListing, makeTerms } from '@aptcal/core/testing';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform, Share } from 'react-native';
import { contentRoutes, openTestStore } from '../../../test/testStore';
import { AppProviders } from '../../AppProviders';
import { HeaderActions } from '../../components/complex/HeaderActions';
import { refreshContent } from '../../store/content';
import { selectProgress } from '../../store/preferences';
import { ComplexScreen } from './ComplexScreen';

const Stack = createNativeStackNavigator();
const listing = { ...makeListing(), terms: makeTerms() };
const EMPTY_ROUTES = [
  'benchmarks',
  'past-results',
  'summaries',
  'score-tables',
  'price-comparisons',
];

let now, appStateListeners;

beforeEach(() => {
  appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  Linking.openURL.mockReset().mockResolvedValue();
});

async function show(time, content) {
  now = at(time);
  const routes = contentRoutes([listing]);
  for (const name of EMPTY_ROUTES) routes[`GET /${name}`] = () => ({ data: [] });
  const { store } = await openTestStore({ routes, now: () => now });
  await store.dispatch(refreshContent());
  render(<AppProviders store={store}>{content}</AppProviders>);
  return store;
}

const PAGE = (
  <NavigationContainer>
    <Stack.Navigator>
      <Stack.Screen
        name="Complex"
        component={ComplexScreen}
        initialParams={{ id: 'applyhome-1' }}
      />
    </Stack.Navigator>
  </NavigationContainer>
);

async function press(name) {
  const target = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(target));
}

function comeBackAt(time) {
  now = at(time);
  return act(async () => [...appStateListeners].forEach((listener) => listener('active')));
}

test('applying opens the system browser, and the return asks once', async () => {
  const store = await show('2027-01-04 08:55', PAGE);
  await press(/Apply on 청약홈/);
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/AptMainView\.do$/));
  expect(screen.queryByText('Did you apply?')).toBeNull();
  await comeBackAt('2027-01-04 09:10');
  await press('Not yet');
  await comeBackAt('2027-01-04 09:15');
  expect(screen.queryByText('Did you apply?')).toBeNull();

  await press(/Apply on 청약홈/);
  await comeBackAt('2027-01-04 09:30');
  await press('Yes, I applied: Special');
  expect(selectProgress(store.getState(), 'applyhome-1')).toMatchObject({
    status: 'applied',
    appliedItemIds: [listing.items[0].id],
  });
});

test('a browser that would not open asks nothing, and the phone dials', async () => {
  await show('2027-01-04 12:00', PAGE);
  await press('Call 02-0000-0000');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:0200000000');
  Linking.openURL.mockRejectedValue(new Error('No browser'));
  await press(/Apply on 청약홈/);
  await comeBackAt('2027-01-04 12:05');
  expect(screen.queryByText('Did you apply?')).toBeNull();
});

test.each([
  ['ios', 'url'],
  ['android', 'message'],
])("on %s the share sheet gets the web companion's link", async (os, field) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await show('2027-01-04 12:00', <HeaderActions complex={listing.complex} />);
  await press('Share 가온숲 1단지');
  expect(share.mock.lastCall[0][field]).toMatch(/https?:\/\/\S+\/complex\/applyhome-1\?lang=en$/);
  platform.restore();
});
