// The real notices, through the portal replay.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { APPLICATION_STAGES, HOUR, closingDay, distinct, groupedBy, isForRent } from '#core';
import { planEveryAlert, closingAlertTimes, useImporter } from '../support/importHarness.js';
import { startReplay, withoutRealData as skip } from '../support/realData.js';

const importer = await useImporter();
const replay = skip ? null : await startReplay({ more: true });
after(() => replay?.close());

const AFTERWARDS = Date.parse('2027-01-06T12:00:00+09:00');
const NOTICES = 2594 + 4 + 177;
const BANPO = 'applyhome-2025000527';
const run = (options) =>
  importer.run({
    now: AFTERWARDS,
    settings: { portalServiceKey: replay.env.PORTAL_SERVICE_KEY, portalBaseUrl: replay.url },
    ...options,
  });

/** Each stage's dates straight from a 청약홈 row, by a route that shares nothing with the importer. */
function datesInRow(row) {
  const pairs = {
    special: [row.SPSPLY_RCEPT_BGNDE, row.SPSPLY_RCEPT_ENDDE],
    leftover: [row.SUBSCRPT_RCEPT_BGNDE, row.SUBSCRPT_RCEPT_ENDDE],
    winnerAnnounce: [row.PRZWNER_PRESNATN_DE, row.PRZWNER_PRESNATN_DE],
    contract: [row.CNTRCT_CNCLS_BGNDE, row.CNTRCT_CNCLS_ENDDE],
  };
  for (const field of Object.keys(row).filter((name) => name.endsWith('_RCPTDE'))) {
    const audience = field.includes('CRSP') ? 'local' : field.includes('GG') ? 'gyeonggi' : 'other';
    pairs[`priority${field[8]}${audience}`] = [row[field], row[field.replace('RCPTDE', 'ENDDE')]];
  }
  return Object.entries(pairs).flatMap(([name, days]) =>
    days[0] ? `${name} ${days}`.replaceAll('-', '') : [],
  );
}

const datesInSchedule = (schedule) =>
  distinct(
    schedule.map(({ stage, audience, startAt, endAt }) => {
      const name = stage.replace(/unranked|remaining|random/, 'leftover') + (audience ?? '');
      return `${name} ${startAt.slice(0, 10)},${closingDay(Date.parse(endAt))}`.replaceAll('-', '');
    }),
  );

const SPECIAL_FIELDS = {
  newlywed: 'NWWDS',
  firstTime: 'LFE_FRST',
  multiChild: 'MNYCH',
  parents: 'OLD_PARNTS_SUPORT',
};
const numberIn = (cell) => Number(String(cell ?? 0).replaceAll(',', ''));

const typeInRow = (row) => [
  Number(row.EXCLUSE_AR ?? parseFloat(row.HOUSE_TY)),
  numberIn(row.SUPLY_AR),
  numberIn(row.LTTOT_TOP_AMOUNT ?? row.SUPLY_AMOUNT) * 10_000,
  row.SUPLY_HSHLDCO,
  numberIn(row.SPSPLY_HSHLDCO),
  ...Object.values(SPECIAL_FIELDS).map((field) => row[`${field}_HSHLDCO`]),
];

const typeInTerms = ({ areaM2, supplyAreaM2, price, generalUnits, specialUnits }) => [
  areaM2,
  supplyAreaM2 ?? 0,
  price ?? 0,
  generalUnits,
  Object.values(specialUnits).reduce((sum, count) => sum + count, 0),
  ...Object.keys(SPECIAL_FIELDS).map((group) => specialUnits[group]),
];

function assertTermsOfSales([, rows, details], t) {
  const terms = new Map(
    details.flatMap(({ kind, complexId, records }) =>
      kind === 'terms' ? [[complexId, records[0]]] : [],
    ),
  );
  const typeRows = groupedBy(
    Object.entries(replay.rows.applyhome).flatMap(([name, all]) =>
      name.endsWith('Mdl') ? all : [],
    ),
    (row) => `applyhome-${row.HOUSE_MANAGE_NO}`,
  );
  const sales = rows.filter(({ id, record }) => typeRows.has(id) && !isForRent(record));
  for (const { id } of sales) {
    const served = terms.get(id).unitTypes.map(typeInTerms).map(String).sort();
    assert.deepEqual(served, typeRows.get(id).map(typeInRow).map(String).sort(), id);
  }
  const lhSales = replay.rows.lh.filter(({ supply }) => supply?.dsList01?.[0]?.SIL_AMT);
  for (const { listRow, supply } of lhSales) {
    assert.deepEqual(
      terms
        .get(`lh-${listRow.PAN_ID}`)
        .unitTypes.map((type) => `${type.name} ${type.price} ${type.units}`),
      supply.dsList01.map((row) => `${row.HTY_NM} ${row.SIL_AMT} ${row.SIL_HSH_CNT}`),
    );
  }
  assert.ok(sales.length > 2000 && lhSales.length > 0);
  const types = sales.flatMap(({ unitTypes }) => unitTypes);
  t.diagnostic(
    `${sales.length} sales on 청약홈 with ${types.length} types, and ${lhSales.length} of LH's`,
  );
}

