import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';

const brotli = promisify(zlib.brotliCompress);

export const ENCODERS = {
  // Higher qualities take seconds on a year of schedules, to save a few percent.
  br: (body) => brotli(body, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: promisify(zlib.gzip),
  identity: (body) => body,
};

/** `br`, `gzip`, or null for a client that takes neither. */
export const chooseEncoding = ({ headers }) =>
  negotiate(headers['accept-encoding'], ['br', 'gzip']);

/** A client may send several tags, and a proxy may add or drop the W/. */
export const isHeldByClient = ({ headers }, etag) =>
  Boolean(headers['if-none-match']?.includes(etag.slice(etag.indexOf('"'))));
