// Invented terms of sale, as an operator would copy them from an announcement.
import { addDays, addMonths } from '#core';

const INSTALMENTS = 6;
const MONTHS_BETWEEN_INSTALMENTS = 4;

const PAPERS = [
  '신분증',
  '주민등록표 등본 (전체 포함)',
  '가족관계증명서 (상세)',
  '인감증명서와 인감도장',
  { name: '배우자의 주민등록표 등본', condition: '배우자와 세대가 분리된 경우' },
];
const SPECIAL_PAPERS = [
  { name: '혼인관계증명서 (상세)', group: '신혼부부' },
  { name: '소득세 납부 입증 서류', group: '생애최초' },
];

const showHouse = ({ place }) => `견본주택 (${place} 9998)`;

/** A building yet to go up: a 계약금 in two parts, or in one of 20%, then six instalments. */
export function unbuiltTerms(notice) {
  const { days, isRegulated } = notice;
  const down = isRegulated
    ? { downPercent: 20, balancePercent: 20 }
    : {
        downPercent: 10,
        balancePercent: 30,
        downParts: [{ amount: '1,000만' }, { daysAfterSigning: 30 }],
      };
  return {
    resaleBan: isRegulated ? '3년' : '1년',
    residenceDuty: isRegulated ? '3년' : '없음',
    contractPlace: showHouse(notice),
    payments: {
      ...down,
      interimPercent: 60,
      interimDays: Array.from({ length: INSTALMENTS }, (_, index) =>
        addMonths(days.contract[0], (index + 1) * MONTHS_BETWEEN_INSTALMENTS),
      ),
      hasInterimLoan: !isRegulated,
    },
    papers: [...PAPERS, ...SPECIAL_PAPERS],
  };
}

/** A finished home: the balance is due within two months, and 무순위 calls its reserves. */
export const builtTerms = (notice) => ({
  resaleBan: '없음',
  residenceDuty: '없음',
  contractPlace: showHouse(notice),
  payments: {
    downPercent: 10,
    interimPercent: 0,
    balancePercent: 90,
    balanceDay: addDays(notice.days.contract[1], 45),
  },
  ...(notice.feed === 'unranked' && { reserveDraw: `${notice.days.contract[1]} 14:00` }),
  papers: PAPERS,
});
