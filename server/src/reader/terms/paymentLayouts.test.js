// The forms that payment tables and loan terms take, each plan on one line.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { table } from '../testing/inventedPdf.js';
import { findingsInSale } from '../testing/reading.js';

const TITLE = '■ 공급금액 및 납부일정';
const won = (...amounts) => amounts.map((each) => (each * 10_000).toLocaleString('en-US'));

const dueOn = (day, days) => day ?? (days && `+${days}`);

function described(plan) {
  if (!plan) return null;
  const parts = plan.downParts.map(({ percent, amount, day, daysAfterSigning }) =>
    [amount ?? (percent ? `${percent}%` : '?'), dueOn(day, daysAfterSigning)]
      .filter(Boolean)
      .join(' '),
  );
  return [
    `${plan.downPercent}/${plan.interimPercent}/${plan.balancePercent}`,
    parts.length > 0 && `(${parts.join(', ')})`,
    ...plan.interimDays,
    dueOn(plan.balanceDay, plan.balanceDaysAfterSigning),
  ]
    .filter(Boolean)
    .join(' ');
}

const HOMES = [
  ['59', ...won(40_000, 1000, 3000, 12_000, 12_000, 12_000)],
  ['84', ...won(50_000, 1000, 4000, 15_000, 15_000, 15_000)],
];
/** A price list whose headers are as usual, but for those given. */
const priceList = ({
  kinds = ['계약금(10%)', '<', '중도금(60%)', '<', '잔금(30%)'],
  second = '계약 후\n30일 이내',
  days = ['2027.09.10', '2028.03.10'],
  homes = HOMES,
}) =>
  table([
    ['타입', '공급금액', ...kinds],
    ['^', '^', '1차', '2차', '1차(30%)', '2차(30%)', '입주지정일'],
    ['^', '^', '계약 시', second, ...days, '^'],
    ...homes,
  ]);
const DAYS = '2027-09-10 2028-03-10';
const USUAL = `10/60/30 (10000000, ? +30) ${DAYS}`;
const finished = (due, kinds = ['계약금(10%)', '잔금(90%)']) =>
  table([
    ['동호', '분양가', ...kinds],
    ['^', '^', '계약 시', due],
    ['101-301', ...won(60_000, 6000, 54_000)],
  ]);

