// Reading the notice lists between imports, within LH's quota.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, LAST_HOLIDAY_YEAR, MINUTE, kstInstant, kstTime } from '#core';
import { notices } from '../../src/db/schema/pipeline.js';
import { countRereads } from '../../src/pipeline/read/lh/due.js';
import { useImporter } from '../support/importHarness.js';
import { NOW, apartmentRow, lhNotice } from '../support/inventedRows.js';
import { eventually } from '../support/server.js';

const importer = await useImporter();
const { db, portal, run, lines } = importer;

/** Resolves to the keys of the LH notices whose details were asked for. */
async function readLists(minutesLater) {
  portal.requests = [];
  await run({ now: NOW + minutesLater * MINUTE, isListsOnly: true, isScheduled: true });
  return portal.requests.flatMap(({ pathname, searchParams }) =>
    pathname.includes('DtlInfo') ? searchParams.get('PAN_ID') : [],
  );
}
const closingOn = (day) => ({ ACP_DTTM: `2030.03.04 10:00 ~ 2030.${day} 16:00` });

test('a read of the lists brings new notices and moved deadlines, and does no slow work', async () => {
  portal.tables.getAPTLttotPblancDetail = [apartmentRow('1')];
  await run();
  portal.tables.getAPTLttotPblancDetail = [
    apartmentRow('1', { CNTRCT_CNCLS_ENDDE: '2030-04-02' }),
    apartmentRow('2'),
  ];
  await readLists(10);
  assert.deepEqual(await importer.ids(), ['applyhome-1', 'applyhome-2']);
  assert.match((await lines('applyhome-1')).at(-1), /04-02 16:00/);
  const others = portal.requests.filter(
    ({ pathname }) => !/DetailSvc|B552555|HWSPR/.test(pathname),
  );
  assert.deepEqual(others, []);
});

test('of many LH notices, what changed or closes soon is read first, and the rest in turn', async () => {
  portal.lh = Array.from({ length: 100 }, (_, index) =>
    lhNotice(`${100 + index}`, { schedule: closingOn(index === 99 ? '03.05' : '03.13') }),
  );
  await run();
  portal.lh[80].listRow.CLSG_DT = '2030.03.15';
  const rounds = [await readLists(10), await readLists(20), await readLists(30)];
  assert.deepEqual(
    rounds[0]
      .slice(0, 4)
      .filter((key) => key >= '180')
      .sort(),
    ['180', '199'],
  );
  assert.ok(rounds.every((keys) => keys.includes('199')));
  assert.deepEqual(
    rounds.map(({ length }) => length),
    [46, 45, 45],
  );
  assert.equal(new Set(rounds.flat()).size, 100);
});

test("whoever starts the imports, a day's re-reading stays under half of LH's quota", () => {
  const midnight = kstInstant('2030-03-04');
  const everyTenMinutes = Array.from({ length: 144 }, (_, index) => midnight + index * 10 * MINUTE);
  const onTimer = everyTenMinutes.filter((now) => /^(0[7-9]|1[0-8])|00$/.test(kstTime(now)));
  for (const [times, isScheduled] of [
    [onTimer, true],
    [everyTenMinutes, true],
    [everyTenMinutes, false],
  ]) {
    let callsToday = 0;
    for (const now of times)
      callsToday += Math.min(300, countRereads({ now, callsToday, isScheduled }));
    assert.ok(callsToday > 3000 && callsToday < 4500, String(callsToday));
  }
});

test('an LH notice that cannot be read costs no call between imports, and stays reported', async () => {
  portal.lh = [lhNotice('1', { schedule: { PZWR_ANC_DT: '미정' } }), lhNotice('2')];
  await run();
  assert.deepEqual(await readLists(10), ['2']);
  const lh = (await importer.status()).sources.find(({ name }) => name === 'lh');
  assert.deepEqual([lh.rows, lh.rejected.map(({ id }) => id)], [1, ['lh-1']]);
});

test('every live LH notice that release 1.0 stored is read again at once, for its terms', async () => {
  portal.lh = Array.from({ length: 50 }, (_, index) => lhNotice(`${index}`));
  await run();
  await db.execute(`update notices set clues = clues - 'listEntry' - 'closingDays'`);
  assert.equal((await readLists(10)).length, 50);
  assert.ok((await db.select().from(notices)).every(({ clues }) => clues.listEntry));
});

test('a slow import does not undo what a later one has stored meanwhile', async () => {
  portal.tables.getAPTLttotPblancDetail = [apartmentRow('1')];
  await run();
  const held = [];
  portal.fault = ({ pathname }, response) =>
    pathname.endsWith('APTLttotPblancMdl') && held.push(response) > 0;
  const slow = run({ now: NOW + MINUTE });
  await eventually(() => held.length);
  portal.fault = null;
  portal.tables.getAPTLttotPblancDetail = [apartmentRow('1', { CNTRCT_CNCLS_ENDDE: '2030-04-02' })];
  await run({ now: NOW + 2 * MINUTE, complexId: 'applyhome-1' });
  held[0].end(JSON.stringify({ data: [], matchCount: 0 }));
  assert.equal((await slow).ok, true);
  assert.match((await lines('applyhome-1')).at(-1), /04-02 16:00/);
});

test('the status warns from 90 days before the table of holidays ends', async () => {
  const lastDay = kstInstant(`${LAST_HOLIDAY_YEAR}-12-31`);
  const warningsAt = async (days) => (await importer.status(lastDay + days * DAY)).warnings.join();
  assert.equal(await warningsAt(-91), '');
  for (const days of [-90, 1])
    assert.match(await warningsAt(days), /holidays ends on 20\d\d-12-31/);
});
