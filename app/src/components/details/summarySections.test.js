import { forGroup, forSize, groupsIn, sizesIn, toSections } from './summarySections';

const item = (label, lines, page = 3) => ({ label, value: lines.join('\n'), page });
const RENT = toSections(
  [
    item('임대기간', ['최초 2년, 재계약 가능']),
    item('가온마을', [
      '25㎡ 대학생: 보증금 46,920,000원, 월 임대료 192,000원',
      '35㎡ 청년 소득있음: 보증금 69,840,000원 ~ 70,000,000원, 월 임대료 285,000원',
    ]),
    item('가온마을', ['044.9000A 신혼부부: 전세금 322,140,000원'], 4),
    item('청년 계층 · 임대조건', ['1순위: 시중 시세 30%']),
    item('공통 (청년계층은 본인만 해당)', ['1인 가구: 4,179,557원']),
  ],
  'rent',
);
const outline = (sections) => sections.map(({ label, rows }) => `${label} ${rows.length}`);

test('lines become rows of tables, and a label that runs over pages is one section', () => {
  expect(RENT.map(({ rows }) => rows[0].kind)).toEqual(['text', 'price', 'figure', 'figure']);
  expect(RENT[1].pages).toEqual([3, 4]);
  expect(RENT[1].rows[1]).toEqual({
    kind: 'price',
    name: '35㎡ 청년 소득있음',
    cells: { 보증금: '69,840,000원 ~ 70,000,000원', '월 임대료': '285,000원' },
  });
  const [{ rows }] = toSections([item('공통', ['[필수] 등본 / 초본 (배우자)'])], 'documents');
  expect(rows).toEqual([{ kind: 'list', name: '필수', lines: ['등본', '초본 (배우자)'] }]);
});

test("a group keeps its own rows and everyone's", () => {
  expect(groupsIn(RENT)).toEqual(['newlywed', 'student', 'youth']);
  const common = '공통 (청년계층은 본인만 해당) 1';
  expect(outline(forGroup(RENT, 'youth'))).toEqual([
    '임대기간 1',
    '가온마을 1',
    '임대조건 1',
    common,
  ]);
  expect(outline(forGroup(RENT, 'student'))).toEqual(['임대기간 1', '가온마을 1', common]);
});

test('a size leaves out only the prices of other sizes', () => {
  expect(sizesIn(RENT)).toEqual([25, 35, 44]);
  const narrowed = forSize(RENT, 44);
  expect(narrowed).toHaveLength(RENT.length);
  expect(narrowed[1].rows.map(({ name }) => name)).toEqual(['044.9000A 신혼부부']);
});
