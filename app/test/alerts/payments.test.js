// Three years of payments on the simulated phone, with the app opened only when it asks.
import { startPhone } from './simulatedPhone';
import { DAY, addDays, addMonths, kstInstant, kstIso } from '@aptcal/core';
import { at, makeListing, makeTerms, rankedPeriods } from '@aptcal/core/testing';
import { confirmAct, requestAct } from '../../src/store/acts';
import { selectStarTurns } from '../../src/store/turns';
import { cashChanged, selectCash } from '../../src/store/preferences';
import { deleteProfile } from '../../src/store/profile';
import { contentRoutes, memoryStorage } from '../testStore';
import { installApp } from './installedApp';

const ID = 'applyhome-1';
/** Android wipes the alarms of an app that has gone unused for three months. */
const HIBERNATES_AFTER = 90 * DAY;

const INTERIM_DAYS = [0, 5, 10, 15, 20, 25].map((months) => addMonths('2027-07-15', months));
const BALANCE_DAY = '2030-01-31';
const payments = {
  downPercent: 10,
  interimPercent: 60,
  balancePercent: 30,
  downParts: [
    { percent: 5, amount: null, day: null, daysAfterSigning: null },
    { percent: 5, amount: null, day: null, daysAfterSigning: 30 },
  ],
  interimDays: INTERIM_DAYS,
  interimPercents: [],
  balanceDay: BALANCE_DAY,
  balanceDaysAfterSigning: null,
};
// The contract opens on 25 January.
const PAYMENT_DAYS = ['2027-02-24', ...INTERIM_DAYS, BALANCE_DAY];
const OWED = PAYMENT_DAYS.flatMap((day) =>
  [-7, -1, 0].map((days) => kstIso(kstInstant(addDays(day, days), '09:00'))),
);

const won = () => ({ ...makeListing(), terms: makeTerms({ payments }) });
const others = (count) =>
  Array.from({ length: count }, (_, index) =>
    makeListing({
      id: `applyhome-${index + 2}`,
      periods: rankedPeriods(addDays('2027-02-01', index * 9)),
    }),
  );

async function act(app, type, more) {
  await app.dispatch(requestAct({ complexId: ID, type, ...more }));
  await app.dispatch(confirmAct());
}

async function signed(os, listings) {
  const phone = startPhone(os, at('2027-01-26 15:00'));
  const app = await installApp(phone, listings);
  await app.starAll();
  await act(app, 'answer', { status: 'won' });
  await act(app, 'note', { fields: { unitType: '59.9000A' } });
  await act(app, 'answer', { status: 'signed' });
  return { phone, app };
}

/** Resolves to how often the app asked to be opened. */
async function liveUntil(end, phone, app, { runsInBackground } = {}) {
  let openedAt = phone.now;
  let opens = 0;
  while (phone.now < end) {
    const seen = phone.shown.length;
    phone.advanceTo(Math.min(phone.armed()[0] ?? end, end, phone.now + DAY));
    if (phone.now - openedAt > HIBERNATES_AFTER) phone.forceStop();
    else if (runsInBackground) await app.runInBackground();
    if (!phone.shown.slice(seen).some(({ id }) => id === 'renewal')) continue;
    await app.coldStart();
    openedAt = phone.now;
    opens++;
  }
  return opens;
}

const shownFor = (phone, id) =>
  phone.shown.filter(({ data }) =>
    JSON.parse(data.record).parts.some(({ complexId }) => complexId === id),
  );

test.each([
  ['ios', 0],
  ['android', 0],
  ['ios', 40],
  ['android', 40],
])('on %s beside %i other stars, every payment alerts on time', async (os, count) => {
  const { phone, app } = await signed(os, [won(), ...others(count)]);
  // The server is never reached again.
  for (const route of Object.keys(app.routes)) delete app.routes[route];
  const opens = await liveUntil(at('2030-02-01'), phone, app);

  const shown = shownFor(phone, ID);
  expect(shown.map((alert) => kstIso(alert.at))).toEqual(OWED);
  expect(shown.map(({ body }) => body).join()).not.toMatch(/₩|억|\d,\d{3}|\d{5}/);
  expect(opens).toBeLessThan(25);
  // Far-off payments took no nearer alert's place.
  const counts = others(count).map(({ complex }) => shownFor(phone, complex.id).length);
  expect(new Set(counts).size).toBeLessThanOrEqual(1);
  expect(counts).not.toContain(0);
});

test('background runs do not put off the request to open the app', async () => {
  const { phone, app } = await signed('android', [won()]);
  await liveUntil(at('2027-07-16'), phone, app, { runsInBackground: true });
  expect(shownFor(phone, ID).map((alert) => kstIso(alert.at))).toEqual(OWED.slice(0, 6));
});

test('a payment that is ticked off or lent falls silent, and the next becomes the turn', async () => {
  const { phone, app } = await signed('ios', [won()]);
  const turn = () => app.select(selectStarTurns, phone.now)[0].turn.segment.payment.id;
  expect(turn()).toBe('down-2');
  await act(app, 'editPayment', { id: 'down-2', edit: { isPaid: true } });
  await act(app, 'editPayment', { id: 'interim-1', edit: { isByLoan: true } });
  expect(turn()).toBe('interim-2');
  await liveUntil(at('2030-02-01'), phone, app);
  expect(shownFor(phone, ID).map((alert) => kstIso(alert.at))).toEqual(OWED.slice(6));
});

test('a complex that release 1.0 stored as Signed gains its payments', async () => {
  const saved = structuredClone(require('../saved/1.json'));
  saved.rows['aptcal.progress'].state.byComplex[ID].status = 'signed';
  const [rows, files] = [saved.rows, saved.files].map((slices) =>
    memoryStorage(Object.entries(slices).map(([key, slice]) => [key, JSON.stringify(slice)])),
  );
  const phone = startPhone('ios', at('2027-02-01'));
  const app = await installApp(phone, [won()], { rows, files });
  await liveUntil(at('2030-02-01'), phone, app);
  expect(shownFor(phone, ID).map((alert) => kstIso(alert.at))).toEqual(OWED);
});

test('no request holds money, and "Delete my profile" removes the cash', async () => {
  const listings = [won()];
  const requests = [];
  const routes = Object.fromEntries(
    Object.entries(contentRoutes(listings)).map(([name, route]) => [
      name,
      (request) => (requests.push(JSON.stringify(request)), route(request)),
    ]),
  );
  const phone = startPhone('ios', at('2027-01-26 15:00'));
  const rows = memoryStorage();
  const app = await installApp(phone, listings, { routes, rows });
  await app.dispatch(cashChanged(123_456_789));
  await act(app, 'answer', { status: 'signed' });
  await act(app, 'note', { fields: { price: 987_654_321 } });
  await app.coldStart();
  expect(app.select(selectCash)).toBe(123_456_789);
  expect(requests.filter((request) => request.includes('/terms')).length).toBeGreaterThan(0);
  expect(requests.join()).not.toMatch(/123456789|987654321|signed/);

  await app.dispatch(deleteProfile());
  await app.quit();
  expect([...rows.texts.values()].join()).not.toContain('123456789');
});
