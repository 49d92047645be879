import assert from 'node:assert/strict';
import { test } from 'node:test';
import { table } from '../testing/inventedPdf.js';
import { findingsIn } from '../testing/reading.js';

const OPENING = '■ 나래 센트럴의 공급금액과 공급계약을 다음과 같이 안내합니다.';

const termsIn = async (...blocks) => (await findingsIn([[OPENING, ...blocks]])).terms;

const box = (ban, duty = '없음') =>
  table(
    [
      ['재당첨제한', '전매제한', '거주의무기간'],
      ['없음', ban, duty],
    ],
    { widths: [1, 4, 2] },
  );
const nameOf = (block) => block.rows?.at(-1).join(' ') ?? block;

for (const [block, months, untilRegistration = false] of [
  [box('없음'), 0],
  [box('6개월'), 6],
  [box('1년 6개월'), 18],
  [box('최초 당첨자발표일(2026.05.12.)로부터 1년'), 12],
  [box('최초 당첨자발표일(2025년 5월 12일)로부터 6개월 (도과)'), 0],
  [box('1년 (전매제한 기간 경과)'), 0],
  [box('3년(그 안에 소유권이전등기를 마치면 그때까지)'), 36, true],
  [box('소유권이전등기일까지'), null, true],
  [box('소유권이전등기 시까지(사용승인일부터 1년 한도)'), null, true],
  [
    '■ 본 오피스텔은 소유권이전등기 시(사용승인일부터 1년)까지 전매하는 행위가 제한됩니다.',
    null,
    true,
  ],
  ['■ 전매제한 : 당첨자발표일로부터 10년', 120],
  ['■ 본 아파트는 입주자로 선정된 날부터 3년간 전매가 금지됩니다.', 36],
  ['■ 금회 공급되는 주택은 전매제한이 1년 적용되나, 현재는 전매에 제한이 없습니다.', 0],
  ['■ 본 오피스텔은 전매제한이 적용되지 않습니다.', 0],
  ['■ 본 오피스텔은 소유권이전등기일까지 전매가 금지됩니다.', null, true],
]) {
  test(`a resale ban: ${nameOf(block)}`, async () => {
    assert.deepEqual((await termsIn(block)).resaleBan, { months, untilRegistration, page: 1 });
  });
}

for (const block of [
  box('특별공급 5년, 일반공급 3년'),
  box('5년(특별공급), 3년(일반공급)'),
  '■ 본 주택의 전매제한을 위반하면 10년간 전매가 제한됩니다.',
  '■ 투기과열지구의 주택은 3년간 전매가 금지됩니다.',
]) {
  test(`no resale ban is read: ${nameOf(block)}`, async () => {
    assert.equal((await termsIn(block)).resaleBan, null);
  });
}

for (const [block, years] of [
  [box('3년'), 0],
  [box('3년', '5년'), 5],
  [box('3년', '2년(3년 이내 입주)'), 2],
  ['■ 본 주택은 거주의무기간 3년이 적용됩니다.', 3],
  ['■ 본 아파트는 거주의무가 없습니다.', 0],
  ['■ 본 주택의 거주의무자는 3년 이내에 입주하여야 합니다.', undefined],
]) {
  test(`a duty of ${years} years: ${nameOf(block)}`, async () => {
    assert.equal((await termsIn(block)).residenceDuty?.years, years);
  });
}

const PLACE = '견본주택 (나래시 가람로 12)';
const DAY = '2027.04.26.(월)';

for (const [name, blocks, text] of [
  ['on a line', [`■ 계약 장소 : ${PLACE} ☎ 1500-0000`], PLACE],
  ['under a heading', ['■ 계약 체결', `- 장소 : ${PLACE}`], PLACE],
  [
    'in a column',
    [
      table([
        ['구분', '계약기간', '장소'],
        ['당첨자', DAY, PLACE],
      ]),
    ],
    PLACE,
  ],
  [
    'in its row',
    [
      table([
        ['구분', '일정', '장소'],
        ['서류접수', '2027.04.20.(화)', '홍보관 (나래시 누리로 3)'],
        ['계약체결', DAY, PLACE],
      ]),
    ],
    PLACE,
  ],
  [
    'under its stage',
    [
      table([
        ['구분', '당첨자발표', '계약체결'],
        ['방법', '청약홈', PLACE],
      ]),
    ],
    PLACE,
  ],
  [
    'with its address elsewhere',
    ['■ 계약 장소 : 당사 견본주택', '■ 견본주택 위치 : 나래시 가람로 12'],
    PLACE,
  ],
  [
    'shared with the reserves',
    [
      table([
        ['구분', '계약일', '장소'],
        ['당첨자', DAY, `${PLACE}\n운영시간 10:00~18:00`],
        ['예비입주자', '추후', '^'],
      ]),
    ],
    PLACE,
  ],
  ['without an address', ['■ 계약 장소 : 당사 견본주택'], '당사 견본주택'],
  ['of the documents only', ['■ 서류접수', `- 장소 : ${PLACE}`], undefined],
  ['of an option', [`■ 옵션 계약 장소 : ${PLACE}`], undefined],
  ['left for later', ['■ 계약 장소 : 견본주택 (추후 안내)'], undefined],
  [
    'printed twice, differently',
    [`■ 계약 장소 : ${PLACE}`, '■ 계약 장소 : 나래시 누리로 3'],
    undefined,
  ],
]) {
  test(`a place ${name}`, async () =>
    assert.equal((await termsIn(...blocks)).contractPlace?.text, text));
}

