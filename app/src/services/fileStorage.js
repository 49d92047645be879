import { File, Paths } from 'expo-file-system';

const fileFor = (key) => new File(Paths.document, `${key}.json`);

/** For content of any size. The app's plugins keep this folder out of backups. */
export const fileStorage = {
  async read(key) {
    const file = fileFor(key);
    return file.exists ? file.text() : null;
  },
  async write(key, text) {
    await fileFor(key).write(text);
  },
};
