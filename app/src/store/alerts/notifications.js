// A notification is made of parts, one for each complex: `{complexId, name, lines, notes}`.
import {
  alertType,
  describeAlert,
  distinct,
  firstAndMore,
  groupedBy,
  kstIso,
  onePerTopic,
} from '@aptcal/core';
import { reusing } from '../reusing';

const PLAIN = { urgency: 'normal', parts: [], canDecline: false };
const URGENCIES = ['deadline', 'normal', 'silent'];
const NOT_DECLINABLE = ['apply', 'attend'];

const toPart = reusing(
  (words, alerts, star, asOf) => {
    const described = alerts.map((alert) => describeAlert(words.portable, alert, star, { asOf }));
    return {
      complexId: alerts[0].complexId,
      name: star.timeline.complex.name,
      lines: described.map(({ line }) => line),
      notes: distinct(described.flatMap(({ notes }) => notes)),
    };
  },
  (words, alerts, star, asOf) => [...alerts, words, star, asOf],
);

/** `stars` is a Map from complex id to what `describeAlert` needs. */
export const toParts = (words, alerts, stars, asOf) =>
  Array.from(
    groupedBy(onePerTopic(alerts), ({ complexId }) => complexId),
    ([complexId, own]) => toPart(words, own, stars.get(complexId), asOf),
  );

/** With several complexes, every deadline comes before any note, since a phone shows few lines. */
function titleAndBody(words, parts) {
  const title = firstAndMore(words, parts);
  if (parts.length === 1) return { title, body: [...parts[0].lines, ...parts[0].notes].join('\n') };
  const deadlines = parts.flatMap(({ name, lines }) => lines.map((line) => `${name} — ${line}`));
  const notes = distinct(parts.flatMap((part) => part.notes)).map((note) => {
    const concerned = parts.filter((part) => part.notes.includes(note));
    return `${concerned.map(({ name }) => name).join(', ')} — ${note}`;
  });
  return { title, body: [...deadlines, ...notes].join('\n') };
}

/** "Didn't apply" makes sense for one complex with no answer yet, once applying is behind it. */
const isDeclinable = (alerts, stars) =>
  alerts.every(
    (alert) =>
      stars.get(alert.complexId).progress.status === null &&
      !NOT_DECLINABLE.includes(alertType(alert).task),
  );

function wordInstant(words, { at, alerts, urgency, held }, stars) {
  const parts = [...toParts(words, alerts, stars, at), ...(held?.parts ?? [])];
  return {
    // The same id replaces what is pending, so no instant can ever have two.
    id: `alerts-${kstIso(at)}`,
    kind: 'alerts',
    at,
    ...titleAndBody(words, parts),
    urgency: URGENCIES.find((level) => level === urgency || level === held?.urgency),
    parts,
    canDecline: parts.length === 1 && !held && isDeclinable(alerts, stars),
  };
}

/** The one notification for an instant. Its `held` is what the phone has there and must keep. */
export const alertsNotification = reusing(wordInstant, (words, instant, stars) => [
  instant,
  words,
  ...instant.alerts.map(({ complexId }) => stars.get(complexId)),
]);

export const changesNotification = (words, parts, version) => ({
  ...PLAIN,
  id: `changes-${version}`,
  kind: 'changes',
  at: null,
  ...titleAndBody(words, parts),
  parts,
});

const askToOpen = ({ t }, at, body) => ({
  ...PLAIN,
  id: 'renewal',
  kind: 'renewal',
  at,
  title: t('alerts.renew.title'),
  body,
});

export const renewalNotification = (words, { renewAt, uncoveredFrom }) =>
  askToOpen(
    words,
    renewAt,
    words.t('alerts.renew.body', { when: words.portable.format.instant(uncoveredFrom) }),
  );

export const stayAwakeNotification = (words, at) =>
  askToOpen(words, at, words.t('alerts.renew.unused'));

/** It takes a closing alert's own route, so that it fails where one would. */
export const testNotification = (words, at) => ({
  ...PLAIN,
  id: 'test',
  kind: 'test',
  at,
  title: words.t('alerts.test.title'),
  body: words.t('alerts.test.body', { when: words.portable.format.instant(at) }),
  urgency: 'deadline',
});

export const notifierLabels = ({ t }) => ({
  channels: {
    ...Object.fromEntries(URGENCIES.map((level) => [level, t(`alerts.channel.${level}`)])),
    notices: t('searches.channel'),
  },
  decline: t('alerts.decline'),
});
