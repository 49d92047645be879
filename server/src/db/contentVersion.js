import { sql } from 'drizzle-orm';
import { contentVersion } from './schema/content.js';

/** Run it together with whatever changes `complexes` or `details`. */
export const raiseContentVersion = (db) =>
  db
    .insert(contentVersion)
    .values({ id: 1, version: 1 })
    .onConflictDoUpdate({
      target: contentVersion.id,
      set: { version: sql`${contentVersion.version} + 1` },
    });

export async function readContentVersion(db) {
  const [row] = await db.select().from(contentVersion);
  return row?.version ?? 0;
}
