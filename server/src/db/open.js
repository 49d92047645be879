import { existsSync } from 'node:fs';
import { keyIsMissing } from '../errors.js';
import { embeddedFolder } from './folders.js';

/**
 * The migrated database that the settings name, as `{db, onOneConnection(work), close}`. Only its
 * driver is loaded. The embedded one also has `pauseImports(work)`.
 */
export async function openDatabase(settings) {
  if (settings.databaseUrl) return (await import('./postgres.js')).openPostgres(settings);
  if (settings.isSample && existsSync(embeddedFolder({ ...settings, isSample: false }))) {
    throw keyIsMissing(settings.dataDir, 'DATA_DIR');
  }
  return (await import('./embedded.js')).openEmbedded(settings);
}
