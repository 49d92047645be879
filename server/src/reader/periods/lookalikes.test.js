// Hours and dates that stand near a stage and look like its own.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyFindings } from '../../pipeline/compose/applyFindings.js';
import { heading, table } from '../testing/inventedPdf.js';
import { described, findingsIn, knownDates } from '../testing/reading.js';

const DATES = '2027.04.05.(월) ~ 04.07.(수)';
const CONTRACT = `■ 계약기간 : ${DATES}`;
const WINNERS = '■ 당첨자 발표 : 2027.03.23.(화)';
const LATER = '2027.03.29.(월) ~ 03.31.(수)';
const SALE = { winnerAnnounce: '2027-03-23', contract: '2027-04-05~2027-04-07' };
const APPLY = { priority1: '2027-04-05~2027-04-07' };

async function scheduleOf(blocks, dates) {
  const findings = await findingsIn([
    [
      '■ 가람마을의 입주자모집공고일은 2027.03.05.(금)입니다. 아래 일정을 확인하시기 바랍니다.',
      ...blocks,
    ],
  ]);
  return applyFindings(knownDates(dates), findings).map(described);
}

const rows = (...lines) => table(lines.map((line) => line.split('|')));

for (const [name, blocks, dates = SALE] of [
  ['a show house’s opening hours', [CONTRACT, '※ 견본주택 운영시간 : 10:00~18:00']],
  ['hours under the next heading', [CONTRACT, '■ 견본주택 안내', '- 운영시간 : 10:00~18:00']],
  ['a help line’s hours', [CONTRACT, '※ 상담시간 : 09:00~18:00']],
  ['hours for paying', [`${CONTRACT} (입금시간 09:00~16:00)`]],
  ['hours that open a sentence', [CONTRACT, '※ 09:00~16:00 사이에는 주차할 수 없습니다.']],
  [
    'an options contract deep in its chapter',
    [heading('8. 발코니 확장'), '■ 납부 일정', '○ 계약 안내', `- 계약기간 : ${DATES} 11:00~15:00`],
  ],
  ['hours with a dated exception', [`${CONTRACT} 10:00~17:00 (단, 04.06.(화)은 15:00까지)`]],
  [
    'hours with an exception further down',
    [`${CONTRACT} 10:00~17:00`, '- 장소 : 견본주택', '- 4월 6일(화)은 14:00에 마감합니다.'],
  ],
  ['documents for joint title', [WINNERS, CONTRACT, `■ 부부 공동명의 서류접수 : ${LATER}`]],
  ['hours with a weekend exception', [`${CONTRACT} 평일 10:00~17:00, 토·일 10:00~13:00`]],
  [
    'hours repeated without their exception',
    [`${CONTRACT} 10:00~17:00 (마지막 날은 오전만)`, `${CONTRACT} 10:00~17:00`],
  ],
  [
    'hours that one day departs from',
    [`${CONTRACT} 10:00~17:00`, '■ 계약일 : 2027.04.07.(수) 10:00~14:00'],
  ],
  [
    'hours with a lunch break on one day only',
    [
      '■ 계약기간 : 2027.04.05.(월) ~ 04.06.(화) 10:00~16:00',
      '■ 계약일 : 2027.04.07.(수) 10:00~16:00 (점심시간 12:00~13:00)',
    ],
  ],
  ['hours struck out by an arrow', [`${CONTRACT} 10:00~17:00 → 10:00~15:00`]],
  [
    'a correction’s old column',
    [
      WINNERS,
      rows(
        '구분|당초|정정',
        `서류제출|${LATER}|별도 안내`,
        `계약체결|${DATES}\n10:00~17:00|${DATES}`,
      ),
    ],
  ],
  [
    'the reserves’ documents',
    [WINNERS, CONTRACT, rows('구분|서류제출 기간', `예비 순번|${LATER}`)],
  ],
  ['documents for an appeal', [WINNERS, CONTRACT, '■ 부적격 소명', `- 서류제출 기간 : ${LATER}`]],
  [
    'another block’s documents',
    [
      rows(
        '당첨자 발표|서류제출|계약체결',
        `2027.03.23.(화)|추후 안내|${DATES}`,
        `2027.03.24.(수)|${LATER}|2027.04.08.(목)`,
      ),
    ],
  ],
  ['the reserves’ draw', [WINNERS, '■ 예비입주자 동·호수 배정 결과 발표 : 2027.03.23.(화) 18:00']],
  ['a message to winners', ['■ 당첨자 발표 서비스', rows('알림톡|일시 : 2027.03.23.(화) 08:00')]],
  [
    'the desk for those who cannot apply online',
    ['■ 인터넷 사용이 어려운 분의 접수', `- 접수기간 : ${DATES} 10:00~15:00`],
    APPLY,
  ],
]) {
  test(`takes nothing from ${name}`, async () => {
    assert.deepEqual(await scheduleOf(blocks, dates), knownDates(dates).map(described));
  });
}

const STATED = 'contract 2027-04-05~2027-04-07 10:00-16:00';
const WITH_LUNCH = `${STATED} lunch 12:00-13:00`;

for (const [name, blocks, expected, dates = SALE] of [
  [
    'a morning and an afternoon',
    [`${CONTRACT} (오전) 10:00~12:00 / (오후) 13:00~16:00`],
    WITH_LUNCH,
  ],
  [
    'hours and lunch in a row of their own',
    [rows(`계약기간|${DATES}`, '계약시간|10:00~16:00 (12:00~13:00 점심시간)')],
    WITH_LUNCH,
  ],
  [
    'lunch in a note that names the stage',
    [
      rows('구분|기간|시간', `계약체결|${DATES}|10:00~16:00`),
      '※ 계약체결 시 점심시간(12:00~13:00)에는 쉽니다.',
    ],
    WITH_LUNCH,
  ],
  [
    'lunch named after its hours',
    [`${CONTRACT} 10:00~16:00 ※ 12시부터 13시까지는 점심시간`],
    WITH_LUNCH,
  ],
  [
    'hours that leave out days off',
    [`${CONTRACT} 10:00~16:00 (주말 제외, 점심시간 12:00~13:00)`],
    WITH_LUNCH,
  ],
  [
    'a correction’s new column',
    [rows('구분|정정 전|정정 후', `계약체결|${DATES}\n10:00~17:00|${DATES}\n10:00~16:00`)],
    STATED,
  ],
  [
    'a contract titled with its options',
    [heading('7. 공급계약 및 발코니 확장 계약'), `${CONTRACT} 10:00~16:00`],
    STATED,
  ],
  [
    'a sales office’s hours',
    [rows('당첨자 발표|계약체결', `2027.03.23.(화)|${DATES}`, '청약홈|분양사무실 (10:00~16:00)')],
    STATED,
  ],
  [
    'a moment under the winners’ heading',
    [heading('8. 당첨자 발표'), '○ 일 시 : 2027. 3. 23.(화) 16:00 예정'],
    'winnerAnnounce 2027-03-23 16:00',
  ],
  [
    'a label in brackets',
    ['ㅇ (신청기간) ’27. 4. 5.(월) 오전 10시부터 4. 7.(수) 오후 4시까지'],
    'priority1 2027-04-05~2027-04-07 10:00→16:00',
    APPLY,
  ],
]) {
  test(`reads ${name}`, async () => {
    const known = knownDates(dates).map(described);
    const added = (await scheduleOf(blocks, dates)).filter((line) => !known.includes(line));
    assert.deepEqual(added, [expected]);
  });
}
