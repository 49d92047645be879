/* global requestAnimationFrame, cancelAnimationFrame */
import { AppState } from 'react-native';

const LONGEST_WAIT_FOR_FRAME = 100;

/** Calls `work` once, after the next frame has been drawn. Returns how to call it off. */
export function afterFrame(work) {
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

/**
 * Resolves once the user can see what has just changed, so that what follows from a tap does not
 * hold back its answer. Timers stand still behind other apps, so there it resolves at once.
 */
export function whenDrawn() {
  if (AppState.currentState !== 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const leaving = AppState.addEventListener('change', finish);
    const cancel = afterFrame(finish);
    function finish() {
      leaving.remove();
      cancel();
      resolve();
    }
  });
}
