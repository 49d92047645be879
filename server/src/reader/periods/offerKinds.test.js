// The schedules of 무순위, 임의공급 and 재공급 offers, officetels and private rentals, as they are served.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyFindings } from '../../pipeline/compose/applyFindings.js';
import { table } from '../testing/inventedPdf.js';
import { described, findingsInSale, knownDates } from '../testing/reading.js';

const KNOWN = knownDates({
  unranked: '2027-04-12',
  winnerAnnounce: '2027-04-15',
  contract: '2027-04-23',
});
const [APPLY, WINNERS, PAPERS, SIGN] = ['12.(월)', '15.(목)', '20.(화)', '23.(금)'].map(
  (day) => `2027.04.${day}`,
);
const APPLICATION = 'unranked 2027-04-12 09:00-17:30';
const DOCUMENTS = 'documents 2027-04-20 10:00-16:00';
const CONTRACT = 'contract 2027-04-23 10:00-16:00';
const OVERVIEW = table([
  ['구분', '입주자모집공고일', '청약접수일', '당첨자발표일', '계약일'],
  ['일정', '2027.04.07.(수)', APPLY, WINNERS, SIGN],
]);

for (const [name, expected, ...blocks] of [
  [
    'stages as columns, with hours among the methods',
    [APPLICATION, DOCUMENTS, CONTRACT],
    table([
      ['구분', '무순위(사후) 접수', '당첨자발표', '서류접수', '계약체결'],
      ['일정', APPLY, WINNERS, PAPERS, SIGN],
      [
        '방법',
        '청약홈\n(09:00~17:30)',
        '청약홈\n개별조회',
        '견본주택\n(10:00~16:00)',
        '견본주택\n(10:00~16:00)',
      ],
    ]),
  ],
  [
    'an application named by its kind of offer',
    [APPLICATION],
    OVERVIEW,
    table([
      ['구분', '신청대상자', '신청일시', '신청방법'],
      ['계약취소주택 재공급', '무주택세대주', `${APPLY}\n09:00~17:30`, '인터넷 청약'],
    ]),
  ],
  [
    'a re-offer of cancelled contracts in a heading',
    [APPLICATION],
    OVERVIEW,
    '■ 계약취소주택 청약신청 일정 및 장소',
    table([
      ['구분', '신청일시', '신청방법'],
      ['일반공급', `${APPLY}\n09:00~17:30`, '인터넷 청약'],
    ]),
  ],
  [
    'winners and reserves signing on one day',
    [CONTRACT],
    OVERVIEW,
    '■ 계약 체결 일정',
    table([
      ['구분', '계약기간', '계약장소'],
      ['당첨자', `${SIGN} 10:00~16:00`, '견본주택'],
      ['예비입주자', `${SIGN} 17:00~18:00`, '^'],
    ]),
  ],
  [
    'the reserves’ draw below the contract',
    [CONTRACT],
    OVERVIEW,
    `■ 당첨자 계약 일시 : ${SIGN} 10:00~16:00`,
    `■ 예비입주자 동·호 배정 일시 : ${SIGN} 17:30까지 입장완료 후 계약`,
  ],
  [
    'papers handed in at the signing',
    ['documents 2027-04-23 10:00-16:00', CONTRACT],
    OVERVIEW,
    table([
      ['구분', '일시', '장소'],
      ['서류제출 및 계약체결', `${SIGN}\n10:00~16:00`, '견본주택'],
    ]),
  ],
  [
    'a check of eligibility that is the documents’ day',
    [DOCUMENTS],
    OVERVIEW,
    `■ 당첨자 자격확인 서류 제출 일시 : ${PAPERS} 10시~16시`,
  ],
  [
    'papers called 구비서류',
    [DOCUMENTS],
    OVERVIEW,
    table([
      ['구분', '제출기간', '제출장소'],
      ['당첨자 구비서류 제출', `${PAPERS} 10:00~16:00`, '견본주택'],
    ]),
  ],
  [
    'an officetel’s refund beside its winners',
    [APPLICATION, 'winnerAnnounce 2027-04-15 16:00', CONTRACT],
    table([
      ['청약접수', '당첨자 발표', '청약신청금 환불', '계약체결'],
      [
        `${APPLY}\n09:00~17:30`,
        `${WINNERS}\n16:00 이후`,
        '2027.04.16.(금)\n09:00 이후',
        `${SIGN}\n10:00~16:00`,
      ],
    ]),
  ],
  [
    'an application with its deposit in one label',
    [APPLICATION],
    OVERVIEW,
    table([
      ['구분', '일시', '방법'],
      ['청약접수 및 청약신청금 납부', `${APPLY} 09:00~17:30`, '청약홈'],
    ]),
  ],
  [
    'a contract with its payment in one label',
    [CONTRACT],
    OVERVIEW,
    table([
      ['구분', '일시', '장소'],
      ['계약체결 및 계약금 납부', `${SIGN} 10:00~16:00`, '견본주택'],
    ]),
  ],
  [
    'a contract under a heading that names its payment',
    [CONTRACT],
    OVERVIEW,
    '■ 계약 체결 및 계약금 납부',
    `- 일시 : ${SIGN} 10:00~16:00`,
  ],
  [
    'homes chosen at the signing',
    [CONTRACT],
    OVERVIEW,
    `■ 동·호 지정 및 계약체결 : ${SIGN} 오전 10시 ~ 오후 4시`,
  ],
  [
    'a private rental’s tenants',
    [APPLICATION, 'winnerAnnounce 2027-04-15 16:00', CONTRACT],
    table([
      ['구분', '일시'],
      ['임차인 모집 접수', `${APPLY} 09:00~17:30`],
      ['임차인 선정 발표', `${WINNERS} 16:00`],
      ['임대차계약 체결', `${SIGN} 10:00~16:00`],
    ]),
  ],
  [
    'hours in a column of their own',
    [DOCUMENTS, CONTRACT],
    OVERVIEW,
    table([
      ['구분', '일자', '시간', '장소'],
      ['서류접수', PAPERS, '10:00~16:00', '견본주택'],
      ['정당계약', SIGN, '10:00~16:00', '^'],
    ]),
  ],
  [
    'a count of days between the dates and the hours',
    [CONTRACT],
    OVERVIEW,
    `■ 계약기간 : ${SIGN} (1일간) 10:00~16:00`,
  ],
  [
    'hours from and until',
    [CONTRACT],
    OVERVIEW,
    `■ 계약일시 : 2027년 4월 23일(금) 10시부터 16시까지`,
  ],
  [
    'a contract in a sentence',
    [CONTRACT],
    OVERVIEW,
    `■ 계약체결은 ${SIGN} 10:00~16:00에 견본주택에서 진행합니다.`,
  ],
  [
    'hours without a leading zero',
    [APPLICATION],
    OVERVIEW,
    `■ 청약 접수 일시 : ${APPLY} 9:00 ~ 17:30`,
  ],
  [
    'an application called 임의공급',
    [APPLICATION],
    OVERVIEW,
    `■ 임의공급(2차) : ${APPLY} (청약홈 인터넷 : 09:00~17:30)`,
  ],
  [
    'papers checked before the contract',
    [DOCUMENTS],
    OVERVIEW,
    '■ 입주대상자 자격검증서류 제출',
    table([
      ['구분', '일정', '장소'],
      ['당첨자', `${PAPERS}\n10:00~16:00`, '견본주택'],
      ['예비입주자', '별도 통보', '^'],
    ]),
  ],
  [
    'a check of eligibility, which may be the issuer’s own work',
    [CONTRACT],
    OVERVIEW,
    table([
      ['구분', '일시'],
      ['당첨자 자격검증', `${PAPERS} 10:00~16:00`],
      ['계약', `${SIGN} 10:00~16:00`],
    ]),
  ],
  [
    'papers handed in before signing',
    [DOCUMENTS],
    OVERVIEW,
    `■ 계약체결 전 서류제출 기간 : ${PAPERS} 10:00~16:00`,
  ],
  [
    'papers of winners and reserves together',
    [DOCUMENTS],
    OVERVIEW,
    `■ 당첨자 및 예비입주자 서류접수 : ${PAPERS} 10:00~16:00`,
  ],
  ['hours with AM and PM', [CONTRACT], OVERVIEW, `■ 계약일시 : ${SIGN} AM 10:00 ~ PM 4:00`],
  ['hours below the table', [CONTRACT], OVERVIEW, '※ 계약 가능 시간 : 10:00~16:00'],
  [
    'an appeal’s papers on another day',
    [DOCUMENTS],
    OVERVIEW,
    `■ 서류제출 : ${PAPERS} 10:00~16:00`,
    '■ 부적격 소명서류 제출 : 2027.04.22.(목) 10:00~12:00',
  ],
  [
    'the first offer’s dates, recalled',
    [CONTRACT],
    OVERVIEW,
    '■ 최초 입주자모집공고의 계약기간 : 2026.11.02.(월) ~ 2026.11.04.(수) 09:00~18:00',
    `■ 계약기간 : ${SIGN} 10:00~16:00`,
  ],
  [
    'a day for paying under the contract’s heading',
    [],
    OVERVIEW,
    '■ 계약 체결 및 계약금 납부',
    `- 납부 일시 : ${SIGN} 09:00~15:00`,
  ],
  [
    'hours for paying, which are not the contract’s',
    [],
    OVERVIEW,
    `■ 계약금 입금 시간 : ${SIGN} 09:00~15:00`,
  ],
  [
    'contract hours that differ by kind of home',
    [],
    OVERVIEW,
    table([
      ['구분', '계약일시'],
      ['1군', `${SIGN} 10:00~12:00`],
      ['2군', `${SIGN} 13:00~16:00`],
    ]),
  ],
]) {
  test(name, async () => {
    const served = applyFindings(KNOWN, await findingsInSale(...blocks));
    const timed = served.filter(({ hours, time }) => hours || time).map(described);
    assert.deepEqual(timed.toSorted(), expected.toSorted());
  });
}
