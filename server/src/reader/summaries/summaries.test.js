import assert from 'node:assert/strict';
import { test } from 'node:test';
import { heading, table } from '../testing/inventedPdf.js';
import { findingsIn } from '../testing/reading.js';

const RENTAL =
  '이 공고는 임대차 계약과 임대조건, 입주자를 뽑는 방법을 안내하는 입주자 모집공고입니다.';
const SALE = '이 공고는 공급금액과 중도금, 입주자를 뽑는 방법을 안내하는 입주자 모집공고입니다.';

async function tab(category, ...blocks) {
  const { summaries } = await findingsIn([blocks]);
  const items = summaries.find((each) => each.category === category)?.items ?? [];
  assert.ok(items.every(({ page }) => page === 1));
  return items.map(({ label, value }) => [label, value]);
}

test('income limits are listed by household size, whichever way the table runs', async () => {
  const down = [
    ['가구원수', '월평균소득 70%'],
    ['1인', '2,600,000'],
    ['2인', '3,900,000'],
  ];
  const across = down[0].map((_, column) => down.map((row) => row[column]));
  for (const rows of [down, across]) {
    assert.deepEqual(await tab('incomeAssets', RENTAL, '■ 소득 기준', table(rows)), [
      ['월평균소득 70%', '1인: 2,600,000원\n2인: 3,900,000원'],
    ]);
  }
});

test('a limit keeps its exception and its group, and a renewal’s limit is left out', async () => {
  const items = await tab(
    'incomeAssets',
    RENTAL,
    heading('3-1. 청년 계층'),
    '① 월평균소득의 100% 이하일 것',
    '※ 단, 1인 가구는 120% 이하일 것',
    '② 총자산가액이 25,000만원 이하일 것',
    heading('8. 갱신계약 자격'),
    '① 월평균소득의 150% 이하일 것',
  );
  assert.deepEqual(items, [
    ['청년 계층 · 소득 기준', '월평균소득의 100% 이하일 것\n※ 단, 1인 가구는 120% 이하일 것'],
    ['청년 계층 · 자산 기준', '총자산가액이 25,000만원 이하일 것'],
  ]);
});

test('rents are in won, without instalments or converted amounts', async () => {
  const rows = [
    ['단지명', '전용(㎡)', '임대보증금(천원)', '<', '월임대료(원)', '최대전환시'],
    ['^', '^', '계', '계약금', '^', '보증금(천원)'],
    ['가람', '36', '12,000', '600', '150,000', '20,000'],
    ['^', '46', '20,000', '1,000', '210,000', '31,000'],
  ];
  assert.deepEqual(await tab('rent', RENTAL, '■ 임대기간 : 2년', table(rows)), [
    ['임대기간', '2년'],
    [
      '가람',
      '36㎡: 보증금 12,000,000원, 월 임대료 150,000원\n46㎡: 보증금 20,000,000원, 월 임대료 210,000원',
    ],
  ]);
});

test('an amount whose unit is not printed is not guessed', async () => {
  assert.deepEqual(
    await tab(
      'rent',
      RENTAL,
      table([
        ['단지명', '임대보증금'],
        ['가람', '12,000'],
      ]),
    ),
    [],
  );
});

const PRICED = ['공급형별', '임대보증금', '월임대료'];
const CHEAP = '보증금 2,500,000원, 월 임대료 50,000원';
const DEAR = '보증금 9,000,000원, 월 임대료 90,000원';

for (const [name, caption, rows, lines] of [
  [
    'for groups side by side',
    '(단위 : 원)',
    [
      ['주택형', '가군', '<', '나군', '<'],
      ['^', '보증금', '임대료', '보증금', '임대료'],
      ['26A', '2,500,000', '50,000', '9,000,000', '90,000'],
    ],
    [`26A 가군: ${CHEAP}\n26A 나군: ${DEAR}`],
  ],
  [
    'for income bands',
    '(단위 : 원)',
    [
      ['구간', ...PRICED],
      ['1구간', '26A', '2,500,000', '50,000'],
      ['2구간', '^', '9,000,000', '90,000'],
    ],
    [`1구간 26A: ${CHEAP}\n2구간 26A: ${DEAR}`],
  ],
  [
    'are left out when rows cannot be told apart',
    '(단위 : 원)',
    [
      ['향', ...PRICED],
      ['북', '26A', '2,500,000', '50,000'],
      ['남', '^', '9,000,000', '90,000'],
    ],
    [],
  ],
  ['are left out under two units', '(단위 : 천원, 원)', [PRICED, ['26A', '25,000', '152,000']], []],
  [
    'are left out when one is too small for won',
    '공급 대상',
    [PRICED, ['59A', '1,250,000', '850']],
    [],
  ],
]) {
  test(`rents ${name}`, async () => {
    const items = await tab('rent', RENTAL, caption, table(rows));
    assert.deepEqual(
      items.map(([, value]) => value),
      lines,
    );
  });
}

