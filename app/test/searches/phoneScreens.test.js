// Saved searches as a phone draws them, above the simulated notification system.
import { startPhone } from '../alerts/simulatedPhone';
import { at } from '@aptcal/core/testing';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { AppProviders } from '../../src/AppProviders';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { selectUnseenFinds } from '../../src/store/searches';
import { selectStarredIds } from '../../src/store/watch';
import { installApp } from '../alerts/installedApp';
import { oneDayOffer, save } from './offers';

let phone, app;

/** Opens the app at `path`, after a background run that found `published`. */
async function openAfterFinding(published, path) {
  phone = startPhone('ios', at('2027-01-05 12:00'));
  jest.spyOn(Date, 'now').mockImplementation(() => phone.now);
  const listings = [];
  app = await installApp(phone, listings);
  await save(app, { regions: ['서울'] });
  phone.advanceTo(at('2027-01-06 14:00'));
  listings.push(...published);
  await app.runInBackground();
  if (!path) phone.tap(phone.shown[0]);
  Linking.addEventListener.mockReturnValue({ remove() {} });
  Linking.getInitialURL.mockResolvedValue(path ? `aptcal://${path}` : null);
  await app.coldStart();
  render(<RootNavigator />, { wrapper: (props) => <AppProviders store={app.store} {...props} /> });
  await act(() => app.dispatch(() => {}));
}

const unseenCount = () => app.select(selectUnseenFinds, phone.now).length;

test('a tap on the notice of one opens its complex, which is then no longer new', async () => {
  await openAfterFinding([oneDayOffer(2, '2027-01-11')]);
  expect(screen.UNSAFE_queryAllByProps({ complexId: 'applyhome-2' })).not.toEqual([]);
  expect([unseenCount(), phone.listed()]).toEqual([0, []]);
});

test('a tap on the notice of several lists them, where one more tap stars', async () => {
  await openAfterFinding([oneDayOffer(2, '2027-01-11'), oneDayOffer(3, '2027-01-12')]);
  expect(await screen.findAllByText('NEW')).toHaveLength(2);
  await act(() => app.dispatch(() => fireEvent.press(screen.getByLabelText('Star 단지3'))));
  expect([app.select(selectStarredIds), unseenCount()]).toEqual([['applyhome-3'], 1]);
  expect(screen.getAllByTestId('search-row')).toHaveLength(2);
});

test('the check-up says when the app last looked, and last ran in the background', async () => {
  await openAfterFinding([], 'alerts/check');
  await screen.findByText(/^Last looked .*6 Jan 14:00.*, for one search/);
  await screen.findByText(/^It last ran in the background .*6 Jan 14:00/);
});
