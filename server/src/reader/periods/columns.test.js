// Tables without vertical lines, where a row's cells are read as one line of text.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyFindings } from '../../pipeline/compose/applyFindings.js';
import { table } from '../testing/inventedPdf.js';
import { described, findingsIn, knownDates } from '../testing/reading.js';

const DATES = '4.5(월) ~ 4.7(수)';
const KNOWN = '2027-04-05~2027-04-07';

for (const [name, rows, hours] of [
  ['a remark in the next column', ['구분|일정|비고', `계약체결|${DATES}|1600-0000\n09:00~18:00`]],
  ['the next column’s hours', ['구분|기간|계약금 입금시간', `당첨자|${DATES}|09:00~16:00`]],
  ['the next column’s period', ['구분|기간|입금기간', `당첨자|${DATES}|${DATES}\n09:00~16:00`]],
  ['a correction’s old column', ['구분|당초|정정', `계약체결|${DATES} 10:00~17:00|${DATES}`]],
  [
    'a row about something else',
    ['구분|당첨자 발표|계약체결', `일정|3.23(화)|${DATES}`, '상담시간|09:00~18:00|09:00~18:00'],
  ],
  [
    'the next column’s lunch break',
    ['구분|기간|비고', `당첨자|${DATES} 10:00~17:00|1600-0000\n(점심시간 12:00~13:00)`],
    '10:00-17:00',
  ],
]) {
  test(`takes nothing from ${name}`, async () => {
    const cells = rows.map((row) => row.split('|'));
    const findings = await findingsIn([
      [
        '■ 가람마을의 입주자모집공고일은 2027.03.05.(금)입니다. 아래 일정을 확인하시기 바랍니다.',
        '■ 계약체결 일정',
        table(cells, { lines: 'none' }),
      ],
    ]);
    assert.deepEqual(applyFindings(knownDates({ contract: KNOWN }), findings).map(described), [
      ['contract', KNOWN, hours].filter(Boolean).join(' '),
    ]);
  });
}
