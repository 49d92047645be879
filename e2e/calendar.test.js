import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/server.js';
import { moveClockTo } from './support/browser.js';
import { button, listsInOrder, restingBox, sees, swipe } from './support/looking.js';
import { endOutageAtNextClick, startOutage } from './support/outages.js';
import { DASOM, GAON, SOLBIT, useTimetableSite } from './support/timetables.js';

const site = useTimetableSite([
  { ...GAON, salePriceMin: 980_000_000, salePriceMax: 1_340_000_000 },
  DASOM,
  SOLBIT,
]);
const WEDNESDAY = { at: '2049-01-06 13:12' };
const CONTENT = /\/(complexes|schedule)(\?|$)/;

const agenda = (page) => page.getByTestId('agenda-row');
const agendaRow = (page, name) => agenda(page).filter({ hasText: name });
const chooseDay = (page, day) => button(page, new RegExp(`^${day},`)).click();
async function showLaterStages(page) {
  // Or it could count as the second of a double tap.
  await page.clock.runFor(500);
  await button(page, /^Later stages/).click();
}

/** The hours that a row's bars cover, measured on screen against their 24-hour track. */
const drawnHours = (row) =>
  row.getByTestId('hour-bar').evaluateAll((bars) =>
    bars.map((bar) => {
      const [own, track] = [bar, bar.parentElement].map((box) => box.getBoundingClientRect());
      return [own.left, own.right].map(
        (x) => Math.round(((x - track.left) / track.width) * 240) / 10,
      );
    }),
  );

test('acceptance 1: a 1st priority on the 10th and 11th shows 09:00–17:30 on both days', async () => {
  const page = await site.open('/', WEDNESDAY);
  for (const day of ['Sun 10 Jan', 'Mon 11 Jan']) {
    await chooseDay(page, day);
    await page.getByRole('heading', { name: day }).waitFor();
    const row = agendaRow(page, '다솜 센트럴');
    await sees(row, '1st priority', '09:00–17:30');
    assert.deepEqual(await drawnHours(row), [[9, 17.5]]);
    assert.equal(/usually closed on days off/.test(await row.innerText()), day === 'Sun 10 Jan');
  }
});

test('overnight windows, winners and lunch breaks are drawn at their real hours', async () => {
  const page = await site.open('/', WEDNESDAY);
  for (const [day, name, text, hours] of [
    ['Tue 5 Jan', '솔빛', '10:00 → open overnight', [[10, 24]]],
    ['Wed 6 Jan', '솔빛', 'open all day', [[0, 24]]],
    ['Thu 7 Jan', '솔빛', 'open overnight → 16:00', [[0, 16]]],
    ['Wed 13 Jan', '가온숲', '00:00 · text 08:00', [[0, 8]]],
    [
      'Wed 27 Jan',
      '가온숲',
      'Last day',
      [
        [10, 12],
        [13, 17],
      ],
    ],
  ]) {
    await chooseDay(page, day);
    if (name === '가온숲') await showLaterStages(page);
    await sees(agendaRow(page, name), text);
    assert.deepEqual(await drawnHours(agendaRow(page, name)), hours);
  }
});

test("a day counts and lists its applications, and others' winners are a tap away", async () => {
  const page = await site.open('/', WEDNESDAY);
  await button(page, 'Wed 6 Jan, 2 to apply for').waitFor();
  const gaon = agendaRow(page, '가온숲');
  await sees(gaon, 'Seoul 서초구', '9.8–13.4억');
  assert.equal(
    (await gaon.getByTestId('stage-stops').innerText()).replaceAll('\n', ' '),
    'Special 4 Jan 1st today 2nd 7 Jan Result 13 Jan Docs 18 Jan Sign 25 Jan',
  );
  await button(page, 'Star 가온숲 1단지').click();
  await button(page, 'Wed 13 Jan, 0 to apply for').click();
  await listsInOrder(agenda(page), ['가온숲 1단지']);
  await button(page, 'Later stages (1)').click();
  await listsInOrder(agenda(page), ['다솜 센트럴']);
});

