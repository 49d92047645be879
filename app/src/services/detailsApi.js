import {
  BenchmarkSchema,
  PastResultSchema,
  PriceComparisonSchema,
  ScoreTableSchema,
  SummarySchema,
  TermsSchema,
  tolerant,
} from '@aptcal/core';
import * as v from 'valibot';
import { BackendError } from './backend';
import { readTermsRoute } from './contentApi';
import { readRoute } from './readRoute';

/** A record of a kind that a later server added is left out: this release has no words for it. */
const readRecords = (schema, records) =>
  records.flatMap((record) => {
    const { success, output, issues } = v.safeParse(schema, record);
    if (success) return [output];
    if (issues.every(({ type }) => type === 'picklist')) return [];
    throw new BackendError('malformed');
  });

function listRoute(path, strictSchema) {
  const schema = tolerant(strictSchema);
  async function read(backend, complexId, known) {
    const { etag, records } = await readRoute(backend, path, { complexId }, known?.etag);
    return records ? { etag, records: readRecords(schema, records) } : known;
  }
  return { schema, read };
}

/** As for a star, a reply with no terms that can be read leaves the last good copy. */
async function readOwnTerms(backend, complexId, known) {
  const { etag, records } = await readTermsRoute(backend, complexId, known?.etag);
  return { etag, records: records?.length ? records : (known?.records ?? []) };
}

export const DETAIL_ROUTES = {
  benchmarks: listRoute('/benchmarks', BenchmarkSchema),
  pastResults: listRoute('/past-results', PastResultSchema),
  summaries: listRoute('/summaries', SummarySchema),
  scoreTables: listRoute('/score-tables', ScoreTableSchema),
  terms: { schema: tolerant(TermsSchema), read: readOwnTerms },
  priceComparisons: listRoute('/price-comparisons', PriceComparisonSchema),
};

export const createDetailsApi = (backend) => ({
  /** `{etag, records}` for each route. `known` is an earlier reply for the same complex. */
  async read(complexId, known) {
    const replies = Object.entries(DETAIL_ROUTES).map(async ([name, { read }]) => [
      name,
      await read(backend, complexId, known?.[name]),
    ]);
    return Object.fromEntries(await Promise.all(replies));
  },
});
