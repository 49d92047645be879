// A bundle is what is served of one complex, already serialised.
import { hash } from 'node:crypto';
import { getTableColumns, inArray, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { groupedBy } from '#core';
import { inBatches } from '../../batches.js';
import { complexes, details } from '../../db/schema/content.js';

// Small enough that handling one never keeps a request waiting.
export const PAGE_SIZE = 50;
export const CONSISTENT_READ = { isolationLevel: 'repeatable read', accessMode: 'read only' };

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

function toBundle(row, detailRows = []) {
  const { id, record, schedule, firstDay, lastDay, revision } = row;
  const stamp = [row, ...detailRows]
    .map((each) => each.stamp)
    .sort()
    .join();
  const items = serialise(schedule);
  const parts = {
    complexes: serialise([record]),
    schedule: record.status === 'cancelled' ? null : items,
  };
  for (const { kind, records } of detailRows) parts[kind] = serialise(records);
  const { aliases, noticeDate } = record;
  return { id, stamp, firstDay, lastDay, noticeDate, revision, aliases, items, parts };
}

/** Those of the complexes that meet `condition`. Without details, they have only two `parts`. */
export async function readBundles(db, condition, { withDetails }) {
  const { unitTypes, ...served } = getTableColumns(complexes);
  const rows = await db
    .select({ ...served, stamp: complexStamp })
    .from(complexes)
    .where(condition);
  if (!withDetails) return rows.map((row) => toBundle(row));
  const ids = rows.map(({ id }) => id);
  const detailRows = await db
    .select({ ...getTableColumns(details), stamp: detailStamp })
    .from(details)
    .where(inArray(details.complexId, ids));
  const detailsById = groupedBy(detailRows, ({ complexId }) => complexId);
  return rows.map((row) => toBundle(row, detailsById.get(row.id)));
}
