import { getTableColumns, inArray, sql } from 'drizzle-orm';
import { inBatches } from '../../batches.js';

/** The rows of the column's table in which it has one of the values. */
export const selectAmong = (db, column, values) =>
  db.select().from(column.table).where(inArray(column, values));

/** Inserts the rows. Where one with the same `key` columns exists, sets the columns given. */
export async function upsert(db, table, key, rows) {
  const columns = getTableColumns(table);
  for (const batch of inBatches(rows)) {
    const set = Object.fromEntries(
      Object.keys(batch[0]).map((name) => [
        name,
        sql`excluded.${sql.identifier(columns[name].name)}`,
      ]),
    );
    await db.insert(table).values(batch).onConflictDoUpdate({ target: key, set });
  }
}
