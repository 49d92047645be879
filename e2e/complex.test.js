// A complex's page: what it answers without scrolling, its tabs, and its pinned action.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { makeProfile } from '../core/testing/index.js';
import { moveClockTo } from './support/browser.js';
import { button, openTab, restingBox, sees } from './support/looking.js';
import { tap, withProfile } from './support/profile.js';
import { GAON, SOLBIT, useTimetableSite } from './support/timetables.js';

const PRICED = {
  ...GAON,
  resultUrl: 'https://www.applyhome.co.kr/',
  units: 506,
  unitTypes: [
    {
      name: '59A',
      areaM2: 59.96,
      supplyAreaM2: 82.6,
      price: 980_000_000,
      generalUnits: 106,
      specialUnits: { newlywed: 50, firstTime: 20 },
    },
    { name: '84A', areaM2: 84.9, supplyAreaM2: 112.4, price: 1_340_000_000, generalUnits: 24 },
  ],
  terms: {
    phone: '02-0000-0000',
    moveInMonth: '2051-08',
    resaleBan: '1년 6개월',
    residenceDuty: '없음',
    payments: { downPercent: 20, interimPercent: 60, balancePercent: 20 },
  },
};
const RENTAL = { ...SOLBIT, rent: { deposit: 42_000_000, monthly: 180_000 } };
const site = useTimetableSite([PRICED, RENTAL]);

const APPLICATION_DAY = '2049-01-06 13:12';
const TABS = ['schedule', 'cost', 'eligibility', 'summary'];
const KOREAN = { locale: 'ko-KR' };

const read = async (route) => (await fetch(site.server.url + route)).json();
const mainAction = (page) => page.getByTestId('main-action');

/** Each of `facts`, a text or a locator, lies whole between the top and the pinned action. */
async function assertOnFirstScreen(page, facts) {
  const { y: pinnedAt, height } = await restingBox(mainAction(page));
  assert.ok(pinnedAt + height <= 844);
  for (const fact of facts) {
    const box = await (fact.boundingBox ? fact : page.getByText(fact))
      .filter({ visible: true })
      .first()
      .boundingBox();
    assert.ok(box.y >= 0 && box.y + box.height <= pinnedAt, `${fact} is at ${box.y}`);
  }
}

/** Presses the main action, with every other site stubbed, and gives the address that it opened. */
async function follow(page) {
  await page.context().route(/^https:/, (route) => route.fulfill({ body: '' }));
  const [tab] = await Promise.all([page.context().waitForEvent('page'), tap(mainAction(page))]);
  await tab.waitForURL(/^https:/);
  const url = tab.url();
  await tab.close();
  return url;
}

test('what it is, what it costs, the verdict, the catches and the deadline need no scrolling', async () => {
  const page = await site.open('/complex/manual-gaon', {
    ...KOREAN,
    at: '2049-01-05 13:12',
    prepare: withProfile(makeProfile()),
  });
  await assertOnFirstScreen(page, [
    /^서울 서초구 · .* · 506세대 · 2051년\s8월\s입주$/,
    page.getByRole('heading', { level: 1, name: '가온숲 1단지' }),
    '9억 8,000만–13억 4,000만 원',
    '59–84㎡',
    /1순위.* 가능$/,
    page.getByTestId('key-terms'),
    page.getByTestId('next-turn').getByTestId('hour-bar'),
    page.getByTestId('next-turn').getByText('오늘 17:30 마감'),
  ]);
  assert.equal(
    (await page.getByTestId('key-terms').innerText()).replaceAll('\n', ' '),
    '계약금 20% 거주의무 없음 전매제한 1년 6개월 재당첨 제한 10년',
  );
});

