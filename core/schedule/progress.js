// Progress is what the user says of a starred complex. It stays on the device.
import * as v from 'valibot';
import { InstantField, isDuty } from '../records/index.js';

export const APPOINTMENT_KINDS = ['contract', 'documents', 'draw'];

const FINISHED = ['notApplied', 'notSelected', 'signed'];

export const ProgressSchema = v.object({
  status: v.nullable(v.picklist(['applied', 'won', 'reserve', ...FINISHED])),
  // The schedule items of the windows that the user applied in, and of those they unticked.
  appliedItemIds: v.array(v.string()),
  mutedItemIds: v.array(v.string()),
  appointments: v.array(
    v.object({ id: v.string(), kind: v.picklist(APPOINTMENT_KINDS), at: InstantField }),
  ),
});

export const NO_PROGRESS = { status: null, appliedItemIds: [], mutedItemIds: [], appointments: [] };

export const isFinished = (progress) => FINISHED.includes(progress?.status);

/** A correction can add an audience to an unticked window. That window then alerts again. */
export const isMuted = (segment, progress) =>
  segment.items.every(({ id }) => progress?.mutedItemIds?.includes(id));

export const hasAppliedIn = (segment, progress) =>
  segment.items.some(({ id }) => progress?.appliedItemIds?.includes(id));

const isGeneral = (segment) => segment.isApplication && segment.stage !== 'special';

/**
 * The segments that still concern the user. Two general applications void both, so one closes the
 * other general windows, while a special application leaves them open.
 */
export function remainingSegments(segments, progress) {
  if (!progress) return segments;
  if (isFinished(progress)) return [];
  if (progress.status === 'won' || progress.status === 'reserve') {
    return segments.filter((segment) => isDuty(segment) || segment.task === 'deadline');
  }
  const entered = segments.filter(
    (segment) => progress.status === 'applied' && hasAppliedIn(segment, progress),
  );
  const hasAppliedInGeneral = entered.some(isGeneral);
  return segments.filter(
    (segment) =>
      !isMuted(segment, progress) &&
      !entered.includes(segment) &&
      !(hasAppliedInGeneral && isGeneral(segment)),
  );
}
