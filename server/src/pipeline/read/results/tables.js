// 청약홈's tables of results. Each row becomes outcomes: a unit type in one round, for one audience.
import { cellError, parseNumber, cleanText } from '../facts/cells.js';
import { parseSpecialSupply } from './specialSupply.js';

const MOST_POINTS = 84;
const AUDIENCES = { 1: 'local', 2: 'other', 3: 'gyeonggi' };
const RENTAL_GROUPS = { '00': 'general', SY: 'youth', SN: 'newlywed', SO: 'elderly' };
const RESUPPLY_GROUPS = {
  NORMAL: 'general',
  MNYCH: 'multiChild',
  NWWDS: 'newlywed',
  LFE_FRST: 'firstTime',
  OLD_PARNTS_SUPORT: 'parents',
  INSTT_RECOMEND: 'agency',
};

const isBlank = (text) => text === '' || text === '-';

function known(row, field, choices, spell = Number) {
  const choice = choices[spell(cleanText(row[field]))];
  if (!choice) throw cellError(row, field, 'a known code');
  return choice;
}

/** `(△104)` means that 104 units were left over. It is no rate. */
function parseRate(row, field) {
  const text = cleanText(row[field]);
  const shortfall = parseNumber(text.match(/^\(?\s?△\s?([\d,]+)\s?\)?$/)?.[1]);
  const rate = parseNumber(text);
  if (rate === null && shortfall === null && !isBlank(text)) throw cellError(row, field, 'a rate');
  return { rate: rate || null, shortfall };
}

/** 0 is written where the units went by lottery or were not filled. */
function parseCutoff(row) {
  const text = cleanText(row.LWET_SCORE);
  const points = isBlank(text) ? 0 : parseNumber(text);
  if (points === null || points > MOST_POINTS) throw cellError(row, 'LWET_SCORE', 'a score');
  return points || null;
}

const competition = (row, fields, prefix = '') => ({
  supplyType: 'general',
  audience: null,
  units: parseNumber(row[`${prefix}HSHLDCO`] ?? row.SUPLY_HSHLDCO),
  applicants: parseNumber(row[`${prefix}REQ_CNT`]),
  ...parseRate(row, `${prefix}CMPET_RATE`),
  ...fields,
});

const parseAudience = (row) => known(row, 'RESIDE_SECD', AUDIENCES);

/** By the source of a notice: its operations, each with how to read a row. */
export const RESULT_TABLES = {
  'applyhome-apartments': {
    getAPTLttotPblancCmpet: (row) =>
      competition(row, {
        supplyType: known(row, 'SUBSCRPT_RANK_CODE', { 1: 'priority1', 2: 'priority2' }),
        audience: parseAudience(row),
      }),
    getAptLttotPblancScore: (row) => ({
      supplyType: 'priority1',
      audience: parseAudience(row),
      cutoff: parseCutoff(row),
    }),
    getAPTSpsplyReqstStus: parseSpecialSupply,
  },
  'applyhome-officetels': {
    getUrbtyOfctlLttotPblancCmpet: (row) =>
      competition(row, { audience: cleanText(row.RESIDNT_PRIOR_AT) === 'Y' ? 'local' : null }),
  },
  'applyhome-unranked': {
    getRemndrLttotPblancCmpet: (row) => competition(row),
    getCancResplLttotPblancCmpet: (row) =>
      Object.entries(RESUPPLY_GROUPS)
        .filter(([group]) => parseNumber(row[`${group}_HSHLDCO`]) > 0)
        .map(([group, supplyType]) => competition(row, { supplyType }, `${group}_`)),
  },
  'applyhome-rentals': {
    getPblPvtRentLttotPblancCmpet: (row) =>
      competition(row, {
        supplyType: known(row, 'SPSPLY_KND_CODE', RENTAL_GROUPS, (code) => code.padStart(2, '0')),
        units: parseNumber(row.SPSPLY_KND_HSHLDCO ?? row.SUPLY_HSHLDCO),
      }),
  },
  'applyhome-random': { getOPTLttotPblancCmpet: (row) => competition(row) },
};
