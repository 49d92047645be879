import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core';
import { planEveryAlert, closingAlertTimes, useImporter } from '../support/importHarness.js';
import { NOW, lhNotice, myhomeRow } from '../support/inventedRows.js';

const importer = await useImporter();
const { portal, run, complex, lines } = importer;

const SALE = {
  UPP_AIS_TP_CD: '05',
  AIS_TP_CD: '05',
  SPL_INF_TP_CD: '050',
  PAN_NM: '지어낸 공공분양',
};
const detailCalls = () => portal.requests.filter(({ pathname }) => pathname.includes('DtlInfo'));

async function linesOfRows(dsSplScdl, list) {
  portal.lh = [lhNotice('1', { list, detail: { dsSplScdl } })];
  await run();
  return lines('lh-1');
}

test('an LH window starts when applications do, not at posting, and stays open overnight', async () => {
  portal.lh = [lhNotice('1')];
  await run();
  const row = await complex('lh-1');
  assert.equal((await lines('lh-1'))[0], 'priority1 03-11 10:00 → 03-13 16:00 stated');
  assert.deepEqual([row.schedule[0].dailyWindowStart, row.record.noticeDate], [null, '2030-02-25']);
  assert.deepEqual(closingAlertTimes(row, NOW), ['03-13 15:00']);
});

test('every housing category of LH is read, and land and shops are not', async () => {
  const codes = [
    '05 05 050',
    '06 08 060',
    '06 08 061',
    '06 10 063',
    '13 26 131',
    '39 39 390',
    '39 42 390',
    '01 01 010',
    '22 22 220',
  ];
  portal.lh = codes.map((each, index) => {
    const [UPP_AIS_TP_CD, AIS_TP_CD, SPL_INF_TP_CD] = each.split(' ');
    return lhNotice(`${index}`, { list: { UPP_AIS_TP_CD, AIS_TP_CD, SPL_INF_TP_CD } });
  });
  await run();
  assert.deepEqual(
    (await importer.all()).map(
      ({ record }) => `${record.housingType} ${record.offer} ${record.supplyTypes}`,
    ),
    [
      'publicApt ranked general',
      'publicRental convertibleRental general',
      'publicRental publicRental general',
      'happyHousing publicRental general',
      'publicRental publicRental general',
      'publicApt ranked general,newlywed',
      'happyHousing publicRental general,newlywed',
    ],
  );
});

test('a daycare lease is no home, in either feed, and costs no call', async () => {
  portal.lh = [lhNotice('1', { list: { AIS_TP_CD: '40' } }), lhNotice('2')];
  portal.items.rsdtRcritNtcList = [
    myhomeRow('1', { pblancNm: '가람뜰 가정어린이집 운영예정자 모집' }),
  ];
  await run();
  assert.deepEqual([await importer.ids(), detailCalls().length], [['lh-2'], 1]);
});

test("a sale's groups become stages, and share one winner day, document period and contract", async () => {
  const group = (name, day) => ({
    HS_SBSC_ACP_TRG_CD_NM: name,
    ACP_DTTM: `2030.03.${day} 10:00 ~ 2030.03.${day} 17:00`,
    PZWR_ANC_DT: '20300320',
    PZWR_PPR_SBM_ST_DT: '20300322',
    PZWR_PPR_SBM_ED_DT: '20300325',
    CTRT_ST_DT: '20300501',
    CTRT_ED_DT: '20300503',
  });
  const names = ['신혼부부특별', '기관추천', '신생아 우선공급', '일반1순위', '일반2순위', '무순위'];
  assert.deepEqual(
    await linesOfRows(
      names.map((name, index) => group(name, 11 + index)),
      SALE,
    ),
    [
      'special/newlywed/신혼부부특별 03-11 10:00 → 03-11 17:00 stated',
      'special/none/기관추천 03-12 10:00 → 03-12 17:00 stated',
      'special/newborn/신생아 우선공급 03-13 10:00 → 03-13 17:00 stated',
      'priority1/일반1순위 03-14 10:00 → 03-14 17:00 stated',
      'priority2/일반2순위 03-15 10:00 → 03-15 17:00 stated',
      'unranked/무순위 03-16 10:00 → 03-16 17:00 stated',
      'winnerAnnounce 03-20 00:00 → 03-21 00:00 assumed',
      'documents 03-22 10:00 → 03-25 16:00 assumed',
      'contract 05-01 10:00 → 05-03 16:00 assumed',
    ],
  );
  const [documents] = await importer.details('summaries', 'lh-1');
  assert.deepEqual([documents.docStart, documents.docEnd], ['2030-03-22', '2030-03-25']);
});

