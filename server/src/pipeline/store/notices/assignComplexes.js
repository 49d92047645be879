// Decides which notices are one complex. A duplicate is better than a wrong merge, so each link
// needs firm evidence and exactly one candidate.
import { addDays, groupedBy } from '#core';
import { UNDATED_LIFE_DAYS } from '../../../db/schema/content.js';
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

/** No field links an LH correction to its original, and 마이홈's link may name a version we missed. */
function joinCorrections(notices, groups, isKnown) {
  const titled = notices.filter(({ clues }) => clues.title);
  for (const namesakes of groupedBy(titled, ({ clues }) => clues.title).values()) {
    for (const [index, { id, clues }] of namesakes.sort(byAge).entries()) {
      if (!clues.isAmendment || isKnown(clues.replaces)) continue;
      const running = namesakes
        .slice(0, index)
        .filter((each) => each.clues.state !== 'cancelled')
        .filter((each) => wasRunningOn(each.clues, clues.noticeDate));
      const marked = running.filter((each) => each.clues.state === 'corrected');
      const candidates = marked.length > 0 ? marked : running;
      if (groups.areOne(candidates)) groups.join(id, candidates[0].id);
    }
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
