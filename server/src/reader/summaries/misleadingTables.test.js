// Tables of real announcements that once gave a misleading tab or score, on invented pages.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boxed, heading, table } from '../testing/inventedPdf.js';
import { findingsAmidProse as read, tabIn } from '../testing/reading.js';

const RENTAL = '■ 임대보증금과 임대료는 임대차 계약을 맺을 때에 정합니다.';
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
