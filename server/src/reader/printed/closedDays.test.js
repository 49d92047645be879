import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPrintedPeriods, parsePrintedPeriod } from './index.js';

const WEEKEND = ['saturday', 'sunday'];

for (const [remark, closedOn] of [
  ['(토·일 제외)', WEEKEND],
  ['(토,일 제외)', WEEKEND],
  ['토요일 제외', ['saturday']],
  ['(일요일 휴무)', ['sunday']],
  ['주말·공휴일 제외', [...WEEKEND, 'holiday']],
  ['(토요일, 일요일 및 공휴일은 제외)', [...WEEKEND, 'holiday']],
  ['(공휴일 제외)', ['holiday']],
  ['(토요일 포함, 일요일 제외)', ['sunday']],
  ['(주말 포함)', undefined],
  ['(주말·공휴일 포함)', undefined],
]) {
  test(`${remark} closes ${closedOn ?? 'no day'}, before or after the hours`, () => {
    for (const text of [
      `2027.3.4~3.9 ${remark} 10:00~16:00`,
      `2027.3.4(목)~3.9(화) 10:00~16:00 ${remark}`,
    ]) {
      for (const period of [parsePrintedPeriod(text), ...findPrintedPeriods(text)]) {
        assert.deepEqual(
          [period.to, period.hours?.close, period.closedOn],
          ['2027-03-09', '16:00', closedOn],
        );
      }
    }
  });
}

test('a help desk’s days off, further along the line, are not the period’s', () => {
  const [period] = findPrintedPeriods('2027.3.4~3.9 문의는 콜센터 (주말 제외)');
  assert.equal(period.closedOn, undefined);
});
