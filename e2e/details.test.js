// The cards in a complex's tabs, on the sample data.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIELD_NAMES, resultsFor, shortTypeName, usualUnitType } from '../core/index.js';
import { makeProfile } from '../core/testing/index.js';
import { endOutageAtNextClick, startOutage } from './support/outages.js';
import { press, tap, withProfile } from './support/profile.js';
import { useSite } from './support/site.js';

const site = useSite();
const DETAIL_ROUTES =
  /\/(benchmarks|past-results|summaries|score-tables|terms|price-comparisons)\?/;

// An owner with no account and two dependants has 15 points on any day.
const PROFILE = {
  ...Object.fromEntries(FIELD_NAMES.map((name) => [name, null])),
  householdOwnsHome: true,
  hasAccount: false,
  dependants: 2,
  updatedAt: '2027-01-01T09:00:00+09:00',
};

function wonIn(text) {
  const [, eok = 0, man = 0] = text.replaceAll(',', '').match(/^(?:(\d+)억 )?(?:(\d+)만)?/);
  return eok * 1e8 + man * 1e4;
}

const read = async (route) => (await fetch(site.server.url + route)).json();

const TAB_OF = { '/benchmarks': 'cost', '/score-tables': 'summary' };
const openTab = (id, tab, options) => site.open(`/complex/${id}?tab=${tab}`, options);

async function openWhere(route, fits, options) {
  const record = (await read(route)).find(fits);
  return { record, page: await openTab(record.complexId, TAB_OF[route], options) };
}

const shown = (scope, text) => scope.getByText(text).first().waitFor();

test('acceptance 11: a complex with 2 deals shows "Not enough data"', async () => {
  const { page } = await openWhere('/benchmarks', ({ dealCount }) => dealCount === 2);
  const card = page.getByTestId('price-benefit');
  await shown(card, 'Not enough data');
  await shown(card, /^2 deals across/);
  assert.doesNotMatch(await card.innerText(), /below|above|Median/);
});

test('an estimate says which way it points, its source, its period and its nearest deals', async () => {
  for (const [sign, word] of [
    [-1, 'below'],
    [1, 'above'],
  ]) {
    const { page, record } = await openWhere(
      '/benchmarks',
      (one) => Math.sign(one.estimatedGain) === sign,
    );
    const card = page.getByTestId('price-benefit');
    const headline = await card.getByText(`원 ${word} nearby deals`).innerText();
    assert.equal(wonIn(headline), Math.abs(record.estimatedGain));
    await shown(card, 'estimate');
    await shown(card, `${record.dealCount} deals in this neighbourhood (${record.scopeName})`);
    await shown(card, `${record.periodEnd.replaceAll('-', '.')} · Source: ${record.source}`);
    await card.getByRole('img', { name: /Sale price .*deals from/ }).waitFor();
    await shown(card, /(below|above) homes up to 10 years old$/);
    await shown(card, 'built 2008–2023');
    await card.getByRole('button', { name: 'Show the nearest deals' }).click();
    await shown(card, record.compareName);
  }
});

