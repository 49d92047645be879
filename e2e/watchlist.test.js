import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, listsInOrder, openTab, restingBox, sees, swipe } from './support/looking.js';
import { DASOM, GAON, SOLBIT, useTimetableSite } from './support/timetables.js';

const applyingOn = (day, name) => ({
  ...DASOM,
  id: `manual-${day.replaceAll('.', '-')}`,
  name,
  schedule: { priority1: day },
});
const MORE = [
  applyingOn('2049.1.8', '한들 리버파크'),
  applyingOn('2049.1.20', '온새미로 국제도시 센트럴 파크뷰 더 퍼스트 A2블록'),
  applyingOn('2049.1.2', '미리내 포레'),
];
const site = useTimetableSite([GAON, DASOM, SOLBIT, ...MORE]);
const NAMES = ['가온숲 1단지', '솔빛 행복주택'];

const rows = (page) => page.getByTestId('watch-row');
const names = (page) =>
  rows(page)
    .getByRole('button')
    .filter({ hasText: /단지|주택/ });
const openRow = (page, name) => button(page, new RegExp(`^Alerts for ${name}`)).click();

async function watchlistOfTwo(at) {
  const page = await site.open('/', { at, permissions: ['notifications'] });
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

test('a contract is "if you won" until the user says that they did', async () => {
  const page = await site.open(`/complex/${GAON.id}?star=1`, { at: '2049-01-25 11:00' });
  await button(page, `Unstar ${GAON.name}`).waitFor();
  await page.goto(`${site.server.url}/watchlist`);
  await sees(rows(page), 'If you won, contract');
  await names(page).click();
  await button(page, 'I won').click();
  await button(page, 'Go back').click();
  await sees(rows(page), /^Contract$/);
});

test('five stars fit the first screen in their groups, and an ended one is folded', async () => {
  const page = await site.open('/', { at: '2049-01-06 13:00', permissions: ['notifications'] });
  for (const { id, name } of [GAON, DASOM, SOLBIT, ...MORE]) {
    await page.goto(`${site.server.url}/complex/${id}?star=1`);
    await button(page, `Unstar ${name}`).waitFor();
  }
  await page.goto(`${site.server.url}/watchlist`);
  await listsInOrder(page.getByRole('heading', { name: /^(Today|This week|Later)$/ }), [
    'Today',
    'This week',
    'Later',
  ]);
  assert.equal(await rows(page).count(), 5);
  const last = rows(page).filter({ hasText: '온새미로' });
  const [row, ending, tabs] = await Promise.all(
    [last, last.getByText(/A2블록$/).last(), page.getByRole('tablist')].map(restingBox),
  );
  const end = row.y + row.height;
  assert.ok(end <= tabs.y, `the fifth star ends at ${end}`);
  assert.ok(ending.x + ending.width < row.width);
  await button(page, 'Ended (1)').click();
  await sees(rows(page), '미리내 포레');
});

test("a row's next alert is what will really come", async () => {
  const page = await watchlistOfTwo('2049-01-06 13:00');
  const next = rows(page).filter({ hasText: NAMES[0] }).getByTestId('next-alert');
  await sees(next, /^16:30$/);
  await openRow(page, NAMES[0]);
  const [first, ...rest] = ['Application end', 'Application start', 'Winners', 'Documents'];
  const turnOff = (event) =>
    page.getByRole('switch', { name: new RegExp(`^${event}.*, ${NAMES[0]}`) }).press('Space');
  await turnOff(first);
  await sees(next, /^tomorrow 09:00\s+some off$/);
  for (const event of rest) await turnOff(event);
  await sees(next, 'Switched off');
});

test('a swipe removes a star, and undo brings it back with its switches', async () => {
  const page = await watchlistOfTwo('2049-01-06 13:00');
  const gaon = rows(page).filter({ hasText: NAMES[0] });
  await openRow(page, NAMES[0]);
  await sees(gaon, 'Wed 6 Jan 16:30');
  await gaon.getByRole('switch', { name: 'Application end' }).click();
  await gaon.getByText('Wed 6 Jan 16:30').waitFor({ state: 'detached' });
  await swipe(gaon.getByText(NAMES[0]), -200);
  await listsInOrder(names(page), [NAMES[1]]);
  assert.match(page.url(), /watchlist$/);
  await button(page, 'Undo').last().click();
  await listsInOrder(names(page), NAMES);
  await page.reload();
  await openRow(page, NAMES[0]);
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
  // Not sooner, or any other save would mend it before the button is pressed.
  await page.evaluate(() =>
    addEventListener('click', () => localStorage.removeItem('filler'), { capture: true }),
  );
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
