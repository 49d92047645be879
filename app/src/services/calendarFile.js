import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a calendar file to the app that the user chooses. */
export async function saveCalendarFile(name, text) {
  // One name, in the folder that is never backed up, since the file can hold appointments.
  const file = new File(Paths.cache, 'aptcal.ics');
  await file.write(text);
  await shareAsync(file.uri, {
    dialogTitle: name,
    mimeType: 'text/calendar',
    UTI: 'com.apple.ical.ics',
  });
}
