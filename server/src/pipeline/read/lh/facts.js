import { distinct, isApplication } from '#core';
import {
  parseAmount,
  parseDayCell,
  requireId,
  leastKnown,
  parseLink,
  parseMonth,
  parseNumber,
  parsePhone,
  locatePlace,
  sumKnown,
  cleanText,
} from '../facts/cells.js';
import { categoriesOfTitle, classifySale, splitTitle } from '../facts/titles.js';
import { lhPeriods } from './periods.js';

// UPP_AIS_TP_CD, AIS_TP_CD and SPL_INF_TP_CD values.
const SALE_CATEGORIES = ['05', '39'];
const NEWLYWED_CATEGORY = '39';
const HAPPY_HOUSING_TYPES = ['10', '42'];
const CONVERTED_SALE_SHAPE = '051';
const CONVERTIBLE_RENTAL_SHAPE = '060';

const LARGEST_NATIONAL_M2 = 85;

const won = (amount) => `${amount.toLocaleString('ko-KR')}원`;

export const parseLhState = (row) => {
  const status = cleanText(row.PAN_SS);
  if (status.includes('취소') || splitTitle(cleanText(row.PAN_NM)).isCancellation)
    return 'cancelled';
  // It is the replaced notice that carries this mark, not its correction.
  return status === '정정공고중' ? 'corrected' : 'listed';
};

export const describeListEntry = (row) =>
  [row.PAN_SS, row.PAN_NT_ST_DT, row.CLSG_DT, row.PAN_NM].map(cleanText).join(' ');

function classifyOffer(row, title) {
  if (HAPPY_HOUSING_TYPES.includes(row.AIS_TP_CD)) {
    return { housingType: 'happyHousing', offer: 'publicRental' };
  }
  if (!SALE_CATEGORIES.includes(row.UPP_AIS_TP_CD)) {
    const isConvertible = row.SPL_INF_TP_CD === CONVERTIBLE_RENTAL_SHAPE;
    return {
      housingType: 'publicRental',
      offer: isConvertible ? 'convertibleRental' : 'publicRental',
    };
  }
  const offer = classifySale(title);
  const isLeftover = offer === 'ranked' && row.SPL_INF_TP_CD === CONVERTED_SALE_SHAPE;
  return { housingType: 'publicApt', offer: isLeftover ? 'unranked' : offer };
}

/** A notice for several estates may have no one address, or month of moving in. */
const sharedBy = (values) => (distinct(values).length === 1 ? values[0] : null);

const estateOf = (row) => cleanText(row.BZDT_NM ?? row.SBD_LGO_NM);

function parseHome(row, { isSale, isOneEstate }) {
  return {
    name: cleanText(row.HTY_NM ?? row.HTY_NNA),
    estate: isOneEstate ? null : estateOf(row) || null,
    supplyAreaM2: parseNumber(row.SPL_AR) || null,
    areaM2: parseNumber(row.RSDN_DDO_AR ?? row.DDO_AR),
    units: parseNumber(row.SIL_HSH_CNT ?? row.NOW_HSH_CNT) ?? 0,
    // In a converted sale, the deposit's column holds the price.
    price: isSale ? parseAmount(row.SIL_AMT ?? row.LS_GMY) : null,
    deposit: isSale ? null : parseAmount(row.LS_GMY),
    monthlyRent: parseAmount(row.MM_RFE ?? row.RFE),
  };
}

function parseSummaries({ dsEtcInfo: [terms = {}] = [], dsEtcList = [] }, homes) {
  const rents = homes
    .filter(({ deposit, monthlyRent }) => deposit && monthlyRent)
    .map(({ name, deposit, monthlyRent }) => [
      name,
      `보증금 ${won(deposit)}, 월 ${won(monthlyRent)}`,
    ]);
  const pairs = {
    rent: [['임대조건', terms.LSC_CTS], ['임대기간', terms.LSTR_CTS], ...rents],
    specialEligibility: dsEtcList
      .map((row) => [row.PAN_ETC_INF_CD_NM, row.ETC_CTS])
      .filter(([label]) => /자격|순위/.test(label)),
  };
  return Object.entries(pairs).map(([category, items]) => ({
    category,
    items: items
      .map(([label, value]) => ({ label: cleanText(label), value: cleanText(value), page: null }))
      .filter(({ value }) => value),
  }));
}

function findAnnouncementFile(attachments = []) {
  const file = attachments.find((row) => /공고문\(PDF/i.test(cleanText(row.SL_PAN_AHFL_DS_CD_NM)));
  return parseLink(file?.AHFL_URL) && { file: parseLink(file.AHFL_URL) };
}

/** From a notice's row in the list, and the blocks of its detail and supply replies. */
export function lhFacts(row, detail, supply) {
  requireId(row, 'PAN_ID');
  const { name, isAmendment } = splitTitle(cleanText(row.PAN_NM));
  const kind = classifyOffer(row, name);
  const isSale = kind.housingType === 'publicApt';
  const periods = lhPeriods(detail.dsSplScdl ?? [], { title: name, isSale });
  const stages = distinct(periods.filter(isApplication).map(({ stage }) => stage));
  const supplyRows = [...(supply.dsList01 ?? []), ...(supply.dsList02 ?? [])];
  const estateNames = distinct(supplyRows.map(estateOf));
  const isOneEstate = estateNames.length === 1;
  const homes = supplyRows.map((each) => parseHome(each, { isSale, isOneEstate }));
  const rent = {
    deposit: leastKnown(homes.map(({ deposit }) => deposit)),
    monthly: leastKnown(homes.map(({ monthlyRent }) => monthlyRent)),
  };
  const estates = detail.dsSbd ?? [];
  const addresses = estates.map((each) =>
    cleanText(
      `${each.LCT_ARA_ADR ?? each.LGDN_ADR ?? ''} ${each.LCT_ARA_DTL_ADR ?? each.LGDN_DTL_ADR ?? ''}`,
    ),
  );
  const usesAccount = kind.offer !== 'publicRental' && homes.length > 0;
  const isSmall = homes.every(({ areaM2 }) => areaM2 && areaM2 <= LARGEST_NATIONAL_M2);
  return {
    ...kind,
    ...(kind.offer === 'ranked' && stages.join() === 'unranked' && { offer: 'unranked' }),
    ...locatePlace(sharedBy(addresses) ?? '', row.CNP_CD_NM),
    name,
    estateNames,
    operator: '한국토지주택공사',
    applySite: 'lh',
    announcementUrl: parseLink(row.DTL_URL),
    noticeDate: parseDayCell(row, 'PAN_NT_ST_DT'),
    units: sumKnown(homes.map(({ units }) => units)) || null,
    unitTypes: homes,
    phone: parsePhone(detail.dsCtrtPlc?.[0]?.SIL_OFC_TLNO),
    website: parseLink(row.DTL_URL),
    moveInMonth: sharedBy(estates.map((each) => parseMonth(each.MVIN_XPC_YM))),
    underPublicHousingAct: isSale || null,
    rent: rent.deposit || rent.monthly ? rent : null,
    categories: row.UPP_AIS_TP_CD === NEWLYWED_CATEGORY ? ['newlywed'] : categoriesOfTitle(name),
    rules: { national: usesAccount && isSmall ? true : null },
    periods,
    summaries: parseSummaries(detail, homes),
    pdf: findAnnouncementFile(detail.dsAhflInfo),
    state: parseLhState(row),
    listEntry: describeListEntry(row),
    isAmendment,
    series: `lh ${row.UPP_AIS_TP_CD} ${cleanText(row.CNP_CD_NM)}`,
  };
}
