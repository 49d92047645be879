// What a browser hides: how the kit speaks and takes touches on each phone.
import { startPhone } from './alerts/simulatedPhone';
import { installApp } from './alerts/installedApp';
import { at, makeListing } from '@aptcal/core/testing';
import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Linking, Platform, Switch } from 'react-native';
import { AppProviders } from '../src/AppProviders';
import { Callout, ConfirmSheet, Strip, SwitchRow, TextField } from '../src/components/common';
import { SegmentPicker } from '../src/components/common/SegmentPicker';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { requestAct } from '../src/store/acts';
import { selectStarredIds } from '../src/store/watch';
import { forgetLastTap } from '../src/utils/doubleTaps';
import { showToast } from '../src/utils/showToast';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { usesExactAlarm: true } } }));
// Jest resolves files as iOS does, where the control is the system's own and reads its labels.
jest.mock('@react-native-segmented-control/segmented-control', () =>
  jest.requireActual('@react-native-segmented-control/segmented-control/js/SegmentedControl.js'),
);

const ID = 'applyhome-1';
const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

let phone, app;
const inApp = (children) => <AppProviders store={app.store}>{children}</AppProviders>;
const settle = (work) => act(() => app.dispatch(() => work?.()));

async function openScreens(path, above) {
  Linking.addEventListener.mockReturnValue({ remove() {} });
  Linking.getInitialURL.mockResolvedValue(`aptcal://${path}`);
  render(inApp([<RootNavigator key="screens" />, above]));
  await settle();
}

function touchAt(pageX) {
  const touch = { touchActive: true, currentPageX: pageX, previousPageX: 100, currentPageY: 700 };
  Object.assign(touch, { previousPageY: 700, currentTimeStamp: pageX, previousTimeStamp: 0 });
  return {
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { pageX, pageY: 700, touches: [{ pageX, pageY: 700 }] },
    touchHistory: {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: pageX,
    },
  };
}

/**
 * A press that slides 3 dp, by the rules of React Native's responder system: a view above may ask
 * for a moving touch, and gets it if the button lets go. Resolves to whether any asked.
 */
async function pressAndSlide(name) {
  const button = screen.getByRole('button', { name });
  let isAskedFor = false;
  await settle(() => {
    button.props.onResponderGrant(touchAt(100));
    for (let view = button.parent; view; view = view.parent) {
      if (view.props.onMoveShouldSetResponderCapture?.(touchAt(103))) isAskedFor = true;
    }
    const isTaken = isAskedFor && button.props.onResponderTerminationRequest();
    button.props[isTaken ? 'onResponderTerminate' : 'onResponderRelease'](touchAt(103));
  });
  return isAskedFor;
}

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(async () => {
    phone = startPhone(os, at('2027-01-01 12:00'));
    jest.spyOn(Date, 'now').mockImplementation(() => phone.now);
    jest.spyOn(Platform, 'select').mockImplementation((by) => by[os] ?? by.native ?? by.default);
    app = await installApp(phone, [makeListing()]);
    await app.star(ID);
    AccessibilityInfo.announceForAccessibility.mockClear();
    forgetLastTap();
  });

  test('every switch has a spoken name', async () => {
    await openScreens(
      'settings',
      <SwitchRow key="own" label="Winners" spokenLabel="가온숲: Winners" value />,
    );
    const names = screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.accessibilityLabel);
    expect(names.length).toBeGreaterThan(2);
    expect(names).toEqual(names.map(() => expect.stringMatching(/\w/)));
    expect(names).toContain('가온숲: Winners');
  });

  test('the segmented control speaks its labels', () => {
    const options = ['Month', 'Lines'].map((label) => ({ label, value: label }));
    render(inApp(<SegmentPicker options={options} value="Month" />));
    const said = ({ props }) => `${props.accessibilityLabel}, ${props.accessibilityHint}`;
    expect(screen.getAllByRole('button').map(said)).toEqual(['Month, 1 of 2', 'Lines, 2 of 2']);
  });

  test('errors and toasts are announced once, and other messages are not', async () => {
    const form = (error) =>
      inApp(
        <>
          <Callout title="Sample data" />
          <Callout role="alert" title="Not saved" text="The device is full" />
          <Strip role="alert" icon="warning" title="Notifications are off" />
          <TextField label="Code" error={error} />
        </>,
      );
    render(form(null));
    for (const error of ['Wrong code', 'Wrong code', null, 'Wrong code']) {
      screen.rerender(form(error));
    }
    await settle(() => showToast('Copied'));
    expect(spoken()).toEqual([
      'Not saved\nThe device is full',
      'Notifications are off',
      'Wrong code',
      'Wrong code',
      'Copied',
    ]);
  });

  test("a toast's button survives a finger that moves", async () => {
    const onPress = jest.fn();
    render(inApp(null));
    await settle(() => showToast('Closes at 17:30', { action: { label: 'View', onPress } }));
    expect(await pressAndSlide('View')).toBe(true);
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('so does an undo, which is announced', async () => {
    render(inApp(null));
    await settle(() => app.store.dispatch(requestAct({ type: 'unstar', complexId: ID })));
    expect(spoken()).toEqual([expect.stringContaining('가온숲 1단지')]);
    const { props } = screen.getByRole('button', { name: 'Undo' });
    expect(props.onResponderTerminationRequest()).toBe(false);
    await pressAndSlide('Undo');
    expect(app.select(selectStarredIds)).toEqual([ID]);
  });

  test('a tapped notification closes the open sheet, and shows its complex', async () => {
    await openScreens('settings', <OpenSheet key="sheet" />);
    expect(screen.getByText('Are you sure?')).toBeTruthy();
    phone.advanceTo(at('2027-01-04 09:00'));
    await settle(() => phone.tap(phone.shown.at(-1)));
    expect(screen.queryByText('Are you sure?')).toBeNull();
    expect(screen.getAllByText('가온숲 1단지')).not.toEqual([]);
  });
});

function OpenSheet() {
  const [isOpen, setOpen] = useState(true);
  return (
    isOpen && <ConfirmSheet title="Delete" text="Are you sure?" onClose={() => setOpen(false)} />
  );
}
