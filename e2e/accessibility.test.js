import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { moveClockTo } from './support/browser.js';
import { useTimetableSite } from './support/timetables.js';

const site = useTimetableSite();

const PATHS = [
  '/',
  '/search',
  '/watchlist',
  '/settings',
  '/complex/manual-gaon',
  '/complex/manual-gaon?tab=cost',
  '/complex/manual-gaon?tab=eligibility',
  '/complex/manual-gaon?tab=summary',
  '/complex/manual-solbit',
  '/welcome',
  '/eligibility',
  '/documents',
  '/points',
  '/account',
  '/alerts/check',
  '/alerts',
  '/new',
];

/** Serious axe violations, and any text that runs off the side of the screen. */
async function faultsOn(page) {
  await page.rest();
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    const overflowing = [...document.querySelectorAll('#root div:not(:has(div)), #root button')]
      .filter((text) => text.innerText && text.getBoundingClientRect().right > innerWidth + 1)
      .map((text) => `off screen: ${text.innerText}`);
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
      )
      .concat(overflowing);
  });
}

for (const [name, device] of [
  [
    'a small phone in English',
    { viewport: { width: 320, height: 640 }, permissions: ['notifications'] },
  ],
  [
    'a desktop in Korean, in the dark',
    { viewport: { width: 1280, height: 900 }, locale: 'ko-KR', colorScheme: 'dark' },
  ],
]) {
  test(`no screen has a serious violation or overflows on ${name}`, async () => {
    const page = await site.open('/complex/manual-gaon?star=1', {
      at: '2049-01-06 13:12',
      ...device,
    });
    const faults = {};
    async function inspect(screen) {
      const found = await faultsOn(page);
      if (found.length) faults[screen] = found;
    }
    await page.getByTestId('upcoming-alerts').waitFor();
    for (const path of PATHS) {
      await page.goto(site.server.url + path);
      await inspect(path);
    }
    await page.goto(site.server.url);
    await page.getByTestId('lane').first().click();
    await inspect('a complex opened from its lane');
    await page.goto(site.server.url);
    await page.getByText(/^(Lines|단지별)$/).click();
    await inspect('lines');
    await page.getByRole('button', { name: /^(Filters|필터)$/ }).click();
    await inspect('filter sheet');

    await moveClockTo(page, '2049-01-14 12:00');
    await page.goto(`${site.server.url}/complex/manual-gaon`);
    await page.getByRole('checkbox', { name: /^(Won|당첨)$/ }).click();
    await page.getByTestId('won-warning').waitFor();
    await inspect('after a win');
    await page
      .getByRole('button', { name: /Set my appointment|내 예약 추가/ })
      .first()
      .press('Enter');
    await inspect('appointment sheet');
    await page.goto(`${site.server.url}/watchlist`);
    await inspect("a winner's watchlist");
    assert.deepEqual(faults, {});
  });
}

test('the space bar ticks a choice, once', async () => {
  const page = await site.open('/complex/manual-gaon', { at: '2049-01-14 12:00' });
  await page.getByRole('checkbox', { name: 'Reserve' }).press('Space');
  await page.getByTestId('reserve-steps').waitFor();
});

test('a screen reader hears the chosen view, and the way back in the app’s language', async () => {
  const page = await site.open('/', { at: '2049-01-06 13:12', locale: 'ko-KR' });
  const chosen = (name) => page.getByRole('button', { name, exact: true, pressed: true }).waitFor();
  await chosen('월별');
  await page.getByRole('button', { name: '단지별' }).press('Enter');
  await chosen('단지별');
  await page.getByTestId('line-row').first().press('Enter');
  const back = page.getByLabel('뒤로', { exact: true });
  const { width, height } = await back.boundingBox();
  assert.deepEqual([width, height], [44, 44]);
  await back.press('Enter');
  await chosen('단지별');
});
