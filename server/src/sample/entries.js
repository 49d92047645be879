// Invented operator's entries, for what only an announcement would say.
import { stringify } from 'yaml';
import { addDays } from '#core';
import { builtTerms, unbuiltTerms } from './terms.js';

const printed = (range) => [...new Set(range)].map((day) => day.replaceAll('-', '.')).join(' ~ ');
const overnight = ([from, to], open, close) =>
  `${printed([from])} ${open} ~ ${printed([to])} ${close}`;
const items = (pairs) => Object.entries(pairs).map(([label, value]) => ({ label, value }));
const criterion = (label, points) => ({
  label,
  options: Object.entries(points).map(([option, value]) => ({ label: option, points: value })),
});

const DOCUMENTS = items({
  '공통 서류': '주민등록표 등본·초본, 가족관계증명서, 신분증',
  '발급 기준': '모집공고일 이후에 발급한 것만 인정',
});

const SALE_SUMMARIES = {
  incomeAssets: items({
    '신혼부부 소득': '도시근로자 월평균소득 140% 이하 (맞벌이 160%)',
    '부동산 자산': '3억 3,100만 원 이하',
  }),
  specialEligibility: items({
    신혼부부: '혼인 기간 7년 이내인 무주택 세대구성원',
    생애최초: '세대원 모두 집을 가진 적이 없고, 소득세를 5년 이상 낸 분',
    다자녀: '미성년 자녀가 2명 이상인 무주택 세대구성원',
  }),
  documents: DOCUMENTS,
};

const RENTAL_SUMMARIES = {
  incomeAssets: items({
    소득: '도시근로자 월평균소득 70% 이하',
    총자산: '3억 3,700만 원 이하',
    자동차: '3,800만 원 이하',
  }),
  rent: items({ 임대조건: '주변 시세의 60~80%', 임대기간: '2년마다 재계약' }),
  specialEligibility: items({ 우선공급: '신혼부부, 한부모가족, 다자녀가구' }),
  documents: DOCUMENTS,
};

const PAYMENTS = criterion('청약저축 납입 횟수', { '6회 이상': 1, '12회 이상': 2, '24회 이상': 3 });
const SCORE_TABLES = [
  {
    title: '일반공급 배점',
    criteria: [
      criterion('해당 지역 거주 기간', { '1년 이상': 1, '3년 이상': 2, '5년 이상': 3 }),
      criterion('미성년 자녀 수', { '2명': 2, '3명 이상': 3 }),
      PAYMENTS,
      criterion('과거 임대주택 계약', { '최근 3년 이내': -3, '최근 1년 이내': -5 }),
    ],
  },
  {
    title: '신혼부부 우선공급 배점',
    criteria: [criterion('혼인 기간', { '7년 이내': 1, '5년 이내': 2, '3년 이내': 3 }), PAYMENTS],
  },
];

const ENTRIES = {
  lunchBreak(notice) {
    const { feed, days, isRegulated } = notice;
    const contract = `${printed(days.contract)} 10:00~17:00 (점심시간 12:00~13:00)`;
    if (feed !== 'apartment') return { schedule: { contract }, terms: builtTerms(notice) };
    const documents = [2, 7].map((count) => addDays(days.winners[0], count));
    return {
      schedule: { documents: `${printed(documents)} 10:00~16:00`, contract },
      rules: isRegulated ? { rewinYears: 10, residenceMonths: 24 } : {},
      terms: unbuiltTerms(notice),
      summaries: SALE_SUMMARIES,
    };
  },
  lottery: () => ({
    summaries: { ...RENTAL_SUMMARIES, rent: undefined },
    scoreTables: [{ title: '일반공급', lottery: true }],
  }),
  scored: () => ({ summaries: RENTAL_SUMMARIES, scoreTables: SCORE_TABLES }),
  byHand: ({ name, region, address, link, noticeDate, days }) => ({
    name,
    region,
    address,
    noticeDate,
    housingType: 'publicRental',
    operator: '서울주택도시개발공사',
    announcementUrl: link,
    units: 84,
    rent: { deposit: '3억 2,000만' },
    unitTypes: [{ name: '59A', areaM2: 59.9, units: 84, deposit: '3억 2,000만' }],
    schedule: {
      priority1: overnight(days.apply, '10:00', '17:00'),
      documents: { when: printed(days.documents), shortlist: `${printed(days.shortlist)} 16:00` },
      winnerAnnounce: `${printed(days.winners)} 16:00`,
      contract: [
        { channel: 'online', when: overnight(days.contract, '10:00', '17:00') },
        {
          channel: 'inPerson',
          when: `${printed([addDays(days.contract[1], -1), days.contract[1]])} 10:00~17:00 (점심시간 12:00~13:00)`,
        },
      ],
    },
    summaries: RENTAL_SUMMARIES,
    scoreTables: SCORE_TABLES,
  }),
};

/** The YAML text of each notice that has an entry. */
export const sampleEntries = (notices) =>
  notices
    .filter(({ entry }) => entry)
    .map((notice) => stringify({ id: notice.id, ...ENTRIES[notice.entry](notice) }));
