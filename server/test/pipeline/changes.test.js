// Corrections, cancellations, and one notice in several feeds.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core';
import { closingAlertTimes, useImporter } from '../support/importHarness.js';
import { NOW, apartmentRow, lhNotice, myhomeRow, unitTypeRow } from '../support/inventedRows.js';

const importer = await useImporter();
const { portal, run, complex, lines, ids } = importer;

const TITLE = '가람뜰 A-2블록 국민임대 입주자 모집';
const LATER = { ACP_DTTM: '2030.03.11 10:00 ~ 2030.03.15 17:00' };
const original = (id, list) => lhNotice(id, { list: { PAN_NM: TITLE, ...list } });
const replaced = (id, list) => original(id, { PAN_SS: '정정공고중', ...list });
const correction = (id, list, schedule = LATER) =>
  lhNotice(id, {
    list: { PAN_NM: `[정정공고]${TITLE}`, PAN_NT_ST_DT: '2030.03.05', ...list },
    schedule,
  });
const lhLink = (id) => ({ url: `https://apply.lh.or.kr/notice.do?panId=${id}&mi=1` });
const statusOf = async (id) => (await complex(id)).record.status;

test('an LH correction keeps the id, so a star survives and its alerts move', async () => {
  portal.lh = [original('10')];
  await run();
  assert.deepEqual(closingAlertTimes(await complex('lh-10'), NOW), ['03-13 15:00']);

  portal.lh = [replaced('10')];
  await run({ now: NOW + DAY });
  assert.equal(await statusOf('lh-10'), 'corrected');

  portal.lh = [correction('11'), replaced('10')];
  await run({ now: NOW + DAY });
  const row = await complex('lh-10');
  assert.deepEqual(await ids(), ['lh-10']);
  assert.deepEqual(
    [row.record.status, row.record.name, row.record.aliases, row.revision],
    ['listed', TITLE, ['lh-11'], 3],
  );
  assert.match(row.record.announcementUrl, /panId=11/);
  assert.deepEqual(closingAlertTimes(row, NOW), ['03-15 16:00']);
});

test('a chain of corrections met in one import is one complex, under the first id', async () => {
  const last = { ACP_DTTM: '2030.03.11 10:00 ~ 2030.03.18 17:00' };
  portal.lh = [
    correction('12', { PAN_NM: `[정정공고][정정공고] ${TITLE}` }, last),
    correction('11', { PAN_SS: '정정공고중' }),
    replaced('10'),
  ];
  await run();
  assert.deepEqual(await ids(), ['lh-10']);
  assert.equal((await lines('lh-10'))[0], 'priority1 03-11 10:00 → 03-18 17:00 stated');
});

test('a correction is found when its original has left the list', async () => {
  portal.lh = [original('10')];
  await run();
  portal.lh = [correction('11')];
  await run({ now: NOW - DAY });
  assert.deepEqual([await ids(), await statusOf('lh-10')], [['lh-10'], 'listed']);
});

test('a correction that has no dates yet leaves the old ones, flagged', async () => {
  portal.lh = [replaced('10'), { ...correction('11'), detail: {} }];
  await run();
  assert.deepEqual([await statusOf('lh-10'), (await lines('lh-10')).length], ['corrected', 2]);
});

test('a title that comes round again, or two candidates, is no evidence', async () => {
  const lastYear = lhNotice('1', {
    list: { PAN_NM: TITLE, PAN_SS: '정정공고중', PAN_NT_ST_DT: '2029.03.01' },
    schedule: { ACP_DTTM: '2029.03.11 10:00 ~ 2029.03.13 16:00', PZWR_ANC_DT: '' },
  });
  portal.lh = [
    lastYear,
    replaced('10'),
    replaced('11'),
    correction('12'),
    correction('13', { CNP_CD_NM: '부산광역시' }),
  ];
  await run();
  assert.deepEqual(await ids(), ['lh-1', 'lh-10', 'lh-11', 'lh-12', 'lh-13']);
});

const NEXT_DOOR = { PAN_NM: TITLE.replace('A-2', 'A-3') };

