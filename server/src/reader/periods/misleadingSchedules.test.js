// Schedules of real announcements that once gave a wrong value or none, on invented pages.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { heading, table } from '../testing/inventedPdf.js';
import { described, findingsAmidProse as read, tabIn } from '../testing/reading.js';

const STAGES = ['구분', '특별공급', '당첨자발표', '서류접수', '계약체결'];
const DATES = [
  '일정',
  '27.04.06.(화)',
  '27.04.13.(화)',
  '27.04.15.(목)~\n04.17.(토)',
  '27.04.26.(월)~\n04.28.(수)',
];
const UNTIMED = [
  'application 2027-04-06',
  'winnerAnnounce 2027-04-13',
  'documents 2027-04-15~2027-04-17',
  'contract 2027-04-26~2027-04-28',
];
const across = (text) => [text, '<', '<', '<', '<'];

const periodsIn = async (...pages) => (await read(...pages)).periods.map(described);

const DESK = across('※ 인터넷을 쓰기 어려운 분은 견본주택 현장접수(10:00~14:00) 가능');

for (const [name, rows] of [
  ['the application desk’s hours', [STAGES, DATES, DESK]],
  ['a desk named in few words', [STAGES, DATES, across('견본주택 접수 10:00~14:00')]],
  ['hours that name nothing', [STAGES, DATES, across('10:00~14:00')]],
  ['opening hours above', [['운영시간', '10:00 ~ 18:00', '<', '<', '<'], STAGES, DATES]],
  ['opening hours below', [STAGES, DATES, across('※ 견본주택 운영시간 : 10:00~18:00')]],
  [
    'opening hours under two stages',
    [STAGES, DATES, ['장소', '청약홈', '<', '견본주택 운영시간 10:00~18:00', '<']],
  ],
]) {
  test(`${name} are not the contract’s or the documents’`, async () => {
    const periods = await periodsIn([heading('견본주택 안내'), table(rows)]);
    const isDesk = (period) => period.startsWith('application inPerson');
    assert.deepEqual(
      periods.filter((period) => !isDesk(period)),
      UNTIMED,
    );
  });
}

test('the desk’s hours do not cancel the contract’s own', async () => {
  const own = '■ 계약 기간 : 2027.04.26.(월) ~ 04.28.(수) 10:00~17:00';
  assert.deepEqual(await periodsIn([table([STAGES, DATES, DESK]), own]), [
    ...UNTIMED,
    'contract 2027-04-26~2027-04-28 10:00-17:00',
  ]);
});

test('a note under the schedule gives its hours to the stage that it names', async () => {
  assert.deepEqual(await periodsIn([table([STAGES, DATES, across('※ 계약 시간 : 10:00~16:00')])]), [
    ...UNTIMED,
    'contract 2027-04-26~2027-04-28 10:00-16:00',
  ]);
});

test('a desk’s hours on the line below a contract are not its hours', async () => {
  const lines = ['■ 계약 기간 : 2027.04.26.(월)', '※ 고령자는 견본주택 현장접수(10:00~14:00)'];
  assert.deepEqual(await periodsIn(lines), ['contract 2027-04-26']);
});

test('nor are a show house’s hours that are called so only after them', async () => {
  const lines = ['■ 계약 기간 : 2027.04.26.(월)', '- 견본주택 (10:00~18:00 운영)'];
  assert.deepEqual(await periodsIn(lines), ['contract 2027-04-26']);
});

test('instalments’ dates are no contract days', async () => {
  const prices = table([
    ['타입', '계약금(10%)', '<', '중도금(60%)', '<'],
    ['^', '계약체결시', '계약 후 30일 내', '1차(30%)', '2차(30%)'],
    ['^', '^', '^', '2027.09.10', '2028.03.10'],
    ['59', '1,000', '3,000', '12,000', '12,000'],
  ]);
  assert.deepEqual(await periodsIn([table([STAGES, DATES]), '■ 공급금액', prices]), UNTIMED);
});

