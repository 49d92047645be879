import { createHash } from 'node:crypto';
import { announcements } from '../../db/schema/pipeline.js';
import { causeOf, isDatabaseOutage } from '../../errors.js';
import { READER_VERSION, readAnnouncement } from '../../reader/index.js';
import { resolveComplexId } from '../store/complexes.js';
import { publishComplexes } from '../publish/publishComplexes.js';
import { textOf } from '../read/facts/cells.js';
import { upsert } from '../store/upsert.js';

/** Changes with the file, and with the reader. */
export const versionOf = (content) =>
  `${READER_VERSION} ${createHash('sha256').update(content).digest('base64url')}`;

/** Sets the given columns of a complex's announcement, and leaves its findings unless given. */
export const noteAnnouncement = (db, row) =>
  upsert(db, announcements, [announcements.complexId, announcements.origin], [row]);

/** Reads a PDF and publishes what it states. Resolves to the problem if it cannot: nothing changes. */
export async function publishPdf(context, row, bytes) {
  try {
    const findings = await readAnnouncement(bytes);
    await context.inTurn(async () => {
      const complexId = await resolveComplexId(context.db, row.complexId);
      await publishComplexes(context, [complexId], (tx) =>
        noteAnnouncement(tx, { ...row, findings, problem: null }),
      );
    });
    return null;
  } catch (error) {
    if (isDatabaseOutage(error)) throw error;
    const problem = textOf(causeOf(error));
    await noteAnnouncement(context.db, { ...row, problem });
    return problem;
  }
}
