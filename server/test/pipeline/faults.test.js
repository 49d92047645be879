import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { HOUR } from '#core';
import { useImporter } from '../support/importHarness.js';
import { NOW, apartmentRow, lhNotice, myhomeRow, unitTypeRow } from '../support/inventedRows.js';
import { eventually } from '../support/server.js';

const importer = await useImporter();
const { portal, run } = importer;

function fillEveryFeed() {
  portal.tables.getAPTLttotPblancDetail = [apartmentRow('1')];
  portal.lh = [lhNotice('1')];
  portal.items.rsdtRcritNtcList = [myhomeRow('1')];
}
const isLh = ({ pathname }) => pathname.startsWith('/B552555');

for (const [name, reply, message] of [
  ['a cut-off reply', { body: '[{"dsSch":[' }, /cut-off/],
  ['a web page', { body: '<html>점검</html>' }, /web page/],
  ['a refused key', { status: 401, body: 'Unauthorized' }, /PORTAL_SERVICE_KEY/],
  ['a spent quota', { status: 429, body: 'API token quota exceeded' }, /resumes tomorrow/],
]) {
  test(`after ${name}, a source keeps its data and says why, and the others go on`, async () => {
    fillEveryFeed();
    await run();
    const before = await importer.complex('lh-1');
    portal.fault = (url) => isLh(url) && reply;
    portal.items.rsdtRcritNtcList.push(myhomeRow('2'));
    const result = await run({ now: NOW + HOUR });

    assert.deepEqual(
      result.sources.filter(({ ok }) => !ok).map((source) => source.name),
      ['lh'],
    );
    assert.equal(result.ok, false);
    assert.deepEqual(await importer.complex('lh-1'), before);
    assert.ok(await importer.complex('myhome-rental-2'));
    const lh = (await importer.status()).sources.find((source) => source.name === 'lh');
    assert.match(lh.error, message);
    assert.deepEqual(
      [lh.rows, lh.lastSuccessAt, lh.lastAttemptAt],
      [1, '2030-03-04T12:00:00+09:00', '2030-03-04T13:00:00+09:00'],
    );

    portal.fault = null;
    assert.equal((await run({ now: NOW + 24 * HOUR })).ok, true);
    assert.ok((await importer.status()).sources.every(({ error }) => error === null));
  });
}

test('while one feed hangs, the others publish and the later sources run', async () => {
  fillEveryFeed();
  const held = [];
  portal.fault = (url, response) => isLh(url) && held.push(response) > 0;
  const importing = run({ limits: { feedWaitMs: 1, timeoutMs: 600_000 } });
  await eventually(
    async () =>
      (await importer.ids()).length === 2 &&
      importer.printed.some((line) => line.startsWith('deals:')),
  );
  assert.deepEqual(await importer.ids(), ['applyhome-1', 'myhome-rental-1']);

  portal.fault = null;
  held.forEach((response) => response.destroy());
  assert.equal((await importing).ok, true);
  assert.ok(await importer.complex('lh-1'));
});

test('the key is in no progress line, result or status', async () => {
  portal.fault = (url) => ({
    status: 400,
    body: `Refused: ${url.search} ${url.searchParams.get('serviceKey')}`,
  });
  const told = inspect([await run(), importer.printed, await importer.status()], { depth: null });
  assert.match(told, /Refused/);
  assert.doesNotMatch(told, /made/);
});

test('whatever a cell holds, a notice is imported or set aside and its source finishes', async () => {
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 1, stringUnit: 'binary' }),
    fc.constantFrom(
      '',
      '-',
      '~',
      '0',
      '-1',
      '1.5',
      '\ud800',
      '9'.repeat(400),
      '9999.12.31 00:00',
      '20300230',
      '2030-03-01',
      '2030.03.13 16:00 ~ 2030.03.11 10:00',
      'http://a b',
      '[정정공고]',
    ),
  );
  let seed = 0;
  const spoilt = (row, ...kept) => {
    const fields = fc.constantFrom(...Object.keys(row).filter((name) => !kept.includes(name)));
    const [changes] = fc.sample(fc.dictionary(fields, junk, { maxKeys: 2 }), {
      seed: ++seed,
      numRuns: 1,
    });
    return { ...row, ...changes };
  };
  const keys = Array.from({ length: 150 }, (_, index) => `${index}`);
  const home = { HTY_NNA: '26', DDO_AR: '26', NOW_HSH_CNT: '1', LS_GMY: '1', RFE: '1' };
  portal.tables.getAPTLttotPblancDetail = keys.map((key) =>
    spoilt(apartmentRow(key, { PBLANC_URL: null }), 'HOUSE_MANAGE_NO', 'RCRIT_PBLANC_DE'),
  );
  portal.tables.getAPTLttotPblancMdl = keys.map((key) =>
    spoilt(unitTypeRow(key, { LTTOT_TOP_AMOUNT: '1' })),
  );
  portal.items.ltRsdtRcritNtcList = keys.map((key) =>
    spoilt(myhomeRow(key, { surlus: 1 }), 'pblancId'),
  );
  portal.lh = keys.map((key) => {
    const { listRow, detail } = lhNotice(key);
    return {
      listRow: spoilt(listRow, 'PAN_ID', 'UPP_AIS_TP_CD', 'PAN_NT_ST_DT'),
      detail: { dsSplScdl: [spoilt(detail.dsSplScdl[0])] },
      supply: { dsList01: [spoilt(home)] },
    };
  });
  const { of } = await run();
  for (const { error, rows, rejected } of [of['applyhome-apartments'], of.lh, of['myhome-sale']]) {
    assert.equal(error, null);
    assert.equal(rows + rejected.length, keys.length);
    assert.ok(rows > 0 && rejected.length > 0);
  }
});
