import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#core';
import { compactDay } from '../../src/pipeline/read/facts/cells.js';
import { closingAlertTimes, useImporter } from '../support/importHarness.js';
import { NOW, apartmentRow, offerRow, unitTypeRow } from '../support/inventedRows.js';

const importer = await useImporter();
const { portal, run, complex, lines } = importer;

function list(rows, types = []) {
  portal.tables.getAPTLttotPblancDetail = rows;
  portal.tables.getAPTLttotPblancMdl = types;
}
const asked = (operation) => portal.requests.filter(({ pathname }) => pathname.endsWith(operation));

test('an apartment notice becomes a complex with a line of stages', async () => {
  const later = { GNRL_RNK1_ETC_AREA_RCPTDE: '2030-03-13', GNRL_RNK1_ETC_AREA_ENDDE: '2030-03-13' };
  list([apartmentRow('1', later)], [unitTypeRow('1', { LTTOT_TOP_AMOUNT: '1,600,000' })]);
  assert.equal((await run()).ok, true);

  assert.deepEqual(await lines('applyhome-1'), [
    'special/newlywed 03-11 09:00 → 03-11 17:30 standard',
    'special/none 03-11 09:00 → 03-11 17:30 standard',
    'priority1/local 03-12 09:00 → 03-12 17:30 standard',
    'priority1/other 03-13 09:00 → 03-13 17:30 standard',
    'priority2/local 03-13 09:00 → 03-13 17:30 standard',
    'winnerAnnounce 03-20 00:00 → 03-20 08:00 standard',
    'contract 04-01 10:00 → 04-03 16:00 assumed',
  ]);
  const { record, unitTypes, firstDay, lastDay } = await complex('applyhome-1');
  assert.deepEqual(unitTypes, [{ name: '84.9000', areaM2: 84.9, units: 100, price: 16e9 }]);
  assert.deepEqual([firstDay, lastDay], ['2030-03-11', '2030-04-03']);
  assert.deepEqual([record.district, record.salePriceMax], ['마포구', 16e9]);
  assert.deepEqual(record.supplyTypes, ['general', 'newlywed']);
  assert.equal(record.rules.accountMonths, 12);
});

test('all five operations are read, each in its own spelling of dates', async () => {
  const onlyGeneral = {
    SUBSCRPT_RCEPT_BGNDE: null,
    SUBSCRPT_RCEPT_ENDDE: null,
    GNRL_RCEPT_BGNDE: '2030-03-05',
    GNRL_RCEPT_ENDDE: '2030-03-05',
  };
  portal.tables = {
    getUrbtyOfctlLttotPblancDetail: ['01', '02', '03', '04'].map((code, index) =>
      offerRow(`${index + 1}`, { HOUSE_DTL_SECD: code }),
    ),
    getRemndrLttotPblancDetail: [
      offerRow('5', { HOUSE_SECD: '04', ...onlyGeneral }),
      offerRow(6, { HOUSE_SECD: '06' }),
    ],
    getPblPvtRentLttotPblancDetail: [offerRow('7', {}, compactDay)],
    getPblPvtRentLttotPblancMdl: [
      { HOUSE_MANAGE_NO: '7', TP: '59A', EXCLUSE_AR: 59.9, SUPLY_AMOUNT: '9000' },
    ],
    getOPTLttotPblancDetail: [offerRow('8', {}, compactDay)],
  };
  await run({ from: '2030-03-01' });

  const all = await importer.all();
  assert.deepEqual(
    all.map(({ record, schedule }) =>
      [record.housingType, record.offer, schedule[0].stage, schedule[1].hours].join(' '),
    ),
    [
      'urbanHousing officetel unranked assumed',
      'officetel officetel unranked assumed',
      'privateRental privateRental unranked assumed',
      'officetel officetel unranked assumed',
      'privateApt unranked unranked standard',
      'privateApt remaining remaining standard',
      'privateRental privateRental unranked assumed',
      'privateApt random random standard',
    ],
  );
  assert.ok(all.every(({ schedule }) => schedule[0].endAt === '2030-03-05T17:30:00+09:00'));
  assert.equal(all[6].record.salePriceMin, null);
  assert.equal(
    asked('getOPTLttotPblancDetail')[0].searchParams.get('cond[RCRIT_PBLANC_DE::GTE]'),
    '20300301',
  );
});

