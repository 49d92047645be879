import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { TimeField, addDays, isDay, weekdayOf } from '#core';
import { described } from '../testing/reading.js';
import { findPrintedPeriods, parsePrintedPeriod } from './index.js';
import { PrintedValueError } from './values.js';

const NEAR = { nearDay: '2026-12-20' };
const SEEDED = { seed: 20270106, numRuns: 1500 };

const FORMS = {
  '2027-01-06': [
    '2027-01-06',
    20270106,
    '2027/1/6',
    '2027년 1월 6일',
    '2027년 1월 6일 수요일',
    '２０２７．０１．０６（수）',
    '’27.1.6.(수)',
    "'27. 1. 6",
    '1.6(수)',
    '1월 6일',
    '\ufeff 2027.01.06.\r\n',
    '2027.01.06.(수) 시간 및 장소 추후 별도 공지 예정',
    '2027년 1월 6일'.normalize('NFD'),
  ],
  '2027-01-06 16:00': [
    '2027-01-06 16:00',
    '2027-01-06T16:00:00+09:00',
    '2027.1.6.(수) 16시 이후',
    '1.6(수) (16:00이후)',
    '2027년 1월 6일 오후 4시',
    '2027.01.06.16:00',
    '2027/1/6 4:00 PM',
    '‘27. 1. 6(수) 16:00시 이후',
  ],
  '2027-01-04~2027-01-06': [
    '2027-01-04~2027-01-06',
    '2027-01-04 - 2027-01-06',
    '20270104-20270106',
    '‘27.1.4.(월) ∼ ’27.1.6.(수)',
    '‘27.01.04.(월)~27.01.06.(수)',
    '2027.1.4.～1.6.',
    '2027.1.4(월)~6(수)',
    '2027년 1월 4일부터 6일까지',
    '월2027.01.04.( )~수2027.01.06.( )',
    '1.4 ~ 2027.1.6',
  ],
  '2026-12-30~2027-01-04': ['2026.12.30.(수) ~ 1.4.(월)', '12.30~1.4'],
  '2027-01-06 10:00-16:00': [
    '2027.01.06.(수) 10:00~16:00',
    '2027.01.06.(수) / (1일간, 10:00~16:00)',
    '2027.1.6 10시~16시',
    '2027.1.6 10~16시',
    '2027.1.6 AM 10:00 ~ PM 4:00',
    '2027.1.6 오전 10시 ~ 오후 4시',
    '2027.1.6 10:00 ~ 2027.1.6 16:00',
    '2027.1.6 10시부터 16시까지',
  ],
  '2027-01-04~2027-01-06 09:30-17:30': [
    '2027.01.04.(월) ~ 2027.01.06.(수), 09:30~17:30',
    '지정 계약기간(’27.01.04.~01.06.) 및 시간(09:30~17:30)',
    '2027.01.04.(월) ~ 2027.01.06.(수) / (3일간, 09:30~17:30)',
    '전자 1.4(월) / ~1.6(수) / (09:30~17:30)',
    '2027.1.4~1.6 9시 30분~17시 반',
    '2027.1.4~1.6 (주말 포함) 09:30~17:30',
  ],
  '2026-12-18~2026-12-25 10:00-17:00': [
    '2026.12.18.(금)~2026.12.25.(금,성탄절) / (8일간, 10:00~17:00)',
  ],
  '2027-01-04~2027-01-06 10:00→17:00': [
    '’27.01.04(월) 10:00 / ~ / ’27.01.06(수) 17:00',
    '2027. 1. 4.(월) 10:00 ~ 1. 6.(수) 17:00',
    '2027. 01. 04.(월) 10:00 – 2027. 01. 06.(수) 17:00 (24시간)',
  ],
  '2027-01-06 10:00-16:00 lunch 12:00-13:00': [
    '‘27.01.06(수) / 10시~16시 / (12시∼13시 제외)',
    '2027.01.06.(수) 10:00~16:00 (단, 점심시간 12:00~13:00)',
    '2027. 1. 6.(수) 10:00 ~16:00 (점심시간 12:00~13:00)',
    '방문 계약 : 2027.01.06.(수) 10:00~16:00 (12:00~13:00 점심시간 제외)',
    '2027.1.6 10:00~12:00, 13:00~16:00',
    '2027.1.6 10:00~16:00, ※점심시간 정오~오후 1시 제외',
  ],
  '2027-01-06 10:00-24:00': [
    '2027.01.06(수) 10:00∼24:00',
    '2027.1.6 오전 10시부터 오후 24시',
    '2027.1.6 10:00~자정',
  ],
  '13:00-17:00': ['13:00~17:00', '오후 1시~5시'],
  '08:00': ['08:00', '오전 8시'],
};

for (const [expected, forms] of Object.entries(FORMS)) {
  test(`reads each way of writing ${expected}`, () => {
    for (const form of forms)
      assert.equal(described(parsePrintedPeriod(form, NEAR)), expected, form);
  });
}

test('gives the period that buildSchedule takes', () => {
  assert.deepEqual(parsePrintedPeriod('2027.1.4~1.6 10:00~16:00 (점심 12시~13시)'), {
    from: '2027-01-04',
    to: '2027-01-06',
    hours: {
      open: '10:00',
      close: '16:00',
      continuous: false,
      lunch: { start: '12:00', end: '13:00' },
    },
    time: null,
  });
});

