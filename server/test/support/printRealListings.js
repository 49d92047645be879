// Imports the real notices and prints those of one year as JSON, `{complex, items}` for each.
// It is for the app's tests, which cannot import the server.
import { kstInstant } from '#core';
import { complexes } from '../../src/db/schema/content.js';
import { runImport } from '../../src/pipeline/index.js';
import { openTestDatabase } from './database.js';
import { startReplay } from './realData.js';
import { makeTempDir, removeDir } from './server.js';

const [year] = process.argv.slice(2);
const [{ db, close }, portal, dataDir] = await Promise.all([
  openTestDatabase(),
  startReplay({ more: true }),
  makeTempDir(),
]);
const settings = {
  portalServiceKey: portal.env.PORTAL_SERVICE_KEY,
  portalBaseUrl: portal.url,
  dataDir,
};
// Long after every notice has ended, so that no announcement or deal is asked for.
await runImport({ db, settings, now: kstInstant('2035-01-01'), from: `${year}-01-01` });
const rows = await db.select().from(complexes).orderBy(complexes.id);
const listings = rows
  .filter(({ record }) => record.noticeDate?.startsWith(year))
  .map(({ record, schedule }) => ({ complex: record, items: schedule }));
console.log(JSON.stringify(listings));
await Promise.all([close(), portal.close(), removeDir(dataDir)]);
