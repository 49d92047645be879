import { MINUTE, kstDay } from '@aptcal/core';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const clocks = new Map();

/** One timer for each step, which fires on the step's boundary and when the app comes back. */
function createClock(step) {
  const listeners = new Set();
  let timer;
  let appState;
  const wait = () => {
    clearTimeout(timer);
    timer = setTimeout(tick, step - (Date.now() % step));
  };
  function tick() {
    wait();
    listeners.forEach((listener) => listener());
  }
  return (listener) => {
    if (!listeners.size) {
      wait();
      appState = AppState.addEventListener('change', tick);
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size) return;
      clearTimeout(timer);
      appState.remove();
    };
  };
}

function useClock(step, read) {
  if (!clocks.has(step)) clocks.set(step, createClock(step));
  return useSyncExternalStore(clocks.get(step), read);
}

/** The time, rounded down to `step`. The component redraws whenever that changes. */
export function useNow(step = MINUTE) {
  return useClock(
    step,
    useCallback(() => Math.floor(Date.now() / step) * step, [step]),
  );
}

const readToday = () => kstDay(Date.now());

/** Today in Korea. The component redraws only at midnight there. */
export const useToday = () => useClock(MINUTE, readToday);
