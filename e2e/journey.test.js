import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moveClockTo } from './support/browser.js';
import { button, openTab, sees } from './support/looking.js';
import { DASOM, GAON, SOLBIT, useTimetableSite } from './support/timetables.js';

const CANCELLED = { ...GAON, id: 'manual-cancelled', status: 'cancelled' };
const site = useTimetableSite([GAON, DASOM, SOLBIT, CANCELLED]);

const answer = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();

/** Keeps what the page hands to the browser's notification centre. */
const recordNotifications = (page) =>
  page.addInitScript(() => {
    window.notified = [];
    Object.defineProperty(Notification, 'permission', { value: 'granted' });
    ServiceWorkerRegistration.prototype.showNotification = async (title, { body, silent }) =>
      window.notified.push({ text: `${title}\n${body}`, silent });
  });

test('star, apply, winner night, Won, each contract day, signed', async () => {
  const page = await site.open('/complex/manual-gaon', {
    at: '2049-01-05 09:30',
    prepare: recordNotifications,
  });
  const card = (id) => page.getByTestId(id).filter({ visible: true });
  async function notifiedAt(time) {
    await page.evaluate(() => (window.notified = []));
    await moveClockTo(page, `2049-01-${time}`);
    return (await page.waitForFunction(() => window.notified.at(-1))).jsonValue();
  }

  await button(page, 'Star 가온숲 1단지').click();
  await card('contract-warning').getByRole('button').click();
  await sees(
    card('contract-warning'),
    'If you win, sign by Wed 27 Jan 17:00',
    'Missing the contract period cancels the win and restricts winning again for 10 years.',
    'restricted for 10 years, to 2059',
    '주택공급에 관한 규칙',
  );
  await answer(page, 'Applied');
  await page.getByRole('dialog').getByRole('switch', { name: '1st priority · local' }).click();
  await button(page, 'Save').click();
  await sees(card('winner-card'), 'Next turn', 'D-8');

  assert.match((await notifiedAt('12 09:00')).text, /tonight at midnight/i);
  await moveClockTo(page, '2049-01-12 23:59');
  await sees(
    card('winner-card'),
    'Winners, tonight at midnight',
    /^00:00:5\d$/,
    'as Tue 12 Jan turns to Wed 13 Jan',
    'only to winners and reserves who opted in',
  );
  const midnight = await notifiedAt('13 00:00');
  assert.match(midnight.text, /08:00/);
  assert.equal(midnight.silent, false);
  await sees(
    card('winner-card'),
    'Posted now, a text follows at 08:00',
    'Check my result on 청약홈',
  );
  await moveClockTo(page, '2049-01-13 08:00');
  await sees(card('winner-card'), 'Did you win?');

  await button(page, 'I won').click();
  await card('won-warning').getByRole('button').press('Enter');
  await sees(
    card('won-warning'),
    'Hand in documents by Tue 19 Jan 17:00',
    'The contract deadline is Wed 27 Jan 17:00.',
    'you count as a winner',
    /^6 days [89] h left$/,
  );
  for (const day of ['25', '26', '27']) {
    assert.match((await notifiedAt(`${day} 09:00`)).text, /cancels the win/);
    const lastDay = { 25: 'Wed 27 Jan', 26: 'tomorrow (Wed 27 Jan)', 27: 'today' }[day];
    await sees(card('won-warning'), `Sign by ${lastDay} 17:00`);
    await moveClockTo(page, `2049-01-${day} 13:30`);
    await sees(
      card('winner-steps')
        .getByTestId('slot-day')
        .nth(day - 25),
      'open now',
    );
  }
  assert.match((await notifiedAt('27 16:00')).text, /17:00/);

  await page.goto(site.server.url);
  await sees(card('won-banner'), 'Sign by today 17:00');
  await openTab(page, 'Watchlist');
  await page.waitForURL('**/watchlist');
  await moveClockTo(page, '2049-01-27 17:00');
  await sees(card('won-banner'), 'The contract period has ended');
  await card('won-banner').last().click();
  await button(page, 'I have signed').click();
  await page.getByTestId('won-banner').first().waitFor({ state: 'detached' });
  await button(page, 'Undo').last().click();
  await card('won-warning').waitFor();
});

