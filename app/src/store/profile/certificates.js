import { CERTIFICATE_LIMITS, kstDay, readCertificate } from '@aptcal/core';

const PDF_MARK = '%PDF-';
/** Readers accept the mark anywhere in the first kilobyte. */
const isPdf = (bytes) => String.fromCharCode(...bytes.subarray(0, 1024)).includes(PDF_MARK);

/**
 * Asks for a file and reads it. Resolves to what `readCertificate` gives, to another `{failure}`,
 * or to null when the user chose none. Nothing of it enters the store until it is confirmed.
 */
export const importCertificate =
  (onChosen) =>
  async (dispatch, getState, { documents, now }) => {
    const file = await documents.pickPdf(CERTIFICATE_LIMITS.bytes);
    if (!file) return null;
    if (!file.bytes) return { failure: 'tooLarge' };
    if (!isPdf(file.bytes)) return { failure: 'notPdf' };
    onChosen();
    const reader = await documents.loadReader().catch(() => null);
    if (!reader) return { failure: 'readerMissing' };
    const { pages, failure } = await reader.extractPages(file.bytes, CERTIFICATE_LIMITS);
    return failure ? { failure } : readCertificate(pages, kstDay(now()));
  };

export const openGovernmentApp =
  () =>
  (dispatch, getState, { documents }) =>
    documents.openGovernmentApp();
