import parseVersion from 'semver/functions/parse.js';
import { ApiError } from './errors.js';

const APP_VERSION_HEADER = 'x-app-version';

/**
 * Makes the routes of `scope` refuse an app older than `minimum`, if there is one. Release 1.0 and
 * other clients send no version, and would not understand the refusal, so they are served.
 */
export function refuseOldApps(scope, minimum) {
  if (!minimum) return;
  const oldestServed = parseVersion(minimum);
  const message = `This app is too old for the server. Update it to ${minimum} or later.`;
  scope.addHook('onRequest', ({ headers }, reply, done) => {
    reply.header('vary', APP_VERSION_HEADER);
    const given = headers[APP_VERSION_HEADER];
    const isTooOld = given && parseVersion(given)?.compare(oldestServed) < 0;
    done(isTooOld ? new ApiError(426, 'app_too_old', message) : null);
  });
}
