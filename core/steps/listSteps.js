// One complex as the list of what its user must do. The home card, the lists, the complex's page,
// the alert plan and the calendar file all read it, so that none can disagree with another.
import { remembering } from '../collections.js';
import { isDuty, isPosting } from '../records/index.js';
import { stateAt } from '../schedule/index.js';
import { isSettled } from '../winning/index.js';
import { personalSegments } from './personalSegments.js';
import { hasAppliedIn, hasResult, isClaimed, isFinished, isMuted } from './progress.js';

/** Groups that an earlier draw or a resettlement has already filled. */
const CLOSED_GROUP = /사전\s?(청약|당첨)|이주자|철거민|협의\s?양도/;

const isGeneral = (segment) => segment.isApplication && segment.stage !== 'special';

const isClosedGroup = remembering((name) => CLOSED_GROUP.test(name));

const isForClosedGroup = ({ audiences }) => audiences.length > 0 && audiences.every(isClosedGroup);

/** Whether a window seems to be for other people. `ownSegments` are those that the profile allows. */
export const seemsForOthers = (segment, segments, ownSegments) =>
  segment.isApplication &&
  ((Boolean(ownSegments) && !ownSegments.includes(segment)) ||
    (isForClosedGroup(segment) &&
      segments.some((other) => other.isApplication && !isForClosedGroup(other))));

/** A function from a segment to its `role`, as `listSteps` gives it. */
export function roleFinder({ segments }, { progress, ownSegments }) {
  if (!progress) {
    return (segment) => (seemsForOthers(segment, segments, ownSegments) ? 'others' : 'mine');
  }
  if (isFinished(progress))
    return ({ payment }) => (payment && !isSettled(payment) ? 'mine' : 'done');
  if (hasResult(progress)) {
    return (segment) => {
      const isWinnersOnly = progress.isAllotted
        ? isDuty(segment)
        : segment.task === 'sign' && progress.status === 'reserve';
      if (isWinnersOnly) return 'others';
      return isDuty(segment) || ['attend', 'deadline'].includes(segment.task) ? 'mine' : 'done';
    };
  }
  const entered =
    progress.status === 'applied' ? segments.filter((one) => hasAppliedIn(one, progress)) : [];
  // Two general applications void both, while a special one leaves the general windows open.
  const isGeneralUsed = entered.some(isGeneral);
  return (segment) => {
    if (!segment.isApplication) return 'mine';
    if (isMuted(segment, progress) || entered.includes(segment)) return 'done';
    if (isGeneralUsed && isGeneral(segment)) return 'done';
    const isOthers =
      seemsForOthers(segment, segments, ownSegments) && !isClaimed(segment, progress);
    return isOthers ? 'others' : 'mine';
  };
}

function nextEdge(segment, now) {
  if (segment.payment) return 'closes';
  if (segment.appointment) return 'begins';
  if (isPosting(segment)) return 'posted';
  return now < segment.start ? 'opens' : 'closes';
}

export function toStep(segment, role, now) {
  const edge = nextEdge(segment, now);
  const at = edge === 'closes' ? segment.due : segment.start;
  return { segment, role, state: stateAt(segment, now), edge, at };
}

/** The segments of the steps, in order: the schedule's, and the user's own. */
export function stepSegments(timeline, user) {
  const { segments } = timeline;
  if (!user.progress) return segments;
  const personal = personalSegments(timeline, user);
  return personal.length ? segments.concat(personal).sort((a, b) => a.start - b.start) : segments;
}

/**
 * The steps in order, as `{segment, role, state, edge, at}`. `at` is the step's next instant, at
 * which it `opens`, `closes`, `begins` or is `posted`. `role` is:
 * - `mine`;
 * - `others`: never the user's turn, but it still alerts, since a wrong guess would cost a deadline;
 * - `done`: ruled out by what the user has said.
 *
 * `user` is `{progress, ownSegments, terms}`, any of which may be missing.
 */
export function listSteps(timeline, user = {}, now) {
  const findRole = roleFinder(timeline, user);
  return stepSegments(timeline, user).map((segment) => toStep(segment, findRole(segment), now));
}
