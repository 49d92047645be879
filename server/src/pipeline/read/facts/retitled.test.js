import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isRetitled } from './retitled.js';

const BLOCK = '가람뜰 A-2블록 국민임대 입주자 모집';

test('a round, a date or a reworded phrase leaves the offer the same', () => {
  for (const [original, correction] of [
    [BLOCK, `${BLOCK}(2차)`],
    [BLOCK, '가람뜰 A2BL 국민임대주택 예비입주자 추가모집 공고'],
    [BLOCK, '2030년 가람뜰지구 A-02블록 국민임대 입주자 모집(2030.03.05.)'],
    [BLOCK, `${BLOCK} (입주자격 완화, 120호)`],
    [`${BLOCK} 알림`, `${BLOCK} 바로잡음`],
    ['가람 솔빛 행복주택 입주자 모집', '가람솔빛 행복주택 입주자격완화 추가 모집공고(정정)'],
    ['가람뜰 3단지 10년 공공임대 모집', '가람뜰3단지 10년 공공임대주택 예비입주자 모집'],
    ['2030년 1차 청년 매입임대 모집', '2030년 1차 청년 매입임대주택 예비입주자 모집공고'],
  ]) {
    assert.ok(isRetitled(original, correction), correction);
  }
});

test('another block, place, round, programme or household is another offer', () => {
  for (const [original, other] of [
    [BLOCK, BLOCK.replace('A-2', 'A-3')],
    [BLOCK, BLOCK.replace('A-2', 'B-2')],
    [BLOCK, BLOCK.replace('A-2', 'A-24')],
    [BLOCK, BLOCK.replace('A-2', 'A-2, A-3')],
    [BLOCK, BLOCK.replace('가람뜰', '가람들')],
    [BLOCK, BLOCK.replace('가람뜰', '가람뜰2')],
    [BLOCK, BLOCK.replace('국민임대', '영구임대')],
    [`${BLOCK}(1차)`, `${BLOCK}(2차)`],
    ['가람뜰 A블록 공공분양', '가람뜰 B블록 공공분양'],
    ['가람뜰 A-2-1블록 공공분양', '가람뜰 A-21블록 공공분양'],
    ['가람2 A-1블록 공공분양', '가람1 A-2블록 공공분양'],
    ['가람2지구 1블록 공공분양', '가람1지구 2블록 공공분양'],
    ['가람 국민임대 모집', '가람솔빛 국민임대 모집'],
    ['경기북부 국민임대 모집(가람뜰)', '경기북부 국민임대 모집(솔빛채)'],
    ['청년 매입임대 모집', '신혼·신생아 매입임대 모집'],
    ['신혼 매입임대Ⅰ 모집', '신혼 매입임대Ⅱ 모집'],
    ['2029년 청년 매입임대 모집', '2030년 청년 매입임대 모집'],
    ['입주자 모집', '예비입주자 모집공고'],
  ]) {
    assert.ok(!isRetitled(original, other), other);
  }
});
