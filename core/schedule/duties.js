import { isDuty } from '../records/index.js';
import { kstDay } from '../time/index.js';
import { spansOn } from './segments.js';

/**
 * A winner's nearest deadline: `{at, segment}` for the end of documents or the contract, or
 * `{at, appointment}` for one of their own. Null when none is left.
 */
export function nextDuty(segments, { appointments }, now) {
  const duties = [
    ...segments
      .filter((segment) => isDuty(segment) && now < segment.over)
      .map((segment) => ({ at: segment.end, segment })),
    ...appointments
      .map((appointment) => ({ at: Date.parse(appointment.at), appointment }))
      .filter(({ at }) => at > now),
  ];
  return duties.sort((a, b) => a.at - b.at)[0] ?? null;
}

/** The contract period that closes next, or the last one once all have. */
export function contractDue(segments, now) {
  const contracts = segments
    .filter(({ stage }) => stage === 'contract')
    .sort((a, b) => a.end - b.end);
  return contracts.find(({ over }) => now < over) ?? contracts.at(-1) ?? null;
}

/** Whether an appointment misses every known period of its kind. Assumed hours rule nothing out. */
export function isOutsidePeriod(segments, kind, at) {
  const periods = segments.filter(({ stage }) => stage === kind);
  const holds = (segment) =>
    spansOn(segment, kstDay(at)).some(
      ({ start, end }) => segment.hours === 'assumed' || (start <= at && at < end),
    );
  return periods.length > 0 && !periods.some(holds);
}
