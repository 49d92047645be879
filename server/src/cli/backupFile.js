// A backup is gzipped JSON lines: a heading, then pages of rows, then the operator's files.
import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import * as v from 'valibot';
import { OperatorError } from '../errors.js';

export const OPERATOR_FOLDERS = ['manual', 'notices'];

const KIND = 'aptcal backup';
// In lines. The next is read from the database while the last is compressed.
const READ_AHEAD = { highWaterMark: 2 };
// Each chunk is a trip to the thread pool and back.
const GZIP = { chunkSize: 256 * 1024 };

const Heading = v.object({
  kind: v.literal(KIND),
  format: v.number(),
  isSample: v.boolean(),
  madeAt: v.string(),
});

function isInOperatorFolder(name) {
  const [folder, ...rest] = name.split('/');
  return OPERATOR_FOLDERS.includes(folder) && rest.length > 0 && !rest.includes('..');
}

const Part = v.union([
  v.object({ table: v.string(), rows: v.array(v.unknown()) }),
  v.object({ file: v.pipe(v.string(), v.check(isInOperatorFolder)), base64: v.string() }),
]);

/** A table's `rows` are JSON text already. */
const toLine = ({ table, rows, ...file }) =>
  table ? `{"table":${JSON.stringify(table)},"rows":[${rows.join()}]}` : JSON.stringify(file);

/** The file appears whole or not at all, and only its owner may read it. */
export async function writeBackup(file, heading, parts) {
  const draft = `${file}.${randomUUID()}.part`;
  async function* lines() {
    yield `${JSON.stringify({ kind: KIND, ...heading })}\n`;
    for await (const part of parts) yield `${toLine(part)}\n`;
  }
  try {
    await pipeline(
      Readable.from(lines(), READ_AHEAD),
      createGzip(GZIP),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true }).catch(() => {});
    if (!error.syscall) throw error;
    throw new OperatorError(`The backup to ${file} failed: ${error.message}`);
  }
}

async function* readLines(file) {
  const text = createGunzip().setEncoding('utf8');
  // A failure of either stream ends the loop below with that error.
  pipeline(createReadStream(file), text).catch(() => {});
  let rest = '';
  for await (const chunk of text) {
    const lines = chunk.split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop();
    yield* lines;
  }
  if (rest) yield rest;
}

/** Yields the heading and then each part. Gzip's checksum shows a file that is cut or damaged. */
export async function* readBackup(file) {
  let schema = Heading;
  try {
    for await (const line of readLines(file)) {
      yield v.parse(schema, JSON.parse(line));
      schema = Part;
    }
    if (schema === Heading) throw new Error('It is empty.');
  } catch (error) {
    const cause = error.syscall ? error.message : 'it is damaged, or was not made by aptcal backup';
    throw new OperatorError(`${file} cannot be restored: ${cause}. Nothing was changed.`);
  }
}
