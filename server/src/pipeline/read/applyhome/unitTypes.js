// The rows of 청약홈's unit-type tables, whose fields differ with the kind of notice.
import { parseAmount, parseNumber, sumKnown, cleanText } from '../facts/cells.js';

const MANWON = 10_000;

/** Each special group's field, before `_HSHLDCO`. Those with `SPSPLY_` are private rentals'. */
const GROUP_FIELDS = {
  NWWDS: 'newlywed',
  LFE_FRST: 'firstTime',
  MNYCH: 'multiChild',
  NWBB: 'newborn',
  YGMN: 'youth',
  OLD_PARNTS_SUPORT: 'parents',
  INSTT_RECOMEND: 'agency',
  TRANSR_INSTT_ENFSN: 'relocated',
  ETC: 'other',
  SPSPLY_NEW_MRRG: 'newlywed',
  SPSPLY_YGMN: 'youth',
  SPSPLY_AGED: 'elderly',
};

const countField = (name) => `${name}_HSHLDCO`;
const countIn = (row, name) => parseNumber(row[countField(name)]);
// Spelt once, since every import reads them in tens of thousands of rows.
const GROUP_COUNTS = Object.entries(GROUP_FIELDS).map(([name, group]) => [countField(name), group]);

export function parseSpecialUnits(row) {
  const units = {};
  let unspecified = countIn(row, 'SPSPLY');
  for (const [field, group] of GROUP_COUNTS) {
    const count = parseNumber(row[field]);
    if (count !== null) units[group] = count;
    unspecified -= count;
  }
  return unspecified > 0 ? { ...units, unspecified } : units;
}

/** In a 공공지원민간임대 row, SUPLY_HSHLDCO is the total. Elsewhere it is the general supply. */
export function parseUnitType(row, { isRental, countsAllInSupply }) {
  // `084.9961A` holds the exclusive area. SUPLY_AR is larger, and fits no deal.
  const name = cleanText(row.HOUSE_TY ?? row.TP).replace(/^0+/, '');
  const amount = parseAmount(row.LTTOT_TOP_AMOUNT ?? row.SUPLY_AMOUNT, MANWON);
  return {
    name,
    areaM2: parseNumber(row.EXCLUSE_AR ?? name.match(/^[\d.]+/)),
    supplyAreaM2: parseNumber(row.SUPLY_AR) || null,
    price: isRental ? null : amount,
    deposit: isRental ? amount : null,
    units: sumKnown([countIn(row, 'SUPLY'), countIn(row, 'SPSPLY')]),
    generalUnits: countIn(row, countsAllInSupply ? 'GNSPLY' : 'SUPLY'),
    specialUnits: parseSpecialUnits(row),
  };
}
