// Years of notices, which must hold up neither what is open nor the next import.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { HOUR, addDays, isDay } from '#core';
import { notices } from '../../src/db/schema/pipeline.js';
import { useImporter } from '../support/importHarness.js';
import { NOW, apartmentRow } from '../support/inventedRows.js';

const { db, portal, run, ids, complex, content } = await useImporter();

const FROM = { from: '2020-01-01' };

function endedRow(number, fields) {
  const moved = ([name, value]) => [name, isDay(value) ? addDays(value, -400) : value];
  return { ...Object.fromEntries(Object.entries(apartmentRow(number)).map(moved)), ...fields };
}

const offer = (...rows) => (portal.tables.getAPTLttotPblancDetail = rows);

/** PostgreSQL's number for the transaction that last wrote each notice. */
async function lastWrites() {
  const rows = await db.select({ id: notices.id, written: sql`xmin::text` }).from(notices);
  return new Map(rows.map(({ id, written }) => [id, Number(written)]));
}

test('an open complex is published before the ended ones, wherever the list has it', async () => {
  const ended = Array.from({ length: 600 }, (_, index) => endedRow(`1${index}`));
  offer(...ended, apartmentRow('9'));
  assert.ok((await run(FROM)).ok);
  assert.equal((await ids()).length, 601);
  const [[first], [, second]] = [...(await lastWrites())].sort(([, a], [, b]) => a - b);
  assert.equal(first, 'applyhome-9');
  assert.ok(second > (await lastWrites()).get(first));

  // More than a page of them is stored, and each is missed when the list drops it.
  offer(apartmentRow('9'));
  await run({ ...FROM, now: NOW + HOUR });
  assert.equal(await db.$count(notices, sql`not ${notices.listed}`), 600);
});

test('an ended notice is written again only when it has changed, or is asked for', async () => {
  offer(endedRow('1'), endedRow('2'), endedRow('3'));
  await run(FROM);
  const before = await lastWrites();
  offer(endedRow('1'), endedRow('2', { MDHS_TELNO: '0212345678' }), endedRow('3'));
  await run({ ...FROM, now: NOW + HOUR });
  await run({ complexId: 'applyhome-3', now: NOW + HOUR });
  const written = [...(await lastWrites())].filter(([id, last]) => last !== before.get(id));
  assert.deepEqual(written.map(([id]) => id).sort(), ['applyhome-2', 'applyhome-3']);
});

test('an ended notice that is listed again, or given new dates, is published so', async () => {
  offer(endedRow('1'), endedRow('2'), endedRow('3'));
  await run(FROM);
  offer(endedRow('2'), endedRow('3'));
  await run({ ...FROM, now: NOW + HOUR });
  assert.equal((await complex('applyhome-1')).record.status, 'unlisted');
  offer(endedRow('1'), apartmentRow('2'), endedRow('3'));
  await run({ ...FROM, now: NOW + 2 * HOUR });
  assert.equal((await complex('applyhome-1')).record.status, 'listed');
  assert.equal((await complex('applyhome-2')).lastDay, '2030-04-03');
});

test('when a complex cannot be written, neither is its notice', async (t) => {
  await db.execute(`alter table complexes add constraint refused check (id <> 'applyhome-1')`);
  t.after(() => db.execute('alter table complexes drop constraint refused'));
  offer(apartmentRow('1'));
  assert.equal((await run()).ok, false);
  assert.deepEqual([await db.$count(notices), await content()], [0, [0, [], []]]);
});
