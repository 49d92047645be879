// A topic is one thing to be alerted about: `{scheduleItemId, appointmentId?, moments, closes?,
// until, isInsistent}`. `until` is when it stops mattering, and an insistent one ignores the two
// global switches.
import { isDuty } from '../records/index.js';
import { isFinished, remainingSegments } from '../schedule/index.js';
import { DAY, kstDay, kstInstant } from '../time/index.js';
import {
  applicationMoments,
  appointmentMoments,
  documentsHintMoments,
  dutyMoments,
  postingMoments,
  windowOf,
  winnerDutyMoments,
  winnerMoments,
} from './alertTimes.js';

const endOfDay = (instant) => kstInstant(kstDay(instant)) + DAY;

const dutyInstants = (segments) =>
  segments.flatMap((segment) => dutyMoments(segment, windowOf(segment)).map(({ at }) => at));

function windowTopic(segment, momentsOf, isInsistent = false) {
  const window = windowOf(segment);
  return {
    scheduleItemId: segment.id,
    moments: momentsOf(window),
    closes: window.closes,
    until: segment.hours === 'assumed' ? segment.over : window.closes,
    isInsistent,
  };
}

const applicationTopics = (segments, enabledEvents) =>
  segments.map((segment) =>
    windowTopic(segment, (window) =>
      applicationMoments(segment, window).filter(({ eventType }) =>
        enabledEvents.includes(eventType),
      ),
    ),
  );

const dutyTopics = (segments, hasWon) =>
  segments.map((segment) =>
    windowTopic(
      segment,
      (window) => [...dutyMoments(segment, window), ...(hasWon ? winnerDutyMoments(segment) : [])],
      hasWon,
    ),
  );

/** A result matters for as long as a winner can still act on it. */
const lastChance = (instant, duties) =>
  Math.max(endOfDay(instant), ...duties.map(({ over }) => over));

function winnerTopics(winners, contracts, winnerAlert) {
  return winners.map((segment) => ({
    scheduleItemId: segment.id,
    moments: winnerMoments(
      segment,
      segment.hours === 'assumed' ? dutyInstants(contracts) : [],
      winnerAlert,
    ),
    until: lastChance(segment.start, contracts),
  }));
}

function shortlistTopics(segments, duties) {
  const lists = segments.filter(({ shortlistAt }) => shortlistAt !== null);
  return lists
    .filter((list) => list === lists.find((other) => other.shortlistAt === list.shortlistAt))
    .map((segment) => {
      const start = segment.shortlistAt;
      const dueThatDay = duties.filter(({ lastDay }) => lastDay === kstDay(start));
      const posting = { start, hours: segment.items[0].shortlistHours };
      return {
        scheduleItemId: segment.id,
        moments: postingMoments('shortlist', posting, dutyInstants(dueThatDay)),
        until: lastChance(start, [segment]),
      };
    });
}

const documentsHintTopics = (segments, contracts, hasWon) =>
  segments
    .filter(({ items }) => items[0].documentsExpected)
    .map((segment) => ({
      scheduleItemId: segment.id,
      moments: documentsHintMoments(segment),
      until: lastChance(segment.start + DAY, contracts),
      isInsistent: hasWon,
    }));

function appointmentTopic({ id, at }) {
  const closes = Date.parse(at);
  return {
    scheduleItemId: null,
    appointmentId: id,
    moments: appointmentMoments(closes),
    closes,
    until: closes,
    isInsistent: true,
  };
}

/** Everything that one starred complex can alert about, given its event switches and progress. */
export function listTopics({ segments, enabledEvents, progress, winnerAlert }) {
  if (isFinished(progress)) return [];
  const hasWon = progress?.status === 'won';
  const remaining = remainingSegments(segments, progress);
  const winners = remaining.filter(({ stage }) => stage === 'winnerAnnounce');
  const duties = remaining.filter(isDuty);
  const contracts = duties.filter(({ stage }) => stage === 'contract');
  const applications = remaining.filter(({ isApplication }) => isApplication);

  const topics = applicationTopics(applications, enabledEvents);
  if (enabledEvents.includes('winner')) {
    topics.push(...winnerTopics(winners, contracts, winnerAlert));
    if (!hasWon) topics.push(...shortlistTopics(remaining, duties));
  }
  if (enabledEvents.includes('contractStart')) {
    topics.push(...documentsHintTopics(segments, contracts, hasWon), ...dutyTopics(duties, hasWon));
  }
  return topics.concat(progress?.appointments?.map(appointmentTopic) ?? []);
}
