import { BenchmarkSchema } from '@aptcal/core';
import * as v from 'valibot';
import { readRoute } from './readRoute';

const Gain = v.pick(BenchmarkSchema, ['complexId', 'estimatedGain']);

export const createGainsApi = (backend) => ({
  /** `{etag, byComplex}`, or null if `knownEtag` still holds. Every device asks the same. */
  async read(knownEtag) {
    const { etag, records } = await readRoute(backend, '/benchmarks', {}, knownEtag);
    if (!records) return null;
    const gains = records
      .filter((record) => v.is(Gain, record))
      .map(({ complexId, estimatedGain }) => [complexId, estimatedGain]);
    return { etag, byComplex: Object.fromEntries(gains) };
  },
});
