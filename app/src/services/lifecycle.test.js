import { watchLifecycle } from './lifecycle';

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

let frames;
beforeEach(() => {
  jest.useFakeTimers();
  frames = new Set();
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((draw) => {
    frames.add(draw);
    return draw;
  });
  jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation((draw) => frames.delete(draw));
});
afterEach(() => jest.useRealTimers());

test.each([
  ['as soon as the first frame is drawn', () => frames.forEach((draw) => draw()), 1],
  ['also where no frame is ever drawn', () => {}, 200],
])('the app wakes once at its start, %s', (name, draw, wait) => {
  const wake = jest.fn();
  const stop = watchLifecycle(wake);
  expect(wake).not.toHaveBeenCalled();
  draw();
  jest.advanceTimersByTime(wait);
  expect(wake.mock.calls).toEqual([['start']]);
  frames.forEach((late) => late());
  jest.advanceTimersByTime(1000);
  expect(wake).toHaveBeenCalledTimes(1);
  stop();
});
