import { DISTRICTS } from './districts.js';

const words = (text) => text.split(' ');

// 인천's old 구, by the new one that took the listed places and the one that took the rest.
const INCHEON_SPLITS = {
  중구: {
    part: '영종구',
    places: words('영종 운북 중산 운남 운서 을왕 남북 덕교 무의 용유'),
    rest: '제물포구',
  },
  서구: {
    part: '검단구',
    places: words('검단 마전 불로 대곡 원당 당하 오류 왕길 백석 시천 아라 금곡'),
    rest: '서해구',
  },
};

/** Districts that addresses still name, and today's districts that each became. */
export const FORMER_DISTRICTS = [
  { region: '인천', name: '중구', successors: ['영종구', '제물포구'] },
  { region: '인천', name: '서구', successors: ['검단구', '서해구'] },
  { region: '인천', name: '동구', successors: ['제물포구'] },
  { region: '인천', name: '남구', successors: ['미추홀구'] },
  { region: '충북', name: '청원군', successors: ['청주시'] },
  { region: '경남', name: '마산시', successors: ['창원시 마산합포구', '창원시 마산회원구'] },
  { region: '경남', name: '진해시', successors: ['창원시 진해구'] },
];

/** Which successor of a split 구 holds the dong, or failing that a place in the text; or null. */
export function successorHolding(formerName, { dong, text }) {
  const split = INCHEON_SPLITS[formerName];
  if (!split) return null;
  if (dong) return split.places.some((place) => dong.startsWith(place)) ? split.part : split.rest;
  return text.includes(split.part.slice(0, -1)) ? split.part : null;
}

const codesStarting = (prefix) =>
  DISTRICTS.filter(({ code }) => code.startsWith(prefix)).map(({ code }) => code);
const renumbered = (from, to, retiredIn) =>
  codesStarting(to).map((code) => [from + code.slice(2), retiredIn, [code]]);

const RETIRED_CODES = [
  ...renumbered('42', '51', '2023-06'),
  ['47720', '2023-07', ['27720']],
  ...renumbered('45', '52', '2024-01'),
  ['41190', '2024-01', codesStarting('4119')],
  ['41590', '2026-02', codesStarting('4159')],
  ['28110', '2026-07', ['28125', '28155']],
  ['28140', '2026-07', ['28125']],
  ['28260', '2026-07', ['28275', '28290']],
  ...DISTRICTS.filter((district) => district.codeBeforeMerger).map((district) => [
    district.codeBeforeMerger,
    '2026-07',
    [district.code],
  ]),
].map(([code, retiredIn, successors]) => ({ code, retiredIn, successors }));

/** The retired codes that covered any of these: `{ code, retiredIn: 'YYYY-MM', successors }`. */
export const retiredCodesCovering = (codes) =>
  RETIRED_CODES.filter(({ successors }) => successors.some((code) => codes.includes(code)));
