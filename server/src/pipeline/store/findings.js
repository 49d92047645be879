// One row for each complex and origin: its announcement's findings, or why there are none.
import { createHash } from 'node:crypto';
import { and, eq, getTableColumns, isNotNull, not, sql } from 'drizzle-orm';
import { complexes } from '../../db/schema/content.js';
import { findings, notices } from '../../db/schema/pipeline.js';
import { FindingsSchema, READER_VERSION } from '../../reader/index.js';
import { checked } from './checked.js';
import { isOpen } from './complexes.js';
import { upsert } from './queries.js';

/** Changes with what is given, and with the reader. */
export const stampForReader = (content) =>
  `${READER_VERSION} ${createHash('sha256').update(content).digest('base64url')}`;

/** The part of a stamp that names only the content. */
export const fileIn = (stamp) => stamp?.split(' ')[1] ?? null;

export const isByThisReader = (stamp) => Boolean(stamp?.startsWith(`${READER_VERSION} `));

const write = (db, row) => upsert(db, findings, [findings.complexId, findings.origin], [row]);

/** Records that the stored findings are up to date. `attempt` is `{complexId, origin, lastCheck}`. */
export const storeSuccess = (db, attempt) =>
  write(db, { ...attempt, problem: null, failures: 0, retryAt: null });

/** Here `attempt` also has the `version` that was read. */
export const storeFindings = (db, attempt, found) =>
  storeSuccess(db, { ...attempt, content: checked(FindingsSchema, found) });

/** Records an attempt that gave no findings, with its `problem` and any retry. The stored ones stay. */
export const storeFailure = (db, attempt, failure) => write(db, { ...attempt, ...failure });

/** A Map from each complex's id to the latest attempt to read its announcement from `origin`. */
export async function loadAttempts(db, origin) {
  const { content, standing, ...columns } = getTableColumns(findings);
  const rows = await db
    .select({ ...columns, hasFindings: sql`${isNotNull(content)}` })
    .from(findings)
    .where(eq(findings.origin, origin));
  return new Map(rows.map((row) => [row.complexId, row]));
}

const isOvertaken = sql`coalesce((${findings.standing}->>'isOvertaken')::boolean, false)`;

/** The ids under which the operator saved announcements that the issuer has since replaced. */
export async function loadOvertakenFileIds(db, today) {
  const rows = await db
    .select({ id: findings.complexId })
    .from(findings)
    .innerJoin(notices, eq(notices.id, findings.complexId))
    .innerJoin(complexes, eq(complexes.id, notices.complexId))
    .where(and(isOvertaken, isOpen(today)))
    .orderBy(findings.complexId);
  return rows.map(({ id }) => id);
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
    .where(and(isNotNull(findings.content), not(isOvertaken)));
  const readIds = new Set(read.map(({ id }) => id));
  return open
    .map((row) => row.record)
    .filter(
      ({ id, aliases, sample }) => !sample && ![id, ...aliases].some((each) => readIds.has(each)),
    )
    .map(({ id, name }) => ({ id, name }));
}
