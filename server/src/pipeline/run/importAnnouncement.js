// What the two sources of announcements share: reading one, and when to try a failed one again.
import pLimit from 'p-limit';
import { HOUR } from '#core';
import { causeOf, isDatabaseOutage } from '../../errors.js';
import { READINGS_AT_ONCE, readAnnouncement } from '../../reader/index.js';
import { publishComplexes } from '../publish/publishComplexes.js';
import { cleanText } from '../read/facts/cells.js';
import { resolveComplexId } from '../store/complexes.js';
import { storeFindings } from '../store/findings.js';

const FAILURES_BEFORE_BACKING_OFF = 5;
const LONGEST_WAIT_HOURS = 24;

/** Works on enough items at once to keep the reader busy, and holds no more files in memory. */
export const sideBySide = (items, work) => pLimit(READINGS_AT_ONCE + 1).map(items, work);

/** Whether nothing has changed since the `last` attempt, and no retry of it is due. */
export const isSettled = (last, { lastCheck }, now) =>
  last?.lastCheck === lastCheck && !(last.retryAt !== null && last.retryAt <= now);

/** At the next import for the first few failures, and then after 1, 2, 4… hours. */
export function planRetry(last, now) {
  const failures = (last?.failures ?? 0) + 1;
  const beyond = failures - FAILURES_BEFORE_BACKING_OFF;
  const retryAt = beyond < 0 ? 0 : now + Math.min(2 ** beyond, LONGEST_WAIT_HOURS) * HOUR;
  return { failures, retryAt };
}

/** Reads an announcement and publishes its findings. If it cannot, resolves to the problem. */
export async function importAnnouncement(context, attempt, bytes) {
  const { db, inTurn, limits } = context;
  try {
    const findings = await readAnnouncement(bytes, limits?.reader);
    await inTurn(() =>
      db.transaction(async (tx) => {
        await storeFindings(tx, attempt, findings);
        await publishComplexes(tx, [await resolveComplexId(tx, attempt.complexId)], context);
      }),
    );
    return null;
  } catch (error) {
    if (isDatabaseOutage(error)) throw error;
    return cleanText(causeOf(error));
  }
}
