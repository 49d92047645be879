import BigNumber from 'bignumber.js';
import { distinct, groupedBy } from '../collections.js';
import { addDays, addMonths } from '../time/index.js';
import { complexNameKey } from './complexName.js';
import { medianOf, midpointOf } from './median.js';

export const MIN_DEALS = 3;
const AREA_TOLERANCE_M2 = 10;
const PERIOD_MONTHS = 12;
const NEAREST_DEALS = 5;
// Names such as 현대 or 주공1 recur all over a district.
const LONGEST_COMMON_NAME = 4;

export const isForRent = ({ offer }) => offer.endsWith('Rental');

/** Both ends count. In floating point, 84.99 - 10 would miss 74.99. */
export const similarAreaRange = (areaM2) =>
  [-AREA_TOLERANCE_M2, AREA_TOLERANCE_M2].map((gap) => new BigNumber(areaM2).plus(gap).toNumber());

function similarIn(homes, areaM2) {
  const [least, most] = similarAreaRange(areaM2);
  return homes.filter((home) => home.areaM2 >= least && home.areaM2 <= most);
}

export const dealPeriod = (today) => ({
  periodStart: addDays(addMonths(today, -PERIOD_MONTHS), 1),
  periodEnd: today,
});

const unitsIn = (types) => types.reduce((sum, { units }) => sum + (units ?? 0), 0);
const withMostUnits = (groups) =>
  groups.sort((a, b) => unitsIn(b) - unitsIn(a) || a[0].areaM2 - b[0].areaM2)[0];

/**
 * The size with the most units, and the midpoint price of the types near it; null with no priced
 * type. 84A and 84B are one size, and the larger in number gives it its exact area.
 */
export function pickMainSale(unitTypes) {
  const priced = unitTypes.filter(({ areaM2, price }) => areaM2 > 0 && price > 0);
  const size = withMostUnits([...groupedBy(priced, ({ areaM2 }) => Math.floor(areaM2)).values()]);
  if (!size) return null;
  const [{ areaM2 }] = withMostUnits(size.map((type) => [type]));
  const prices = similarIn(priced, areaM2).map(({ price }) => price);
  const salePrice = Math.round(midpointOf(Math.min(...prices), Math.max(...prices)));
  return { saleAreaM2: areaM2, salePrice };
}

/** 광명4동 is an office's area within the legal 광명동, and an 읍 or 면 holds its 리. */
export const isInDong = (deal, dong) =>
  Boolean(dong) &&
  [dong, dong.replace(/제?\d+(?=[동리]$)/, '')].some((name) =>
    `${deal.dong} `.startsWith(`${name} `),
  );

function comparisonScopes(name, { region, district, dong }, deals) {
  const key = complexNameKey(name);
  const inDong = deals.filter((deal) => isInDong(deal, dong));
  const candidates = key.length > LONGEST_COMMON_NAME ? deals : inDong;
  const isSameName = (other) => key && complexNameKey(other) === key;
  const names = new Set(distinct(candidates.map((deal) => deal.name)).filter(isSameName));
  const inComplex = candidates.filter((deal) => names.has(deal.name));
  return [
    { scope: 'complex', scopeName: [...names].sort()[0], deals: inComplex },
    { scope: 'dong', scopeName: dong, deals: inDong },
    { scope: 'district', scopeName: district || region, deals },
  ];
}

/** The closest place first, then the closest size, then the latest. Ties never hang on input order. */
function nearestDeals(deals, scopes, areaM2) {
  const sets = scopes.map((scope) => new Set(scope.deals));
  const remoteness = (deal) => sets.findIndex((set) => set.has(deal));
  const sizeGap = (deal) => Math.round(Math.abs(deal.areaM2 - areaM2));
  const lastResort = ({ day, name, price, areaM2, floor, presale }) =>
    `${day} ${name} ${price} ${areaM2} ${floor} ${presale}`;
  return [...deals]
    .sort(
      (a, b) =>
        remoteness(a) - remoteness(b) ||
        sizeGap(a) - sizeGap(b) ||
        (lastResort(a) < lastResort(b) ? 1 : -1),
    )
    .slice(0, NEAREST_DEALS);
}

/**
 * A sale's PriceBenchmark records. `sale` is from `pickMainSale`, `place` from `locateAddress`, and
 * `deals` are its district's, uncancelled: `{name, dong, day, areaM2, price, floor, presale}`.
 */
export function compareWithDeals({ complex, sale, place, deals, source, today }) {
  const period = dealPeriod(today);
  const comparable = similarIn(deals, sale.saleAreaM2).filter(
    ({ day }) => day >= period.periodStart && day <= period.periodEnd,
  );
  const scopes = comparisonScopes(complex.name, place, comparable);
  const enough = scopes.find((scope) => scope.deals.length >= MIN_DEALS);
  const { deals: used, ...scope } = enough ?? scopes.at(-1);
  const medianPrice = enough ? Math.round(medianOf(used.map(({ price }) => price))) : null;
  const estimatedGain = enough ? new BigNumber(sale.salePrice).minus(medianPrice).toNumber() : null;
  const comparison = { ...sale, ...scope, ...period, medianPrice, dealCount: used.length };

  return nearestDeals(used, scopes, sale.saleAreaM2).map((deal) => ({
    complexId: complex.id,
    compareName: deal.name,
    dealPrice: deal.price,
    dealDate: deal.day,
    areaM2: deal.areaM2,
    floor: deal.floor,
    presale: deal.presale,
    source,
    estimatedGain,
    ...comparison,
  }));
}
