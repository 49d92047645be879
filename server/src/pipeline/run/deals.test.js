import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { shiftMonth } from '#core';
import { rankedPeriods } from '../../../../core/testing/index.js';
import { openTestDatabase } from '../../../test/support/database.js';
import { holdOnly, publishedFor, readSource } from '../../../test/support/market.js';
import { readContentVersion } from '../../db/contentVersion.js';
import { complexes } from '../../db/schema/content.js';
import { dealsSource } from './deals.js';

const { db, close } = await openTestDatabase();
after(close);

const MANWON = 10_000;
const sale = (fields) => ({
  unitTypes: [{ areaM2: 84.9, units: 9, price: 80_000 * MANWON }],
  ...fields,
});
const deals = (count, dealAmount, fields) =>
  Array(count).fill({
    aptNm: '이웃 &amp; 마을',
    umdNm: '가상동',
    excluUseAr: 84,
    dealDay: 5,
    floor: -1,
    cdealType: ' ',
    dealAmount,
    ...fields,
  });
const tags = (row) =>
  Object.entries(row)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('');

function queryOf(url) {
  const { LAWD_CD, DEAL_YMD, pageNo, numOfRows } = Object.fromEntries(url.searchParams);
  const service = url.pathname.split('Svc').at(-1);
  return { name: `${service} ${LAWD_CD} ${DEAL_YMD}`, service, DEAL_YMD, pageNo, numOfRows };
}

/** `months` holds rows by `AptTrade 11650 202612`. Success is code 000, as on the real service. */
function read(months, { fault, ...options } = {}) {
  function answer(url) {
    const { name, DEAL_YMD, pageNo, numOfRows } = queryOf(url);
    const rows = months[name] ?? [];
    const month = { dealYear: DEAL_YMD.slice(0, 4), dealMonth: Number(DEAL_YMD.slice(4)) };
    const items = rows
      .slice((pageNo - 1) * numOfRows, pageNo * numOfRows)
      .map((row) => tags({ item: tags({ ...month, ...row }) }));
    const body = tags({ items: items.join(''), totalCount: rows.length });
    return (
      fault?.(queryOf(url)) ||
      new Response(tags({ response: tags({ header: tags({ resultCode: '000' }), body }) }))
    );
  }
  return readSource(db, dealsSource, answer, options);
}

async function estimate(id = 'applyhome-1') {
  const [first] = await publishedFor(db, 'benchmarks', id);
  return first && [first.dealCount, first.estimatedGain && first.estimatedGain / MANWON];
}

test('code 000 is success, look-alike deals all count, and only a flagged row is dropped', async () => {
  await holdOnly(db, [sale()]);
  const { rows, rejected } = await read({
    'AptTrade 11650 202612': [...deals(2, '98,500'), ...deals(1, '98,500', { cdealType: 'O' })],
    'SilvTrade 11650 202606': deals(1, '120,000'),
  });
  assert.deepEqual([rows, rejected], [4, []]);
  assert.deepEqual(await estimate(), [3, -18_500]);
  const [first, , last] = await publishedFor(db, 'benchmarks', 'applyhome-1');
  assert.deepEqual(
    [first.compareName, first.dealDate, first.floor, first.presale, last.presale],
    ['이웃 & 마을', '2026-12-05', -1, false, true],
  );
});

test('only live sales are asked about: thirteen months of their own kind', async () => {
  const elsewhere = { address: '서울 강남구 가상동', district: '강남구' };
  await holdOnly(db, [
    sale({ housingType: 'officetel', offer: 'officetel' }),
    sale({ ...elsewhere, id: 'applyhome-2', housingType: 'publicRental', offer: 'publicRental' }),
    sale({ ...elsewhere, id: 'applyhome-3', periods: rankedPeriods('2026-01-05') }),
    sale({ ...elsewhere, id: 'applyhome-4', status: 'cancelled' }),
  ]);
  const { urls } = await read({ 'OffiTrade 11650 202612': deals(3, '70,000') });
  const months = Array.from({ length: 13 }, (_, n) => shiftMonth('2026-01', n).replace('-', ''));
  assert.deepEqual(
    urls.map((url) => queryOf(url).name).sort(),
    months.map((month) => `OffiTrade 11650 ${month}`),
  );
  assert.deepEqual(await estimate(), [3, 10_000]);
  assert.equal(await estimate('applyhome-2'), undefined);
});