test("a rental's estates are named only where their dates differ", async () => {
  const estate = (name, day) => ({
    SBD_LGO_NM: name,
    ACP_DTTM: '~',
    SBSC_ACP_ST_DT: `2030.03.${day}`,
    SBSC_ACP_CLSG_DT: `2030.03.${day}`,
    PPR_SBM_OPE_ANC_DT: '2030.03.18',
    PPR_ACP_ST_DT: '2030.03.19',
    PPR_ACP_CLSG_DT: '2030.03.21',
  });
  assert.deepEqual(await linesOfRows([estate('가단지', 11), estate('나단지', 12)]), [
    'priority1/가단지 03-11 10:00 → 03-11 16:00 assumed',
    'priority1/나단지 03-12 10:00 → 03-12 16:00 assumed',
    'documents 03-19 10:00 → 03-21 16:00 assumed',
  ]);
  assert.equal((await complex('lh-1')).schedule[2].shortlistAt, '2030-03-18T00:00:00+09:00');
});

for (const [name, row, expected] of [
  [
    'a lease',
    { UST_ACP_ST_DTTM: '2030-03-11 11:59', UST_ACP_CLSG_DTTM: '2030-12-31 23:59' },
    '03-11 11:59 → 12-31 23:59 stated',
  ],
  [
    'a lease without hours',
    { UST_ACP_ST_DTTM: '2030.03.11', UST_ACP_CLSG_DTTM: '2030.03.12' },
    '03-11 10:00 → 03-12 16:00 assumed',
  ],
  [
    'an existing-home lease',
    { ACP_ST_DT: '20300311', ACP_ED_DT: '20300312' },
    '03-11 10:00 → 03-12 16:00 assumed',
  ],
  [
    'a close at 00:00',
    { ACP_DTTM: '2030.03.11 10:00 ~ 2030.03.12 00:00' },
    '03-11 10:00 → 03-12 00:00 stated',
  ],
  [
    'a close at 24:00',
    { ACP_DTTM: '2030.03.11 10:00~2030.03.11 24:00' },
    '03-11 10:00 → 03-12 00:00 stated',
  ],
]) {
  test(`LH's window for ${name}`, async () => {
    assert.deepEqual(await linesOfRows([row]), [`priority1 ${expected}`]);
  });
}

test('an office is not open overnight', async () => {
  await linesOfRows([{ RMK: '현장접수', ACP_DTTM: '2030.03.11 10:00 ~ 2030.03.13 16:00' }]);
  assert.equal((await complex('lh-1')).schedule[0].dailyWindowEnd, '16:00');
});

test('an LH notice with no blocks has no dates, and losing its blocks later loses nothing', async () => {
  assert.deepEqual(await linesOfRows(undefined), []);
  assert.equal((await complex('lh-1')).firstDay, null);
  const dated = await linesOfRows([{ ACP_DTTM: '2030.03.11 10:00 ~ 2030.03.13 16:00' }]);
  assert.equal(dated.length, 1);
  assert.deepEqual(await linesOfRows(undefined), dated);
});

test("LH's prices, rents, address and terms are read, and 공고문 참조 is no amount", async () => {
  const home = {
    HTY_NNA: '26A',
    DDO_AR: '26.5',
    NOW_HSH_CNT: '5',
    LS_GMY: '공고문 참조',
    RFE: '공고문 참조',
  };
  portal.lh = [
    lhNotice('1', {
      list: SALE,
      supply: {
        dsList01: [{ HTY_NM: '59A', RSDN_DDO_AR: '59.9', SIL_HSH_CNT: '7', SIL_AMT: '400000000' }],
      },
      detail: { dsSbd: [{ LCT_ARA_ADR: '경기도 시흥시 거모동', LCT_ARA_DTL_ADR: '일원' }] },
    }),
    lhNotice('2', {
      supply: { dsList01: [home, { ...home, HTY_NNA: '36A', LS_GMY: '20000000', RFE: '150000' }] },
      detail: { dsEtcInfo: [{ LSC_CTS: '시세의 30%' }] },
    }),
  ];
  await run();
  const [{ record: sale }, { record: rental }] = await importer.all();
  assert.deepEqual(
    [sale.salePriceMin, sale.units, sale.district, sale.rules.national],
    [4e8, 7, '시흥시', true],
  );
  assert.deepEqual(
    [rental.rent, rental.salePriceMin, rental.units],
    [{ deposit: 2e7, monthly: 150_000 }, null, 10],
  );
  assert.deepEqual((await importer.details('summaries', 'lh-2'))[0].items, [
    { label: '임대조건', value: '시세의 30%', page: null },
    { label: '36A', value: '보증금 20,000,000원, 월 150,000원', page: null },
  ]);
});

