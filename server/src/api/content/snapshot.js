// The published content in memory, already serialised, so that no request reads the database.
import { hash } from 'node:crypto';
import { getTableColumns, inArray, sql } from 'drizzle-orm';
import { groupedBy } from '#core';
import { readContentVersion } from '../../db/contentVersion.js';
import { complexes, details } from '../../db/schema/content.js';

// Small enough that handling one never keeps a request waiting.
const PAGE_SIZE = 50;

export const digestOf = (data) => hash('sha1', data, 'base64url');

/** Records as JSON without the brackets, ready to be joined to other complexes' records. */
function partOf(records) {
  if (!records.length) return null;
  const json = Buffer.from(JSON.stringify(records).slice(1, -1));
  return { json, digest: digestOf(json) };
}

export const recordsOf = (part) => (part ? JSON.parse(`[${part.json}]`) : []);

function entryOf({ id, record, schedule, firstDay, lastDay, revision }, stamp, detailRows = []) {
  const items = partOf(schedule);
  const parts = {
    complexes: partOf([record]),
    schedule: record.status === 'cancelled' ? null : items,
  };
  for (const { kind, records } of detailRows) parts[kind] = partOf(records);
  return { id, stamp, firstDay, lastDay, revision, aliases: record.aliases, items, parts };
}

/** PostgreSQL's `xmin` changes whenever a row is written, which says what to read again. */
async function readStamps(tx) {
  const { rows } = await tx.execute(sql`
    select string_agg(id || ' ' || stamp, e'\\n') as lines from (
      select id, string_agg(stamp, ',' order by stamp) as stamp from (
        select id, xmin::text as stamp from ${complexes}
        union all select complex_id, kind || xmin::text from ${details}
          where complex_id in (select id from ${complexes})
      ) as written group by id
    ) as stamped`);
  return new Map(rows[0].lines?.split('\n').map((line) => line.split(' ')));
}

async function readEntries(tx, ids, stamps) {
  const { unitTypes: _, ...served } = getTableColumns(complexes);
  const rows = await tx.select(served).from(complexes).where(inArray(complexes.id, ids));
  const detailRows = await tx.select().from(details).where(inArray(details.complexId, ids));
  const detailsById = groupedBy(detailRows, ({ complexId }) => complexId);
  return rows.map((row) => entryOf(row, stamps.get(row.id), detailsById.get(row.id)));
}

/** One consistent view of the database. Complexes unchanged since `previous` are not read. */
export function readSnapshot(db, previous) {
  async function read(tx) {
    const version = await readContentVersion(tx);
    const stamps = await readStamps(tx);
    // Sorted here, since two databases may collate differently and their ETags must agree.
    const ids = [...stamps.keys()].sort();
    const byId = new Map(ids.map((id) => [id, previous?.byId.get(id)]));
    const changed = ids.filter((id) => byId.get(id)?.stamp !== stamps.get(id));
    for (let start = 0; start < changed.length; start += PAGE_SIZE) {
      const page = changed.slice(start, start + PAGE_SIZE);
      for (const entry of await readEntries(tx, page, stamps)) byId.set(entry.id, entry);
    }
    const entries = [...byId.values()];
    const byAlias = new Map(entries.flatMap((entry) => entry.aliases.map((id) => [id, entry])));
    return { version, entries, byId, byAlias };
  }
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
