import { startPhone } from './simulatedPhone';
import { at, makeListing, rankedPeriods } from '@aptcal/core/testing';
import { selectLastSeen } from '../../src/store/content';
import { progressChanged } from '../../src/store/preferences';
import { installApp } from './installedApp';
import { requestCode, signIn } from '../../src/store/watch';
import { newNumber, openDevice } from '../accounts/device';
import { createStandIn } from '../accounts/standIn';
import { createTestNotifier } from './testNotifier';

const ID = 'applyhome-1';

const withContract = (fields) =>
  makeListing({
    periods: rankedPeriods('2027-01-04').map((period) =>
      period.stage === 'contract' ? { ...period, ...fields } : period,
    ),
  });

let phone, app, listings;
beforeEach(async () => {
  phone = startPhone('android', at('2027-01-20 12:00'));
  listings = [makeListing()];
  app = await installApp(phone, listings);
  await app.star(ID);
});

test('a changed deadline is announced once, set anew, and kept for the next start', async () => {
  listings[0] = withContract({ to: '2027-01-26', hours: { open: '09:30', close: '17:00' } });
  expect(await app.runInBackground()).toBe(true);
  expect(app.files.texts.get('aptcal.starred')).toContain('2027-01-26T17:00');
  await app.runInBackground();
  expect(phone.shown.map(({ title, body }) => [title, body])).toEqual([
    ['가온숲 1단지', 'Changed. Contract: 25 Jan – 27 Jan → 25 Jan – 26 Jan 09:30–17:00 KST'],
  ]);
  expect(phone.armed().at(-1)).toBe(at('2027-01-26 16:00'));
  expect(Object.keys(app.select(selectLastSeen))).toEqual([ID]);
});

test('a cancelled notice is announced, and its alerts end', async () => {
  listings[0] = makeListing({ status: 'cancelled', periods: [] });
  await app.runInBackground();
  expect(phone.shown.map(({ body }) => body)).toEqual(['The announcement was cancelled.']);
  expect(phone.armed()).toEqual([]);
});

test('a change to the past, or to a complex given up, says nothing', async () => {
  listings[0] = makeListing({ periods: rankedPeriods('2027-01-04').slice(1) });
  await app.runInBackground();
  await app.dispatch(progressChanged({ complexId: ID, status: 'notSelected' }));
  listings[0] = withContract({ to: '2027-01-29' });
  await app.runInBackground();
  expect(phone.shown).toEqual([]);
});

test('a backend that is down, or has dropped the complex, takes nothing away', async () => {
  const before = phone.armed();
  listings.pop();
  expect(await app.runInBackground()).toBe(true);
  delete app.routes['GET /schedule'];
  expect(await app.runInBackground()).toBe(false);
  expect([phone.armed(), phone.shown]).toEqual([before, []]);
});

test('a star made on the web gets its alerts with no screen opened', async () => {
  const server = createStandIn();
  const phoneNumber = newNumber();
  const browser = await (
    await openDevice(server, { notifier: createTestNotifier(0) })
  ).signIn(phoneNumber);
  const { tokenVault } = await openDevice(server);
  app = await installApp(phone, listings, { tokenVault });
  Object.assign(app.routes, server.routes);
  await app.dispatch(requestCode(phoneNumber));
  await app.dispatch(signIn({ phone: phoneNumber, code: server.lastCode() }));
  expect(phone.armed()).toEqual([]);

  browser.star(ID);
  await browser.sync();
  await app.runInBackground();
  expect(phone.armed().at(-1)).toBe(at('2027-01-27 15:00'));
  expect(phone.shown).toEqual([]);
});
