// What the finished check tells: where the user can apply, and what stands in the way elsewhere.
import { distinct } from '../collections.js';
import { canStillApply, explainVerdicts, standingAt } from './judge.js';
import { suppliesStillOpen } from './openings.js';
import { QUESTIONS } from './questions.js';
import { MET, NOTE, SKIPPED, UNMET, UNSURE } from './reasons.js';

const TESTS_BY_QUESTION = {
  birth: ['adult'],
  residence: ['area', 'province', 'local'],
  head: ['head'],
  homes: ['noHome', 'fewerThanTwoHomes', 'neverOwned'],
  marriage: ['newlywed', 'newlywedOrChild'],
  family: ['notAlone', 'spouseOrChild', 'twoChildren', 'newborn'],
  account: ['account', 'accountMonths', 'deposit', 'payments', 'saved'],
  win: ['noRecentWin', 'noRewin', 'noSpecialWin'],
};
/** What the user can change before a later notice. */
const CHANGEABLE = ['account', 'head', 'homes'];

const questionOf = ({ key }) => QUESTIONS.find((name) => TESTS_BY_QUESTION[name].includes(key));

/** The first window, not yet over, that gives the timeline its standing. */
function nextOwnWindow(profile, timeline, judge, now) {
  const supplies = suppliesStillOpen(profile, timeline, standingAt(judge(timeline), now), now);
  const isOwn = ({ stage }) => supplies.some((supply) => supply.stage === stage);
  return timeline.segments.find((segment) => now < segment.over && isOwn(segment));
}

/** `{timeline, segment}` with each one's next window for the user, those that close soonest first. */
export const soonestFirst = (profile, timelines, judge, now) =>
  timelines
    .map((timeline) => ({ timeline, segment: nextOwnWindow(profile, timeline, judge, now) }))
    .filter(({ segment }) => segment)
    .sort((a, b) => a.segment.end - b.segment.end);

/** For each supply that only `outcome` keeps from the user, the questions behind it. */
const blockersBy = (outcome, stages) =>
  stages.flatMap(({ reasons }) => {
    const open = reasons.filter((one) => one.outcome !== MET && one.outcome !== NOTE);
    const failed = open.filter((one) => one.outcome === UNMET);
    const isSettled = failed.length === 0 && !open.some((one) => one.outcome === UNSURE);
    const deciding = outcome === UNMET ? failed : isSettled ? open : [];
    return deciding.length > 0 ? [distinct(deciding.map(questionOf))] : [];
  });

function commonest(kind, questions, complexes, isBehind) {
  const counts = questions.map((question) => ({
    kind,
    question,
    count: complexes.filter((supplies) => supplies.some(isBehind(question))).length,
  }));
  return counts.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count)[0];
}

/**
 * The answer that stands between the user and the most complexes, as `{kind, question, count}`, or
 * null. It `opens` them if it is the only one missing, is `needed` along with others, or `closes`
 * them as it was given.
 */
export function mostTellingAnswer(profile, timelines, judge, now) {
  const others = timelines
    .filter((timeline) => canStillApply(timeline, now) && timeline.complex.status !== 'cancelled')
    .filter((timeline) => standingAt(judge(timeline), now) !== 'eligible')
    .map((timeline) =>
      explainVerdicts(profile, timeline).stages.filter(({ stage }) =>
        timeline.segments.some((segment) => segment.stage === stage && now < segment.over),
      ),
    );
  const waiting = others.map((stages) => blockersBy(SKIPPED, stages));
  const closed = others.map((stages) => blockersBy(UNMET, stages));
  const isOnly = (question) => (blockers) => blockers.length === 1 && blockers[0] === question;
  const isAmong = (question) => (blockers) => blockers.includes(question);
  return (
    commonest('opens', QUESTIONS, waiting, isOnly) ??
    commonest('needed', QUESTIONS, waiting, isAmong) ??
    commonest('closes', CHANGEABLE, closed, isOnly) ??
    null
  );
}
