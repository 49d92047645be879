import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { openDevice } from '../../../test/accounts/device';
import { createStandIn } from '../../../test/accounts/standIn';
import { AppProviders } from '../../AppProviders';
import { settingsChanged } from '../../store/preferences';
import { signOut, starComplex } from '../../store/watch';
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
  expect(screen.getByText("The deletion isn't confirmed. Network unavailable")).toBeOnTheScreen();

  await act(async () => device.dispatch(starComplex('manual-a')));
  await pass(100);
  expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  await press(/Sign out/);
  expect(screen.getByText(/haven't reached your account/)).toBeOnTheScreen();
  await press('Sign out');
  expect(screen.getByText("1 star doesn't sync")).toBeOnTheScreen();
  expect(screen.getByText(/server is told as soon as/)).toBeOnTheScreen();

  await press('Remove from this device');
  await press('Remove');
  expect(device.stars()).toEqual([]);
});

test('a wrong code clears the field, and one that could not be checked stays', async () => {
  await askCode();
  await type('Six-digit code', '111111');
  expect(screen.getByText('That code is wrong or has expired')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  device.isOffline = true;
  await type('Six-digit code', '123456');
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123456');
  device.isOffline = false;
  await press('Sign in');
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

test('a deletion under way offers no way to cancel it', async () => {
  await askCode();
  await type('Six-digit code', '123456');
  device.intercept = (route, send) => new Promise((done) => setTimeout(done, 5000)).then(send);
  await press(/Delete account/);
  await press('Delete permanently');
  for (const name of ['Cancel', 'Close']) expect(screen.queryByRole('button', { name })).toBeNull();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(button('Deleting')).toBeBusy();
  await pass(5000);
  expect(screen.getByText('Account deleted')).toBeOnTheScreen();
});

test('edits are promised to an account only while they will reach it', async () => {
  const says = async (text) => {
    await pass(100);
    expect(screen.getByText(text)).toBeOnTheScreen();
  };
  async function expire() {
    device.intercept = () => ({ status: 401 });
    await device.sync();
    device.intercept = null;
  }
  await act(async () => device.star('manual-a'));
  await act(() => device.signIn(PHONE).then(expire));
  await says(/Changes to them reach that account/);
  await act(() => device.signIn('010-9876-5432'));
  await says(/leaves their account as it is/);
  await act(async () => (device.star('manual-b'), expire()));
  await says(/Only changes to the 1 from/);
  await act(() => device.signIn('010-9876-5432').then(() => device.dispatch(signOut())));
  await says(/leaves their account as it is/);
});
