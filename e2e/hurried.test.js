// A hurried, unlucky user: double taps, slips of the finger, changes of mind and a dead server.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { moveClockTo } from './support/browser.js';
import { button, doubleTap, openTab, restingBox, sees, swipe } from './support/looking.js';
import { DASOM, GAON, SOLBIT, useTimetableSite } from './support/timetables.js';

const ASSUMED = {
  ...SOLBIT,
  id: 'manual-nuri',
  name: '누리마을',
  schedule: { priority1: '2049.1.6' },
};
const ALL = [GAON, DASOM, SOLBIT, ASSUMED];
const site = useTimetableSite(ALL);
const CONTENT = /\/(complexes|schedule|summaries)(\?|$)/;

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

async function withStars(at, ...complexes) {
  const page = await site.open('/', { at, permissions: ['notifications'] });
  for (const { id, name } of complexes) {
    await page.goto(`${site.server.url}/complex/${id}?star=1`);
    await button(page, `Unstar ${name}`).waitFor();
  }
  return page;
}

test('the home card, the Watchlist and the complex agree on the deadline that is known', async () => {
  const page = await withStars('2049-01-06 17:10', ASSUMED, GAON);
  await sees(shown(page, 'next-turn'), /other areas/, /closes today 17:30/);
  await page.goto(site.server.url);
  const card = page.getByTestId('your-next-turn');
  await sees(card, '가온숲 1단지', /closes today 17:30/);
  await button(card, '+1 today').click();
  await sees(shown(page, 'watch-row').first(), '가온숲 1단지', /17:30/);
});

test('a double tap removes one star, and two removals are both undone', async () => {
  const page = await withStars('2049-01-06 13:00', GAON, SOLBIT, DASOM);
  await page.goto(`${site.server.url}/watchlist`);
  await doubleTap(button(page, 'Unstar 가온숲 1단지'));
  await sees(shown(page, 'ending'), /^가온숲 1단지: removed .* \d+ alerts ended: 1st priority/);
  assert.equal(await shown(page, 'ending').count(), 1);
  await page.clock.runFor(500);
  await button(page, 'Unstar 솔빛 행복주택').click();
  for (const name of ['가온숲', '솔빛']) {
    await page.clock.runFor(500);
    await button(shown(page, 'ending').filter({ hasText: name }), 'Undo').click();
    await button(page, new RegExp(`^Unstar ${name}`)).waitFor();
  }
});

test('a change of mind takes down the toast that counted the alerts, and leaves Undo in reach', async () => {
  const page = await site.open('/complex/manual-gaon', {
    at: '2049-01-06 13:00',
    permissions: ['notifications'],
  });
  await button(page, 'Star 가온숲 1단지').click();
  await sees(page, /^Starred\./);
  await button(page, 'Unstar 가온숲 1단지').press('Enter');
  await shown(page, 'ending').waitFor();
  assert.equal(await page.getByText(/^Starred\./).count(), 0);
  await button(shown(page, 'ending'), 'Undo').click();
  await button(page, 'Unstar 가온숲 1단지').waitFor();
});

test('a toast never covers the tabs on its way in', async () => {
  const page = await site.open('/', { at: '2049-01-06 13:00' });
  const tab = page.getByRole('tab', { name: 'Watchlist' });
  await tab.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    new MutationObserver(() => {
      const top = document.elementFromPoint(x + width / 2, y + height / 2);
      window.wasCovered ||= !element.contains(top);
    }).observe(document.body, { attributes: true, childList: true, subtree: true });
  });
  await button(page, 'Star 가온숲 1단지').click();
  await sees(page, /^Starred\./);
  await page.rest();
  assert.equal(await page.evaluate(() => window.wasCovered), false);
});

test('dragging a switch turns it off, and leaves the star', async () => {
  const page = await withStars('2049-01-06 13:00', GAON);
  await page.goto(`${site.server.url}/watchlist`);
  const winners = page.getByRole('switch', { name: 'Winners, 가온숲 1단지' });
  await swipe(winners, -70, { from: 'middle' });
  await sees(shown(page, 'ending'), /switched off\. 2 alerts ended: Winners/);
  assert.equal(await winners.isChecked(), false);
});

