/** The choice that says no option of a criterion applies. It scores 0, and counts as an answer. */
export const NO_OPTION = -1;

/**
 * Names a criterion by all that it says. A choice is kept under this key, so that it stops
 * counting when a correction changes the criterion's words or points.
 */
export const criterionKey = (table, { key, label, options }) =>
  JSON.stringify([table.title, key, label, options.map((option) => [option.label, option.points])]);

/** `choices` holds an option's index, or NO_OPTION, under each answered criterion's key. */
export function sumRentalScore(table, choices) {
  const score = { total: 0, unanswered: 0 };
  for (const criterion of table.criteria) {
    const choice = choices[criterionKey(table, criterion)];
    if (choice === undefined) score.unanswered++;
    else score.total += criterion.options[choice]?.points ?? 0;
  }
  return score;
}
