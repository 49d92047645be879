import { distinct } from '#core';
import { amountOf, dayOf, idOf, leastOf, linkOf, placeOf, sumOf, textOf } from '../facts/cells.js';
import { lhNoticeIn, siteOfLink, siteOfOperator } from '../facts/issuers.js';
import { agreedOrNamed, periodIn, rangeOf } from '../facts/periods.js';
import { categoriesOfTitle, saleOfferOf, splitTitle, windowStageOf } from '../facts/titles.js';

function rentalKindOf(programme) {
  return {
    housingType: programme.includes('행복') ? 'happyHousing' : 'publicRental',
    offer: /^(5|10)년/.test(programme) ? 'convertibleRental' : 'publicRental',
  };
}

/** A winner date on the closing day is the feed's way of saying that there is none. */
function winnersOf(row) {
  const range = rangeOf(row, 'przwnerPresnatnDe');
  return periodIn(range?.from !== dayOf(row, 'endDe') && range, { stage: 'winnerAnnounce' });
}

/** The lowest price, from its instalments. With no last one the total is not known. */
const priceOf = (row) =>
  amountOf(row.surlus) && sumOf([row.enty, row.prtpay, row.surlus].map((part) => amountOf(part)));

/** From the rows of one notice, which has one for each estate. */
export function myhomeFacts(unorderedRows, { prefix, isSale }) {
  const rows = unorderedRows.toSorted((a, b) => a.houseSn - b.houseSn);
  const [row] = rows;
  idOf(row, 'pblancId');
  const all = (field) => distinct(rows.map((each) => textOf(each[field])));
  const only = (field) => (all(field).length === 1 ? all(field)[0] : '');
  const lowest = (field) => leastOf(rows.map((each) => amountOf(each[field])));
  const stageFrom = (periodsOf) =>
    agreedOrNamed(
      rows.map((each) => ({
        audience: textOf(each.hsmpNm) || textOf(each.signguNm) || null,
        periods: periodsOf(each),
      })),
    );

  const { name, isAmendment, isCancellation } = splitTitle(textOf(row.pblancNm));
  const status = textOf(row.sttusNm);
  const operator = textOf(row.suplyInsttNm);
  const operatorPage = linkOf(row.url);
  const area = only('signguNm') && `${only('brtcNm')} ${only('signguNm')}`;
  const rent = { deposit: lowest('rentGtn'), monthly: lowest('mtRntchrg') };
  const stage = windowStageOf(name, isSale);
  return {
    ...(isSale
      ? { housingType: 'publicApt', offer: saleOfferOf(name) }
      : rentalKindOf(textOf(row.suplyTyNm))),
    ...placeOf(only('fullAdres') || area, only('brtcNm')),
    name,
    estateNames: all('hsmpNm'),
    operator,
    applySite: siteOfLink(operatorPage) ?? siteOfOperator(operator) ?? 'other',
    announcementUrl: operatorPage ?? linkOf(row.pcUrl),
    noticeDate: dayOf(row, 'rcritPblancDe'),
    units: sumOf(rows.map((each) => amountOf(each.sumSuplyCo))) || null,
    salePriceMin: isSale ? leastOf(rows.map(priceOf)) : null,
    rent: rent.deposit || rent.monthly ? rent : null,
    categories: categoriesOfTitle(name),
    periods: [
      ...stageFrom((each) => periodIn(rangeOf(each, 'beginDe', 'endDe'), { stage })),
      ...stageFrom(winnersOf),
    ],
    state: status.includes('취소') || isCancellation ? 'cancelled' : 'listed',
    isAmendment: isAmendment || /정정|취소/.test(status),
    series: `${prefix} ${operator} ${only('brtcNm')}`,
    replaces: textOf(row.beforePblancId) ? prefix + textOf(row.beforePblancId) : null,
    sameAs: lhNoticeIn(operatorPage),
  };
}
