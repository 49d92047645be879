import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, openTab, restingBox, sees } from './support/looking.js';
import { useTimetableSite } from './support/timetables.js';

const site = useTimetableSite();
const PHONE = { at: '2049-01-06 13:00', hasTouch: true, isMobile: true };
const STEPS = 10;

/** Drags a finger from an element's middle. `whileDown` runs before it is lifted. */
async function drag(locator, { right = 0, down = 0 }, whileDown) {
  const page = locator.page();
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await restingBox(locator);
  const at = (share) => ({ x: x + width / 2 + right * share, y: y + height / 2 + down * share });
  await touch('touchStart', at(0));
  for (let step = 1; step <= STEPS; step++) await touch('touchMove', at(step / STEPS));
  await whileDown?.();
  await touch('touchEnd');
}

test('a finger turns the month, but not by a short or an upright drag', async () => {
  const page = await site.open('/', PHONE);
  const shows = (name) => page.getByRole('heading', { name }).waitFor();
  await drag(button(page, /^Wed 13 Jan/), { right: -150 });
  await shows('February 2049');
  await drag(button(page, /^Wed 17 Feb/), { right: -40 });
  await drag(button(page, /^Wed 17 Feb/), { right: -70, down: 200 });
  await drag(button(page, /^Wed 17 Feb/), { right: 150 });
  await shows('January 2049');
});

test('a finger removes a star only by a long swipe to the left, which opens nothing', async () => {
  const page = await site.open('/', PHONE);
  await button(page, 'Star 가온숲 1단지').click();
  await openTab(page, 'Watchlist');
  const row = page.getByTestId('watch-row');
  const name = row.getByText('가온숲 1단지');
  await drag(name, { right: 120 });
  await drag(name, { right: -50 }, () => sees(row, 'Remove'));
  await row.getByText('Remove').waitFor({ state: 'detached' });
  assert.equal(await row.count(), 1);

  await drag(name, { right: -120 });
  await row.waitFor({ state: 'detached' });
  assert.match(page.url(), /watchlist$/);
});