test('changing the month starts at the top', async () => {
  const page = await site.open('/', { ...WEDNESDAY, viewport: { width: 390, height: 500 } });
  const card = page.getByText('Your next turn', { exact: true });
  const { y } = await restingBox(card);
  await agendaRow(page, '가온숲').scrollIntoViewIfNeeded();
  assert.ok((await card.boundingBox()).y < y);
  await button(page, 'Next month').click();
  await eventually(async () => (await card.boundingBox()).y === y);
});

test('on a wide screen a complex opens beside its list, and the keyboard goes there and back', async () => {
  const page = await site.open('/', { ...WEDNESDAY, viewport: { width: 1280, height: 900 } });
  const row = button(agenda(page), /^가온숲 1단지/);
  const pane = page.getByRole('region', { name: '가온숲 1단지', exact: true });
  const hasFocus = (locator) => locator.evaluate((element) => element === document.activeElement);
  await row.press('Enter');
  await pane.waitFor();
  assert.ok((await pane.boundingBox()).x > (await row.boundingBox()).x);
  assert.ok(await hasFocus(pane));
  await page.keyboard.press('Escape');
  await pane.waitFor({ state: 'detached' });
  await eventually(() => hasFocus(row));
  await button(page, /^Mon 11 Jan,/).press('Enter');
  await listsInOrder(agenda(page), ['다솜 센트럴']);
});

test('where three columns do not fit, the month stays above the agenda of an open complex', async () => {
  const page = await site.open('/', { ...WEDNESDAY, viewport: { width: 1000, height: 800 } });
  const row = button(agenda(page), /^가온숲 1단지/);
  const pane = page.getByRole('region', { name: '가온숲 1단지', exact: true });
  await row.press('Enter');
  await pane.waitFor();
  const [day, card] = [await button(page, /^Mon 11 Jan,/).boundingBox(), await row.boundingBox()];
  assert.ok(day.y > 0 && day.y < card.y && day.x < (await pane.boundingBox()).x);
  await page.keyboard.press('Escape');
  await eventually(() => row.evaluate((element) => element === document.activeElement));
  await row.press('Enter');
  await chooseDay(page, 'Mon 11 Jan');
  await listsInOrder(agenda(page), ['다솜 센트럴']);
  assert.ok(await pane.isVisible());
});

test('where three columns do not fit, a lane that opened a complex gets the keyboard back', async () => {
  const page = await site.open('/', { ...WEDNESDAY, viewport: { width: 1000, height: 800 } });
  await button(page, 'Star 가온숲 1단지').click();
  const lane = button(page, /^가온숲 1단지\. Contract 25 Jan/);
  await lane.press('Enter');
  await page.getByRole('region', { name: '가온숲 1단지', exact: true }).waitFor();
  assert.equal(await page.locator('[aria-current="date"]').count(), 1);
  await page.keyboard.press('Escape');
  await eventually(() => lane.evaluate((element) => element === document.activeElement));
});

test("a row's name starts at its left edge", async () => {
  const page = await site.open('/', WEDNESDAY);
  const name = agenda(page).getByText('가온숲 1단지');
  assert.match(await name.evaluate((text) => getComputedStyle(text).textAlign), /start|left/);
});

test('a star gives a lane and the next turn, which move on with the clock and past midnight', async () => {
  const page = await site.open('/', WEDNESDAY);
  await button(page, 'Star 가온숲 1단지').click();
  const turn = page.getByTestId('your-next-turn');
  await sees(turn, '1st priority · other areas · closes today 17:30', /^4 h 1[78] m$/);
  const lane = button(page, /가온숲 1단지\. Contract 25 Jan – 27 Jan 10:00–12:00/);
  await sees(lane, 'Sign');

  await moveClockTo(page, '2049-01-06 17:30');
  await sees(turn, '2nd priority · opens tomorrow (Thu 7 Jan) 09:00', 'D-1');
  await moveClockTo(page, '2049-01-07 00:00');
  await page.getByRole('heading', { name: 'Thu 7 Jan' }).waitFor();
  await lane.click();
  await page.waitForURL('**/complex/manual-gaon*');
});

