import { DAY } from '../time/index.js';
import { isPostedAtMidnight } from './segments.js';

/**
 * Where the clock stands against a posting:
 * - `ahead`, then `tonight` on the day before one at 00:00;
 * - `today` throughout the day of one whose hour is not published;
 * - `posted` from a known hour until the interval ends (08:00, when the text goes out);
 * - `past` after that.
 */
export function winnerPhase(segment, now) {
  if (now >= segment.over) return 'past';
  if (now >= segment.start) return segment.hours === 'assumed' ? 'today' : 'posted';
  return isPostedAtMidnight(segment) && now >= segment.start - DAY ? 'tonight' : 'ahead';
}
