// The district table, the price benefit and past results, against real public data.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { locateAddress, retiredCodesCovering } from '#core';
import { at } from '../../core/testing/index.js';
import { complexes } from '../src/db/schema/content.js';
import { readDealMonth } from '../src/pipeline/read/deals/services.js';
import { runImport } from '../src/pipeline/index.js';
import { createPortal } from '../src/pipeline/read/portal/index.js';
import { openTestDatabase } from './support/database.js';
import { publishedFor } from './support/market.js';
import { realDataPath, startReplay, withoutRealData } from './support/realData.js';
import { makeTempDir, removeDir } from './support/server.js';

// Around this day the replay moves the notices, and leaves the deals on their true dates.
const TODAY = '2026-08-03';
const now = at(`${TODAY} 12:00`);

const CELL = /(?:"([^"]*)"|([^,]*)),/g;

const textOf = (file) => readFileSync(realDataPath(file), 'utf8');
const cellsOf = (file) =>
  textOf(file)
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => [...`${line},`.matchAll(CELL)].map(([, quoted, bare]) => quoted ?? bare));

/** The price rule again, from the CSV files alone, in whole 만원 and ten-thousandths of a m². */
function expectedGain({ types, deals, name, code, dong }) {
  const homes = types.map((cells) => ({
    area: Math.round(parseFloat(cells[3]) * 1e4),
    units: Number(cells[5]) + Number(cells[6]),
    price: Number(cells[14]),
  }));
  const unitsOfSize = ({ area }) =>
    homes.reduce(
      (sum, home) =>
        sum + (Math.floor(home.area / 1e4) === Math.floor(area / 1e4) ? home.units : 0),
      0,
    );
  const [main] = homes.toSorted(
    (a, b) => unitsOfSize(b) - unitsOfSize(a) || b.units - a.units || a.area - b.area,
  );
  const isNear = (area) => Math.abs(area - main.area) <= 1e5;
  const isSameSize = ({ area }) => Math.floor(area / 1e4) === Math.floor(main.area / 1e4);
  const prices = homes.filter(isSameSize).map(({ price }) => price);
  const district = deals.filter(
    ([, sgg, month, day, , , area, , , , cancelled]) =>
      sgg === code &&
      !cancelled &&
      month * 100 + Number(day) > 20250803 &&
      isNear(Math.round(area * 1e4)),
  );
  const used = [
    district.filter((cells) => cells[4].replaceAll(' ', '') === name.replaceAll(' ', '')),
    district.filter((cells) => cells[5].startsWith(dong)),
    district,
  ].find(({ length }) => length >= 3);
  const amounts = used.map((cells) => Number(cells[7])).sort((a, b) => a - b);
  const twiceMedian = amounts[(used.length - 1) >> 1] + amounts[used.length >> 1];
  return [used.length, (Math.min(...prices) + Math.max(...prices) - twiceMedian) * 5000];
}

describe('on the real data', { skip: withoutRealData }, () => {
  let replay, database, dataDir;
  before(async () => {
    [replay, database, dataDir] = await Promise.all([
      startReplay({ around: TODAY }),
      openTestDatabase(),
      makeTempDir(),
    ]);
    const settings = {
      dataDir,
      portalBaseUrl: replay.url,
      portalServiceKey: replay.env.PORTAL_SERVICE_KEY,
    };
    const { sources } = await runImport({
      db: database.db,
      settings,
      now,
      limits: { minSitePauseMs: 0 },
    });
    assert.deepEqual(
      sources.filter(({ ok }) => !ok),
      [],
    );
  });
  after(() => Promise.all([replay.close(), database.close(), removeDir(dataDir)]));

  test('the district table agrees with the published codes', () => {
    for (const [prefix, suffix, province, name] of cellsOf('regions/districts-2026-07.csv')) {
      assert.deepEqual(locateAddress(`${province} ${name}`).codes, [prefix + suffix]);
    }
    for (const [old, current] of cellsOf('regions/old-to-new-2026-07.csv')) {
      assert.equal(retiredCodesCovering([current])[0].code, old);
    }
  });

  test("at least 98% of the addresses map, each within its notice's own region", async (t) => {
    const { rows, close } = await startReplay();
    close();
    const all = rows.applyhome.getAPTLttotPblancDetail;
    const mapped = all.filter(({ HSSPLY_ADRES: address, SUBSCRPT_AREA_CODE_NM: region }) => {
      // The region is withheld at first, so that it can check the answer.
      const place = locateAddress(address) ?? locateAddress(address, region);
      assert.equal(place?.region ?? region, region, address);
      return place;
    });
    t.diagnostic(`${mapped.length} of ${all.length} addresses map`);
    assert.equal(all.length, 2594);
    assert.ok(mapped.length / all.length >= 0.98);
  });

  test('every estimate agrees with a separate calculation from the files', async (t) => {
    const [allTypes, deals] = ['applyhome/unit-types.csv', 'deals/deals.csv'].map(cellsOf);
    const scopes = [];
    for (const { id, record } of await database.db.select().from(complexes)) {
      const [benchmark] = await publishedFor(database.db, 'benchmarks', id);
      const types = allTypes.filter(([number]) => id === `applyhome-${number}`);
      if (!benchmark || types.length === 0) continue;
      const { codes, dong } = locateAddress(record.address, record.region);
      const expected = expectedGain({
        types,
        deals,
        name: record.name,
        code: codes[0],
        dong: dong?.replace(/\d(?=동$)/, ''),
      });
      assert.deepEqual([benchmark.dealCount, benchmark.estimatedGain], expected, id);
      scopes.push(benchmark.scope);
    }
    t.diagnostic(`${scopes.length} estimates agree`);
    assert.deepEqual(new Set(scopes), new Set(['complex', 'dong', 'district']));
  });

  test("a real notice's shortfalls stay shortfalls", async () => {
    const records = await publishedFor(database.db, 'past-results', 'applyhome-2025000047');
    const ofOneType = records.filter(({ label }) => label === '84.99A');
    assert.deepEqual(
      ofOneType.map((one) => [one.shortfall, one.competitionRate]),
      [
        [104, null],
        [76, null],
        [10, null],
        [null, 1.4],
      ],
    );
  });

  test('an untouched reply gives its 60 deals, less the 4 cancelled', async () => {
    const send = async () => new Response(textOf('deals/raw-reply-11110-202407.xml'));
    const settings = { portalServiceKey: 'test-key' };
    const portal = createPortal({ db: database.db, settings, now, source: 'deals', send });
    const { listed, deals, rejected } = await readDealMonth(portal, {
      service: 'AptTrade',
      code: '11110',
      month: '2024-07',
    });
    assert.deepEqual([listed, deals.length, rejected], [60, 56, []]);
  });
});
