import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/server.js';
import { button, restingBox, sees } from './support/looking.js';
import { GAON, useTimetableSite } from './support/timetables.js';

const complexes = Array.from({ length: 40 }, (_, index) => ({
  ...GAON,
  id: `manual-gaon-${index + 10}`,
  name: `가온숲 ${index + 10}단지`,
}));
const site = useTimetableSite(complexes);
const WEDNESDAY = { at: '2049-01-06 13:12' };
const TAB_BAR = 58;

/** How far below the screen's edge the last drawn row ends. */
const drawnBelow = (rows) =>
  rows.evaluateAll(
    (all, bar) =>
      Math.max(...all.map((row) => row.getBoundingClientRect().bottom)) - (innerHeight - bar),
    TAB_BAR,
  );

for (const [view, testId] of [
  ['Month', 'agenda-row'],
  ['Lines', 'line-row'],
]) {
  test(`${view} opens with a few rows drawn ahead, and scrolls on to its last`, async () => {
    const page = await site.open('/', WEDNESDAY);
    await page.getByText(view, { exact: true }).click();
    const rows = page.getByTestId(testId);
    await eventually(async () => (await drawnBelow(rows)) >= 250);
    assert.ok((await drawnBelow(rows)) < 500);
    await rows.first().hover();
    await eventually(async () => {
      await page.mouse.wheel(0, 600);
      return rows.getByText('가온숲 49단지').isVisible();
    });
  });
}

test('Lines lists each complex once, under dates that stay in view', async () => {
  const page = await site.open('/', WEDNESDAY);
  await page.getByText('Lines', { exact: true }).click();
  const rows = page.getByTestId('line-row');
  const rulers = page.getByTestId('day-ruler');
  const { y: listTop } = await restingBox(page.locator('[data-swipes]'));
  await rows.first().hover();
  await page.mouse.wheel(0, 500);
  await eventually(async () => (await rulers.last().boundingBox())?.y === listTop);
  await eventually(async () => (await drawnBelow(rows)) >= 100);
  const numbers = (await rows.allInnerTexts()).map((text) => Number(/(\d+)단지/.exec(text)[1]));
  assert.deepEqual(
    numbers.toSorted((a, b) => a - b),
    numbers.map((_, index) => index + 10),
  );

  await page.mouse.wheel(0, -500);
  await eventually(async () => (await rulers.count()) === 1);
});

test('choosing a day leaves the month where it is', async () => {
  const page = await site.open('/', { ...WEDNESDAY, viewport: { width: 390, height: 500 } });
  const empty = button(page, /^Sun 3 Jan,/);
  await empty.click();
  await page.getByRole('heading', { name: 'Sun 3 Jan' }).waitFor();
  const { y } = await restingBox(empty);
  await button(page, /^Wed 6 Jan,/).press('Enter');
  await page.getByTestId('agenda-row').first().waitFor();
  assert.equal((await restingBox(empty)).y, y);
});

test('rows fill the room that a banner leaves behind', async () => {
  const page = await site.open('/complex/manual-gaon-10?star=1', {
    ...WEDNESDAY,
    viewport: { width: 390, height: 1100 },
  });
  await page.getByTestId('upcoming-alerts').waitFor();
  const [first, ...rest] = complexes;
  const schedule = { ...first.schedule, priority2: '2049.1.8', winnerAnnounce: '2049.1.14' };
  await site.publish([{ ...first, schedule }, ...rest]);
  await page.goto(site.server.url);
  const rows = page.getByTestId('agenda-row');
  await sees(page.getByTestId('times-changed'), '가온숲 10단지');
  await button(page.getByTestId('times-changed'), /./).click();
  await page.getByTestId('times-changed').waitFor({ state: 'detached' });
  await eventually(async () => (await drawnBelow(rows)) >= 250);
});

test('a covered list is out of reach, draws no more rows, and comes back as it was', async () => {
  const page = await site.open('/search', WEDNESDAY);
  const rows = page.getByTestId('search-row');
  await eventually(async () => (await drawnBelow(rows)) > 0);
  const { y } = await restingBox(rows.first());
  await rows.first().getByText('가온숲').click();
  await restingBox(page.getByTestId('stage-timeline'));
  assert.equal(await rows.first().isVisible(), false);
  assert.ok((await rows.count()) < complexes.length / 2);
  const takesFocus = (row) => {
    const card = row.querySelector('button');
    card.focus();
    return document.activeElement === card;
  };
  assert.equal(await rows.last().evaluate(takesFocus), false);

  await page.goBack();
  await rows.first().waitFor();
  assert.equal((await restingBox(rows.first())).y, y);
});
