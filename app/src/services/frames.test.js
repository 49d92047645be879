import { AppState } from 'react-native';
import { whenDrawn } from './frames';

let onChange;
beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((event, listener) => {
    onChange = listener;
    return { remove: () => (onChange = null) };
  });
});
afterEach(() => jest.useRealTimers());

function waitIn(state) {
  AppState.currentState = state;
  const done = jest.fn();
  whenDrawn().then(done);
  return async () => (await Promise.resolve(), done.mock.calls.length > 0);
}

test('in front, work waits for the frame', async () => {
  const hasRun = waitIn('active');
  expect(await hasRun()).toBe(false);
  jest.advanceTimersByTime(200);
  expect([await hasRun(), onChange]).toEqual([true, null]);
});

test('behind other apps, work waits for no timer', async () => {
  expect(await waitIn('background')()).toBe(true);
});

test('a user who leaves right after a tap does not leave its work undone', async () => {
  const hasRun = waitIn('active');
  onChange('background');
  expect(await hasRun()).toBe(true);
});
