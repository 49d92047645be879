import { groupedBy, kstDay } from '#core';
import { publishPastResults } from '../publish/publishPastResults.js';
import { PortalError } from '../read/portal/index.js';
import { readResults } from '../read/results/index.js';
import { loadDueNotices, storeResults } from '../store/results.js';

/** Reads 청약홈's competition rates and cut-offs, and publishes every complex's past results. */
export const resultsSource = {
  name: 'results',
  async run({ db, portal, now, complexId }) {
    const today = kstDay(now);
    const [rejected, warnings, errors] = [[], [], []];
    const due = await loadDueNotices(db, today, complexId);
    for (const [source, notices] of groupedBy(due, (notice) => notice.source)) {
      try {
        const read = await readResults(portal, source, notices);
        rejected.push(...read.flatMap(({ id, reason }) => (reason ? { id, reason } : [])));
        warnings.push(
          ...(await storeResults(
            db,
            read.filter(({ result }) => result),
            today,
          )),
        );
      } catch (error) {
        // One kind of notice failing does not stop the rest.
        if (!(error instanceof PortalError)) throw error;
        errors.push(error);
      }
    }
    const rows = await publishPastResults(db, today);
    if (errors.length > 0) throw errors[0];
    return { rows, rejected, warnings };
  },
};
