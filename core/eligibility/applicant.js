import { addMonths } from '../time/index.js';

/**
 * The profile, with `monthsAfter(field, months)`: the day on which that many months have passed
 * since one of its dates, or null. Each is worked out once, so a test is only a comparison.
 */
export function toApplicant(profile) {
  const known = {};
  function monthsAfter(field, months) {
    if (!profile[field]) return null;
    return (known[field] ??= new Map()).get(months) ?? remember(field, months);
  }
  const remember = (field, months) =>
    known[field].set(months, addMonths(profile[field], months)).get(months);

  return {
    ...profile,
    monthsAfter,
    /** An anniversary counts as reached. Null when the date was skipped. */
    hasReached: (field, months, day) => profile[field] && monthsAfter(field, months) <= day,
  };
}

/** A home sold after the notice date was still owned on it. */
export const ownsHomeOn = ({ householdOwnsHome, homelessSince }, day) =>
  householdOwnsHome === false ? homelessSince > day : householdOwnsHome;
