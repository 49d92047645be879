import { shallowEqual } from 'react-redux';
import { NewerFormatError, decode, encode } from './storedFormat';

/**
 * Keeps one slice on the device. Left to itself, redux-persist answers a failed load by saving
 * the empty state over the user's. Here a slice that did not load is never written, and a second
 * copy stands in for it. A `disposable` slice is a cache: it has no copy, and just starts empty.
 */
export function createSliceVault(name, format, place, report) {
  const key = `aptcal.${name}`;
  const copyKey = `${key}.copy`;
  const asideKey = `${key}.unreadable`;
  let isBlocked = true;
  let saved;
  let latest;
  let writing = Promise.resolve();

  /** `{state}`, with none on a first run, or `{failure}`: `damaged` or `inaccessible`. */
  async function readFrom(source) {
    let text;
    try {
      text = await place.read(source);
      return { state: text === null ? undefined : decode(format, text) };
    } catch (error) {
      const isDamaged = text !== undefined && !(error instanceof NewerFormatError);
      return { failure: isDamaged ? 'damaged' : 'inaccessible' };
    }
  }

  async function load() {
    const main = await readFrom(key);
    const copy = main.state || format.disposable ? {} : await readFrom(copyKey);
    // The copy is written first, so it is never older than a main row that is damaged or gone.
    const isRecovered = copy.state && main.failure !== 'inaccessible';
    isBlocked = Boolean(main.failure || copy.failure) && !isRecovered && !format.disposable;
    saved = main.state;
    report(isBlocked ? 'unreadable' : null);
    return main.state ?? copy.state;
  }

  async function writeLatest() {
    const state = latest;
    if (isBlocked || !state || shallowEqual(state, saved)) return;
    const text = encode(format, state);
    try {
      if (!format.disposable) await place.write(copyKey, text);
      await place.write(key, text);
      saved = state;
      report(null);
    } catch {
      // A cache that cannot be kept loses nothing: the next start fetches it again.
      if (!format.disposable) report('unsaved');
    }
  }

  function save(state = latest) {
    latest = state;
    return (writing = writing.then(writeLatest));
  }

  /** Gives up on what could not be read, keeping its text aside, and saves what is on screen. */
  async function abandon() {
    const text = await place.read(key).catch(() => null);
    if (text) await place.write(asideKey, text);
    isBlocked = false;
    await save();
  }

  /** Overwrites every trace with `state`, also those that could not be read. It rejects on failure. */
  async function erase(state) {
    await writing;
    const text = encode(format, state);
    await Promise.all([copyKey, key, asideKey].map((target) => place.write(target, text)));
    isBlocked = false;
    latest = saved = state;
    report(null);
  }

  return { key, erase, load, save, abandon, isBlocked: () => isBlocked };
}
