import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { button, openTab, restingBox, sees } from './support/looking.js';
import { DASOM, GAON, useTimetableSite } from './support/timetables.js';

const site = useTimetableSite([GAON, DASOM]);
const NOON = { at: '2049-01-05 12:00' };

const unranked = (id, name, region) => ({
  id: `manual-${id}`,
  name,
  region,
  housingType: 'privateApt',
  offer: 'unranked',
  applySite: 'applyhome',
  schedule: { unranked: '2049.1.11' },
});

async function saveSeoul(page) {
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Seoul' }).click();
  await button(page.getByRole('dialog'), 'Tell me of new ones').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function assertAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  assert.deepEqual(
    serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    [],
  );
}

test('a saved search marks what is new until it is opened or starred, and no request names it', async () => {
  const requests = [];
  const page = await site.open('/', {
    ...NOON,
    prepare: (opened) => opened.on('request', (request) => requests.push(request.url())),
  });
  await sees(page, GAON.name);
  await saveSeoul(page);
  await site.publish([
    GAON,
    DASOM,
    unranked('nuri', '누리마을 3차', '서울'),
    unranked('miri', '미리내 포레', '서울'),
    unranked('bada', '바다 언덕', '부산'),
  ]);
  await page.reload();

  const chips = [button(page, 'Filters: Seoul'), button(page, 'New 2')];
  const [first, last] = await Promise.all(chips.map(restingBox));
  assert.equal(first.y, last.y);
  await button(page, 'New 2').click();
  const marks = page.getByText('NEW', { exact: true }).filter({ visible: true });
  await marks.nth(1).waitFor();
  await assertAccessible(page);
  assert.deepEqual(
    requests.filter((url) => url.includes('?')),
    [],
  );

  await page.getByLabel('Star 누리마을 3차').filter({ visible: true }).click();
  await marks.nth(1).waitFor({ state: 'detached' });
  await page.getByTestId('search-row').getByText('미리내 포레').click();
  await page.waitForURL(/manual-miri/);
  await page.goBack();
  await button(page, 'Mark all as seen').and(page.locator(':disabled')).waitFor();
  assert.equal(await marks.count(), 0);
});

test('a search shows what exists, gives a calendar link, and can be deleted and put back', async () => {
  const page = await site.open('/', NOON);
  await saveSeoul(page);
  await openTab(page, 'Watchlist');
  await page.getByTestId('saved-search').click();
  await sees(page.getByTestId('search-row'), GAON.name);
  await assertAccessible(page);

  await button(page, /Subscribe in a calendar app/).click();
  const url = await page.getByTestId('subscription-url').innerText();
  const calendar = await (await fetch(url)).text();
  assert.ok(calendar.includes(GAON.name) && !calendar.includes(DASOM.name));
  await button(page, 'Close').click();

  await button(page, 'Delete this search').click();
  await sees(page, 'Tell me of new ones');
  await button(page, 'Undo').click();
  await sees(page.getByTestId('saved-search'), 'Seoul');
});

test("the onboarding's last panel saves a search by keyboard, and leaves the filters alone", async () => {
  const page = await site.open('/', { ...NOON, isOnboarded: false });
  for (const name of ['Next', 'Skip', /^Tell me of new ones/])
    await button(page, name).press('Enter');
  await page.getByRole('checkbox', { name: 'Gyeonggi' }).press('Space');
  await button(page, 'Narrow down Gyeonggi').press('Enter');
  await page.getByRole('checkbox', { name: '하남시' }).press('Space');
  await page.getByRole('checkbox', { name: 'Unranked', exact: true }).press('Space');
  await page.getByRole('checkbox', { name: 'Remaining', checked: true }).waitFor();
  await page.getByRole('radio', { name: 'Up to 10억' }).press('Space');
  await assertAccessible(page);
  await button(page, 'Save this search').press('Enter');
  await sees(page.getByTestId('saved-search'), 'Gyeonggi 하남시 · Unranked · Up to 10억');
  await button(page, 'Skip').press('Enter');
  await button(page, 'Filters').waitFor();
});
