import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openDevice } from '../../../test/accounts/device';
import { createStandIn } from '../../../test/accounts/standIn';
import { AppProviders } from '../../AppProviders';
import { settingsChanged } from '../../store/preferences';
import { starComplex } from '../../store/watch';
import { AccountScreen } from './AccountScreen';

const PHONE = '010-2345-6789';

let device;
beforeEach(async () => {
  device = await openDevice(createStandIn());
  device.dispatch(settingsChanged({ language: 'en' }));
  jest.useFakeTimers({ now: Date.parse('2027-01-06T12:00:00+09:00') });
  render(
    <AppProviders store={device.store}>
      <AccountScreen />
    </AppProviders>,
  );
});
afterEach(() => jest.useRealTimers());

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (name) => screen.getAllByRole('button', { name }).at(-1);

async function press(name) {
  fireEvent.press(button(name));
  await pass(100);
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass(100);
}

async function askCode() {
  await type('Mobile number', PHONE);
  await press('Send code');
}

const refuseNext = (status, error, headers) =>
  (device.intercept = () => {
    device.intercept = null;
    return { status, headers, data: { error } };
  });

test('a new code can be asked for after a minute', async () => {
  await askCode();
  expect(button('New code in 60 s')).toBeDisabled();
  await pass(60_000);
  await type('Six-digit code', '12');
  await press('Send a new code');
  expect(button('New code in 60 s')).toBeDisabled();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('when no new code can be sent, the one already sent can still be entered', async () => {
  refuseNext(429, 'too_many_codes', { 'retry-after': '1810' });
  await askCode();
  expect(button(/^New code in 31/)).toBeDisabled();
  await type('Six-digit code', '１２３ ４５６');
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

test('a locked number is told how long to wait', async () => {
  await askCode();
  refuseNext(429, 'too_many_tries', { 'retry-after': '500' });
  await type('Six-digit code', '111111');
  expect(screen.getByText(/^Too many tries\. Ask for a new code in 9/)).toBeOnTheScreen();
});

test.each([
  [502, 'code_not_sent', 'Network unavailable'],
  [503, 'sign_in_unavailable', /doesn't offer sign-in/],
  [500, 'internal_error', /server had a problem/],
])('a %s %s is explained, and the number is kept', async (status, error, text) => {
  refuseNext(status, error);
  await askCode();
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(PHONE);
});

test('offline, deleting fails in sight, and signing out warns of unsent changes', async () => {
  await askCode();
  await type('Six-digit code', '123456');
  device.isOffline = true;
  await press(/Delete account/);
  await press('Delete permanently');
  expect(screen.getByText('Network unavailable')).toBeOnTheScreen();

  await act(async () => device.dispatch(starComplex('manual-a')));
  await pass(100);
  expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  await press(/Sign out/);
  expect(screen.getByText(/haven't reached your account/)).toBeOnTheScreen();
  await press('Sign out');
  expect(screen.getByText("1 star doesn't sync")).toBeOnTheScreen();

  await press('Remove from this device');
  await press('Remove');
  expect(device.stars()).toEqual([]);
});
