// What is open to the user at one complex: by supply, and by unit type.
import { groupedBy } from '../collections.js';
import { UNRANKED_STAGES } from '../records/index.js';
import { explainVerdicts } from './judge.js';
import { UNMET } from './reasons.js';
import { isSplit, suppliesOf } from './supplies.js';

const BEST_FIRST = ['eligible', 'check', 'maybe', 'no'];
/** Newlywed, first-time and newborn units are never larger. */
const LARGEST_SPECIAL_M2 = 85;

const TESTS_OF_A_TYPE = ['deposit', 'notAlone', 'specialOnly'];

const isFailed = (key) => (one) =>
  one.key === key && (one.outcome === UNMET || key === 'specialOnly');

const bestOf = (verdicts) =>
  BEST_FIRST.find((best) => verdicts.some(({ verdict }) => verdict === best)) ?? 'no';

/** Whoever may apply in 1st priority has no use for 2nd. */
function withoutNeedless(verdicts) {
  const isFirst = ({ stage, verdict }) => stage === 'priority1' && verdict === 'eligible';
  return verdicts.some(isFirst) ? verdicts.filter(({ stage }) => stage !== 'priority2') : verdicts;
}

/** True or false, or null where the feed gives only the type's total. */
function hasUnitsFor(unitType, { stage, category }) {
  if (UNRANKED_STAGES.includes(stage)) return true;
  if (!isSplit(unitType)) {
    if (stage !== 'special') return true;
    const isCapped = category && category !== 'multiChild';
    return isCapped && unitType.areaM2 > LARGEST_SPECIAL_M2 ? false : null;
  }
  const supplies = suppliesOf(unitType);
  if (category) return supplies.includes(category);
  if (stage === 'special') return supplies.some((supply) => supply !== 'general');
  // What special supply leaves over goes to general supply.
  return supplies.includes('general') || null;
}

/**
 * `{verdict, supplies, lacks}` for a unit type. Each supply that is not ruled out is `{stage,
 * category, verdict}`, and `lacks` are the failed tests that depend on the type.
 */
export function judgeUnitType(profile, timeline, unitType) {
  const { stages } = explainVerdicts(profile, timeline, unitType);
  const offered = stages.filter((one) => hasUnitsFor(unitType, one) !== false);
  const supplies = offered
    .filter(({ verdict }) => verdict !== 'no')
    .map(({ stage, category, verdict }) => ({
      stage,
      category,
      verdict: hasUnitsFor(unitType, { stage, category }) ? verdict : 'maybe',
    }));
  const lacks = TESTS_OF_A_TYPE.flatMap(
    (key) => offered.flatMap(({ reasons }) => reasons).find(isFailed(key)) ?? [],
  );
  return { verdict: bestOf(supplies), supplies: withoutNeedless(supplies), lacks };
}

/** `judgeUnitType` for each of the terms' types. Those that come out alike share `unitTypes`. */
export function judgeUnitTypes(profile, timeline, unitTypes) {
  const judged = unitTypes.map((type) => [type, judgeUnitType(profile, timeline, type)]);
  const alike = groupedBy(judged, ([, outcome]) => JSON.stringify(outcome));
  return Array.from(alike.values(), (same) => ({
    ...same[0][1],
    unitTypes: same.map(([type]) => type),
  }));
}

/** The verdicts, as `explainVerdicts` gives them, that are `verdict` in a window not yet over. */
export function suppliesStillOpen(profile, timeline, verdict, now) {
  const isToCome = (stage) =>
    timeline.segments.some((one) => one.stage === stage && now < one.over);
  const { stages } = explainVerdicts(profile, timeline);
  return withoutNeedless(stages.filter((one) => one.verdict === verdict && isToCome(one.stage)));
}
