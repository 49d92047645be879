import { getTableName, sql } from 'drizzle-orm';
import { makeWatchItem } from '../../../core/testing/index.js';
import {
  accounts,
  endedSessions,
  signInCodes,
  signInCounts,
} from '../../src/db/schema/accounts.js';
import { openApi } from './api.js';

export const phoneNumber = (serial) => `010${String(20_000_000 + serial)}`;

export const starOn = (name, fields) =>
  makeWatchItem(`manual-${name}`, { id: `star-${name}`, ...fields });

export const codeIn = (text) => text.match(/\b\d{6}\b/)[0];

/** The app on `db`, with the texts that it sends kept in `texts`. */
export async function openAccountApi(db, options) {
  const texts = [];
  const { app, time, logged } = await openApi(db, [], {
    sendSms: (text) => texts.push(text),
    ...options,
  });
  const post = (url, payload, request) => app.inject({ method: 'POST', url, payload, ...request });
  const askCode = (phone, request) => post('/auth/code', { phone }, request);
  const verify = (phone, code, request) => post('/auth/verify', { phone, code }, request);
  const lastCode = () => codeIn(texts.at(-1).text);

  function bearing(token) {
    const call = (method, url, headers, payload) =>
      app.inject({
        method,
        url,
        payload,
        headers: { authorization: `Bearer ${token}`, ...headers },
      });
    const read = (headers) => call('GET', '/watch', headers);
    const put = (stars, headers) => call('PUT', '/watch', headers, stars);
    const save = async (stars, headers) =>
      put(stars, { 'if-match': (await read()).headers.etag, ...headers });
    return { call, read, put, save, signOut: () => call('POST', '/auth/sign-out') };
  }

  async function signIn(phone) {
    await askCode(phone);
    const { token, userId } = (await verify(phone, lastCode())).json();
    return { token, userId, ...bearing(token) };
  }

  return { app, time, logged, texts, askCode, verify, lastCode, bearing, signIn };
}

const TABLES = [accounts, endedSessions, signInCodes, signInCounts];

export const emptyAccountTables = (db) =>
  db.execute(sql.raw(`truncate ${TABLES.map(getTableName).join()}`));

export const dumpAccountTables = async (db) =>
  JSON.stringify(await Promise.all(TABLES.map((table) => db.select().from(table))));

export const statusCounts = (replies) =>
  replies.reduce((counts, { statusCode }) => {
    return { ...counts, [statusCode]: (counts[statusCode] ?? 0) + 1 };
  }, {});
