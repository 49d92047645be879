// When a server's next import is due. Each replica asks this of the same stored attempts, since the
// portal's quota is for all of them together.
import { MINUTE, kstTime } from '#core';

const LISTS_EVERY_MS = 10 * MINUTE;
const LIST_HOURS = { from: '07:00', to: '19:00' };

/**
 * The job that is due at `now`, or null. `sources` are the stored attempts. `lanes` holds this
 * process's `{startedAt, running}` for each lane, since an import stores its attempts only at its end.
 */
export function findDueJob({ now, sources, lanes, intervalMs }) {
  const attempts = sources.map(({ lastAttemptAt }) => Date.parse(lastAttemptAt));
  // Only a whole import attempts every source, while any import attempts the lists.
  const lastImportAt = Math.max(lanes.import.startedAt, attempts.length && Math.min(...attempts));
  const lastListsAt = Math.max(lanes.import.startedAt, lanes.lists.startedAt, ...attempts);
  if (!lanes.import.running && now >= lastImportAt + intervalMs) return { isScheduled: true };

  const isDaytime = LIST_HOURS.from <= kstTime(now) && kstTime(now) <= LIST_HOURS.to;
  const areListsDue = isDaytime && !lanes.lists.running && now >= lastListsAt + LISTS_EVERY_MS;
  return areListsDue ? { isScheduled: true, isListsOnly: true } : null;
}