test('a viewing day is no contract day, whatever it is called', async () => {
  for (const viewing of ['주택개방', '세대 둘러보기']) {
    const days = ['2027.04.23.(금)\n10:00~15:00', '2027.04.26.(월)\n10:00~16:00'];
    const page = [`■ ${viewing} 및 계약 등 주요일정`, table([[viewing, '계약체결'], days])];
    assert.deepEqual(await periodsIn(page), ['contract 2027-04-26 10:00-16:00']);
  }
});

test('a first-come contract counts only where the whole offer is first come', async () => {
  const contract = '- 계약 일시 : 2027.04.26.(월) 10:00~16:00';
  assert.deepEqual(await periodsIn([heading('나래마을 잔여세대 매각 (선착순)'), contract]), [
    'contract 2027-04-26 10:00-16:00',
  ]);
  assert.deepEqual(await periodsIn(['■ 잔여세대 선착순 계약', contract]), []);
});

test('documents online and in person are two periods, and the tab names both', async () => {
  const page = [
    '■ 온라인 서류제출 : 2027.04.14.(수) 10:00 ~ 04.15.(목) 16:00',
    '■ 방문 서류제출 : 2027.04.16.(금) ~ 04.17.(토) 10:00~16:00',
  ];
  assert.deepEqual(await periodsIn(page), [
    'documents online 2027-04-14~2027-04-15 10:00→16:00',
    'documents inPerson 2027-04-16~2027-04-17 10:00-16:00',
  ]);
  assert.deepEqual(await tabIn('documents', page), [
    '서류 제출 기간 (온라인) => 2027-04-14 10:00 ~ 2027-04-15 16:00',
    '서류 제출 기간 (현장) => 2027-04-16 ~ 2027-04-17, 10:00~16:00',
  ]);
});

test('hours among the instructions serve every day of applying, unless they are a desk’s', async () => {
  const schedule = table([
    ['구분', '특별공급', '1순위', '당첨자발표'],
    ['일정', '2027.04.06.(화)', '2027.04.07.(수)', '2027.04.13.(화)'],
  ]);
  const timed = async (title) =>
    (await periodsIn([schedule], [title, '- 청약신청 시간 : 09:00~17:30'])).filter((each) =>
      each.includes(':'),
    );
  assert.deepEqual(await timed('■ 청약신청 방법'), [
    'application 2027-04-06 09:00-17:30',
    'application 2027-04-07 09:00-17:30',
  ]);
  assert.deepEqual(await timed('■ 은행 창구 청약신청 방법'), []);
});

test('a contract may run from the day on which homes are chosen', async () => {
  const rows = [
    ['구분', '일시'],
    ['동호지정', '2027.04.22(목)~04.23(금)'],
    ['계약체결', '동호지정 이후 ~ 2027.04.26(월) 16:00\n* 기한 내 10:00~16:00 (주말 제외)'],
  ];
  const { periods } = await read([table(rows)]);
  assert.deepEqual(periods.map(described), ['contract 2027-04-22~2027-04-26 10:00-16:00']);
  assert.deepEqual(periods[0].closedOn, ['saturday', 'sunday']);
});

test('no 재당첨 제한 is read from prose, but not from who may apply', async () => {
  const rewinIn = async (sentence) => (await read([sentence])).rewin;
  assert.deepEqual(await rewinIn('■ 본 오피스텔은 재당첨 제한을 적용받지 않습니다.'), {
    years: 0,
    page: 1,
  });
  assert.deepEqual(
    await rewinIn('■ 금회 공급하는 주택은 계약 시에도 재당첨제한 등이 적용되지 않습니다.'),
    { years: 0, page: 1 },
  );
  assert.equal(
    await rewinIn('■ 본 아파트는 기당첨자도 재당첨 제한을 적용받지 않고 청약할 수 있습니다.'),
    null,
  );
});

test('the documents and the contract share one cell of hours', async () => {
  const rows = [
    ['구분', '일정', '시간'],
    ['서류제출', DATES[3], '10:00~16:00'],
    ['계약체결', DATES[4], '^'],
  ];
  assert.deepEqual(
    (await periodsIn([table(rows)])).slice(-2),
    UNTIMED.slice(-2).map((period) => `${period} 10:00-16:00`),
  );
});