test('months page by button and by swipe, and Today comes back', async () => {
  const page = await site.open('/', WEDNESDAY);
  const shows = (name) => page.getByRole('heading', { name }).waitFor();
  await button(page, 'Next month').click();
  await shows('February 2049');
  await showLaterStages(page);
  await sees(agendaRow(page, '다솜 센트럴'), 'usually 10:00–16:00', 'Hours not published');
  await swipe(button(page, /^Wed 17 Feb/), -200);
  await shows('March 2049');
  await shows('Mon 1 Mar');
  await swipe(button(page, /^Wed 17 Mar/), 200);
  await shows('February 2049');
  await button(page, 'Today').click();
  await shows('Wed 6 Jan');
});

test('Lines gives each complex one named line, which opens it, and is remembered', async () => {
  const page = await site.open('/', WEDNESDAY);
  await page.getByText('Lines', { exact: true }).click();
  await page.waitForFunction(() => localStorage['aptcal.settings'].includes('lines'));
  await page.reload();
  await listsInOrder(page.getByTestId('line-row'), [
    '가온숲 1단지',
    '솔빛 행복주택',
    '다솜 센트럴',
  ]);
  const line = page.getByTestId('line-row').filter({ hasText: '가온숲' });
  assert.deepEqual((await line.innerText()).split('\n').slice(2), [
    ...['Seoul 서초구 ·', '9.8–13.4억'],
    ...['Special', '1st', '2nd', 'Result', 'Docs', 'Sign'],
  ]);
  await line.click();
  await page.waitForURL('**/complex/manual-gaon');
});

test('filters narrow the day, are remembered, and say when nothing matches', async () => {
  const page = await site.open('/', WEDNESDAY);
  async function toggle(name) {
    await button(page, /^Filters/).click();
    await page.getByRole('checkbox', { name, exact: true }).click();
    await button(page, 'Done').click();
  }
  await toggle('Newlywed');
  await listsInOrder(agenda(page), ['가온숲 1단지']);
  await toggle('Jeju');
  await sees(page, 'No schedules match these filters');
  await page.reload();
  await sees(page, 'Jeju +1', 'No schedules match these filters');
  await button(page, 'Clear filters').click();
  await listsInOrder(agenda(page), ['가온숲 1단지', '솔빛 행복주택']);
});

for (const [name, answer, explanation] of [
  ['offline', (route) => route.abort(), /You are offline/],
  ['slow', () => {}, /The connection is slow/],
  ['sent HTML', (route) => route.fulfill({ body: '<html>' }), /reply was unreadable/],
]) {
  test(`when ${name}, the cache is shown with "last updated"`, async () => {
    const page = await site.open('/', WEDNESDAY);
    await sees(page, '가온숲 1단지');
    await page.rest();
    await page.route(CONTENT, answer);
    await page.reload();
    await sees(page, '가온숲 1단지', /^Last updated Wed 6 Jan 1[23]:\d\d$/, explanation);
  });
}

test('a first start with no connection says so, and a retry recovers', async () => {
  const page = await site.open('/', {
    ...WEDNESDAY,
    prepare: (fresh) => startOutage(fresh, CONTENT),
  });
  await sees(page, "Couldn't load the schedules");
  await endOutageAtNextClick(page);
  await button(page, 'Try again').click();
  await sees(page, '가온숲 1단지');
});

test('a restart with nothing changed gets only 304s', async () => {
  const page = await site.open('/', WEDNESDAY);
  await Promise.all([
    page.waitForResponse(/schedule\?complexId/),
    button(page, 'Star 가온숲 1단지').click(),
  ]);
  await page.rest();
  const statuses = [];
  page.on(
    'response',
    (response) => CONTENT.test(response.url()) && statuses.push(response.status()),
  );
  await page.reload();
  await eventually(() => statuses.length >= 4);
  assert.deepEqual(statuses, [304, 304, 304, 304]);
});