test("a re-offer's special supply on its own day is a window of the same stage", async () => {
  const special = { SPSPLY_RCEPT_BGNDE: '2030-03-04', SPSPLY_RCEPT_ENDDE: '2030-03-04' };
  portal.tables.getRemndrLttotPblancDetail = [offerRow('1', { HOUSE_SECD: '06', ...special })];
  await run();
  assert.deepEqual((await lines('applyhome-1')).slice(0, 2), [
    'remaining/특별공급 03-04 09:00 → 03-04 17:30 standard',
    'remaining 03-05 09:00 → 03-05 17:30 standard',
  ]);
});

test("an LH sale gets neither 청약홈's hours nor a made-up special supply", async () => {
  const lh = {
    BSNS_MBY_NM: '한국토지주택공사 경기',
    SPSPLY_RCEPT_BGNDE: null,
    SPSPLY_RCEPT_ENDDE: null,
  };
  list(
    [apartmentRow('1', lh), apartmentRow('2', { BSNS_MBY_NM: lh.BSNS_MBY_NM })],
    [unitTypeRow('1')],
  );
  await run();
  const [elsewhere, onApplyhome] = await importer.all();
  assert.equal(
    (await lines('applyhome-1'))[0],
    'priority1/local 03-12 10:00 → 03-12 16:00 assumed',
  );
  assert.deepEqual(elsewhere.record.supplyTypes, ['general', 'newlywed']);
  assert.deepEqual(
    [elsewhere.record.applySite, elsewhere.record.resultUrl],
    ['lh', 'https://apply.lh.or.kr/'],
  );
  assert.deepEqual(
    [onApplyhome.record.applySite, onApplyhome.record.housingType],
    ['applyhome', 'publicApt'],
  );
});

test("a look-alike host is not a corporation's site", async () => {
  list(
    ['www.i-sh.co.kr/app', 'http://lh.or.kr.example.com', 'http://myLH.or.kr'].map((site, index) =>
      apartmentRow(`${index}`, { HMPG_ADRES: site }),
    ),
  );
  await run();
  assert.deepEqual(
    (await importer.all()).map(({ record }) => record.applySite),
    ['sh', 'applyhome', 'applyhome'],
  );
});

test('an unreadable row is set aside with its reason, and one out of order is only warned of', async () => {
  list([
    apartmentRow('1', { PRZWNER_PRESNATN_DE: '2030-02-30' }),
    apartmentRow('2', { CNTRCT_CNCLS_ENDDE: '2030-03-01' }),
    apartmentRow('3', { HOUSE_NM: ' ' }),
    apartmentRow('4', { CNTRCT_CNCLS_ENDDE: '2093-04-03' }),
    apartmentRow('5', {
      PRZWNER_PRESNATN_DE: '2030-03-12',
      HOUSE_NM: 'A\u0000B',
      PBLANC_URL: 'javascript:x',
    }),
  ]);
  assert.equal((await run()).ok, true);
  assert.deepEqual(await importer.ids(), ['applyhome-5']);
  const { record } = await complex('applyhome-5');
  assert.deepEqual([record.name, record.announcementUrl], ['A B', null]);

  const source = (await importer.status()).sources.find(
    ({ name }) => name === 'applyhome-apartments',
  );
  assert.deepEqual(
    source.rejected.map(({ id, reason }) => `${id} ${reason.split(':')[0]}`),
    [
      'applyhome-1 PRZWNER_PRESNATN_DE',
      'applyhome-2 CNTRCT_CNCLS_BGNDE',
      'applyhome-3 name',
      'applyhome-4 CNTRCT_CNCLS_BGNDE',
    ],
  );
  assert.deepEqual(source.warnings, [
    'applyhome-5: winners are announced before applications close',
  ]);
  assert.deepEqual([source.rows, source.callsToday], [1, 6]);
});

