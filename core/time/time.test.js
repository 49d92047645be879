import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ZONES } from '../testing/index.js';
import * as time from './index.js';

const seeded = { seed: 20270106, numRuns: 300 };
const instants = fc
  .integer({ min: Date.UTC(2020, 0) / 1000, max: Date.UTC(2035, 0) / 1000 })
  .map((seconds) => seconds * 1000);
const inSeoul = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Asia/Seoul',
  dateStyle: 'short',
  timeStyle: 'medium',
});

for (const zone of ZONES) {
  test(`days and times agree with the zone database when the device is in ${zone}`, async () => {
    process.env.TZ = zone;
    // A fresh copy, since the module remembers the days that it has converted.
    const { kstDay, kstInstant, kstIso, kstTime } = await import(`./kst.js?${zone}`);
    // The daylight-saving gaps of Santiago and Los Angeles.
    const gaps = ['2027-09-05T00:00:00+09:00', '2027-03-14T02:30:00+09:00'].map((iso) => [
      Date.parse(iso),
    ]);
    const agrees = (instant) => {
      const [day, clock] = inSeoul.format(instant).split(' ');
      assert.equal(kstIso(instant), `${day}T${clock}+09:00`);
      assert.equal(
        kstInstant(kstDay(instant), kstTime(instant)),
        instant - (instant % time.MINUTE),
      );
    };
    fc.assert(fc.property(instants, agrees), { ...seeded, examples: gaps });
    assert.equal(time.addMonths('2027-08-05', 1), '2027-09-05');
    assert.equal(time.weekdayOf('2027-09-05'), 0);
  });
}

test('24:00 belongs to the day that it ends', () => {
  const end = time.kstInstant('2027-01-06', '24:00');
  assert.deepEqual([time.closingDay(end), time.closingTime(end)], ['2027-01-06', '24:00']);
  assert.deepEqual([time.kstDay(end), time.kstTime(end)], ['2027-01-07', '00:00']);
  assert.equal(time.closingTime(time.kstInstant('2027-01-06', '10:00')), '10:00');
});

test('only days that exist are days', () => {
  assert.deepEqual(['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-6', ''].filter(time.isDay), [
    '2028-02-29',
  ]);
});

test('a month is complete on its anniversary', () => {
  assert.equal(time.monthsBetween('2025-11-27', '2026-11-26'), 11);
  assert.equal(time.monthsBetween('2025-11-27', '2026-11-27'), 12);
  assert.equal(time.monthsBetween('2026-01-31', '2026-02-28'), 1);
  assert.deepEqual(time.monthRange('2028-02'), { from: '2028-02-01', to: '2028-02-29' });
  assert.equal(time.shiftMonth('2027-01', -1), '2026-12');
});

test('days off are weekends and public holidays, and an unknown year has only weekends', () => {
  assert.equal(time.holidayName('2027-01-01'), '신정');
  assert.match(time.holidayName('2027-02-09'), /대체공휴일/);
  assert.deepEqual(time.eachDay('2027-02-05', '2027-02-10').map(time.isDayOff), [
    false,
    true,
    true,
    true,
    true,
    false,
  ]);
  assert.equal(time.holidayName('2099-01-01'), null);
});
