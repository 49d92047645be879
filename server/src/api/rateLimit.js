// The plugin's own hook awaits three promises, which is a tenth of a cached reply's time. Its store
// and its keys need none.
import rateLimit from '@fastify/rate-limit';
import LocalStore from '@fastify/rate-limit/store/LocalStore.js';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '#core';
import { ApiError } from './errors.js';

const MOST_CLIENTS = 5000;

/** Only a refusal has the counters: a shared cache would hand one client's to another. */
function tooManyRequests(perMinute, waitMs) {
  const seconds = Math.ceil(waitMs / 1000);
  const wait = seconds === 1 ? '1 second' : `${seconds} seconds`;
  return new ApiError(429, 'too_many_requests', `Too many requests. Try again in ${wait}.`, {
    'x-ratelimit-limit': perMinute,
    'x-ratelimit-remaining': 0,
    'x-ratelimit-reset': seconds,
    'retry-after': seconds,
  });
}

/** Gives each client address one allowance for all the routes of `scope`. Zero is no limit. */
export function limitRate(scope, perMinute) {
  if (!perMinute) return;
  const counts = new LocalStore(false, false, MOST_CLIENTS);
  // An IPv6 client's key is its whole /64, which is slow to work out.
  const keys = new LRUCache({ max: MOST_CLIENTS, memoMethod: (ip) => rateLimit.normalizeIP(ip) });
  scope.addHook('onRequest', (request, _reply, done) => {
    const onCounted = (_error, { current, ttl }) =>
      done(current > perMinute ? tooManyRequests(perMinute, ttl) : null);
    counts.incr(keys.memo(request.ip ?? ''), onCounted, MINUTE, perMinute);
  });
}
