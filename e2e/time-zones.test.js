import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ZONES } from '../core/testing/index.js';
import { moveClockTo } from './support/browser.js';
import { sees } from './support/looking.js';
import { GAON, useTimetableSite } from './support/timetables.js';

// In 2049 Los Angeles moves its clocks on 14 March and 7 November, and Santiago on 4 April and
// 5 September, when its midnight does not exist.
const ACROSS_CLOCK_CHANGES = {
  ...GAON,
  schedule: {
    priority1: '2049.3.13 ~ 3.15',
    priority2: '2049.4.4',
    winnerAnnounce: '2049.9.5',
    contract: '2049.11.6 ~ 11.8 10:00~17:00',
  },
};
const site = useTimetableSite([ACROSS_CLOCK_CHANGES]);

async function textIn(timezoneId) {
  const page = await site.open('/complex/manual-gaon?star=1', {
    at: '2049-03-12 08:00',
    timezoneId,
  });
  for (const name of [/^Winners/, /^Contract/]) {
    await page.getByTestId('stage-timeline').getByRole('button', { name }).press('Enter');
  }
  await sees(page, 'Fri 12 Mar 09:00', 'as Sat 4 Sep turns to Sun 5 Sep');
  await page.rest();
  const cards = ['stage-timeline', 'next-turn', 'contract-warning', 'upcoming-alerts'];
  return (await Promise.all(cards.map((id) => page.getByTestId(id).innerText()))).join('\n');
}

test('every zone sees the same days and times, with "KST" added abroad', async () => {
  const withoutZone = (text) => text.replace(/( ·)? KST/g, '');
  const inSeoul = await textIn('Asia/Seoul');
  assert.match(inSeoul, /sign by Mon 8 Nov 17:00\n/);
  for (const zone of ZONES.slice(1)) {
    const abroad = await textIn(zone);
    assert.match(abroad, /sign by Mon 8 Nov 17:00 KST\n/);
    assert.equal(withoutZone(abroad), withoutZone(inSeoul), zone);
  }
});

test("abroad, the calendar gives Korea's date and time", async () => {
  const page = await site.open('/', { at: '2049-03-12 08:00', timezoneId: 'America/Los_Angeles' });
  await sees(page, /^Fri 12 Mar · 08:0\d KST$/);
});

test('abroad, winner night and the slots say whose midnight and hours they mean', async () => {
  const page = await site.open('/complex/manual-gaon', {
    at: '2049-09-04 21:00',
    timezoneId: 'America/Los_Angeles',
  });
  await page.getByTestId('contract-slots').getByRole('button').press('Enter');
  await sees(page, 'Winners, tonight at midnight KST', 'From the announcement · KST');
  await moveClockTo(page, '2049-09-05 00:01');
  await sees(page, 'Posted now, a text follows at 08:00 KST');
});
