/** A Map from each key to its values, in the order met. Hermes has no `Map.groupBy`. */
export function groupedBy(values, keyOf) {
  const groups = new Map();
  for (const value of values) {
    const key = keyOf(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export const distinct = (values) => [...new Set(values)];

/** For plain data whose keys come in one order. */
export const isAlike = (one, other) =>
  one === other || JSON.stringify(one) === JSON.stringify(other);

const MOST_REMEMBERED = 20_000;

/** A calendar converts and words the same few hundred days over and over. */
export function remembering(convert) {
  const known = new Map();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      known.set(key, (value = convert(key)));
    }
    return value;
  };
}

/** For objects that are never changed in place. What it remembers goes when the object does. */
export function rememberingByIdentity(convert) {
  const known = new WeakMap();
  return (key) => {
    let value = known.get(key);
    if (value == null) known.set(key, (value = convert(key)));
    return value;
  };
}
