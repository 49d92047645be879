import { shallowEqual } from 'react-redux';
import { createPatchedFile } from './patchedFile';
import { NewerFormatError, decode, encodeWhole } from './storedFormat';

/**
 * Keeps one slice on the device. Left to itself, redux-persist answers a failed load by saving
 * the empty state over the user's. Here a slice that did not load is never written, and a second
 * copy stands in for it. A `disposable` slice is a cache: it has no copy, and just starts empty.
 *
 * `slice` is `{name, current(), show(state), report(problem)}`. Where other tabs write to `place`
 * too, `sharing` is `{edits, exclusively(work)}`.
 */
export function createSliceVault(slice, format, place, sharing) {
  const key = `aptcal.${slice.name}`;
  const copyKey = `${key}.copy`;
  const asideKey = `${key}.unreadable`;
  const patched = format.patched && createPatchedFile(format, place);
  let isBlocked = true;
  // The row as it was last read or written: `{state, text, base}`. Only a shared row keeps its
  // text, and only a patched file has a base.
  let saved = {};
  let queue = Promise.resolve();

  const remember = ({ state, text, base }) => (saved = { state, text: sharing && text, base });

  function inTurn(work) {
    const done = queue.then(work);
    queue = done.catch(() => {});
    return done;
  }

  const alone = (work) => (sharing ? sharing.exclusively(work) : work());

  /** `{state, text}`, with no state on a first run, or `{failure}`: `damaged`, `newer` or `inaccessible`. */
  async function readFrom(source, knownText = null) {
    let isInaccessible = false;
    async function readText(name) {
      try {
        return await place.read(name);
      } catch (error) {
        isInaccessible = true;
        throw error;
      }
    }
    try {
      if (patched) return await patched.read(source, readText);
      const text = await readText(source);
      return text === null || text === knownText ? {} : { text, state: decode(format, text) };
    } catch (error) {
      if (error instanceof NewerFormatError) return { failure: 'newer' };
      return { failure: isInaccessible ? 'inaccessible' : 'damaged' };
    }
  }

  async function load() {
    const main = await readFrom(key);
    const copy = main.state || format.disposable ? {} : await readFrom(copyKey);
    // The copy is written first, so it is never older than a main row that is damaged or gone.
    const isRecovered = copy.state && [undefined, 'damaged'].includes(main.failure);
    isBlocked = Boolean(main.failure || copy.failure) && !isRecovered && !format.disposable;
    remember(main);
    sharing?.edits.forget();
    slice.report(isBlocked ? 'unreadable' : null);
    return main.state ?? copy.state;
  }

  async function reload() {
    const state = await load();
    if (state) slice.show(state);
  }

  /** Takes in what another tab has saved, and keeps this tab's unsaved edits on top of it. */
  async function catchUp() {
    const { state, text, failure } = await readFrom(key, saved.text);
    if (failure === 'newer' && !format.disposable) {
      isBlocked = true;
      slice.report('unreadable');
    }
    if (!state) return;
    remember({ state, text });
    slice.show(sharing.edits.redoOn(state));
  }

  /** Resolves to what to remember. The copy is written first. */
  async function writeToPlace(state) {
    const keys = format.disposable ? [key] : [copyKey, key];
    if (patched) return { state, base: await patched.write(keys, state, saved.base) };
    const text = encodeWhole(format, state);
    if (text !== saved.text) for (const target of keys) await place.write(target, text);
    return { state, text };
  }

  async function write() {
    const editCount = sharing?.edits.count();
    try {
      remember(await writeToPlace(slice.current()));
      sharing?.edits.forget(editCount);
      slice.report(null);
    } catch {
      // What the place now holds is not known, so nothing may be patched onto it.
      saved.base = undefined;
      // A cache that cannot be kept loses nothing: the next start fetches it again.
      if (!format.disposable) slice.report('unsaved');
    }
  }

  async function saveChanges() {
    if (isBlocked || shallowEqual(slice.current(), saved.state)) return;
    await alone(async () => {
      if (sharing) await catchUp();
      if (!isBlocked) await write();
    });
  }

  /** Gives up on what could not be read, keeping its text aside, and saves what is on screen. */
  async function abandon() {
    const text = await place.read(key).catch(() => null);
    if (text) await place.write(asideKey, text);
    isBlocked = false;
    await write();
  }

  /** Overwrites every trace with `state`, also those that could not be read. It rejects on failure. */
  async function erase(state) {
    const text = encodeWhole(format, state);
    await Promise.all([copyKey, key, asideKey].map((target) => place.write(target, text)));
    isBlocked = false;
    remember({ state, text });
    sharing?.edits.forget();
    slice.report(null);
  }

  return {
    key,
    load,
    save: () => inTurn(saveChanges),
    retry: () => inTurn(() => (isBlocked ? reload() : saveChanges())),
    refresh: () => sharing && inTurn(() => (isBlocked ? reload() : catchUp())),
    abandon: () => inTurn(() => isBlocked && alone(abandon)),
    erase: (state) => inTurn(() => alone(() => erase(state))),
  };
}
