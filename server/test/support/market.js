// Runs the deals and results sources on a test database, against rows that the test invents.
import { and, eq } from 'drizzle-orm';
import * as v from 'valibot';
import { BenchmarkSchema, PastResultSchema, PriceComparisonSchema } from '#core';
import { at, makeListing } from '../../../core/testing/index.js';
import { complexes, details } from '../../src/db/schema/content.js';
import { dealMonths, noticeResults } from '../../src/db/schema/market.js';
import { notices, portalCalls } from '../../src/db/schema/pipeline.js';
import { createPortal } from '../../src/pipeline/read/portal/index.js';
import { rowOf } from './api.js';

const SCHEMAS = {
  benchmarks: BenchmarkSchema,
  'past-results': PastResultSchema,
  'price-comparisons': PriceComparisonSchema,
};

export async function publishedFor(db, kind, complexId) {
  const [row] = await db
    .select()
    .from(details)
    .where(and(eq(details.kind, kind), eq(details.complexId, complexId)));
  return v.parse(v.array(SCHEMAS[kind]), row?.records ?? []);
}

/** Empties the database, then holds a complex for each of `described`: `makeListing`'s fields, `unitTypes` and `source`. */
export async function holdOnly(db, described) {
  for (const table of [complexes, details, dealMonths, noticeResults, notices, portalCalls]) {
    await db.delete(table);
  }
  for (const { unitTypes = [], source = 'applyhome-apartments', ...fields } of described) {
    const row = { ...rowOf(makeListing(fields)), unitTypes };
    await db.insert(complexes).values(row);
    await db.insert(notices).values({
      id: row.id,
      complexId: row.id,
      source,
      facts: {},
      clues: {},
      listed: true,
      firstReadAt: 0,
      lastReadAt: 0,
    });
  }
}

/** One read at noon on `day`, through the real portal client. `answer(url)` gives each Response. */
export async function readSource(db, source, answer, { day = '2027-01-06', complexId } = {}) {
  const now = at(`${day} 12:00`);
  const urls = [];
  const portal = createPortal({
    db,
    now,
    source: source.name,
    settings: { portalServiceKey: 'test-key' },
    limits: { retryDelaysMs: [] },
    send: async (url) => answer(urls[urls.push(new URL(url)) - 1]),
  });
  const outcome = await source
    .run({ db, portal, now, complexId, report() {} })
    .catch((error) => ({ error }));
  return { ...outcome, urls };
}
