import { isForRent } from '#core';
import {
  parseDayCell,
  parseLink,
  parseMonth,
  parseNumber,
  parsePhone,
  locatePlace,
  cleanText,
} from '../facts/cells.js';
import { lhNoticeIn, siteOfLink, siteOfIssuer } from '../facts/issuers.js';
import { periodIn, parseRange } from '../facts/periods.js';
import { parseUnitType } from './unitTypes.js';

const parseFlag = (value) => ({ Y: true, N: false })[cleanText(value)] ?? null;

/** Many are written without a scheme, and some cells hold words in place of an address. */
function parseHomepage(text) {
  const link = parseLink(/^https?:/i.test(text) ? text : `http://${text}`);
  return link && new URL(link).hostname.includes('.') ? link : null;
}

/** 청약홈 also lists what is applied for on a corporation's own site, at that site's hours. */
function decideApplySite(row, homepage, issuer) {
  const isNeverSold = Number(row.RENT_SECD) === 2;
  const takesItsOwn = isNeverSold || !parseDayCell(row, 'SPSPLY_RCEPT_BGNDE');
  const site = siteOfLink(homepage) ?? (takesItsOwn ? siteOfIssuer(issuer) : null);
  return site ?? (isNeverSold ? 'other' : 'applyhome');
}

const inEnglishOrder = new Intl.Collator('en').compare;
const typeOrder = (type) => `${cleanText(type.MODEL_NO)} ${cleanText(type.HOUSE_TY ?? type.TP)}`;

export function applyhomeFacts(kind, row, unorderedTypes) {
  // The portal's order varies, and must not look like a change.
  const types = unorderedTypes
    .map((type) => ({ type, order: typeOrder(type) }))
    .sort((a, b) => inEnglishOrder(a.order, b.order))
    .map(({ type }) => type);
  const { applications, national, ...described } = kind.describe(row, types);
  const issuer = cleanText(row.BSNS_MBY_NM);
  const homepage = parseHomepage(cleanText(row.HMPG_ADRES));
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
    unitTypes: types.map((type) =>
      parseUnitType(type, { ...kind, isRental: isForRent(described) }),
    ),
    phone: parsePhone(row.MDHS_TELNO),
    website: homepage,
    builder: cleanText(row.CNSTRCT_ENTRPS_NM).replace(/^-$/, '') || null,
    moveInMonth: parseMonth(row.MVN_PREARNGE_YM),
    underPublicHousingAct: parseFlag(row.PUBLIC_HOUSE_SPCLW_APPLC_AT),
    rules: {
      national,
      speculationZone: parseFlag(row.SPECLT_RDN_EARTH_AT),
      adjustmentZone: parseFlag(row.MDAT_TRGET_AREA_SECD),
      priceCapped: parseFlag(row.PARCPRC_ULS_AT),
      inPublicHousingDistrict: parseFlag(row.PUBLIC_HOUSE_EARTH_AT),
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
