import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moveClockTo } from './support/browser.js';
import { button, openTab, sees } from './support/looking.js';
import { useTimetableSite } from './support/timetables.js';
import { inTray, watchTray } from './support/tray.js';

const site = useTimetableSite();

const ALLOWED = {
  permissions: ['notifications'],
  prepare: watchTray,
};

const upcoming = async (page) =>
  (await page.getByTestId('upcoming-alert').allInnerTexts()).map((text) => text.split(/\n+/));

/** The tray is outside the page, so the tap is handed to the service worker as the browser would. */
const tapNewest = (page, action = '') =>
  page
    .context()
    .serviceWorkers()[0]
    .evaluate(async (action) => {
      const all = await self.registration.getNotifications();
      const notification = all.sort((a, b) => a.tag.localeCompare(b.tag)).at(-1);
      self.dispatchEvent(new self.NotificationEvent('notificationclick', { notification, action }));
    }, action);

test('acceptance 2: a window that ends tomorrow alerts at 09:00 today and 16:30 tomorrow', async () => {
  const page = await site.open('/complex/manual-dasom', { at: '2049-01-10 08:00', ...ALLOWED });
  await button(page, 'Star 다솜 센트럴').click();
  await sees(
    page,
    /^Starred\. 8 alerts remain: 1st priority, Winners, Documents, Contract\./,
    '8 set',
  );
  assert.deepEqual((await upcoming(page)).slice(0, 2), [
    ['Sun 10 Jan 09:00', '1st priority: opens 09:00, closes Mon 11 Jan 17:30'],
    ['Mon 11 Jan 16:30', '1st priority: closes 17:30'],
  ]);

  await moveClockTo(page, '2049-01-10 09:00');
  assert.match((await inTray(page, 1))[0], /closes tomorrow \(Mon 11 Jan\) 17:30 KST$/);
  await moveClockTo(page, '2049-01-11 16:30');
  assert.ok((await inTray(page, 2)).includes('다솜 센트럴 | 1st priority: closes today 17:30 KST'));
});

test('acceptance 3: starring a complex whose contract ended yesterday sets no alert', async () => {
  const page = await site.open('/complex/manual-gaon', { at: '2049-01-28 08:00', ...ALLOWED });
  await button(page, 'Star 가온숲 1단지').click();
  await sees(page, 'Starred. No alerts remain.');
  await sees(page.getByTestId('upcoming-alerts'), 'No alerts remain.');
  assert.deepEqual(await upcoming(page), []);
});

test('acceptance 10: with notifications denied, the watchlist has the banner and its link', async () => {
  const page = await site.open('/', { at: '2049-01-06 13:12', permissions: [] });
  await button(page, 'Star 가온숲 1단지').click();
  await openTab(page, 'Watchlist');
  const banner = page.getByTestId('permission-banner');
  await sees(banner, 'Notifications are off');
  await sees(page.getByTestId('watch-row'), '가온숲 1단지', 'Notifications off');
  await sees(page, /Once closed, it cannot alert you/);

  await banner.getByRole('link', { name: 'Open settings' }).click();
  await sees(page, 'Allow notifications in your browser');
  // Or the star's own arming could notice the permission, and close the sheet.
  await page.rest();
  await page.context().grantPermissions(['notifications']);
  await button(page, 'Check again').click();
  await banner.waitFor({ state: 'hidden' });
});

test('an alert due while the page was closed waits in the catch-up list', async () => {
  const page = await site.open('/', { at: '2049-01-06 13:12', ...ALLOWED });
  await button(page, 'Star 가온숲 1단지').click();
  await sees(page, /^Starred\./);
  await page.goto(`${site.server.url}/health`);
  await moveClockTo(page, '2049-01-06 16:40');
  await page.goto(site.server.url);
  await button(page, '1 alert you may have missed').click();
  await sees(page.getByTestId('due-complex'), /other areas: closes today 17:30 KST/);
  await button(page, 'Mark all as seen').click();
  await sees(page, 'Nothing to catch up on');
});

test("a tap opens the complex, and “Didn't apply” ends its alerts until it is undone", async () => {
  const page = await site.open('/', { at: '2049-01-06 13:12', ...ALLOWED });
  await button(page, 'Star 가온숲 1단지').click();
  await openTab(page, 'Watchlist');
  await sees(page, /^\d+ set$/);
  await moveClockTo(page, '2049-01-13 00:00');
  assert.match((await inTray(page, 1)).join(), /^가온숲 1단지 \| Winners: posted now/);

  await tapNewest(page, 'decline');
  await page.waitForURL('**/complex/manual-gaon');
  await sees(page, /marked “Didn't apply”. 6 alerts ended/, 'No alerts remain.');
  await button(page.getByRole('status'), 'Undo').click();
  await sees(page, '6 set');
});

test('the check-up sends a test alert, or says why it cannot', async () => {
  const page = await site.open('/alerts/check', {
    at: '2049-01-06 13:12',
    permissions: [],
    hasWrongClock: true,
  });
  await sees(page, "This device's clock is wrong", /^Last updated/);
  await sees(page.getByTestId('check-armed'), 'Notifications are off');
  await button(page, 'Send a test alert').click();
  await sees(page, /Couldn't send the test alert. Cause: Notifications are off/);
  await page.context().grantPermissions(['notifications']);
  await page.clock.runFor(1000);
  await button(page, 'Send a test alert').click();
  await sees(page, /It comes in 10 seconds/);
  await page.clock.runFor(10_000);
  await sees(page, /Alerts reach you/);
});