for (const [name, expected, ...blocks] of [
  ['dates with hyphens', USUAL, priceList({ days: ['2027-09-10', '2028-03-10'] })],
  ['dates in words', USUAL, priceList({ days: ['2027년\n9월 10일', '2028년\n3월 10일'] })],
  ['dates wrapped after the year', USUAL, priceList({ days: ['2027.\n09.10.', '2028.\n03.10.'] })],
  ['dates with slashes', USUAL, priceList({ days: ['27/09/10', '28/03/10'] })],
  ['short dates with hyphens', USUAL, priceList({ days: ['27-09-10', '28-03-10'] })],
  ['months alone', '10/60/30 (10000000, ? +30)', priceList({ days: ['2027.09', '2028.03'] })],
  ['a second part a month on', USUAL, priceList({ second: '계약 1개월 후' })],
  ['a second part by D+', USUAL, priceList({ second: '계약일+30일' })],
  ['a second part by its days alone', USUAL, priceList({ second: '(30일)' })],
  [
    'a second part in weeks',
    USUAL.replace('+30', '+14'),
    priceList({ second: '계약 후\n2주 이내' }),
  ],
  [
    'a second part with a day and a length',
    USUAL.replace('+30', '2027-05-26'),
    priceList({ second: '1개월 이내\n(2027.05.26)' }),
  ],
  [
    'headers with a mark before them',
    USUAL,
    priceList({ kinds: ['① 계약금(10%)', '<', '② 중도금(60%)', '<', '③ 잔금(30%)'] }),
  ],
  [
    'shares before their names',
    USUAL,
    priceList({ kinds: ['10% 계약금', '<', '60% 중도금', '<', '30% 잔금'] }),
  ],
  [
    'a loan named in the header',
    USUAL,
    priceList({ kinds: ['계약금(10%)', '<', '중도금(60%, 대출 40%)', '<', '잔금(30%)'] }),
  ],
  [
    'a full-width percent sign',
    USUAL,
    priceList({ kinds: ['계약금(10％)', '<', '중도금(60％)', '<', '잔금(30％)'] }),
  ],
  [
    'a first part that differs by home',
    `10/60/30 (?, ? +30) ${DAYS}`,
    priceList({ homes: [HOMES[0], ['84', ...won(50_000, 2000, 3000, 15_000, 15_000, 15_000)]] }),
  ],
  [
    'a first part of five million won',
    USUAL.replace('10000000', '5000000'),
    priceList({
      homes: [
        ['59', ...won(40_000, 500, 3500, 12_000, 12_000, 12_000)],
        ['84', ...won(50_000, 500, 4500, 15_000, 15_000, 15_000)],
      ],
    }),
  ],
  [
    'a flat first part in one merged cell',
    USUAL,
    priceList({ homes: [HOMES[0], HOMES[1].with(2, '^')] }),
  ],
  [
    'amounts with a currency sign',
    USUAL,
    priceList({ homes: HOMES.map(([type, ...row]) => [type, ...row.map((each) => `₩${each}`)]) }),
  ],
  [
    'amounts in ten thousands, some without a comma',
    USUAL.replace('10000000', '5000000'),
    '(단위 : 만원)',
    priceList({
      homes: [
        ['59', '40,000', '500', '3,500', '12,000', '12,000', '12,000'],
        ['84', '50,000', '500', '4,500', '15,000', '15,000', '15,000'],
      ],
    }),
  ],
  [
    'parts rounded down to a hundred thousand won',
    `10/60/30 ${DAYS}`,
    table([
      ['타입', '공급금액', '계약금(10%)', '중도금(60%)', '<', '잔금(30%)'],
      ['^', '^', '계약 시', '2027.09.10', '2028.03.10', '입주 시'],
      ['24', ...won(12_399, 1230, 3710, 3710, 3749)],
      ['29', ...won(14_599, 1450, 4370, 4370, 4409)],
    ]),
  ],
  [
    'a 계약금 named in each of its columns',
    `10/60/30 (5%, 5% +30) ${DAYS}`,
    table([
      [
        '공급금액',
        '1차 계약금\n(5%)',
        '2차 계약금\n(5%)',
        '1차 중도금\n(30%)',
        '2차 중도금\n(30%)',
        '잔금\n(30%)',
      ],
      ['^', '계약 시', '30일 이내', '2027.09.10', '2028.03.10', '입주 시'],
      won(40_000, 2000, 2000, 12_000, 12_000, 12_000),
    ]),
  ],
  [
    'an officetel’s tax beside its price',
    `10/60/30 ${DAYS}`,
    table([
      ['분양금액', '<', '<', '<', '계약금', '중도금', '<', '잔금'],
      ['대지비', '건축비', '부가세', '계', '10%', '30%', '30%', '30%'],
      ['^', '^', '^', '^', '계약 시', '2027.09.10', '2028.03.10', '입주 시'],
      won(8000, 20_000, 2000, 30_000, 3000, 9000, 9000, 9000),
    ]),
  ],
  [
    'a column that sums the instalments',
    `10/60/30 ${DAYS}`,
    table([
      ['공급금액', '계약금(10%)', '중도금(60%)', '<', '<', '잔금(30%)'],
      ['^', '계약 시', '2027.09.10', '2028.03.10', '소계', '입주 시'],
      won(40_000, 4000, 12_000, 12_000, 24_000, 12_000),
    ]),
  ],
  [
    'an empty column of instalments',
    '10/0/90',
    table([
      ['공급금액', '계약금(10%)', '중도금', '잔금(90%)'],
      ['^', '계약 시', '없음', '입주 시'],
      [...won(40_000, 4000), '-', ...won(36_000)],
    ]),
  ],
  [
    'due days in a row below the amounts',
    `10/60/30 ${DAYS}`,
    table([
      ['구분', '공급금액', '계약금(10%)', '중도금 1차(30%)', '중도금 2차(30%)', '잔금(30%)'],
      ['84', ...won(40_000, 4000, 12_000, 12_000, 12_000)],
      ['납부일', '', '계약 시', '2027.09.10', '2028.03.10', '입주 시'],
    ]),
  ],
  [
    'shares in a row of their own, with no amounts',
    `10/60/30 ${DAYS}`,
    '■ 분양대금 납부일정',
    table([
      ['구분', '계약금', '중도금', '<', '잔금'],
      ['비율', '10%', '30%', '30%', '30%'],
      ['납부일', '계약 시', '2027.09.10', '2028.03.10', '입주 시'],
    ]),
  ],
  [
    'due days in a table of their own',
    `10/60/30 ${DAYS}`,
    table([
      ['공급금액', '계약금(10%)', '중도금(60%)', '잔금(30%)'],
      won(40_000, 4000, 24_000, 12_000),
    ]),
    '■ 분양대금 납부일정',
    table([
      ['구분', '계약금(10%)', '중도금 1차(30%)', '중도금 2차(30%)', '잔금(30%)'],
      ['납부일', '계약 시', '2027.09.10', '2028.03.10', '입주 시'],
    ]),
  ],
  [
    'a flat first part in the header, with no amounts',
    USUAL,
    TITLE,
    table([
      ['계약금(10%)', '<', '중도금(60%)', '<', '잔금(30%)'],
      ['1차(1,000만원)', '2차(나머지)', '1차', '2차', '입주 시'],
      ['계약 시', '30일 이내', '2027.09.10', '2028.03.10', '^'],
    ]),
  ],
  ['a balance within a period', '10/0/90 2027-06-30', finished('2027.05.01 ~ 2027.06.30')],
  ['a balance in two months', '10/0/90 +60', finished('계약 후 2개월 이내')],
  ['a balance on a set move-in day', '10/0/90 2027-06-30', finished('입주지정일(2027.06.30)')],
  ['a balance from a day on', '10/0/90', finished('입주 시(2027.06.30 이후)')],
  ['a balance counted from approval', '10/0/90', finished('사용승인 후 60일 이내')],
  ['a balance called 입주금', '10/0/90', finished('입주 시', ['계약금(10%)', '입주금(90%)'])],
  [
    'a price with the balcony in it',
    '10/0/90',
    table([
      ['동호', '공급금액', '<', '<', '계약금(10%)', '잔금(90%)'],
      ['^', '분양가', '발코니 확장', '합계', '계약 시', '입주 시'],
      ['101-301', ...won(58_000, 2000, 60_000, 6000, 54_000)],
    ]),
  ],
  [
    'a balance by a day or on moving in',
    '10/0/90 2027-06-30',
    finished('입주 시\n(2027.06.30까지)'),
  ],
  ['a balance by a day in words', '10/0/90 2027-06-30', finished('(2027년 6월 30일)')],
  ['a balance by a day without its year', '10/0/90', finished('입주 시(6월 30일)')],
  [
    'a balance within the move-in period',
    '10/0/90 +90',
    finished('입주지정기간\n(계약일로부터 90일 이내)'),
  ],
  ['a balance in an expected month', '10/0/90', finished('입주지정일\n(2029년 3월 예정)')],
  ['a second part within a month, in short', USUAL, priceList({ second: '1개월內' })],
  ['a second part after signing the contract', USUAL, priceList({ second: '계약체결 후\n30일' })],
  [
    'dates with apostrophes and weekdays',
    USUAL,
    priceList({ days: ['’27.09.10(금)', '’28.03.10(금)'] }),
  ],
  ['dates with spaces', USUAL, priceList({ days: ['2027. 9. 10.', '2028. 3. 10.'] })],
  [
    'a count of homes beside the prices',
    '10/0/90',
    table([
      ['타입', '세대수', '공급금액', '계약금(10%)', '잔금(90%)'],
      ['84', '120', ...won(60_000, 6000, 54_000)],
    ]),
  ],
  [
    'instalments numbered under one header, with ordinals alone',
    `5/60/35 ${DAYS}`,
    table([
      ['동', '공급금액', '계약금\n(5%)', '중도금(60%)', '<', '잔금\n(35%)'],
      ['^', '^', '^', '1회', '2회', '^'],
      ['^', '^', '계약 시', '2027.09.10', '2028.03.10', '입주 시'],
      ['101', ...won(40_000, 2000, 12_000, 12_000, 14_000)],
    ]),
  ],
  [
    'all under one header of payments',
    `10/60/30 ${DAYS}`,
    table([
      ['공급금액', '분양대금 납부일정', '<', '<', '<'],
      ['^', '계약금(10%)', '중도금(60%)', '<', '잔금(30%)'],
      ['^', '계약 시', '1차(2027.09.10)', '2차(2028.03.10)', '입주 시'],
      won(40_000, 4000, 12_000, 12_000, 12_000),
    ]),
  ],
  [
    'a 계약금 in three parts',
    '10/0/90 (10000000, ? +30, ? +60)',
    table([
      ['공급금액', '계약금(10%)', '<', '<', '잔금(90%)'],
      ['^', '계약 시', '30일 이내', '60일 이내', '입주 시'],
      won(40_000, 1000, 1000, 2000, 36_000),
      won(50_000, 1000, 1500, 2500, 45_000),
    ]),
  ],
  [
    'a 계약금 whose first part is its whole for cheap homes',
    USUAL,
    priceList({ homes: [...HOMES, ['24', ...won(10_000, 1000), '-', ...won(3000, 3000, 3000)]] }),
  ],
  [
    'a price and an option, each in its own table with one plan',
    '10/0/90 +60',
    finished('계약 후 60일 이내'),
    '■ 발코니 확장 및 추가 선택품목',
    table([
      ['동호', '금액', '계약금(10%)', '잔금(90%)'],
      ['101-301', ...won(6000, 600, 5400)],
    ]),
  ],
  [
    'a balance in two parts',
    null,
    table([
      ['공급금액', '계약금(10%)', '1차 잔금(40%)', '2차 잔금(50%)'],
      ['^', '계약 시', '2027.06.30', '2027.09.30'],
      won(60_000, 6000, 24_000, 30_000),
    ]),
  ],
  [
    'a balance by the end of a period',
    '10/0/90 2027-06-30',
    finished('입주지정기간 만료일\n(2027.06.30)'),
  ],
  ['a balance on a day that may change', '10/0/90 2027-06-30', finished('2027.06.30.(수) 이내')],
  ['a balance three months on', '10/0/90 +90', finished('계약일부터 3개월 이내')],
  [
    'a second part by a date in brackets',
    USUAL.replace('+30', '2027-05-26'),
    priceList({ second: '(27.05.26)' }),
  ],
  ['a second part left undated', null, priceList({ second: '별도 안내' })],
  [
    'headers without shares',
    USUAL,
    priceList({ kinds: ['계 약 금', '<', '중 도 금', '<', '잔 금'] }),
  ],
  [
    'a first instalment that is already due',
    '10/60/30 (10000000, ? +30)',
    priceList({ days: ['계약 시', '2028.03.10'] }),
  ],
  [
    'a town for newlyweds, in thousands',
    '10/20/70 2028-01-14 2028-09-14',
    '[단위 : 천원]',
    table([
      ['타입', '주택가격', '계약금 10%', '중도금 1차 10%', '중도금 2차 10%', '잔금'],
      ['^', '^', '계약 시', '’28.01.14', '’28.09.14', '입주 시'],
      ['55A', '412,340', '41,234', '41,234', '41,234', '288,638'],
    ]),
  ],
  ['a sentence', '10/60/30', '■ 분양대금은 계약금 10%, 중도금 60%, 잔금 30%의 순서로 납부합니다.'],
  [
    'a sentence with due days',
    '10/0/90 +60',
    '○ 대금 납부조건 : 계약금 10%(계약 시), 잔금 90%(계약일로부터 60일 이내)',
  ],
  ['a sentence with a dated balance', null, '■ 분양대금 : 계약금 10%, 잔금 90%(2027.08.20.)'],
  [
    'a unit above a note',
    '10/0/90',
    TITLE,
    '[단위 : 천원]',
    '※ 취득세 별도',
    table([
      ['타입', '분양가', '계약금(10%)', '잔금(90%)'],
      ['59', '400,000', '40,000', '360,000'],
    ]),
  ],
  ['a sentence with brackets', '10/0/90', '■ 공급금액 납부조건 : 계약금(10%), 잔금(90%)'],
  [
    'the law’s limits',
    null,
    '■ 분양대금은 계약금 20%, 중도금 60%, 잔금 20%의 범위 안에서 받을 수 있습니다.',
  ],
  ['an option’s sentence', null, '■ 발코니 확장 공급금액은 계약금 10%, 잔금 90%로 납부합니다.'],
  [
    'a private rental’s deposit',
    `10/60/30 ${DAYS}`,
    '■ 이 민간임대주택의 임대차 계약은 임대보증금과 임대료 등 임대조건을 따릅니다.',
    '■ 임대보증금 및 임대료',
    table([
      ['타입', '임대보증금', '계약금(10%)', '중도금(60%)', '<', '잔금(30%)', '월 임대료'],
      ['^', '^', '계약 시', '2027.09.10', '2028.03.10', '입주 시', '^'],
      ['59', ...won(20_000, 2000, 6000, 6000, 6000, 30)],
    ]),
  ],
]) {
  test(`payments: ${name}`, async () =>
    assert.equal(described((await findingsInSale(...blocks)).terms.payments), expected));
}

