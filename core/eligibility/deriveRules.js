import { CAPITAL_AREA } from '../regions/index.js';
import { smallestAreasOf } from './supplies.js';

export const ACCOUNT_OFFERS = ['ranked', 'convertibleRental'];
export const FIRST_PRIORITY_MONTHS = { regulated: 24, capital: 12, other: 6 };

/** 주택공급에 관한 규칙, 별표 2, in 만원. */
const DEPOSITS = [
  { upToM2: 85, seoulBusan: 300, metropolitan: 250, elsewhere: 200 },
  { upToM2: 102, seoulBusan: 600, metropolitan: 400, elsewhere: 300 },
  { upToM2: 135, seoulBusan: 1000, metropolitan: 700, elsewhere: 400 },
  { upToM2: Infinity, seoulBusan: 1500, metropolitan: 1000, elsewhere: 500 },
].map(({ upToM2, ...amounts }) => ({
  upToM2,
  won: Object.fromEntries(Object.entries(amounts).map(([place, sum]) => [place, sum * 10_000])),
}));

/** The deposit in won that a private home of this size needs, by where the applicant lives. */
export const depositsFor = (areaM2) => DEPOSITS.find((row) => areaM2 <= row.upToM2).won;

export const unregulatedAreaClass = (region) =>
  CAPITAL_AREA.includes(region) ? 'capital' : 'other';

function classifyArea(region, speculationZone, adjustmentZone) {
  if (speculationZone || adjustmentZone) return 'regulated';
  if (speculationZone === null || adjustmentZone === null) return null;
  return unregulatedAreaClass(region);
}

/** LH's own sales are all under 공공주택 특별법, whether or not a feed says so. */
const isSoldByLh = ({ offer, applySite, operator = '' }) =>
  offer === 'ranked' && (applySite === 'lh' || /토지주택공사|^LH/.test(operator));

/** A complex's `rules`, from the facts that its sources give. A fact left out is unknown. */
export function deriveRules(
  complex,
  {
    national = null,
    speculationZone = null,
    adjustmentZone = null,
    priceCapped = null,
    underPublicHousingAct = null,
    inPublicHousingDistrict = null,
    unitTypes = [],
    floorAreas = unitTypes.flatMap(({ areaM2 }) => areaM2 ?? []),
    residenceMonths = null,
    residencePage = null,
    rewinYears = null,
    rewinPage = null,
  } = {},
) {
  const { offer, region } = complex;
  const areaClass = classifyArea(region, speculationZone, adjustmentZone);
  const needsAccount = ACCOUNT_OFFERS.includes(offer);
  const accountMonths = needsAccount && areaClass ? FIRST_PRIORITY_MONTHS[areaClass] : null;
  const needsDeposit = needsAccount && national === false && floorAreas.length > 0;
  return {
    national,
    speculationZone,
    adjustmentZone,
    priceCapped,
    underPublicHousingAct: underPublicHousingAct ?? (isSoldByLh(complex) || null),
    inPublicHousingDistrict,
    areaClass,
    accountMonths,
    accountPayments: national ? accountMonths : null,
    deposits: needsDeposit ? depositsFor(Math.min(...floorAreas)) : null,
    floorAreas: [...new Set(floorAreas)].sort((a, b) => a - b),
    smallestAreas: smallestAreasOf(unitTypes),
    residenceMonths,
    residencePage,
    rewinYears,
    rewinPage,
  };
}
