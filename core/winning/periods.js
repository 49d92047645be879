import { addDays, addMonths } from '../time/index.js';
import { firstContractDay } from './payments.js';

const RESERVE_LIST_DAYS = 180;

export const winnerDay = ({ segments }) =>
  segments.find(({ task }) => task === 'result')?.firstDay ?? null;

/** The day that 전매제한 ends. For a re-offer it runs from the first sale's winners, which no feed gives. */
export function resaleBanEnd(timeline, terms) {
  const months = terms?.resaleBan?.months;
  const from = winnerDay(timeline);
  const isFirstSale = ['ranked', 'officetel'].includes(timeline.complex.offer);
  return months && from && isFirstSale ? addMonths(from, months) : null;
}

/** The last day on which a reserve can be called, for the offers whose rules fix one. */
export function reserveListEnd(timeline) {
  const from = firstContractDay(timeline);
  const isFixed = ['ranked', 'remaining'].includes(timeline.complex.offer);
  return from && isFixed ? addDays(from, RESERVE_LIST_DAYS) : null;
}
