import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

const CACHE_BYTES = 48 * 1024 * 1024;
const ENCODINGS = ['br', 'gzip'];

const brotli = promisify(zlib.brotliCompress);
const ENCODERS = {
  // Higher qualities take seconds on a year of schedules, to save a few percent.
  br: (body) => brotli(body, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: promisify(zlib.gzip),
  identity: (body) => body,
};

/**
 * Returns `send(request, reply, {digest, type, render})`. The digest names the body: it is the
 * ETag and the cache's key, so `render` runs only when no client or cache has that body.
 */
export function createCachedSender() {
  // Only so many large bodies are in memory while they are compressed.
  const inTurn = pLimit(2);
  const bodies = new LRUCache({
    max: 2000,
    maxSize: CACHE_BYTES,
    sizeCalculation: (body) => body.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => inTurn(context.encode),
  });

  return function send({ headers }, reply, { digest, type, render }) {
    reply.header('etag', `W/"${digest}"`);
    reply.header('cache-control', 'no-cache');
    reply.header('vary', 'accept-encoding');
    if (headers['if-none-match']?.includes(digest)) return void reply.code(304).send();

    const encoding = negotiate(headers['accept-encoding'], ENCODINGS);
    function sendBody(body) {
      if (encoding) reply.header('content-encoding', encoding);
      return reply.header('content-type', type).send(body);
    }
    const key = `${digest} ${encoding}`;
    const cached = bodies.get(key);
    if (cached) return void sendBody(cached);
    const encode = async () => ENCODERS[encoding ?? 'identity'](await render());
    return bodies.fetch(key, { context: { encode } }).then(sendBody);
  };
}
