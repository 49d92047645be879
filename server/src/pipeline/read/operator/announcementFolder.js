// The announcements that the operator drops at DATA_DIR/notices/<complexId>.pdf.
import path from 'node:path';
import { MAX_PDF_BYTES } from '../../../reader/index.js';
import { listFolder, readFileUpTo } from './folders.js';

const FOLDER = 'notices';

/** `files` has `{id, file}` for each, where `file` is its path within `dataDir`. */
export async function listAnnouncementFiles(dataDir) {
  const { names, warnings } = await listFolder(dataDir, FOLDER, ['.pdf']);
  const files = names.map((name) => ({ id: path.parse(name).name, file: `${FOLDER}/${name}` }));
  return { files, warnings };
}

export const readAnnouncementFile = (dataDir, file) => readFileUpTo(MAX_PDF_BYTES, dataDir, file);
