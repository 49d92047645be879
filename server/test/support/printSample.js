// Imports the sample at the instant given, and prints what is published. Run in its own process.
import { complexes } from '../../src/db/schema/content.js';
import { runImport } from '../../src/pipeline/index.js';
import { openTestDatabase } from './database.js';

const [dataDir, instant] = process.argv.slice(2);
const { db, close } = await openTestDatabase();
await runImport({ db, settings: { dataDir }, now: Date.parse(instant) });
const rows = await db.select().from(complexes).orderBy(complexes.id);
// Sources run side by side, so a revision depends on whether the feed or the operator's entry won.
console.log(JSON.stringify(rows.map(({ revision, ...published }) => published)));
await close();