test('LH stops at its quota, keeps what it read, and reads the rest tomorrow', async () => {
  portal.lh = Array.from({ length: 10 }, (_, index) => lhNotice(`${index}`));
  portal.fault = () =>
    detailCalls().length > 4 && { status: 429, body: 'API token quota exceeded' };
  assert.match((await run()).of.lh.error, /quota is used up/);
  assert.equal((await importer.ids()).length, 4);
  portal.fault = null;
  assert.equal((await run({ now: NOW + DAY })).ok, true);
  assert.equal((await importer.ids()).length, 10);
});

test('one failing LH notice does not stop the others, and ended ones are not read again', async () => {
  portal.lh = ['1', '2', '3', '4', '5', '6'].map((id) => lhNotice(id));
  portal.fault = (url) => url.searchParams.get('PAN_ID') === '1' && { status: 500 };
  assert.equal((await run()).of.lh.ok, false);
  assert.equal((await importer.ids()).length, 5);
  Object.assign(portal, { fault: null, requests: [] });
  await run({ now: NOW + 30 * DAY });
  assert.deepEqual(
    detailCalls().map((url) => url.searchParams.get('PAN_ID')),
    ['1'],
  );
});

test("a 마이홈 notice gathers its estates' rows, with the lowest rent and assumed hours", async () => {
  portal.items.rsdtRcritNtcList = [
    myhomeRow('7', { rentGtn: 9e6, mtRntchrg: 0, suplyTyNm: '행복주택' }),
    myhomeRow('7', { houseSn: 2, rentGtn: 7e6, mtRntchrg: 90_000 }),
  ];
  await run();
  const { record } = await complex('myhome-rental-7');
  assert.deepEqual(
    [record.housingType, record.units, record.rent, record.district, record.applySite],
    ['happyHousing', 100, { deposit: 7e6, monthly: 90_000 }, '안성시', 'other'],
  );
  assert.deepEqual(await lines('myhome-rental-7'), [
    'priority1 03-11 10:00 → 03-13 16:00 assumed',
    'winnerAnnounce 03-20 00:00 → 03-21 00:00 assumed',
  ]);
});

test('a 마이홈 sale has its own ids and a lowest price, and no winner day on the closing day', async () => {
  portal.items.rsdtRcritNtcList = [myhomeRow('7')];
  portal.items.ltRsdtRcritNtcList = [
    myhomeRow('7', { przwnerPresnatnDe: '20300313', enty: 1e7, prtpay: 0, surlus: 2e8 }),
  ];
  await run();
  assert.deepEqual(await importer.ids(), ['myhome-rental-7', 'myhome-sale-7']);
  const { record, schedule } = await complex('myhome-sale-7');
  assert.deepEqual([record.salePriceMin, record.salePriceMax, schedule.length], [2.1e8, null, 1]);
});

for (const [lacking, cells] of [
  ['document dates', {}],
  ['winner day either', { PZWR_ANC_DT: '' }],
]) {
  test(`a shortlist with no ${lacking} still alerts, and once when they become known`, async () => {
    const shortlistAlerts = async () =>
      planEveryAlert(await complex('lh-1'), NOW)
        .filter(({ eventType }) => eventType === 'shortlist')
        .map(({ fireAt }) => fireAt.slice(5, 16));
    portal.lh = [lhNotice('1', { schedule: { ...cells, PPR_SBM_OPE_ANC_DT: '2030.03.15' } })];
    await run();
    assert.ok(!(await lines('lh-1')).some((line) => line.startsWith('documents')));
    assert.deepEqual(await shortlistAlerts(), ['03-14T09:00', '03-15T16:00']);

    const documents = '{ when: 2030.03.16 ~ 03.18, shortlist: 2030.03.15 17:00 }';
    await importer.save('manual/a.yaml', `id: lh-1\nschedule: { documents: ${documents} }`);
    await run();
    assert.deepEqual(await shortlistAlerts(), ['03-14T09:00', '03-15T17:00']);
  });
}

test('마이홈 may write an absent date as 0, and an id as a number', async () => {
  portal.items.rsdtRcritNtcList = [myhomeRow(7, { przwnerPresnatnDe: 0, beforePblancId: 0 })];
  await run();
  assert.deepEqual(await lines('myhome-rental-7'), ['priority1 03-11 10:00 → 03-13 16:00 assumed']);
});
