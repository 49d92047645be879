import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { makeTempDir, removeDir } from '../../test/support/server.js';
import { openDurablePglite } from './durablePglite.js';

test('a commit is flushed to the disk before it is acknowledged, and a read flushes nothing', async (t) => {
  const folder = await makeTempDir();
  const pglite = await openDurablePglite(folder);
  t.after(() => pglite.close().then(() => removeDir(folder)));
  await pglite.exec('create table stars (id text)');

  const flush = t.mock.method(fs, 'fsyncSync');
  await pglite.query("insert into stars values ('applyhome-1')");
  assert.equal(flush.mock.callCount(), 1);
  await pglite.query('select * from stars');
  assert.equal(flush.mock.callCount(), 1);
});
