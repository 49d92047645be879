// The terms that only the announcement gives, as `PrintedTermsSchema` declares them.
import { findResaleBan, findResidenceDuty } from './bans.js';
import { findContractPlace } from './contractPlace.js';
import { findPapers } from './papers.js';
import { findPayments } from './payments.js';
import { findReserveDraw } from './reserveDraw.js';

/** `nodes` include the nested ones. A rental's 계약금 is a share of its deposit, and is left out. */
export function findTerms(nodes, { periods, nearDay, isRental }) {
  const signingDay = periods.find(({ stage }) => stage === 'contract')?.from;
  return {
    resaleBan: isRental ? null : findResaleBan(nodes),
    residenceDuty: isRental ? null : findResidenceDuty(nodes),
    contractPlace: findContractPlace(nodes),
    payments: isRental ? null : findPayments(nodes, signingDay),
    reserveDraw: findReserveDraw(nodes, nearDay),
    papers: findPapers(nodes),
  };
}
