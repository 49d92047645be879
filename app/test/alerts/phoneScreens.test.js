// The whole app as a phone draws it, above the simulated notification system.
import { startPhone } from './simulatedPhone';
import { installApp } from './installedApp';
import { at, makeListing } from '@aptcal/core/testing';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { AppProviders } from '../../src/AppProviders';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { selectCatchUp } from '../../src/store/alerts';
import { progressChanged, selectProgress } from '../../src/store/preferences';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { usesExactAlarm: true } } }));

const ID = 'applyhome-1';
const oneDay = (number, from) =>
  makeListing({
    id: `applyhome-${number}`,
    name: `단지${number}`,
    periods: [{ stage: 'priority1', from }],
  });

let phone, app;

async function install(os, listings, prepare) {
  phone = startPhone(os, at('2027-01-01 12:00'));
  jest.spyOn(Date, 'now').mockImplementation(() => phone.now);
  prepare?.();
  app = await installApp(phone, listings);
}

async function openScreens(path) {
  Linking.getInitialURL.mockResolvedValue(path ? `aptcal://${path}` : null);
  render(
    <AppProviders store={app.store}>
      <RootNavigator />
    </AppProviders>,
  );
  await settle();
}

const settle = (work) => act(() => app.dispatch(() => work?.()));
const press = async (text) => {
  const target = await screen.findByText(text);
  await settle(() => fireEvent.press(target));
};
const isOnPageOf = (name) => screen.UNSAFE_queryAllByProps({ title: name }).length > 0;

beforeEach(() => {
  Linking.addEventListener.mockReturnValue({ remove() {} });
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
});

test('tapping the first of three opens its own complex, cold and warm, and only once', async () => {
  await install('android', [
    oneDay(1, '2027-01-05'),
    oneDay(2, '2027-01-08'),
    oneDay(3, '2027-01-11'),
  ]);
  await app.starAll();
  phone.advanceTo(at('2027-01-11 10:00'));
  const about = (name) => phone.shown.find(({ title }) => title === name);

  phone.tap(about('단지1'));
  await app.coldStart();
  await openScreens();
  expect(isOnPageOf('단지1')).toBe(true);
  expect(app.select(selectCatchUp, phone.now)).toHaveLength(1);
  await settle(() => phone.tap(about('단지3')));
  expect(isOnPageOf('단지3')).toBe(true);
  expect(app.select(selectCatchUp, phone.now)).toEqual([]);
  expect(phone.native.getLastNotificationResponse()).toBeNull();
});

test('a notification for several complexes opens the list of them', async () => {
  await install('ios', [oneDay(1, '2027-01-05'), oneDay(2, '2027-01-05')]);
  await app.starAll();
  phone.advanceTo(at('2027-01-05 16:45'));
  phone.tap(phone.shown.at(-1));
  await openScreens();
  expect(screen.getAllByText('1st priority: closes today 17:30 KST')).toHaveLength(2);
  await press('Mark all as seen');
  expect(screen.getByText('Nothing to catch up on')).toBeTruthy();
});

test("“Didn't apply” ends the alerts, can be undone, and never overrules a win", async () => {
  await install('android', [makeListing()]);
  await app.star(ID);
  phone.advanceTo(at('2027-01-13 07:00'));
  const [eve, midnight] = phone.shown.slice(-2);
  const [button] = phone.buttons[midnight.categoryIdentifier];
  expect(button.buttonTitle).toBe("Didn't apply");
  await openScreens('alerts');

  await settle(() => phone.tap(midnight, button.identifier));
  expect([phone.armed(), phone.dismissed]).toEqual([[], [midnight.id]]);
  await settle(() => fireEvent.press(screen.getAllByText('Undo').at(-1)));
  expect(phone.armed()).toHaveLength(4);

  await settle(() => app.store.dispatch(progressChanged({ complexId: ID, status: 'won' })));
  await settle(() => phone.tap(eve, button.identifier));
  expect(app.select(selectProgress, ID).status).toBe('won');
});

test('only a closing alert breaks through Focus, and midnight sounds only for an applicant', async () => {
  const manner = ({ sound, interruptionLevel, channelId }) => [sound, interruptionLevel, channelId];
  for (const [status, expected] of [
    [null, [false, 'active', 'silent']],
    ['applied', [true, 'active', 'normal']],
  ]) {
    await install('android', [makeListing()]);
    await app.star(ID);
    await app.dispatch(progressChanged({ complexId: ID, status }));
    phone.advanceTo(at('2027-01-13 00:00'));
    const midnight = phone.shown.at(-1);
    expect(manner(midnight)).toEqual(expected);
    expect(manner(phone.shown.at(-3))).toEqual([true, 'timeSensitive', 'deadline']);
    expect(await phone.askApp(midnight)).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: expected[0],
    });
  }
  expect(phone.channels.silent.sound).toBeNull();
  expect(Object.values(phone.channels).some(({ bypassDnd }) => bypassDnd)).toBe(false);
});

test.each([
  ['ios', { status: 'denied', canAskAgain: false }],
  ['ios', { status: 'granted', canAskAgain: true, ios: { allowsAlert: false } }],
  ['android', { status: 'denied', granted: true, canAskAgain: false }],
])('on %s with %j, the Watchlist links to the settings', async (os, permission) => {
  await install(os, [], () => (phone.permission = permission));
  await openScreens('watchlist');
  expect(screen.getByText('Notifications are off')).toBeTruthy();
  Linking.openSettings.mockClear();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the check-up names a blocked channel and a wrong clock, and sends a test alert', async () => {
  await install('android', []);
  phone.channels.silent.importance = 2;
  const date = new Date(phone.now + 20 * 60_000).toUTCString();
  app.routes['GET /complexes'] = () => ({ data: [], headers: { date } });
  await app.foreground();
  await openScreens('alerts/check');
  expect(screen.getByText('Switched off: Midnight results (silent)')).toBeTruthy();
  expect(screen.getByText(/It is 20 m slow/)).toBeTruthy();
  await press('Send a test alert');
  await settle(app.foreground);
  phone.advanceTo(phone.now + 10_000);
  expect(phone.shown.map(({ title }) => title)).toEqual(['Test alert']);
});

test("a Samsung's first star asks once, and offers battery help, as the Watchlist does [19]", async () => {
  jest
    .spyOn(Platform, 'constants', 'get')
    .mockReturnValue({ ...Platform.constants, Manufacturer: 'samsung' });
  await install('android', [oneDay(1, '2027-01-02')], () => {
    // How Android reports a user who was never asked.
    phone.permission = { status: 'denied', canAskAgain: true };
  });
  await openScreens(`complex/${ID}`);
  await press('Applied');
  expect(phone.prompts).toBe(1);
  await press('Open battery settings');
  expect(startActivityAsync.mock.calls[0][1].packageName).toBe('com.samsung.android.lool');

  screen.unmount();
  await app.coldStart();
  await openScreens('watchlist');
  expect(screen.queryByText(/Never sleeping apps/)).toBeNull();
  await press('Alert check-up');
  expect(screen.getByText(/Never sleeping apps/)).toBeTruthy();
});
