// Which complexes are new to a saved search, and when to tell of them. The `memory` is:
// - `saved`: the searches, each `{id, filters, hasLooked}`. Ids only ever rise.
// - `arrivals`: for every complex met, the id of the latest search that was looking by then. It is
//   new to that search and to the earlier ones, which no change of the device's clock can upset.
// - `finds`: for each new complex that matched, `{tellAt, remindAt, isSeen}`. `tellAt` is null
//   until it is told or set for the morning.
import { groupedBy } from '../collections.js';
import { canStillApply, standingAt } from '../eligibility/index.js';
import { DAY, MINUTE, kstDay, kstInstant } from '../time/index.js';
import { createMatcher } from './filters.js';

export const MAX_SEARCHES = 10;

/** Complexes that have left the content are remembered too, since one may be listed again. */
const MOST_DEPARTED = 2000;
const WITHDRAWN = ['cancelled', 'unlisted'];
const NO_FIND = { tellAt: null, remindAt: null, isSeen: false };

export const nextApplication = ({ segments }, now) =>
  segments.find(({ isApplication, over }) => isApplication && now < over);

const isOnOffer = (timeline, now) =>
  !WITHDRAWN.includes(timeline.complex.status) && (!timeline.days || canStillApply(timeline, now));

/** A test of what can still be applied for. "Eligible only" drops just a sure "no", given a `judge`. */
export function createSearchTest({ filters }, judge, now) {
  const matches = createMatcher(filters);
  return (timeline) =>
    matches(timeline.complex) &&
    isOnOffer(timeline, now) &&
    (!filters.eligibleOnly || !judge || standingAt(judge(timeline), now) !== 'no');
}

/** A function from a timeline to the searches that it matches and is new to. */
function createFinder({ saved, arrivals }, judge, now) {
  const tests = saved.map((search) => ({
    id: search.id,
    test: createSearchTest(search, judge, now),
  }));
  return (timeline) => {
    const arrival = arrivals[timeline.complex.id];
    return tests.filter(({ id, test }) => id <= arrival && test(timeline)).map(({ id }) => id);
  };
}

/** What is known under the complex's id, or under any that was merged into it. */
const knownOf = (records, { id, aliases }) =>
  [id, ...aliases].map((one) => records[one]).filter((record) => record !== undefined);

function noteArrivals({ saved, arrivals }, timelines) {
  const latest = Math.max(0, ...saved.filter(({ hasLooked }) => hasLooked).map(({ id }) => id));
  const present = new Map(
    timelines.map(({ complex }) => {
      const known = knownOf(arrivals, complex);
      return [complex.id, known.length ? Math.min(...known) : latest];
    }),
  );
  const departed = Object.entries(arrivals).filter(([id]) => !present.has(id));
  return Object.fromEntries([...departed.slice(-MOST_DEPARTED), ...present]);
}

const mergedFind = (finds) => ({
  tellAt: finds.find(({ tellAt }) => tellAt !== null)?.tellAt ?? null,
  remindAt: finds[0].remindAt,
  isSeen: finds.some(({ isSeen }) => isSeen),
});

/** It follows a corrected date, but once it has rung there is no second one. */
function reminderTime({ segments }, { remindAt }, now) {
  if (remindAt !== null && remindAt <= now) return remindAt;
  const first = segments.find(({ isApplication }) => isApplication);
  const at = first && kstInstant(first.firstDay, '09:00');
  return at > now ? at : null;
}

/** The memory after a look at all the current `timelines`. A search's first look finds nothing. */
export function lookForNotices(memory, timelines, judge, now) {
  const arrivals = noteArrivals(memory, timelines);
  const searchesFinding = createFinder({ ...memory, arrivals }, judge, now);
  const finds = Object.fromEntries(Object.entries(memory.finds).filter(([id]) => id in arrivals));
  for (const timeline of timelines) {
    const known = knownOf(memory.finds, timeline.complex);
    if (!known.length && !searchesFinding(timeline).length) continue;
    const find = known.length ? mergedFind(known) : NO_FIND;
    finds[timeline.complex.id] = { ...find, remindAt: reminderTime(timeline, find, now) };
  }
  return { saved: memory.saved.map((search) => ({ ...search, hasLooked: true })), arrivals, finds };
}

/** The finds that can still be applied for, soonest first, each with its `timeline` and `searchIds`. */
export function listFinds(memory, timelines, judge, now) {
  const searchesFinding = createFinder(memory, judge, now);
  const finds = timelines
    .filter(({ complex }) => memory.finds[complex.id])
    .map((timeline) => ({
      timeline,
      searchIds: searchesFinding(timeline),
      ...memory.finds[timeline.complex.id],
    }))
    .filter(({ searchIds }) => searchIds.length);
  const closesAt = ({ timeline }) => nextApplication(timeline, now)?.end ?? Number.MAX_SAFE_INTEGER;
  return finds.sort((a, b) => closesAt(a) - closesAt(b));
}

/** `now`, or the coming 08:00 if it is past 22:00. The last minute is too short to set an alarm. */
export function tellingTime(now) {
  const morning = kstInstant(kstDay(now), '08:00');
  if (now < morning - MINUTE) return morning;
  return now < kstInstant(kstDay(now), '22:00') ? now : morning + DAY;
}

/** What is set for after `from`, as `{mornings, reminders}`: lists of `{at, timelines}`, in order. */
export function planNotices(finds, from) {
  const unseen = finds.filter(({ isSeen, tellAt }) => !isSeen && tellAt !== null);
  const byInstant = (field) =>
    Array.from(
      groupedBy(
        unseen.filter((find) => find[field] > from),
        (find) => find[field],
      ),
      ([at, due]) => ({ at, timelines: due.map(({ timeline }) => timeline) }),
    ).sort((a, b) => a.at - b.at);
  return { mornings: byInstant('tellAt'), reminders: byInstant('remindAt') };
}
