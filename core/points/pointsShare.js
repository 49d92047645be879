// How much of a private sale's 1st priority goes by points (주택공급에 관한 규칙, Art. 28②④).
import { CAPITAL_AREA } from '../regions/index.js';

const SMALL_M2 = 60;
const MIDDLE_M2 = 85;

function percentByPoints({ region, rules }, areaM2) {
  const { speculationZone, adjustmentZone, inPublicHousingDistrict } = rules;
  if (areaM2 <= MIDDLE_M2) {
    // Outside regulated areas the local government sets it, up to 40%.
    if (!speculationZone && !adjustmentZone) return null;
    return areaM2 <= SMALL_M2 ? 40 : 70;
  }
  if (speculationZone) return 80;
  if (speculationZone === null || adjustmentZone === null) return null;
  if (adjustmentZone) return 50;
  // A capital-area 공공주택지구 on former greenbelt has a share of its own, which no flag gives.
  return CAPITAL_AREA.includes(region) && inPublicHousingDistrict !== false ? null : 0;
}

/** 국민주택 is won by savings and unranked offers by lot, so there points would mislead. */
export const isWonByPoints = ({ offer, housingType, rules }) =>
  offer === 'ranked' && !(rules.national ?? housingType === 'publicApt');

/** `{points, lottery}` in percent for a type of this exclusive area. Null unless the flags settle it. */
export function pointsShare(complex, areaM2) {
  if (complex.offer !== 'ranked' || complex.rules.national !== false || !areaM2) return null;
  const points = percentByPoints(complex, areaM2);
  return points === null ? null : { points, lottery: 100 - points };
}
