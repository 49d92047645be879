// 청약홈's five notice operations, and what each calls its kinds of home.
import { SPECIAL_CATEGORIES, SPECIAL_GROUPS, rememberingByIdentity } from '#core';
import { cellError, compactDay, sumKnown, cleanText } from '../facts/cells.js';
import { isPublicIssuer } from '../facts/issuers.js';
import { periodIn, parseRange } from '../facts/periods.js';
import { parseSpecialUnits } from './unitTypes.js';

const AUDIENCES = { CRSPAREA: 'local', ETC_GG: 'gyeonggi', ETC_AREA: 'other' };

const specialUnitsOf = rememberingByIdentity((types) => types.map(parseSpecialUnits));

/** Those of the special `groups` for which the unit types hold homes. */
function offeredAmong(groups, types) {
  const counts = specialUnitsOf(types);
  return groups.filter((group) => sumKnown(counts.map((count) => count[group])) > 0);
}

const categoriesOf = (types) => offeredAmong(SPECIAL_CATEGORIES, types);
const specialRange = (row) => parseRange(row, 'SPSPLY_RCEPT_BGNDE', 'SPSPLY_RCEPT_ENDDE');
const saleType = (row) => (isPublicIssuer(cleanText(row.BSNS_MBY_NM)) ? 'publicApt' : 'privateApt');

function pick(row, field, choices) {
  const choice = choices[Number(row[field] ?? NaN)];
  if (!choice) throw cellError(row, field, 'a known code');
  return choice;
}

function apartmentType(row, offer) {
  const isNewlywedTown = Number(row.HOUSE_SECD) === 10;
  const isPrivate = Number(row.HOUSE_DTL_SECD) === 1;
  if (offer === 'ranked') return isPrivate && !isNewlywedTown ? saleType(row) : 'publicApt';
  if (isPrivate) return 'privateRental';
  return cleanText(row.HOUSE_NM).includes('행복주택') ? 'happyHousing' : 'publicRental';
}

function apartment(row, types) {
  const offer = pick(row, 'RENT_SECD', ['ranked', 'convertibleRental', 'publicRental']);
  const categories = categoriesOf(types);
  const hasOthers =
    categories.length === 0 ||
    offeredAmong(SPECIAL_GROUPS, types).some((group) => !categories.includes(group));
  const special = [...categories, ...(hasOthers ? ['none'] : [])].flatMap((supplyCategory) =>
    periodIn(specialRange(row), { stage: 'special', supplyCategory }),
  );
  const ranked = [1, 2].flatMap((rank) =>
    Object.entries(AUDIENCES).flatMap(([area, audience]) => {
      const field = `GNRL_RNK${rank}_${area}`;
      const range = parseRange(row, `${field}_RCPTDE`, `${field}_ENDDE`);
      return periodIn(range, { stage: `priority${rank}`, audience });
    }),
  );
  return {
    offer,
    housingType: apartmentType(row, offer),
    categories: Number(row.HOUSE_SECD) === 10 ? [...categories, 'newlywed'] : categories,
    national: { 1: false, 3: true }[Number(row.HOUSE_DTL_SECD)] ?? null,
    applications: [...special, ...ranked],
  };
}

/** An offer with no ranks. A special supply on days of its own is a second window of the stage. */
function withoutRanks(row, types, { offer, housingType, stage = 'unranked' }) {
  const general =
    parseRange(row, 'GNRL_RCEPT_BGNDE', 'GNRL_RCEPT_ENDDE') ??
    parseRange(row, 'SUBSCRPT_RCEPT_BGNDE', 'SUBSCRPT_RCEPT_ENDDE');
  const special = specialRange(row);
  const isApart = special?.from !== general?.from || special?.to !== general?.to;
  return {
    offer,
    housingType,
    categories: categoriesOf(types),
    national: null,
    applications: [
      ...periodIn(isApart && special, { stage, audience: '특별공급' }),
      ...periodIn(general, { stage }),
    ],
  };
}

const OFFICETEL = { offer: 'officetel', housingType: 'officetel' };
const PRIVATE_RENTAL = { offer: 'privateRental', housingType: 'privateRental' };
const URBAN_KINDS = {
  1: { offer: 'officetel', housingType: 'urbanHousing' },
  2: OFFICETEL,
  3: PRIVATE_RENTAL,
  4: OFFICETEL,
};

const leftoverSale = (row, types, offer) =>
  withoutRanks(row, types, { offer, stage: offer, housingType: saleType(row) });

/** A date filter compares text, so it must be spelt as its operation spells dates. */
const dashedDay = (day) => day;

export const APPLYHOME_KINDS = [
  { name: 'apartments', operation: 'APT', spellDay: dashedDay, describe: apartment },
  {
    name: 'officetels',
    operation: 'UrbtyOfctl',
    spellDay: dashedDay,
    describe: (row, types) => withoutRanks(row, types, pick(row, 'HOUSE_DTL_SECD', URBAN_KINDS)),
  },
  {
    name: 'unranked',
    operation: 'Remndr',
    spellDay: dashedDay,
    describe: (row, types) =>
      leftoverSale(row, types, pick(row, 'HOUSE_SECD', { 4: 'unranked', 6: 'remaining' })),
  },
  {
    name: 'rentals',
    operation: 'PblPvtRent',
    countsAllInSupply: true,
    spellDay: compactDay,
    describe: (row, types) => withoutRanks(row, types, PRIVATE_RENTAL),
  },
  {
    name: 'random',
    operation: 'OPT',
    spellDay: compactDay,
    describe: (row, types) => leftoverSale(row, types, 'random'),
  },
];
