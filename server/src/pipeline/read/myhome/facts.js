import { distinct } from '#core';
import {
  parseAmount,
  parseDayCell,
  requireId,
  leastKnown,
  parseLink,
  parsePhone,
  locatePlace,
  sumKnown,
  cleanText,
} from '../facts/cells.js';
import { lhNoticeIn, siteOfLink, siteOfIssuer } from '../facts/issuers.js';
import { agreedOrNamed, periodIn, parseRange } from '../facts/periods.js';
import { categoriesOfTitle, classifySale, splitTitle, classifyWindow } from '../facts/titles.js';

function classifyRental(programme) {
  return {
    housingType: programme.includes('행복') ? 'happyHousing' : 'publicRental',
    offer: /^(5|10)년/.test(programme) ? 'convertibleRental' : 'publicRental',
  };
}

/** A winner date on the closing day is the feed's way of saying that there is none. */
function winnerPeriods(row) {
  const range = parseRange(row, 'przwnerPresnatnDe');
  return periodIn(range?.from !== parseDayCell(row, 'endDe') && range, { stage: 'winnerAnnounce' });
}

/** The lowest price, from its instalments. With no last one the total is not known. */
const sumInstalments = (row) =>
  parseAmount(row.surlus) &&
  sumKnown([row.enty, row.prtpay, row.surlus].map((part) => parseAmount(part)));

/** From the rows of one notice, which has one for each estate. */
export function myhomeFacts(unorderedRows, { prefix, isSale }) {
  const rows = unorderedRows.toSorted((a, b) => a.houseSn - b.houseSn);
  const [row] = rows;
  requireId(row, 'pblancId');
  const all = (field) => distinct(rows.map((each) => cleanText(each[field])));
  const only = (field) => (all(field).length === 1 ? all(field)[0] : '');
  const lowest = (field) => leastKnown(rows.map((each) => parseAmount(each[field])));
  const stageFrom = (periodsOf) =>
    agreedOrNamed(
      rows.map((each) => ({
        audience: cleanText(each.hsmpNm) || cleanText(each.signguNm) || null,
        periods: periodsOf(each),
      })),
    );

  const { name, isAmendment, isCancellation } = splitTitle(cleanText(row.pblancNm));
  const status = cleanText(row.sttusNm);
  const issuer = cleanText(row.suplyInsttNm);
  const issuerPage = parseLink(row.url);
  const area = only('signguNm') && `${only('brtcNm')} ${only('signguNm')}`;
  const rent = { deposit: lowest('rentGtn'), monthly: lowest('mtRntchrg') };
  const stage = classifyWindow(name, isSale);
  return {
    ...(isSale
      ? { housingType: 'publicApt', offer: classifySale(name) }
      : classifyRental(cleanText(row.suplyTyNm))),
    ...locatePlace(only('fullAdres') || area, only('brtcNm')),
    name,
    estateNames: all('hsmpNm'),
    operator: issuer,
    applySite: siteOfLink(issuerPage) ?? siteOfIssuer(issuer) ?? 'other',
    announcementUrl: issuerPage ?? parseLink(row.pcUrl),
    noticeDate: parseDayCell(row, 'rcritPblancDe'),
    units: sumKnown(rows.map((each) => parseAmount(each.sumSuplyCo))) || null,
    salePriceMin: isSale ? leastKnown(rows.map(sumInstalments)) : null,
    rent: rent.deposit || rent.monthly ? rent : null,
    phone: parsePhone(row.refrnc),
    website: issuerPage,
    underPublicHousingAct: (isSale && siteOfIssuer(issuer) === 'lh') || null,
    categories: categoriesOfTitle(name),
    periods: [
      ...stageFrom((each) => periodIn(parseRange(each, 'beginDe', 'endDe'), { stage })),
      ...stageFrom(winnerPeriods),
    ],
    state: status.includes('취소') || isCancellation ? 'cancelled' : 'listed',
    isAmendment: isAmendment || /정정|취소/.test(status),
    series: `${prefix} ${issuer} ${only('brtcNm')}`,
    replaces: cleanText(row.beforePblancId) ? prefix + cleanText(row.beforePblancId) : null,
    sameAs: lhNoticeIn(issuerPage),
  };
}
