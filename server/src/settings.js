import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import path from 'node:path';
import { parseEnv } from 'node:util';
import validVersion from 'semver/functions/valid.js';
import * as v from 'valibot';
import { OperatorError } from './errors.js';

const wholeNumber = (least, most) =>
  v.pipe(
    v.string(),
    v.check(
      (text) => /^\d+$/.test(text) && Number(text) >= least && Number(text) <= most,
      `a whole number from ${least} to ${most}`,
    ),
    v.transform(Number),
  );

const oneOf = (...values) => v.picklist(values, `one of ${values.join(', ')}`);

const address = (schemes, expected) =>
  v.pipe(
    v.string(),
    v.check((text) => schemes.test(text) && URL.canParse(text), expected),
  );
const WebAddress = address(/^https?:\/\//i, 'an address that starts with http:// or https://');
// A PostgreSQL address may have no host, which URL refuses: postgres://user@/name?host=/run/pg
const DatabaseAddress = v.pipe(
  v.string(),
  v.check(
    (text) => /^postgres(ql)?:\/\//.test(text) && URL.canParse(text.replace('@/', '@host/')),
    'an address such as postgres://user:password@host:5432/name, with symbols percent-encoded',
  ),
);

const Folder = v.pipe(
  v.string(),
  v.transform((folder) => path.resolve(folder)),
);

const Version = v.pipe(
  v.string(),
  v.check((text) => validVersion(text) !== null, 'a version such as 2.0.0'),
);

const listed = (text) => text.split(',').map((part) => part.trim());

function isNetwork(text) {
  const [, host, bits] = text.match(/^([^/]*)(?:\/([1-9]\d*))?$/) ?? [];
  return isIP(host) > 0 && Number(bits ?? 0) <= (isIP(host) === 4 ? 32 : 128);
}

// `true` is one proxy. Trusting every hop would let a client choose its own address.
const PROXY_COUNTS = { true: 1, false: 0 };
const proxyCount = (text) => (/^\d$/.test(text) ? Number(text) : PROXY_COUNTS[text.toLowerCase()]);
const Proxies = v.pipe(
  v.string(),
  v.check(
    (text) => Number.isInteger(proxyCount(text)) || listed(text).every(isNetwork),
    'true, false, a number of proxies, or their addresses separated by commas',
  ),
  v.transform((text) => proxyCount(text) ?? listed(text)),
);

const Environment = v.object({
  PORT: v.optional(wholeNumber(0, 65535), '8080'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  DATA_DIR: v.optional(Folder, 'data'),
  WEB_ROOT: v.optional(Folder, path.join(import.meta.dirname, '../../app/dist')),
  DATABASE_URL: v.optional(DatabaseAddress),
  PORTAL_SERVICE_KEY: v.optional(v.string()),
  PORTAL_BASE_URL: v.optional(WebAddress),
  IMPORT_INTERVAL_SECONDS: v.optional(wholeNumber(1, 86_400), '3600'),
  SMS_WEBHOOK_URL: v.optional(WebAddress),
  SMS_WEBHOOK_SECRET: v.optional(v.string()),
  SMS_TIMEOUT_SECONDS: v.optional(wholeNumber(1, 60), '10'),
  SMS_DAILY_LIMIT: v.optional(wholeNumber(1, 10_000_000), '2000'),
  TRUST_PROXY: v.optional(Proxies, 'false'),
  MIN_APP_VERSION: v.optional(Version),
  RATE_LIMIT_PER_MINUTE: v.optional(wholeNumber(0, 1_000_000_000), '6000'),
  LOG_LEVEL: v.optional(oneOf('debug', 'info', 'warn', 'error'), 'info'),
  LOG_FORMAT: v.optional(oneOf('json', 'text')),
  METRICS_PORT: v.optional(wholeNumber(0, 65535)),
  METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
});

export const SETTING_NAMES = Object.keys(Environment.entries);

const CompleteEnvironment = v.pipe(
  Environment,
  v.forward(
    v.partialCheck(
      [['SMS_WEBHOOK_URL'], ['SMS_WEBHOOK_SECRET']],
      ({ SMS_WEBHOOK_URL, SMS_WEBHOOK_SECRET }) => !SMS_WEBHOOK_URL || Boolean(SMS_WEBHOOK_SECRET),
      'set when SMS_WEBHOOK_URL is, so that the hook can tell our requests from anyone else’s',
    ),
    ['SMS_WEBHOOK_SECRET'],
  ),
);

/** `env` on top of the settings in `file`, if there is such a file. */
export function withEnvFile(env, file = path.resolve('.env')) {
  try {
    // Some editors begin a file with a byte order mark, which would hide its first setting.
    return { ...parseEnv(readFileSync(file, 'utf8').replace(/^\uFEFF/, '')), ...env };
  } catch (error) {
    if (error.code === 'ENOENT') return env;
    throw new OperatorError(`${file} cannot be read: ${error.message}`);
  }
}

/** A blank value counts as unset. An error never quotes a value, since it may hold a password. */
export function readSettings(env) {
  const given = SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined]);
  const { output, issues } = v.safeParse(CompleteEnvironment, Object.fromEntries(given));
  if (issues) {
    const faults = issues.map((issue) => `${v.getDotPath(issue)} must be ${issue.message}.`);
    throw new OperatorError(faults.join('\n'));
  }
  return {
    port: output.PORT,
    host: output.HOST,
    dataDir: output.DATA_DIR,
    webRoot: output.WEB_ROOT,
    databaseUrl: output.DATABASE_URL,
    isSample: !output.PORTAL_SERVICE_KEY,
    portalServiceKey: output.PORTAL_SERVICE_KEY,
    portalBaseUrl: output.PORTAL_BASE_URL,
    importIntervalMs: output.IMPORT_INTERVAL_SECONDS * 1000,
    smsWebhookUrl: output.SMS_WEBHOOK_URL,
    smsWebhookSecret: output.SMS_WEBHOOK_SECRET,
    smsTimeoutMs: output.SMS_TIMEOUT_SECONDS * 1000,
    smsDailyLimit: output.SMS_DAILY_LIMIT,
    trustedProxies: output.TRUST_PROXY,
    minAppVersion: output.MIN_APP_VERSION,
    rateLimitPerMinute: output.RATE_LIMIT_PER_MINUTE,
    logLevel: output.LOG_LEVEL,
    logFormat: output.LOG_FORMAT,
    metricsPort: output.METRICS_PORT,
    metricsHost: output.METRICS_HOST,
  };
}
