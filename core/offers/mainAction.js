import { awaitedResult, isSigningEarly, listSteps } from '../steps/index.js';
import { applyLink, resultLink } from './links.js';

/** With one of these answers a page is about what comes next, and no longer about the offer. */
export const wasChosen = ({ status }) => ['won', 'reserve', 'signed'].includes(status);

function visit(kind, segment, url, now) {
  return url && { kind, segment, url, isReady: now >= segment.start };
}

/**
 * The one thing to do on a complex's page, or null. Its `kind` is `apply`, `shortlist` or `result`,
 * each with a `segment` and a `url`, or `sign`. It `isReady` once its time has come.
 */
export function mainAction(timeline, { progress, turn, website }, now) {
  const { complex } = timeline;
  if (progress.status === 'won')
    return { kind: 'sign', isReady: !isSigningEarly(timeline, progress, now) };
  if (complex.status === 'cancelled') return null;
  const { segment } = turn ?? {};
  if (segment?.task === 'apply') {
    return visit('apply', segment, applyLink(complex, segment, website), now);
  }
  if (segment?.task === 'shortlist') return visit('shortlist', segment, resultLink(complex), now);
  const winners = awaitedResult(timeline, progress, now);
  return winners && visit('result', winners, resultLink(complex), now);
}

/** The windows that someone who was away from `leftAt` until `now` may just have applied in. */
export const windowsOpenMeanwhile = (timeline, progress, leftAt, now) =>
  listSteps(timeline, { progress }, now)
    .filter(({ role, segment }) => segment.isApplication && role !== 'done')
    .map(({ segment }) => segment)
    .filter(({ start, over }) => start <= now && leftAt < over);