test('so does the price benefit, as an estimate or as too few deals', async () => {
  const benchmarks = await read('/benchmarks');
  for (const [fits, line] of [
    [({ estimatedGain }) => estimatedGain < 0, /below nearby · estimate$/],
    [({ dealCount }) => dealCount === 2, 'Not enough data'],
  ]) {
    const { complexId } = benchmarks.find(fits);
    const [{ startAt }] = await read(`/schedule?complexId=${complexId}`);
    const page = await site.open(`/complex/${complexId}`, { now: Date.parse(startAt) });
    await assertOnFirstScreen(page, [line, page.getByTestId('next-turn')]);
  }
});

test('a rental gives its deposit and rent, and what is unknown says where to look', async () => {
  const page = await site.open('/complex/manual-solbit', { at: APPLICATION_DAY });
  await assertOnFirstScreen(page, [
    /Deposit from 4,200만 원 · rent from 18만 원/,
    'Units, Move-in: see the announcement',
    'Size: see the announcement',
    page.getByTestId('key-terms').getByText('see the announcement'),
    page.getByTestId('next-turn'),
  ]);
  assert.equal(await follow(page), 'https://apply.lh.or.kr/');
});

test('each tab has a link and the footer, and the tabs stay in view', async () => {
  const page = await site.open('/complex/manual-gaon?tab=nonsense', { at: APPLICATION_DAY });
  await page.getByRole('tab', { name: 'Schedule', selected: true }).waitFor();
  await page.rest();
  for (const [index, name] of ['Types & cost', 'Eligibility', 'Summary'].entries()) {
    const panel = page.getByRole('tabpanel').first();
    await panel.getByText(/^This is a private service/).scrollIntoViewIfNeeded();
    await panel.getByRole('link', { name: 'Open the original announcement' }).waitFor();
    const tab = page.getByRole('tab', { name, exact: true });
    assert.ok((await tab.boundingBox()).y > 0);
    await tab.press('Enter');
    await page.waitForURL(`**/manual-gaon?tab=${TABS[index + 1]}`);
    const [tabBox, panelBox] = [await tab.boundingBox(), await panel.boundingBox()];
    assert.ok(panelBox.y >= tabBox.y, 'the new tab starts at its top');
  }
  await page.reload();
  await sees(page.getByTestId('about'), '02-0000-0000', 'Aug 2051');
});

test('a stage opens to its days and slots, and the warning to its particulars', async () => {
  const page = await site.open('/complex/manual-gaon', { at: APPLICATION_DAY });
  const warning = page.getByTestId('contract-warning');
  await sees(warning, 'cancels the win and restricts winning again');
  assert.equal(await page.getByText(/account is used up/).count(), 0);
  assert.equal(await page.getByTestId('slot-day').count(), 0);
  await button(page, /^Contract 25 Jan – 27 Jan/).press('Enter');
  await page.getByTestId('slot-day').nth(2).waitFor();
  assert.equal(await page.getByTestId('contract-slots').getByTestId('hour-bar').count(), 6);
  await button(page, /^Winners Wed 13 Jan/).press('Enter');
  await sees(page, 'as Tue 12 Jan turns to Wed 13 Jan');
  await warning.getByRole('button').press('Enter');
  await sees(warning, 'your subscription account is used up');
});

test('the table gives each type, and the choice sets the benefit and the results', async () => {
  const page = await site.open('/complex/manual-gaon?tab=cost', { at: APPLICATION_DAY });
  const name = /^59A 59.96㎡ · 25평\sgross Price 9억 8,000만 General 106 Special 70$/;
  await page.getByRole('radio', { name, checked: true }).waitFor();
  await sees(page, /Special supply of 59A: Newlywed\s50 · First-time\s20/);

  const results = await read('/past-results');
  const { complexId, sizes } = (await read('/price-comparisons')).find(
    (record) =>
      record.sizes.length > 1 && results.some((result) => result.complexId === record.complexId),
  );
  const sample = await site.open(`/complex/${complexId}?tab=cost`);
  const size = Math.floor(sizes[1].saleAreaM2);
  await sample
    .getByRole('radio', { name: new RegExp(`^${size}`) })
    .first()
    .press('Space');
  await sees(sample.getByTestId('price-benefit'), new RegExp(`${size} ?(m²|㎡)`));
  await button(sample, new RegExp(`^Competition and cut-offs for ${size}`)).click();
  await sees(sample.getByTestId('past-results'), new RegExp(`^${size}[A-Z]?$`));
});

