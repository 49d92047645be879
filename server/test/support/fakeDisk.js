// Preloaded into a server, it makes the disk behave as the file that FAKE_DISK names says:
// `low` reports no room, `refusing` fails writes while it reports room, and `full` does both.
import fs from 'node:fs';

const { readFileSync, statfsSync, writeSync } = fs;
const isAnyOf = (...states) => states.includes(readFileSync(process.env.FAKE_DISK, 'utf8'));

fs.statfsSync = (folder) => ({
  ...statfsSync(folder),
  ...(isAnyOf('low', 'full') && { bavail: 1 }),
});

fs.writeSync = (descriptor, ...rest) => {
  if (descriptor > 2 && isAnyOf('refusing', 'full')) {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
  }
  return writeSync(descriptor, ...rest);
};
