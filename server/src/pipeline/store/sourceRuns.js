import { eq } from 'drizzle-orm';
import { sourceRuns } from '../../db/schema/pipeline.js';
import { upsert } from './queries.js';

/** Sets the given columns of a source's latest run. */
export const storeRun = (db, run) => upsert(db, sourceRuns, sourceRuns.name, [run]);

export const loadRun = async (db, name) =>
  (await db.select().from(sourceRuns).where(eq(sourceRuns.name, name)))[0];

export const loadRuns = (db) => db.select().from(sourceRuns).orderBy(sourceRuns.name);
