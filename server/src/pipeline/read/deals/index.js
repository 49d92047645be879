import pLimit from 'p-limit';
import { groupedBy } from '#core';
import { PortalError, QuotaError } from '../portal/index.js';
import { readDealMonth } from './services.js';

// The portal allows 30 calls a second.
const CALLS_AT_ONCE = 4;
const MOST_FAILURES_OF_A_SERVICE = 3;

/**
 * Yields `{months, errors}` for each district, as far as the portal lets it. A service that runs
 * out of quota or keeps failing is left for the next import, and the others go on.
 */
export async function* readDistricts(portal, needs) {
  const errorsByService = new Map(needs.map(({ service }) => [service, []]));
  const hasGivenUp = (errors) =>
    errors.length >= MOST_FAILURES_OF_A_SERVICE || errors.some((one) => one instanceof QuotaError);

  async function readOne(need) {
    const errors = errorsByService.get(need.service);
    if (hasGivenUp(errors)) return {};
    try {
      return { month: { need, ...(await readDealMonth(portal, need)) } };
    } catch (error) {
      if (!(error instanceof PortalError)) throw error;
      errors.push(error);
      return { error };
    }
  }

  const limit = pLimit(CALLS_AT_ONCE);
  for (const ofDistrict of groupedBy(needs, ({ service, code }) => `${service} ${code}`).values()) {
    const replies = await limit.map(ofDistrict, readOne);
    yield {
      months: replies.flatMap(({ month }) => month ?? []),
      errors: replies.flatMap(({ error }) => error ?? []),
    };
  }
}
