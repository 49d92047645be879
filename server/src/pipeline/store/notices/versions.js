import { groupedBy } from '#core';

/** The issuer's own feed comes first. */
const FEEDS = ['lh', 'applyhome', 'myhome'];

export const feedOf = ({ id }) => id.slice(0, id.indexOf('-'));

export const byFeed = (a, b) => FEEDS.indexOf(feedOf(a)) - FEEDS.indexOf(feedOf(b));

const compareText = new Intl.Collator('en', { numeric: true }).compare;

/** Orders the versions of one notice in one feed, the original first. */
export function byAge(a, b) {
  if (a.clues.replaces === b.id) return 1;
  if (b.clues.replaces === a.id) return -1;
  return (
    a.clues.isAmendment - b.clues.isAmendment ||
    compareText(a.clues.noticeDate ?? '', b.clues.noticeDate ?? '') ||
    compareText(a.id, b.id)
  );
}

/** A complex's notices, as one list for each feed with its newest version first. */
export const versionsByFeed = (notices) =>
  [...groupedBy(notices.toSorted(byFeed), feedOf).values()].map((versions) =>
    versions.sort(byAge).reverse(),
  );
