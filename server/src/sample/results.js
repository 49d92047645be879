// Invented results for the invented notices whose applications are over.
import { addDays } from '#core';
import { specialUnits } from './applyhomeRows.js';

const OPERATIONS = {
  officetel: 'getUrbtyOfctlLttotPblancCmpet',
  urban: 'getUrbtyOfctlLttotPblancCmpet',
  unranked: 'getRemndrLttotPblancCmpet',
  random: 'getOPTLttotPblancCmpet',
};

const inventOutcome = (units, applicants) => ({
  REQ_CNT: String(applicants),
  CMPET_RATE: applicants < units ? `(△${units - applicants})` : (applicants / units).toFixed(2),
});

function specialCounts(allUnits, demand, isNational) {
  const units = specialUnits(allUnits, { isNational });
  const group = (name, count, popularity) => ({
    [`${name}_HSHLDCO`]: count,
    [`CRSPAREA_${name}_CNT`]: Math.round(count * demand * popularity),
  });
  return {
    ...group('NWWDS_NMTW', units.NWWDS_HSHLDCO, 0.6),
    ...group('NWBB_NWBBSHR', units.NWBB_HSHLDCO, 0.5),
    ...group('LFE_FRST', units.LFE_FRST_HSHLDCO, 1.1),
    ...group('MNYCH', units.MNYCH_HSHLDCO, 0.15),
    INSTT_RECOMEND_HSHLDCO: units.INSTT_RECOMEND_HSHLDCO,
    INSTT_RECOMEND_DCSN_CNT: units.INSTT_RECOMEND_HSHLDCO - 1,
  };
}

function tableRows({ key, feed, homes, isRegulated, isNational }) {
  return homes.flatMap(([area, allUnits], index) => {
    const units = feed === 'apartment' ? allUnits / 2 : allUnits;
    // Outside regulated areas the middle type falls short.
    const demand = isRegulated ? 64.3 + index * 21 : [12.4, 0.8, 5.7][index];
    const row = {
      HOUSE_MANAGE_NO: key,
      HOUSE_TY: `${area.toFixed(4)}A`,
      SUPLY_HSHLDCO: units,
      ...inventOutcome(units, Math.round(units * demand) + (key % 5)),
    };
    if (feed !== 'apartment') return OPERATIONS[feed] ? [[OPERATIONS[feed], row]] : [];
    const local = { ...row, RESIDE_SECD: '01', SUBSCRPT_RANK_CODE: 1 };
    const cutoff = demand < 1 || isNational ? 0 : Math.round(38 + Math.sqrt(demand) * 3.4);
    return [
      ['getAPTLttotPblancCmpet', local],
      ['getAPTSpsplyReqstStus', { ...row, ...specialCounts(allUnits, demand, isNational) }],
      ['getAptLttotPblancScore', { ...local, LWET_SCORE: String(cutoff) }],
    ];
  });
}

/** The tables of results, by operation name. */
export function sampleResultTables(notices, today) {
  const tables = {};
  // From the eve of winners, so that a new installation has some cut-offs on any day.
  const tomorrow = addDays(today, 1);
  const decided = notices.filter(({ homes, days }) => homes && days.winners?.[0] <= tomorrow);
  for (const [operation, row] of decided.flatMap(tableRows)) (tables[operation] ??= []).push(row);
  return tables;
}
