import { DAY, MINUTE, kstDay, kstInstant } from '../time/index.js';

/** iOS keeps 64. The rest are kept for the renewal, a test alert and the night's new notices. */
const MOST_ARMED = 60;
/** So that many wins far ahead cannot crowd out tomorrow. */
const ALWAYS_SOONEST = 10;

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