test('a retitled correction keeps the star, and the block next door is left alone', async () => {
  portal.lh = [original('10'), original('20', NEXT_DOOR)];
  await run();
  portal.lh = [
    replaced('10'),
    original('20', NEXT_DOOR),
    correction('11', { PAN_NM: `[정정공고]${TITLE}(2차)` }),
    correction('31', { PAN_NM: `[정정공고]${TITLE.replace('A-2', 'A-4')}` }),
  ];
  await run({ now: NOW + DAY, complexId: 'lh-10' });
  assert.deepEqual(closingAlertTimes(await complex('lh-10'), NOW), ['03-15 16:00']);
  await run({ now: NOW + DAY });
  assert.deepEqual([await ids(), await statusOf('lh-10')], [['lh-10', 'lh-20', 'lh-31'], 'listed']);
  assert.deepEqual(closingAlertTimes(await complex('lh-20'), NOW), ['03-13 15:00']);
});

test('a likeness joins nothing when two originals share it, or when it would cancel', async () => {
  portal.lh = [
    original('10', { PAN_NM: `${TITLE}(1차)` }),
    original('11', { PAN_NM: `${TITLE}(2차)` }),
    correction('12', { PAN_NM: `[정정공고]${TITLE} 공고` }),
    original('20', NEXT_DOOR),
    correction('21', { PAN_NM: `[취소공고]${NEXT_DOOR.PAN_NM}(2차)` }),
  ];
  await run();
  assert.deepEqual(await ids(), ['lh-10', 'lh-11', 'lh-12', 'lh-20', 'lh-21']);
});

test('마이홈 corrections follow their link, then a cancellation keeps the stored stages', async () => {
  const version = (id, before, fields) => [
    myhomeRow(id, { beforePblancId: before, sttusNm: '정정공고', ...fields }),
  ];
  portal.items.rsdtRcritNtcList = [myhomeRow('1')];
  await run();
  portal.items.rsdtRcritNtcList = version('2', '1', { endDe: '20300315' });
  await run({ now: NOW + DAY });
  const corrected = await lines('myhome-rental-1');
  assert.equal(corrected[0], 'priority1 03-11 10:00 → 03-15 16:00 assumed');

  portal.items.rsdtRcritNtcList = [myhomeRow('9')];
  await run({ now: NOW + DAY });
  assert.equal(await statusOf('myhome-rental-1'), 'listed');
  portal.items.rsdtRcritNtcList = version('3', '2', {
    sttusNm: '취소공고',
    beginDe: '',
    endDe: '',
  });
  await run({ now: NOW + DAY });
  assert.deepEqual(await ids(), ['myhome-rental-1', 'myhome-rental-9']);
  assert.deepEqual(
    [await statusOf('myhome-rental-1'), await lines('myhome-rental-1')],
    ['cancelled', corrected],
  );
});

test('only a marked title cancels: homes cancelled and offered again do not', async () => {
  portal.lh = [
    original('10'),
    correction('11', { PAN_NM: `[취소공고]${TITLE}` }),
    original('12', { PAN_NM: '계약취소 세대 모집' }),
  ];
  await run();
  assert.deepEqual([await statusOf('lh-10'), await statusOf('lh-12')], ['cancelled', 'listed']);
});

test("a notice in LH and 마이홈 is one complex, with LH's hours and 마이홈's rent", async () => {
  portal.lh = [original('10')];
  portal.items.rsdtRcritNtcList = [
    myhomeRow('1', { ...lhLink('10'), rentGtn: 9e6, sttusNm: '정정공고' }),
  ];
  await run();
  const { record, schedule } = await complex('lh-10');
  assert.deepEqual(await ids(), ['lh-10']);
  assert.deepEqual(
    [record.aliases, record.rent.deposit, record.district, schedule[0].hours],
    [['myhome-rental-1'], 9e6, '안성시', 'stated'],
  );
  const before = await importer.content();
  await run({ now: NOW + 1 });
  assert.deepEqual(await importer.content(), before);
});

test("the id published first is kept when LH's copy comes later", async () => {
  portal.items.rsdtRcritNtcList = [myhomeRow('1', lhLink('10'))];
  await run();
  portal.lh = [original('10')];
  await run({ now: NOW + DAY });
  assert.deepEqual(await ids(), ['myhome-rental-1']);
  assert.equal((await lines('myhome-rental-1'))[0], 'priority1 03-11 10:00 → 03-13 16:00 stated');
});

