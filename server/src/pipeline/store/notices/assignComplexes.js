// Decides which notices are one complex. A duplicate is better than a wrong merge, so each link
// needs firm evidence and exactly one candidate.
import { addDays, groupedBy } from '#core';
import { UNDATED_LIFE_DAYS } from '../../../db/schema/content.js';
import { isRetitled } from '../../read/facts/retitled.js';
import { byAge, byFeed, feedOf } from './versions.js';

class Groups {
  #parents = new Map();

  findRoot(id) {
    let root = id;
    while (this.#parents.has(root)) root = this.#parents.get(root);
    return root;
  }

  join(a, b) {
    const [rootA, rootB] = [this.findRoot(a), this.findRoot(b)];
    if (rootA !== rootB) this.#parents.set(rootA, rootB);
  }

  areOne(notices) {
    return new Set(notices.map(({ id }) => this.findRoot(id))).size === 1;
  }
}

/** Titles come round again, so the earlier notice must still have been running. */
function wasRunningOn({ noticeDate, lastDay }, day) {
  if (!noticeDate || !day || day < noticeDate) return false;
  return day <= (lastDay ?? addDays(noticeDate, UNDATED_LIFE_DAYS));
}

/** The one complex among a correction's `earlier` notices that it can be of, if there is one. */
function findOriginal({ clues }, earlier, groups) {
  const running = earlier
    .filter((each) => each.clues.state !== 'cancelled')
    .filter((each) => wasRunningOn(each.clues, clues.noticeDate));
  const marked = running.filter((each) => each.clues.state === 'corrected');
  const candidates = marked.length > 0 ? marked : running;
  return {
    original: groups.areOne(candidates) ? candidates[0] : null,
    isAnyRunning: running.length > 0,
  };
}

// A title is its series, which is the feed, the category and the region, and then one word.
const seriesOf = ({ clues }) => clues.title.slice(0, clues.title.lastIndexOf(' '));

function findRetitledOriginal(correction, ofSeries, groups) {
  const { name, isRental, state, noticeDate } = correction.clues;
  const earlier = ofSeries.filter(
    (each) => wasRunningOn(each.clues, noticeDate) && byAge(each, correction) < 0,
  );
  if (earlier.some((each) => groups.areOne([each, correction]))) return null;
  const alike = earlier.filter(
    ({ clues }) => clues.isRental === isRental && isRetitled(clues.name, name),
  );
  const { original } = findOriginal(correction, alike, groups);
  // A cancellation ends alerts, so a likeness alone is not enough for it.
  const isDoubtful = state === 'cancelled' && original?.listed && original.clues.state === 'listed';
  return !isDoubtful && original;
}

/** No field links an LH correction to its original, and 마이홈's link may name a version we missed. */
function joinCorrections(notices, groups, isKnown) {
  const titled = notices.filter(({ clues }) => clues.title);
  const unmatched = [];
  for (const namesakes of groupedBy(titled, ({ clues }) => clues.title).values()) {
    for (const [index, notice] of namesakes.sort(byAge).entries()) {
      if (!notice.clues.isAmendment || isKnown(notice.clues.replaces)) continue;
      const { original, isAnyRunning } = findOriginal(notice, namesakes.slice(0, index), groups);
      if (original) groups.join(notice.id, original.id);
      else if (!isAnyRunning) unmatched.push(notice);
    }
  }
  const bySeries = groupedBy(titled, seriesOf);
  for (const notice of unmatched.sort(byAge)) {
    const original = findRetitledOriginal(notice, bySeries.get(seriesOf(notice)), groups);
    if (original) groups.join(notice.id, original.id);
  }
}

/** Two feeds' notices with the same estate name and winner day, and overlapping applications. */
function joinCopies(notices, groups) {
  const keyed = notices
    .filter(({ clues }) => clues.winnerDay && clues.applications)
    .flatMap((notice) => {
      const { estates, winnerDay, isRental } = notice.clues;
      return estates.map((estate) => ({ notice, key: `${winnerDay} ${isRental} ${estate}` }));
    });
  for (const alike of groupedBy(keyed, ({ key }) => key).values()) {
    const copies = alike.map(({ notice }) => notice);
    const feeds = [...groupedBy(copies, feedOf).values()];
    if (feeds.length < 2 || !feeds.every((ofFeed) => groups.areOne(ofFeed))) continue;
    const windows = feeds.map((ofFeed) => ofFeed.sort(byAge).at(-1).clues.applications);
    const doOverlap = windows.every((a) => windows.every((b) => a.from <= b.to));
    if (doOverlap) feeds.forEach(([{ id }]) => groups.join(id, copies[0].id));
  }
}

/** An id that an earlier import published is kept. Within one import, no race between feeds decides. */
function chooseSenior(members, now) {
  const isSettled = ({ id, complexId, firstReadAt }) => id === complexId && firstReadAt !== now;
  return members.sort(
    (a, b) =>
      isSettled(b) - isSettled(a) || a.firstReadAt - b.firstReadAt || byFeed(a, b) || byAge(a, b),
  )[0];
}

/**
 * A Map from each notice's id to its complex's. A notice is `{id, clues, firstReadAt}`, with
 * `complexId` if it was assigned before: notices that were joined once stay joined.
 */
export function assignComplexes(notices, now) {
  const ids = new Set(notices.map(({ id }) => id));
  const isKnown = (id) => ids.has(id);
  const groups = new Groups();
  for (const { id, complexId, clues } of notices) {
    for (const other of [complexId, clues.replaces, clues.sameAs].filter(isKnown)) {
      groups.join(id, other);
    }
  }
  joinCorrections(notices, groups, isKnown);
  joinCopies(notices, groups);

  const complexes = [...groupedBy(notices, ({ id }) => groups.findRoot(id)).values()];
  return new Map(
    complexes.flatMap((members) => {
      const senior = chooseSenior(members, now);
      return members.map(({ id }) => [id, senior.id]);
    }),
  );
}
