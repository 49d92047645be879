import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { phoneNumber, starOn } from '../../server/test/support/accounts.js';
import { eventually } from '../../server/test/support/server.js';

const QUIET_MS = 3000;

let serial = 0;
export const newNumber = () => phoneNumber(++serial);
export const sortedIds = (...list) => list.map(({ id }) => id).sort();
export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

/** Random ids and scattered times, as real stars have, since those are what cannot be compressed. */
export const starMadeInApp = ({ id: complexId }, index) =>
  starOn('app', {
    complexId,
    id: randomBytes(16).toString('base64url').slice(0, 21),
    createdAt: new Date(Date.UTC(2026, 0) + index * 98_765_000).toISOString(),
  });

export async function tapStar(page, { name }) {
  await button(page, `Star ${name}`).click();
  await button(page, `Unstar ${name}`).waitFor();
}

/** The bytes, as `{bodies, headers}`, of every reply that a signed-in user's tap on a star causes. */
export async function downloadOfStarTap(page, complex) {
  const requests = [];
  // The context also hears a service worker's requests.
  page.context().on('request', (request) => requests.push(request));
  async function untilQuiet() {
    for (let seen; seen !== requests.length; await sleep(QUIET_MS)) {
      seen = requests.length;
      await Promise.all(requests.map((request) => request.response()));
    }
  }
  // A start goes on reading the stars' details for a while, and that is no part of the tap.
  await untilQuiet();
  requests.length = 0;
  const saved = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await tapStar(page, complex);
  await saved;
  await untilQuiet();

  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const total = (part) => sizes.reduce((sum, size) => sum + size[part], 0);
  return { bodies: total('responseBodySize'), headers: total('responseHeadersSize') };
}

/** What a user, and another client of their account, can do on `site`. */
export function accountSteps(site) {
  const complexes = async () => (await fetch(`${site.server.url}/complexes`)).json();

  const go = (page, path) => page.goto(site.server.url + path);

  /** With sample data, the server prints each code. */
  async function codeFrom(ask) {
    const printed = site.server.output().length;
    await ask();
    return eventually(
      () =>
        site.server
          .output()
          .slice(printed)
          .match(/code: (\d{6})/)?.[1],
    );
  }

  /** Another client of the same account, as a phone would call the routes. */
  async function openAccount(phone) {
    const call = (method, path, body, headers) =>
      fetch(site.server.url + path, {
        method,
        body: JSON.stringify(body),
        headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
      });
    const code = await codeFrom(() => call('POST', '/auth/code', { phone }));
    const { token } = await (await call('POST', '/auth/verify', { phone, code })).json();
    const authorization = `Bearer ${token}`;
    const read = () => call('GET', '/watch', undefined, { authorization });
    const stars = async () => (await read()).json();
    return {
      read,
      stars,
      ids: async () => (await stars()).map(({ complexId }) => complexId).sort(),
      async save(...some) {
        const headers = { authorization, 'if-match': (await read()).headers.get('etag') };
        await call('PUT', '/watch', some.map(starMadeInApp), headers);
      },
    };
  }

  async function askCode(page, phone) {
    await go(page, '/account');
    await page.getByLabel('Mobile number').fill(phone);
    return codeFrom(() => button(page, 'Send code').click());
  }

  async function signIn(page, phone) {
    await page.getByLabel('Six-digit code').fill(await askCode(page, phone));
    await page.getByText('Up to date', { exact: true }).waitFor();
  }

  async function star(page, complex) {
    await go(page, `/complex/${complex.id}`);
    await tapStar(page, complex);
  }

  async function assertWatchlist(page, expected) {
    await go(page, '/watchlist');
    for (const { name } of expected) await button(page, `Unstar ${name}`).waitFor();
    assert.equal(await button(page, /^Unstar /).count(), expected.length);
  }

  return { complexes, go, codeFrom, openAccount, signIn, star, assertWatchlist };
}
