import { addDays } from '@aptcal/core';
import { at, makeListing, rankedPeriods } from '@aptcal/core/testing';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { contentRoutes, openTestStore } from '../../../test/testStore';
import { AppProviders } from '../../AppProviders';
import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { refreshContent } from '../../store/content';
import { settingsChanged } from '../../store/preferences';

const mockRedrawn = { days: [], rows: [], lanes: [] };

// Each of these is called once for each drawing of its part, and goes on to the real thing.
jest.mock('@aptcal/core', () => {
  const core = jest.requireActual('@aptcal/core');
  return { ...core, holidayName: (day) => (mockRedrawn.days.push(day), core.holidayName(day)) };
});
jest.mock('../profile/VerdictBadge', () => ({
  VerdictBadge: ({ timeline }) => void mockRedrawn.rows.push(timeline.complex.name),
}));
jest.mock('../../utils/barGeometry', () => {
  const geometry = jest.requireActual('../../utils/barGeometry');
  function layOutLine(timeline, axis) {
    mockRedrawn.lanes.push(timeline.complex.name);
    return geometry.layOutLine(timeline, axis);
  }
  return { ...geometry, layOutLine };
});

const Stack = createNativeStackNavigator();
const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

/** The distinct days, agenda rows and lanes that pressing a button redraws. */
async function redrawnBy(name) {
  Object.values(mockRedrawn).forEach((list) => list.splice(0));
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
  return Object.fromEntries(
    Object.entries(mockRedrawn).map(([part, list]) => [part, [...new Set(list)].sort()]),
  );
}

beforeEach(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  const listings = Array.from({ length: 600 }, (_, index) =>
    makeListing({
      id: `applyhome-${index}`,
      name: `단지 ${index}`,
      periods: rankedPeriods(addDays('2027-01-04', index % 25)),
    }),
  );
  const { store } = await openTestStore({ routes: contentRoutes(listings) });
  store.dispatch(settingsChanged({ language: 'en' }));
  await store.dispatch(refreshContent());
  jest.useFakeTimers({ now: at('2027-01-04 10:00') });
  render(
    <AppProviders store={store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Calendar" component={CalendarScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await settle();
});
afterEach(() => jest.useRealTimers());

test("a star redraws no day and no row, and only that complex's lanes", async () => {
  expect(await redrawnBy('Star 단지 0')).toEqual({ days: [], rows: [], lanes: ['단지 0'] });
  expect(await redrawnBy('Star 단지 25')).toEqual({ days: [], rows: [], lanes: ['단지 25'] });
});

test('choosing a day redraws two days, and only the rows on screen', async () => {
  await redrawnBy('Star 단지 0');
  const { days, rows, lanes } = await redrawnBy(/^Wed 20 Jan, 96 to apply for/);
  expect({ days, lanes }).toEqual({ days: ['2027-01-04', '2027-01-20'], lanes: [] });
  expect(rows.length).toBeGreaterThan(0);
  expect(rows.length).toBeLessThan(20);
});
