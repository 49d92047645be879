import { at, makeListing } from '@aptcal/core/testing';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Text, View } from 'react-native';
import { AppProviders } from '../src/AppProviders';
import { ComplexList } from '../src/components/calendar/ComplexList';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { installApp } from './alerts/installedApp';
import { createTestNotifier } from './alerts/testNotifier';

jest.mock('../src/screens/search/SearchScreen', () => ({
  SearchScreen() {
    throw new Error('A broken screen');
  },
}));

let app, notifier;

async function install(overrides) {
  notifier = createTestNotifier(at('2027-01-01 12:00'));
  jest.spyOn(Date, 'now').mockImplementation(() => notifier.now);
  app = await installApp(notifier, [makeListing()], { notifier, ...overrides });
}

const inApp = (children) => <AppProviders store={app.store}>{children}</AppProviders>;

async function open(path) {
  Linking.addEventListener.mockReturnValue({ remove() {} });
  Linking.getInitialURL.mockResolvedValue(`aptcal://${path}`);
  render(inApp(<RootNavigator />));
  await act(() => app.dispatch(() => {}));
}

test('a screen that throws says so, while the tabs and the alerts go on', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await install();
  await open('search');
  expect(screen.getByText("Couldn't show this screen")).toBeTruthy();
  await act(() => app.star('applyhome-1'));
  expect(await notifier.list()).not.toEqual([]);
  fireEvent.press(screen.getByText('Go back'));
  expect(await screen.findByText('Your next turn')).toBeTruthy();
});

test('a listener that throws is reported on the check-up, and stops no other', async () => {
  const sweepPickedCopies = () => Promise.reject(new Error('The folder is locked'));
  await install({ documents: { sweepPickedCopies } });
  await app.star('applyhome-1');
  expect(await notifier.list()).not.toEqual([]);
  await open('alerts/check');
  expect(screen.getByText('The folder is locked')).toBeTruthy();
});

test("a row's layout event may arrive after its list has shrunk", async () => {
  await install();
  const list = (length) =>
    inApp(
      <ComplexList
        data={Array.from({ length }, (_, index) => index)}
        renderItem={({ item }) => <Text>{`row ${item}`}</Text>}
      />,
    );
  render(list(8));
  const cell = screen
    .UNSAFE_getAllByType(View)
    .findLast((view) => view.props.onLayout && view.findAllByProps({ children: 'row 5' }).length);
  const { onLayout } = cell.props;
  screen.rerender(list(2));
  const layout = { x: 0, y: 400, width: 390, height: 90 };
  expect(() => act(() => void onLayout({ nativeEvent: { layout } }))).not.toThrow();
  expect(screen.queryByText('row 5')).toBeNull();
});
