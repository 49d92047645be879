import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findings, notices } from '../../src/db/schema/pipeline.js';
import { storeFindings } from '../../src/pipeline/store/findings.js';
import { planNotices } from '../../src/pipeline/store/notices/storeNotices.js';
import { useImporter } from '../support/importHarness.js';
import { NOW, apartmentRow } from '../support/inventedRows.js';

const { db, portal, run } = await useImporter();

test('facts of an undeclared shape are set aside, naming the field, and the rest are kept', async () => {
  portal.tables.getAPTLttotPblancDetail = [apartmentRow('1')];
  await run();
  const [{ source, facts }] = await db.select().from(notices);
  const read = [
    { id: 'applyhome-2', facts: { ...facts, architect: '예시건축' } },
    { id: 'applyhome-3', facts: { ...facts, periods: [{ ...facts.periods[0], to: '3/12' }] } },
    { id: 'applyhome-1', facts },
  ];
  const plan = await planNotices(db, { source, read, unlistedIds: new Set(), now: NOW });
  assert.deepEqual(
    plan.rejected.map(({ id, reason }) => `${id} ${reason.split(':')[0]}`),
    ['applyhome-2 architect', 'applyhome-3 periods.0.to'],
  );
  assert.deepEqual(
    plan.changes.flat().map(({ id }) => id),
    ['applyhome-1'],
  );
});

test('findings of an undeclared shape are refused, and the stored ones stay', async () => {
  const attempt = { complexId: 'applyhome-1', origin: 'folder' };
  const found = { periods: [], rewin: null, residence: null, summaries: [], scoreTables: [] };
  await storeFindings(db, attempt, found);
  const withoutPage = { ...found, rewin: { years: 10 } };
  await assert.rejects(async () => storeFindings(db, attempt, withoutPage), /rewin\.page/);
  assert.deepEqual((await db.select().from(findings))[0].content, found);
});
