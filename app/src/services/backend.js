import axios from 'axios';
import * as v from 'valibot';
import { APP_VERSION } from './appVersion';
import { BACKEND_URL } from './backendUrl';

const TIMEOUT_MS = 20_000;
const UPGRADE_REQUIRED = 426;

/** `kind` is `network` (no reply), `refused` (see `status` and `body`), `tooOld` or `malformed`. */
export class BackendError extends Error {
  constructor(kind, response) {
    super(`The backend call failed: ${kind} ${response?.status ?? ''}`.trim());
    this.kind = kind;
    this.status = response?.status;
    this.body = response?.data;
  }
}

/**
 * The one client that every call to our backend goes through. A request may carry
 * `schema: (response) => aValibotSchema` for its reply. Its errors hold no part of the request, so no token
 * can reach a log. `onOutage(listener)` hears the kind of each failure that is the server's own.
 */
export function createBackend(baseURL = BACKEND_URL) {
  const client = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    headers: { 'X-App-Version': APP_VERSION },
    validateStatus: (status) => status < 300 || status === 304,
  });
  const outageListeners = [];
  client.onOutage = (listener) => outageListeners.push(listener);
  client.interceptors.response.use(
    (response) => {
      const { schema } = response.config;
      if (!schema || response.status === 304) return response;
      const { success, output } = v.safeParse(schema(response), response.data, {
        abortEarly: true,
      });
      if (!success) throw new BackendError('malformed');
      return { ...response, data: output };
    },
    ({ response }) => {
      const isTooOld = response?.status === UPGRADE_REQUIRED;
      const kind = !response ? 'network' : isTooOld ? 'tooOld' : 'refused';
      // Sign-in has refusals of its own, such as a text message that could not be sent.
      const isDown = response?.status >= 500 && response.config.method === 'get';
      if (kind !== 'refused' || isDown) outageListeners.forEach((listener) => listener(kind));
      throw new BackendError(kind, response);
    },
  );
  return client;
}