test('the full import', { skip }, async (t) => {
  const { ok, of } = await run({ from: '2020-01-01' });
  const feeds = Object.values(of).filter(({ name }) => /^(applyhome|lh|myhome)/.test(name));
  assert.deepEqual([ok, feeds.flatMap(({ rejected }) => rejected)], [true, []]);
  const content = await importer.content();
  const byId = new Map(content[1].map((row) => [row.id, row]));
  const from = (prefix) => content[1].filter(({ id }) => id.startsWith(prefix));

  const sourceRows = Object.entries(replay.rows.applyhome).flatMap(([name, rows]) =>
    name.endsWith('Detail') ? rows : [],
  );
  assert.deepEqual([sourceRows.length, from('applyhome-').length], [NOTICES, NOTICES]);
  for (const row of sourceRows) {
    const { id, schedule } = byId.get(`applyhome-${row.HOUSE_MANAGE_NO}`);
    assert.deepEqual(datesInSchedule(schedule).sort(), datesInRow(row).sort(), id);
  }
  assert.equal(
    from('applyhome-').filter(({ record }) => record.applySite !== 'applyhome').length,
    354,
  );
  assert.equal(from('applyhome-').flatMap(({ unitTypes }) => unitTypes).length, 13_210 + 9 + 487);
  assert.ok(
    importer.printed.some((line) =>
      line.includes('applyhome-2020000540: winners are announced before'),
    ),
  );
  assert.equal(replay.calls.filter((path) => path.endsWith('getAPTLttotPblancMdl')).length, 14);

  assertTermsOfSales(content, t);

  assert.deepEqual([from('lh-').length, from('myhome-').length], [16, 6]);
  assert.equal(from('lh-').filter(({ schedule }) => schedule[0]?.hours === 'stated').length, 9);
  assert.equal(
    (await importer.lines('lh-0000061188'))[0],
    'priority1/무순위 11-10 10:00 → 11-11 16:00 stated',
  );
  assert.deepEqual(closingAlertTimes(byId.get('lh-0000061188'), 0), ['11-11 15:00']);

  for (const row of content[1]) {
    const endAlerts = planEveryAlert(row, 0).filter(({ eventType }) => eventType === 'appEnd');
    const windows = row.schedule.filter(({ stage }) => APPLICATION_STAGES.includes(stage));
    for (const { scheduleItemId, fireAt } of endAlerts) {
      assert.ok(fireAt < windows.find(({ id }) => id === scheduleItemId).endAt, scheduleItemId);
    }
    assert.equal(endAlerts.length > 0, windows.length > 0, row.id);
  }

  await run({ from: '2020-01-01', now: AFTERWARDS + HOUR });
  assert.deepEqual(await importer.content(), content);
});

test('2025000527, before and after its PDF', { skip }, async () => {
  const withoutCategories = async () =>
    distinct((await importer.lines(BANPO)).map((line) => line.replace(/^special\/\w+/, 'special')));
  const applications = [
    'special 11-10 09:00 → 11-10 17:30',
    'priority1/local 11-11 09:00 → 11-11 17:30',
    'priority1/other 11-12 09:00 → 11-12 17:30',
    'priority2/local 11-13 09:00 → 11-13 17:30',
    'priority2/other 11-13 09:00 → 11-13 17:30',
  ];
  await run({ from: '2025-10-31' });
  assert.deepEqual(await withoutCategories(), [
    ...applications.map((line) => `${line} standard`),
    'winnerAnnounce 11-19 00:00 → 11-19 08:00 standard',
    'contract 12-01 10:00 → 12-04 16:00 assumed',
  ]);
  assert.equal((await importer.complex(BANPO)).schedule.at(-2).smsAt, '2025-11-19T08:00:00+09:00');

  assert.equal((await run({ complexId: BANPO })).ok, true);
  const lines = await withoutCategories();
  assert.deepEqual(
    lines.slice(0, 5).map((line) => line.replace(/ \w+$/, '')),
    applications,
  );
  assert.deepEqual(lines.slice(5), [
    'winnerAnnounce 11-19 00:00 → 11-19 08:00 standard',
    'documents 11-22 09:30 → 11-27 17:30 stated',
    'contract 12-01 09:30 → 12-04 17:30 stated',
  ]);
  const { record, schedule, revision } = await importer.complex(BANPO);
  assert.deepEqual(
    schedule.at(-1).slots,
    [1, 2, 3, 4].map((day) => ({
      start: `2025-12-0${day}T09:30:00+09:00`,
      end: `2025-12-0${day}T17:30:00+09:00`,
    })),
  );
  assert.deepEqual([record.rules.rewinYears, revision], [10, 2]);
});
