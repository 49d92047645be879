// The published content in memory, already serialised, so that no request reads the database.
import { hash } from 'node:crypto';
import { getTableColumns, inArray, sql } from 'drizzle-orm';
import { groupedBy } from '#core';
import { readContentVersion } from '../../db/contentVersion.js';
import { complexes, details } from '../../db/schema/content.js';
import { inBatches } from '../../batches.js';

// Small enough that handling one never keeps a request waiting.
const PAGE_SIZE = 50;
const CONSISTENT_READ = { isolationLevel: 'repeatable read', accessMode: 'read only' };

export const hashBytes = (data) => hash('sha1', data, 'base64url');

/** Records as JSON without the brackets, ready to be joined to other complexes' records. */
function serialise(records) {
  if (!records.length) return null;
  const json = Buffer.from(JSON.stringify(records).slice(1, -1));
  return { json, digest: hashBytes(json) };
}

export const parseRecords = (part) => (part ? JSON.parse(`[${part.json}]`) : []);

/** All that is served of one complex. */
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

// PostgreSQL changes a row's `xmin` whenever it is written. A complex's stamp joins those of its
// rows, and so says whether it must be read again.
const complexStamp = sql`xmin::text`;
const detailStamp = sql`kind || xmin::text`;

/** As one string, because thousands of rows take long to receive. */
async function readStamps(db) {
  const { rows } = await db.execute(sql`
    select string_agg(id || ' ' || stamp, e'\\n') as lines from (
      select id, string_agg(stamp, ',' order by stamp collate "C") as stamp from (
        select id, ${complexStamp} as stamp from ${complexes}
        union all select complex_id, ${detailStamp} from ${details}
          where complex_id in (select id from ${complexes})
      ) as written group by id
    ) as stamped`);
  return new Map(rows[0].lines?.split('\n').map((line) => line.split(' ')));
}

async function readBundles(db, ids) {
  const selectStamped = (table, key, stamp) =>
    db
      .select({ ...getTableColumns(table), stamp })
      .from(table)
      .where(inArray(key, ids));
  const rows = await selectStamped(complexes, complexes.id, complexStamp);
  const detailRows = await selectStamped(details, details.complexId, detailStamp);
  const detailsById = groupedBy(detailRows, ({ complexId }) => complexId);
  return rows.map((row) => toBundle(row, detailsById.get(row.id)));
}

function indexSnapshot(version, ids, known) {
  // Sorted here, since two databases may collate differently and their ETags must agree.
  const bundles = ids.sort().map((id) => known.get(id));
  const byId = new Map(bundles.map((bundle) => [bundle.id, bundle]));
  const byAlias = new Map(bundles.flatMap((bundle) => bundle.aliases.map((id) => [id, bundle])));
  return { version, bundles, byId, byAlias };
}

/**
 * One consistent view of the database, which reuses what is unchanged since `previous`. The
 * embedded database does nothing else during a transaction, so one reads at most a page. More than
 * that is caught up outside it first.
 */
export async function readSnapshot(db, previous) {
  const known = new Map(previous?.byId);
  async function learn(client, ids) {
    for (const page of inBatches(ids, PAGE_SIZE)) {
      for (const bundle of await readBundles(client, page)) known.set(bundle.id, bundle);
    }
  }
  async function attempt(tx) {
    const stamps = await readStamps(tx);
    const ids = [...stamps.keys()];
    const changed = ids.filter((id) => known.get(id)?.stamp !== stamps.get(id));
    if (changed.length > PAGE_SIZE) return { backlog: changed };
    await learn(tx, changed);
    return { ids, version: await readContentVersion(tx) };
  }

  for (;;) {
    const { backlog, ids, version } = await db.transaction(attempt, CONSISTENT_READ);
    if (!backlog) return indexSnapshot(version, ids, known);
    await learn(db, backlog);
  }
}
