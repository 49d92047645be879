import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '#core';
import { ApiError } from './errors.js';

const NO_COUNTERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/** Gives each client address one allowance for all the routes of `scope`. Zero is no limit. */
export async function limitRate(scope, perMinute) {
  if (!perMinute) return;
  await scope.register(rateLimit, {
    max: perMinute,
    timeWindow: MINUTE,
    // A shared cache would hand one client's counters to another.
    addHeadersOnExceeding: NO_COUNTERS,
    errorResponseBuilder: (_request, { after }) =>
      new ApiError(429, 'too_many_requests', `Too many requests. Try again in ${after}.`),
  });
}
