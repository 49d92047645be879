import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writePdf } from '../testing/inventedPdf.js';
import { readDrawings } from './readDrawings.js';

const FRONT = [
  '계약금, 중도금, 잔금과 입주예정일을 안내합니다.',
  '당첨자 발표 뒤 가족관계증명서를 냅니다.',
];
const LOAN = ['중도금 대출은 지정한 은행에서 받을 수 있습니다.'];
const SITE = ['단지 주변의 도로와 공원은 계획에 따라 바뀔 수 있습니다.'];
const PRICES = ['101동 1층 400,000,000 40,000,000 360,000,000'];

const countRead = async (pages) => (await readDrawings(new Uint8Array(writePdf(pages)), 20)).length;

test('reading stops three pages into a sale’s back matter', async () => {
  assert.equal(await countRead([FRONT, LOAN, ...Array(6).fill(SITE)]), 5);
});

test('it goes on while a section is still to come, and through a price list', async () => {
  assert.equal(await countRead([FRONT, ...Array(6).fill(SITE), LOAN]), 8);
  assert.equal(await countRead([FRONT, LOAN, ...Array(4).fill(PRICES), FRONT, FRONT]), 8);
});