test('an appointment takes any future time as typed, and points out one outside the period', async () => {
  const page = await site.open('/complex/manual-gaon', { at: '2049-01-14 12:00' });
  await answer(page, 'Reserve');
  await sees(page, 'You are a reserve');
  await page.getByTestId('reserve-steps').waitFor();
  await button(page, 'Set my appointment').first().click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Contract appointment' }).press('Space');
  async function enter(day, time) {
    await sheet.getByRole('textbox', { name: 'Date' }).fill(day);
    await sheet.getByRole('textbox', { name: 'Time (KST)' }).fill(time);
    await button(sheet, 'Save').click();
  }
  await enter('2049.2.30', '25:00');
  await sees(sheet, 'Enter a real date', 'Enter a time');
  await enter('20490114', '1100');
  await sees(sheet, 'That has already passed');
  await enter('2049년 1월 26일', '오후 12시 30분');
  await sees(
    page.getByTestId('appointment'),
    'Contract appointment: Tue 26 Jan 12:30',
    'outside the announced days or hours',
  );
  await button(page, 'Unstar 가온숲 1단지').waitFor();
});

test('a long contract is folded, and missing dates are said to be missing', async () => {
  const page = await site.open('/complex/manual-dasom', { at: '2049-03-01 12:00' });
  await button(page, /^Contract .*1 Feb 2049/).click();
  await sees(
    page.getByTestId('contract-slots'),
    'Hours not published. Check the announcement.',
    'Show 603 more days',
    'Fri 30 Sep',
    'Last day',
  );
  assert.equal(await page.getByTestId('slot-day').count(), 4);
  await page.goto(`${site.server.url}/complex/manual-solbit`);
  await sees(page.getByTestId('contract-slots'), 'Dates not announced yet');
  await sees(page.getByTestId('contract-warning'), 'does not restrict winning again');
});

test("after closing time, the next turn shows tomorrow's hours", async () => {
  const page = await site.open('/complex/manual-dasom', { at: '2049-01-10 17:30' });
  await sees(page.getByTestId('next-turn'), /^Mon 11 Jan$/, 'Last day · to come');
});

test('a cancelled announcement promises no contract', async () => {
  const page = await site.open('/complex/manual-cancelled', { at: '2049-01-02 12:00' });
  await sees(page, 'This announcement was cancelled');
  assert.equal(await page.getByTestId(/contract-warning|contract-slots|progress/).count(), 0);
});

test('two stars with one winner date are warned of, until one is ruled out', async () => {
  const page = await site.open('/complex/manual-gaon?star=1', { at: '2049-01-02 12:00' });
  await sees(page, /alerts/i);
  await button(page, 'Unstar 가온숲 1단지').waitFor();
  await page.goto(`${site.server.url}/complex/manual-dasom?star=1`);
  await sees(page.getByTestId('winner-clash'), '가온숲 1단지 are also announced on Wed 13 Jan');
  await answer(page, "Didn't apply");
  await page.getByTestId('winner-clash').waitFor({ state: 'detached' });
});

test('the original opens in a new tab, and a wrong link says so', async () => {
  const page = await site.open('/complex/manual-gaon', { at: '2049-01-02 12:00' });
  await page.context().route('https://example.org/**', (route) => route.fulfill({ body: '' }));
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: 'Open the original announcement' }).click(),
  ]);
  await tab.waitForURL('https://example.org/notice');
  await sees(page, 'This is a private service, not run by a public body.');
  for (const id of ['manual-nowhere', '%3Cb%3E']) {
    await page.goto(`${site.server.url}/complex/${id}`);
    await sees(page, "Couldn't find this complex");
  }
});

test('a changed announcement shows old → new until it is seen', async () => {
  const page = await site.open('/complex/manual-solbit?star=1', { at: '2049-01-02 12:00' });
  await sees(page, 'Thu 7 Jan 15:00');
  const schedule = { ...SOLBIT.schedule, priority1: '2049.1.5 10:00 ~ 1.6 14:00' };
  await site.publish([GAON, DASOM, { ...SOLBIT, schedule }]);
  await page.reload();
  const banner = page.getByTestId('times-changed');
  await sees(banner, 'Tue 5 Jan 10:00 – Thu 7 Jan 16:00', 'Tue 5 Jan 10:00 – Wed 6 Jan 14:00');
  await sees(page, 'Wed 6 Jan 13:00');
  assert.equal(await page.getByText('Thu 7 Jan 15:00').count(), 0);
  await button(banner, 'Got it').click();
  await banner.waitFor({ state: 'detached' });
});