test('a month is replaced whole: recent ones daily, older ones weekly, any on request', async () => {
  await holdOnly(db, [sale()]);
  const months = { 'AptTrade 11650 202607': deals(1003, '90,000') };
  await read(months);
  assert.deepEqual(await estimate(), [1003, -10_000]);
  const version = await readContentVersion(db);
  assert.equal((await read(months)).urls.length, 0);
  assert.equal(await readContentVersion(db), version);

  months['AptTrade 11650 202607'] = [
    ...deals(2, '90,000'),
    ...deals(5, '90,000', { cdealType: 'O' }),
  ];
  assert.equal((await read(months, { day: '2027-01-07' })).urls.length, 6);
  assert.deepEqual(await estimate(), [1003, -10_000]);
  await read(months, { day: '2027-01-13' });
  assert.deepEqual(await estimate(), [2, null]);

  months['AptTrade 11650 202607'] = deals(3, '85,000');
  await read(months, { day: '2027-01-13', complexId: 'applyhome-1' });
  assert.deepEqual(await estimate(), [3, -5000]);
});

test('out of quota, no half-read district is published, and the next day resumes', async () => {
  await holdOnly(db, [sale(), sale({ id: 'applyhome-2', address: '서울 강남구 가상동' })]);
  const months = {
    'AptTrade 11650 202603': deals(3, '90,000'),
    'AptTrade 11680 202603': deals(3, '10,000'),
    'AptTrade 11680 202609': deals(4, '95,000'),
  };
  const fault = ({ name }) =>
    name.startsWith('AptTrade 11680') &&
    name >= 'AptTrade 11680 202608' &&
    new Response('API token quota exceeded', { status: 429 });
  assert.match((await read(months, { fault })).error.message, /quota.*6 of 52 district-months/);
  assert.deepEqual([await estimate(), await estimate('applyhome-2')], [[3, -10_000], undefined]);
  assert.equal((await read(months)).urls.length, 0);

  const { error, urls } = await read(months, { day: '2027-01-07' });
  assert.equal(error, undefined);
  assert.ok(!urls.some((url) => queryOf(url).DEAL_YMD === '202603'));
  assert.deepEqual(await estimate('applyhome-2'), [7, -15_000]);
});

test('a failed page, or a refused service, keeps the last estimate with its own date', async () => {
  await holdOnly(db, [sale()]);
  await read({ 'AptTrade 11650 202612': deals(3, '90,000') });
  const before = await publishedFor(db, 'benchmarks', 'applyhome-1');
  for (const [day, fault, message] of [
    [
      '2027-01-07',
      ({ pageNo }) => pageNo === '2' && new Response('Unexpected errors', { status: 500 }),
      /HTTP 500/,
    ],
    [
      '2027-01-08',
      ({ service }) => service === 'SilvTrade' && new Response('Forbidden', { status: 403 }),
      /SilvTrade.*approved/,
    ],
  ]) {
    const { error } = await read(
      { 'AptTrade 11650 202612': deals(1001, '10,000') },
      { fault, day },
    );
    assert.match(error.message, message);
    assert.deepEqual(await publishedFor(db, 'benchmarks', 'applyhome-1'), before);
  }
});

test('an unreadable deal is set aside, and the rest of its month is kept', async () => {
  await holdOnly(db, [sale()]);
  const bad = [
    ...deals(1, ' '),
    ...deals(1, '1', { dealDay: 32 }),
    ...deals(1, '1', { excluUseAr: 'x' }),
  ];
  const { rejected } = await read({ 'AptTrade 11650 202612': [...bad, ...deals(3, '90,000')] });
  assert.deepEqual(
    rejected.map(({ reason }) => reason),
    [
      'dealAmount: "" is not an amount',
      '2026-12-32 is not a day of 2026-12',
      'excluUseAr: "x" is not an area',
    ],
  );
  assert.deepEqual(await estimate(), [3, -10_000]);
});

