import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isDay } from '../time/index.js';
import {
  parseTypedCount,
  parseTypedDay,
  parseTypedMonths,
  parseTypedTime,
  parseTypedWon,
} from './index.js';

function reads(parse, expected, ...texts) {
  for (const text of texts) assert.equal(parse(text), expected, text);
}

test('a day is read however it is typed', () => {
  const spellings = ['1990.1.5', '19900105', '1990년 1월 5일', '1990. 01. 05.', ' 1990/1/5 '];
  reads(parseTypedDay, '1990-01-05', ...spellings, '1990 1 5', '１９９０．１．５');
  reads(parseTypedDay, '1990-01-05', '1990년1월5일'.normalize('NFD'));
  reads(parseTypedDay, '2024-02-29', '2024-2-29');
});

test('an impossible or ambiguous day is refused', () => {
  reads(parseTypedDay, null, '', '2023.2.29', '1990.13.1', '900105', '1990115', '1990.1', '어제');
});

test('a time is read however it is typed', () => {
  reads(parseTypedTime, '09:30', '9:30', '0930', '930', '9시 반', '오전 9:30', '９：３０', '9.30');
  reads(parseTypedTime, '14:30', '14시 30분', '오후 2시 30분', '2:30 PM', '오후 14:30', '14 30');
  reads(parseTypedTime, '14:00', '오후 2시', '14', '14시', '2pm');
  reads(parseTypedTime, '12:00', '오후 12시');
  reads(parseTypedTime, '00:05', '오전 12시 5분');
  reads(parseTypedTime, null, '', '24:00', '9:60', '9:3', '오전 14시', '오후', '낮');
});

test('an amount is read however it is typed', () => {
  const spellings = ['1,500만', '1500만 원', '15,000,000원', '1천5백만', '천5백만'];
  reads(parseTypedWon, 15_000_000, ...spellings, '１，５００만', '₩15000000', '0.15억');
  reads(parseTypedWon, 120_000_000, '1억 2천만', '1억2000만원', '1억 2천', '1.2억');
  reads(parseTypedWon, 3_005_000, '300만 5천');
  reads(parseTypedWon, 0, '0');
  reads(parseTypedWon, null, '', '원', '-5', '1,50만', '1.5', '3만 2억', '많이', '9'.repeat(30));
});

test('a count may carry its unit', () => {
  reads(parseTypedCount, 24, '24', ' 24회', '２４명');
  reads(parseTypedMonths, 84, '84', '84 개월', '7년', '6년 12개월');
  reads(parseTypedMonths, null, '', '년', '7.5');
  reads(parseTypedCount, null, '', '-1', '2.5', '둘', '7년');
});

test('any text gives a sound value or null', () => {
  const unit = fc.constantFrom(...'0123456789.,:- 년월일시분억만천원');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
      assert.ok(isDay(parseTypedDay(text) ?? '2027-01-06'));
      assert.match(parseTypedTime(text) ?? '00:00', /^([01]\d|2[0-3]):[0-5]\d$/);
      assert.ok(Number.isSafeInteger(parseTypedWon(text) ?? 0));
    }),
    { seed: 7, numRuns: 2000 },
  );
});
