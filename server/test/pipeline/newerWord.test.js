// What the issuer says after the operator did wins, and what it had said before does not.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core';
import { complexes } from '../../src/db/schema/content.js';
import { manualEntries } from '../../src/db/schema/pipeline.js';
import { useImporter } from '../support/importHarness.js';
import {
  FILE,
  announcement,
  offerWithAnnouncement,
  statedUntil,
} from '../support/inventedAnnouncement.js';
import { NOW, apartmentRow, lhNotice, myhomeRow } from '../support/inventedRows.js';

const importer = await useImporter();
const { db, portal, run, lines, save } = importer;

const contractDays = (from, to) => ({
  CNTRCT_CNCLS_BGNDE: `2030-${from}`,
  CNTRCT_CNCLS_ENDDE: `2030-${to}`,
});
const listContract = (from, to) =>
  (portal.tables.getAPTLttotPblancDetail = [apartmentRow('1', contractDays(from, to))]);
const enter = (schedule, more = '') =>
  save('manual/a.yaml', `id: applyhome-1\nschedule: { ${schedule} }\n${more}`);
async function contractAfter(options, id = 'applyhome-1') {
  await run(options);
  return (await lines(id)).at(-1);
}
const warnings = async () =>
  (await importer.status()).sources.flatMap((source) => source.warnings).join('\n');

const ENTERED = 'contract: 2030.04.02~04.04 09:30~17:00';
const AS_ENTERED = 'contract 04-02 09:30 → 04-04 17:00 stated';
const AS_MOVED = 'contract 03-27 10:00 → 03-29 16:00 assumed';

test('a stage that the issuer moves overtakes the entry, until that stage is written again', async () => {
  listContract('04-01', '04-03');
  await enter(`${ENTERED}, documents: 2030.03.22~03.25`);
  assert.equal(await contractAfter(), AS_ENTERED);
  assert.match(await warnings(), /schedule.contract overrides the feed/);

  listContract('03-27', '03-29');
  assert.equal(await contractAfter({ isListsOnly: true }), AS_MOVED);
  assert.match((await lines('applyhome-1')).at(-2), /^documents 03-22/);
  assert.match(
    await warnings(),
    /schedule.contract is no longer used: .* 2030-03-27 to 2030-03-29/,
  );

  await enter(ENTERED, 'units: 7');
  assert.equal(await contractAfter(), AS_MOVED);
  listContract('04-01', '04-03');
  assert.equal(await contractAfter(), 'contract 04-01 10:00 → 04-03 16:00 assumed');

  await enter('contract: 2030.04.01~04.03 09:00~12:00');
  assert.equal(await contractAfter(), 'contract 04-01 09:00 → 04-03 12:00 stated');
  assert.equal(await warnings(), '');
});

test('a feed that catches up with the entry leaves its hours, and a later move does not', async () => {
  listContract('04-01', '04-03');
  await enter(ENTERED);
  await run();
  listContract('04-02', '04-04');
  assert.equal(await contractAfter(), AS_ENTERED);
  listContract('03-27', '03-29');
  assert.equal(await contractAfter(), AS_MOVED);
});

test('a stage that the operator removed comes back when the issuer moves it', async () => {
  listContract('04-01', '04-03');
  await enter('contract: []');
  assert.match(await contractAfter(), /^winnerAnnounce/);
  listContract('03-27', '03-29');
  assert.equal(await contractAfter(), AS_MOVED);
});

test("hours that the feed newly states overtake the operator's", async () => {
  const listClosing = (time) =>
    (portal.lh = [
      lhNotice('1', { schedule: { ACP_DTTM: `2030.03.11 10:00 ~ 2030.03.13 ${time}` } }),
    ]);
  listClosing('16:00');
  await save('manual/a.yaml', 'id: lh-1\nschedule: { priority1: 10:00~18:00 }');
  await run();
  assert.match((await lines('lh-1'))[0], /03-13 18:00/);
  listClosing('14:00');
  await run();
  assert.match((await lines('lh-1'))[0], /03-13 14:00/);
});

for (const first of [{}, { complexId: 'applyhome-1' }]) {
  const name = first.complexId ? 'one complex' : 'everything';
  test(`an entry of release 1.0 holds until the feed next moves, importing ${name}`, async () => {
    async function asLeftByRelease1() {
      await db.update(manualEntries).set({ standing: null });
      await db.update(complexes).set({ compositionVersion: 1 });
    }
    listContract('04-01', '04-03');
    await enter(ENTERED);
    await run();
    await asLeftByRelease1();
    assert.equal(await contractAfter(first), AS_ENTERED);
    await asLeftByRelease1();
    listContract('03-27', '03-29');
    assert.equal(await contractAfter(first), AS_MOVED);
  });
}

test("an LH correction overtakes the operator's PDF, and 마이홈's late copy of it not the new one", async () => {
  const schedule = { CTRT_ST_DT: '2030.04.01', CTRT_ED_DT: '2030.04.03' };
  const version = (id, list) =>
    lhNotice(id, { schedule, list: { PAN_NM: '가람뜰 국민임대', ...list } });
  const copy = (id, panId, fields) =>
    myhomeRow(id, { url: `https://apply.lh.or.kr/notice.do?panId=${panId}`, ...fields });
  portal.lh = [version('10')];
  portal.items.rsdtRcritNtcList = [copy('1', '10')];
  await save('notices/lh-10.pdf', announcement('17:00'));
  assert.equal(await contractAfter({}, 'lh-10'), statedUntil('17:00'));

  portal.lh.push(version('11', { PAN_NM: '[정정공고]가람뜰 국민임대' }));
  assert.match(await contractAfter({ now: NOW + DAY }, 'lh-10'), /assumed$/);
  assert.match(await warnings(), /notices\/lh-10.pdf is no longer used/);
  assert.equal((await importer.status()).missingAnnouncements[0].id, 'lh-10');

  await save('notices/lh-10.pdf', announcement('15:00'));
  await run({ now: NOW + DAY });
  portal.items.rsdtRcritNtcList = [copy('2', '11', { beforePblancId: '1', sttusNm: '정정공고' })];
  assert.equal(await contractAfter({ now: NOW + 2 * DAY }, 'lh-10'), statedUntil('15:00'));
  assert.equal(await warnings(), '');
});

test("a download that the issuer replaces overtakes the operator's PDF", async () => {
  offerWithAnnouncement(portal);
  await save('notices/applyhome-1.pdf', announcement('16:30'));
  assert.equal(await contractAfter(), statedUntil('16:30'));
  assert.equal(await contractAfter({ now: NOW + DAY }), statedUntil('16:30'));
  portal.pages[FILE] = { body: announcement('15:00') };
  assert.equal(await contractAfter({ now: NOW + 2 * DAY }), statedUntil('15:00'));
  assert.match(await warnings(), /notices\/applyhome-1.pdf is no longer used/);
});

test('a download that has all the dates outranks a saved PDF that has only some', async () => {
  offerWithAnnouncement(portal);
  await save('notices/applyhome-1.pdf', announcement('16:30', '■ 당첨자 발표 : 2030.03.21.(목)'));
  assert.equal(await contractAfter(), statedUntil('17:00'));
});
