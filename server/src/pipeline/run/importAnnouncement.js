import { causeOf, isDatabaseOutage } from '../../errors.js';
import { readAnnouncement } from '../../reader/index.js';
import { publishComplexes } from '../publish/publishComplexes.js';
import { cleanText } from '../read/facts/cells.js';
import { resolveComplexId } from '../store/complexes.js';
import { storeAttempt, storeFindings } from '../store/findings.js';

/** Reads an announcement and publishes its findings. If it cannot, resolves to the problem. */
export async function importAnnouncement(context, attempt, bytes) {
  const { db, inTurn } = context;
  try {
    const findings = await readAnnouncement(bytes);
    await inTurn(() =>
      db.transaction(async (tx) => {
        await storeFindings(tx, attempt, findings);
        await publishComplexes(tx, [await resolveComplexId(tx, attempt.complexId)], context);
      }),
    );
    return null;
  } catch (error) {
    if (isDatabaseOutage(error)) throw error;
    const problem = cleanText(causeOf(error));
    await storeAttempt(db, attempt, problem);
    return problem;
  }
}
