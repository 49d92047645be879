// The Watchlist's groups. They only cut the stars' one order, so its first row stays the home card's.
import { groupedBy } from '../collections.js';
import { winnerPhase } from '../schedule/index.js';
import { addDays, kstDay, weekdayOf } from '../time/index.js';
import { waitingFor } from './waiting.js';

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

/**
 * Ordered stars, each `{timeline, turn, user}`, as `{group, stars}` for each group
 * that has any. A star that has not been fetched has no `timeline`.
 */
export function groupStars(stars, now) {
  function groupOf({ timeline, turn, user }) {
    if (turn) return groupOfTurn(turn, now);
    return !timeline || waitingFor(timeline, user, now) ? 'undated' : 'ended';
  }
  const byGroup = groupedBy(stars, groupOf);
  return GROUPS.filter((group) => byGroup.has(group)).map((group) => ({
    group,
    stars: byGroup.get(group),
  }));
}
