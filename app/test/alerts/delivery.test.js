// The ways that reminders get lost. Each has been reported against other reminder apps.
import { startPhone } from './simulatedPhone';
import { DAY, addDays, kstIso } from '@aptcal/core';
import { at, makeListing, rankedPeriods } from '@aptcal/core/testing';
import { reconcileAlerts, selectCatchUp, selectDelivery } from '../../src/store/alerts';
import { appWoke } from '../../src/store/events';
import { progressChanged, settingsChanged } from '../../src/store/preferences';
import { setEnabledEvents, unstarComplex } from '../../src/store/watch';
import { installApp, setDeviceZone } from './installedApp';

const ID = 'applyhome-1';
const oneDay = (from, id = ID) =>
  makeListing({ id, name: `단지${id.slice(10)}`, periods: [{ stage: 'priority1', from }] });
const many = (count, listingOf) =>
  Array.from({ length: count }, (_, index) => listingOf(index, `applyhome-${index + 1}`));
const spread = (count) =>
  many(count, (index, id) =>
    makeListing({ id, periods: rankedPeriods(addDays('2027-01-04', index % 100)) }),
  );
const short = (instant) => kstIso(instant).slice(5, 16).replace('T', ' ');
const JAN_5 = ['01-04 09:00', '01-05 09:00', '01-05 16:30'];

const { TZ } = process.env;
afterEach(() => setDeviceZone(TZ));

async function starring(os, listings, prepare) {
  const phone = startPhone(os, at('2027-01-01 12:00'));
  prepare?.(phone);
  const app = await installApp(phone, listings);
  await app.starAll();
  return { phone, app, armed: () => phone.armed().map(short) };
}

describe.each(['ios', 'android'])('on %s', (os) => {
  test('each alert is shown at its instant, once', async () => {
    const { phone, app } = await starring(os, [oneDay('2027-01-05')]);
    const calls = phone.scheduleCalls;
    await Promise.all([1, 2, 3].map(() => app.dispatch(reconcileAlerts())));
    expect(phone.scheduleCalls).toBe(calls);
    phone.advanceTo(at('2027-01-05 09:00'));
    await Promise.all([app.foreground(), app.foreground()]);
    await app.coldStart();
    phone.advanceTo(at('2027-02-01'));
    expect(phone.shown.map((shown) => short(shown.at))).toEqual(JAN_5);
  });

  test('a change of zone, or of its clocks, moves nothing [1-4]', async () => {
    setDeviceZone('America/Los_Angeles');
    const { phone, app, armed } = await starring(os, [oneDay('2027-03-15')]);
    phone.advanceTo(at('2027-03-14 08:00'));
    for (const zone of ['America/Santiago', 'Pacific/Kiritimati', 'UTC', 'America/Los_Angeles']) {
      setDeviceZone(zone);
      await app.dispatch(setEnabledEvents({ complexId: ID, enabledEvents: ['appEnd'] }));
      await app.foreground();
      expect(armed()).toEqual(['03-14 09:00', '03-15 16:30']);
    }
  });

  test('an alert due while the phone was off, or swept from the tray, is caught up', async () => {
    const { phone, app } = await starring(os, [oneDay('2027-01-05')]);
    const catchUp = () => app.select(selectCatchUp, phone.now).map(({ fireAt }) => fireAt);
    phone.advanceTo(at('2027-01-05 16:20'));
    expect(catchUp()).toEqual(['2027-01-05T09:00:00+09:00']);
    phone.stayOffUntil(at('2027-01-05 16:40'));
    await app.coldStart();
    expect(phone.shown).toHaveLength(2);
    expect(catchUp()).toEqual(['2027-01-05T16:30:00+09:00']);
  });

  test('a deadline that moves earlier, later or into the past takes its alerts along', async () => {
    const listings = [oneDay('2027-01-20')];
    const { app, armed } = await starring(os, listings);
    for (const [day, expected] of [
      ['2027-01-05', JAN_5],
      ['2027-02-02', ['02-01 09:00', '02-02 09:00', '02-02 16:30']],
      ['2026-12-31', []],
    ]) {
      listings[0] = oneDay(day);
      await app.foreground();
      expect(armed()).toEqual(expected);
    }
  });

  test('ten complexes make one notification, and leave it one by one', async () => {
    const listings = many(10, (index, id) => oneDay('2027-01-05', id));
    const { phone, app, armed } = await starring(os, listings);
    expect(armed()).toEqual(JAN_5);
    phone.advanceTo(at('2027-01-04 09:00'));
    await app.dispatch(unstarComplex('applyhome-1'));
    await app.dispatch(setEnabledEvents({ complexId: 'applyhome-2', enabledEvents: [] }));
    await app.dispatch(progressChanged({ complexId: 'applyhome-3', status: 'notApplied' }));
    listings[3] = { complex: { ...listings[3].complex, status: 'cancelled' }, items: [] };
    await app.foreground();
    phone.advanceTo(at('2027-01-05 09:00'));
    expect(phone.shown.map(({ title }) => title)).toEqual([
      '단지1 and 9 more',
      '단지4',
      '단지5 and 5 more',
    ]);
    expect(phone.shown[2].body.match(/^단지\d+/gm)).toHaveLength(6);
    await app.dispatch(settingsChanged({ atEndOn: false }));
    expect(phone.listed()).toEqual([]);
  });

  test('of 100 stars the soonest are set, a win is always, and a reminder brings the rest', async () => {
    const { phone, app, armed } = await starring(os, spread(100));
    expect(armed()).toHaveLength(61);
    expect(armed()[0]).toBe('01-03 09:00');
    await app.dispatch(progressChanged({ complexId: 'applyhome-100', status: 'won' }));
    expect(armed()).toHaveLength(61);
    expect(armed().at(-1)).toBe('05-06 15:00');

    const { uncoveredFrom } = app.select(selectDelivery);
    phone.advanceTo(phone.alarmOf('renewal'));
    expect(phone.shown.at(-1).title).toBe('Open the app to renew your alerts');
    await app.coldStart();
    expect(phone.armed()).toContain(uncoveredFrom);
  });

  test('one refusal spares the rest, is reported, and is tried again', async () => {
    const { phone, app, armed } = await starring(os, [oneDay('2027-01-05')], (phone) => {
      phone.refuses = ({ trigger }) => trigger.timestamp === at('2027-01-04 09:00');
    });
    expect(armed()).toEqual(JAN_5.slice(1));
    expect(app.select(selectDelivery).failure).toMatch(/Maximum limit/);
    phone.refuses = () => false;
    await app.dispatch(appWoke('timer'));
    expect(armed()).toEqual(JAN_5);
    expect(app.select(selectDelivery).failure).toBeNull();
  });

  test('opening the app a second before an alert neither loses it nor sets a past date', async () => {
    const { phone, app } = await starring(os, [oneDay('2027-01-05')]);
    phone.advanceTo(at('2027-01-05 16:30') - 1000);
    const calls = phone.scheduleCalls;
    await app.coldStart();
    phone.advanceTo(at('2027-01-06'));
    expect(phone.scheduleCalls).toBe(calls);
    expect(phone.shown.map((shown) => short(shown.at))).toEqual(JAN_5);
  });

  test('stars that cannot be read cancel nothing, and are still set again', async () => {
    const { phone, app, armed } = await starring(os, [oneDay('2027-01-05')]);
    await app.quit();
    for (const key of ['aptcal.watch', 'aptcal.watch.copy']) app.rows.texts.set(key, '{"vers');
    phone.forceStop();
    await app.coldStart();
    expect(armed()).toEqual(JAN_5);
    expect(app.rows.texts.get('aptcal.watch')).toBe('{"vers');
  });

  test('a star whose schedule is lost keeps its alerts, beside new ones at the same instants', async () => {
    const listings = [oneDay('2027-01-05')];
    const { phone, app } = await starring(os, listings);
    const appointments = [{ id: 'a', kind: 'draw', at: '2027-01-05T10:00:00+09:00' }];
    await app.dispatch(progressChanged({ complexId: ID, appointments }));
    await app.quit();
    app.files.texts.clear();
    listings[0] = oneDay('2027-01-05', 'applyhome-2');
    await app.coldStart();
    await app.star('applyhome-2');
    phone.advanceTo(at('2027-01-05 09:00'));
    await app.dispatch(unstarComplex(ID));
    phone.advanceTo(at('2027-01-06'));
    const both = '단지2 and 1 more';
    expect(phone.shown.map(({ title }) => title)).toEqual([both, both, '단지2']);
  });
});

