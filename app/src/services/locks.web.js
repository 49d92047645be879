import { createStore, get, set } from 'idb-keyval';
import { nanoid } from 'nanoid/non-secure';
import { createTurns } from './turns';

const LOOK_EVERY_MS = 10;
const MOST_LOOKS = 100;

const ignore = () => {};

/**
 * A tab reads localStorage from a cache, which may not yet show what the lock's last holder wrote.
 * So each holder ends by leaving one stamp there and in IndexedDB, which is never behind, and the
 * next waits until the two agree.
 */
function createStamps() {
  const stamps = createStore('aptcal.locks', 'stamps');
  return {
    async catchUp(key) {
      const stamp = await get(key, stamps);
      const isBehind = () => stamp && localStorage.getItem(key) !== stamp;
      for (let looks = 0; looks < MOST_LOOKS && isBehind(); looks++) {
        await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
      }
    },
    async leave(key) {
      const stamp = nanoid();
      localStorage.setItem(key, stamp);
      await set(key, stamp, stamps);
    },
  };
}

/** As `createTurns`, across tabs. `isUrgent` work stops waiting when its page is closing. */
export function createLocks() {
  // Browsers keep Web Locks from a page that is served over plain http.
  if (!navigator.locks) return createTurns();
  const stamps = createStamps();
  const urgent = new Set();
  let isClosing = false;
  window.addEventListener('pageshow', () => (isClosing = false));
  window.addEventListener('pagehide', () => {
    isClosing = true;
    urgent.forEach((start) => start());
  });

  return (name, work, { isUrgent } = {}) =>
    new Promise((resolve) => {
      const key = `aptcal.lock.${name}`;
      let done;
      function start() {
        urgent.delete(start);
        resolve((done ??= Promise.resolve().then(work)));
        return done.catch(ignore);
      }
      async function hold() {
        await stamps.catchUp(key).catch(ignore);
        await start();
        await stamps.leave(key).catch(ignore);
      }
      if (isUrgent && isClosing) return void start();
      if (isUrgent) urgent.add(start);
      navigator.locks.request(key, hold).catch(start);
    });
}
