// Any origin may call: sign-in travels in a header that a browser never adds by itself.
import cors from '@fastify/cors';

const EXPOSED_HEADERS =
  'ETag, Date, Retry-After, X-Outbox-Applied, X-Renewed-Token, X-Restore-Mark, X-Sources';

const PREFLIGHT = { methods: 'GET, HEAD, POST, PUT, DELETE', maxAge: 7200, strictPreflight: false };

export async function allowAnyOrigin(app) {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('access-control-allow-origin', '*');
    reply.header('access-control-expose-headers', EXPOSED_HEADERS);
    done();
  });
  // In a scope of its own it sees only preflights. It would work out its options for every request.
  await app.register(async (preflights) => preflights.register(cors, PREFLIGHT));
}
