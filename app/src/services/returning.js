import { AppState } from 'react-native';

/** Calls `listener` when the user comes back from another app. Returns how to stop. */
export function onReturn(listener) {
  const subscription = AppState.addEventListener('change', (to) => to === 'active' && listener());
  return () => subscription.remove();
}
