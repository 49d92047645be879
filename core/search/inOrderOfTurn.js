import { compareTurns } from '../steps/index.js';

/**
 * `{live, rest}`. `live` is what can still be applied for, and then what is further on, each by its
 * turn. `rest` is what has no dates yet, and then what has ended, the latest first.
 */
export function inOrderOfTurn(timelines, findTurn) {
  const [applying, furtherOn, rest] = [[], [], []];
  for (const timeline of timelines) {
    const turn = findTurn(timeline);
    if (turn) (turn.segment.isApplication ? applying : furtherOn).push({ timeline, turn });
    else rest.push({ timeline, endedAt: timeline.segments.at(-1)?.end ?? Number.MAX_SAFE_INTEGER });
  }
  const byTurn = (rows) => rows.sort((a, b) => compareTurns(a.turn, b.turn));
  const timelinesIn = (rows) => rows.map(({ timeline }) => timeline);
  return {
    live: timelinesIn([...byTurn(applying), ...byTurn(furtherOn)]),
    rest: timelinesIn(rest.sort((a, b) => b.endedAt - a.endedAt)),
  };
}