test('the main action follows the step, and the return from applying asks', async () => {
  const page = await site.open('/complex/manual-gaon', { at: '2049-01-04 08:00' });
  const apartments = 'https://www.applyhome.co.kr/ap/aph/reqst/selectSubscrtReqstAptMainView.do';
  await sees(mainAction(page), 'Apply on 청약홈', 'opens today 09:00');
  await button(page, 'Call 02-0000-0000').waitFor();
  assert.equal(await follow(page), apartments);
  assert.equal(await page.getByRole('dialog').count(), 0);

  await moveClockTo(page, APPLICATION_DAY);
  await sees(mainAction(page), 'closes today 17:30');
  assert.equal(await follow(page), `${apartments}?se=01&ty=10`);
  await tap(button(page.getByRole('dialog', { name: 'Did you apply?' }), 'Not yet'));
  await button(page, 'Star 가온숲 1단지').waitFor();
  await follow(page);
  await tap(button(page, 'Yes, I applied: 1st priority · other areas'));
  await button(page, 'Unstar 가온숲 1단지').waitFor();
  await sees(mainAction(page), 'See the result on 청약홈', 'posted Wed 13 Jan 00:00');

  await moveClockTo(page, '2049-01-13 00:00');
  assert.match(await follow(page), /selectAptPrzwinDescList\.do$/);
  await tap(button(page, 'I won'));
  await openTab(page, 'Summary');
  await sees(mainAction(page), 'I have signed');
  await assertOnFirstScreen(page, ['Congratulations', page.getByTestId('won-warning')]);
});

test('with no share sheet the link is copied, and it previews the next deadline', async () => {
  const page = await site.open('/complex/manual-solbit', {
    ...KOREAN,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, '솔빛 행복주택 공유하기').click();
  await sees(page, /복사/);
  const link = await page.evaluate(() => navigator.clipboard.readText());
  assert.equal(link, `${site.server.url}/complex/manual-solbit`);
  const html = await (await fetch(link)).text();
  assert.match(html, /og:title" content="솔빛 행복주택"/);
  assert.match(html, /og:description" content="[^"]*2049년 1월 7일\(목\) 16:00 KST 마감/);
});

/** Runs in the page, as a phone's largest text size would act. */
function doubleText() {
  const texts = [...document.querySelectorAll('#root *')]
    .filter(({ firstChild }) => firstChild?.nodeType === Node.TEXT_NODE)
    .map((element) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      return { element, fontSize, lineHeight, isIcon: /ionicons/i.test(fontFamily) };
    });
  for (const { element, isIcon, ...sizes } of texts) {
    if (isIcon) continue;
    for (const name in sizes) element.style[name] = `${parseFloat(sizes[name]) * 2}px`;
  }
}

for (const [name, device] of [
  ['in English', {}],
  ['in Korean, in the dark', { ...KOREAN, colorScheme: 'dark' }],
]) {
  test(`every tab holds at 320 px and 200% text, with nothing serious for axe, ${name}`, async () => {
    const viewport = { width: 320, height: 640 };
    const page = await site.open('/', { at: APPLICATION_DAY, viewport, ...device });
    for (const tab of TABS) {
      await page.goto(`${site.server.url}/complex/manual-gaon?tab=${tab}`);
      await page.getByText('20%').first().waitFor();
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() => window.axe.run());
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      assert.deepEqual(
        serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
        [],
      );
      await page.evaluate(doubleText);
      const cutOff = await page
        .locator('#root div:not(:has(div))')
        .evaluateAll((texts) =>
          texts
            .filter((text) => text.innerText && text.getBoundingClientRect().right > innerWidth + 1)
            .map((text) => text.innerText),
        );
      assert.deepEqual(cutOff, [], tab);
    }
  });
}