test('only a change is written, and only a changed schedule or status raises the revision', async () => {
  const types = [unitTypeRow('1'), unitTypeRow('1', { MODEL_NO: '02', HOUSE_TY: '059.1000A' })];
  list([apartmentRow('1')], types);
  await run();
  const before = await importer.content();
  types.reverse();
  await run({ now: NOW + HOUR });
  assert.deepEqual(await importer.content(), before);

  list([apartmentRow('1', { HOUSE_NM: '새 이름' })], types);
  await run({ now: NOW + 2 * HOUR });
  const renamed = await complex('applyhome-1');
  assert.deepEqual([renamed.revision, renamed.record.updatedAt], [1, '2030-03-04T14:00:00+09:00']);
  list([apartmentRow('1', { CNTRCT_CNCLS_ENDDE: '2030-04-04' })], types);
  await run();
  assert.equal((await complex('applyhome-1')).revision, 2);
});

test('a notice missing from a complete read is unlisted, keeps its stages, and can return', async () => {
  list([apartmentRow('1'), apartmentRow('2')]);
  await run();
  const { schedule } = await complex('applyhome-1');
  list([apartmentRow('2')]);
  await run();
  const unlisted = await complex('applyhome-1');
  assert.deepEqual(
    [unlisted.record.status, unlisted.revision, unlisted.schedule],
    ['unlisted', 2, schedule],
  );
  list([apartmentRow('1'), apartmentRow('2')]);
  await run();
  assert.equal((await complex('applyhome-1')).record.status, 'listed');
});

test('an empty list, lost unit types, a spoilt row or a narrower range takes nothing away', async () => {
  list([apartmentRow('1')], [unitTypeRow('1')]);
  await run();
  const before = await importer.content();
  for (const rows of [[], [apartmentRow('1')], [apartmentRow('1', { PRZWNER_PRESNATN_DE: '?' })]]) {
    list(rows);
    await run();
    assert.deepEqual(await importer.content(), before);
  }
  list([apartmentRow('2', { RCRIT_PBLANC_DE: '2030-03-03' })]);
  await run({ from: '2030-03-02' });
  assert.deepEqual(await complex('applyhome-1'), before[1][0]);
});

test('the first import looks back two years, and later ones to the oldest live notice', async () => {
  const sinceOf = async (options) => {
    await run(options);
    return asked('getAPTLttotPblancDetail').at(-1).searchParams.get('cond[RCRIT_PBLANC_DE::GTE]');
  };
  list([apartmentRow('1', { RCRIT_PBLANC_DE: '2029-01-05' })]);
  assert.equal(await sinceOf({ from: '2030-03-01' }), '2030-03-01');
  assert.equal(await sinceOf(), '2028-03-04');
  assert.equal(await sinceOf({ now: NOW + DAY }), '2029-01-05');
  assert.equal(await sinceOf({ now: NOW + 200 * DAY }), '2030-02-03');
});

test('"today" is Korea\'s: a one-day offer is live until KST midnight, and alerts at 16:30', async () => {
  portal.tables.getRemndrLttotPblancDetail = [
    offerRow('1', { HOUSE_SECD: '04', PRZWNER_PRESNATN_DE: null }),
  ];
  const earlyThatDay = Date.parse('2030-03-04T15:30:00Z');
  await run({ now: earlyThatDay });
  assert.deepEqual(closingAlertTimes(await complex('applyhome-1'), earlyThatDay), ['03-05 16:30']);
  const openAt = async (instant) =>
    (await importer.status(Date.parse(instant))).missingAnnouncements.length;
  assert.deepEqual(
    [await openAt('2030-03-05T14:59:00Z'), await openAt('2030-03-05T15:00:00Z')],
    [1, 0],
  );
});

test('one complex can be read alone, however old, and an unknown id fails', async () => {
  list([apartmentRow('1', { RCRIT_PBLANC_DE: '2020-01-01' }), apartmentRow('2')]);
  assert.equal((await run({ complexId: 'applyhome-1', now: NOW + 400 * DAY })).ok, true);
  assert.deepEqual(await importer.ids(), ['applyhome-1']);
  assert.deepEqual((await importer.status()).sources, []);
  assert.equal((await run({ complexId: 'applyhome-9' })).ok, false);
  assert.match(importer.printed.at(-1), /No source gave a complex with the id applyhome-9/);
});
