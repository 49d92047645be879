// The announcement reader: a PDF's bytes in, findings out. Others import only this file.
export { MAX_PDF_BYTES, READINGS_AT_ONCE } from './limits.js';
export { parsePrintedPeriod } from './printed/index.js';
export { readAnnouncement } from './readAnnouncement.js';
export { FindingsSchema } from './schema.js';

/** Raise it when the reader finds something else in the same file: stored findings are re-read. */
export const READER_VERSION = 6;
