// What the feeds share: the range to read, what is no longer listed, and what to report.
import { addDays, addMonths, kstDay } from '#core';
import { orderWarnings } from '../read/facts/periods.js';
import { FEEDS } from '../read/feeds.js';
import { loadFeedNotices } from '../store/notices/loadNotices.js';
import { importNotices } from './importNotices.js';

const FIRST_LOOK_BACK_MONTHS = 24;
// A notice can reach a feed some days after the date that it carries.
const OVERLAP_DAYS = 30;

/** Far enough back for whatever is new, and for every stored notice that must be read again. */
function startOfRange({ now, from, readThrough }, toReread) {
  const recent = readThrough
    ? addDays(readThrough, -OVERLAP_DAYS)
    : addMonths(kstDay(now), -FIRST_LOOK_BACK_MONTHS);
  return from ?? [recent, ...toReread.flatMap(({ noticeDate }) => noticeDate ?? [])].sort()[0];
}

/** A read between imports goes back only as far as the feed's quota lets it go so often. */
function shortened(since, stored, mostRows) {
  const days = stored.flatMap(({ noticeDate }) => noticeDate ?? []).sort();
  const cut = days.at(-mostRows);
  return cut > since ? cut : since;
}

/** The `ids` of the `expected` notices that a complete list lacks, or a `warning` if in doubt. */
function findUnlisted(expected, listedIds) {
  const listed = new Set(listedIds);
  const ids = expected.map(({ id }) => id).filter((id) => !listed.has(id));
  // When rows change places between two pages, one comes twice and another is skipped.
  const doubt =
    listed.size === 0 ? 'was empty' : listed.size < listedIds.length && 'repeated a row';
  if (!doubt || ids.length === 0) return { ids };
  return { warning: `The list ${doubt}, so ${ids.length} notices that it lacks stay listed` };
}

const noticeWarnings = ({ id, facts }) =>
  orderWarnings(facts.periods).map((text) => `${id}: ${text}`);

async function importFeed(feed, context) {
  const { name, prefix, read, readsSingly, mostRowsBetweenImports = Infinity } = feed;
  const { db, portal, now, from, complexId, report, isScheduled, isListsOnly } = context;
  const stored = await loadFeedNotices(db, name, kstDay(now));
  const keyOf = (id) => id.slice(prefix.length);
  const toReread = stored.filter((row) => (complexId ? row.complexId === complexId : row.isLive));
  const wantedIds = toReread.length > 0 ? toReread.map(({ id }) => id) : [complexId];
  const wantedKeys = complexId && wantedIds.filter((id) => id.startsWith(prefix)).map(keyOf);
  if (wantedKeys?.length === 0) return null;

  const start = startOfRange(context, toReread);
  const since = isListsOnly ? shortened(start, stored, mostRowsBetweenImports) : start;
  const expected = stored.filter(({ listed, noticeDate }) => listed && noticeDate >= since);
  const byKey = new Map(stored.map((row) => [keyOf(row.id), row]));
  const outcome = { rows: 0, rejected: [], warnings: [] };
  const readBefore = new Map(stored.map(({ id, lastReadAt }) => [id, lastReadAt]));
  const liveIds = new Set(stored.filter(({ isLive }) => isLive).map(({ id }) => id));
  // A feed that is read notice by notice goes by when each was last read, so that is always stored.
  const ended = complexId || readsSingly ? [] : stored.filter(({ isLive }) => !isLive);
  const endedIds = new Set(ended.map(({ id }) => id));
  const setAside = isListsOnly ? context.lastRejected : [];
  const request = { portal, now, since, from, isScheduled, stored: byKey, wantedKeys, setAside };
  for await (const part of read(request)) {
    const listedIds = !complexId && part.listedKeys?.map((key) => prefix + key);
    const unlisted = listedIds ? findUnlisted(expected, listedIds) : {};
    const { accepted, rejected } = await importNotices(context, {
      source: name,
      read: part.notices,
      unlistedIds: new Set(unlisted.ids),
      readBefore,
      liveIds,
      endedIds,
      onCurrent: () => part.isPartial || context.onCurrent?.(),
    });
    outcome.rejected.push(...rejected);
    outcome.warnings = outcome.warnings.concat(
      accepted.flatMap(noticeWarnings),
      unlisted.warning ?? [],
    );
    outcome.rows = listedIds
      ? new Set(listedIds).size - outcome.rejected.length
      : outcome.rows + accepted.length;
    if (part.isPartial && accepted.length > 0) report(`${name}: ${outcome.rows} notices so far`);
  }
  return outcome;
}

export const feedSources = FEEDS.map((feed) => ({
  name: feed.name,
  // Two imports reading one feed would spend its quota twice. One complex costs too little to wait.
  run: (context) =>
    context.complexId
      ? importFeed(feed, context)
      : context.exclusively(feed.name, () => importFeed(feed, context)),
}));
