// A complex's terms, from the feeds, its announcement and the operator.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makePayments } from '../../../core/testing/index.js';
import { publishComplexes } from '../../src/pipeline/publish/publishComplexes.js';
import { storeFindings } from '../../src/pipeline/store/findings.js';
import { useImporter } from '../support/importHarness.js';
import {
  NOW,
  apartmentRow,
  lhNotice,
  myhomeRow,
  offerRow,
  unitTypeRow,
} from '../support/inventedRows.js';

const importer = await useImporter();
const { db, portal, run, complex, save } = importer;

const termsOf = async (id = 'applyhome-1') => (await importer.details('terms', id))[0];
const contactsOf = ({ phone, website, builder, moveInMonth }) => [
  phone,
  website,
  builder,
  moveInMonth,
];

function listApartment(fields) {
  portal.tables.getAPTLttotPblancDetail = [apartmentRow('1', fields)];
  portal.tables.getAPTLttotPblancMdl = [
    unitTypeRow('1', { LTTOT_TOP_AMOUNT: '90,000', MNYCH_HSHLDCO: 0 }),
    unitTypeRow('1', { MODEL_NO: '02', HOUSE_TY: '059.9800B' }),
  ];
}

test("a sale's types and contacts are the feed's, and its row has its sizes and dong", async () => {
  listApartment({
    MDHS_TELNO: '0200000000',
    HMPG_ADRES: 'example.com',
    CNSTRCT_ENTRPS_NM: '지어낸건설',
    MVN_PREARNGE_YM: '203211',
  });
  await run();
  const terms = await termsOf();
  assert.deepEqual(terms.unitTypes[0], {
    ...{ name: '84.9000', estate: null, areaM2: 84.9, supplyAreaM2: 110.2 },
    ...{ price: 9e8, deposit: null, monthlyRent: null, units: 100, generalUnits: 60 },
    specialUnits: { newlywed: 30, multiChild: 0, agency: 10 },
  });
  assert.deepEqual(contactsOf(terms), [
    '02-0000-0000',
    'http://example.com/',
    '지어낸건설',
    '2032-11',
  ]);
  assert.deepEqual([terms.payments, terms.resaleBan, terms.papers], [null, null, []]);
  const { areaMinM2, areaMaxM2, sizes, dong, households } = (await complex('applyhome-1')).record;
  assert.deepEqual([areaMinM2, areaMaxM2, dong, households], [59.98, 84.9, '아현동', null]);
  assert.deepEqual(sizes, [
    { areaM2: 59, lowestPrice: null },
    { areaM2: 84, lowestPrice: 9e8 },
  ]);
});

test('words in place of a contact are no contact', async () => {
  listApartment({
    MDHS_TELNO: '-',
    HMPG_ADRES: '없음',
    CNSTRCT_ENTRPS_NM: '-',
    MVN_PREARNGE_YM: '203213',
  });
  await run();
  assert.deepEqual(contactsOf(await termsOf()), [null, null, null, null]);
});

test('재공급 carries its special units, and a private rental its groups and deposit', async () => {
  const compact = (day) => day.replaceAll('-', '');
  Object.assign(portal.tables, {
    getRemndrLttotPblancDetail: [offerRow('1', { HOUSE_SECD: '06' })],
    getRemndrLttotPblancMdl: [
      { HOUSE_MANAGE_NO: '1', HOUSE_TY: '074.99C', SUPLY_HSHLDCO: 0, SPSPLY_HSHLDCO: 1 },
    ],
    getPblPvtRentLttotPblancDetail: [offerRow('2', {}, compact)],
    getPblPvtRentLttotPblancMdl: [
      {
        ...{ HOUSE_MANAGE_NO: '2', TP: '59A', EXCLUSE_AR: '59.8', SUPLY_AMOUNT: '19380' },
        ...{ SUPLY_HSHLDCO: 30, GNSPLY_HSHLDCO: 24, SPSPLY_YGMN_HSHLDCO: 6 },
      },
    ],
  });
  await run();
  const [[resupply], [rental]] = [
    (await termsOf()).unitTypes,
    (await termsOf('applyhome-2')).unitTypes,
  ];
  assert.deepEqual([resupply.generalUnits, resupply.specialUnits], [0, { unspecified: 1 }]);
  assert.deepEqual(
    [rental.price, rental.deposit, rental.units, rental.generalUnits, rental.specialUnits],
    [null, 193_800_000, 30, 24, { youth: 6 }],
  );
  assert.deepEqual((await complex('applyhome-2')).record.households, ['youth']);
});

test("a public rental has each estate's deposits and rents, and the households it names", async () => {
  const home = (SBD_LGO_NM, HTY_NNA) => ({
    SBD_LGO_NM,
    HTY_NNA,
    DDO_AR: '21.5',
    LS_GMY: '20000000',
    RFE: '150000',
  });
  portal.lh = [
    lhNotice('1', {
      supply: { dsList01: [home('가단지', '21A(대학생,청년)'), home('나단지', '21A')] },
      detail: {
        dsSbd: [{ MVIN_XPC_YM: '2031년 03월' }],
        dsCtrtPlc: [{ SIL_OFC_TLNO: '1500-0000' }],
      },
    }),
  ];
  portal.items.rsdtRcritNtcList = [
    myhomeRow('1', {
      pblancNm: '신혼·신생아 매입임대',
      refrnc: '콜센터 : 031)000-0000 (09:00 ~ 18:00)',
    }),
  ];
  await run();
  const lh = await termsOf('lh-1');
  assert.deepEqual(
    lh.unitTypes.map(({ estate, deposit, monthlyRent }) => `${estate} ${deposit} ${monthlyRent}`),
    ['가단지 20000000 150000', '나단지 20000000 150000'],
  );
  assert.deepEqual(
    [lh.phone, lh.moveInMonth, (await termsOf('myhome-rental-1')).phone],
    ['1500-0000', '2031-03', '031-000-0000'],
  );
  assert.deepEqual(
    (await importer.all()).map(({ record }) => record.households),
    [['youth'], ['newlywed', 'newborn']],
  );
});

