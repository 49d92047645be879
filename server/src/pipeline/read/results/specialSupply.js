// 청약홈's table of special-supply applications. It gives counts, and no rates.
import { cellError, cleanText, parseNumber, rateOf, sumKnown } from '../facts/cells.js';

const RESIDENCES = ['CRSPAREA', 'CTPRVN', 'ETC_AREA'];

const byResidence = (name) => RESIDENCES.map((residence) => `${residence}_${name}_CNT`);

/** Each group's field for its units, before `_HSHLDCO`, and those for its applicants. */
const GROUPS = [
  { group: 'newlywed', unitsIn: 'NWWDS_NMTW', applicantsIn: byResidence('NWWDS_NMTW') },
  { group: 'firstTime', unitsIn: 'LFE_FRST', applicantsIn: byResidence('LFE_FRST') },
  { group: 'multiChild', unitsIn: 'MNYCH', applicantsIn: byResidence('MNYCH') },
  { group: 'newborn', unitsIn: 'NWBB_NWBBSHR', applicantsIn: byResidence('NWBB_NWBBSHR') },
  { group: 'youth', unitsIn: 'YGMN', applicantsIn: byResidence('YGMN') },
  { group: 'parents', unitsIn: 'OLD_PARNTS_SUPORT', applicantsIn: byResidence('OPS') },
  {
    group: 'agency',
    unitsIn: 'INSTT_RECOMEND',
    applicantsIn: ['INSTT_RECOMEND_DCSN_CNT', 'INSTT_RECOMEND_PREPAR_CNT'],
    isByNomination: true,
  },
  {
    group: 'relocated',
    unitsIn: 'TRANSR_INSTT_ENFSN',
    applicantsIn: ['TRANSR_INSTT_ENFSN_CNT'],
    isByNomination: true,
  },
];

function countIn(row, field) {
  const count = parseNumber(row[field]);
  if (!Number.isInteger(count) && !['', '-'].includes(cleanText(row[field]))) {
    throw cellError(row, field, 'a count');
  }
  return count ?? 0;
}

/** A type's special supply as one outcome, with its `groups`. None while applications are open. */
export function parseSpecialSupply(row) {
  if (/접수\s?(중|전|예정)/.test(cleanText(row.SUBSCRPT_RESULT_NM))) return [];
  const groups = GROUPS.flatMap(({ group, unitsIn, applicantsIn, isByNomination }) => {
    const units = countIn(row, `${unitsIn}_HSHLDCO`);
    const applicants = sumKnown(applicantsIn.map((field) => countIn(row, field)));
    const competitionRate = isByNomination ? null : rateOf(applicants, units);
    return units > 0 ? { group, units, applicants, competitionRate } : [];
  });
  const contested = groups.filter(({ competitionRate }) => competitionRate !== null);
  const total = (field) => sumKnown(contested.map((each) => each[field]));
  const rate = rateOf(total('applicants'), total('units'));
  return groups.length > 0 ? { supplyType: 'special', audience: null, rate, groups } : [];
}