test('an asset limit is read from a bare amount, and never filed under income', async () => {
  const items = await tab(
    'incomeAssets',
    RENTAL,
    '■ 신청자격',
    '- 월평균소득의 100% 이하일 것',
    '- 본인의 자산이 기준을 충족할 것',
    '(총자산 25,000만원 이하)',
    table([['자동차', '45,420천원 이하']]),
  );
  assert.deepEqual(items, [
    ['소득 기준', '월평균소득의 100% 이하일 것'],
    ['자산 기준', '(총자산 25,000만원 이하)'],
    ['자동차', '45,420천원 이하'],
  ]);
});

test('a document that only some hand in does not read as everyone’s', async () => {
  const rows = [
    ['서류명', '비고'],
    ['주민등록표등본', '전부 표기'],
    ['임신진단서', '해당자만 제출'],
    ['외국인등록증', '배우자가 외국인인 경우'],
  ];
  assert.deepEqual(await tab('documents', RENTAL, '■ 제출서류', table(rows)), [
    ['제출서류', '주민등록표등본\n임신진단서 (해당자만)\n외국인등록증 (조건은 공고문 참고)'],
  ]);
});

test('a special supply’s conditions come from its own row', async () => {
  const rows = [
    ['대상자', '■ 혼인한 지 7년이 지나지 않은 무주택 세대\n※ 혼인일은 신고일로 봅니다.'],
    ['선정방법', '■ 순위, 추첨'],
  ];
  const section = heading('4-3. 신혼부부 특별공급 (「규칙」 제41조) : 20세대');
  assert.deepEqual(
    await tab('specialEligibility', SALE, section, table(rows, { widths: [1, 4] })),
    [['신혼부부 특별공급', '혼인한 지 7년이 지나지 않은 무주택 세대']],
  );
});

test('a wrapped condition is joined, and a word that the line broke is made whole', async () => {
  const long =
    '② 입주할 때까지 주택청약종합저축에 가입한 사실을 신청한 사람 스스로 서류를 내어 증명할 수 있는 무주택세대';
  const items = await tab(
    'specialEligibility',
    RENTAL,
    '■ 신청자격',
    '공고일 현재 무주택세대구성원으로서 아래의 요건을 갖춘 사람',
    '① 만 19세 이상일 것',
    '※ 나이는 공고일에 셉니다.',
    long,
    '구성원일 것',
  );
  assert.deepEqual(items, [
    [
      '신청자격',
      `공고일 현재 무주택세대구성원으로서 아래의 요건을 갖춘 사람\n① 만 19세 이상일 것\n${long}구성원일 것`,
    ],
  ]);
});

test('documents are listed under who must bring them, after their period', async () => {
  const rows = [
    ['필수', '추가(해당자)', '해당서류', '발급기준'],
    ['○', '', '주민등록표등본', '본인'],
    ['', '○', '임신진단서', '배우자'],
    ['○', '', '신분증\n※ 사본 불가', '본인'],
  ];
  const items = await tab(
    'documents',
    SALE,
    '■ 서류제출 기간 : 2027.03.25(목)~03.26(금) 10:00~16:00',
    '■ 당첨자 구비서류',
    table(rows),
    '■ 계약 시 구비서류',
    table(rows),
  );
  assert.deepEqual(items, [
    ['서류 제출 기간', '2027-03-25 ~ 2027-03-26, 10:00~16:00'],
    ['당첨자 구비서류', '[필수] 주민등록표등본 / 신분증\n[추가(해당자)] 임신진단서 (배우자)'],
  ]);
});