test('alarms wiped by a force-stop or an update are set again, though still listed', async () => {
  const { phone, app, armed } = await starring('android', [oneDay('2027-01-05')]);
  for (const wake of [app.coldStart, app.foreground, app.runInBackground]) {
    phone.forceStop();
    expect([phone.listed().length, armed()]).toEqual([3, []]);
    await wake();
    expect(armed()).toEqual(JAN_5);
  }
});

test('an inexact alarm is left to arrive, and turns exact once that is allowed', async () => {
  const { phone, app, armed } = await starring('android', [oneDay('2027-01-05')], (phone) => {
    phone.allowsExactAlarms = false;
  });
  phone.advanceTo(at('2027-01-04 09:10'));
  phone.allowsExactAlarms = true;
  await app.foreground();
  expect(armed()).toEqual(['01-04 09:50', ...JAN_5.slice(1)]);
  phone.forceStop();
  phone.advanceTo(phone.now + DAY);
  await app.coldStart();
  expect(phone.listed()).not.toContain('alerts-2027-01-04T09:00:00+09:00');
});

test('what was stored before gives the same alerts after a restart with no network', async () => {
  const { phone, app, armed } = await starring('android', [makeListing()]);
  await app.dispatch(settingsChanged({ dayBeforeOn: false, winnerAlert: 'morning' }));
  const before = armed();
  for (const route of Object.keys(app.routes)) delete app.routes[route];
  const wiped = startPhone('android', phone.now);
  await app.coldStart();
  expect(wiped.armed().map(short)).toEqual(before);
  expect(before).toContain('01-13 08:00');
});

test('at 300 stars no stored row comes near the 2 MB that Android can read', async () => {
  const listings = spread(300);
  const { app } = await starring('android', listings);
  await app.dispatch((dispatch) => {
    for (const { complex } of listings) {
      dispatch(progressChanged({ complexId: complex.id, status: 'applied' }));
    }
  });
  await app.coldStart();
  const sizes = [...app.rows.texts.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(200_000);
  expect([...app.files.texts.values()].join()).not.toContain('applied');
});
