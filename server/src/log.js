import { createRequire } from 'node:module';
import { format } from 'node:util';
import pino from 'pino';
import { describeError } from './errors.js';

// Whatever Fastify or a route logs under these names, only this much of it is written.
const SERIALIZERS = {
  // The route's pattern, since the URL itself holds whatever the client put there.
  req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
  res: ({ statusCode }) => ({ status: statusCode }),
  // Fastify's own messages quote the URL.
  err: (error) => (/^FST_/.test(error.code) ? error.code : describeError(error)),
};

/** Given an error and no message, pino would write the error's own, past the serializer. */
function logMethod([first, ...rest], write) {
  write.call(this, first, ...(rest.length || typeof first === 'string' ? rest : ['Failed']));
}

function standardOutput({ logFormat }) {
  const { stdout } = process;
  // A log file on a full disk must not take the server down with it.
  if (!stdout.listenerCount('error')) stdout.on('error', () => {});
  if ((logFormat ?? (stdout.isTTY ? 'text' : 'json')) === 'json') return stdout;
  // Loaded only for a terminal.
  const { prettyFactory } = createRequire(import.meta.url)('pino-pretty');
  const asText = prettyFactory({ singleLine: true, translateTime: 'SYS:yyyy-mm-dd HH:MM:ss' });
  return { write: (line) => stdout.write(asText(line)) };
}

/** The server's log: JSON lines, or text in a terminal. */
export const createLog = (settings, destination = standardOutput(settings)) =>
  pino(
    {
      level: settings.logLevel,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: SERIALIZERS,
      hooks: { logMethod },
    },
    destination,
  );

const CONSOLE_LEVELS = { log: 'info', warn: 'warn', error: 'error' };

/**
 * Code that the commands share prints its progress, and so do some libraries. In a server those
 * lines belong in the log, without any URL that they quote. Returns the function that undoes this.
 */
export function sendConsoleTo(log) {
  const { log: print, warn, error } = console;
  for (const [method, level] of Object.entries(CONSOLE_LEVELS)) {
    console[method] = (...args) =>
      log[level](format(...args).replace(/\bhttps?:\/\/\S+/g, '<url>'));
  }
  return () => Object.assign(console, { log: print, warn, error });
}
