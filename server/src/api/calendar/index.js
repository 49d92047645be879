import {
  LANGUAGES,
  createMatcher,
  createWords,
  kstDay,
  rememberingByIdentity,
  writeFrame,
} from '#core';
import { weakEtag } from '../cachedReplies.js';
import { selectByIds } from '../content/selection.js';
import { ApiError } from '../errors.js';
import { CalendarQuery, filtersOf } from './query.js';
import { complexOf, createSectionWriter } from './sections.js';

const MOST_EVENTS = 3000;
const WORDS = Object.fromEntries(LANGUAGES.map((language) => [language, createWords(language)]));

async function byIds(content, ids) {
  const bundles = await selectByIds(content, ids, 'unserved');
  // An empty file would wipe a subscribed calendar.
  if (!bundles.length) throw new ApiError(404, 'complex_not_found', 'No complex has that id.');
  return { bundles, stages: 'all', name: bundles.length === 1 ? bundles[0].id : 'aptcal' };
}

// A filter is tried on every complex that has not ended. A changed complex is a new bundle.
const parsedOnce = rememberingByIdentity(complexOf);

function byFilters(snapshot, filters, today) {
  const matches = createMatcher(filters);
  const bundles = snapshot.bundles.filter(
    (bundle) => bundle.lastDay >= today && matches(parsedOnce(bundle)),
  );
  return { bundles, stages: 'applications', name: 'aptcal' };
}

const frameOf = (words, isEmpty) => writeFrame(words, { isEmpty }).map((text) => Buffer.from(text));
const usualFrameOf = rememberingByIdentity((words) => frameOf(words, false));

function joinFile(words, sections) {
  const [head, tail] = sections.length ? usualFrameOf(words) : frameOf(words, true);
  return Buffer.concat([head, ...sections.map(({ bytes }) => bytes), tail]);
}

export async function calendarRoutes(app, { content, clock, send }) {
  const sectionOf = createSectionWriter();

  app.get('/calendar.ics', { schema: { querystring: CalendarQuery } }, async (request, reply) => {
    const { complexId, lang } = request.query;
    const [words, now] = [WORDS[lang], clock()];
    const { bundles, stages, name } = complexId
      ? await byIds(content, complexId)
      : byFilters(content.snapshot, filtersOf(request.query), kstDay(now));

    const sections = [];
    let eventCount = 0;
    for (const bundle of bundles) {
      const section = await sectionOf(bundle, { stages, words, now });
      if (section.eventCount) sections.push(section);
      eventCount += section.eventCount;
      if (eventCount > MOST_EVENTS) {
        const message = `A file holds at most ${MOST_EVENTS} events. Ask for fewer complexes.`;
        throw new ApiError(400, 'too_many_events', message);
      }
    }
    reply.header('content-disposition', `attachment; filename="${name}.ics"`);
    await send(request, reply, {
      type: 'text/calendar; charset=utf-8',
      etag: weakEtag([lang, ...sections.map(({ digest }) => digest)].join()),
      render: () => joinFile(words, sections),
    });
    return reply;
  });
}
