import { distinct, groupedBy } from '../collections.js';

/** The choice that says no option of a criterion applies. It scores 0, and counts as an answer. */
export const NO_OPTION = -1;

/**
 * Names a criterion by all that it says. A choice is kept under this key, so that it stops
 * counting when a correction changes the criterion's words or points.
 */
export const criterionKey = (table, { key, label, options }) =>
  JSON.stringify([table.title, key, label, options.map((option) => [option.label, option.points])]);

const kindOf = (name) => (name.includes('순위') ? 'rank' : 'group');

/**
 * What to ask before the criteria: `{kind, key, names}` for the ranks, and for the groups, to which
 * the table keeps any points. The answer is kept among the choices, as an index into `names`.
 */
export function standingQuestions(table) {
  const parts = table.criteria.flatMap((criterion) => [criterion, ...criterion.options]);
  const named = distinct(parts.flatMap(({ onlyFor }) => onlyFor ?? [])).sort();
  return Array.from(groupedBy(named, kindOf), ([kind, names]) => ({
    kind,
    key: JSON.stringify([table.title, kind, names]),
    names,
  }));
}

/** Every key under which the table can hold a choice. */
export const choiceKeys = (table) => [
  ...standingQuestions(table).map(({ key }) => key),
  ...table.criteria.map((criterion) => criterionKey(table, criterion)),
];

/**
 * The criteria that the user's rank and group may claim, as `{key, label, options}` with each
 * option's `index` in the table. Null until both have been answered.
 */
export function offeredCriteria(table, choices) {
  const questions = standingQuestions(table);
  if (questions.some(({ key }) => choices[key] === undefined)) return null;
  const own = questions.map(({ key, names }) => names[choices[key]]);
  const isOwn = ({ onlyFor }) =>
    [...groupedBy(onlyFor ?? [], kindOf).values()].every((names) =>
      names.some((name) => own.includes(name)),
    );
  return table.criteria
    .filter(isOwn)
    .map((criterion) => ({
      key: criterionKey(table, criterion),
      label: criterion.label,
      options: criterion.options.map((option, index) => ({ ...option, index })).filter(isOwn),
    }))
    .filter(({ options }) => options.length > 0);
}

/** `choices` holds an option's index, or NO_OPTION, under each answered criterion's key. */
export function sumRentalScore(table, choices) {
  const score = { total: 0, unanswered: 0 };
  for (const { key, options } of offeredCriteria(table, choices) ?? []) {
    const chosen = options.find(({ index }) => index === choices[key]);
    if (chosen) score.total += chosen.points;
    else if (choices[key] !== NO_OPTION) score.unanswered++;
  }
  return score;
}
