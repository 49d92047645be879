import cors from '@fastify/cors';
import Fastify from 'fastify';
import { accountRoutes } from './accounts/index.js';
import { refuseOldApps } from './appVersion.js';
import { createCachedSender } from './cachedReplies.js';
import { calendarRoutes } from './calendar/index.js';
import { contentRoutes } from './content/index.js';
import { openContent } from './content/store.js';
import { notFound, sendError, unavailable } from './errors.js';
import { healthRoutes } from './health.js';
import { valibotValidator } from './validation.js';
import { webRoutes } from './web.js';

// Any origin may call: sign-in travels in a header that a browser never adds by itself.
const CORS = {
  methods: 'GET, HEAD, POST, PUT, DELETE',
  exposedHeaders: 'ETag, Date, Retry-After, X-Outbox-Applied',
  maxAge: 7200,
  strictPreflight: false,
};

const trustIn = (proxies) =>
  Array.isArray(proxies) ? proxies : proxies > 0 && ((_address, hop) => hop < proxies);

/**
 * The whole HTTP side. `clock()` gives epoch milliseconds, and `sendSms` replaces the webhook.
 * Whoever passes `content` refreshes it, and says through `isReady()` when it may be served.
 */
export async function buildApp({ db, clock, settings, sendSms, content, isReady = () => true }) {
  content ??= await openContent(db);
  const app = Fastify({
    trustProxy: trustIn(settings.trustedProxies),
    requestTimeout: 30_000,
    // Room for a full watchlist of the longest ids in one address.
    http: { maxHeaderSize: 32 * 1024 },
    frameworkErrors: sendError,
    // Requests already accepted are answered while the server stops.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(valibotValidator);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  await app.register(cors, CORS);

  const registerForApps = (parent, routes, options) =>
    parent.register(async (scope) => {
      refuseOldApps(scope, settings.minAppVersion);
      await scope.register(routes, options);
    });

  await app.register(async (published) => {
    // An empty list now would replace what an app has cached.
    published.addHook('onRequest', (_request, _reply, done) =>
      done(isReady() ? null : unavailable('not_ready', 'The first import is still running.')),
    );
    const options = { content, clock, send: createCachedSender() };
    await registerForApps(published, contentRoutes, options);
    await published.register(calendarRoutes, options);
    await published.register(healthRoutes, { content, settings });
  });
  await registerForApps(app, accountRoutes, { db, clock, settings, sendSms });
  await app.register(webRoutes, { root: settings.webRoot });
  return app;
}