test('a failure never reads as "Not enough data", and a saved copy outlives one', async () => {
  const prepare = (page) => startOutage(page, DETAIL_ROUTES);
  const { page } = await openWhere('/benchmarks', (one) => one.estimatedGain < 0, { prepare });
  await shown(page, 'Prices, past results and summaries appear once they have loaded.');
  assert.equal(await page.getByText('Not enough data').count(), 0);

  await endOutageAtNextClick(page);
  await press(page, 'Try again');
  await shown(page, 'below nearby deals');

  await page.rest();
  await page.route(DETAIL_ROUTES, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await shown(page, /^Showing the copy saved on/);
  await shown(page, 'below nearby deals');
});

test("past results show rates, shortfalls and cut-offs, beside the user's own points", async () => {
  const results = await read('/past-results');
  // A page opens on its usual type.
  const shownAtFirst = (await read('/terms')).flatMap(({ complexId: id, unitTypes }) =>
    resultsFor(
      results.filter((one) => one.complexId === id && one.scope === 'own'),
      usualUnitType(unitTypes),
    ),
  );
  const { complexId, cutoffPoints, competitionRate } = shownAtFirst.find((one) => one.cutoffPoints);
  const page = await openTab(complexId, 'eligibility');
  const row = page
    .getByRole('table', { name: 'This notice' })
    .getByRole('row')
    .filter({ hasText: '1st priority' })
    .first();
  const cells = async () => (await row.getByRole('cell').allInnerTexts()).slice(1);
  await page.getByRole('button', { name: 'Take the check to compare my points' }).waitFor();
  const [rate, cutoff] = await cells();
  assert.deepEqual([rate, parseInt(cutoff)], [`${competitionRate.toFixed(2)}:1`, cutoffPoints]);

  await page.evaluate(
    (saved) =>
      localStorage.setItem('aptcal.profile', JSON.stringify({ version: 1, state: { saved } })),
    PROFILE,
  );
  await page.reload();
  await shown(page, /^Your points: 15,/);
  assert.equal((await cells())[2], `15\n−${cutoffPoints - 15}`);

  const short = results.find(({ scope, shortfall }) => scope === 'own' && shortfall);
  const other = await openTab(short.complexId, 'cost');
  await tap(other.getByRole('radio', { name: shortTypeName({ name: short.label }) }));
  await tap(other.getByRole('tab').nth(2));
  await shown(other, `${short.shortfall} unfilled`);
});

test('each summary tab shows its items, or points to the announcement', async () => {
  const { page, record } = await openWhere('/score-tables', ({ lottery }) => lottery);
  const summaries = await read(`/summaries?complexId=${record.complexId}`);
  const card = page.getByTestId('summary');
  for (const [name, category] of [
    ['Income/Assets', 'incomeAssets'],
    ['Special Eligibility', 'specialEligibility'],
    ['Documents', 'documents'],
  ]) {
    await tap(card.getByRole('tab', { name }));
    await shown(card, summaries.find((one) => one.category === category).items[0].value);
  }
  await shown(page.getByTestId('rental-score'), 'By lottery, no score');

  const [sale] = await read('/benchmarks');
  const bare = (await openTab(sale.complexId, 'summary')).getByTestId('summary');
  await tap(bare.getByRole('tab', { name: 'Rent' }));
  await shown(bare, 'See the announcement');
});

test('the rental score sums the choices, keeps them on the device, and flags a corrected table', async () => {
  const { page } = await openWhere('/score-tables', ({ lottery }) => !lottery);
  const sent = [];
  const card = page.getByTestId('rental-score');
  const choose = (group, option) =>
    tap(card.getByRole('radiogroup', { name: group }).getByRole('radio', { name: option }));
  await shown(card, 'Total: 0 points');
  page.on('request', (request) => sent.push(request.method() + request.url()));
  await choose('해당 지역 거주 기간', '5년 이상');
  await choose('미성년 자녀 수', 'None of these');
  await choose('과거 임대주택 계약', '최근 1년 이내');
  await shown(card, 'Total: -2 points');
  await shown(card, '1 criterion is not answered yet.');
  await choose('Score tables', '신혼부부 우선공급 배점');
  await shown(card, 'Total: 0 points');
  // The start may still be fetching the app's own files, and the content that every device reads.
  const ofTheStart = /^GET[^?]*(\.(js|woff2)|\/complexes|\/schedule)$/;
  assert.deepEqual(
    sent.filter((request) => !ofTheStart.test(request)),
    [],
  );

  await page.reload();
  await shown(card, 'Total: -2 points');

  await page.route('**/score-tables?*', async (route) => {
    const tables = await (await fetch(route.request().url())).json();
    tables[0].criteria[0].options.unshift({ label: '1년 미만', points: 0 });
    await route.fulfill({ json: tables });
  });
  await page.reload();
  await shown(card, /^The score table has changed/);
  await shown(card, 'Total: -5 points');
});

/** For a device's `prepare`: the server's records of one route, each changed by `change`. */
const changing = (route, change) => (page) =>
  page.route(`**/${route}?*`, async (asked) => {
    const records = await (await fetch(asked.request().url())).json();
    await asked.fulfill({ json: records.flatMap(change) });
  });

test('a land lease, and deals that were never read, each say so in place of an estimate', async () => {
  for (const [reason, words] of [
    ['landLease', 'the price buys only the building'],
    ['unread', 'Prices could not be read yet'],
  ]) {
    const prepare = async (page) => {
      await changing('benchmarks', () => [])(page);
      await changing('price-comparisons', (one) => ({ ...one, reason, sizes: [] }))(page);
    };
    const complexes = await read('/complexes');
    const isRecent = ({ complexId }) =>
      complexes.find(({ id }) => id === complexId).noticeDate > '2026-12-28';
    const { page } = await openWhere('/benchmarks', isRecent, { prepare });
    const card = page.getByTestId('price-benefit');
    await shown(card, words);
    assert.doesNotMatch(await card.innerText(), /Not enough data|below nearby/);
  }
});

test('a type is open by the supplies that the deposit allows for its size', async () => {
  const { id } = (await read('/complexes')).find(
    ({ offer, region, rules }) =>
      offer === 'ranked' && region === '서울' && rules.national === false,
  );
  const withLargeType = changing('terms', (terms) => ({
    ...terms,
    unitTypes: [...terms.unitTypes, { ...terms.unitTypes[0], name: '101A', areaM2: 101 }],
  }));
  const profile = withProfile(makeProfile({ depositTotal: 3_000_000 }));
  const prepare = (page) => Promise.all([profile(page), withLargeType(page)]);
  const page = await openTab(id, 'eligibility', { prepare });
  const types = page.getByTestId('open-types').getByRole('listitem');
  await shown(types.first(), '1st priority');
  await shown(types.last(), '2nd priority');
  await shown(types.last(), 'need a deposit of 600만 원');
});

test('a score table asks the rank first, and offers only its criteria', async () => {
  const prepare = changing('score-tables', (table) => ({
    ...table,
    criteria: table.criteria.map((one, index) => ({ ...one, onlyFor: index ? null : ['1순위'] })),
  }));
  const { page } = await openWhere('/score-tables', ({ lottery }) => !lottery, { prepare });
  const card = page.getByTestId('rental-score');
  const kept = card.getByRole('radiogroup', { name: '해당 지역 거주 기간' });
  await shown(card, 'choose yours first');
  await tap(card.getByRole('radio', { name: '1순위' }));
  await tap(kept.getByRole('radio', { name: '5년 이상' }));
  await shown(card, 'Total: 3 points');
  await tap(card.getByRole('radio', { name: 'Another rank' }));
  await shown(card, 'Total: 0 points');
  assert.equal(await kept.count(), 0);
});
