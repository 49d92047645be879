import { File, Paths } from 'expo-file-system';

const fileFor = (key) => new File(Paths.document, `${key}.json`);

/** For public content of any size. iOS backs this folder up, so nothing private goes here. */
export const fileStorage = {
  async read(key) {
    const file = fileFor(key);
    return file.exists ? file.text() : null;
  },
  async write(key, text) {
    await fileFor(key).write(text);
  },
};
