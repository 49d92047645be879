import assert from 'node:assert/strict';
import { test } from 'node:test';
import { table } from './testing/inventedPdf.js';
import { findingsIn } from './testing/reading.js';

const OPENING = '■ 가람마을 입주자 모집공고를 다음과 같이 안내합니다.';
const box = (local, rewin) =>
  table([
    ['해당지역', '기타지역'],
    [local, '경기도 거주자'],
    ['재당첨\n제한', '전매제한'],
    [rewin, '3년'],
  ]);

for (const [name, blocks, years, months] of [
  [
    'a summary box',
    [box('가람시 1년 이상 계속 거주자\n(2026.03.05. 이전부터 계속 거주)', '7년')],
    7,
    12,
  ],
  ['a box with no restriction', [box('가람시 거주자', '없음')], 0, 0],
  ['a box in months', [box('가람시 6개월 이상 거주자', '미적용')], 0, 6],
  [
    'a box with labels on the left',
    [
      table([
        ['재당첨제한', '10년'],
        ['전매제한', '3년'],
      ]),
    ],
    10,
  ],
  [
    'years and months together',
    [box('가람시 1년 6개월 이상 거주자', '당첨자 발표일로부터 10년')],
    10,
    18,
  ],
  ['a row that names its first day', [table([['재당첨제한', '당첨자 발표일', '10년']])], 10],
  ['years in brackets', ['■ 본 아파트의 당첨자는 재당첨 제한(7년)을 적용받습니다.'], 7],
  ['nothing from the law’s table, across', [table([['재당첨 제한 기간', '10년', '7년']])]],
  [
    'nothing from the row below',
    [
      table([
        ['해당지역', '30%'],
        ['경기도 6개월 이상 거주자', '20%'],
      ]),
    ],
  ],
  [
    'nothing from a box that says none against a sentence',
    [table([['재당첨 제한', '미적용']]), '■ 본 주택의 당첨자는 10년간 재당첨 제한을 받습니다.'],
  ],
  [
    'nothing from sentences about other homes',
    [
      '■ 본 주택은 과거에 당첨되어 10년간 재당첨 제한을 받는 분도 청약할 수 있습니다.',
      '■ 이전기관 주택에 당첨된 분은 5년간 다른 분양주택의 입주자로 선정될 수 없습니다.',
      '■ 투기과열지구에서는 해당 주택건설지역에 2년 이상 거주한 자에게 우선공급합니다.',
    ],
  ],
  ['a labelled line', ['• 재당첨 제한 : 5년'], 5],
  [
    'sentences',
    [
      '■ 금회 공급되는 주택은 당첨일로부터 3년간 다른 분양주택의 입주자로 선정될 수 없습니다.',
      '■ 경쟁이 있으면 해당 주택건설지역인 가람시 2년 이상 거주자가 우선합니다.',
    ],
    3,
    24,
  ],
  [
    'no value that depends on the home',
    [box('가람시 1년 이상, 나루시 2년 이상 거주자', '85㎡ 이하 5년, 초과 3년')],
  ],
  [
    'nothing from boxes that disagree',
    [box('가람시 거주자', '10년'), OPENING, box('가람시 1년 이상 거주자', '없음')],
  ],
  [
    'nothing from the law’s own table',
    [
      table([
        ['당첨된 주택', '재당첨 제한 기간'],
        ['투기과열지구', '10년'],
        ['청약과열지역', '7년'],
      ]),
    ],
  ],
  [
    'nothing from a bar on earlier winners',
    ['■ 과거 5년 이내 당첨되어 재당첨 제한 기간 내에 있는 분은 청약할 수 없습니다.'],
  ],
]) {
  test(`reads ${name}`, async () => {
    const { rewin, residence } = await findingsIn([[OPENING, ...blocks]]);
    assert.deepEqual(rewin, years === undefined ? null : { years, page: 1 });
    assert.deepEqual(residence, months === undefined ? null : { months, page: 1 });
  });
}
