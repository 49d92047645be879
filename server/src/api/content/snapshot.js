// The current content in memory, so that the requests which matter most never read the database.
import { gte, isNull, or, sql } from 'drizzle-orm';
import { readContentVersion } from '../../db/contentVersion.js';
import { complexes, details } from '../../db/schema/content.js';
import {
  PAGE_SIZE,
  complexStamp,
  detailStamp,
  idArray,
  inPages,
  readBundles,
  sortedById,
} from './bundles.js';

const CONSISTENT_READ = { isolationLevel: 'repeatable read', accessMode: 'read only' };

/** As one string, because thousands of rows take long to receive. */
async function readStamps(db, keptFrom) {
  const { rows } = await db.execute(sql`
    select string_agg(id || ' ' || (
      select string_agg(stamp, ',' order by stamp collate "C") from (
        select kept.stamp
        union all select ${detailStamp} from ${details} where complex_id = kept.id
      ) as written
    ), e'\\n') as lines
    from (
      select id, ${complexStamp} as stamp from ${complexes}
      where ${or(isNull(complexes.lastDay), gte(complexes.lastDay, keptFrom))}
    ) as kept`);
  return new Map(rows[0].lines?.split('\n').map((line) => line.split(' ')));
}

function indexBundles(kept) {
  const bundles = sortedById(kept);
  const byId = new Map(bundles.map((bundle) => [bundle.id, bundle]));
  const byAlias = new Map(bundles.flatMap((bundle) => bundle.aliases.map((id) => [id, bundle])));
  return { bundles, byId, byAlias };
}

/**
 * One consistent view of the complexes that had not ended before the day `keptFrom`, which reuses
 * what is unchanged since `previous`. The embedded database does nothing else during a
 * transaction, so one reads at most a page. More than that is caught up outside it first.
 */
export async function readSnapshot(db, keptFrom, previous) {
  const known = new Map(previous?.byId);
  async function learn(client, ids) {
    const read = (page) => readBundles(client, sql`id = any(${idArray(page)})`, 'whole');
    for (const bundle of await inPages(ids, read)) known.set(bundle.id, bundle);
  }
  async function attempt(tx) {
    const stamps = await readStamps(tx, keptFrom);
    const ids = [...stamps.keys()];
    const changed = ids.filter((id) => known.get(id)?.stamp !== stamps.get(id));
    if (changed.length > PAGE_SIZE) return { backlog: changed };
    await learn(tx, changed);
    return { ids, version: await readContentVersion(tx), total: await tx.$count(complexes) };
  }

  for (;;) {
    const { backlog, ids, ...counts } = await db.transaction(attempt, CONSISTENT_READ);
    if (!backlog) return { ...counts, keptFrom, ...indexBundles(ids.map((id) => known.get(id))) };
    await learn(db, backlog);
  }
}
