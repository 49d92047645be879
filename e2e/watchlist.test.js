import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, listsInOrder, openTab, sees, swipe } from './support/looking.js';
import { useTimetableSite } from './support/timetables.js';

const site = useTimetableSite();
const NAMES = ['가온숲 1단지', '솔빛 행복주택'];

const rows = (page) => page.getByTestId('watch-row');
const names = (page) =>
  rows(page)
    .getByRole('button')
    .filter({ hasText: /단지|주택/ });

async function watchlistOfTwo(at) {
  const page = await site.open('/', { at });
  for (const name of NAMES) await button(page, `Star ${name}`).click();
  await openTab(page, 'Watchlist');
  return page;
}

test('an empty watchlist invites the user to star', async () => {
  const page = await site.open('/watchlist');
  await sees(page, 'No starred complexes yet');
  await button(page, 'Browse the calendar').click();
  await sees(page, 'Your next turn');
});

test('stars are sorted by their next event', async () => {
  await listsInOrder(names(await watchlistOfTwo('2049-01-06 13:00')), NAMES);
  await listsInOrder(names(await watchlistOfTwo('2049-01-07 13:00')), NAMES.toReversed());
});

test('a swipe removes a star, and undo brings it back with its switches', async () => {
  const page = await watchlistOfTwo('2049-01-06 13:00');
  const gaon = rows(page).filter({ hasText: NAMES[0] });
  await sees(gaon, 'Wed 6 Jan 16:30');
  await gaon.getByRole('switch', { name: 'Application end' }).click();
  await gaon.getByText('Wed 6 Jan 16:30').waitFor({ state: 'detached' });
  await swipe(gaon.getByText(NAMES[0]), -200);
  await listsInOrder(names(page), [NAMES[1]]);
  assert.match(page.url(), /watchlist$/);
  await button(page, 'Undo').last().click();
  await listsInOrder(names(page), NAMES);
  await page.reload();
  assert.equal(await gaon.getByRole('switch', { name: 'Application end' }).isChecked(), false);
});

test("two tabs keep each other's stars", async () => {
  const first = await site.open('/', { at: '2049-01-06 13:00' });
  const second = await first.context().newPage();
  await second.goto(site.server.url);
  await button(second, `Star ${NAMES[1]}`).waitFor();
  await button(first, `Star ${NAMES[0]}`).click();
  await button(second, `Unstar ${NAMES[0]}`).waitFor();
  await button(second, `Star ${NAMES[1]}`).click();
  await first.goto(`${site.server.url}/watchlist`);
  await listsInOrder(names(first), NAMES);
});

test('a star that cannot be saved says so', async () => {
  const page = await site.open('/', { at: '2049-01-06 13:00' });
  await button(page, `Star ${NAMES[0]}`).waitFor();
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // Too large for what is left: a smaller piece comes next.
      }
    }
  });
  await button(page, `Star ${NAMES[0]}`).click();
  await sees(page, "Couldn't save your changes");
  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Try again').click();
  await page.getByText("Couldn't save your changes").waitFor({ state: 'detached' });
  await page.reload();
  await button(page, `Unstar ${NAMES[0]}`).waitFor();
});

test('the language follows the device until Settings says otherwise', async () => {
  const page = await site.open('/settings', { locale: 'ja-JP' });
  await sees(page, '하루 전 알림');
  await page.getByRole('radio', { name: 'English' }).click();
  await sees(page, 'Day-before alert');
  await page.reload();
  await sees(page, 'Day-before alert');
  assert.equal(await page.getAttribute('html', 'lang'), 'en');
});
