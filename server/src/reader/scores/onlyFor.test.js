import assert from 'node:assert/strict';
import { test } from 'node:test';
import { table } from '../testing/inventedPdf.js';
import { findingsIn } from '../testing/reading.js';
import { restrictionIn } from './onlyFor.js';

for (const [line, names] of [
  ['* 1순위 자격 경합 시에만 적용', ['1순위']],
  ['* 2순위 또는 3순위 자격 경합 시에만 적용', ['2순위', '3순위']],
  ['소득 50% 이하 (2, 3순위)', ['2순위', '3순위']],
  ['(1~3순위만 해당)', ['1순위', '2순위', '3순위']],
  ['혼인기간 (신혼부부·예비신혼부부에 한함)', ['신혼부부', '예비신혼부부']],
  ['* 2순위는 부모의 소득을 더함', null],
  ['부양 여부 (예비신혼부부는 적용하지 아니함)', null],
  ['서울시 거주자(신청자에 한함)', null],
]) {
  test(`${line} is for ${names ?? 'anyone'}`, () => assert.deepEqual(restrictionIn([line]), names));
}

test('a rank restricts its criterion, and a group within a criterion only its options', async () => {
  const rows = [
    ['적용 대상', '평가항목', '평가요소', '<', '배점'],
    ['1순위', '① 수급 여부', '수급자', '<', '3점'],
    ['공통', '② 거주', '대학생', '부모가 시외 거주', '2점'],
    ['^', '^', '취업준비생', '본인이 시내 거주', '1점'],
  ];
  const page = ['■ 임대보증금과 임대료는 임대차 계약 때 정합니다.', '■ 배점 기준', table(rows)];
  const [{ criteria }] = (await findingsIn([page])).scoreTables;
  assert.deepEqual(
    criteria.map(({ onlyFor, options }) => [onlyFor, options.map((option) => option.onlyFor)]),
    [
      [['1순위'], [null]],
      [null, [['대학생'], ['취업준비생']]],
    ],
  );
});
