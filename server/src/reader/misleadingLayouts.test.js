// Layouts of real announcements that once gave a wrong value or none, on invented pages.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boxed, heading, table } from './testing/inventedPdf.js';
import { described, findingsIn } from './testing/reading.js';

const BODY = '이 공고문은 시험에 쓰려고 지어낸 것이며 실제로 공급하는 주택과는 관계가 없습니다.';
const RENTAL = '■ 임대보증금과 임대료는 임대차 계약을 맺을 때에 정합니다.';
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

const read = (...pages) =>
  findingsIn(pages.map((page, at) => (at ? [...page, BODY] : [BODY, ...page])));
const periodsIn = async (...pages) => (await read(...pages)).periods.map(described);
const tabIn = async (category, ...pages) =>
  (await read(...pages)).summaries
    .find((summary) => summary.category === category)
    ?.items.map(({ label, value }) => `${label} => ${value}`);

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

const PAPERS = ['구분', '필수', '해당서류'];

test('a row of documents that a page break cuts is one row', async () => {
  const pages = [
    ['■ 당첨자 제출서류', table([PAPERS, ['공통', '○', '신분증'], ['노부모부', '○', '가족관계']])],
    [
      table([
        ['양 특별공급', '○', '증명서'],
        ['^', '○', '주민등록표초본'],
      ]),
    ],
  ];
  assert.deepEqual(await tabIn('documents', ...pages), [
    '당첨자 제출서류 · 공통 => [필수] 신분증',
    '당첨자 제출서류 · 노부모부양 특별공급 => [필수] 가족관계증명서',
    '당첨자 제출서류 · 노부모부양 특별공급 => [필수] 주민등록표초본',
  ]);
});

test('a label that a page break cuts does not join the rows beside it', async () => {
  const pages = [
    ['■ 당첨자 제출서류', table([PAPERS, ['신혼부부', '○', '혼인관계증명서']])],
    [table([['특별공급', '○', '임신진단서']])],
  ];
  assert.deepEqual(await tabIn('documents', ...pages), [
    '당첨자 제출서류 · 신혼부부 특별공급 => [필수] 혼인관계증명서',
    '당첨자 제출서류 · 신혼부부 특별공급 => [필수] 임신진단서',
  ]);
});

test('a row of incomes that a page break cuts is one row', async () => {
  const pages = [
    [
      heading('신혼부부 특별공급'),
      table([
        ['소득구분', '비율', '3인 이하'],
        ['일반', '100% 초과', '7,000,001원~'],
      ]),
    ],
    [table([['공급', '140% 이하', '9,800,000원']])],
  ];
  assert.deepEqual(await tabIn('incomeAssets', ...pages), [
    '신혼부부 특별공급 · 월평균소득 · 일반공급 · 100% 초과 140% 이하 => 3인 이하: 7,000,001원~ 9,800,000원',
  ]);
});

test('a boxed title in the body’s size heads what follows it', async () => {
  const who = (text) =>
    table(
      [
        ['구분', '내용'],
        ['대상자', text],
      ],
      { widths: [1, 5] },
    );
  const page = [
    heading('4. 특별공급'),
    ...[boxed('신혼부부 특별공급 : 9세대'), who('공고일 현재 혼인한 지 7년이 지나지 않은 분')],
    ...[boxed('생애최초 특별공급 : 7세대'), who('공고일 현재 집을 가진 적이 한 번도 없는 분')],
    ...[boxed('5'), boxed('일반공급'), who('공고일 현재 나래시에 사는 19세 이상인 분')],
  ];
  assert.deepEqual(await tabIn('specialEligibility', page), [
    '신혼부부 특별공급 : 9세대 => 공고일 현재 혼인한 지 7년이 지나지 않은 분',
    '생애최초 특별공급 : 7세대 => 공고일 현재 집을 가진 적이 한 번도 없는 분',
  ]);
});

test('a list whose title only excuses visitors is kept, and one for visitors is not', async () => {
  const list = table([PAPERS, ['공통', '○', '신분증']]);
  assert.deepEqual(await tabIn('documents', ['■ 제출서류(방문 접수자는 생략)', list]), [
    '제출서류(방문 접수자는 생략) · 공통 => [필수] 신분증',
  ]);
  assert.equal(await tabIn('documents', ['■ 제출서류(방문 접수 시)', list]), undefined);
});

test('rows marked 해당시 in a second table keep their condition', async () => {
  const page = [
    '■ 제출서류',
    table([
      ['제출서류', '<', '발급처'],
      ['공통', '주민등록표등본', '주민센터'],
    ]),
    table([
      ['해당시', '재학증명서', '학교'],
      ['^', '수급자 증명서', '주민센터'],
    ]),
  ];
  assert.deepEqual(await tabIn('documents', page), [
    '제출서류 => [공통] 주민등록표등본\n[해당시] 재학증명서 / 수급자 증명서',
  ]);
});

test('a count of children is not called a household’s size', async () => {
  const rows = [
    ['가구원수', '출산자녀수', '총자산가액'],
    ['2인 이상', '0인', '300,000,000원'],
    ['^', '1인', '330,000,000원'],
  ];
  assert.deepEqual(await tabIn('incomeAssets', [RENTAL, heading('자산 기준'), table(rows)]), [
    '2인 이상 · 총자산가액 => 출산자녀수 0인: 300,000,000원\n출산자녀수 1인: 330,000,000원',
  ]);
});

test('an order by savings is no lottery, though ties are drawn', async () => {
  const order = table([
    ['순차', '기준'],
    ['1', '납입횟수가 많은 분'],
  ]);
  const tie = '• 같은 순차에서 경쟁하면 추첨으로 당첨자를 선정합니다.';
  assert.deepEqual((await read([RENTAL, order, tie])).scoreTables, []);
});

test('a remark in a score table is no criterion', async () => {
  const rows = [
    ['평가항목', '평가요소', '배점'],
    ['① 부모 무주택', '부모가 무주택자', '2점'],
    ['비고 : 부모의 서명이 필요함', '<', '^'],
    ['② 장애 여부', '등록 장애인', '1점'],
  ];
  const [{ criteria }] = (await read([RENTAL, '■ 배점 기준', table(rows)])).scoreTables;
  assert.deepEqual(
    criteria.map(({ label }) => label),
    ['부모 무주택', '장애 여부'],
  );
});
