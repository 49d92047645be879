// Deals and application results, as the pipeline keeps them. The API reads none of it.
import { date, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** Deals have no id, so a district's month is one row, and is only ever replaced whole. */
export const dealMonths = pgTable(
  'deal_months',
  {
    service: text('service').notNull(),
    code: text('code').notNull(),
    month: text('month').notNull(),
    // `[day, name, dong, areaM2, price, floor, buildYear]` for each deal that stands.
    deals: jsonb('deals').notNull(),
    // The rows that the portal listed, cancelled ones included.
    listed: integer('listed').notNull(),
    readOn: date('read_on').notNull(),
  },
  (table) => [primaryKey({ columns: [table.service, table.code, table.month] })],
);

/** The results of one 청약홈 notice. `lines` is empty until the portal has some. */
export const noticeResults = pgTable('notice_results', {
  noticeId: text('notice_id').primaryKey(),
  lines: jsonb('lines').notNull(),
  // General supply in its first round.
  units: integer('units').notNull(),
  applicants: integer('applicants').notNull(),
  readOn: date('read_on').notNull(),
});
