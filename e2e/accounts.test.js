import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { phoneNumber, starOn } from '../server/test/support/accounts.js';
import { eventually } from '../server/test/support/server.js';
import { useSite } from './support/site.js';

const site = useSite();

const complexes = async () => (await fetch(`${site.server.url}/complexes`)).json();

let serial = 0;
const newNumber = () => phoneNumber(++serial);
const sortedIds = (...list) => list.map(({ id }) => id).sort();
const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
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

/** Random ids and scattered times, as real stars have, since those are what cannot be compressed. */
const starMadeInApp = ({ id: complexId }, index) =>
  starOn('app', {
    complexId,
    id: randomBytes(16).toString('base64url').slice(0, 21),
    createdAt: new Date(Date.UTC(2026, 0) + index * 98_765_000).toISOString(),
  });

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

async function tapStar(page, { name }) {
  await button(page, `Star ${name}`).click();
  await button(page, `Unstar ${name}`).waitFor();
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

const TALL = { viewport: { width: 390, height: 2400 } };

test('check 8: two guest stars and the account’s one make three', async () => {
  const [a, b, c] = await complexes();
  const phone = newNumber();
  const account = await openAccount(phone);
  await account.save(c);

  const page = await site.open('/', TALL);
  await star(page, a);
  await star(page, b);
  await signIn(page, phone);
  await assertWatchlist(page, [a, b, c]);
  assert.deepEqual(await account.ids(), sortedIds(a, b, c));
});

test('check 9: a star made offline is saved, and syncs on reconnecting', async () => {
  const [a] = await complexes();
  const phone = newNumber();
  const account = await openAccount(phone);
  const page = await site.open();
  await signIn(page, phone);
  await go(page, `/complex/${a.id}`);
  await button(page, `Star ${a.name}`).waitFor();

  await page.context().setOffline(true);
  await tapStar(page, a);
  await page.waitForFunction((id) => localStorage['aptcal.watch'].includes(id), a.id);
  assert.deepEqual(await account.ids(), []);

  await page.context().setOffline(false);
  await eventually(async () => (await account.ids()).length);
  assert.deepEqual(await account.ids(), [a.id]);
});

test('check 12: a web star appears on the reopened app, with source web', async () => {
  const [a, b] = await complexes();
  const phone = newNumber();
  const account = await openAccount(phone);
  await account.save(a);
  const [app, web] = [await site.open('/', TALL), await site.open()];
  await signIn(app, phone);
  await signIn(web, phone);

  await star(web, b);
  await eventually(async () => (await account.ids()).length === 2);
  assert.deepEqual(
    (await account.stars()).map(({ source }) => source),
    ['app', 'web'],
  );
  await assertWatchlist(app, [a, b]);
  assert.equal(await app.getByText('Added on the web').count(), 1);
});

test('the form names each failure, takes a pasted text, and keeps the token to itself', async () => {
  const page = await site.open('/account');
  const withToken = new Set();
  page.on('request', (request) => {
    if (request.headers().authorization) withToken.add(new URL(request.url()).pathname);
  });
  await page.getByLabel('Mobile number').fill('02-2345-6789');
  await button(page, 'Send code').click();
  await page.getByText('Enter a Korean mobile number').waitFor();

  await page.context().setOffline(true);
  await page.getByLabel('Mobile number').fill('+82 10-9876-5432');
  await button(page, 'Send code').click();
  await page.getByText('Network unavailable', { exact: true }).waitFor();
  await page.context().setOffline(false);
  // Sooner, and the next press would be the second half of a double tap.
  await page.clock.runFor(500);

  const code = await codeFrom(() => button(page, 'Send code').click());
  await page.getByLabel('Six-digit code').fill(code === '123456' ? '654321' : '123456');
  await page.getByText('That code is wrong or has expired').waitFor();
  assert.equal(await page.getByLabel('Six-digit code').inputValue(), '');
  assert.ok(await button(page, /^New code in/).isDisabled());

  await page.getByLabel('Six-digit code').fill(`[Web발신] 인증번호는 ${code}입니다. 5분`);
  await page.getByText('Up to date', { exact: true }).waitFor();
  await go(page, '/watchlist');
  await page.waitForLoadState('networkidle');
  assert.deepEqual([...withToken], ['/watch']);
});

test('after signing out, the token is dead and the account stays whole', async () => {
  const [a] = await complexes();
  const phone = newNumber();
  const account = await openAccount(phone);
  await account.save(a);
  const page = await site.open();
  await signIn(page, phone);
  const headers = {
    authorization: `Bearer ${await page.evaluate(() => localStorage['aptcal.token'])}`,
  };
  const status = async () => (await fetch(`${site.server.url}/watch`, { headers })).status;

  await page.context().setOffline(true);
  await button(page, /Sign out/).click();
  await page.getByText(/The server is told as soon as/).waitFor();
  assert.equal(await status(), 200);
  await page.context().setOffline(false);
  await eventually(async () => (await status()) === 401);

  await go(page, `/complex/${a.id}`);
  await button(page, `Unstar ${a.name}`).click();
  await button(page, `Star ${a.name}`).waitFor();
  await signIn(page, phone);
  assert.deepEqual(await account.ids(), [a.id]);
  await assertWatchlist(page, [a]);
});

test('a tap on the offline banner sends the stars that waited', async () => {
  const [a] = await complexes();
  const phone = newNumber();
  const account = await openAccount(phone);
  const page = await site.open();
  await signIn(page, phone);
  await go(page, `/complex/${a.id}`);
  await button(page, `Star ${a.name}`).waitFor();
  // With the clock stopped, no timer can be what retries.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.route('**/watch', (route) => route.abort());
  await tapStar(page, a);
  const banner = button(page, /^Last updated/);
  await banner.waitFor();
  await page.unroute('**/watch');
  await banner.click();
  await eventually(async () => (await account.ids()).length);
  await banner.waitFor({ state: 'detached' });
});

test('a second account gets none of the first’s stars, and says so', async () => {
  const [a] = await complexes();
  const [first, second] = [newNumber(), newNumber()];
  const page = await site.open();
  await star(page, a);
  await signIn(page, first);
  await button(page, /Sign out/).click();
  await signIn(page, second);
  await page.getByText("1 star doesn't sync").filter({ visible: true }).waitFor();
  assert.deepEqual(await (await openAccount(second)).ids(), []);
  await assertWatchlist(page, [a]);
});

test('deleting the account signs out its other devices, and all keep their stars', async () => {
  const [a] = await complexes();
  const phone = newNumber();
  const account = await openAccount(phone);
  await account.save(a);
  const [page, other] = [await site.open(), await site.open()];
  await signIn(page, phone);
  await signIn(other, phone);

  await button(page, /Delete account/).click();
  await button(page, 'Delete permanently').click();
  await page.getByText('Account deleted').waitFor();
  assert.equal((await account.read()).status, 401);

  await button(other, 'Sync now').click();
  await other.getByText('You were signed out', { exact: true }).waitFor();
  for (const device of [page, other]) await assertWatchlist(device, [a]);

  await signIn(other, phone);
  assert.deepEqual(await (await openAccount(phone)).ids(), [a.id]);
});

test('two tabs share one session and one outbox', async () => {
  const [a, b] = await complexes();
  const phone = newNumber();
  const account = await openAccount(phone);
  const first = await site.open(`/complex/${a.id}`);
  const second = await first.context().newPage();
  await button(first, 'Open in the app').waitFor();
  await signIn(second, phone);
  await button(first, 'Open in the app').waitFor({ state: 'detached' });
  await go(second, `/complex/${b.id}`);
  await button(second, `Star ${b.name}`).waitFor();

  await first.context().setOffline(true);
  await tapStar(first, a);
  await second.waitForFunction((id) => localStorage['aptcal.watch'].includes(id), a.id);
  await tapStar(second, b);
  await first.context().setOffline(false);
  await eventually(async () => (await account.ids()).length === 2);
  await assertWatchlist(first, [a, b]);
});

test('two tabs that save in the same instant both keep their stars', async () => {
  const some = (await complexes()).slice(0, 8);
  const first = await site.open();
  const tabs = [first, await first.context().newPage()];
  /** Runs in the page: presses the button when the word comes, in every tab at once. */
  const pressOnCue = (star) => {
    window.cue = new BroadcastChannel('cue');
    window.cue.onmessage = () => star.click();
  };
  for (let done = 0; done < some.length; done += 2) {
    for (const [index, tab] of tabs.entries()) {
      const { id, name } = some[done + index];
      await go(tab, `/complex/${id}`);
      await button(tab, `Star ${name}`).evaluate(pressOnCue);
    }
    await first.evaluate(() => new BroadcastChannel('cue').postMessage('now'));
    for (const [index, tab] of tabs.entries()) {
      await button(tab, `Unstar ${some[done + index].name}`).waitFor();
    }
  }
  await go(first, '/account');
  const stored = () => first.evaluate(() => JSON.parse(localStorage['aptcal.watch']).state.items);
  await eventually(async () => (await stored()).length >= some.length);
  assert.deepEqual((await stored()).map(({ complexId }) => complexId).sort(), sortedIds(...some));
});

test('with 300 stars, a tap downloads under 10 KB', async (t) => {
  const [a] = await complexes();
  const phone = newNumber();
  const others = Array.from({ length: 299 }, (_, serial) => ({
    id: `applyhome-${2026000001 + serial * 3}`,
  }));
  await (await openAccount(phone)).save(...others);
  const page = await site.open();
  await signIn(page, phone);
  await go(page, `/complex/${a.id}`);
  await page.waitForLoadState('networkidle');

  const requests = [];
  page.on('request', (request) => requests.push(request));
  const saved = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await tapStar(page, a);
  await saved;
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const total = (part) => sizes.reduce((sum, size) => sum + size[part], 0);
  t.diagnostic(
    `${total('responseBodySize')} bytes, and ${total('responseHeadersSize')} of headers`,
  );
  assert.ok(total('responseBodySize') < 10_000);
});

test('a guest hands a complex over to the app, which stars it', async () => {
  const [a] = await complexes();
  const page = await site.open(`/complex/${a.id}`);
  // The browser has no such app, so the link is caught on its way out.
  const link = page.evaluate(
    () =>
      new Promise((resolve) =>
        window.navigation.addEventListener('navigate', (event) => {
          if (!event.destination.url.startsWith('aptcal:')) return;
          event.preventDefault();
          resolve(event.destination.url);
        }),
      ),
  );
  await button(page, 'Open in the app').click();
  assert.equal(await link, `aptcal://complex/${a.id}?star=1`);

  const app = await site.open((await link).replace('aptcal:/', ''));
  await button(app, `Unstar ${a.name}`).waitFor();
});
