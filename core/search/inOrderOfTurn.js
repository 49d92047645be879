/**
 * What can still be applied for, and then what is further on, each by its nearest turn. After those
 * comes what has no dates yet, and what has ended, the latest first.
 */
export function inOrderOfTurn(timelines, findTurn) {
  const ranked = timelines.map((timeline) => {
    const turn = findTurn(timeline);
    if (turn) return { timeline, group: turn.segment.isApplication ? 0 : 1, at: turn.at };
    return { timeline, group: timeline.days ? 3 : 2, at: -(timeline.segments.at(-1)?.end ?? 0) };
  });
  return ranked.sort((a, b) => a.group - b.group || a.at - b.at).map(({ timeline }) => timeline);
}
