import { getDocumentAsync } from 'expo-document-picker';

export async function pickPdf(mostBytes) {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: false });
  if (!assets) return null;
  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  const bytes = file.size > mostBytes ? null : new Uint8Array(await file.arrayBuffer());
  return { bytes };
}

/** A browser reads the file in place. */
export const sweepPickedCopies = async () => {};
