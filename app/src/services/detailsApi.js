import { BenchmarkSchema, PastResultSchema, ScoreTableSchema, SummarySchema } from '@aptcal/core';
import * as v from 'valibot';
import { readRoute } from './contentApi';

export const DETAIL_ROUTES = {
  benchmarks: { path: '/benchmarks', schema: v.array(BenchmarkSchema) },
  pastResults: { path: '/past-results', schema: v.array(PastResultSchema) },
  summaries: { path: '/summaries', schema: v.array(SummarySchema) },
  scoreTables: { path: '/score-tables', schema: v.array(ScoreTableSchema) },
};

export const createDetailsApi = (backend) => ({
  /** `{etag, records}` for each route. `known` is an earlier reply for the same complex. */
  async read(complexId, known) {
    const replies = Object.entries(DETAIL_ROUTES).map(async ([name, { path, schema }]) => {
      const { etag, records } = await readRoute(
        backend,
        path,
        schema,
        { complexId },
        known?.[name],
      );
      return [name, { etag, records }];
    });
    return Object.fromEntries(await Promise.all(replies));
  },
});
