import { isForRent } from '#core';
import { amountOf, dayOf, linkOf, numberOf, placeOf, sumOf, textOf } from '../facts/cells.js';
import { lhNoticeIn, siteOfLink, siteOfOperator } from '../facts/issuers.js';
import { periodIn, rangeOf } from '../facts/periods.js';

const MANWON = 10_000;

const flagOf = (value) => ({ Y: true, N: false })[textOf(value)] ?? null;

function unitTypeOf(type, isRental) {
  // `084.9961A` holds the exclusive area. SUPLY_AR is larger, and fits no deal.
  const name = textOf(type.HOUSE_TY ?? type.TP).replace(/^0+/, '');
  return {
    name,
    areaM2: numberOf(type.EXCLUSE_AR ?? name.match(/^[\d.]+/)),
    units: sumOf([numberOf(type.SUPLY_HSHLDCO), numberOf(type.SPSPLY_HSHLDCO)]),
    price: isRental ? null : amountOf(type.LTTOT_TOP_AMOUNT ?? type.SUPLY_AMOUNT, MANWON),
  };
}

/** 청약홈 also lists what is applied for on a corporation's own site, at that site's hours. */
function applySiteOf(row, homepage, operator) {
  const isNeverSold = Number(row.RENT_SECD) === 2;
  const takesItsOwn = isNeverSold || !dayOf(row, 'SPSPLY_RCEPT_BGNDE');
  const site = siteOfLink(homepage) ?? (takesItsOwn ? siteOfOperator(operator) : null);
  return site ?? (isNeverSold ? 'other' : 'applyhome');
}

const typeOrder = (type) => `${textOf(type.MODEL_NO)} ${textOf(type.HOUSE_TY ?? type.TP)}`;

export function applyhomeFacts(kind, row, unorderedTypes) {
  // The portal's order varies, and must not look like a change.
  const types = unorderedTypes.toSorted((a, b) => typeOrder(a).localeCompare(typeOrder(b), 'en'));
  const { applications, national, ...described } = kind.describe(row, types);
  const operator = textOf(row.BSNS_MBY_NM);
  const homepage = linkOf(row.HMPG_ADRES) ?? linkOf(`http://${textOf(row.HMPG_ADRES)}`);
  const announcementUrl = linkOf(row.PBLANC_URL);
  return {
    ...described,
    ...placeOf(textOf(row.HSSPLY_ADRES), row.SUBSCRPT_AREA_CODE_NM),
    name: textOf(row.HOUSE_NM),
    operator,
    applySite: applySiteOf(row, homepage, operator),
    announcementUrl,
    noticeDate: dayOf(row, 'RCRIT_PBLANC_DE'),
    units: numberOf(row.TOT_SUPLY_HSHLDCO),
    unitTypes: types.map((type) => unitTypeOf(type, isForRent(described))),
    rules: {
      national,
      speculationZone: flagOf(row.SPECLT_RDN_EARTH_AT),
      adjustmentZone: flagOf(row.MDAT_TRGET_AREA_SECD),
      priceCapped: flagOf(row.PARCPRC_ULS_AT),
    },
    periods: [
      ...applications,
      ...periodIn(rangeOf(row, 'PRZWNER_PRESNATN_DE'), { stage: 'winnerAnnounce' }),
      ...periodIn(rangeOf(row, 'CNTRCT_CNCLS_BGNDE', 'CNTRCT_CNCLS_ENDDE'), { stage: 'contract' }),
    ],
    pdf: announcementUrl && { page: announcementUrl },
    sameAs: lhNoticeIn(homepage),
  };
}
