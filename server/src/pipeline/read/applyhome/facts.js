import { isForRent } from '#core';
import {
  parseAmount,
  parseDayCell,
  parseLink,
  parseNumber,
  locatePlace,
  sumKnown,
  cleanText,
} from '../facts/cells.js';
import { lhNoticeIn, siteOfLink, siteOfIssuer } from '../facts/issuers.js';
import { periodIn, parseRange } from '../facts/periods.js';

const MANWON = 10_000;

const parseFlag = (value) => ({ Y: true, N: false })[cleanText(value)] ?? null;

function parseUnitType(type, isRental) {
  // `084.9961A` holds the exclusive area. SUPLY_AR is larger, and fits no deal.
  const name = cleanText(type.HOUSE_TY ?? type.TP).replace(/^0+/, '');
  return {
    name,
    areaM2: parseNumber(type.EXCLUSE_AR ?? name.match(/^[\d.]+/)),
    units: sumKnown([parseNumber(type.SUPLY_HSHLDCO), parseNumber(type.SPSPLY_HSHLDCO)]),
    price: isRental ? null : parseAmount(type.LTTOT_TOP_AMOUNT ?? type.SUPLY_AMOUNT, MANWON),
  };
}

/** 청약홈 also lists what is applied for on a corporation's own site, at that site's hours. */
function decideApplySite(row, homepage, issuer) {
  const isNeverSold = Number(row.RENT_SECD) === 2;
  const takesItsOwn = isNeverSold || !parseDayCell(row, 'SPSPLY_RCEPT_BGNDE');
  const site = siteOfLink(homepage) ?? (takesItsOwn ? siteOfIssuer(issuer) : null);
  return site ?? (isNeverSold ? 'other' : 'applyhome');
}

const typeOrder = (type) => `${cleanText(type.MODEL_NO)} ${cleanText(type.HOUSE_TY ?? type.TP)}`;

export function applyhomeFacts(kind, row, unorderedTypes) {
  // The portal's order varies, and must not look like a change.
  const types = unorderedTypes.toSorted((a, b) => typeOrder(a).localeCompare(typeOrder(b), 'en'));
  const { applications, national, ...described } = kind.describe(row, types);
  const issuer = cleanText(row.BSNS_MBY_NM);
  const homepage = parseLink(row.HMPG_ADRES) ?? parseLink(`http://${cleanText(row.HMPG_ADRES)}`);
  const announcementUrl = parseLink(row.PBLANC_URL);
  return {
    ...described,
    ...locatePlace(cleanText(row.HSSPLY_ADRES), row.SUBSCRPT_AREA_CODE_NM),
    name: cleanText(row.HOUSE_NM),
    operator: issuer,
    applySite: decideApplySite(row, homepage, issuer),
    announcementUrl,
    noticeDate: parseDayCell(row, 'RCRIT_PBLANC_DE'),
    units: parseNumber(row.TOT_SUPLY_HSHLDCO),
    unitTypes: types.map((type) => parseUnitType(type, isForRent(described))),
    rules: {
      national,
      speculationZone: parseFlag(row.SPECLT_RDN_EARTH_AT),
      adjustmentZone: parseFlag(row.MDAT_TRGET_AREA_SECD),
      priceCapped: parseFlag(row.PARCPRC_ULS_AT),
    },
    periods: [
      ...applications,
      ...periodIn(parseRange(row, 'PRZWNER_PRESNATN_DE'), { stage: 'winnerAnnounce' }),
      ...periodIn(parseRange(row, 'CNTRCT_CNCLS_BGNDE', 'CNTRCT_CNCLS_ENDDE'), {
        stage: 'contract',
      }),
    ],
    pdf: announcementUrl && { page: announcementUrl },
    sameAs: lhNoticeIn(homepage),
  };
}
