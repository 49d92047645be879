// The operator's files in DATA_DIR/manual.
import { isUtf8 } from 'node:buffer';
import { listFolder, readFileUpTo } from './folders.js';
import { parseOperatorFile } from './parseFile.js';

const MAX_FILE_BYTES = 256 * 1024;
const FOLDER = 'manual';
const NOT_UTF8 = 'The file is in another encoding, such as CP949 (ANSI): save it as UTF-8';

/**
 * `results` has `{file, id, entry}` for each entry, or `{file, reason}` with the `id` if that could
 * be read. A file overrides the sample's entry.
 */
export async function readEntries(dataDir, sampleEntries = []) {
  const { names, warnings } = await listFolder(dataDir, FOLDER, ['.yaml', '.yml']);
  const results = [];
  for (const name of names) {
    const file = `${FOLDER}/${name}`;
    try {
      const bytes = await readFileUpTo(MAX_FILE_BYTES, dataDir, file);
      if (!isUtf8(bytes)) throw new Error(NOT_UTF8);
      const text = new TextDecoder().decode(bytes);
      results.push(...parseOperatorFile(text).map((result) => ({ file, ...result })));
    } catch (error) {
      results.push({ file, reason: error.message });
    }
  }
  const isOverridden = ({ id }) => results.some((result) => result.id === id && !result.reason);
  const samples = sampleEntries.flatMap(parseOperatorFile).filter((each) => !isOverridden(each));
  return {
    results: [...results, ...samples.map((result) => ({ file: 'sample', ...result }))],
    warnings,
  };
}
