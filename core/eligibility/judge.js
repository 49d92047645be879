import { RESIDENCE_AUDIENCES, UNRANKED_STAGES, isUnfamiliar } from '../records/index.js';
import { dayRange } from '../schedule/index.js';
import { toApplicant } from './applicant.js';
import { NOTE, UNSURE, leadingDoubt, reason } from './reasons.js';
import { possibleAudiences } from './residence.js';
import { stageVerdictsFor } from './stageVerdicts.js';
import { isSpecialOnly } from './supplies.js';

const RENTAL_TYPES = ['privateRental', 'publicRental', 'happyHousing'];
const NO_SEGMENTS = [];
const DAY_UNSURE = reason('dayUnsure', NOTE);
const NO_OWN_WINDOW = reason('ownWindow', UNSURE);

const isOpenTo = ({ audiences }, names) => audiences.some((name) => names.includes(name));
const isByResidence = (segment) => isOpenTo(segment, RESIDENCE_AUDIENCES);

/** Which of a stage's windows the user's residence allows, and the reason to give, if any. */
function windowsByResidence(context, segments) {
  const { audiences } = segments[0];
  const isForAll =
    segments.length === 1 && audiences.includes('local') && audiences.includes('other');
  if (isForAll || !segments.some(isByResidence)) return { own: segments, remark: null };
  const possible = possibleAudiences(context, (name) =>
    segments.some((segment) => isOpenTo(segment, [name])),
  );
  const own = segments.filter((segment) => !isByResidence(segment) || isOpenTo(segment, possible));
  if (!own.length) return { own: segments, remark: NO_OWN_WINDOW };
  if (possible.length > 1) return { own, remark: own.length > 1 ? DAY_UNSURE : null };
  return { own, remark: reason(`${possible[0]}Day`, NOTE) };
}

function withRemark(decided, remark) {
  if (decided.verdict === 'no') return decided;
  const isDoubted = remark.outcome === UNSURE && decided.verdict === 'eligible';
  return {
    stage: decided.stage,
    category: decided.category,
    verdict: isDoubted ? 'maybe' : decided.verdict,
    reasons: [decided.reasons, remark],
  };
}

/** Calls `visit(segments, own, verdicts)` for each application stage, and returns the day judged. */
function eachStage(applicant, { complex, segments }, unitType, visit) {
  const stages = [];
  for (const segment of segments) {
    if (!segment.isApplication) continue;
    const known = segment.isSplit && stages.find((own) => own[0].stage === segment.stage);
    if (known) known.push(segment);
    else stages.push([segment]);
  }
  if (!stages.length || isUnfamiliar(complex)) return null;
  const day = complex.noticeDate ?? stages[0][0].firstDay;
  const context = { applicant, complex, unitType, day };
  const judgeStages = stageVerdictsFor(context);
  for (const ofStage of stages) {
    const verdicts = judgeStages(ofStage[0].stage, ofStage);
    // Most of the country's stages are closed to the user, whichever window would be theirs.
    if (verdicts[0].verdict === 'no' && !verdicts[0].category) {
      visit(ofStage, NO_SEGMENTS, verdicts);
      continue;
    }
    const { own, remark } = windowsByResidence(context, ofStage);
    visit(ofStage, own, remark ? verdicts.map((decided) => withRemark(decided, remark)) : verdicts);
  }
  return day;
}

/**
 * `{day, stages}`: the date that the verdicts hold for, and `{stage, category, verdict, reasons}`
 * records. With no `unitType`, a verdict is the best that any type gets.
 */
export function explainVerdicts(profile, timeline, unitType) {
  const stages = [];
  const day = eachStage(toApplicant(profile), timeline, unitType, (segments, own, verdicts) =>
    stages.push(
      ...verdicts.map((decided) => ({ ...decided, reasons: decided.reasons.flat(Infinity) })),
    ),
  );
  return { day, stages };
}

