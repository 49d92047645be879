/* global requestAnimationFrame, cancelAnimationFrame */
import { MINUTE } from '@aptcal/core';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

const WHILE_OPEN_EVERY = 15 * MINUTE;
const LONGEST_WAIT_FOR_FRAME = 100;

/** Calls `work` once, after the next frame has been drawn. Returns how to call it off. */
function afterFrame(work) {
  const run = () => {
    cancel();
    work();
  };
  // A hidden page draws no frame, and its alerts must be armed all the same. The wait counts from
  // the end of the task under way, which may itself be the long one that builds the screen.
  let timer = setTimeout(() => (timer = setTimeout(run, LONGEST_WAIT_FOR_FRAME)));
  const frame = requestAnimationFrame(() => {
    clearTimeout(timer);
    timer = setTimeout(run);
  });
  function cancel() {
    clearTimeout(timer);
    cancelAnimationFrame(frame);
  }
  return cancel;
}

/** Calls `wake` with its reason whenever the app should look for news. Returns how to stop. */
export function watchLifecycle(wake) {
  // What is stored is shown first.
  const cancelStart = afterFrame(() => wake('start'));
  let wasConnected;
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && wake('foreground')),
    addNetworkStateListener(({ isConnected }) => {
      if (isConnected && wasConnected !== true) wake('reconnect');
      wasConnected = isConnected;
    }),
  ];
  const timer = setInterval(() => wake('timer'), WHILE_OPEN_EVERY);
  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    cancelStart();
    clearInterval(timer);
  };
}
