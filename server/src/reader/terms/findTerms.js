// The terms that only the announcement gives, as `PrintedTermsSchema` declares them.
import { findResaleBan, findResidenceDuty } from './bans.js';
import { findContractPlace } from './contractPlace.js';
import { findPapers } from './papers.js';
import { findPayments } from './payments.js';
import { findReserveDraw } from './reserveDraw.js';

/**
 * `nodes` include the nested ones. A private rental's deposit is paid as a price is. A public
 * rental's differs by the tenant's income and choice, so its payments are left out.
 */
export function findTerms(nodes, { periods, nearDay, tenure }) {
  const signingDay = periods.find(({ stage }) => stage === 'contract')?.from;
  const isRental = tenure !== 'sale';
  return {
    resaleBan: isRental ? null : findResaleBan(nodes),
    residenceDuty: isRental ? null : findResidenceDuty(nodes),
    contractPlace: findContractPlace(nodes),
    payments: tenure === 'publicRental' ? null : findPayments(nodes, signingDay),
    reserveDraw: findReserveDraw(nodes, nearDay),
    papers: findPapers(nodes),
  };
}
