import { describeNotice, firstAndMore, kstIso, planNotices } from '@aptcal/core';
import { selectWords } from '../preferences';
import { selectFinds, selectNotifiesOfNotices } from './selectors';

/** Phones drop some of several that are due together, so one that meets a star's alert waits. */
export const GIVING_WAY = 30_000;
/** A phone shows no more lines than these. The tap leads to all of them. */
const MOST_NAMED = 8;

/** `reason` is `found` or `reminder`. The text is worded for a reader at `asOf`. */
export function noticesNotification(state, reason, timelines, asOf) {
  const words = selectWords(state).portable;
  const parts = timelines.map((timeline) => {
    const { timing, facts } = describeNotice(words, timeline, asOf);
    const { id: complexId, name } = timeline.complex;
    return { complexId, name, lines: [timing], notes: [facts] };
  });
  const lines =
    parts.length === 1
      ? [...parts[0].notes, ...parts[0].lines]
      : parts.slice(0, MOST_NAMED).map(({ name, lines: [timing] }) => `${name} — ${timing}`);
  return {
    kind: 'notices',
    at: null,
    title: words.t(`searches.told.${reason}`, { names: firstAndMore(words, parts) }),
    body: lines.join('\n'),
    urgency: 'notices',
    parts,
    canDecline: false,
  };
}

/**
 * What the phone should hold for the saved searches after `from`: the night's finds, which have a
 * slot of their own, and as many reminders as the stars' `armed` instants leave `spare` room for.
 */
export function wantedForSearches(state, { armed, spare }, from, now) {
  if (!selectNotifiesOfNotices(state)) return [];
  const { mornings, reminders } = planNotices(selectFinds(state, now), from);
  const setFor =
    (reason) =>
    ({ at, timelines }) => ({
      ...noticesNotification(state, reason, timelines, at),
      id: `notices-${reason}-${kstIso(at)}`,
      at: armed.some((instant) => instant.at === at) ? at + GIVING_WAY : at,
    });
  return [
    ...mornings.slice(0, 1).map(setFor('found')),
    ...reminders.slice(0, spare).map(setFor('reminder')),
  ];
}
