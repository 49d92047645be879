import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  NO_PROGRESS,
  createWords,
  describeAlert,
  describeTurn,
  findShortfall,
  findTurn,
  findWinConflicts,
  isAtStake,
  isSigningDay,
  listPapers,
  listPayments,
  planAlerts,
  possibleAmounts,
  readPercents,
  resaleBanEnd,
  toTimeline,
} from '../index.js';
import { at, makeListing, makeTerms, makeWatchItem, rankedPeriods } from '../testing/index.js';

const ID = 'applyhome-1';
const words = createWords('en', { isInKorea: () => true });
const timeline = toTimeline(makeListing());
const PAYMENTS = {
  downPercent: 10,
  interimPercent: 60,
  balancePercent: 30,
  downParts: [
    { percent: null, amount: 10_000_000, day: null, daysAfterSigning: null },
    { percent: null, amount: null, day: null, daysAfterSigning: 30 },
  ],
  interimDays: ['2027-05-15', '2028-01-14'],
  interimPercents: [],
  balanceDay: null,
  balanceDaysAfterSigning: null,
};
const terms = makeTerms({ payments: PAYMENTS });
const user = (progress, own = terms) => ({ terms: own, progress: { ...NO_PROGRESS, ...progress } });

const plan = ({ terms: own, progress }, settings = { dayBeforeOn: false, atEndOn: false }) =>
  planAlerts({
    watchItems: [makeWatchItem(ID)],
    schedule: timeline.items,
    settings,
    progress: { [ID]: progress },
    terms: own && [own],
    now: at('2027-01-20'),
  });
const times = (alerts) => alerts.map(({ fireAt }) => fireAt.slice(0, 16));

test('a split down payment, instalments on their printed days, and a balance at move-in', () => {
  const payments = listPayments(timeline, user({ unitType: '59.9000A' }));
  assert.deepEqual(
    payments.map(({ id, amount, day, isOnSigning }) => [id, amount, isOnSigning ? 'signing' : day]),
    [
      ['down-1', 10_000_000, 'signing'],
      ['down-2', 60_000_000, '2027-02-24'],
      // A Saturday, and not moved.
      ['interim-1', 210_000_000, '2027-05-15'],
      ['interim-2', 210_000_000, '2028-01-14'],
      ['balance', 210_000_000, null],
    ],
  );
  const { payment, shortBy } = findShortfall(payments, 250_000_000);
  assert.deepEqual([payment.day, shortBy], ['2027-05-15', 30_000_000]);
  assert.equal(findShortfall(payments, 700_000_000), null);
  assert.equal(listPayments(timeline, user({ signedOn: '2027-01-27' }))[1].day, '2027-02-26');
});

test('a signing day in the wrong year is a slip, and a late or planned one is not', () => {
  const accepted = (today, ...days) => days.filter((day) => isSigningDay(timeline, day, today));
  assert.deepEqual(accepted('2027-01-25', '2026-01-26', '2027-01-26', '2028-01-26'), [
    '2027-01-26',
  ]);
  assert.deepEqual(accepted('2027-04-01', '2027-04-01', '2027-04-02'), ['2027-04-01']);
});

test('a first part that differs by home has no amount, and the cash must cover the whole 계약금', () => {
  const downParts = PAYMENTS.downParts.map((part) => ({ ...part, amount: null }));
  const own = makeTerms({ payments: { ...PAYMENTS, downParts } });
  const payments = listPayments(timeline, user({ price: 1000 }, own));
  assert.deepEqual(
    payments.map(({ amount }) => amount),
    [null, null, 300, 300, 300],
  );
  assert.equal(payments[1].day, '2027-02-24');
  assert.equal(findShortfall(payments, 999).shortBy, 1);
});

