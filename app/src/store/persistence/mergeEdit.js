import { distinct, isAlike } from '@aptcal/core';

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const byIdentity = (list) => new Map(list.map((item) => [item?.id ?? JSON.stringify(item), item]));

const byKey = (record) => new Map(Object.entries(record));

function mergeEntries(before, after, theirs) {
  return distinct([...theirs.keys(), ...after.keys()])
    .map((key) => [key, mergeEdit(before.get(key), after.get(key), theirs.get(key))])
    .filter(([, value]) => value !== undefined);
}

/** What an entry that both tabs have just made is taken to have started as. */
const isBlank = (value) => value === null || value === false;

/**
 * Makes in `theirs` the edit that turned `before` into `after`. Records merge by key, and lists by
 * their items' ids or values. Where both changed one value, this edit is the later and wins.
 */
export function mergeEdit(before, after, theirs) {
  if (isAlike(before, after)) return theirs;
  if (isAlike(before, theirs)) return after;
  if (before === undefined && isBlank(after)) return theirs;
  if (Array.isArray(after) && Array.isArray(theirs)) {
    const lists = [before ?? [], after, theirs].map(byIdentity);
    return mergeEntries(...lists).map(([, item]) => item);
  }
  if (isRecord(after) && isRecord(theirs)) {
    return Object.fromEntries(mergeEntries(...[before ?? {}, after, theirs].map(byKey)));
  }
  return after;
}
