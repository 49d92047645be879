// Every refusal is `{error, message}`: a code for programs, and a sentence for people.
import { isDatabaseOutage, isDiskFull } from '../errors.js';

export class ApiError extends Error {
  constructor(statusCode, code, message, headers = {}) {
    super(message);
    Object.assign(this, { statusCode, code, headers });
  }
}

export const unavailable = (code, message) =>
  new ApiError(503, code, message, { 'retry-after': 5 });

export const databaseUnavailable = () =>
  unavailable('database_unavailable', 'The database cannot be reached. Try again soon.');

export const tooManyWaiting = () =>
  unavailable('busy', 'Too many of these requests are waiting. Try again soon.');

export const notFound = () => new ApiError(404, 'not_found', 'There is nothing at this address.');

const FASTIFY_CODES = { 403: 'forbidden', 413: 'body_too_large', 415: 'unsupported_media_type' };

/** The ApiError that stands for an error, or null for one that nobody expected. */
export function refusalFor(error) {
  if (error instanceof ApiError) return error;
  const { statusCode, message } = error;
  if (statusCode >= 400 && statusCode < 500) {
    return new ApiError(statusCode, FASTIFY_CODES[statusCode] ?? 'invalid_request', message);
  }
  // The outage is logged once, by whoever watches the database, and not for each request.
  if (isDatabaseOutage(error)) return databaseUnavailable();
  if (isDiskFull(error)) return unavailable('disk_full', 'The server has no room to save this.');
  return null;
}

export function sendError(error, request, reply) {
  let refusal = refusalFor(error);
  if (!refusal) {
    request.log.error({ req: request, err: error }, 'A request failed');
    refusal = new ApiError(500, 'internal_error', 'The server failed. Try again soon.');
  }
  const { statusCode, headers, code, message } = refusal;
  reply.code(statusCode).headers({ 'cache-control': 'no-store', ...headers });
  reply.send({ error: code, message });
}
