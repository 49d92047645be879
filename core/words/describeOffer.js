// A complex's place, size and price, as lists, its header and a shared link give them.
import { distinct } from '../collections.js';
import { formatWon, shortWon } from './money.js';

export const regionName = ({ t }, region) => t(`place.${region}`, { defaultValue: region });

/** "서울 서초구", or "Seoul 서초구". */
export const placeName = (words, { region, district }) =>
  `${regionName(words, region)} ${district}`.trim();

/** "59–84㎡", rounded down as type names are. Null where no source gives a size. */
export function sizeRange({ areaMinM2, areaMaxM2 }) {
  if (!areaMinM2) return null;
  return `${distinct([areaMinM2, areaMaxM2 ?? areaMinM2].map(Math.floor)).join('–')}㎡`;
}

/** "9억 8,000만–13억 4,000만 원", or in short "9.8–13.4억". A rental gives its deposit and rent. */
export function priceRange({ t }, { salePriceMin, salePriceMax, rent }, { isShort = false } = {}) {
  const write = isShort ? shortWon : formatWon;
  const rentParts = ['deposit', 'monthly']
    .filter((part) => rent?.[part])
    .map((part) => t(`offer.${part}`, { amount: write(rent[part]) }));
  if (rentParts.length) return rentParts.join(' · ');
  if (!salePriceMin) return null;
  const [low, high] = distinct([salePriceMin, salePriceMax ?? salePriceMin].map(write));
  if (!high) return low;
  const sharedUnit = isShort ? high.at(-1) : ' 원';
  return `${low.endsWith(sharedUnit) ? low.slice(0, -sharedUnit.length) : low}–${high}`;
}
