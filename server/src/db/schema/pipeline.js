// What the pipeline keeps for itself. The API reads only `source_runs`, for /health.
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

const instant = (name) => bigint(name, { mode: 'number' });

/** One version of a notice in one feed. A correction is a second row for the same complex. */
export const notices = pgTable(
  'notices',
  {
    // The id that the complex would have if this were its first version, such as `lh-0000061188`.
    id: text('id').primaryKey(),
    source: text('source').notNull(),
    complexId: text('complex_id').notNull(),
    facts: jsonb('facts').notNull(),
    // The few facts that link it to other notices, which are read for all rows at once.
    clues: jsonb('clues').notNull(),
    // False once a complete read of its range no longer holds it.
    listed: boolean('listed').notNull(),
    firstReadAt: instant('first_read_at').notNull(),
    lastReadAt: instant('last_read_at').notNull(),
  },
  (table) => [
    index('notices_by_complex').on(table.complexId),
    index('notices_by_source').on(table.source, table.id),
  ],
);

/** What the reader found in a complex's announcement. `origin` is `download` or `folder`. */
export const findings = pgTable(
  'announcements',
  {
    complexId: text('complex_id').notNull(),
    origin: text('origin').notNull(),
    // Names the reader and the file that gave the findings, so that a file is read once.
    version: text('version'),
    // Names the day of the last attempt, and the notice or file that it was for.
    lastCheck: text('last_check'),
    // Null until a file has been read.
    content: jsonb('findings'),
    problem: text('problem'),
    // Attempts in a row that gave no findings, and when the next is due.
    failures: integer('failures').notNull().default(0),
    retryAt: instant('retry_at'),
    // A download's `{link, etag, lastModified}`, for asking whether it has changed.
    validators: jsonb('validators'),
    // For the operator's file: which notice it was saved for, and whether that has been replaced.
    standing: jsonb('standing'),
  },
  (table) => [primaryKey({ columns: [table.complexId, table.origin] })],
);

/** The last good version of each entry in the operator's files. */
export const manualEntries = pgTable('manual_entries', {
  complexId: text('complex_id').primaryKey(),
  entry: jsonb('entry').notNull(),
  // For each stage and printed term: what the issuer had said, and whether that has changed since.
  standing: jsonb('standing'),
});

/** How each source's latest read went. Instants are ISO 8601 in KST. */
export const sourceRuns = pgTable('source_runs', {
  name: text('name').primaryKey(),
  lastAttemptAt: text('last_attempt_at').notNull(),
  lastSuccessAt: text('last_success_at'),
  // The day of the last read that chose its own range and finished it.
  readThrough: date('read_through'),
  rows: integer('rows').notNull().default(0),
  rejected: jsonb('rejected').notNull().default([]),
  warnings: jsonb('warnings').notNull().default([]),
  error: text('error'),
});

export const portalCalls = pgTable(
  'portal_calls',
  {
    day: date('day').notNull(),
    service: text('service').notNull(),
    source: text('source').notNull(),
    calls: integer('calls').notNull(),
    // The portal itself said that the day's quota is used up.
    refused: boolean('refused').notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.day, table.service, table.source] })],
);
