// The Watchlist's groups. They only cut the stars' one order, so its first row stays the home card's.
import { groupedBy } from '../collections.js';
import { addDays, kstDay, weekdayOf } from '../time/index.js';
import { winnerPhase } from './winnerPhase.js';

const GROUPS = ['today', 'thisWeek', 'later', 'undated', 'ended'];

function groupOfTurn({ segment, edge, at }, now) {
  const today = kstDay(now);
  // 24:00 belongs to the day that it ends.
  const day = edge === 'closes' ? segment.lastDay : kstDay(at);
  // A result at 00:00 tomorrow is tonight's, and on a Saturday must not read as next week's.
  const isTonight = edge === 'posted' && winnerPhase(segment, now) === 'tonight';
  if (day <= today || isTonight) return 'today';
  return day <= addDays(today, 6 - weekdayOf(today)) ? 'thisWeek' : 'later';
}

/** Whether a star with no turn can still get one: its dates, a contract or a reserve's call. */
function awaitsDate({ timeline, status, reserveListEnd }, now) {
  if (!timeline) return true;
  if (timeline.complex.status === 'cancelled') return false;
  if (status === 'reserve') return !reserveListEnd || kstDay(now) <= reserveListEnd;
  if (status === 'won') return !timeline.segments.some(({ stage }) => stage === 'contract');
  return !timeline.days && (!status || status === 'applied');
}

/**
 * Ordered stars, each `{timeline, turn, status, reserveListEnd}`, as `{group, stars}` for each group
 * that has any. A star that has not been fetched has no `timeline`.
 */
export function groupStars(stars, now) {
  const groupOf = (star) =>
    star.turn ? groupOfTurn(star.turn, now) : awaitsDate(star, now) ? 'undated' : 'ended';
  const byGroup = groupedBy(stars, groupOf);
  return GROUPS.filter((group) => byGroup.has(group)).map((group) => ({
    group,
    stars: byGroup.get(group),
  }));
}
