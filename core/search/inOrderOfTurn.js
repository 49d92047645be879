/**
 * What can still be applied for, and then what is further on, each by its nearest turn. After those
 * comes what has no dates yet, and what has ended, the latest first.
 */
export function inOrderOfTurn(entries, turnOf) {
  const ranked = entries.map((entry) => {
    const turn = turnOf(entry);
    if (turn) return { entry, group: turn.segment.isApplication ? 0 : 1, at: turn.at };
    return { entry, group: entry.days ? 3 : 2, at: -(entry.segments.at(-1)?.end ?? 0) };
  });
  return ranked.sort((a, b) => a.group - b.group || a.at - b.at).map(({ entry }) => entry);
}
