// A reason is one test and how it came out: `{key, outcome, amount?}`. `amount` is its threshold.

export const MET = 'met';
export const UNMET = 'unmet';
/** The user left out an answer that the test needs. */
export const SKIPPED = 'skipped';
/** The answers are there, but only the announcement can settle it. */
export const UNSURE = 'unsure';
/** Worth knowing; it decides nothing. */
export const NOTE = 'note';

export const reason = (key, outcome, amount) => ({ key, outcome, amount });

/** From true, false, or null for an answer that was skipped. */
export const outcomeOf = (holds) => (holds === null ? SKIPPED : holds ? MET : UNMET);

export const not = (flag) => (flag === null ? null : !flag);

/** A test that may not apply to this notice at all cannot say no. */
export const doubted = (tested) =>
  tested.outcome === UNMET ? { ...tested, outcome: UNSURE } : tested;

/** For a threshold known only to lie between `low` and `high`. `reaches` may give null. */
export function reasonBetween(key, low, high, reaches) {
  const outcome = outcomeOf(reaches(high));
  if (outcome !== UNMET || low === high) return reason(key, outcome, high);
  return reaches(low) ? reason(key, UNSURE, high) : reason(key, UNMET, low);
}

export function verdictOf(reasons) {
  let verdict = 'eligible';
  for (const { outcome } of reasons) {
    if (outcome === UNMET) return 'no';
    if (outcome === SKIPPED || outcome === UNSURE) verdict = 'maybe';
  }
  return verdict;
}

const BEST_FIRST = ['eligible', 'check', 'maybe', 'no'];

export const betterVerdict = (a, b) => (BEST_FIRST.indexOf(b) < BEST_FIRST.indexOf(a) ? b : a);
