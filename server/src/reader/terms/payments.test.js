import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { table } from '../testing/inventedPdf.js';
import { findingsIn } from '../testing/reading.js';

const OPENING = '■ 나래 센트럴의 공급금액과 공급계약을 다음과 같이 안내합니다.';
const TITLE = '■ 공급금액 및 납부일정';
const PLAIN = {
  ...{ downParts: [], interimDays: [], interimPercents: [], balanceDay: null },
  ...{ balanceDaysAfterSigning: null, hasInterimLoan: null, page: 1 },
};
const part = (own) => ({ percent: null, amount: null, day: null, daysAfterSigning: null, ...own });
const plan = (downPercent, interimPercent, balancePercent, rest) => ({
  ...PLAIN,
  ...{ downPercent, interimPercent, balancePercent, ...rest },
});
const won = (...amounts) => amounts.map((each) => (each * 10_000).toLocaleString('en-US'));

const paymentsIn = async (...blocks) => (await findingsIn([[OPENING, ...blocks]])).terms.payments;

const SPLIT = [
  ['타입', '공급금액', '계약금(10%)', '<', '중도금(60%)', '<', '잔금(30%)'],
  ['^', '^', '계약 시', '계약 후\n1개월 이내', '1차(30%)', '2차(30%)', '입주지정일'],
  ['^', '^', '^', '^', '27.09.10', '28.03.10', '^'],
  ['59', ...won(40_000, 1000, 3000, 12_000, 12_000, 12_000)],
  ['84', ...won(50_000, 1000, 4000, 15_000, 15_000, 15_000)],
];
const SPLIT_PLAN = plan(10, 60, 30, {
  downParts: [part({ amount: 10_000_000 }), part({ daysAfterSigning: 30 })],
  interimDays: ['2027-09-10', '2028-03-10'],
});
const finished = (due, ...rows) =>
  table([
    ['동호', '분양가', '계약금(10%)', '잔금(90%)'],
    ['^', '^', '계약 시', due],
    ['101-301', ...won(60_000, 6000, 54_000)],
    ...rows,
  ]);
const BALCONY = [
  '■ 발코니 확장',
  table([
    ['타입', '공급금액', '계약금(20%)', '잔금(80%)'],
    ['59', ...won(1500, 300, 1200)],
  ]),
];

for (const [name, blocks, expected] of [
  ['a flat first payment, after an option’s table', [...BALCONY, TITLE, table(SPLIT)], SPLIT_PLAN],
  [
    'a row of totals',
    [table([...SPLIT, ['합계', ...won(90_000, 2000, 7000, 27_000, 27_000, 27_000)]])],
    SPLIT_PLAN,
  ],
  [
    'a finished building',
    [finished('2027.06.30.(수)까지')],
    plan(10, 0, 90, { balanceDay: '2027-06-30' }),
  ],
  [
    'a balance counted from signing',
    [finished('계약일로부터 60일 이내')],
    plan(10, 0, 90, { balanceDaysAfterSigning: 60 }),
  ],
  ['a balance counted from moving in', [finished('입주개시 후 60일 이내')], plan(10, 0, 90)],
  ['an expected move-in day', [finished('입주시(2029.3.31 예정)')], plan(10, 0, 90)],
  [
    'an option’s row under the home’s',
    [finished('입주 시', ['발코니', ...won(2000, 400, 1600)])],
    plan(10, 0, 90),
  ],
  [
    'an option’s columns beside the home’s',
    [
      table([
        ['분양가', '계약금(20%)', '잔금(80%)', '발코니 확장', '계약금', '잔금'],
        won(50_000, 10_000, 40_000, 2000, 200, 1800),
      ]),
    ],
    plan(20, 0, 80),
  ],
  [
    'unequal instalments, two on one day, and a 계약금 in halves',
    [
      table([
        ['계약금(10%)', '<', '중도금(60%)', '<', '<', '잔금(30%)'],
        ['1차(5%)', '2차(5%)', '1~4차(40%)', '5차(10%)', '6차(10%)', '입주 시'],
        ['계약 시', '2027.05.26', '2027.06.10', '2027.12.10', '<', '^'],
        won(2000, 2000, 16_000, 4000, 4000, 12_000),
      ]),
    ],
    plan(10, 60, 30, {
      downParts: [part({ percent: 5 }), part({ percent: 5, day: '2027-05-26' })],
      interimDays: ['2027-06-10', '2027-12-10', '2027-12-10'],
      interimPercents: [40, 10, 10],
    }),
  ],
  [
    'thousands of won, with the fund’s loan in the balance',
    [
      '[단위 : 천원]',
      table([
        ['주택가격', '계약금', '1차 중도금', '잔금', '융자금'],
        ['^', '계약시', '(’28.01.14)', '입주시', '<'],
        ['400,000', '40,000', '80,000', '225,000', '55,000'],
        ['500,000', '50,000', '100,000', '295,000', '55,000'],
      ]),
    ],
    plan(10, 20, 70, { interimDays: ['2028-01-14'] }),
  ],
  [
    'a table with no amounts',
    [
      TITLE,
      table([
        ['구분', '계약금(10%)', '중도금(40%)', '<', '잔금(50%)'],
        ['납부일', '계약 시', '2027.09.10', '2028.03.10', '입주지정일'],
      ]),
    ],
    plan(10, 40, 50, { interimDays: ['2027-09-10', '2028-03-10'] }),
  ],
  [
    'payments as rows',
    [
      TITLE,
      table([
        ['구분', '비율', '납부일', '금액'],
        ['계약금', '20%', '계약 시', ...won(10_000)],
        ['잔금', '80%', '2027.06.30', ...won(40_000)],
      ]),
    ],
    plan(20, 0, 80, { balanceDay: '2027-06-30' }),
  ],
  [
    'a balance due by a sentence',
    [finished('입주 시'), '• 잔금납부기한(계약일로부터 45일) 안에 내셔야 합니다.'],
    plan(10, 0, 90, { balanceDaysAfterSigning: 45 }),
  ],
  [
    'a date wrapped inside its day',
    [finished('2027.06.3\n0')],
    plan(10, 0, 90, { balanceDay: '2027-06-30' }),
  ],
  ['a first row that lacks a rule', [table(SPLIT.with(3, SPLIT[3].with(3, '^')))], SPLIT_PLAN],
  ['an option alone', BALCONY, null],
  [
    'an option with no amounts',
    [
      '■ 발코니 확장 공급금액',
      table([
        ['계약금(10%)', '잔금(90%)'],
        ['계약 시', '입주 시'],
      ]),
    ],
    null,
  ],
  [
    'headers that the amounts contradict',
    [finished('입주 시', ['101-401', ...won(60_000, 1000, 59_000)])],
    null,
  ],
  ['two plans', [finished('2027.06.30'), '■ 2단지', finished('2027.07.30')], null],
  [
    'a flat 계약금, which is no one percentage',
    [table([['주택가격', '계약금', '잔금'], won(20_000, 1000, 19_000), won(23_000, 1000, 22_000)])],
    null,
  ],
  [
    'a part paid years after moving in',
    [table([['주택가격', '계약금', '입주잔금', '할부금'], won(20_000, 2000, 12_000, 6000)])],
    null,
  ],
]) {
  test(`payments: ${name}`, async () => assert.deepEqual(await paymentsIn(...blocks), expected));
}

