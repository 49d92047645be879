// A press often puts another control under the finger: a row moves up, a sheet opens or closes, a
// button changes its meaning. So a second press on the same spot within half a second is ignored.
const SETTLES_AFTER_MS = 500;
const SAME_SPOT = 24;

let last = null;

/** Notes the press, and says whether it is the second of a double tap. */
export function isSecondTap(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses no spot.
  if (!x && !y) return false;
  const at = Date.now();
  const isSecond =
    last !== null &&
    Math.abs(at - last.at) < SETTLES_AFTER_MS &&
    Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
  if (!isSecond) last = { x, y, at };
  return isSecond;
}

/** A handler that takes a double tap as one press, unless its control `repeats`. */
export const onceATap = (onPress, repeats) => (event) => {
  if (!isSecondTap(event) || repeats) onPress(event);
};

/** After typing, the next press is meant. */
export const forgetLastTap = () => void (last = null);