test('the parts add up to the price exactly', () => {
  const split = fc.record({
    downPercent: fc.constantFrom(5, 10, 12.5, 20),
    interimPercent: fc.constantFrom(0, 40, 55, 60),
    interimDays: fc.array(fc.constant('2027-05-15'), { maxLength: 7 }),
    downParts: fc.constantFrom([], PAYMENTS.downParts, [
      { percent: 3.3 },
      { daysAfterSigning: 30 },
    ]),
  });
  const addsUp = fc.property(split, fc.integer({ min: 1, max: 2e10 }), (drawn, price) => {
    const balancePercent = 100 - drawn.downPercent - drawn.interimPercent;
    const own = makeTerms({ payments: { ...PAYMENTS, ...drawn, balancePercent } });
    const amounts = listPayments(timeline, user({ price }, own)).map(({ amount }) => amount);
    assert.ok(amounts.every((amount) => Number.isInteger(amount) && amount >= 0));
    assert.equal(
      amounts.reduce((sum, amount) => sum + amount),
      price,
    );
  });
  fc.assert(addsUp, { seed: 20270110, numRuns: 300 });
});

test('with no terms no plan is made up, until the user types the percentages', () => {
  const unread = makeTerms({ payments: null });
  assert.deepEqual(listPayments(timeline, user({ price: 1000 }, unread)), []);
  const { percents } = readPercents(['２０%', ' 60', '20']);
  const amounts = listPayments(timeline, user({ price: 1000, percents }, unread));
  assert.deepEqual(
    amounts.map(({ amount, day }) => [amount, day]),
    [200, 600, 200].map((amount) => [amount, null]),
  );
  assert.deepEqual(readPercents(['20', '60', '30']), { error: 'notWhole' });
  assert.deepEqual(readPercents(['20', 'x', '']), { error: 'badPercent' });
});

test('a payment alerts three times whatever the global switches, and never holds an amount', () => {
  const signed = user({
    status: 'signed',
    price: 700_000_000,
    paymentEdits: {
      'down-2': { isPaid: true },
      'interim-2': { isByLoan: true },
      balance: { day: '2029-12-20' },
    },
  });
  const alerts = plan(signed);
  assert.deepEqual(
    times(alerts),
    ['2027-05-08', '2027-05-14', '2027-05-15', '2029-12-13', '2029-12-19', '2029-12-20'].map(
      (day) => `${day}T09:00`,
    ),
  );
  const texts = alerts.map((alert) =>
    describeAlert(words, alert, { timeline, ...signed }, { asOf: Date.parse(alert.fireAt) }),
  );
  assert.deepEqual(
    texts.slice(0, 3).map(({ line }) => line),
    ['Sat 15 May', 'tomorrow (Sat 15 May)', 'today'].map((day) => `Instalment 1: due ${day}`),
  );
  assert.doesNotMatch(JSON.stringify(texts), /원|억|000/);
  assert.deepEqual(plan({ progress: { status: 'signed' } }), []);
  assert.equal(plan({ terms, progress: { status: 'signed' } }).length, 9);
});

test('the next payment is the turn, and keeps the complex at stake', () => {
  const signed = user({ status: 'signed' });
  const now = at('2027-03-01');
  const turn = describeTurn(words, findTurn(timeline, signed, now), { timeline }, now);
  assert.deepEqual(
    [turn.label, turn.when, turn.countdownTo],
    ['Instalment 1', 'due Sat 15 May', 'due D-75'],
  );
  const paid = { ...signed.progress, paymentEdits: { balance: { isPaid: true } } };
  const stake = (progress, time) => isAtStake(progress, at(time), { items: timeline.items, terms });
  assert.deepEqual(
    [
      stake(paid, '2028-01-14 23:00'),
      stake(paid, '2028-01-15'),
      stake(signed.progress, '2028-01-15'),
    ],
    [true, false, true],
  );
  assert.equal(resaleBanEnd(timeline, terms), '2030-01-13');
  assert.equal(resaleBanEnd(toTimeline(makeListing({ offer: 'unranked' })), terms), null);
});

test("a reserve is alerted for the draw's entry deadline, and an allotted one has their own dates", () => {
  const withDraw = (entryBy) => makeTerms({ reserveDraw: { day: '2027-01-28', entryBy, page: 1 } });
  const reserve = user({ status: 'reserve' }, withDraw('14:00'));
  assert.deepEqual(times(plan(reserve)), [
    '2027-01-27T09:00',
    '2027-01-28T09:00',
    '2027-01-28T13:00',
  ]);
  assert.deepEqual(times(plan(user({ status: 'reserve' }, withDraw(null)))), [
    '2027-01-27T09:00',
    '2027-01-28T09:00',
  ]);
  const now = at('2027-01-26 12:00');
  const { label, when } = describeTurn(words, findTurn(timeline, reserve, now), { timeline }, now);
  assert.deepEqual([label, when], ["Reserves' draw", 'be inside by Thu 28 Jan 14:00']);
  assert.equal(findTurn(timeline, user({ status: 'won', isAllotted: true }), now), null);
});

