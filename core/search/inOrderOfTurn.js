/** The nearest turn first; then what has no dates yet; then what has ended, the latest first. */
export function inOrderOfTurn(entries, turnOf) {
  const ranked = entries.map((entry) => {
    const turn = turnOf(entry);
    if (turn) return { entry, group: 0, at: turn.at };
    return { entry, group: entry.days ? 2 : 1, at: -(entry.segments.at(-1)?.end ?? 0) };
  });
  return ranked.sort((a, b) => a.group - b.group || a.at - b.at).map(({ entry }) => entry);
}