test("마이홈's link joins a retitled LH correction, and the dropped id keeps resolving", async () => {
  const retitled = correction('11', { PAN_NM: '[정정공고]가람뜰 재공고' });
  portal.lh = [original('10')];
  portal.items.rsdtRcritNtcList = [myhomeRow('1', lhLink('10'))];
  await run();
  portal.lh = [replaced('10'), retitled];
  await run({ now: NOW + DAY });
  assert.deepEqual([await ids(), await statusOf('lh-10')], [['lh-10', 'lh-11'], 'corrected']);

  await importer.save('manual/a.yaml', 'id: lh-11\nunits: 77');
  portal.items.rsdtRcritNtcList = [
    myhomeRow('2', { ...lhLink('11'), beforePblancId: '1', sttusNm: '정정공고' }),
  ];
  await run({ now: NOW + 2 * DAY });
  const { record, schedule } = await complex('lh-10');
  assert.deepEqual(await ids(), ['lh-10']);
  assert.deepEqual(
    [record.status, record.units, schedule[0].endAt],
    ['listed', 77, '2030-03-15T17:00:00+09:00'],
  );
  assert.deepEqual(record.aliases, ['lh-11', 'myhome-rental-1', 'myhome-rental-2']);

  retitled.detail.dsSplScdl[0].PZWR_ANC_DT = '2030.03.27';
  assert.equal((await run({ now: NOW + 3 * DAY, complexId: 'lh-11' })).ok, true);
  assert.equal((await complex('lh-10')).lastDay, '2030-03-27');
});

test('a correction that 마이홈 has and LH has not yet given moves the dates', async () => {
  portal.lh = [original('10')];
  portal.items.rsdtRcritNtcList = [myhomeRow('1', lhLink('10'))];
  await run();
  portal.items.rsdtRcritNtcList = [
    myhomeRow('2', {
      ...lhLink('11'),
      beforePblancId: '1',
      sttusNm: '정정공고',
      endDe: '20300312',
    }),
  ];
  await run({ now: NOW + DAY });
  assert.equal((await lines('lh-10'))[0], 'priority1 03-11 10:00 → 03-12 16:00 assumed');
});

test("청약홈's copy of an LH sale is joined by name and dates, and the next block is not", async () => {
  const onApplyhome = (number, HOUSE_NM, fields) =>
    apartmentRow(number, {
      HOUSE_NM,
      HMPG_ADRES: 'https://apply.lh.or.kr',
      PARCPRC_ULS_AT: 'Y',
      ...fields,
    });
  portal.tables.getAPTLttotPblancDetail = [
    onApplyhome('1', '가람뜰지구 A-2블록 공공분양주택(본청약)'),
    onApplyhome('2', '가람뜰지구 A-24블록 공공분양주택(본청약)'),
    onApplyhome('3', '가람뜰지구 A-2블록 공공분양주택', { PRZWNER_PRESNATN_DE: '2030-03-21' }),
  ];
  portal.tables.getAPTLttotPblancMdl = [unitTypeRow('1')];
  portal.lh = [
    original('10', { PAN_NM: '가람뜰 A2BL 공공분양 입주자모집공고', UPP_AIS_TP_CD: '05' }),
  ];
  await run();
  assert.deepEqual(await ids(), ['applyhome-2', 'applyhome-3', 'lh-10']);
  assert.deepEqual(await lines('lh-10'), [
    'priority1 03-11 10:00 → 03-13 16:00 stated',
    'winnerAnnounce 03-20 00:00 → 03-21 00:00 assumed',
    'contract 04-01 10:00 → 04-03 16:00 assumed',
  ]);
  const { record } = await complex('lh-10');
  assert.deepEqual([record.aliases, record.rules.priceCapped], [['applyhome-1'], true]);
});

test('an LH or 마이홈 complex that is not stored yet can be read alone, with its correction', async () => {
  portal.lh = [replaced('10'), correction('11'), lhNotice('12')];
  portal.items.ltRsdtRcritNtcList = [myhomeRow('1'), myhomeRow('2')];
  await run({ complexId: 'lh-10' });
  await run({ complexId: 'myhome-sale-2' });
  assert.deepEqual([await ids(), await statusOf('lh-10')], [['lh-10', 'myhome-sale-2'], 'listed']);
});

test('a list that repeats a row may have skipped another, so it unlists nothing', async () => {
  const serve = (...ids) => {
    portal.tables.getAPTLttotPblancDetail = ids.map((id) => apartmentRow(id));
    portal.lh = ids.map((id) => lhNotice(id));
  };
  const statuses = async () => (await importer.all()).map(({ record }) => record.status).join();
  serve('1', '2');
  await run();
  serve('1', '1');
  await run();
  assert.equal(await statuses(), 'listed,listed,listed,listed');
  serve('1');
  await run();
  assert.equal(await statuses(), 'listed,unlisted,listed,unlisted');
});
