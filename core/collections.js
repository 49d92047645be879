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
