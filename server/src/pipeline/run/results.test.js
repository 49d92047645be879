import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { rankedPeriods } from '../../../../core/testing/index.js';
import { openTestDatabase } from '../../../test/support/database.js';
import { holdOnly, publishedFor, readSource } from '../../../test/support/market.js';
import { readContentVersion } from '../../db/contentVersion.js';
import { createSamplePortal } from '../../sample/wire.js';
import { resultsSource } from './results.js';

const { db, close } = await openTestDatabase();
after(close);

const read = (tables, options) =>
  readSource(db, resultsSource, createSamplePortal({ tables }), options);
const notice = (number, noticeDate, fields) => ({
  id: `applyhome-${number}`,
  name: `가온숲 ${number}단지`,
  noticeDate,
  periods: rankedPeriods(noticeDate),
  ...fields,
});
const row = (number, fields) => ({
  HOUSE_MANAGE_NO: String(number),
  HOUSE_TY: '084.9961A',
  ...fields,
});
const rate = (number, [SUBSCRPT_RANK_CODE, RESIDE_SECD], SUPLY_HSHLDCO, REQ_CNT, CMPET_RATE) =>
  row(number, { SUBSCRPT_RANK_CODE, RESIDE_SECD, SUPLY_HSHLDCO, REQ_CNT, CMPET_RATE });
const score = (number, RESIDE_SECD, LWET_SCORE) => row(number, { RESIDE_SECD, LWET_SCORE });
const LOCAL = [1, '01'];

async function lines(number, ...scopes) {
  const records = await publishedFor(db, 'past-results', `applyhome-${number}`);
  return records
    .filter(({ scope }) => scopes.includes(scope))
    .map((one) =>
      [
        one.year,
        one.label,
        one.supplyType,
        one.audience,
        one.competitionRate,
        one.shortfall,
        one.cutoffPoints,
      ]
        .map((cell) => cell ?? '-')
        .join(' '),
    );
}

test('a shortfall is no rate, and a score of 0, - or nothing is no cut-off', async () => {
  await holdOnly(db, [notice(1, '2026-12-01')]);
  await read({
    getAPTLttotPblancCmpet: [
      rate(1, [2, '01'], 286, '66', '(△1,010)'),
      rate(1, [1, '02'], 286, '28', '7,474.67'),
      rate(1, LOCAL, 286, '182', '(△104)'),
      rate(1, [1, '03'], 286, '9', '3.00'),
      rate(1, [2, '02'], 286, '0', '-'),
      rate(1, [2, '03'], 286, '0', null),
    ],
    getAptLttotPblancScore: [score(1, '01', '0'), score(1, '02', '54'), score(1, '03', '-')],
  });
  assert.deepEqual(await lines(1, 'own'), [
    '2026 84.99A priority1 local - 104 -',
    '2026 84.99A priority1 gyeonggi 3 - -',
    '2026 84.99A priority1 other 7474.67 - 54',
    '2026 84.99A priority2 local - 1010 -',
  ]);
});

test("an area's rate counts each type's units once, and nothing more for special supply", async () => {
  const unitTypes = [{ areaM2: 84.9, units: 100, price: 1 }];
  await holdOnly(db, [
    notice(1, '2026-03-02', { unitTypes }),
    notice(2, '2026-05-04', { district: '강남구' }),
    notice(3, '2025-05-05'),
    notice(4, '2026-05-04', { region: '부산', district: '중구' }),
    notice(5, '2027-02-01'),
  ]);
  await read({
    getAPTLttotPblancCmpet: [
      // 50 general units, and 20 that special supply left unfilled.
      rate(1, LOCAL, 70, '350', '5.00'),
      rate(1, [1, '02'], 70, '350', '-'),
      rate(1, [2, '01'], 70, '999', '-'),
      rate(2, LOCAL, 30, '60', '2.00'),
      rate(3, LOCAL, 10, '5', '(△5)'),
      rate(4, LOCAL, 10, '9000', '900.00'),
    ],
    getAptLttotPblancScore: [score(1, '01', '60'), score(1, '02', '84'), score(2, '01', '45')],
  });
  assert.deepEqual(await lines(5, 'own', 'earlier', 'district', 'region'), [
    '2026 서초구 priority1 - 10 - 60',
    '2025 서초구 priority1 - 0.5 - -',
    '2026 서울 priority1 - 7.6 - 52.5',
    '2025 서울 priority1 - 0.5 - -',
  ]);
  assert.deepEqual(await lines(3, 'region'), ['2025 서울 priority1 - 0.5 - -']);
});

test('a later offer shows the earlier notices of the same complex only', async () => {
  const leftover = {
    name: '가온숲 1단지(무순위)',
    offer: 'unranked',
    source: 'applyhome-unranked',
  };
  await holdOnly(db, [
    notice(1, '2025-03-03'),
    notice(2, '2025-03-03'),
    notice(3, '2025-03-03', { name: '가온숲 1단지', district: '강남구' }),
    notice(4, '2026-12-01', leftover),
  ]);
  await read({
    getAPTLttotPblancCmpet: [1, 2, 3].map((number) => rate(number, LOCAL, 1, '1', `${number}.50`)),
    getRemndrLttotPblancCmpet: [row(4, { SUPLY_HSHLDCO: 2, REQ_CNT: '80', CMPET_RATE: '40.00' })],
  });
  assert.deepEqual(await lines(4, 'own', 'earlier', 'region'), [
    '2026 84.99A general - 40 - -',
    '2025 84.99A priority1 local 1.5 - -',
    '2026 서울 general - 40 - -',
  ]);
  assert.deepEqual(await lines(1, 'earlier'), []);
});

