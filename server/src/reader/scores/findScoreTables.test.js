import assert from 'node:assert/strict';
import { test } from 'node:test';
import { heading, table } from '../testing/inventedPdf.js';
import { findingsIn } from '../testing/reading.js';

const RENTAL =
  '이 공고는 임대차 계약과 임대조건, 입주자를 뽑는 방법을 안내하는 입주자 모집공고입니다.';

async function tablesIn(first, ...pages) {
  const { scoreTables } = await findingsIn([[RENTAL, ...first], ...pages]);
  return scoreTables.map(({ title, lottery, criteria }) => [
    lottery ? `${title} (lottery)` : title,
    ...criteria.map(
      ({ label, options }) =>
        `${label}: ${options.map((each) => `${each.label}=${each.points}`).join(', ')}`,
    ),
  ]);
}

const HEADER = ['평가항목', '평가요소', '배점'];
const STAY = ['① 거주기간\n* 1순위에만 적용', '가. 5년 이상\n나. 5년 미만', '3점\n1점'];
const CHILDREN = ['② 자녀의 수', '2명 이상', '2점'];
const READ = ['거주기간 (1순위에만 적용): 5년 이상=3, 5년 미만=1', '자녀의 수: 2명 이상=2'];

test('reads points in a column of their own', async () => {
  assert.deepEqual(await tablesIn(['■ 가점 기준', table([HEADER, STAY, CHILDREN])]), [
    ['가점 기준', ...READ],
  ]);
});

test('reads options in ruled rows under one criterion', async () => {
  const rows = [HEADER, ['나이', '50세 이상', '3'], ['^', '40세 이상', '2'], ['합계', '<', '3']];
  assert.deepEqual(await tablesIn([table(rows)]), [
    ['배점 기준', '나이: 50세 이상=3, 40세 이상=2'],
  ]);
});

test('reads points that head the columns, and a row with its own points', async () => {
  const rows = [
    ['구분', '3점', '2점', '1점'],
    ['① 나이', '75세 이상', '-', '65세 이상'],
    ['② 장애인 : 3점', '<', '<', '<'],
  ];
  assert.deepEqual(await tablesIn([table(rows)]), [
    ['배점 기준', '나이: 75세 이상=3, 65세 이상=1', '장애인: 해당함=3'],
  ]);
});

test('reads points written after each option', async () => {
  const rows = [
    ['배점항목', '배점기준'],
    ['① 납입횟수', '가. 6회 이상 : 1점 / 나. 13회 이상 : 2점'],
  ];
  assert.deepEqual(await tablesIn([table(rows)]), [
    ['배점 기준', '납입횟수: 6회 이상=1, 13회 이상=2'],
  ]);
});

for (const [name, rest] of [
  ['repeats', [HEADER, CHILDREN]],
  ['does not repeat', [CHILDREN]],
]) {
  test(`joins a table that ${name} its header on the next page`, async () => {
    assert.deepEqual(await tablesIn([table([HEADER, STAY])], [table(rest)]), [
      ['배점 기준', ...READ],
    ]);
  });
}

for (const [name, penalty] of [
  [
    'a table of their own',
    [
      '▶ 감점 기준',
      table([
        ['과거 계약', '감점'],
        ['1년 이내', '5점'],
        ['3년 이내', '-3점'],
      ]),
    ],
  ],
  ['paragraphs below', ['③ 과거 계약', '가. 1년 이내 : -5점', '나. 3년 이내 : -3점']],
]) {
  test(`adds penalties printed in ${name}`, async () => {
    assert.deepEqual(await tablesIn(['▶ 가점 기준', table([HEADER, STAY, CHILDREN]), ...penalty]), [
      ['가점 기준', ...READ, '과거 계약: 1년 이내=-5, 3년 이내=-3'],
    ]);
  });
}

test('names each group’s table', async () => {
  const section = (name) => [heading(name), '■ 우선공급 배점', table([HEADER, STAY])];
  const tables = await tablesIn([...section('3-1. 청년 계층'), ...section('3-2. 고령자')]);
  assert.deepEqual(
    tables.map(([title]) => title),
    ['청년 계층 · 우선공급 배점', '고령자 · 우선공급 배점'],
  );
});

