import assert from 'node:assert/strict';
import { test } from 'node:test';
import { table } from '../testing/inventedPdf.js';
import { described, findingsIn } from '../testing/reading.js';

const DATES = '2027.04.08.(목) ~ 04.10.(토)';
const CONTRACT = `■ 계약기간 : ${DATES} 10:00~17:00`;
const WHOLE = 'contract 2027-04-08~2027-04-10';
const PARTS = ['contract 2027-04-08~2027-04-09 10:00-17:00', 'contract 2027-04-10 10:00-14:00'];

const periodsIn = async (page) =>
  (await findingsIn([['■ 나래마을 입주자를 다음과 같이 모집합니다.', ...page]])).periods.map(
    described,
  );

for (const page of [
  [`${CONTRACT} (마지막 날은 14:00까지)`],
  [`${CONTRACT} (단, 마감일은 10:00~14:00)`],
  [`${CONTRACT} (최종일 오후 2시 마감)`],
  [`${CONTRACT} (토요일은 10:00~14:00)`],
  [`${CONTRACT} (단, 04.10.(토)은 14:00까지)`],
  [CONTRACT, '※ 마지막 날(4.10)은 14시까지'],
  [CONTRACT, '- 4월 10일(토)은 14:00에 마감합니다.'],
  [
    table([
      ['구분', '기간', '시간'],
      ['계약체결', DATES, '10:00~17:00\n(마지막 날 10:00~14:00)'],
    ]),
  ],
]) {
  test(`the last day has hours of its own: ${JSON.stringify(page.at(-1))}`, async () => {
    assert.deepEqual(await periodsIn(page), [WHOLE, ...PARTS]);
  });
}

test('two periods under one label are both read', async () => {
  const line = '■ 계약기간 : 2027.04.08.(목)~04.09.(금) 10:00~17:00, 04.10.(토) 10:00~14:00';
  assert.deepEqual(await periodsIn([line]), PARTS);
});

test('a lunch break stays on the last day only if it lies within its hours', async () => {
  const page = [`${CONTRACT} (점심시간 12:00~13:00)`, '※ 마지막 날은 12:00까지'];
  assert.deepEqual(await periodsIn(page), [
    WHOLE,
    'contract 2027-04-08~2027-04-09 10:00-17:00 lunch 12:00-13:00',
    'contract 2027-04-10 10:00-12:00',
  ]);
});

for (const exception of [
  '금요일은 14:00까지',
  '첫날은 13:00부터',
  '마지막 날 입금은 14:00까지',
  '마지막 날은 단축 운영',
]) {
  test(`any other exception leaves the hours out: ${exception}`, async () => {
    const periods = await periodsIn([`${CONTRACT} (${exception})`]);
    assert.deepEqual(periods, [WHOLE]);
  });
}

test('the last day’s hours may stand a few lines down', async () => {
  const page = [CONTRACT, '- 장소 : 견본주택', '- 4월 10일(토)은 14:00에 마감합니다.'];
  assert.deepEqual(await periodsIn(page), [WHOLE, ...PARTS]);
});
