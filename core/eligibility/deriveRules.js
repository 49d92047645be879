const CAPITAL_AREA = ['서울', '경기', '인천'];
export const ACCOUNT_OFFERS = ['ranked', 'convertibleRental'];
export const FIRST_PRIORITY_MONTHS = { regulated: 24, capital: 12, other: 6 };

/** 주택공급에 관한 규칙, 별표 2, in 만원. */
const DEPOSITS = [
  { upToM2: 85, seoulBusan: 300, metropolitan: 250, elsewhere: 200 },
  { upToM2: 102, seoulBusan: 600, metropolitan: 400, elsewhere: 300 },
  { upToM2: 135, seoulBusan: 1000, metropolitan: 700, elsewhere: 400 },
  { upToM2: Infinity, seoulBusan: 1500, metropolitan: 1000, elsewhere: 500 },
];

/** The deposit in won that a private home of this size needs, by where the applicant lives. */
export function depositsFor(areaM2) {
  const { upToM2, ...amounts } = DEPOSITS.find((row) => areaM2 <= row.upToM2);
  return Object.fromEntries(Object.entries(amounts).map(([place, sum]) => [place, sum * 10_000]));
}

export const unregulatedAreaClass = (region) =>
  CAPITAL_AREA.includes(region) ? 'capital' : 'other';

function classifyArea(region, speculationZone, adjustmentZone) {
  if (speculationZone || adjustmentZone) return 'regulated';
  if (speculationZone === null || adjustmentZone === null) return null;
  return unregulatedAreaClass(region);
}

/** A complex's `rules`, from the facts that its sources give. A fact left out is unknown. */
export function deriveRules(
  { offer, region },
  {
    national = null,
    speculationZone = null,
    adjustmentZone = null,
    priceCapped = null,
    floorAreas = [],
    residenceMonths = null,
    residencePage = null,
    rewinYears = null,
    rewinPage = null,
  } = {},
) {
  const areaClass = classifyArea(region, speculationZone, adjustmentZone);
  const needsAccount = ACCOUNT_OFFERS.includes(offer);
  const accountMonths = needsAccount && areaClass ? FIRST_PRIORITY_MONTHS[areaClass] : null;
  const needsDeposit = needsAccount && national === false && floorAreas.length > 0;
  return {
    national,
    speculationZone,
    adjustmentZone,
    priceCapped,
    areaClass,
    accountMonths,
    accountPayments: national ? accountMonths : null,
    deposits: needsDeposit ? depositsFor(Math.min(...floorAreas)) : null,
    floorAreas: [...new Set(floorAreas)].sort((a, b) => a - b),
    residenceMonths,
    residencePage,
    rewinYears,
    rewinPage,
  };
}
