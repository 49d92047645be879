// Imports the sample at the instant given, and prints what is published. Run in its own process.
import { complexes } from '../../src/db/schema/content.js';
import { runImport } from '../../src/pipeline/index.js';
import { openTestDatabase } from './database.js';

const [dataDir, instant] = process.argv.slice(2);
const { db, close } = await openTestDatabase();
await runImport({ db, settings: { dataDir }, now: Date.parse(instant) });
console.log(JSON.stringify(await db.select().from(complexes).orderBy(complexes.id)));
await close();