test('the countdown turns into the result where it stands, and "I won" is one act', async () => {
  const page = await withStars('2049-01-12 23:59', GAON);
  const card = shown(page, 'winner-card');
  await sees(card, /tonight at midnight/);
  const { y } = await restingBox(card);
  await moveClockTo(page, '2049-01-13 00:00');
  await sees(card, /Posted now/);
  assert.equal((await card.boundingBox()).y, y);
  await doubleTap(button(page, 'I won'));
  await shown(page, 'won-warning').waitFor();
  assert.equal(await page.getByText(/marked “Signed”/).count(), 0);

  await page.clock.runFor(500);
  await button(page, 'Unstar 가온숲 1단지').click();
  await sees(page.getByRole('dialog'), 'Remove this star?');
  await button(page, 'Cancel').click();
  await page.clock.runFor(500);
  await button(page, 'I have signed').click();
  await sees(page.getByRole('dialog'), 'The contract has not opened yet');
  await button(page.getByRole('dialog'), /Signed/).press('Enter');
  await shown(page, 'won-warning').waitFor({ state: 'detached' });
  assert.equal(await shown(page, 'contract-warning').count(), 0);
});

test('2:30 is asked about, another year is named, and a double Save saves once', async () => {
  const page = await withStars('2049-01-14 12:00', GAON);
  const sheet = page.getByRole('dialog');
  async function enter(day, time) {
    await page.clock.runFor(500);
    await button(page, 'Set my appointment').first().click();
    await sheet.getByRole('textbox', { name: 'Date' }).fill(day);
    await sheet.getByRole('textbox', { name: 'Time (KST)' }).fill(time);
    await doubleTap(button(sheet, 'Save'));
  }
  await enter('2050.1.26', '2:30');
  await sees(sheet, 'Did you mean 14:30?');
  await page.clock.runFor(500);
  await button(sheet, 'Save as 14:30').click();
  await enter('2050.1.26', '1430');
  await sheet.waitFor({ state: 'detached' });
  await sees(shown(page, 'appointment'), 'Wed 26 Jan 2050 14:30');
  assert.deepEqual(
    [await shown(page, 'appointment').count(), await shown(page, 'ending').count()],
    [1, 0],
  );

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Add to my calendar/).click(),
  ]);
  assert.match(await readFile(await download.path(), 'utf8'), /DTSTART:20500126T053000Z/);
  await button(page, /^Subscribe in a calendar app/).click();
  await sees(sheet, /calendar\.ics\?complexId=manual-gaon&lang=en$/);
});

test('a double tap on Next is one step of the welcome', async () => {
  const page = await site.open('/', { isOnboarded: false });
  await doubleTap(button(page, 'Next'));
  await page.clock.runFor(500);
  await button(page, 'Allow notifications').waitFor({ timeout: 2000 });
});

test('with both defaults off, Settings and the check-up say so', async () => {
  const page = await withStars('2049-01-02 12:00', GAON);
  await page.goto(`${site.server.url}/settings`);
  await sees(page, /the documents reminder after winners/, /09:00 on the last contract day/);
  for (const name of ['Day-before alert', 'End alert'])
    await page.getByRole('switch', { name }).click();
  assert.equal(await page.getByRole('radio', { name: '08:00' }).isDisabled(), true);
  await page.goto(`${site.server.url}/alerts/check`);
  await sees(page.getByTestId('check-armed'), 'Switched off in Settings', /^Check$/);
  await button(page, 'Turn on').click();
  await sees(page.getByTestId('check-armed'), /are set, up to/, 'Fine');
});

test('a dead server raises the banner at once, and the app comes back by itself', async () => {
  const page = await site.open('/', { at: '2049-01-06 13:00' });
  await sees(page, '가온숲 1단지');
  await page.rest();
  await page.route(CONTENT, (route) => route.fulfill({ status: 503 }));
  await button(page, 'Star 가온숲 1단지').click();
  const banner = page.getByText(/^Last updated/);
  await banner.waitFor();
  await page.rest();
  await page.unroute(CONTENT);
  await page.clock.runFor(10_000);
  await banner.waitFor({ state: 'detached' });
});

test('a change while the app is open is on the Calendar until it is seen, and flagged in Search', async () => {
  const page = await withStars('2049-01-02 12:00', GAON);
  await page.goto(site.server.url);
  await sees(page, 'Your next turn');
  const schedule = { ...GAON.schedule, contract: '2049.1.25 ~ 1.26 10:00~17:00' };
  await site.publish([{ ...GAON, status: 'corrected', schedule }, ...ALL.slice(1)]);
  await page.clock.fastForward('15:00');
  const news = shown(page, 'times-changed');
  await sees(news, /^가온숲 1단지: Corrected/, '25 Jan – 26 Jan 10:00–17:00');
  await button(news, 'Got it').click();
  await news.waitFor({ state: 'detached' });
  await openTab(page, 'Search');
  await sees(shown(page, 'search-row').filter({ hasText: '가온숲' }), /^Corrected$/);
});
