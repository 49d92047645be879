// Invented notices. Districts are real, so that deals can be matched; names and lots are not.
// Dates are days after the notice's Monday: a number is one day, and a pair is a range.

const RANKED = { special: 0, local: 1, other: 1, second: 2, winners: 9, contract: [21, 23] };
const ONE_WINDOW = { apply: [0, 1], winners: 4, contract: [7, 8] };

/** `[exclusive m², homes, price or deposit in 만원]` */
const FAMILY_HOMES = (price) => [
  [59.98, 120, Math.round(price * 0.74)],
  [74.92, 60, Math.round(price * 0.9)],
  [84.97, 240, price],
];

/** Each comes round every four weeks, in its `week`, under a new name. */
export const WEEKLY_NOTICES = [
  {
    week: 0,
    feed: 'apartment',
    place: '서울특별시 서초구 반포동',
    title: '반포 {name} 리버뷰',
    isRegulated: true,
    homes: FAMILY_HOMES(238_000),
    days: { ...RANKED, other: 2, second: 3 },
    entry: 'lunchBreak',
  },
  {
    week: 0,
    feed: 'apartment',
    place: '경기도 성남시 분당구 야탑동',
    title: '야탑 {name} 센트럴',
    homes: FAMILY_HOMES(112_000),
    // The same winner day as the one above.
    days: RANKED,
  },
  {
    week: 0,
    feed: 'lhRental',
    place: '인천광역시 부평구 부평동',
    title: '부평 {name} 행복주택 입주자 모집',
    programme: 'happy',
    homes: [
      [21.5, 90, 3200, '대학생,청년'],
      [36.8, 60, 5900, '신혼부부'],
    ],
    days: { apply: [2, 4], shortlist: 10, documents: [11, 15], winners: 31, contract: [43, 45] },
    hours: ['10:00', '16:00'],
    entry: 'lottery',
  },
  {
    week: 0,
    feed: 'officetel',
    place: '서울특별시 영등포구 당산동',
    title: '당산 {name} 오피스텔',
    homes: [
      [29.4, 80, 39_800],
      [44.6, 40, 61_500],
    ],
    days: { apply: 3, winners: 7, contract: [9, 10] },
  },
  {
    week: 1,
    feed: 'apartment',
    place: '부산광역시 해운대구 우동',
    title: '해운대 {name} 마리나',
    homes: FAMILY_HOMES(98_000),
    days: { ...RANKED, local: [1, 2], other: [1, 2], second: 3 },
    entry: 'lunchBreak',
  },
  {
    week: 1,
    feed: 'lhSale',
    place: '경기도 남양주시 다산동',
    title: '남양주 {name} A-3블록 공공분양',
    homes: FAMILY_HOMES(56_000),
    days: { special: [0, 1], apply: [2, 3], winners: 11, documents: [15, 18], contract: [36, 38] },
    hours: ['10:00', '17:00'],
  },
  {
    week: 1,
    feed: 'privateRental',
    place: '대전광역시 유성구 도룡동',
    title: '유성 {name} 공공지원민간임대',
    homes: [[59.7, 180, 17_500]],
    days: { apply: [2, 3], winners: 8, contract: [14, 16] },
  },
  {
    week: 1,
    feed: 'myhomeRental',
    place: '전북특별자치도 전주시 덕진구 송천동',
    title: '전주 {name} 국민임대 예비입주자 모집',
    homes: [[46.7, 150, 2100]],
    days: { apply: [3, 7], winners: 32 },
    entry: 'scored',
  },
  {
    week: 2,
    feed: 'apartment',
    place: '경기도 수원시 영통구 망포동',
    title: '망포 {name} 포레',
    isNational: true,
    homes: FAMILY_HOMES(68_000),
    days: { ...RANKED, other: 2, second: 3 },
    entry: 'lunchBreak',
  },
  {
    week: 2,
    feed: 'manual',
    place: '서울특별시 강동구 고덕동',
    title: '고덕 {name} 장기전세주택',
    days: { apply: [1, 3], shortlist: 9, documents: [10, 14], winners: 18, contract: [22, 25] },
    entry: 'byHand',
  },
  {
    week: 2,
    feed: 'urban',
    place: '서울특별시 관악구 봉천동',
    title: '봉천 {name} 스테이',
    homes: [[24.8, 64, 32_900]],
    days: { apply: 4, winners: 9, contract: [11, 12] },
  },
  {
    week: 2,
    feed: 'unranked',
    place: '대구광역시 수성구 범어동',
    title: '범어 {name} 파크(무순위)',
    homes: [[84.9, 12, 89_000]],
    days: ONE_WINDOW,
  },
  {
    week: 3,
    feed: 'apartment',
    place: '충청남도 천안시 서북구 불당동',
    title: '불당 {name} 더힐',
    homes: FAMILY_HOMES(52_000),
    days: RANKED,
  },
  {
    week: 3,
    feed: 'lhNewlywed',
    place: '경기도 고양시 덕양구 도내동',
    title: '고양 {name} S-2블록 신혼희망타운',
    homes: [[55.9, 310, 42_000]],
    days: { apply: [2, 4], winners: 10, documents: [16, 19], contract: [37, 39] },
    hours: ['10:00', '17:00'],
  },
  {
    week: 3,
    feed: 'lhRental',
    place: '강원특별자치도 원주시 무실동',
    title: '원주 {name} 국민임대 입주자 모집',
    programme: 'national',
    homes: [[39.6, 200, 1500]],
    days: { apply: [1, 4], shortlist: 11, documents: [14, 17], winners: 38 },
    entry: 'scored',
  },
  {
    week: 3,
    feed: 'lhSale',
    place: '세종특별자치시 산울동',
    title: '세종 {name} M4블록 공공분양',
    homes: [],
    days: {},
  },
];

const SHORT_OFFER = { apply: [-3, -2], winners: 0, contract: [2, 4] };

/**
 * One a day, in turn, dated from its winner day. So on any day something is open, winners are
 * posted today and tonight, and a contract is running.
 */
export const DAILY_NOTICES = [
  {
    feed: 'unranked',
    place: '서울특별시 마포구 아현동',
    title: '아현 {name} 스퀘어(무순위)',
    homes: [[59.9, 3, 104_000]],
  },
  {
    feed: 'remaining',
    place: '경기도 하남시 망월동',
    title: '미사 {name} 레이크(재공급)',
    homes: [[84.8, 2, 71_000]],
  },
  {
    feed: 'random',
    place: '인천광역시 연수구 송도동',
    title: '송도 {name} 베이(임의공급)',
    homes: [[84.9, 18, 78_000]],
  },
].map((template) => ({ ...template, days: SHORT_OFFER, monthsToMoveIn: 2, entry: 'lunchBreak' }));
