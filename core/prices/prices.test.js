import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import {
  BenchmarkSchema,
  PriceComparisonSchema,
  compareWithDeals,
  complexNameKey,
  resultsFor,
  saleSizes,
  shownBenefit,
  toBenchmarks,
} from './index.js';

const type = (areaM2, units, price) => ({ areaM2, units, price });
const deal = (price, fields) => ({
  name: '이웃마을',
  dong: '먼동',
  day: '2026-06-01',
  areaM2: 84.99,
  floor: 3,
  presale: false,
  buildYear: 2020,
  price,
  ...fields,
});
const three = (price, fields) => [price - 1, price, price + 9].map((each) => deal(each, fields));

const MAIN_SIZE = { saleAreaM2: 84.99, salePrice: 800 };

const comparisonOf = (
  deals,
  { name = '가온숲 1단지(무순위 2차)', dong = '가상동', sizes = [MAIN_SIZE] } = {},
) =>
  v.parse(
    PriceComparisonSchema,
    compareWithDeals({
      complex: { id: 'applyhome-1', name },
      sizes,
      place: { region: '서울', district: '서초구', dong },
      deals,
      source: 'test',
      today: '2027-01-06',
    }),
  );
const compare = (...given) =>
  v.parse(v.array(BenchmarkSchema), toBenchmarks(comparisonOf(...given)));
function outcome(...given) {
  const [{ scope, dealCount, estimatedGain }] = compare(...given);
  return [scope, dealCount, estimatedGain];
}

test('each size has the midpoint price of its own types, and the most units come first', () => {
  const types = [
    type(59.9, 100, 500),
    type(74.99, 10, 700),
    type(84.2, 55, 860),
    type(84.99, 60, 900),
    type(120, 999, null),
  ];
  assert.deepEqual(saleSizes(types), [
    { saleAreaM2: 84.99, salePrice: 880 },
    { saleAreaM2: 59.9, salePrice: 500 },
    { saleAreaM2: 74.99, salePrice: 700 },
  ]);
  assert.deepEqual(saleSizes([type(84, 9, null), type(null, 9, 100)]), []);
  assert.equal(saleSizes([type(84, 1, 16e9), type(84.5, 1, 15e9)])[0].salePrice, 15.5e9);
});

test('each size is held against the deals of its own size', () => {
  const sizes = [MAIN_SIZE, { saleAreaM2: 59.9, salePrice: 500 }];
  const deals = [...three(900), ...three(450, { areaM2: 59 })];
  const gains = comparisonOf(deals, { sizes }).sizes.map(({ estimatedGain }) => estimatedGain);
  assert.deepEqual(gains, [-100, 50]);
});

for (const [name, reason] of [
  ['가온 10-2 토지임대부 분양주택', 'landLease'],
  ['가온 S3(나눔형, 이익공유형)', 'sharedGain'],
  ['가온 A2 신혼희망타운(나눔형)', 'sharing'],
  ['가온 A17 지분 적립형', 'partEquity'],
  ['가온 A4 신혼희망타운', null],
  ['나눔마을 1단지', null],
]) {
  test(`${name} ${reason ? 'gets no estimate' : 'gets an estimate'}`, () => {
    assert.equal(comparisonOf(three(900), { name }).reason, reason);
    assert.equal(compare(three(900), { name })[0].estimatedGain, reason ? null : -100);
  });
}

test('among old buildings, homes up to 10 years old give a second figure', () => {
  const sizeAmong = (deals) => comparisonOf(deals).sizes[0];
  const old = three(400, { dong: '가상동', buildYear: 2016 });
  const newer = [deal(900, { buildYear: 2017 }), deal(950), deal(990, { presale: true })];
  const size = sizeAmong([...old, deal(400, { dong: '가상동', buildYear: 1994 }), ...newer]);
  assert.deepEqual([size.estimatedGain, size.buildYears], [400, { from: 1994, to: 2016 }]);
  assert.deepEqual([size.newer.scope, size.newer.estimatedGain], ['district', -150]);
  assert.equal(sizeAmong([...old, ...newer.slice(1)]).newer.estimatedGain, null);
  assert.equal(sizeAmong(newer).newer, null);
  assert.equal(sizeAmong(three(900, { buildYear: null })).newer, null);
});

test('of very many deals, all are counted and an even spread is listed', () => {
  const [size] = comparisonOf(Array.from({ length: 1001 }, (_, n) => deal(1000 + n))).sizes;
  const prices = size.deals.map(({ price }) => price).sort((a, b) => a - b);
  assert.deepEqual([size.dealCount, size.medianPrice, prices.length], [1001, 1500, 150]);
  assert.deepEqual([prices[0], prices.at(-1)], [1000, 2000]);
  assert.ok(Math.abs(prices[75] - 1500) < 25);
});

