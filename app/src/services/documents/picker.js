import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const isIos = () => Platform.OS === 'ios';

/**
 * Lets the user choose a PDF: `{bytes}`, or null if they do not. A file over `mostBytes` is
 * not read. The picker hands over a copy and never removes it, so that is done here.
 */
export async function pickPdf(mostBytes) {
  // iOS makes a copy by itself. On Android, without one, the address is the user's original.
  const { assets } = await getDocumentAsync({
    type: 'application/pdf',
    copyToCacheDirectory: !isIos(),
  });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  try {
    return { bytes: copy.size > mostBytes ? null : await copy.bytes() };
  } finally {
    if (copy.exists) copy.delete();
  }
}

function iosInboxes() {
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  return temporary.exists ? temporary.list().filter(({ name }) => name.endsWith('-Inbox')) : [];
}

/** Copies are left behind when the app is ended while it reads one. */
export async function sweepPickedCopies() {
  const folders = isIos() ? iosInboxes() : [new Directory(Paths.cache, 'DocumentPicker')];
  for (const folder of folders) if (folder.exists) folder.delete();
}