for (const [text, cause, options = NEAR] of [
  ['2027.02.29', /not a date that exists/],
  ['2027.13.01', /not a date that exists/],
  ['2027.01.06.(목)', /weekday .* disagrees .* 수요일/],
  ['2027.1.6 ~ 1.4', /ends on 2027-01-04, before it starts/],
  ['2027.1.6 ~ 2072.1.8', /over three years/],
  ['2027.1.6 16:00~10:00', /closes at 10:00/],
  ['2027.1.6 10:00~25:00', /not a time that exists/],
  ['2027.1.6 10:75', /not a time that exists/],
  ['2027.1.6 24:00', /can only close/],
  ['2027.1.6 10시~4시', /ambiguous: use the 24-hour clock/],
  ['2027.1.6 오전 12시', /ambiguous/],
  ['2027.1.6 10:00~17:00 (점심시간 12:00~3:00 제외)', /ambiguous/],
  ['2027.1.6 10:00~12:00 (점심 12:00~13:00)', /lunch break .* does not lie within/],
  ['2027.1.4 ~ 1.6 16:00', /no opening time/],
  ['2027.1.4 10:00 ~ 1.6', /no closing time/],
  ['2027.1.4, 2027.1.6', /ambiguous/],
  ['2027.1.6 10:00~16:00, 14:00~18:00', /ambiguous/],
  ['06.01.27', /write the year first/],
  ['01/06/2027', /not part of a date|ambiguous/],
  ['2027-01-06T07:00:00Z', /Korean time/],
  ['~ 2027.1.6', /start is missing/],
  ['2027.1.6 ~', /end is missing/],
  ['1.6(수)', /has no year/, {}],
  ['추후 공지', /no date or time/],
  ['1'.repeat(201), /longer than 200/],
]) {
  test(`refuses ${text.slice(0, 45)}`, () =>
    assert.throws(() => parsePrintedPeriod(text, options), cause));
}

test('in running text, numbers are not dates, and unclear hours leave the dates', () => {
  const text =
    '전용 12.5㎡, 02-1234-5678, 1.5배수. 접수 2027.1.4(월)~1.6(수) 10:00~4:00, 발표 1.8(토)';
  assert.deepEqual(findPrintedPeriods(text, NEAR).map(described), ['2027-01-04~2027-01-06']);
});

test('any period survives being printed in any style', () => {
  const styles = [
    (y, m, d) => `${y}-${m}-${d}`,
    (y, m, d, weekday) => `${y}. ${Number(m)}. ${Number(d)}.(${weekday})`,
    (y, m, d, weekday) => `’${y.slice(2)}.${m}.${d}(${weekday})`,
    (y, m, d) => `${y}년 ${Number(m)}월 ${Number(d)}일`,
  ];
  const style = fc.constantFrom(...styles);
  const printed = (day, each) => each(...day.split('-'), '일월화수목금토'[weekdayOf(day)]);
  fc.assert(
    fc.property(
      fc.nat(700),
      fc.integer({ min: 1, max: 90 }),
      style,
      style,
      fc.constantFrom('~', ' ∼ ', ' – '),
      fc.boolean(),
      (start, length, first, second, until, overnight) => {
        const from = addDays('2026-01-01', start);
        const to = addDays(from, length);
        const [a, b] = [printed(from, first), printed(to, second)];
        const text = overnight
          ? `${a} 09:30${until}${b} 17시`
          : `${a}${until}${b} (09:30${until}17:00)`;
        const expected = `${from}~${to} 09:30${overnight ? '→' : '-'}17:00`;
        assert.equal(described(parsePrintedPeriod(text, NEAR)), expected);
        assert.deepEqual(findPrintedPeriods(`■ 기간 : ${text} 입니다`, NEAR).map(described), [
          expected,
        ]);
      },
    ),
    SEEDED,
  );
});

test('any text gives a sound period or a named refusal', () => {
  const piece = fc.constantFrom(
    ...'2027|27|1|06|13|31|24|00|.|. |-|/|~|:|(수)|( )|수|년|월|일|시|분|오후|점심|제외|’| |2027.1.6|10:00|16시'.split(
      '|',
    ),
  );
  const text = fc.oneof(
    fc.array(piece, { maxLength: 14, size: 'max' }).map((each) => each.join('')),
    fc.string({ unit: 'grapheme' }),
  );
  function assertSound({ from, to, hours, time }) {
    assert.ok(from === null || (isDay(from) && isDay(to) && from <= to));
    [hours?.open, hours?.close, time].filter(Boolean).forEach((each) => v.parse(TimeField, each));
    assert.ok(!hours || hours.continuous || hours.open < hours.close);
  }
  fc.assert(
    fc.property(text, (each) => {
      findPrintedPeriods(each, NEAR).forEach(assertSound);
      try {
        assertSound(parsePrintedPeriod(each, NEAR));
      } catch (error) {
        if (!(error.cause instanceof PrintedValueError)) throw error;
      }
    }),
    SEEDED,
  );
});
