import { startPhone } from '../alerts/simulatedPhone';
import { MAX_SEARCHES, REGIONS, addDays } from '@aptcal/core';
import { SILENT_PROFILE, at, makeListing, makeProfile, rankedPeriods } from '@aptcal/core/testing';
import fc from 'fast-check';
import { isAllowed, selectPermission } from '../../src/store/alerts';
import { profileSaved } from '../../src/store/profile';
import {
  markNoticesSeen,
  noticesSwitched,
  restoreSearch,
  searchRemoved,
  selectMatches,
  selectSearches,
  selectUnseenFinds,
} from '../../src/store/searches';
import { installApp } from '../alerts/installedApp';
import { noticesShown, oneDayOffer, save } from './offers';

let phone, app, listings;
async function install(os, existing = [oneDayOffer(1, '2027-01-11')]) {
  phone = startPhone(os, at('2027-01-05 12:00'));
  listings = existing;
  app = await installApp(phone, listings);
  await save(app, { regions: ['서울'] });
}
beforeEach(() => install('android'));

function runAt(time, ...published) {
  phone.advanceTo(at(`2027-${time}`));
  listings.push(...published);
  return app.runInBackground();
}
function linesUntil(time) {
  phone.advanceTo(at(`2027-${time}`));
  return noticesShown(phone).map(({ line }) => line);
}
const unseenNames = () =>
  app.select(selectUnseenFinds, phone.now).map(({ timeline }) => timeline.complex.name);

test('a new match is told once and reminded of once, and what existed is only shown', async () => {
  await runAt(
    '01-06 14:00',
    oneDayOffer(2, '2027-01-11'),
    oneDayOffer(3, '2027-01-11', { region: '부산' }),
  );
  await runAt('01-07 14:00');
  expect(unseenNames()).toEqual(['단지2']);
  expect(app.select(selectMatches, phone.now, app.select(selectSearches)[0])).toHaveLength(2);
  expect(linesUntil('01-20 00:00')).toEqual([
    '01-06T14:00 New notice: 단지2',
    '01-11T09:00 Applications open today: 단지2',
  ]);
  expect(phone.shown[0].body).toMatch(
    /^Seoul 서초구 · 59–84㎡ · 7–9억\n.*11 Jan.* 09:00 KST.*17:30 KST/,
  );
  expect(phone.shown[1].channelId).toBe('notices');
  expect(unseenNames()).toEqual([]);
});

test("the night's finds make one notification at 08:00, without those opened meanwhile", async () => {
  await runAt('01-06 22:00', oneDayOffer(2, '2027-01-11'), oneDayOffer(3, '2027-01-11'));
  await runAt('01-07 06:00', oneDayOffer(4, '2027-01-08'));
  await app.dispatch(markNoticesSeen(['applyhome-3']));
  await runAt('01-07 08:30');
  expect(noticesShown(phone).map(({ at: time, ids }) => [time, ids])).toEqual([
    [at('2027-01-07 08:00'), ['applyhome-4', 'applyhome-2']],
  ]);
});

test('an inexact 08:00 alarm is not cancelled by a run that comes before it', async () => {
  phone.allowsExactAlarms = false;
  await runAt('01-06 23:00', oneDayOffer(2, '2027-01-11'));
  await runAt('01-07 08:10');
  expect(linesUntil('01-07 12:00')).toEqual(['01-07T08:50 New notice: 단지2']);
});

test('a correction, a merged copy and a notice that comes back are not new', async () => {
  await runAt('01-06 14:00', oneDayOffer(2, '2027-01-11'));
  listings.length = 0;
  await runAt('01-07 14:00');
  await runAt(
    '01-08 14:00',
    oneDayOffer(1, '2027-01-13'),
    oneDayOffer(9, '2027-01-12', { aliases: ['applyhome-2'] }),
  );
  await runAt('01-12 10:00');
  listings[1] = oneDayOffer(9, '2027-01-14', { aliases: ['applyhome-2'] });
  await runAt('01-12 11:00');
  expect(linesUntil('01-20 00:00')).toEqual([
    '01-06T14:00 New notice: 단지2',
    '01-12T09:00 Applications open today: 단지9',
  ]);
});

test('what has closed or was cancelled is not told, and one with no dates yet is', async () => {
  await runAt(
    '01-06 14:00',
    oneDayOffer(2, '2027-01-05'),
    oneDayOffer(3, null, { status: 'cancelled' }),
    oneDayOffer(4, null),
  );
  listings[3] = oneDayOffer(4, '2027-01-15');
  await runAt('01-08 14:00');
  expect(linesUntil('01-20 00:00')).toEqual([
    '01-06T14:00 New notice: 단지4',
    '01-15T09:00 Applications open today: 단지4',
  ]);
});

test('a search saved before any content has loaded does not announce it', async () => {
  phone = startPhone('ios', at('2027-01-05 12:00'));
  const routes = {};
  const online = app.routes;
  app = await installApp(phone, listings, { routes });
  await save(app, {});
  Object.assign(routes, online);
  await runAt('01-06 14:00');
  await runAt('01-07 14:00', oneDayOffer(2, '2027-01-11'));
  expect(linesUntil('01-08 00:00')).toEqual(['01-07T14:00 New notice: 단지2']);
});

