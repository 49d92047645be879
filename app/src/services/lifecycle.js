import { MINUTE } from '@aptcal/core';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { afterFrame } from './frames';

const WHILE_OPEN_EVERY = 15 * MINUTE;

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
