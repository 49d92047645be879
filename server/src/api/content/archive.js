// The complexes that ended too long ago to be kept in memory, read from the database when asked for.
import { and, gte, lte, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { complexes } from '../../db/schema/content.js';
import { databaseUnavailable } from '../errors.js';
import { idArray, inPages, readBundles } from './bundles.js';

const CACHE_BYTES = 32 * 2 ** 20;
// About what an entry's key, digests and objects take.
const BYTES_PER_ENTRY = 1024;
// PostgreSQL has no year 0, which a query may name.
const FIRST_DAY = '0001-01-01';

const sizeOf = ({ bundle }) =>
  Object.values({ ...bundle?.parts, schedule: bundle?.items }).reduce(
    (sum, part) => sum + (part?.json.length ?? 0),
    BYTES_PER_ENTRY,
  );

/** A Map from each of the `ids` that is a complex, or an alias of one, to its bundle. */
async function readByAnyId(db, ids, form) {
  const asked = idArray(ids);
  const bundles = await readBundles(
    db,
    sql`id = any(${asked}) or record -> 'aliases' ?| ${asked}`,
    form,
  );
  return new Map([
    ...bundles.flatMap((bundle) => bundle.aliases.map((alias) => [alias, bundle])),
    ...bundles.map((bundle) => [bundle.id, bundle]),
  ]);
}

/**
 * `{findBundles, findIdsBetween}`. What it reads is remembered, so it serves one version of the
 * content. While `isReachable()` is false, whatever needs the database is refused at once.
 */
export function openArchive(db, isReachable) {
  const cache = new LRUCache({ maxSize: CACHE_BYTES, sizeCalculation: sizeOf });

  function reach() {
    if (!isReachable()) throw databaseUnavailable();
    return db;
  }

  // An app asks several routes for the same ids at once.
  const underWay = new Map();
  function readOnce(key, read) {
    if (!underWay.has(key))
      underWay.set(
        key,
        read().finally(() => underWay.delete(key)),
      );
    return underWay.get(key);
  }

  /** The bundles of those `ids` that the database knows. Each must have the form of an id. */
  async function findBundles(ids, form) {
    const keyOf = (id) => `${form} ${id}`;
    const [found, unread] = [[], []];
    for (const id of ids) {
      const entry = cache.get(keyOf(id));
      if (entry) found.push(entry.bundle);
      else unread.push(id);
    }
    if (!unread.length) return found.filter(Boolean);
    const fresh = await readOnce(`${form} ${unread}`, () =>
      inPages(unread, async (page) => {
        const bundles = await readByAnyId(reach(), page, form);
        for (const id of page) cache.set(keyOf(id), { bundle: bundles.get(id) });
        return page.map((id) => bundles.get(id));
      }),
    );
    return [...found, ...fresh].filter(Boolean);
  }

  async function findIdsBetween({ from, to }) {
    if (to < FIRST_DAY) return [];
    const overlaps = and(
      gte(complexes.lastDay, from > FIRST_DAY ? from : FIRST_DAY),
      to && lte(complexes.firstDay, to),
    );
    // As one string, because thousands of rows take long to receive.
    const [{ ids }] = await reach()
      .select({ ids: sql`string_agg(${complexes.id}, ',')` })
      .from(complexes)
      .where(overlaps);
    return ids?.split(',') ?? [];
  }

  return { findBundles, findIdsBetween };
}