for (const [hasLoan, ...sentences] of [
  [true, '본 아파트는 중도금 대출 시 “중도금 무이자” 혜택을 제공합니다.'],
  [true, '중도금 대출 조건 : 이자후불제'],
  [true, '이 단지는 중도금 전액 무이자 대출 조건으로 공급합니다.'],
  [true, '중도금 대출은 분양가의 40% 이내에서 알선할 예정입니다.'],
  [true, '계약자는 시행사가 알선한 금융기관에서 중도금 대출을 받을 수 있습니다.'],
  [true, '중도금 대출이자는 입주 전까지 사업주체가 부담합니다.'],
  [false, '이 단지는 중도금 집단대출이 제공되지 않으므로 자금을 직접 마련하여야 합니다.'],
  [true, '본 아파트의 중도금 대출은 무이자이며 총 공급금액의 60% 이내입니다.'],
  [true, '중도금 대출은 사업주체가 지정한 금융기관을 통해 공급금액의 60% 범위 내에서 가능합니다.'],
  [true, '사업주체는 계약자의 편의를 위해 중도금 대출 금융기관을 알선할 예정입니다.'],
  [true, '중도금 대출 알선은 총 공급대금의 50% 범위 내에서 시행할 예정입니다.'],
  [true, '본 주택은 중도금 집단대출을 시행할 예정입니다.'],
  [true, '본 아파트의 중도금 대출은 이자후불제 조건이며 발코니 확장비는 대출에서 제외됩니다.'],
  [
    true,
    '중도금 대출은 이자후불제 조건입니다.',
    '중도금 대출 세부 조건은 미정이며 추후 안내합니다.',
  ],
  [
    true,
    '중도금 대출은 무이자 조건입니다.',
    '6회차 중도금은 중도금 대출 알선이 불가하며 직접 납부하여야 합니다.',
  ],
  [false, '본 아파트는 중도금 대출 알선이 없으며 계약자가 직접 납부하여야 합니다.'],
  [false, '사업주체는 중도금 대출을 알선하지 아니합니다.'],
  [false, '본 주택은 사업주체의 중도금 대출 알선 계획이 없습니다.'],
  [false, '본 아파트는 분양가격이 높아 중도금 대출이 불가하므로 자력으로 납부하여야 합니다.'],
  [true, '본 아파트는 중도금 대출 이자후불제를 시행합니다.'],
  [true, '본 오피스텔의 중도금 대출은 분양대금의 50% 범위 내에서 무이자 융자를 알선할 예정입니다.'],
  [
    true,
    '중도금 대출을 원하는 계약자는 사업주체가 지정하는 대출취급기관과 대출약정을 체결하여야 합니다.',
  ],
  [true, '중도금 대출이자는 입주지정기간 개시일 전일까지 사업주체가 대납합니다.'],
  [false, '본 사업은 중도금 대출을 지원하지 않으므로 자금계획을 세우시기 바랍니다.'],
  [null, '중도금 대출은 관련 법령에 따라 제한될 수 있으며 별도 안내를 실시할 예정입니다.'],
  [null, '중도금 대출을 받은 세대는 입주 전 상환 안내를 실시합니다.'],
  [null, '본 주택은 보증서 발급이 거절되면 중도금 대출이 불가합니다.'],
  [null, '중도금을 선납하여도 무이자로 처리되며 할인은 없습니다.'],
  [null, '발코니 확장비의 중도금은 무이자 조건으로 대출합니다.'],
  [true, '본 아파트는 중도금 60% 전액 무이자 조건입니다.'],
  [true, '중도금 대출은 유이자 조건이며 사업주체가 금융기관을 알선합니다.'],
  [true, '사업주체는 중도금 중 40%에 대하여 대출을 알선할 예정입니다.'],
  [false, '금회 공급 세대는 중도금 대출이 불가하오니 유의하시기 바랍니다.'],
  [null, '중도금 대출이 불가한 계약자는 납부일정에 따라 직접 납부하여야 합니다.'],
  [null, '사업주체는 중도금 대출 알선 가능 여부를 보장하지 않습니다.'],
  [null, '사업주체의 중도금 대출 알선은 의무사항이 아닙니다.'],
  [null, '정부 정책에 따라 중도금 대출 알선이 불가할 수 있습니다.'],
  [null, '다주택자는 중도금 대출 알선이 불가합니다.'],
  [null, '중도금 대출 알선 여부는 추후 결정하여 안내할 예정입니다.'],
  [null, '중도금 무이자 조건은 적용하지 않습니다.'],
]) {
  test(`an instalment loan is ${hasLoan}: ${sentences.join(' ')}`, async () => {
    const { terms } = await findingsInSale(priceList({}), ...sentences.map((text) => `• ${text}`));
    assert.equal(terms.payments.hasInterimLoan, hasLoan);
  });
}
