import { distinct } from '../collections.js';
import { districtsIn } from './districts.js';

const MERGED = '전남광주통합특별시';

// The current name comes first. 광주시 is left out, since it is also a city in 경기.
const FULL_NAMES = {
  서울: ['서울특별시', '서울시'],
  경기: ['경기도'],
  인천: ['인천광역시', '인천직할시', '인천시'],
  부산: ['부산광역시', '부산직할시', '부산시'],
  대구: ['대구광역시', '대구직할시', '대구시'],
  광주: [MERGED, '광주광역시', '광주직할시'],
  대전: ['대전광역시', '대전직할시', '대전시'],
  울산: ['울산광역시', '울산시'],
  세종: ['세종특별자치시', '세종시'],
  강원: ['강원특별자치도', '강원도'],
  충북: ['충청북도'],
  충남: ['충청남도'],
  전북: ['전북특별자치도', '전라북도'],
  전남: [MERGED, '전라남도'],
  경북: ['경상북도'],
  경남: ['경상남도'],
  제주: ['제주특별자치도', '제주도'],
};
export const CAPITAL_AREA = ['서울', '경기', '인천'];
const METROPOLITAN = ['서울', '인천', '부산', '대구', '광주', '대전', '울산', '세종'];

export const isMetropolitan = (region) => METROPOLITAN.includes(region);

/** Every name a region has gone by: the current one first, the short one last. */
export const regionSpellings = (region) =>
  FULL_NAMES[region] ? [...FULL_NAMES[region], region] : [];

/** The 시 and 군 that one can be resident in. A metropolitan city counts as a whole. */
export const citiesIn = (region) =>
  isMetropolitan(region) ? [] : distinct(districtsIn(region).map(({ city }) => city));

/** The unit whose residents are local (해당지역), or null if the district doesn't say. */
export function localCity(region, district) {
  if (isMetropolitan(region)) return region;
  return citiesIn(region).find((city) => district?.startsWith(city)) ?? null;
}
