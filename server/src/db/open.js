/** The migrated database that the settings name, as `{db, close}`. Only its driver is loaded. */
export async function openDatabase(settings) {
  return settings.databaseUrl
    ? (await import('./postgres.js')).openPostgres(settings)
    : (await import('./embedded.js')).openEmbedded(settings);
}
