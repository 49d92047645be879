import { test } from 'node:test';
import { button, openTab, sees } from './support/looking.js';
import { useTimetableSite } from './support/timetables.js';

const site = useTimetableSite();

test('the web app opens with the server gone, on any of its pages, with its stars', async () => {
  const page = await site.open('/', { at: '2049-01-06 13:12' });
  await Promise.all([
    page.waitForResponse(/schedule\?complexId/),
    button(page, 'Star 가온숲 1단지').click(),
  ]);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.rest();
  await site.server.kill();

  await page.goto(`${site.server.url}/watchlist`);
  await sees(page, /^Last updated/, '가온숲 1단지', 'Wed 6 Jan 16:30');
  await openTab(page, 'Calendar');
  await sees(page, '솔빛 행복주택');
});
