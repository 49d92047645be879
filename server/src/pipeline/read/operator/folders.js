import { readFile, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

/** The names in one of the operator's folders that match, without editors' hidden files. */
export async function listFolder(folder, pattern) {
  try {
    const names = await readdir(folder);
    return names.filter((name) => pattern.test(name) && !/^[.~]/.test(name)).sort();
  } catch (error) {
    if (error.code === 'ENOENT') return [];
    throw error;
  }
}

export async function readFileUpTo(maxBytes, folder, name) {
  const file = path.join(folder, name);
  const stats = await stat(file);
  if (!stats.isFile()) throw new Error('It is not a file');
  if (stats.size > maxBytes) throw new Error(`The file is over ${maxBytes / 1024} KB`);
  return readFile(file);
}
