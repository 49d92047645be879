// One row for each complex and origin: its announcement's findings, or why there are none.
import { createHash } from 'node:crypto';
import { eq, isNotNull, sql } from 'drizzle-orm';
import { complexes } from '../../db/schema/content.js';
import { findings } from '../../db/schema/pipeline.js';
import { FindingsSchema, READER_VERSION } from '../../reader/index.js';
import { checked } from './checked.js';
import { isOpen } from './complexes.js';
import { upsert } from './queries.js';

/** Changes with what is given, and with the reader. */
export const stampForReader = (content) =>
  `${READER_VERSION} ${createHash('sha256').update(content).digest('base64url')}`;

const write = (db, row) => upsert(db, findings, [findings.complexId, findings.origin], [row]);

/** `attempt` is `{complexId, origin}`, with its `version` or `lastCheck`. */
export const storeFindings = (db, attempt, found) =>
  write(db, { ...attempt, content: checked(FindingsSchema, found), problem: null });

/** Records an attempt that gave no new findings. The stored ones stay. */
export const storeAttempt = (db, attempt, problem) => write(db, { ...attempt, problem });

/** A Map from each complex's id to the latest attempt to read its announcement from `origin`. */
export async function loadAttempts(db, origin) {
  const { complexId, version, lastCheck, problem, content } = findings;
  const rows = await db
    .select({ complexId, version, lastCheck, problem, hasFindings: sql`${isNotNull(content)}` })
    .from(findings)
    .where(eq(findings.origin, origin));
  return new Map(rows.map((row) => [row.complexId, row]));
}

/** `{id, name}` of each open complex that has no findings, the soonest to end first. */
export async function loadComplexesWithoutFindings(db, today) {
  const open = await db
    .select({ record: complexes.record })
    .from(complexes)
    .where(isOpen(today))
    .orderBy(complexes.lastDay, complexes.id);
  const read = await db
    .select({ id: findings.complexId })
    .from(findings)
    .where(isNotNull(findings.content));
  const readIds = new Set(read.map(({ id }) => id));
  return open
    .map((row) => row.record)
    .filter(
      ({ id, aliases, sample }) => !sample && ![id, ...aliases].some((each) => readIds.has(each)),
    )
    .map(({ id, name }) => ({ id, name }));
}
