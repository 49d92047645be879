import { readFile, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

// What editors and file managers leave behind.
const LITTER = /^[.~]|~$|^(thumbs\.db|desktop\.ini)$/i;

/** The `names` in one of the operator's folders that have one of the `endings`, and `warnings` of the rest. */
export async function listFolder(dataDir, folder, endings) {
  const all = await readdir(path.join(dataDir, folder)).catch((error) =>
    error.code === 'ENOENT' ? [] : Promise.reject(error),
  );
  const visible = all.filter((name) => !LITTER.test(name)).sort();
  const isRead = (name) => endings.includes(path.extname(name).toLowerCase());
  return {
    names: visible.filter(isRead),
    warnings: visible
      .filter((name) => !isRead(name))
      .map((name) => `${folder}/${name} is not read: only ${endings.join(' and ')} files are`),
  };
}

export async function readFileUpTo(maxBytes, folder, name) {
  const file = path.join(folder, name);
  const stats = await stat(file);
  if (!stats.isFile()) throw new Error('It is not a file');
  if (stats.size > maxBytes) throw new Error(`The file is over ${maxBytes / 1024} KB`);
  return readFile(file);
}
