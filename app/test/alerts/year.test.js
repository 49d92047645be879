import { simulateYear } from './simulateYear';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { addDays } from '@aptcal/core';
import { makeListing, rankedPeriods } from '@aptcal/core/testing';
import { setDeviceZone } from './installedApp';

const ROOT = path.join(__dirname, '../../..');
const hasRealData = existsSync(path.resolve(ROOT, process.env.REAL_DATA ?? '../shared', 'data'));
const seed = Number(process.env.SEED ?? 20270106);
const FAULTLESS = { missed: 0, late: 0, doubled: 0, stale: 0, notCaughtUp: 0 };

const { TZ } = process.env;
afterEach(() => setDeviceZone(TZ));

function inventedNotice(_, index) {
  const hours = index % 5 ? undefined : { open: '10:00', close: '17:00' };
  return makeListing({
    id: `applyhome-${index}`,
    name: `단지 ${index}`,
    applySite: index % 3 ? 'applyhome' : 'lh',
    periods: rankedPeriods(addDays('2027-02-03', (index * 7) % 90)).map((period) => ({
      ...period,
      hours,
    })),
  });
}

async function expectFaultless(options) {
  const tally = await simulateYear({ seed, ...options });
  process.stderr.write(`${expect.getState().currentTestName}: ${JSON.stringify(tally)}\n`);
  expect(tally).toMatchObject(FAULTLESS);
  expect(tally.owed).toBeGreaterThan(options.starCount * 5);
  return tally;
}

const INVENTED = {
  notices: Array.from({ length: 40 }, inventedNotice),
  starCount: 25,
  from: '2027-02-01',
};

test.each(['ios', 'android'])('three months of invented notices on %s', (os) =>
  expectFaultless({ ...INVENTED, os, days: 90, longAbsenceIn: 5 }),
);

test('the judge notices a phone that is late, or that refuses alerts', async () => {
  const refuses = ({ identifier }) => identifier.includes('T16:30');
  const phoneFaults = { allowsExactAlarms: false, refuses };
  const tally = await simulateYear({
    ...INVENTED,
    os: 'ios',
    days: 14,
    seed: 20270106,
    phoneFaults,
  });
  expect(Math.min(tally.late, tally.missed)).toBeGreaterThan(0);
});

(hasRealData ? describe : describe.skip)('a year of real notices with 100 stars', () => {
  let notices;
  beforeAll(async () => {
    const script = path.join(ROOT, 'server/test/support/printRealListings.js');
    const options = { maxBuffer: 2 ** 26 };
    notices = JSON.parse(
      (await promisify(execFile)(process.execPath, [script, '2024'], options)).stdout,
    );
  });

  test.each([
    ['ios', 'seldom', 2],
    ['android', 'often', 8],
  ])('on %s, opened %s', async (os, habit, longAbsenceIn) => {
    const tally = await expectFaultless({
      os,
      longAbsenceIn,
      notices,
      starCount: 100,
      from: '2024-01-01',
      days: 365,
    });
    for (const ordeal of [
      'renewals',
      'corrections',
      'caughtUp',
      'appointments',
      'reserves',
      'held',
    ]) {
      expect(tally[ordeal]).toBeGreaterThan(0);
    }
  });
});
