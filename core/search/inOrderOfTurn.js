import { compareTurns } from '../steps/index.js';

/**
 * `{live, rest}`. `live` is what can still be applied for, and then what is further on, each by its
 * turn. `rest` is what has no dates yet, and then what has ended, the latest first.
 */
export function inOrderOfTurn(timelines, findTurn) {
  const rows = timelines.map((timeline) => ({ timeline, turn: findTurn(timeline) }));
  const isFurtherOn = ({ turn }) => Number(!turn.segment.isApplication);
  const endedAt = ({ timeline }) => timeline.segments.at(-1)?.end ?? Number.MAX_SAFE_INTEGER;
  const live = rows
    .filter(({ turn }) => turn)
    .sort((a, b) => isFurtherOn(a) - isFurtherOn(b) || compareTurns(a.turn, b.turn));
  const rest = rows.filter(({ turn }) => !turn).sort((a, b) => endedAt(b) - endedAt(a));
  const timelinesIn = (some) => some.map(({ timeline }) => timeline);
  return { live: timelinesIn(live), rest: timelinesIn(rest) };
}
