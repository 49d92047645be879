// A bundle is what is served of one complex, already serialised.
import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { inBatches } from '../../batches.js';
import { complexes, details } from '../../db/schema/content.js';

// Small enough that handling one never keeps a request waiting.
export const PAGE_SIZE = 50;

/** Two at a time, so that the database reads one page while the last is serialised. */
export const inPages = async (ids, read) =>
  (await pLimit(2).map(inBatches(ids, PAGE_SIZE), read)).flat();

export const hashBytes = (data) => hash('sha1', data, 'base64url');

/** Records as JSON without the brackets, ready to be joined to other complexes' records. */
function serialise(records) {
  if (!records.length) return null;
  const json = Buffer.from(JSON.stringify(records).slice(1, -1));
  return { json, digest: hashBytes(json) };
}

export const parseRecords = (part) => (part ? JSON.parse(`[${part.json}]`) : []);

/** Sorted here, since two databases may collate differently and their ETags must agree. */
export const sortedById = (bundles) => bundles.toSorted((a, b) => (a.id < b.id ? -1 : 1));

// PostgreSQL changes a row's `xmin` whenever it is written. A complex's stamp joins those of its
// rows, and so says whether it must be read again.
export const complexStamp = sql`xmin::text`;
export const detailStamp = sql`kind || xmin::text`;

function toBundle(row) {
  const { id, record, schedule, firstDay, lastDay, revision } = row;
  const items = serialise(schedule);
  const parts = {
    complexes: serialise([record]),
    schedule: record.status === 'cancelled' ? null : items,
  };
  const stamps = [row.stamp];
  for (const [kind, stamp, records] of row.details ?? []) {
    parts[kind] = serialise(records);
    stamps.push(stamp);
  }
  const { aliases, noticeDate } = record;
  const stamp = stamps.sort().join();
  return { id, stamp, firstDay, lastDay, noticeDate, revision, aliases, items, parts };
}

const toUnservedBundle = ({ id, stamp, revision, aliases, record, schedule }) => ({
  id,
  stamp,
  revision,
  aliases,
  items: { json: schedule.slice(1, -1) },
  parts: { complexes: { json: record } },
});

const LISTING = sql`record, schedule, first_day as "firstDay", last_day as "lastDay"`;
const DETAILS = sql`(
  select json_agg(json_build_array(kind, ${detailStamp}, records))
  from ${details} where complex_id = id) as details`;

/** How much of a complex is read. */
const FORMS = {
  whole: { columns: sql`${LISTING}, ${DETAILS}`, toBundle },
  // Only two `parts`.
  listing: { columns: LISTING, toBundle },
  // Those two in the database's own spelling and with no digest, so only for `parseRecords`.
  unserved: {
    columns: sql`record -> 'aliases' as aliases, record::text, schedule::text`,
    toBundle: toUnservedBundle,
  },
};

/** One parameter, since each costs the embedded database time. No id holds a comma. */
export const idArray = (ids) => sql`string_to_array(${ids.join()}, ',')`;

/** The complexes that meet `condition`. One statement reads them, so each is consistent. */
export async function readBundles(db, condition, form) {
  const { rows } = await db.execute(sql`
    select id, revision, ${complexStamp} as stamp, ${FORMS[form].columns}
    from ${complexes} where ${condition}`);
  return rows.map(FORMS[form].toBundle);
}