test('a month after signing in February is not counted as 30 days', async () => {
  const { downParts } = await paymentsIn('■ 계약기간 : 2027.02.15.(월)', table(SPLIT));
  assert.equal(downParts[1].daysAfterSigning, 28);
});

for (const [sentence, hasLoan] of [
  ['본 아파트의 중도금 대출은 이자후불제 조건입니다.', true],
  ['중도금 대출은 “무이자” 조건으로 진행합니다.', true],
  ['중도금은 공급대금의 60% 안에서 사업주체가 융자를 알선할 예정입니다.', true],
  ['사업주체는 중도금 대출을 알선하지 않습니다.', false],
  ['본 오피스텔은 중도금 대출이 불가합니다.', false],
  ['중도금 대출은 이자후불제 조건이 아닙니다.', null],
  ['계약금을 미납한 경우 중도금 대출 알선이 불가합니다.', null],
  ['중도금 집단대출은 현재 미정입니다.', null],
]) {
  test(`an instalment loan is ${hasLoan}: ${sentence}`, async () => {
    assert.equal((await paymentsIn(table(SPLIT), `• ${sentence}`)).hasInterimLoan, hasLoan);
  });
}

test('any shares and prices are read back from the amounts', async () => {
  const prices = fc.array(fc.integer({ min: 100, max: 999 }), { minLength: 1, maxLength: 4 });
  const instalments = fc.array(fc.constantFrom(5, 10, 20), { maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(5, 10, 20),
      instalments,
      prices,
      async (down, shares, millions) => {
        const interim = shares.reduce((total, share) => total + share, 0);
        const days = shares.map((_, at) => `2028-0${at + 1}-10`);
        const all = [100, down, ...shares, 100 - down - interim];
        const rows = [
          ['분양가격', '계약금', ...shares.map((_, at) => `중도금 ${at + 1}차`), '잔금'],
          ['^', '계약 시', ...days, '입주 시'],
          ...millions.map((price) => won(...all.map((share) => price * share))),
        ];
        assert.deepEqual(
          await paymentsIn(table(rows)),
          plan(down, interim, all.at(-1), {
            interimDays: days,
            interimPercents: new Set(shares).size > 1 ? shares : [],
          }),
        );
      },
    ),
    { seed: 20270110, numRuns: 25 },
  );
});
