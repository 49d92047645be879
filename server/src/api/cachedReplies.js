import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { hashBytes } from './content/bundles.js';
import { ENCODERS, chooseEncoding, isHeldByClient } from './encodings.js';

const CACHE_BYTES_PER_ENCODING = 16 * 1024 * 1024;

/** Weak, because one tag stands for the body in every encoding. */
export const weakEtag = (text) => `W/"${hashBytes(text)}"`;

/**
 * Returns `send(request, reply, {etag, type, render})`. The tag is also the cache's key, so `render`
 * runs only when neither the client nor the cache has that body.
 */
export function createCachedSender() {
  // Only so many large bodies are in memory while they are compressed.
  const inTurn = pLimit(2);
  const cacheFor = (encode) =>
    new LRUCache({
      max: 1000,
      maxSize: CACHE_BYTES_PER_ENCODING,
      sizeCalculation: (body) => body.length,
      ignoreFetchAbort: true,
      fetchMethod: (_etag, _stale, { context }) =>
        inTurn(async () => encode(await context.render())),
    });
  const caches = Object.fromEntries(
    Object.entries(ENCODERS).map(([name, encode]) => [name, cacheFor(encode)]),
  );

  return function send(request, reply, answer) {
    const { etag, type } = answer;
    const vary = reply.getHeader('vary');
    reply
      .header('etag', etag)
      .header('cache-control', 'no-cache')
      .header('vary', vary ? `${vary}, accept-encoding` : 'accept-encoding');
    if (isHeldByClient(request, etag)) return void reply.code(304).send();

    const encoding = chooseEncoding(request);
    function sendBody(body) {
      if (encoding) reply.header('content-encoding', encoding);
      return reply.type(type).send(body);
    }
    const bodies = caches[encoding ?? 'identity'];
    const cached = bodies.get(etag);
    if (cached) return void sendBody(cached);
    return bodies.fetch(etag, { context: answer }).then(sendBody);
  };
}
