import assert from 'node:assert/strict';
import { test } from 'node:test';
import { table } from '../testing/inventedPdf.js';
import { described, findingsIn } from '../testing/reading.js';

const PROSE = Array(30).fill(
  '※ 자세한 내용은 누리집에 올린 입주자모집공고 전문에서 확인하시기 바랍니다.',
);

test('a one-sheet edition is read column by column', async () => {
  const summary = table([
    ['주택유형', '해당지역', '기타지역', '규제지역여부'],
    ['민영주택', '가람도 나래시', '가람도', '비규제지역'],
    ['구분', '특별공급', '당첨자발표', '계약체결'],
    ['일정', '27.04.06.(화)', '27.04.13.(화)', '27.04.26.(월)'],
  ]);
  const left = ['■ 계약 일시 : 2027.04.26.(월) 10:00~16:00', summary, ...PROSE];
  const right = ['■ 발코니 확장 계약 : 2027.05.03.(월)', ...PROSE];
  const { periods, residence } = await findingsIn([left, right], { sheet: 'newspaper' });
  assert.deepEqual(periods.map(described), [
    'contract 2027-04-26 10:00-16:00',
    'application 2027-04-06',
    'winnerAnnounce 2027-04-13',
    'contract 2027-04-26',
  ]);
  assert.deepEqual(residence, { months: 0, page: 1 });
});