for (const [blocks, entryBy] of [
  [[`■ 예비입주자 동·호 배정 일시 : ${DAY} 14:00까지 입장완료 후 순번대로 배정`], '14:00'],
  [['- 예비입주자 동ㆍ호 배정 일시 : 27.04.26.(월) 17:30까지 입장 완료 후 18:00 배정'], '17:30'],
  [[`■ 예비입주자 동·호수 추첨 : ${DAY} 14:00 (입장 마감 13:50)`], '13:50'],
  [[`■ 예비입주자 동·호수 추첨 : ${DAY} 14:00`], null],
  [['■ 예비입주자 동·호 배정', `- 일시 : ${DAY} 오후 2시까지 입장`], '14:00'],
  [
    [
      table([
        ['구분', '일시'],
        ['예비입주자 동·호 배정 및 계약', `${DAY}\n13:00까지 입장`],
      ]),
    ],
    '13:00',
  ],
  [
    [
      table(
        [
          ['구분', '계약 일정'],
          ['예비입주자', `동·호 배정 일시 : ${DAY} 13:00까지 입장`],
        ],
        { widths: [1, 3] },
      ),
    ],
    '13:00',
  ],
]) {
  test(`a reserve draw: ${nameOf(blocks.at(-1))}`, async () => {
    assert.deepEqual((await termsIn(...blocks)).reserveDraw, {
      day: '2027-04-26',
      entryBy,
      page: 1,
    });
  });
}

for (const line of [
  '■ 예비입주자 동·호 배정 일시 : 추후 개별 통보',
  `■ 당첨자 및 예비입주자 동·호수 추첨 : ${DAY}`,
  `■ 예비입주자 순번 발표 : ${DAY}`,
]) {
  test(`no reserve draw: ${line}`, async () =>
    assert.equal((await termsIn(line)).reserveDraw, null));
}

test('each paper has its group and its condition', async () => {
  const rows = [
    ['구분', '필수', '추가', '해당서류', '발급기준', '유의사항'],
    ['공통서류', '○', '', '주민등록표등본', '본인', '전체 포함'],
    ['^', '', '○', '^', '배우자', '따로 사는 경우'],
    ['해외근무자', '○', '', '재직증명서', '본인', ''],
    ['신혼부부\n특별공급', '○', '', '혼인관계증명서', '본인', '상세'],
    ['^', '', '○', '임신진단서', '본인', '원본'],
  ];
  const { papers } = await termsIn('■ 당첨자 제출서류', table(rows));
  assert.deepEqual(
    papers.map(({ name, group, condition }) => [name, group, condition]),
    [
      ['주민등록표등본', null, null],
      ['주민등록표등본 (배우자)', null, '따로 사는 경우'],
      ['재직증명서', null, '해외근무자'],
      ['혼인관계증명서', '신혼부부 특별공급', null],
      ['임신진단서', '신혼부부 특별공급', '해당자'],
    ],
  );
});

test('the papers for the signing count only where none are due before it', async () => {
  const list = (name) =>
    table([
      ['구분', '구비서류'],
      ['공통', name],
    ]);
  const signing = ['■ 계약 시 구비서류', list('인감증명서')];
  const namesIn = async (...blocks) => (await termsIn(...blocks)).papers.map(({ name }) => name);
  assert.deepEqual(await namesIn(...signing), ['인감증명서']);
  assert.deepEqual(await namesIn('■ 당첨자 제출서류', list('신분증'), ...signing), ['신분증']);
});

test('advice beside a paper that all must bring is no condition', async () => {
  const rows = [
    ['구분', '제출서류', '비고'],
    ['공통', '신분증', '여권인 경우 원본'],
  ];
  const { papers } = await termsIn('■ 제출서류', table(rows));
  assert.deepEqual(papers, [{ name: '신분증', group: null, condition: null, page: 1 }]);
});
