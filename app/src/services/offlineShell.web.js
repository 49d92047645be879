/* global __DEV__ */
/** The worker also shows notifications. Browsers offer one only over HTTPS and on localhost. */
export const startWorker = () => navigator.serviceWorker.register('/service-worker.js');

export function keepAppForOffline() {
  // Where it is refused, as in some private windows, the app merely needs a connection to open.
  if (!__DEV__ && navigator.serviceWorker) startWorker().catch(() => {});
}