/** The best verdict among the categories that the segment is for. */
function bestVerdict({ items }, verdicts) {
  if (!verdicts[0].category) return verdicts[0].verdict;
  let best = null;
  for (const { category, verdict } of verdicts) {
    const isBetter = best === null || best === 'no' || verdict === 'eligible';
    if (isBetter && items.some((item) => item.supplyCategory === category)) best = verdict;
  }
  // With none, it is a window of its own for a kind that the check doesn't ask about.
  return best ?? 'maybe';
}

function withoutSegments(timeline, dropped) {
  const segments = timeline.segments.filter((segment) => !dropped.includes(segment));
  return { ...timeline, segments, days: dayRange(segments) };
}

function judgeTimeline(applicant, timeline) {
  // Until when a window of each verdict is open or still to come.
  const judgement = { eligible: 0, check: 0, maybe: 0, toCheck: null, ownTimeline: timeline };
  if (timeline.complex.status === 'cancelled') return judgement;
  const dropped = [];
  eachStage(applicant, timeline, null, (segments, own, verdicts) => {
    if (verdicts[0].verdict === 'check') judgement.toCheck = leadingDoubt(verdicts[0].reasons);
    for (const segment of segments) {
      const verdict = own.includes(segment) ? bestVerdict(segment, verdicts) : 'no';
      if (verdict === 'no') dropped.push(segment);
      else judgement[verdict] = Math.max(judgement[verdict], segment.over);
    }
  });
  if (dropped.length && standingAt(judgement, 0) !== 'no')
    judgement.ownTimeline = withoutSegments(timeline, dropped);
  return judgement;
}

/**
 * A function from a timeline to its judgement for this profile, worked out once. `standingAt` reads
 * it. Its `ownTimeline` is the timeline without the windows that aren't the user's, or whole if none is.
 * `toCheck` is the reason to give beside "check".
 */
export function createJudge(profile) {
  const applicant = toApplicant(profile);
  const known = new WeakMap();
  return (timeline) => {
    let judgement = known.get(timeline);
    if (!judgement) {
      judgement = judgeTimeline(applicant, timeline);
      known.set(timeline, judgement);
      if (judgement.ownTimeline !== timeline) known.set(judgement.ownTimeline, judgement);
    }
    return judgement;
  };
}

/** The best verdict among the windows that are open or still to come; "no" if there are none. */
export function standingAt({ eligible, check, maybe }, now) {
  if (now < eligible) return 'eligible';
  if (now < check) return 'check';
  return now < maybe ? 'maybe' : 'no';
}

export const canStillApply = ({ segments }, now) =>
  segments.some(({ isApplication, over }) => isApplication && now < over);

/** Whether an offer that looks open to all has only special units. It needs no profile. */
export const isUnrankedForSpecialOnly = ({ complex, segments }) =>
  isSpecialOnly({ complex }) && segments.some(({ stage }) => UNRANKED_STAGES.includes(stage));

/** Public rentals are at best "maybe", so a list of only rentals starts with its maybes shown. */
export const choosesOnlyRentals = ({ housingTypes }) =>
  housingTypes.length > 0 && housingTypes.every((type) => RENTAL_TYPES.includes(type));

/** The user's own timelines as `{passing, withMaybes}`, in order, and `counts` by verdict. */
export function sortOutEligible(timelines, judge, now) {
  const counts = { eligible: 0, check: 0, maybe: 0 };
  const passing = [];
  const withMaybes = [];
  for (const timeline of timelines) {
    if (!canStillApply(timeline, now)) continue;
    const judgement = judge(timeline);
    const standing = standingAt(judgement, now);
    if (standing === 'no') continue;
    counts[standing] += 1;
    const { ownTimeline } = judgement;
    withMaybes.push(ownTimeline);
    if (standing !== 'maybe') passing.push(ownTimeline);
  }
  return { passing, withMaybes, counts };
}

/** When an application window last closed. Standings are the same then as they are `now`. */
export function lastClosing(timelines, now) {
  let last = 0;
  for (const { segments } of timelines) {
    for (const { isApplication, over } of segments) {
      if (isApplication && over <= now && over > last) last = over;
    }
  }
  return last;
}
