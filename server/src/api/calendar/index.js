import { setImmediate as letRequestsIn } from 'node:timers/promises';
import ical, { foldLines } from 'ical-generator';
import * as v from 'valibot';
import { LANGUAGES, WATCH_EVENTS, createWords, listEvents, planAlerts, toTimeline } from '#core';
import { weakEtag } from '../cachedReplies.js';
import { ComplexIds, selectByIds } from '../content/selection.js';
import { parseRecords } from '../content/snapshot.js';
import { ApiError } from '../errors.js';

const MOST_EVENTS = 3000;
const REFRESH_SECONDS = 3600;
const WORDS = Object.fromEntries(LANGUAGES.map((language) => [language, createWords(language)]));

const CalendarQuery = v.object(
  {
    complexId: v.pipe(ComplexIds, v.nonEmpty('Expected at least one id')),
    lang: v.optional(v.picklist(LANGUAGES, 'Expected ko or en'), 'ko'),
  },
  'Expected at least one id',
);

/** Every alert that the app would give for a newly starred complex, past ones included. */
const alertsFor = ({ id }, schedule) =>
  planAlerts({
    watchItems: [{ id, complexId: id, enabledEvents: WATCH_EVENTS }],
    schedule,
    settings: { dayBeforeOn: true, atEndOn: true },
    now: 0,
  });

/** In ical-generator's terms. It gets no zone, and so writes UTC: with one it is hours off. */
function toLibraryEvents(served, words) {
  const [complex] = parseRecords(served.parts.complexes);
  const items = parseRecords(served.items);
  const isCancelled = complex.status === 'cancelled';
  const alerts = isCancelled ? [] : alertsFor(complex, items);
  return listEvents(words, toTimeline({ complex, items }), alerts).map((event) => ({
    // The library writes this one unescaped, and it may hold an issuer's name for a group.
    id: `${event.key.split(':').map(encodeURIComponent).join(':')}@aptcal`,
    sequence: served.revision,
    stamp: new Date(complex.updatedAt),
    start: new Date(event.start),
    end: new Date(event.end),
    summary: event.summary,
    description: event.notes.join('\n'),
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
    transparency: 'TRANSPARENT',
    alarms: event.alarms.map((fireAt) => ({
      type: 'display',
      trigger: (event.start - fireAt) / 1000,
      description: `${event.summary}\n${event.notes[0]}`,
    })),
  }));
}

/** Folding lines takes about a millisecond an event, so they are written one at a time. */
async function render(events, words) {
  const calendar = ical({
    name: words.t('calendarFile.name'),
    prodId: { company: 'aptcal', product: 'Apartment Subscription Calendar', language: 'EN' },
    ttl: REFRESH_SECONDS,
  });
  const [head, tail] = calendar.toString().split(/(?=END:VCALENDAR)/);
  const written = [];
  for (const event of events) {
    const created = calendar.createEvent(event);
    // Unless told, the library counts an alarm that follows the start from the end, so it is late.
    for (const alarm of created.alarms()) alarm.relatesTo('START');
    written.push(foldLines(created.toString()));
    await letRequestsIn();
  }
  return Buffer.from([head, ...written, tail, '\r\n'].join(''));
}

export async function calendarRoutes(app, { content, send }) {
  app.get('/calendar.ics', { schema: { querystring: CalendarQuery } }, async (request, reply) => {
    const { complexId, lang } = request.query;
    const selected = selectByIds(content.snapshot, complexId);
    // An empty file would wipe a subscribed calendar.
    if (!selected.length) throw new ApiError(404, 'complex_not_found', 'No complex has that id.');

    const events = [];
    for (const served of selected) {
      events.push(...toLibraryEvents(served, WORDS[lang]));
      if (events.length > MOST_EVENTS) {
        const message = `A file holds at most ${MOST_EVENTS} events. Ask for fewer complexes.`;
        throw new ApiError(400, 'too_many_events', message);
      }
      await letRequestsIn();
    }
    const name = selected.length === 1 ? selected[0].id : 'aptcal';
    reply.header('content-disposition', `attachment; filename="${name}.ics"`);
    await send(request, reply, {
      type: 'text/calendar; charset=utf-8',
      etag: weakEtag(JSON.stringify([lang, events])),
      render: () => render(events, WORDS[lang]),
    });
    return reply;
  });
}
