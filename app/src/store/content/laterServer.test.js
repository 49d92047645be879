// What an installed app does with the replies of a server that is newer than it.
import { createJudge, kstIso, stageLabel, standingAt } from '@aptcal/core';
import { at, makeListing, makeProfile, rankedPeriods } from '@aptcal/core/testing';
import { installApp } from '../../../test/alerts/installedApp';
import { createTestNotifier } from '../../../test/alerts/testNotifier';
import { wordsIn } from '../../i18n';
import { APP_VERSION } from '../../services/appVersion';
import { loadDetails, selectDetails } from '../details';
import { selectFreshness, selectTimeline, selectTimelines } from './index';

const [ID, OTHER] = ['applyhome-1', 'applyhome-2'];

let notifier, listings, app;
beforeEach(async () => {
  notifier = createTestNotifier(at('2027-01-01 12:00'));
  listings = [makeListing(), makeListing({ id: OTHER })];
  app = await installApp(notifier, listings, { notifier });
  await app.star(ID);
});

const armed = async () => (await notifier.list()).map((alert) => kstIso(alert.at)).sort();
const later = (id) => makeListing({ id, periods: rankedPeriods('2027-01-11') });

test.each(['housingType', 'offer', 'status'])(
  'a complex with an unknown %s is listed, alerted and not judged',
  async (field) => {
    const before = await armed();
    Object.assign(listings[0].complex, { [field]: 'houseboat', view: { sea: true } });
    await app.coldStart();
    await app.coldStart();
    const timeline = app.select(selectTimeline, ID);
    expect(timeline.complex).toMatchObject({ [field]: 'unknown', name: '가온숲 1단지' });
    expect(timeline.complex.view).toBeUndefined();
    expect(await armed()).toEqual(before);
    const judge = createJudge(makeProfile());
    expect(standingAt(judge(timeline), notifier.now)).toBe('no');
    expect(standingAt(judge(app.select(selectTimeline, OTHER)), notifier.now)).toBe('eligible');
  },
);

test('an unknown stage is drawn and alerted as a plain deadline', async () => {
  const periods = [{ stage: 'priority1', from: '2027-03-02', to: '2027-03-03' }];
  listings[0].items.push({ ...makeListing({ periods }).items[0], id: 'x', stage: 'inspection' });
  await app.foreground();
  const { complex, segments } = app.select(selectTimeline, ID);
  expect(stageLabel(wordsIn('en'), segments.at(-1), complex)).toBe('Deadline');
  notifier.advanceTo(at('2027-03-04'));
  expect(notifier.shown.slice(-2).map((alert) => [kstIso(alert.at), alert.body])).toEqual([
    ['2027-03-02T09:00:00+09:00', expect.stringMatching(/closes tomorrow \(Wed 3 Mar\) 17:30/)],
    ['2027-03-03T16:30:00+09:00', 'Deadline: closes today 17:30 KST'],
  ]);
});

test.each([
  ['a schedule item', ({ items }) => (items[1].endAt = 'soon')],
  ["an item's complex id", ({ items }) => delete items[1].complexId],
  ['the complex', ({ complex }) => (complex.units = 'many')],
])('%s that cannot be read costs only its own complex', async (name, spoil) => {
  const before = await armed();
  listings.splice(0, 2, later(ID), later(OTHER));
  spoil(listings[0]);
  await app.foreground();
  await app.coldStart();
  expect(app.select(selectTimeline, ID)).toMatchObject({ isStale: true, ...makeListing() });
  expect(app.select(selectTimeline, OTHER).days.from).toBe('2027-01-11');
  expect([await armed(), app.select(selectFreshness).problem]).toEqual([before, null]);

  listings[0] = later(ID);
  await app.foreground();
  expect(app.select(selectTimeline, ID).isStale).toBeUndefined();
  expect((await armed())[0]).toBe('2027-01-10T09:00:00+09:00');
});

test('records that are not even objects are passed over', async () => {
  const { complex, items } = listings[0];
  app.routes['GET /complexes'] = () => ({ data: [null, 7, complex, { ...complex, id: 2 }] });
  app.routes['GET /schedule'] = () => ({ data: [null, ...items, ...listings[1].items] });
  await app.foreground();
  expect(app.select(selectTimelines).map(({ isStale }) => isStale)).toEqual([undefined, true]);
});

test('a detail of an unknown kind is left out, and the rest are kept', async () => {
  const summary = { complexId: ID, category: 'rent', items: [], docStart: null, docEnd: null };
  for (const route of [
    'benchmarks',
    'past-results',
    'score-tables',
    'terms',
    'price-comparisons',
  ]) {
    app.routes[`GET /${route}`] = () => ({ data: [] });
  }
  app.routes['GET /summaries'] = () => ({ data: [{ ...summary, category: 'pets' }, summary] });
  await app.dispatch(loadDetails(ID));
  expect(app.select(selectDetails, ID).routes.summaries.records).toEqual([summary]);
});

test('the app sends its version, and keeps its alerts when told that it is too old', async () => {
  const before = await armed();
  const refuse = jest.fn(() => ({ status: 426, data: { error: 'app_too_old' } }));
  Object.assign(app.routes, { 'GET /complexes': refuse, 'GET /schedule': refuse });
  await app.coldStart();
  expect(refuse.mock.calls[0][0].headers['X-App-Version']).toBe(APP_VERSION);
  expect([app.select(selectFreshness).problem, await armed()]).toEqual(['tooOld', before]);
});
