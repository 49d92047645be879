// The embedded database runs one statement at a time, and a user's sync waits for the one in
// progress. So whatever grows with the years is read and written a little at a time.
import { and, getTableColumns, gt, inArray, lte, sql } from 'drizzle-orm';
import { inBatches } from '../../batches.js';

const ROWS_PER_PAGE = 500;

/** The rows of the column's table in which it has one of the values. */
export const selectAmong = (db, column, values) =>
  db.select().from(column.table).where(inArray(column, values));

/**
 * All that `selectWhere(condition)` gives, asked for one stretch of the unique column `key` after
 * another. A stretch is short however few of its rows are wanted. `among` must be met by an index.
 */
export async function selectInPages(db, key, selectWhere, among) {
  const pages = [];
  let after;
  do {
    const isLater = and(among, after && gt(key, after.key));
    [after] = await db
      .select({ key })
      .from(key.table)
      .where(isLater)
      .orderBy(key)
      .offset(ROWS_PER_PAGE - 1)
      .limit(1);
    pages.push(await selectWhere(and(isLater, after && lte(key, after.key))));
  } while (after);
  return pages.flat();
}

/**
 * The statement, if any is needed, that inserts the rows. Where one with the same `key` columns
 * exists, it sets the columns given. The rows travel as one value: Drizzle is slow with thousands.
 */
export function upserting(table, key, rows) {
  if (rows.length === 0) return [];
  const columns = getTableColumns(table);
  const fields = Object.keys(rows[0]).filter((field) => columns[field]);
  const list = (items, toSql) => sql.raw(items.map(toSql).join());
  const nameOf = (field) => `"${columns[field].name}"`;
  return [
    sql`
      insert into ${table} (${list(fields, nameOf)})
      select * from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)
        as given(${list(fields, (field) => `"${field}" ${columns[field].getSQLType()}`)})
      on conflict (${list([key].flat(), ({ name }) => `"${name}"`)})
      do update set ${list(fields.map(nameOf), (name) => `${name} = excluded.${name}`)}`,
  ];
}

export async function upsert(db, table, key, rows) {
  for (const batch of inBatches(rows)) await writeTogether(db, upserting(table, key, batch));
}

/**
 * Runs the statements as one, so all or none take effect. No two may write the same row. Unlike a
 * transaction, this never keeps the database waiting for the thread that asked.
 */
export async function writeTogether(db, statements) {
  if (statements.length === 0) return;
  const parts = statements.map((one, index) => sql`${sql.raw(`w${index}`)} as (${one.getSQL()})`);
  await db.execute(sql`with ${sql.join(parts, sql`, `)} select`);
}