test('"too few" is said only of deals that were read', () => {
  const complex = { name: '가온숲', salePriceMin: 800 };
  const reasonFor = (given) =>
    shownBenefit({ complex, comparisons: [], benchmarks: [], ...given }).reason;
  const unread = [{ reason: 'unread', sizes: [] }];
  const comparisons = [comparisonOf(three(900))];
  assert.equal(reasonFor({}), 'unread');
  assert.equal(reasonFor({ comparisons: unread }), 'unread');
  assert.equal(reasonFor({ hasEnded: true }), 'ended');
  assert.equal(reasonFor({ complex: { ...complex, salePriceMin: null } }), 'noPrice');
  assert.equal(reasonFor({ comparisons: [comparisonOf([])] }), 'tooFew');
  assert.equal(reasonFor({ comparisons, unitType: { areaM2: 84.1 } }), null);
  assert.equal(reasonFor({ comparisons, unitType: { areaM2: 120 } }), 'noPrice');

  const benchmarks = compare(three(900));
  assert.equal(reasonFor({ comparisons: unread, benchmarks }), null);
  assert.equal(reasonFor({ benchmarks, complex: { name: '가온 토지임대부' } }), 'landLease');
});

test('the gain is the sale price minus the median, so cheaper is negative', () => {
  assert.deepEqual(outcome(three(985)), ['district', 3, -185]);
  assert.deepEqual(outcome([600, 700, 720, 9000].map((price) => deal(price))), ['district', 4, 90]);
});

test('two deals give no estimate, and none give no records', () => {
  assert.deepEqual(outcome([deal(900), deal(900)]), ['district', 2, null]);
  assert.deepEqual(compare([]), []);
});

test('deals count within 10 m² and 12 months, both ends included', () => {
  const inside = [
    { areaM2: 74.99 },
    { areaM2: 94.99 },
    { day: '2026-01-07' },
    { day: '2027-01-06' },
  ];
  const outside = [{ areaM2: 74.98 }, { areaM2: 95 }, { day: '2026-01-06' }, { day: '2027-01-07' }];
  const deals = [...inside.map((one) => deal(900, one)), ...outside.map((one) => deal(1, one))];
  assert.deepEqual(outcome(deals), ['district', 4, -100]);
});

test('the first of complex, dong and district that has three deals is used', () => {
  const own = three(1000, { name: '가온숲1단지아파트', dong: '가상동' });
  const [near, far] = [three(900, { dong: '가상동' }), three(100)];
  assert.deepEqual(outcome([...own, ...near, ...far]), ['complex', 3, -200]);
  assert.deepEqual(outcome([...own.slice(1), ...near, ...far]), ['dong', 5, -109]);
  assert.deepEqual(outcome([...own.slice(1), ...far]), ['district', 5, 691]);
  assert.equal(compare([...far, ...own.slice(1)])[0].compareName, '가온숲1단지아파트');
});

test('a numbered dong is in its legal dong, and a 리 in its 읍', () => {
  assert.equal(outcome(three(900, { dong: '가상동' }), { dong: '가상4동' })[0], 'dong');
  assert.equal(outcome(three(900, { dong: '가상읍 예시리' }), { dong: '가상읍' })[0], 'dong');
  assert.equal(outcome(three(900, { dong: '가상동1가' }), { dong: '가상동' })[0], 'district');
  assert.equal(outcome(three(900, { dong: '' }), { dong: null })[0], 'district');
});

test('names match across offers, but not across phases or by a common name elsewhere', () => {
  assert.equal(complexNameKey('가온숲 A3블록 임의공급 2차'), complexNameKey('가온숲(A3BL)'));
  assert.notEqual(complexNameKey('가온숲 2차(무순위)'), complexNameKey('가온숲'));
  assert.equal(outcome(three(900, { name: '현대' }), { name: '현대아파트' })[0], 'district');
});

test('the order of the deals changes nothing', () => {
  const oneDeal = fc.tuple(
    fc.integer({ min: 1, max: 5 }),
    fc.record({
      dong: fc.constantFrom('가상동', '먼동'),
      name: fc.constantFrom('가온숲1단지', '가온숲 1단지', '이웃마을'),
      areaM2: fc.constantFrom(59, 84.1, 84.99),
    }),
  );
  const property = fc.property(fc.array(oneDeal, { maxLength: 20 }), (pairs) => {
    const deals = pairs.map((pair) => deal(...pair));
    assert.deepEqual(comparisonOf(deals.toReversed()), comparisonOf(deals));
  });
  fc.assert(property, { seed: 1 });
});

test('a chosen type keeps its own lines, its size in earlier notices, and the areas', () => {
  const lines = ['own 84.99A', 'own 84.99B', 'earlier 84.12', 'earlier 59.9A', 'region 서울'];
  const results = lines.map((line) => ({
    line,
    scope: line.split(' ')[0],
    label: line.split(' ')[1],
  }));
  const kept = resultsFor(results, { name: '84.9961A', areaM2: 84.9961 }).map(({ line }) => line);
  assert.deepEqual(kept, ['own 84.99A', 'earlier 84.12', 'region 서울']);
});

test("a type's special supply becomes a line for each group", () => {
  const groups = [
    { group: 'newlywed', units: 8, applicants: 58, competitionRate: 7.25 },
    { group: 'agency', units: 3, applicants: 5, competitionRate: null },
  ];
  const lines = resultsFor([
    { label: '66.00A', supplyType: 'special', competitionRate: 7.25, groups },
  ]);
  assert.deepEqual(
    lines.map(({ label, supplyType, competitionRate }) => [label, supplyType, competitionRate]),
    [
      ['66.00A', 'newlywed', 7.25],
      ['66.00A', 'agency', null],
    ],
  );
});
