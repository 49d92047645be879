// The land ministry's three lists of deals, and how their rows are read.
import { isDay } from '#core';
import { parseAmount, cellError, parseNumber, cleanText } from '../facts/cells.js';

const MANWON = 10_000;

export const PRESALE_RIGHTS = 'SilvTrade';
export const APARTMENTS = 'AptTrade';

/** Urban housing has no list of its own: what is built as flats is reported as apartments. */
export const servicesFor = ({ housingType }) =>
  housingType === 'officetel' ? ['OffiTrade'] : [APARTMENTS, PRESALE_RIGHTS];

function parseDeal(row, month) {
  const day = [row.dealYear, row.dealMonth, row.dealDay]
    .map((part) => cleanText(part).padStart(2, '0'))
    .join('-');
  if (!isDay(day) || !day.startsWith(month)) throw new Error(`${day} is not a day of ${month}`);
  const [areaM2, price] = [parseNumber(row.excluUseAr), parseAmount(row.dealAmount, MANWON)];
  if (!areaM2) throw cellError(row, 'excluUseAr', 'an area');
  if (!price) throw cellError(row, 'dealAmount', 'an amount');
  const floor = /^-?\d+$/.test(cleanText(row.floor)) ? Number(row.floor) : null;
  const buildYear = /^(19|20)\d\d$/.test(cleanText(row.buildYear)) ? Number(row.buildYear) : null;
  const name = cleanText(row.aptNm ?? row.offiNm);
  return [day, name, cleanText(row.umdNm), areaM2, price, floor, buildYear];
}

export const nameOfMonth = ({ service, code, month }) => `${service} ${code} ${month}`;

/** Every page of a district's month, as `{deals, listed, rejected}`. */
export async function readDealMonth(portal, wanted) {
  const { service, code, month } = wanted;
  const rows = await portal.itemRows(`1613000/RTMSDataSvc${service}/getRTMSDataSvc${service}`, {
    LAWD_CD: code,
    DEAL_YMD: month.replace('-', ''),
  });
  const read = { deals: [], listed: rows.length, rejected: [] };
  for (const [index, row] of rows.entries()) {
    // Only the flagged row goes. Its look-alike is usually the same sale, reported again.
    if (cleanText(row.cdealType) !== '') continue;
    try {
      read.deals.push(parseDeal(row, month));
    } catch (error) {
      read.rejected.push({ id: `${nameOfMonth(wanted)} row ${index + 1}`, reason: error.message });
    }
  }
  return read;
}
