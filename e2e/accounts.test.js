import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/server.js';
import {
  accountSteps,
  button,
  downloadOfStarTap,
  newNumber,
  sortedIds,
  tapStar,
} from './support/accounts.js';
import { useSite } from './support/site.js';

const site = useSite();
const { complexes, go, codeFrom, openAccount, signIn, star, assertWatchlist } = accountSteps(site);

const TALL = { viewport: { width: 390, height: 2400 } };

async function signedInAtAComplex() {
  const [a] = await complexes();
  const phone = newNumber();
  const account = await openAccount(phone);
  const page = await site.open();
  await signIn(page, phone);
  await go(page, `/complex/${a.id}`);
  await button(page, `Star ${a.name}`).waitFor();
  return { a, account, page };
}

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
  const { a, account, page } = await signedInAtAComplex();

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
  await page.rest();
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
  const { a, account, page } = await signedInAtAComplex();
  // A refresh still under way would take the banner down again.
  await page.rest();
  // With the clock stopped, no timer can be what retries.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.route('**/watch', (route) => route.abort());
  await tapStar(page, a);
  const banner = button(page, /^Last updated/);
  await banner.waitFor();
  await page.rest();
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

test('with 300 stars, a tap downloads under 10 KB, headers included', async (t) => {
  const [a] = await complexes();
  const phone = newNumber();
  const others = Array.from({ length: 299 }, (_, serial) => ({
    id: `applyhome-${2026000001 + serial * 3}`,
  }));
  const account = await openAccount(phone);
  await account.save(...others);
  const page = await site.open();
  await signIn(page, phone);
  await go(page, `/complex/${a.id}`);
  await button(page, `Star ${a.name}`).waitFor();

  const { bodies, headers } = await downloadOfStarTap(page, a);
  t.diagnostic(`${bodies} bytes, and ${headers} of headers`);
  assert.ok(bodies + headers < 10_000);
  assert.equal((await account.ids()).length, 300);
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
