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
import { readRoute } from './contentApi';

export const DETAIL_ROUTES = {
  benchmarks: { path: '/benchmarks', schema: tolerant(BenchmarkSchema) },
  pastResults: { path: '/past-results', schema: tolerant(PastResultSchema) },
  summaries: { path: '/summaries', schema: tolerant(SummarySchema) },
  scoreTables: { path: '/score-tables', schema: tolerant(ScoreTableSchema) },
  terms: { path: '/terms', schema: tolerant(TermsSchema) },
  priceComparisons: { path: '/price-comparisons', schema: tolerant(PriceComparisonSchema) },
};

/** A record of a kind that a later server added is left out: this release has no words for it. */
const readRecords = (schema, records) =>
  records.flatMap((record) => {
    const { success, output, issues } = v.safeParse(schema, record);
    if (success) return [output];
    if (issues.every(({ type }) => type === 'picklist')) return [];
    throw new BackendError('malformed');
  });

export const createDetailsApi = (backend) => ({
  /** `{etag, records}` for each route. `known` is an earlier reply for the same complex. */
  async read(complexId, known) {
    const replies = Object.entries(DETAIL_ROUTES).map(async ([name, { path, schema }]) => {
      const { etag, records } = await readRoute(backend, path, { complexId }, known?.[name].etag);
      return [name, records ? { etag, records: readRecords(schema, records) } : known[name]];
    });
    return Object.fromEntries(await Promise.all(replies));
  },
});
