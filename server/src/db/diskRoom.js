import fs from 'node:fs';
import { DISK_FULL } from '../errors.js';

// Two segments of PostgreSQL's write-ahead log, which it cannot go on without.
const RESERVE_MB = 32;

export function hasRoom(folder) {
  const { bavail, bsize, blocks } = fs.statfsSync(folder);
  // Some network and virtual file systems report no size at all.
  return blocks === 0 || bavail * bsize >= RESERVE_MB * 2 ** 20;
}

export function requireRoom(folder) {
  if (hasRoom(folder)) return;
  const message = `less than ${RESERVE_MB} MB is free in DATA_DIR`;
  throw Object.assign(new Error(message), { code: DISK_FULL });
}
