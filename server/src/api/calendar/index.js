import { setImmediate as letRequestsIn } from 'node:timers/promises';
import {
  LANGUAGES,
  createMatcher,
  createWords,
  kstDay,
  listEvents,
  toTimeline,
  writeCalendar,
} from '#core';
import { weakEtag } from '../cachedReplies.js';
import { selectByIds } from '../content/selection.js';
import { parseRecords } from '../content/bundles.js';
import { ApiError } from '../errors.js';
import { CalendarQuery, filtersOf } from './query.js';

const MOST_EVENTS = 3000;
const WORDS = Object.fromEntries(LANGUAGES.map((language) => [language, createWords(language)]));

const complexOf = ({ parts }) => parseRecords(parts.complexes)[0];

function bundleEvents(words, bundle, now, isWanted) {
  const timeline = toTimeline({ complex: complexOf(bundle), items: parseRecords(bundle.items) });
  return listEvents(words, timeline, { revision: bundle.revision, now, isWanted });
}

/** Nobody chose these complexes one by one, so each keeps only its first alarm. */
function applicationEvents(words, bundle, now) {
  const events = bundleEvents(words, bundle, now, ({ segment }) => segment.isApplication);
  const first = Math.min(...events.flatMap(({ alarms }) => alarms));
  const ringing = events.find(({ alarms }) => alarms.includes(first));
  return events.map((event) => ({ ...event, alarms: event === ringing ? [first] : [] }));
}

// Calendar apps ask every hour, each for hundreds of complexes. A changed complex is a new bundle.
const applicationsByBundle = new WeakMap();

function rememberedApplications(words, bundle, now) {
  const today = kstDay(now);
  if (applicationsByBundle.get(bundle)?.today !== today)
    applicationsByBundle.set(bundle, { today });
  const known = applicationsByBundle.get(bundle);
  return (known[words.language] ??= applicationEvents(words, bundle, now));
}

async function byIds(content, ids) {
  const bundles = await selectByIds(content, ids);
  // An empty file would wipe a subscribed calendar.
  if (!bundles.length) throw new ApiError(404, 'complex_not_found', 'No complex has that id.');
  return { bundles, eventsOf: bundleEvents, name: bundles.length === 1 ? bundles[0].id : 'aptcal' };
}

function byFilters(snapshot, filters, today) {
  const matches = createMatcher(filters);
  const bundles = snapshot.bundles.filter(
    (bundle) => bundle.lastDay >= today && matches(complexOf(bundle)),
  );
  return { bundles, eventsOf: rememberedApplications, name: 'aptcal' };
}

export async function calendarRoutes(app, { content, clock, send }) {
  app.get('/calendar.ics', { schema: { querystring: CalendarQuery } }, async (request, reply) => {
    const { complexId, lang } = request.query;
    const now = clock();
    const { bundles, eventsOf, name } = complexId
      ? await byIds(content, complexId)
      : byFilters(content.snapshot, filtersOf(request.query), kstDay(now));

    const events = [];
    for (const bundle of bundles) {
      events.push(...eventsOf(WORDS[lang], bundle, now));
      if (events.length > MOST_EVENTS) {
        const message = `A file holds at most ${MOST_EVENTS} events. Ask for fewer complexes.`;
        throw new ApiError(400, 'too_many_events', message);
      }
      await letRequestsIn();
    }
    reply.header('content-disposition', `attachment; filename="${name}.ics"`);
    await send(request, reply, {
      type: 'text/calendar; charset=utf-8',
      etag: weakEtag(JSON.stringify([lang, events])),
      render: () => Buffer.from(writeCalendar(WORDS[lang], events)),
    });
    return reply;
  });
}