test('special supply is one line for each type, with a rate for each group that competes', async () => {
  await holdOnly(db, [notice(1, '2026-12-21')]);
  const special = row(1, {
    SUBSCRPT_RESULT_NM: '청약접수 종료',
    ...{ NWWDS_NMTW_HSHLDCO: 8, CRSPAREA_NWWDS_NMTW_CNT: 22, ETC_AREA_NWWDS_NMTW_CNT: 36 },
    ...{ OLD_PARNTS_SUPORT_HSHLDCO: 2, CTPRVN_OPS_CNT: 1 },
    ...{ INSTT_RECOMEND_HSHLDCO: 3, INSTT_RECOMEND_DCSN_CNT: 2, INSTT_RECOMEND_PREPAR_CNT: 4 },
    YGMN_HSHLDCO: 0,
  });
  const stillOpen = { ...special, HOUSE_TY: '059.0000A', SUBSCRPT_RESULT_NM: '청약접수 중' };
  await read({
    getAPTSpsplyReqstStus: [special, stillOpen],
    getAPTLttotPblancCmpet: [rate(1, LOCAL, 10, '20', '2.00')],
  });
  const expected = ['2026 84.99A priority1 local 2 - -', '2026 84.99A special - 5.9 - -'];
  assert.deepEqual(await lines(1, 'own', 'region'), [...expected, '2026 서울 priority1 - 2 - -']);
  assert.deepEqual((await publishedFor(db, 'past-results', 'applyhome-1'))[1].groups, [
    { group: 'newlywed', units: 8, applicants: 58, competitionRate: 7.25 },
    { group: 'parents', units: 2, applicants: 1, competitionRate: 0.5 },
    { group: 'agency', units: 3, applicants: 6, competitionRate: null },
  ]);

  await read({ getAPTSpsplyReqstStus: [special] }, { day: '2027-01-07' });
  assert.deepEqual(await lines(1, 'own'), expected);
});

test('every other kind of notice is read from its own table', async () => {
  const sources = ['officetels', 'rentals', 'random', 'unranked'];
  await holdOnly(
    db,
    sources.map((name, n) => notice(n, '2026-12-01', { source: `applyhome-${name}` })),
  );
  const plain = { SUPLY_HSHLDCO: 4, REQ_CNT: '8', CMPET_RATE: '2.00' };
  await read({
    getUrbtyOfctlLttotPblancCmpet: [row(0, { ...plain, RESIDNT_PRIOR_AT: 'Y' })],
    getPblPvtRentLttotPblancCmpet: [row(1, { ...plain, SPSPLY_KND_CODE: 'SY' })],
    getOPTLttotPblancCmpet: [row(2, plain)],
    getCancResplLttotPblancCmpet: [
      row(3, { NORMAL_HSHLDCO: 0, NWWDS_HSHLDCO: 1, NWWDS_REQ_CNT: '7', NWWDS_CMPET_RATE: '7.00' }),
    ],
  });
  assert.deepEqual((await Promise.all(sources.map((_, n) => lines(n, 'own')))).flat(), [
    '2026 84.99A general local 2 - -',
    '2026 84.99A youth - 2 - -',
    '2026 84.99A general - 2 - -',
    '2026 84.99A newlywed - 7 - -',
  ]);
});

test('results are asked for daily until they settle, and an empty reply deletes nothing', async () => {
  await holdOnly(db, [notice(1, '2026-12-21'), notice(2, '2025-03-03')]);
  assert.equal((await read({})).urls.length, 6);
  const tables = { getAPTLttotPblancCmpet: [rate(1, LOCAL, 1, '2', '2.00')] };
  assert.equal((await read(tables, { day: '2027-01-07' })).urls.length, 3);
  const version = await readContentVersion(db);
  assert.equal((await read(tables, { day: '2027-01-07' })).urls.length, 0);
  assert.match(
    (await read({}, { day: '2027-01-08' })).warnings[0],
    /applyhome-1: .* came back empty/,
  );
  assert.equal(await readContentVersion(db), version);
  assert.deepEqual(await lines(1, 'own'), ['2026 84.99A priority1 local 2 - -']);
});

test('an unreadable row sets its notice aside, and a failing table spares the others', async () => {
  await holdOnly(db, [
    notice(1, '2026-12-01'),
    notice(2, '2026-12-01'),
    notice(3, '2026-12-01', { source: 'applyhome-random' }),
  ]);
  const tables = {
    getAPTLttotPblancCmpet: [rate(1, LOCAL, 1, '2', '접수중'), rate(2, LOCAL, 1, '2', '2.00')],
  };
  const answer = (url) =>
    url.pathname.includes('OPT')
      ? new Response('', { status: 500 })
      : createSamplePortal({ tables })(url);
  assert.match((await readSource(db, resultsSource, answer)).error.message, /getOPT.*500/);
  assert.equal((await lines(2, 'own')).length, 1);
  assert.deepEqual((await read(tables)).rejected, [
    { id: 'applyhome-1', reason: 'CMPET_RATE: "접수중" is not a rate' },
  ]);
});
