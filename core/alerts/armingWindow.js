import { DAY, MINUTE, kstDay, kstInstant } from '../time/index.js';

/** iOS keeps 64. The rest are kept for the renewal, a test alert and the night's new notices. */
const MOST_ARMED = 60;
/** So that many wins far ahead cannot crowd out tomorrow. */
const ALWAYS_SOONEST = 10;

/** Android wipes the alarms of an app that has not been opened for three months. */
const UNOPENED_FOR = 75 * DAY;
const ASKS_AGAIN_AFTER = 5 * DAY;

/** When to ask the user to open the app, if an `armed` instant lies beyond its being put to sleep. */
export function stayAwakeTime(armed, openedAt, now) {
  let at = kstInstant(kstDay(openedAt + UNOPENED_FOR), '20:00');
  while (at <= now + MINUTE) at += ASKS_AGAIN_AFTER;
  return armed.at(-1)?.at > at ? at : null;
}

/** The evening before the first alert that did not fit, or else halfway to it. */
function renewalTime(uncoveredFrom, now) {
  const eve = kstInstant(kstDay(uncoveredFrom), '20:00') - DAY;
  return eve > now + MINUTE ? eve : Math.floor((now + uncoveredFrom) / 2000) * 1000;
}

/**
 * Chooses which of the coming `instants` (`{at, hasWin, isHeld}`, in order) the phone gets: the
 * soonest, but always those of a won complex and those held. If some do not fit, `uncoveredFrom`
 * is the first of them, and `renewAt` is when to ask the user to open the app. `spare` is how
 * many lesser alerts there is still room for.
 */
export function armingWindow(instants, now) {
  const byClaim = new Set([
    ...instants.filter(({ isHeld }) => isHeld),
    ...instants.slice(0, ALWAYS_SOONEST),
    ...instants.filter(({ hasWin }) => hasWin),
    ...instants,
  ]);
  const chosen = new Set([...byClaim].slice(0, MOST_ARMED));
  const uncoveredFrom = instants.find((instant) => !chosen.has(instant))?.at ?? null;
  return {
    armed: instants.filter((instant) => chosen.has(instant)),
    spare: MOST_ARMED - chosen.size,
    uncoveredFrom,
    renewAt: uncoveredFrom && renewalTime(uncoveredFrom, now),
  };
}