const PRINTED = {
  resaleBan: { months: 12, untilRegistration: false, page: 1 },
  residenceDuty: { years: 0, page: 1 },
  contractPlace: { text: '견본주택', page: 30 },
  payments: makePayments({
    downParts: [{ percent: 5, amount: null, day: null, daysAfterSigning: null }],
  }),
  reserveDraw: { day: '2030-04-03', entryBy: '14:00', page: 9 },
  papers: [{ name: '신분증', group: null, condition: null, page: 28 }],
};

async function importWithPrintedTerms(origin = 'download') {
  listApartment();
  await run();
  const contract = { stage: 'contract', from: '2030-04-01', to: '2030-04-03', page: 1 };
  const winners = { stage: 'winnerAnnounce', from: '2030-03-20', to: '2030-03-20', page: 1 };
  const periods = [contract, winners].map((each) => ({
    channel: null,
    hours: null,
    time: null,
    ...each,
  }));
  const found = {
    periods,
    rewin: null,
    residence: null,
    summaries: [],
    scoreTables: [],
    terms: PRINTED,
  };
  await storeFindings(db, { complexId: 'applyhome-1', origin }, found);
  await db.transaction((tx) =>
    publishComplexes(tx, ['applyhome-1'], { now: NOW, isSample: false }),
  );
}

for (const [origin, whenMoved] of [
  ['download', PRINTED.payments],
  ['folder', null],
]) {
  test(`printed terms are served, and a moved contract takes the draw away (${origin})`, async () => {
    await importWithPrintedTerms(origin);
    const terms = await termsOf();
    assert.deepEqual(terms, { ...terms, ...PRINTED });
    listApartment({ CNTRCT_CNCLS_ENDDE: '2030-04-02' });
    await run();
    const { reserveDraw, payments } = await termsOf();
    assert.deepEqual([reserveDraw, payments], [null, whenMoved]);
  });
}

test('the operator corrects each term, and the rest stay as printed', async () => {
  await importWithPrintedTerms();
  await save(
    'manual/a.yaml',
    `id: applyhome-1
unitTypes: [{ name: 84A, areaM2: 84.9, price: 9억, generalUnits: 6, specialUnits: { newborn: 4 } }]
terms:
  phone: 02 000 0000
  website: https://example.com/
  builder: 바른건설
  moveInMonth: 2032년 3월
  resaleBan: 1년 6개월
  residenceDuty: { years: 3, page: 2 }
  contractPlace:
  reserveDraw: 2030.04.04 9:30
  payments: { hasInterimLoan: no }`,
  );
  await run();
  const terms = await termsOf();
  assert.deepEqual(contactsOf(terms), [
    '02-000-0000',
    'https://example.com/',
    '바른건설',
    '2032-03',
  ]);
  assert.deepEqual(terms, {
    ...terms,
    resaleBan: { months: 18, untilRegistration: false, page: null },
    residenceDuty: { years: 3, page: 2 },
    contractPlace: null,
    reserveDraw: { day: '2030-04-04', entryBy: '09:30', page: null },
    payments: { ...PRINTED.payments, hasInterimLoan: false, page: null },
    papers: PRINTED.papers,
  });
  assert.deepEqual([terms.unitTypes[0].units, terms.unitTypes[0].price], [10, 9e8]);

  const shares = 'downPercent: 20%, interimPercent: 0, balancePercent: 80';
  await save('manual/a.yaml', `id: applyhome-1\nterms: { payments: { ${shares} } }`);
  await run();
  const { payments } = await termsOf();
  assert.deepEqual([payments.downPercent, payments.downParts, payments.interimDays], [20, [], []]);
});

test('terms that cannot be right are refused, naming the field', async () => {
  for (const [terms, reason] of [
    ['resaleBan: 3', /^terms.resaleBan: "3" is not a period such as 3년/],
    ['payments: { downPercent: 10 }', /^terms.payments: give all of/],
    ['payments: { downPercent: 10, interimPercent: 60, balancePercent: 40 }', /adding up to 100/],
    ['payments: { interimDays: [2031.02.01, 2030.10.01] }', /must be in order/],
    ['payments: { interimDays: 2031.02.01, interimPercents: [30, 30] }', /one value for each/],
    ['reserveDraw: 14:00', /has no date/],
  ]) {
    await save('manual/a.yaml', `id: applyhome-1\nterms: { ${terms} }`);
    assert.match((await run()).of['operator-files'].rejected[0].reason, reason);
  }
});

test('payments that have no percentages from anywhere are pointed out', async () => {
  listApartment();
  await save('manual/a.yaml', 'id: applyhome-1\nterms: { payments: { hasInterimLoan: yes } }');
  await run();
  assert.equal((await termsOf()).payments, null);
  assert.match(importer.printed.join(), /applyhome-1: terms.payments has no effect/);
});
