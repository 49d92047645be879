import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { SETTING_NAMES, readSettings } from './settings.js';

test('with no settings it serves sample data on loopback, from an embedded database', () => {
  const { host, port, dataDir, databaseUrl, isSample, trustedProxies } = readSettings({});
  assert.deepEqual(
    [host, port, dataDir, databaseUrl, isSample, trustedProxies],
    ['127.0.0.1', 8080, path.resolve('data'), undefined, true, 0],
  );
});

test('a blank value is unset, and the line end of a pasted one is dropped', () => {
  assert.deepEqual(readSettings({ PORT: '', PORTAL_SERVICE_KEY: ' \r' }), readSettings({}));
  const settings = readSettings({ PORT: '9000\r', PORTAL_SERVICE_KEY: ' a+b/== \r\n' });
  assert.deepEqual(
    [settings.port, settings.portalServiceKey, settings.isSample],
    [9000, 'a+b/==', false],
  );
});

test('a PostgreSQL address may name a socket folder in place of a host', () => {
  const DATABASE_URL = 'postgresql://app@/homes?host=/run/postgresql';
  assert.equal(readSettings({ DATABASE_URL }).databaseUrl, DATABASE_URL);
});

test('every bad setting is named at once, and no value is quoted', () => {
  const env = {
    PORT: '70000',
    DATABASE_URL: 'mysql://app:hunter2@db/homes',
    PORTAL_BASE_URL: 'localhost:9000',
    IMPORT_INTERVAL_SECONDS: '1h',
    SMS_WEBHOOK_URL: 'http://',
    SMS_DAILY_LIMIT: '0',
    TRUST_PROXY: '10.0.0.0/33',
    MIN_APP_VERSION: '2',
    LOG_LEVEL: 'loud',
  };
  assert.throws(
    () => readSettings({ ...env, SMS_WEBHOOK_SECRET: 'shared' }),
    ({ message }) => {
      assert.deepEqual(message.match(/^\w+(?= must be )/gm), Object.keys(env));
      return !message.includes('hunter2');
    },
  );
});

test('a hook with no secret is refused', () => {
  const env = { SMS_WEBHOOK_URL: 'https://sms.example.org', SMS_WEBHOOK_SECRET: ' ' };
  assert.throws(() => readSettings(env), /SMS_WEBHOOK_SECRET must be set when SMS_WEBHOOK_URL is/);
});

test('.env.example names every setting, and shows the true defaults', () => {
  const example = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
  assert.deepEqual(parseEnv(example), {});
  const shown = Object.fromEntries(
    Array.from(example.matchAll(/^#(\w+)=(.*)$/gm), ([, name, value]) => [name, value]),
  );
  assert.deepEqual(
    SETTING_NAMES.filter((name) => !(name in shown)),
    [],
  );
  assert.deepEqual(readSettings(shown), readSettings({}));
});
