import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { button, openTab, sees } from './support/looking.js';
import { useTimetableSite } from './support/timetables.js';

const site = useTimetableSite();
const AT = '2049-01-06 13:12';
const LATER_SCREENS = '**/assets/laterScreens-*.js';
const MISSING = "Couldn't download this screen";

const openWithout = (file, answer) =>
  site.open('/', { at: AT, serviceWorkers: 'block', prepare: (page) => page.route(file, answer) });

test('the scripts that start the app name no string that arrives later', async () => {
  const areas = readdirSync(new URL('../app/src/i18n/later', import.meta.url))
    .map((file) => file.replace('.js', ''))
    .filter((area) => area !== 'index');
  const laterKey = new RegExp(`["'\`](${areas.join('|')})\\.[\\w.$]+`, 'g');
  const page = await site.open('/', { at: AT });
  const { starting, later } = await page.evaluate(async () => {
    const read = (urls) => Promise.all(urls.map(async (url) => (await fetch(url)).text()));
    const files = document.querySelector('[name="offline-files"]').content.split(' ');
    return {
      starting: await read([...document.scripts].map(({ src }) => src)),
      later: await read(files.filter((url) => url.includes('laterScreens'))),
    };
  });
  assert.match(later.join(), laterKey);
  assert.equal(starting.join().match(laterKey), null);
});

test('a screen that could not be fetched says so, and opens on a retry', async () => {
  const page = await openWithout(LATER_SCREENS, (route) => route.abort());
  await button(page, 'Star 가온숲 1단지').click();
  await openTab(page, 'Watchlist');
  await sees(page, MISSING);

  await page.context().setOffline(true);
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.method() === 'HEAD'),
    button(page, 'Try again').click(),
  ]);
  await sees(page, MISSING);

  await page.unroute(LATER_SCREENS);
  await page.context().setOffline(false);
  // A second click so soon would count as a double tap.
  await button(page, 'Try again').press('Enter');
  await sees(page.getByTestId('watch-row'), '가온숲 1단지');
});

test("a page that outlived its server's release opens the new one on a retry", async () => {
  let isFirstLoad = true;
  const page = await openWithout('**/assets/index-*.js', async (route) => {
    if (!isFirstLoad) return route.continue();
    isFirstLoad = false;
    const script = await (await route.fetch()).text();
    const body = script.replace(/laterScreens-\w+/, 'laterScreens-0123456789abcdef');
    return route.fulfill({ contentType: 'text/javascript', body });
  });
  await openTab(page, 'Settings');
  await sees(page, MISSING);
  await button(page, 'Try again').click();
  await sees(page, 'Points Calculator');
});

test('a visit to the calendar keeps every screen and font for offline, but not the PDF reader', async () => {
  const page = await site.open('/', { at: AT });
  const kept = await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    const requests = await (await caches.open('shell')).keys();
    return requests.map(({ url }) => new URL(url).pathname);
  });
  assert.equal(kept.filter((file) => file.endsWith('.woff2')).length, 5);
  assert.ok(kept.some((file) => file.includes('laterScreens')));
  assert.ok(!kept.some((file) => file.includes('pdfPages')));

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await site.server.kill();
  await page.goto(`${site.server.url}/settings`);
  await sees(page, 'Points Calculator');
  const fonts = await page.evaluate(async () =>
    [...(await document.fonts.ready)].map(({ status }) => status),
  );
  assert.deepEqual(fonts, Array(5).fill('loaded'));
});
