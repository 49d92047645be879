import { setImmediate as letRequestsIn } from 'node:timers/promises';
import * as v from 'valibot';
import { LANGUAGES, createWords, listEvents, toTimeline, writeCalendar } from '#core';
import { weakEtag } from '../cachedReplies.js';
import { ComplexIds, selectByIds } from '../content/selection.js';
import { parseRecords } from '../content/snapshot.js';
import { ApiError } from '../errors.js';

const MOST_EVENTS = 3000;
const WORDS = Object.fromEntries(LANGUAGES.map((language) => [language, createWords(language)]));

const CalendarQuery = v.object(
  {
    complexId: v.pipe(ComplexIds, v.nonEmpty('Expected at least one id')),
    lang: v.optional(v.picklist(LANGUAGES, 'Expected ko or en'), 'ko'),
  },
  'Expected at least one id',
);

function bundleEvents(words, { parts, items, revision }, now) {
  const [complex] = parseRecords(parts.complexes);
  return listEvents(words, toTimeline({ complex, items: parseRecords(items) }), { revision, now });
}

export async function calendarRoutes(app, { content, clock, send }) {
  app.get('/calendar.ics', { schema: { querystring: CalendarQuery } }, async (request, reply) => {
    const { complexId, lang } = request.query;
    const bundles = selectByIds(content.snapshot, complexId);
    // An empty file would wipe a subscribed calendar.
    if (!bundles.length) throw new ApiError(404, 'complex_not_found', 'No complex has that id.');

    const events = [];
    for (const bundle of bundles) {
      events.push(...bundleEvents(WORDS[lang], bundle, clock()));
      if (events.length > MOST_EVENTS) {
        const message = `A file holds at most ${MOST_EVENTS} events. Ask for fewer complexes.`;
        throw new ApiError(400, 'too_many_events', message);
      }
      await letRequestsIn();
    }
    const name = bundles.length === 1 ? bundles[0].id : 'aptcal';
    reply.header('content-disposition', `attachment; filename="${name}.ics"`);
    await send(request, reply, {
      type: 'text/calendar; charset=utf-8',
      etag: weakEtag(JSON.stringify([lang, events])),
      render: () => Buffer.from(writeCalendar(WORDS[lang], events)),
    });
    return reply;
  });
}
