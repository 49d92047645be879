// A user saves searches and never opens the app again. The system grants one background run a day.
import { startPhone } from '../alerts/simulatedPhone';
import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { DAY, UNRANKED_STAGES, addDays, eachDay, kstInstant } from '@aptcal/core';
import { installApp } from '../alerts/installedApp';
import { noticesShown, oneDayOffer, save } from './offers';

const ROOT = path.join(__dirname, '../../..');
const OFFERS = path.resolve(
  ROOT,
  process.env.REAL_DATA ?? '../shared',
  'data/applyhome/offers-2026.json',
);
const CAPITAL = ['서울', '경기', '인천'];
const TEN_EOK = 1_000_000_000;

// Each `wants` says again what its searches ask, so that the judge shares no code with them.
const EVERYTHING = { searches: [{}], wants: () => true };
const OVERLAPPING = {
  searches: [
    { regions: CAPITAL, supplyTypes: UNRANKED_STAGES, maxPrice: TEN_EOK },
    { regions: ['서울'] },
  ],
  wants: ({ region, supplyTypes, salePriceMin, rent }) =>
    region === '서울' ||
    (CAPITAL.includes(region) &&
      UNRANKED_STAGES.includes(supplyTypes[0]) &&
      (rent?.deposit ?? salePriceMin) <= TEN_EOK),
};

// The feeds give only a notice's day, so it is taken to reach the backend at the end of office hours.
const publishedAt = ({ complex }) => kstInstant(complex.noticeDate, '18:00');
const closesAt = ({ items }) =>
  Math.max(
    ...items
      .filter(({ stage }) => !['winnerAnnounce', 'documents', 'contract'].includes(stage))
      .map(({ endAt }) => Date.parse(endAt)),
  );

async function replay(offers, { os, runsAt, searches, wants }) {
  const days = offers.map(({ complex }) => complex.noticeDate).sort();
  const phone = startPhone(os, kstInstant(addDays(days[0], -1), '12:00'));
  const served = [];
  const app = await installApp(phone, served);
  for (const filters of searches) await save(app, filters);
  for (const day of eachDay(days[0], addDays(days.at(-1), 3))) {
    phone.advanceTo(kstInstant(day, runsAt));
    served.splice(0, Infinity, ...offers.filter((offer) => publishedAt(offer) <= phone.now));
    await app.runInBackground();
  }
  phone.advanceTo(phone.now + 60 * DAY);

  const shown = noticesShown(phone);
  const naming = (start, { complex }) =>
    shown.filter(({ title, ids }) => title.startsWith(start) && ids.includes(complex.id));
  const told = (offer) => naming('New notice', offer);
  const isInTime = (offer) => told(offer)[0]?.at < closesAt(offer);
  const matching = offers.filter(({ complex }) => wants(complex));
  const dayAhead = matching.filter((offer) => closesAt(offer) - publishedAt(offer) >= DAY);
  const hourOf = ({ line }) => Number(line.slice(6, 8));
  const tally = {
    matching: matching.length,
    toldInTime: matching.filter(isInTime).length,
    dayAhead: dayAhead.length,
    dayAheadMissed: dayAhead.filter((offer) => !isInTime(offer)).length,
    toldTwice: offers.filter((offer) => told(offer).length > 1).length,
    reminded: offers.filter((offer) => naming('Applications', offer).length).length,
    remindedTwice: offers.filter((offer) => naming('Applications', offer).length > 1).length,
    unwanted: offers.filter((offer) => !wants(offer.complex) && told(offer).length).length,
    atNight: shown.filter((one) => hourOf(one) < 8 || hourOf(one) >= 22).length,
  };
  process.stderr.write(`${expect.getState().currentTestName}: ${JSON.stringify(tally)}\n`);
  expect(tally).toMatchObject({
    dayAheadMissed: 0,
    toldTwice: 0,
    remindedTwice: 0,
    unwanted: 0,
    atNight: 0,
  });
  expect(Math.min(tally.dayAhead, tally.reminded)).toBeGreaterThan(10);
}

const USERS = [
  ['ios', '03:00', 'everything', EVERYTHING],
  ['android', '13:00', 'everything', EVERYTHING],
  ['android', '23:00', 'two overlapping searches', OVERLAPPING],
];

const INVENTED = Array.from({ length: 40 }, (_, index) => {
  const noticeDate = addDays('2027-02-01', (index * 7) % 20);
  return oneDayOffer(index, addDays(noticeDate, 1 + (index % 6)), {
    noticeDate,
    region: ['서울', '경기', '부산'][index % 3],
    salePriceMin: [null, 6e8, 14e8, 9e8][index % 4],
  });
});

test.each(USERS)('invented offers on %s, run at %s, for %s', (os, runsAt, name, user) =>
  replay(INVENTED, { os, runsAt, ...user }),
);

(existsSync(OFFERS) ? describe : describe.skip)('the real offers of 2026', () => {
  let offers;
  beforeAll(async () => {
    const script = path.join(ROOT, 'server/test/support/printRealListings.js');
    const printed = await promisify(execFile)(process.execPath, [script, '2026'], {
      maxBuffer: 2 ** 26,
    });
    const rows = Object.values(JSON.parse(readFileSync(OFFERS, 'utf8'))).flat();
    const ids = new Set(rows.map((row) => `applyhome-${row.HOUSE_MANAGE_NO}`));
    offers = JSON.parse(printed.stdout).filter(({ complex }) => ids.has(complex.id));
  });

  test.each(USERS)('on %s, run at %s, for %s', (os, runsAt, name, user) =>
    replay(offers, { os, runsAt, ...user }),
  );
});
