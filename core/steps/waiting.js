import { withTask } from '../schedule/index.js';
import { kstDay } from '../time/index.js';
import { isSettled, listPayments, reserveListEnd } from '../winning/index.js';
import { NO_PROGRESS } from './progress.js';
import { isFreshResult } from './stakes.js';

function lacksPaymentDays(timeline, user) {
  const later = listPayments(timeline, user).filter(({ isOnSigning }) => !isOnSigning);
  return !later.length || later.some((payment) => !payment.day && !isSettled(payment));
}

/**
 * What a complex with no turn is still waiting for: its `dates`, the user's `result`, a reserve's
 * `call`, a winner's `contract` dates or a buyer's `paymentDays`. Null once it has ended.
 */
export function waitingFor(timeline, { progress = NO_PROGRESS, terms }, now) {
  const { status } = progress;
  if (timeline.complex.status === 'cancelled') return null;
  if (status === 'reserve') return kstDay(now) > reserveListEnd(timeline) ? null : 'call';
  if (status === 'won') return withTask(timeline.segments, 'sign').length ? null : 'contract';
  if (status === 'signed') {
    return lacksPaymentDays(timeline, { progress, terms }) ? 'paymentDays' : null;
  }
  if (status && status !== 'applied') return null;
  if (!timeline.days) return 'dates';
  return isFreshResult(timeline, now) ? 'result' : null;
}
