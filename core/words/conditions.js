/** Whom a duty is for, until the user says that they won. */
export function conditionFor(segment, { timeline: { segments }, progress }) {
  if (progress.status === 'won') return null;
  if (segment.task !== 'documents') return segment.task === 'sign' ? 'ifWon' : null;
  const followsShortlist = segments.some(
    ({ task, start }) =>
      (task === 'result' && start >= segment.end) ||
      (task === 'shortlist' && start <= segment.start),
  );
  return followsShortlist ? 'ifShortlisted' : 'ifWon';
}

// Mid-sentence, an English label loses its capital.
export const onCondition = ({ t }, condition, line) =>
  condition ? t(`message.${condition}`, { text: line[0].toLowerCase() + line.slice(1) }) : line;
