// Invented notices as the rows of 청약홈's tables.
import { compactDay, supplyArea } from './wire.js';

const KINDS = {
  apartment: { operation: 'APT', codes: { HOUSE_SECD: '01', RENT_SECD: '0' } },
  urban: { operation: 'UrbtyOfctl', codes: { HOUSE_SECD: '02', HOUSE_DTL_SECD: '01' } },
  officetel: { operation: 'UrbtyOfctl', codes: { HOUSE_SECD: '02', HOUSE_DTL_SECD: '02' } },
  unranked: { operation: 'Remndr', codes: { HOUSE_SECD: '04' } },
  remaining: { operation: 'Remndr', codes: { HOUSE_SECD: '06' } },
  privateRental: { operation: 'PblPvtRent', codes: { HOUSE_SECD: '03' }, spell: compactDay },
  random: { operation: 'OPT', codes: { HOUSE_SECD: '11' }, spell: compactDay },
};

const idCells = ({ key }) => ({ HOUSE_MANAGE_NO: key, PBLANC_NO: key });

function rankedFields({ days, region, isRegulated, isNational }) {
  const rank = (number, area, [from, to]) => ({
    [`GNRL_RNK${number}_${area}_RCPTDE`]: from,
    [`GNRL_RNK${number}_${area}_ENDDE`]: to,
  });
  const regulated = isRegulated ? 'Y' : 'N';
  return {
    HOUSE_DTL_SECD: isNational ? '03' : '01',
    CNSTRCT_ENTRPS_NM: '예시건설(주)',
    PUBLIC_HOUSE_SPCLW_APPLC_AT: isNational ? 'Y' : 'N',
    SPSPLY_RCEPT_BGNDE: days.special[0],
    SPSPLY_RCEPT_ENDDE: days.special[1],
    ...rank(1, 'CRSPAREA', days.local),
    ...rank(1, 'ETC_AREA', days.other),
    ...rank(2, 'CRSPAREA', days.second),
    ...rank(2, 'ETC_AREA', days.second),
    ...(region === '경기' && {
      ...rank(1, 'ETC_GG', days.other),
      ...rank(2, 'ETC_GG', days.second),
    }),
    SPECLT_RDN_EARTH_AT: regulated,
    MDAT_TRGET_AREA_SECD: regulated,
    PARCPRC_ULS_AT: isRegulated || isNational ? 'Y' : 'N',
  };
}

function detailRow(notice) {
  const { codes, spell = (day) => day } = KINDS[notice.feed];
  const { apply, winners, contract } = notice.days;
  return {
    ...idCells(notice),
    ...codes,
    HOUSE_NM: notice.name,
    SUBSCRPT_AREA_CODE_NM: notice.region,
    HSSPLY_ADRES: notice.address,
    TOT_SUPLY_HSHLDCO: notice.homes.reduce((sum, [, units]) => sum + units, 0),
    BSNS_MBY_NM: notice.isNational ? '예시도시공사' : '예시건설(주)',
    PBLANC_URL: notice.link,
    HMPG_ADRES: notice.link,
    MDHS_TELNO: notice.phone.replaceAll('-', ''),
    MVN_PREARNGE_YM: compactDay(notice.moveInMonth),
    RCRIT_PBLANC_DE: spell(notice.noticeDate),
    PRZWNER_PRESNATN_DE: spell(winners[0]),
    CNTRCT_CNCLS_BGNDE: spell(contract[0]),
    CNTRCT_CNCLS_ENDDE: spell(contract[1]),
    ...(apply
      ? { SUBSCRPT_RCEPT_BGNDE: spell(apply[0]), SUBSCRPT_RCEPT_ENDDE: spell(apply[1]) }
      : rankedFields(notice)),
  };
}

export function specialUnits(units, { isNational }) {
  const tenth = units / 10;
  return {
    SUPLY_HSHLDCO: units / 2,
    SPSPLY_HSHLDCO: units / 2,
    NWWDS_HSHLDCO: isNational ? tenth : 2 * tenth,
    NWBB_HSHLDCO: isNational ? tenth : 0,
    LFE_FRST_HSHLDCO: tenth,
    MNYCH_HSHLDCO: tenth,
    INSTT_RECOMEND_HSHLDCO: tenth,
  };
}

const UNITS_BY_GROUP = {
  apartment: specialUnits,
  remaining: (units) => ({ SUPLY_HSHLDCO: units - 1, SPSPLY_HSHLDCO: 1 }),
  privateRental: (units) => ({
    GNSPLY_HSHLDCO: units * 0.8,
    SPSPLY_YGMN_HSHLDCO: units / 10,
    SPSPLY_NEW_MRRG_HSHLDCO: units / 10,
  }),
};

const unitTypeRows = (notice) =>
  notice.homes.map(([area, units, price], index) => ({
    ...idCells(notice),
    MODEL_NO: `0${index + 1}`,
    SUPLY_HSHLDCO: units,
    SUPLY_AR: supplyArea(area),
    ...(['UrbtyOfctl', 'PblPvtRent'].includes(KINDS[notice.feed].operation)
      ? { TP: `${Math.floor(area)}A`, EXCLUSE_AR: String(area), SUPLY_AMOUNT: String(price) }
      : { HOUSE_TY: `${area.toFixed(4).padStart(8, '0')}A`, LTTOT_TOP_AMOUNT: String(price) }),
    ...UNITS_BY_GROUP[notice.feed]?.(units, notice),
  }));

/** The notice and unit-type tables, by operation name. */
export function applyhomeTables(notices) {
  const tables = {};
  for (const notice of notices.filter(({ feed }) => KINDS[feed])) {
    const name = `get${KINDS[notice.feed].operation}LttotPblanc`;
    (tables[`${name}Detail`] ??= []).push(detailRow(notice));
    (tables[`${name}Mdl`] ??= []).push(...unitTypeRows(notice));
  }
  return tables;
}
