import Fastify, { LogController } from 'fastify';
import { createLog } from '../log.js';
import { accountRoutes } from './accounts/index.js';
import { refuseOldApps } from './appVersion.js';
import { createCachedSender } from './cachedReplies.js';
import { calendarRoutes } from './calendar/index.js';
import { contentRoutes } from './content/index.js';
import { openContent } from './content/store.js';
import { allowAnyOrigin } from './crossOrigin.js';
import { notFound, sendError, unavailable } from './errors.js';
import { healthRoutes } from './health.js';
import { describeRoutes, openApiRoutes } from './openapi/index.js';
import { limitRate } from './rateLimit.js';
import { recordRequests } from './requestLog.js';
import { sendSourceFreshness } from './sourceFreshness.js';
import { takeTurns } from './takeTurns.js';
import { valibotValidator } from './validation.js';
import { webRoutes } from './web.js';

const trustIn = (proxies) =>
  Array.isArray(proxies) ? proxies : proxies > 0 && ((_address, hop) => hop < proxies);

/**
 * The whole HTTP side. `clock()` gives epoch milliseconds, and `sendSms` replaces the webhook.
 * Whoever passes `content` refreshes it, and says through `isReady()` when it may be served.
 */
export async function buildApp({
  db,
  clock,
  settings,
  log = createLog(settings),
  metrics,
  sendSms,
  content,
  isReady = () => true,
}) {
  content ??= await openContent(db, { clock, log });
  const app = Fastify({
    loggerInstance: log,
    // Fastify's own lines would hold the address that was asked for.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (parent) => parent,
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
  recordRequests(app, metrics);
  await allowAnyOrigin(app);
  await describeRoutes(app);
  const send = createCachedSender();

  /** Registers `routes` with hooks of their own, which `prepare(scope)` adds. */
  const registerWith = (parent, prepare, routes, options) =>
    parent.register(async (scope) => {
      await prepare(scope);
      await scope.register(routes, options);
    });
  const forApps = (scope) => refuseOldApps(scope, settings.minAppVersion);
  const forContent = (scope) => {
    forApps(scope);
    sendSourceFreshness(scope, { content, clock, settings });
  };

  await app.register(async (published) => {
    // An empty list now would replace what an app has cached.
    published.addHook('onRequest', (_request, _reply, done) =>
      done(isReady() ? null : unavailable('not_ready', 'The first import is still running.')),
    );
    await published.register(healthRoutes, { content, settings });
    await published.register(async (limited) => {
      await limitRate(limited, settings.rateLimitPerMinute);
      const options = { content, clock, send };
      await registerWith(limited, forContent, contentRoutes, options);
      await registerWith(limited, takeTurns, calendarRoutes, options);
    });
  });
  await registerWith(app, forApps, accountRoutes, {
    db,
    content,
    clock,
    settings,
    metrics,
    sendSms,
  });
  await app.register(openApiRoutes, { send });
  await app.register(webRoutes, { root: settings.webRoot, content, clock });
  return app;
}