test('old and new codes are both read, and a deal under both counts once', async () => {
  await holdOnly(db, [
    sale({ region: '인천', district: '검단구', address: '인천광역시 서구 검단가상도시' }),
  ]);
  const { urls } = await read({
    'AptTrade 28290 202603': deals(2, '90,000', { umdNm: '원당동' }),
    'AptTrade 28260 202603': [
      ...deals(3, '90,000', { umdNm: '원당동' }),
      ...deals(9, '10,000', { umdNm: '청라동' }),
    ],
  });
  assert.deepEqual(await estimate(), [3, -10_000]);
  assert.ok(!urls.some((url) => queryOf(url).name === 'AptTrade 28260 202608'));
});

test('a busy district that goes empty is reported, and an empty reply deletes nothing', async () => {
  await holdOnly(db, [sale()]);
  const months = Object.fromEntries(
    ['202609', '202610', '202611'].map((month) => [`AptTrade 11650 ${month}`, deals(40, '90,000')]),
  );
  assert.deepEqual((await read(months)).warnings, [
    'District 11650 usually has 40 deals a month, but none since 2026-12. Its code may be retired',
  ]);
  const { warnings } = await read({}, { day: '2027-01-07' });
  assert.equal(warnings[0], 'AptTrade 11650 2026-11 came back empty; its 40 deals are kept');
  assert.deepEqual(await estimate(), [120, -10_000]);
});

test('an unmapped address, and a code with no deals at all, are reported', async () => {
  await holdOnly(db, [
    sale(),
    sale({ id: 'applyhome-2', region: '경기', district: '', address: '가상지구 A1' }),
  ]);
  assert.deepEqual((await read({})).warnings, [
    'applyhome-2 gets no price estimate: no district was found in "가상지구 A1"',
    'No apartment deals in the last 12 months under the codes 11650',
  ]);
});

const comparison = async (id = 'applyhome-1') =>
  (await publishedFor(db, 'price-comparisons', id))[0];
const refused = () => new Response('Forbidden', { status: 403 });

test('every size is published with its own deals and their build years', async () => {
  const small = { areaM2: 76.5, units: 2, price: 60_000 * MANWON };
  await holdOnly(db, [sale({ unitTypes: [small, ...sale().unitTypes] })]);
  await read({
    'AptTrade 11650 202612': [
      ...deals(3, '90,000', { excluUseAr: 90, buildYear: 2021 }),
      ...deals(3, '50,000', { excluUseAr: 70, buildYear: ' ' }),
    ],
  });
  assert.deepEqual(
    (await comparison()).sizes.map((size) => [
      size.estimatedGain / MANWON,
      size.deals[0].buildYear,
    ]),
    [
      [-10_000, 2021],
      [10_000, null],
    ],
  );
  assert.deepEqual(await estimate(), [3, -10_000]);
});

test('a sale with no estimate says why, and a failed source is never too few deals', async () => {
  await holdOnly(db, [
    sale(),
    sale({ id: 'applyhome-2', unitTypes: [] }),
    sale({ id: 'applyhome-3', region: '경기', district: '', address: '가상지구 A1' }),
    sale({ id: 'applyhome-4', name: '가온 토지임대부' }),
    sale({ id: 'applyhome-5', offer: 'publicRental' }),
  ]);
  const reasons = () =>
    Promise.all([1, 2, 3, 4, 5].map(async (n) => (await comparison(`applyhome-${n}`))?.reason));
  await read({}, { fault: refused });
  assert.deepEqual(await reasons(), ['unread', 'noPrice', 'noDistrict', 'landLease', undefined]);
  await read({ 'AptTrade 11650 202612': deals(3, '90,000') });
  assert.deepEqual(await reasons(), [null, 'noPrice', 'noDistrict', 'landLease', undefined]);
  assert.deepEqual(await estimate('applyhome-4'), [3, null]);
});

test('a title corrected to a land lease loses its estimate, even while the source fails', async () => {
  await holdOnly(db, [sale()]);
  await read({ 'AptTrade 11650 202612': deals(3, '90,000') });
  await db.update(complexes).set({ record: sql`record || '{"name": "가온 토지임대부"}'` });
  await read({}, { fault: refused, day: '2027-01-07' });
  assert.deepEqual([(await comparison()).reason, await estimate()], ['landLease', undefined]);
});
