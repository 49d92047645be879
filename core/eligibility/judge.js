import { groupedBy } from '../collections.js';
import { toApplicant } from './applicant.js';
import { NOTE, UNSURE, betterVerdict, reason, verdictOf } from './reasons.js';
import { RESIDENCE_AUDIENCES, possibleAudiences } from './residence.js';
import { stageVerdictsFor } from './stageVerdicts.js';

const DAY_UNSURE = reason('dayUnsure', NOTE);
const NO_OWN_WINDOW = reason('ownWindow', UNSURE);

const isByResidence = ({ audiences }) =>
  audiences.some((name) => RESIDENCE_AUDIENCES.includes(name));

/** Which of a stage's windows the user's residence allows, and the reason to give, if any. */
function windowsByResidence(context, segments) {
  if (!segments.some(isByResidence)) return { own: segments };
  const possible = possibleAudiences(context, (name) =>
    segments.some(({ audiences }) => audiences.includes(name)),
  );
  const own = segments.filter(
    (segment) =>
      !isByResidence(segment) || segment.audiences.some((name) => possible.includes(name)),
  );
  if (!own.length) return { own: segments, remark: NO_OWN_WINDOW };
  if (segments.length === 1) return { own };
  if (possible.length > 1) return { own, remark: own.length > 1 && DAY_UNSURE };
  return { own, remark: reason(`${possible[0]}Day`, NOTE) };
}

function addRemark(decided, remark) {
  if (decided.verdict === 'no') return;
  decided.reasons = [...decided.reasons, remark];
  if (decided.verdict === 'eligible') decided.verdict = verdictOf([remark]);
}

/** The best verdict among the categories that the segment is for. */
function verdictOfSegment({ items }, verdicts) {
  const own = verdicts.filter(({ category }) =>
    items.some((item) => item.supplyCategory === category),
  );
  // A window of its own for a kind that the check doesn't ask about.
  if (!own.length && verdicts[0].category) return 'maybe';
  return (own.length ? own : verdicts).reduce(
    (best, { verdict }) => betterVerdict(best, verdict),
    'no',
  );
}

function withoutSegments(entry, dropped) {
  const segments = entry.segments.filter((segment) => !dropped.includes(segment));
  const to = segments.reduce((last, { lastDay }) => (lastDay > last ? lastDay : last), '');
  return { ...entry, segments, days: { from: segments[0].firstDay, to } };
}

function judgeEntry(applicant, entry) {
  const { complex } = entry;
  const applications = entry.segments.filter(({ isApplication }) => isApplication);
  const day = complex.noticeDate ?? applications[0]?.firstDay;
  const context = { applicant, complex, day };
  const stages = [];
  const windows = [];
  const dropped = [];
  const verdictsOf = applications.length && stageVerdictsFor(context);

  for (const [stage, segments] of groupedBy(applications, (segment) => segment.stage)) {
    const verdicts = verdictsOf(stage, segments);
    const { own, remark } = windowsByResidence(context, segments);
    for (const decided of verdicts) {
      if (remark) addRemark(decided, remark);
      stages.push(decided);
    }
    for (const segment of segments) {
      const verdict = own.includes(segment) ? verdictOfSegment(segment, verdicts) : 'no';
      if (verdict === 'no') dropped.push(segment);
      else windows.push({ verdict, over: segment.over });
    }
  }
  const ownEntry = dropped.length && windows.length ? withoutSegments(entry, dropped) : entry;
  return { day, stages, windows: complex.status === 'cancelled' ? [] : windows, ownEntry };
}

/**
 * A function from an entry to its judgement for this profile, worked out once:
 * - `day`: the date that it holds for;
 * - `stages`: `{stage, category, verdict, reasons}` records;
 * - `ownEntry`: the entry without the windows that aren't the user's, or whole if none is.
 */
export function createJudge(profile) {
  const applicant = toApplicant(profile);
  const known = new WeakMap();
  return (entry) => {
    let judgement = known.get(entry);
    if (!judgement) {
      judgement = judgeEntry(applicant, entry);
      known.set(entry, judgement).set(judgement.ownEntry, judgement);
    }
    return judgement;
  };
}

/** The best verdict among the windows that are open or still to come; "no" if there are none. */
export const standingAt = ({ windows }, now) =>
  windows.reduce(
    (best, { verdict, over }) => (now < over ? betterVerdict(best, verdict) : best),
    'no',
  );

const canStillApply = ({ segments }, now) =>
  segments.some(({ isApplication, over }) => isApplication && now < over);

/** The user's own entries as `{passing, withMaybes}`, in order, and `counts` by verdict. */
export function sortOutEligible(entries, judge, now) {
  const counts = { eligible: 0, check: 0, maybe: 0 };
  const passing = [];
  const withMaybes = [];
  for (const entry of entries) {
    const standing = canStillApply(entry, now) ? standingAt(judge(entry), now) : 'no';
    if (standing === 'no') continue;
    counts[standing] += 1;
    const { ownEntry } = judge(entry);
    withMaybes.push(ownEntry);
    if (standing !== 'maybe') passing.push(ownEntry);
  }
  return { passing, withMaybes, counts };
}

/** When an application window last closed. Standings are the same then as they are `now`. */
export function lastClosing(entries, now) {
  let last = 0;
  for (const { segments } of entries) {
    for (const { isApplication, over } of segments) {
      if (isApplication && over <= now && over > last) last = over;
    }
  }
  return last;
}
