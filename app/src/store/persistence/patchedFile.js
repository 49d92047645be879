// 300 stars' schedules are megabytes, and a new star changes one of them. So a slice made of records
// by id is kept as a base file and a small patch beside it, which holds all that differs from the base.
import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';
import { decodeEnvelope, encode, encodeWhole } from './storedFormat';

const MOST_PATCHED = 24;
/** A patch of more than this share of the entries saves too little. */
const MOST_PATCHED_SHARE = 1 / 4;

const Removed = v.record(v.string(), v.array(v.string()));

const patchKey = (key) => `${key}.patch`;

const mapFields = (state, change) =>
  Object.fromEntries(Object.entries(state).map(([name, byId]) => [name, change(byId, name)]));

const countIds = (lists) => Object.values(lists).reduce((sum, ids) => sum + ids.length, 0);

/** Entries are never changed in place, so one that is the same object is the same. */
function findPatch(base, state) {
  const ids = mapFields(state, (byId) => Object.keys(byId));
  const changed = mapFields(state, (byId, name) =>
    ids[name].filter((id) => byId[id] !== base[name][id]),
  );
  const removed = mapFields(state, (byId, name) =>
    Object.keys(base[name]).filter((id) => !(id in byId)),
  );
  const size = countIds(changed) + countIds(removed);
  if (size > Math.min(MOST_PATCHED, countIds(ids) * MOST_PATCHED_SHARE)) return null;
  const entriesOf = (own, name) => Object.fromEntries(own.map((id) => [id, state[name][id]]));
  return { state: mapFields(changed, entriesOf), removed };
}

function applyPatch(base, { state, removed }) {
  const gone = v.parse(Removed, removed);
  return mapFields(base, (byId, name) => {
    const entries = { ...byId, ...state[name] };
    for (const id of gone[name] ?? []) delete entries[id];
    return entries;
  });
}

/**
 * A base and its patch share a `stamp`. A new base is written before its empty patch, so a run that
 * dies in between leaves a patch with another stamp, which is ignored: the base has it all.
 */
export function createPatchedFile(format, place) {
  const empty = mapFields(format.schema.entries, () => ({}));

  /** Another tab may have written a base of its own, on which this tab's patch would be ignored. */
  async function holdsBase(key, { stamp }) {
    try {
      return JSON.parse(await place.read(patchKey(key))).stamp === stamp;
    } catch {
      return false;
    }
  }

  return {
    async read(key, readText) {
      // The patch first: were another tab writing, an old base with a newer patch would lose the old one.
      const [patchText, text] = await Promise.all([patchKey(key), key].map(readText));
      if (text === null) return {};
      const base = decodeEnvelope(format, text);
      if (!base.stamp) return { state: base.state };
      const patch = patchText === null ? {} : decodeEnvelope(format, patchText);
      if (patch.stamp !== base.stamp) return { state: base.state };
      return { state: applyPatch(base.state, patch), base };
    },

    /** Writes to each of `keys` in turn, and resolves to the base that they then hold. */
    async write(keys, state, base) {
      const patch = base ? findPatch(base.state, state) : null;
      const holds = patch && (await Promise.all(keys.map((key) => holdsBase(key, base))));
      if (holds?.every(Boolean)) {
        const text = encode(format, patch.state, { stamp: base.stamp, removed: patch.removed });
        for (const key of keys) await place.write(patchKey(key), text);
        return base;
      }
      const stamp = nanoid();
      const text = encodeWhole(format, state, { stamp });
      for (const key of keys) {
        await place.write(key, text);
        await place.write(patchKey(key), encode(format, empty, { stamp, removed: {} }));
      }
      return { stamp, state };
    },
  };
}
