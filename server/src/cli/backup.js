// `aptcal backup` and `aptcal restore`.
import { existsSync } from 'node:fs';
import { mkdir, readFile, readdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { kstIso } from '#core';
import pLimit from 'p-limit';
import { currentFormat, holdsData, readPages, replaceWithPages } from '../db/backup.js';
import { embeddedFolder } from '../db/folders.js';
import { openDatabase } from '../db/open.js';
import { OperatorError } from '../errors.js';
import { OPERATOR_FOLDERS, readBackup, writeBackup } from './backupFile.js';

// Two backups on the embedded database's one connection would share their cursors.
const inTurn = pLimit(1);

async function* readOperatorFiles(dataDir) {
  for (const folder of OPERATOR_FOLDERS.filter((name) => existsSync(path.join(dataDir, name)))) {
    for (const name of await readdir(path.join(dataDir, folder), { recursive: true })) {
      const file = path.join(dataDir, folder, name);
      if (!existsSync(file) || !(await stat(file)).isFile()) continue;
      yield { file: `${folder}/${name}`, base64: await readFile(file, 'base64') };
    }
  }
}

function createTally() {
  const tally = { accounts: 0, complexes: 0, files: 0 };
  return {
    add({ table, rows, file }) {
      if (file) tally.files += 1;
      else if (table === 'accounts' || table === 'complexes') tally[table] += rows.length;
    },
    describe: () =>
      `${tally.accounts} accounts, ${tally.complexes} complexes and ${tally.files} of the operator's files`,
  };
}

const kindOf = ({ isSample }) => (isSample ? 'sample' : 'real');

export async function backUp({ file }, { database, settings }, print) {
  const { onOneConnection, pauseImports } = database;
  const tally = createTally();
  async function* partsFrom(db) {
    for (const source of [
      readPages(db, { areImportsPaused: Boolean(pauseImports) }),
      readOperatorFiles(settings.dataDir),
    ]) {
      for await (const part of source) {
        tally.add(part);
        yield part;
      }
    }
  }
  const { isSample } = settings;
  const heading = () => ({ format: currentFormat(), isSample, madeAt: kstIso(Date.now()) });
  const save = () => onOneConnection((db) => writeBackup(file, heading(), partsFrom(db)));
  await inTurn(() => (pauseImports ? pauseImports(save) : save()));
  print(`Saved ${kindOf(settings)} data to ${file}: ${tally.describe()}.`);
  return 0;
}

async function withDatabase(settings, work) {
  const database = await openDatabase(settings);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** Where no server takes the job over. A mistyped DATA_DIR must not give an empty backup. */
export async function backUpAlone(job, settings) {
  const hasFolder = (isSample) => existsSync(embeddedFolder({ ...settings, isSample }));
  if (!settings.databaseUrl && !hasFolder(false) && !(settings.isSample && hasFolder(true))) {
    throw new OperatorError(`${settings.dataDir} holds no ${kindOf(settings)} data to back up.`);
  }
  return withDatabase(settings, (database) => backUp(job, { database, settings }, console.log));
}

/** Reads the whole file, so that damage shows before anything is changed. */
async function inspect(file, dataDir) {
  const parts = readBackup(file);
  const { value: heading } = await parts.next();
  const tally = createTally();
  let clash;
  for await (const part of parts) {
    tally.add(part);
    const present = part.file && path.join(dataDir, part.file);
    if (present && existsSync(present) && (await readFile(present, 'base64')) !== part.base64) {
      clash = `${present} differs from its copy in the backup`;
    }
  }
  return { heading, tally, clash };
}

async function* partsWith(key, file) {
  for await (const part of readBackup(file)) if (key in part) yield part;
}

/** The backup says whether it is sample or real data, so restoring needs no key. */
export async function restore({ file, replace }, settings) {
  const { heading, tally, clash } = await inspect(file, settings.dataDir);
  await withDatabase({ ...settings, isSample: heading.isSample }, async (database) => {
    const loss = (await holdsData(database.db)) ? 'The database already holds data' : clash;
    if (loss && !replace) {
      throw new OperatorError(`${loss}. Add --replace to lose it, or restore somewhere empty.`);
    }
    await database.onOneConnection((db) =>
      replaceWithPages(db, heading.format, partsWith('table', file)),
    );
  });
  for await (const part of partsWith('file', file)) {
    const target = path.join(settings.dataDir, part.file);
    await mkdir(path.dirname(target), { recursive: true });
    await writeFile(target, part.base64, 'base64');
  }
  console.log(`Restored the ${kindOf(heading)} data of ${heading.madeAt}: ${tally.describe()}.`);
  return 0;
}
