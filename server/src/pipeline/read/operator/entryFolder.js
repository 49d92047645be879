// The operator's files in DATA_DIR/manual.
import path from 'node:path';
import { listFolder, readFileUpTo } from './folders.js';
import { parseOperatorFile } from './parseFile.js';

const MAX_FILE_BYTES = 256 * 1024;

/** `{file, id, entry}` for each entry, or `{file, reason}`. A file overrides the sample's entry. */
export async function readEntries(dataDir, sampleEntries = []) {
  const folder = path.join(dataDir, 'manual');
  const results = [];
  for (const name of await listFolder(folder, /\.ya?ml$/i)) {
    const file = `manual/${name}`;
    try {
      const bytes = await readFileUpTo(MAX_FILE_BYTES, folder, name);
      const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
      results.push(...parseOperatorFile(text).map((result) => ({ file, ...result })));
    } catch (error) {
      results.push({ file, reason: error.message });
    }
  }
  const isOverridden = ({ id }) => results.some((result) => result.id === id);
  const samples = sampleEntries.flatMap(parseOperatorFile).filter((each) => !isOverridden(each));
  return [...results, ...samples.map((result) => ({ file: 'sample', ...result }))];
}
