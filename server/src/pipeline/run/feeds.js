// What the notice feeds share: the range to read, setting bad rows aside, and publishing.
import { eq, sql } from 'drizzle-orm';
import * as v from 'valibot';
import { ComplexSchema, addDays, addMonths, kstDay } from '#core';
import { complexes } from '../../db/schema/content.js';
import { notices } from '../../db/schema/pipeline.js';
import { checked } from '../store/checked.js';
import { orderWarnings } from '../read/facts/periods.js';
import { hasNotEnded } from '../store/complexes.js';
import { storeNotices } from '../store/notices/storeNotices.js';

const FIRST_LOOK_BACK_MONTHS = 24;
// A notice can reach a feed some days after the date that it carries.
const OVERLAP_DAYS = 30;

// Checked row by row, so that one bad notice cannot fail the transaction of a hundred.
const NoticeSchema = v.pick(ComplexSchema, ['id', 'name', 'units', 'announcementUrl']);

async function readStored(db, source, today) {
  const { id, complexId, clues, listed, lastReadAt } = notices;
  const rows = await db
    .select({ id, complexId, clues, listed, lastReadAt, isLive: sql`${hasNotEnded(today)}` })
    .from(notices)
    .innerJoin(complexes, eq(complexes.id, complexId))
    .where(eq(notices.source, source));
  return rows.map(({ clues: { state, noticeDate }, ...row }) => ({ ...row, state, noticeDate }));
}

/** Far enough back for whatever is new, and for every stored notice that must be read again. */
function startOfRange({ now, from, readThrough }, toReread) {
  const recent = readThrough
    ? addDays(readThrough, -OVERLAP_DAYS)
    : addMonths(kstDay(now), -FIRST_LOOK_BACK_MONTHS);
  return from ?? [recent, ...toReread.flatMap(({ noticeDate }) => noticeDate ?? [])].sort()[0];
}

function startReading(context, { name, prefix, stored, since }) {
  const outcome = { rows: 0, rejected: [], warnings: [] };
  const pending = [];

  function unlistedIn(keys) {
    if (!keys || context.complexId) return [];
    const ids = new Set(keys.map((key) => prefix + key));
    const missing = stored.filter(
      (row) => row.listed && row.noticeDate >= since && !ids.has(row.id),
    );
    // When rows change places between two pages, one comes twice and another is skipped.
    const doubt = keys.length === 0 ? 'was empty' : ids.size < keys.length && 'repeated a row';
    if (!doubt || missing.length === 0) return missing.map(({ id }) => id);
    outcome.warnings.push(
      `The list ${doubt}, so ${missing.length} notices that it lacks stay listed`,
    );
    return [];
  }

  return {
    outcome,
    /** Takes one notice. If `readFacts` throws, the notice is set aside with that reason. */
    add(key, readFacts) {
      const id = prefix + key;
      try {
        const facts = readFacts();
        checked(NoticeSchema, { ...facts, id });
        pending.push({ id, facts });
        outcome.rows++;
        outcome.warnings.push(...orderWarnings(facts.periods).map((text) => `${id}: ${text}`));
      } catch (error) {
        outcome.rejected.push({ id, reason: error.message });
      }
    },
    /** Publishes what was added. `completeList` holds every key that the feed has in the range. */
    async publish({ completeList, isPartial } = {}) {
      const [read, unlistedIds] = [pending.splice(0), new Set(unlistedIn(completeList))];
      if (completeList && !context.complexId) {
        outcome.rows = new Set(completeList).size - outcome.rejected.length;
      }
      if (read.length === 0 && unlistedIds.size === 0) return;
      await context.inTurn(() => storeNotices(context, { source: name, read, unlistedIds }));
      if (isPartial) context.report(`${name}: ${outcome.rows} notices so far`);
    },
  };
}

/**
 * A source from a feed's `read(context, reading)`. A notice's id is `prefix` and its key in the
 * feed. The context gains `since`, `stored` (by key), and for one complex its `wantedKeys`.
 */
export const noticeSource = ({ name, prefix, read }) => ({
  name,
  async read(context) {
    const { db, now, complexId } = context;
    const stored = await readStored(db, name, kstDay(now));
    const keyOf = (id) => id.slice(prefix.length);
    const toReread = stored.filter((row) => (complexId ? row.complexId === complexId : row.isLive));
    const wantedIds = toReread.length > 0 ? toReread.map(({ id }) => id) : [complexId];
    const wantedKeys = complexId && wantedIds.filter((id) => id.startsWith(prefix)).map(keyOf);
    if (wantedKeys?.length === 0) return null;

    const since = startOfRange(context, toReread);
    const reading = startReading(context, { name, prefix, stored, since });
    const byKey = new Map(stored.map((row) => [keyOf(row.id), row]));
    await read({ ...context, since, wantedKeys, stored: byKey }, reading);
    return reading.outcome;
  },
});