test('"eligible only" leaves out a sure no, and keeps a maybe', async () => {
  const inBusan = (id) =>
    makeListing({
      id,
      name: id,
      region: '부산',
      district: '서구',
      periods: rankedPeriods('2027-01-18'),
    });
  await app.dispatch(profileSaved({ profile: makeProfile() }));
  await save(app, { regions: ['부산'], eligibleOnly: true });
  await runAt('01-06 14:00', inBusan('applyhome-2'));
  expect(phone.shown).toEqual([]);
  await app.dispatch(profileSaved({ profile: SILENT_PROFILE }));
  expect(unseenNames()).toEqual(['applyhome-2']);
});

test('a star, the switch and deleting the search each end the reminder', async () => {
  await runAt('01-06 14:00', oneDayOffer(2, '2027-01-11'));
  const hasReminder = () => phone.listed().some((id) => id.startsWith('notices-'));
  const [search] = app.select(selectSearches);
  for (const [action, isSet] of [
    [noticesSwitched(false), false],
    [noticesSwitched(true), true],
    [searchRemoved(search.id), false],
    [restoreSearch(search), true],
  ]) {
    await app.dispatch(action);
    expect(hasReminder()).toBe(isSet);
  }
  await app.star('applyhome-2');
  expect([hasReminder(), unseenNames(), phone.shown.length]).toEqual([false, [], 1]);
});

test('with the switch off finds are only marked, and turning it on brings no backlog', async () => {
  await app.dispatch(noticesSwitched(false));
  await runAt('01-06 14:00', oneDayOffer(2, '2027-01-11'));
  await app.dispatch(noticesSwitched(true));
  await runAt('01-07 14:00');
  expect([phone.shown, unseenNames()]).toEqual([[], ['단지2']]);
});

test("on a full iPhone the stars keep every alert, and the night's finds keep their slot", async () => {
  const stars = Array.from({ length: 40 }, (_, index) =>
    oneDayOffer(100 + index, addDays('2027-01-10', index)),
  );
  await install('ios', stars);
  await app.starAll();
  const before = phone.listed();
  await runAt('01-05 23:00', oneDayOffer(2, '2027-01-11'));
  expect(before).toHaveLength(61);
  expect(phone.listed().sort()).toEqual(
    [...before, 'notices-found-2027-01-06T08:00:00+09:00'].sort(),
  );
});

test("a reminder never falls due together with a star's alert", async () => {
  await app.star('applyhome-1');
  await runAt('01-06 14:00', oneDayOffer(2, '2027-01-11'));
  expect(new Set(phone.armed()).size).toBe(phone.armed().length);
  expect(linesUntil('01-20 00:00')[1]).toBe('01-11T09:00 Applications open today: 단지2');
});

test("blocking their channel is reported, and casts no doubt on the stars' alerts", async () => {
  phone.channels.notices.importance = 2;
  await app.foreground();
  const permission = app.select(selectPermission);
  expect([permission.blocksNotices, isAllowed(permission)]).toEqual([true, true]);
});

test('an unchanged check is two 304s, the same with a search as without', async () => {
  async function requestsOfRun() {
    const requests = [];
    const real = { ...app.routes };
    for (const [name, route] of Object.entries(real)) {
      app.routes[name] = (request) => {
        const reply = route(request);
        requests.push([name, request.params, request.headers.toJSON(), reply.status]);
        return reply;
      };
    }
    await app.runInBackground();
    Object.assign(app.routes, real);
    return requests;
  }
  const withSearch = await requestsOfRun();
  await app.dispatch(searchRemoved(1));
  expect(await requestsOfRun()).toEqual(withSearch);
  expect(withSearch.map((request) => request.at(-1))).toEqual([304, 304]);
});

test('the same search is kept once, and there are at most ten', async () => {
  const outcomes = [];
  for (const region of REGIONS.slice(0, 11)) outcomes.push(await save(app, { regions: [region] }));
  expect(outcomes).toEqual(['known', ...Array(MAX_SEARCHES - 1).fill('saved'), 'full']);
});

test('however runs, restarts and searches fall, each new match is told exactly once', async () => {
  const step = fc.record({
    minutes: fc.integer({ min: 1, max: 900 }),
    publishes: fc.nat(2),
    how: fc.constantFrom('runInBackground', 'foreground', 'coldStart'),
    adds: fc.option(fc.constantFrom(...REGIONS.slice(0, 4)), { freq: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 10 }), async (steps) => {
      await install('ios');
      for (const { minutes, publishes, how, adds } of steps) {
        phone.advanceTo(phone.now + minutes * 60_000);
        for (let count = 0; count < publishes; count++)
          listings.push(oneDayOffer(listings.length + 1, '2027-02-01'));
        await app[how]();
        if (adds) await save(app, { regions: ['서울', adds] });
      }
      phone.advanceTo(at('2027-01-31 00:00'));
      const told = noticesShown(phone).flatMap(({ ids }) => ids);
      expect(told.sort()).toEqual(
        listings
          .slice(1)
          .map(({ complex }) => complex.id)
          .sort(),
      );
    }),
    { seed: 15, numRuns: 15 },
  );
});
