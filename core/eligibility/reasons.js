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
export const toOutcome = (holds) => (holds === null ? SKIPPED : holds ? MET : UNMET);

export const not = (flag) => (flag === null ? null : !flag);

/** True if any is, and otherwise null if any was skipped. */
export const anyOf = (...flags) => flags.includes(true) || (flags.includes(null) ? null : false);

/** A test that may not apply to this notice at all cannot say no. */
export const doubted = (tested) =>
  tested.outcome === UNMET ? reason(tested.key, UNSURE, tested.amount) : tested;

/** For a threshold known only to lie between `low` and `high`. `reaches` may give null. */
export function reasonBetween(key, low, high, reaches) {
  const outcome = toOutcome(reaches(high));
  if (outcome !== UNMET || low === high) return reason(key, outcome, high);
  return reaches(low) ? reason(key, UNSURE, high) : reason(key, UNMET, low);
}

/** Stages share most of their tests, so lists of reasons nest instead of being copied. */
export function combineReasons(reasons) {
  let verdict = 'eligible';
  for (const part of reasons) {
    const own = Array.isArray(part) ? combineReasons(part) : verdictOfOutcome(part.outcome);
    if (own === 'no') return own;
    if (own === 'maybe') verdict = own;
  }
  return verdict;
}

function verdictOfOutcome(outcome) {
  if (outcome === MET || outcome === NOTE) return 'eligible';
  return outcome === UNMET ? 'no' : 'maybe';
}

/** The one reason to name where there is room for one. That an offer is for others comes first. */
export function leadingDoubt(reasons) {
  const all = reasons.flat();
  const first = (outcome) => all.find((one) => one.outcome === outcome);
  return (
    all.find(({ key }) => key === 'specialOnly') ?? first(UNMET) ?? first(UNSURE) ?? first(SKIPPED)
  );
}
