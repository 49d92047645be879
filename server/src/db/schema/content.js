// What the pipeline publishes and the API serves.
import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** A complex that never got dates ends this long after its notice. */
export const UNDATED_LIFE_DAYS = 365;

/** A complex and its schedule share a row, so that neither is ever served without the other. */
export const complexes = pgTable(
  'complexes',
  {
    id: text('id').primaryKey(),
    record: jsonb('record').notNull(),
    schedule: jsonb('schedule').notNull(),
    // `{name, areaM2, units, price}` for each unit type. Prices are in won, or null.
    unitTypes: jsonb('unit_types').notNull(),
    // Null until dates are announced.
    firstDay: date('first_day'),
    lastDay: date('last_day'),
    // Rises whenever the schedule or the status changes.
    revision: integer('revision').notNull(),
    // The pipeline's COMPOSITION_VERSION when this row was last composed.
    compositionVersion: integer('composition_version').notNull().default(1),
  },
  (table) => [
    // With the id, so that a range of days is answered from the index alone.
    index('complexes_by_days').on(table.lastDay, table.firstDay, table.id),
    index('complexes_by_alias').using('gin', sql`(${table.record} -> 'aliases')`),
    index('complexes_by_composition').on(table.compositionVersion),
  ],
);

/** A complex's records for one route, such as `benchmarks`, `summaries` or `terms`. */
export const details = pgTable(
  'details',
  {
    kind: text('kind').notNull(),
    complexId: text('complex_id').notNull(),
    records: jsonb('records').notNull(),
  },
  (table) => [primaryKey({ columns: [table.complexId, table.kind] })],
);

/** One row. It rises with every publication, which tells each replica to reload. */
export const contentVersion = pgTable('content_version', {
  id: integer('id').primaryKey(),
  version: integer('version').notNull(),
});
