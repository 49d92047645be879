const DOWNLOAD_BEGUN_MS = 60_000;

export async function saveCalendarFile(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/calendar' }));
  Object.assign(document.createElement('a'), { href, download: `${name}.ics` }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_BEGUN_MS);
}
