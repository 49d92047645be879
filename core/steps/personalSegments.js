// The steps that no schedule holds: they come from the user, or from the terms once they apply.
import { distinct } from '../collections.js';
import { toSegments } from '../schedule/index.js';
import { kstInstant, kstIso } from '../time/index.js';
import { listPayments } from '../winning/index.js';
import { appointmentSegment } from './appointments.js';

/** Something due on a day, at no known hour. */
function wholeDay(id, stage, day) {
  const [startAt, endAt] = ['00:00', '24:00'].map((time) => kstIso(kstInstant(day, time)));
  const [segment] = toSegments([{ id, stage, startAt, endAt, hours: 'stated' }]);
  return { ...segment, isWholeDay: true };
}

/** The announcement's draw is an appointment that every reserve has. */
function drawSegment({ day, entryBy }) {
  const at = kstIso(kstInstant(day, entryBy ?? '00:00'));
  const appointment = { id: 'reserve-draw', kind: 'draw', at, isPrinted: true };
  return entryBy
    ? appointmentSegment(appointment)
    : { ...wholeDay(appointment.id, 'appointment', day), appointment };
}

const paymentSegments = (timeline, user) =>
  listPayments(timeline, user)
    .filter(({ day, isOnSigning }) => day && !isOnSigning)
    .map((payment) => ({
      ...wholeDay(`payment:${payment.id}`, 'payment', payment.day),
      payment,
    }));

/** A reserve's draw, or a signed contract's payments. */
export function termSegments(timeline, user) {
  const { terms, progress } = user;
  if (progress?.status === 'signed') return paymentSegments(timeline, user);
  return progress?.status === 'reserve' && terms?.reserveDraw
    ? [drawSegment(terms.reserveDraw)]
    : [];
}

export const personalSegments = (timeline, user) =>
  (user.progress?.appointments ?? []).map(appointmentSegment).concat(termSegments(timeline, user));

/** How new terms moved the user's steps that are still to come, as `changesBetween` gives it. */
export function termMoves(timeline, progress, oldTerms, newTerms, now) {
  const [olds, news] = [oldTerms, newTerms].map((terms) =>
    termSegments(timeline, { terms, progress }),
  );
  const find = (segments, id) => segments.find((segment) => segment.id === id) ?? null;
  return distinct([...news, ...olds].map(({ id }) => id))
    .map((id) => ({ before: find(olds, id), after: find(news, id) }))
    .filter(
      ({ before, after }) =>
        before?.end !== after?.end && (now < before?.over || now < after?.over),
    );
}
