import BigNumber from 'bignumber.js';
import { distinct } from '../collections.js';
import { addDays, addMonths } from '../time/index.js';
import { NEAREST_DEALS } from './benchmarks.js';
import { complexNameKey } from './complexName.js';
import { medianOf } from './median.js';
import { partialSaleKind } from './saleKinds.js';

export const MIN_DEALS = 3;
const AREA_TOLERANCE_M2 = 10;
const PERIOD_MONTHS = 12;
export const NEWER_HOME_YEARS = 10;
// A district can have thousands of deals of one size, and a phone keeps them.
const MOST_DEALS_LISTED = 150;
// Names such as 현대 or 주공1 recur all over a district.
const LONGEST_COMMON_NAME = 4;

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
function nearestFirst(deals, scopes, areaM2) {
  const sets = scopes.map((scope) => new Set(scope.deals));
  const remoteness = (deal) => sets.findIndex((set) => set.has(deal));
  const sizeGap = (deal) => Math.round(Math.abs(deal.areaM2 - areaM2));
  const lastResort = ({ day, name, price, areaM2, floor, presale, buildYear }) =>
    `${day} ${name} ${price} ${areaM2} ${floor} ${presale} ${buildYear}`;
  return [...deals].sort(
    (a, b) =>
      remoteness(a) - remoteness(b) ||
      sizeGap(a) - sizeGap(b) ||
      (lastResort(a) < lastResort(b) ? 1 : -1),
  );
}

/** Keeps the nearest few and, of the rest, an even spread by price, so that a chart keeps its shape. */
function thinned(deals) {
  if (deals.length <= MOST_DEALS_LISTED) return deals;
  const rest = deals.slice(NEAREST_DEALS).sort((a, b) => a.price - b.price);
  const places = MOST_DEALS_LISTED - NEAREST_DEALS;
  const step = (rest.length - 1) / (places - 1);
  const kept = new Set(Array.from({ length: places }, (_, n) => rest[Math.round(n * step)]));
  return deals.filter((deal, index) => index < NEAREST_DEALS || kept.has(deal));
}

/** True up to 10 years old or still being built, false if older, and null if no year is given. */
export function isNewerHome({ presale, buildYear }, day) {
  if (presale) return true;
  return buildYear ? Number(day.slice(0, 4)) - buildYear <= NEWER_HOME_YEARS : null;
}

/** From the first scope that has enough deals. `salePrice` is null where no estimate may be made. */
function estimateFrom(scopes, salePrice) {
  const enough = scopes.find(({ deals }) => deals.length >= MIN_DEALS);
  const { deals, ...scope } = enough ?? scopes.at(-1);
  const prices = deals.map(({ price }) => price);
  const medianPrice = enough && salePrice ? Math.round(medianOf(prices)) : null;
  const estimatedGain = medianPrice && new BigNumber(salePrice).minus(medianPrice).toNumber();
  return [{ ...scope, dealCount: deals.length, medianPrice, estimatedGain }, deals];
}

function buildYearsOf(deals) {
  const years = distinct(deals.flatMap(({ buildYear }) => buildYear ?? []));
  return years.length > 0 ? { from: Math.min(...years), to: Math.max(...years) } : null;
}

function compareSize(size, { complex, place, deals, today }) {
  const salePrice = partialSaleKind(complex) ? null : size.salePrice;
  const scopes = comparisonScopes(complex.name, place, similarIn(deals, size.saleAreaM2));
  const [estimate, used] = estimateFrom(scopes, salePrice);
  const hasOlder = used.some((deal) => isNewerHome(deal, today) === false);
  const newerScopes = scopes.map((scope) => ({
    ...scope,
    deals: scope.deals.filter((deal) => isNewerHome(deal, today)),
  }));
  return {
    ...size,
    ...estimate,
    buildYears: buildYearsOf(used),
    newer: hasOlder ? estimateFrom(newerScopes, salePrice)[0] : null,
    deals: thinned(nearestFirst(used, scopes, size.saleAreaM2)).map(({ dong, ...deal }) => deal),
  };
}

/**
 * A sale's PriceComparison. `sizes` are from `saleSizes`, `place` from `locateAddress`, and `deals`
 * are its district's, uncancelled: `{name, dong, day, areaM2, price, floor, presale, buildYear}`.
 */
export function compareWithDeals({ complex, sizes, place, deals, source, today }) {
  const period = dealPeriod(today);
  const inPeriod = deals.filter(({ day }) => day >= period.periodStart && day <= period.periodEnd);
  return {
    complexId: complex.id,
    reason: partialSaleKind(complex),
    source,
    ...period,
    sizes: sizes.map((size) => compareSize(size, { complex, place, deals: inPeriod, today })),
  };
}