for (const [name, ...pages] of [
  [
    'options and points do not pair up',
    [table([HEADER, STAY, ['② 자녀', '가. 1명\n나. 2명\n다. 3명', '1점\n2점']])],
  ],
  ['a row’s points are a formula', [table([HEADER, STAY, ['② 자녀', '미성년 자녀', '1명당 1점']])]],
  ['points are for each child', [table([HEADER, STAY, ['② 자녀', '1명당', '2점']])]],
  ['its column holds only the most', [table([HEADER, ['나이', '50세 3점, 40세 2점', '3']])]],
  [
    'a row holds two options',
    [
      table([
        ['구분', '기준', '점수', '기준', '점수'],
        ['나이', '60세', '5', '50세', '3'],
      ]),
    ],
  ],
  ['more points follow it unnumbered', [table([HEADER, STAY]), '• 제조업 근로자 : 3점']],
  ['a penalty is put in words', [table([HEADER, STAY]), '※ 계약한 적이 있으면 5점을 감점합니다.']],
  ['a number is skipped', [table([HEADER, STAY, ['③ 자녀', '2명', '2점']])]],
  ['its last row lost its lines', [table([HEADER, STAY]), '② 자녀의 수   2명 이상']],
  ['its first rows are missing', [table([HEADER, CHILDREN])]],
  [
    'its second part cannot be read',
    [table([HEADER, STAY])],
    [table([['② 자녀 2명 이상이면', '2점']])],
  ],
  [
    'a penalty is only described',
    [table([HEADER, STAY]), '※ 과거에 계약한 사람은 -5점을 받습니다.'],
  ],
]) {
  test(`gives no table when ${name}`, async () => assert.deepEqual(await tablesIn(...pages), []));
}

test('a penalty subtracts without a minus sign, and says whom it is for', async () => {
  const inRow = table([HEADER, STAY, ['② 과거 계약(감점)', '1년 이내', '5점']]);
  assert.deepEqual(await tablesIn([inRow]), [
    ['배점 기준', READ[0], '과거 계약(감점): 1년 이내=-5'],
  ]);
  const below = table([
    ['기준', '감점'],
    ['3년 이내', '-10점'],
  ]);
  assert.deepEqual(await tablesIn([table([HEADER, STAY]), '▶ 감점 : 장기전세 계약자', below]), [
    ['배점 기준', READ[0], '감점 : 장기전세 계약자: 3년 이내=-10'],
  ]);
});

test('a table that goes on unnumbered under its repeated header is one table', async () => {
  const [age, family] = ['나이', '가족'].map((name) =>
    table([
      ['구분', '3점', '1점'],
      [name, '많음', '적음'],
    ]),
  );
  for (const between of [[], ['■ 추가 가점']]) {
    assert.deepEqual(await tablesIn(['■ 배점 기준', age, ...between, family]), [
      ['배점 기준', '나이: 많음=3, 적음=1', '가족: 많음=3, 적음=1'],
    ]);
  }
});

test('says when tenants are picked by lottery, and only then', async () => {
  assert.deepEqual(await tablesIn(['• 무작위 추첨으로 입주자를 선정합니다.']), [
    ['추첨 (lottery)'],
  ]);
  assert.deepEqual(await tablesIn(['• 입주자는 접수순으로 선정하며, 동·호수는 추첨합니다.']), []);
  assert.deepEqual(await tablesIn(['• 동과 호는 추첨으로 배정합니다.']), []);
  assert.deepEqual(await tablesIn(['• 배점(최고 9점)이 같으면 추첨으로 입주자를 선정합니다.']), []);
  assert.deepEqual(
    await tablesIn(['• 별첨한 배점표의 합계가 같으면 추첨으로 입주자를 선정합니다.']),
    [],
  );
});

test('a sale’s score table is not a rental score', async () => {
  const { scoreTables } = await findingsIn([
    ['공급금액과 중도금, 분양대금 납부 일정을 안내합니다.', table([HEADER, STAY])],
  ]);
  assert.deepEqual(scoreTables, []);
});
