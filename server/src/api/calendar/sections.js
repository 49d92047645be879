// A complex's section is its events as text. Subscribers ask every hour, each for a set of their
// own, so it is the sections that are remembered, and a file is joined from them.
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { kstDay, listEvents, toTimeline, writeEvents } from '#core';
import { hashBytes, parseRecords } from '../content/bundles.js';

// A section is about 7 KB.
const MOST_BYTES = 16 * 1024 * 1024;
const MOST_SECTIONS = 10_000;
// Of writing, before other requests are let in.
const LONGEST_STRETCH_MS = 2;

export const complexOf = ({ parts }) => parseRecords(parts.complexes)[0];

function allEvents(words, bundle, now, isWanted) {
  const timeline = toTimeline({ complex: complexOf(bundle), items: parseRecords(bundle.items) });
  return listEvents(words, timeline, { revision: bundle.revision, now, isWanted });
}

/** Nobody chose these complexes one by one, so each keeps only its first alarm. */
function applicationEvents(words, bundle, now) {
  const events = allEvents(words, bundle, now, ({ segment }) => segment.isApplication);
  const first = Math.min(...events.flatMap(({ alarms }) => alarms));
  const ringing = events.find(({ alarms }) => alarms.includes(first));
  return events.map((event) => ({ ...event, alarms: event === ringing ? [first] : [] }));
}

const LISTERS = { all: allEvents, applications: applicationEvents };

/**
 * Returns `sectionOf(bundle, {stages, words, now})`, which resolves to `{bytes, digest, eventCount}`.
 * `stages` is `all` or `applications`.
 */
export function createSectionWriter() {
  const sections = new LRUCache({
    max: MOST_SECTIONS,
    maxSize: MOST_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length || 1,
  });

  let pausedAt = 0;

  return async function sectionOf(bundle, { stages, words, now }) {
    const { id, stamp, revision } = bundle;
    // All that the text depends on. The day decides how a long period is folded.
    const key = `${stages} ${words.language} ${kstDay(now)} ${id} ${revision} ${stamp}`;
    const known = sections.get(key);
    if (known) return known;

    const events = LISTERS[stages](words, bundle, now);
    const bytes = Buffer.from(writeEvents(events));
    const section = { bytes, digest: hashBytes(bytes), eventCount: events.length };
    sections.set(key, section);
    if (performance.now() - pausedAt > LONGEST_STRETCH_MS) {
      await letRequestsIn();
      pausedAt = performance.now();
    }
    return section;
  };
}