test('amounts are read as people write them, and a doubtful one gives its choices', () => {
  for (const text of [
    '2억 5천',
    '25,000만',
    '2.5억',
    '250,000,000',
    '２억５０００만 원',
    '2억 5,000만 원',
  ]) {
    assert.deepEqual(possibleAmounts(text), [250_000_000], text);
  }
  assert.deepEqual(possibleAmounts('25000'), [250_000_000, 25_000]);
  assert.deepEqual(possibleAmounts('2억 5'), [250_000_000, 200_050_000]);
  assert.deepEqual(possibleAmounts('2.5'), [25_000, 250_000_000]);
  assert.deepEqual(['많이', '-3억', '', '0'].map(possibleAmounts), [[], [], [], [0]]);
});

test("the checklist is the announcement's for the winner's supply, or else the usual one", () => {
  const paper = (name, group, condition = null) => ({ name, group, condition, page: 30 });
  const papers = [
    paper('위임장', '대리인 접수 시'),
    paper('신분증', '공통'),
    paper('서약서', '특별공급'),
    paper('임신진단서', '신혼 부부 특별 공급', '임신한 경우'),
    paper('배점표', '다자녀가구 특별공급'),
    paper('초본', '일반공급'),
  ];
  const listed = (supply) =>
    listPapers(words, { papers }, supply).papers.map(({ name, condition }) =>
      [name, condition].join(' ').trim(),
    );
  assert.deepEqual(listed('newlywed'), [
    '신분증',
    '서약서',
    '위임장 대리인 접수 시',
    '임신진단서 임신한 경우',
  ]);
  assert.deepEqual(listed('general'), ['신분증', '초본', '위임장 대리인 접수 시']);
  assert.equal(listPapers(words, { papers }, null).needsSupply, true);
  assert.equal(listPapers(words, { papers: [] }, 'general').isUsual, true);
});

const FREE = { speculationZone: false, adjustmentZone: false, priceCapped: false };
const OFFERS = {
  regulated: {},
  free: { rules: FREE },
  public: { rules: { ...FREE, national: true } },
  freeUnranked: { offer: 'unranked', rules: FREE },
  unknownUnranked: { offer: 'unranked', rules: { speculationZone: null, adjustmentZone: null } },
  officetel: { offer: 'officetel' },
};
for (const [won, status, next, reasons] of [
  ['regulated', 'won', 'regulated', ['barred']],
  ['regulated', 'won', 'public', ['barred']],
  ['regulated', 'won', 'free', ['account']],
  ['regulated', 'won', 'freeUnranked', undefined],
  ['regulated', 'signed', 'freeUnranked', ['owner']],
  ['regulated', 'won', 'unknownUnranked', ['mayBar']],
  ['regulated', 'signed', 'officetel', undefined],
  ['free', 'won', 'regulated', ['noFirstPriority', 'account']],
  ['free', 'signed', 'public', ['owner', 'account']],
  ['freeUnranked', 'won', 'regulated', undefined],
  ['officetel', 'signed', 'regulated', undefined],
]) {
  test(`${status} in a ${won} offer, then a ${next} one: ${reasons ?? 'open'}`, () => {
    const later = {
      id: 'applyhome-2',
      noticeDate: '2027-02-05',
      periods: rankedPeriods('2027-02-15'),
    };
    const conflicts = findWinConflicts([
      { timeline: toTimeline(makeListing(OFFERS[won])), ...user({ status }) },
      { timeline: toTimeline(makeListing({ ...OFFERS[next], ...later })), ...user() },
    ]);
    assert.deepEqual([conflicts.get('applyhome-2')?.reasons, conflicts.has(ID)], [reasons, false]);
  });
}
