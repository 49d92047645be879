// No alert ends or moves unseen.
import { DAY, HOUR, WATCH_EVENTS, addDays, kstIso } from '@aptcal/core';
import { at, makeListing, rankedPeriods } from '@aptcal/core/testing';
import fc from 'fast-check';
import ICAL from 'ical.js';
import {
  confirmAct,
  requestAct,
  selectEndings,
  selectLosses,
  selectQuestion,
  undoEnding,
} from '../../src/store/acts';
import {
  selectCatchUp,
  selectPlan,
  selectSilencers,
  selectUnseenNews,
} from '../../src/store/alerts';
import { saveToCalendar } from '../../src/store/calendarFile';
import { changeSeen, refreshStarred, selectTimeline } from '../../src/store/content';
import { selectProgress } from '../../src/store/preferences';
import {
  selectWatchItem,
  setEnabledEvents,
  syncWatchlist,
  unstarComplex,
} from '../../src/store/watch';
import { installApp, withSecondDevice } from './installedApp';
import { createTestNotifier } from './testNotifier';

const [A, B] = ['applyhome-1', 'applyhome-2'];
const AFTER_WINNERS = at('2027-01-14 12:00');

let notifier, listings, app, saved;

async function install() {
  notifier = createTestNotifier(at('2027-01-01 12:00'));
  listings = [
    makeListing(),
    makeListing({ id: B, name: '한들', periods: rankedPeriods('2027-01-05') }),
  ];
  const saveCalendarFile = async (name, text) => void (saved = text);
  app = await installApp(notifier, listings, { notifier, saveCalendarFile });
  for (const id of [A, B]) await act(id, 'star');
}
beforeEach(install);

const act = (complexId, type, more) => app.dispatch(requestAct({ complexId, type, ...more }));
const answer = (id, status) => act(id, 'answer', { status });
const undoLast = () => app.dispatch(undoEnding(app.select(selectEndings).at(-1).id));
const status = (id) => app.select(selectProgress, id).status;
const events = (id) => app.select(selectWatchItem, id)?.enabledEvents;
const segment = (id, index) => app.select(selectTimeline, id).segments[index];

/** What the phone will really show for a complex. */
const armed = async (id) =>
  (await notifier.list())
    .filter(({ parts }) => parts.some(({ complexId }) => complexId === id))
    .map((alert) => kstIso(alert.at))
    .sort();

test('two removals in a row are each named, and each undone exactly', async () => {
  await act(A, 'tick', { segment: segment(A, 1), isOn: false });
  await act(A, 'switch', { events: ['winner'], isOn: false });
  const before = [await armed(A), await armed(B)];
  for (const id of [A, B]) await act(id, 'unstar');
  expect(await notifier.list()).toEqual([]);
  expect(app.select(selectEndings).slice(-2)).toMatchObject([
    { names: [{ name: '가온숲 1단지' }], count: before[0].length },
    { names: [{ name: '한들' }], stages: expect.arrayContaining(['Winners', 'Contract']) },
  ]);
  await undoLast();
  await undoLast();
  expect([await armed(A), await armed(B)]).toEqual(before);
});

test('a new star starts clean', async () => {
  const all = await armed(A);
  await act(A, 'tick', { segment: segment(A, 1), isOn: false });
  await answer(A, 'notApplied');
  await act(A, 'unstar');
  await act(A, 'star');
  expect([await armed(A), app.select(selectEndings)]).toEqual([all, []]);
});

test('Won asks first before the result, turns the contract switch on, and outlasts Signed', async () => {
  await act(A, 'switch', { events: ['contractStart'], isOn: false });
  const before = await armed(A);
  await answer(A, 'won');
  expect([app.select(selectQuestion).reason, status(A), await armed(A)]).toEqual([
    'early',
    null,
    before,
  ]);
  await app.dispatch(confirmAct());
  const winners = await armed(A);
  expect(winners).toContain('2027-01-27T15:00:00+09:00');

  await answer(A, 'signed');
  expect([app.select(selectQuestion).reason, await armed(A)]).toEqual(['beforeContract', winners]);
  await app.dispatch(confirmAct());
  await act(A, 'takeBack');
  expect([status(A), await armed(A)]).toEqual(['won', winners]);
  for (const [type, more] of [['unstar'], ['switch', { events: ['contractStart'], isOn: false }]]) {
    await act(A, type, more);
    expect([app.select(selectQuestion).reason, await armed(A)]).toEqual(['atStake', winners]);
  }
});

test('each cause of silence is named', async () => {
  const causes = () => app.select(selectSilencers, A, notifier.now);
  expect(causes()).toEqual([]);
  await act(A, 'settings', { change: { atEndOn: false } });
  await act(A, 'switch', { events: ['winner'], isOn: false });
  await answer(A, 'notApplied');
  expect(causes()).toEqual(['answer', 'starSwitch', 'globalSwitch']);
});

test('an alert whose switch was off at its time is not one to catch up on', async () => {
  const dayBefore = (dayBeforeOn) => act(A, 'settings', { change: { dayBeforeOn } });
  const missed = () => app.select(selectCatchUp, notifier.now).map(({ complexId }) => complexId);
  notifier.advanceTo(at('2027-01-03 10:00'));
  await dayBefore(false);
  await dayBefore(true);
  expect(missed()).toEqual([A]);
  await act(A, 'settings', { change: { dayBeforeOn: false, atEndOn: false } });
  notifier.advanceTo(at('2027-01-04 18:00'));
  await dayBefore(true);
  expect(missed()).toEqual([]);
});

describe('from another device', () => {
  let other;
  async function elsewhere(action) {
    await other.sync();
    other.dispatch(action);
    await other.sync();
    await app.dispatch(syncWatchlist());
  }
  beforeEach(async () => {
    other = await withSecondDevice(app);
    notifier.advanceTo(AFTER_WINNERS);
    await answer(A, 'won');
  });

  test.each([
    ['an unstar', unstarComplex(A)],
    ['the contract switch', setEnabledEvents({ complexId: A, enabledEvents: ['winner'] })],
  ])('%s leaves a win its alerts, here only, and asks', async (name, action) => {
    const winners = await armed(A);
    await elsewhere(action);
    await app.coldStart();
    expect([await armed(A), status(A)]).toEqual([winners, 'won']);
    expect(app.select(selectLosses)).toMatchObject([{ complexId: A, isHeld: true }]);

    await act(A, 'acceptLoss');
    expect(await armed(A)).toEqual([]);
    await undoLast();
    await act(A, 'keepLoss');
    await app.dispatch(syncWatchlist());
    await other.sync();
    expect([await armed(A), app.select(selectLosses)]).toEqual([winners, []]);
    expect(other.select(selectWatchItem, A)?.enabledEvents ?? []).not.toContain('contractStart');
  });

  test('any other star goes, with a word and an undo', async () => {
    const before = await armed(B);
    await elsewhere(unstarComplex(B));
    expect(await armed(B)).toEqual([]);
    expect(app.select(selectLosses)).toMatchObject([{ complexId: B, isHeld: false }]);
    await act(B, 'undoLoss');
    await app.dispatch(syncWatchlist());
    await other.sync();
    expect([await armed(B), other.stars(), events(B)]).toEqual([before, [A, B], WATCH_EVENTS]);
  });

  test('a switch that ends no alert is not mentioned', async () => {
    await elsewhere(setEnabledEvents({ complexId: B, enabledEvents: ['winner', 'contractStart'] }));
    expect([events(B), app.select(selectLosses)]).toEqual([['winner', 'contractStart'], []]);
  });
});

describe('a change', () => {
  const told = () =>
    notifier.shown.filter(({ kind }) => kind === 'changes').map(({ body }) => body);

  test("is told once, when the app's own refresh finds it", async () => {
    listings[0] = makeListing({ status: 'unlisted' });
    await app.foreground();
    await app.runInBackground();
    await app.coldStart();
    expect(told()).toEqual([expect.stringMatching(/^No longer listed/)]);
    expect(app.select(selectUnseenNews, notifier.now)).toMatchObject([
      { news: { status: 'unlisted' } },
    ]);
  });

  test('is told by the next run, when the one that stored it died', async () => {
    listings[0] = makeListing({ status: 'cancelled', periods: [] });
    const { schedule } = notifier;
    notifier.schedule = () => new Promise(() => {});
    await app.dispatch(refreshStarred());
    notifier.schedule = schedule;
    await app.runInBackground();
    await app.runInBackground();
    expect(told()).toEqual(['The announcement was cancelled.']);
  });

  test('keeps "Applied in" through new item ids', async () => {
    await act(A, 'answer', { status: 'applied', appliedItemIds: [`${A}:priority1:local`] });
    listings[0] = makeListing({ periods: [{ stage: 'priority1', from: '2027-01-08' }] });
    await app.foreground();
    expect(app.select(selectProgress, A).appliedItemIds).toEqual([`${A}:priority1`]);
  });
});

test('the calendar file has the appointments, and no unticked or past window', async () => {
  notifier.advanceTo(at('2027-01-04 18:00'));
  await act(A, 'tick', { segment: segment(A, 2), isOn: false });
  await act(A, 'addAppointment', { kind: 'contract', at: at('2027-01-26 14:00') });
  await app.dispatch(saveToCalendar(app.select(selectTimeline, A)));
  const inFile = new ICAL.Component(ICAL.parse(saved)).getAllSubcomponents('vevent');
  const label = (event) =>
    event.getFirstPropertyValue('summary').split(' · ').slice(1, 3).join(' ');
  expect(inFile.map(label)).toEqual([
    '1st priority local',
    '2nd priority',
    'Winners',
    ...Array(3).fill('Contract hours not published'),
    'Contract appointment',
  ]);
  expect(inFile.at(-1).getAllSubcomponents('valarm')).toHaveLength(2);
});

test('whenever a future alert leaves the plan, the user is shown why', async () => {
  const complexId = fc.constantFrom(A, B);
  const someEvents = fc.subarray([...WATCH_EVENTS]);
  const move = fc.oneof(
    fc.record({ type: fc.constantFrom('star', 'unstar', 'takeBack', 'undo'), complexId }),
    fc.record({ type: fc.constant('switch'), complexId, events: someEvents, isOn: fc.boolean() }),
    fc.record({
      type: fc.constant('answer'),
      complexId,
      status: fc.constantFrom('notApplied', 'won', 'reserve', 'notSelected', 'signed'),
    }),
    fc.record({ type: fc.constant('tick'), complexId, index: fc.nat(3), isOn: fc.boolean() }),
    fc.record({ type: fc.constant('addAppointment'), complexId, kind: fc.constant('draw') }),
    fc.record({ type: fc.constant('settings'), change: fc.record({ atEndOn: fc.boolean() }) }),
    fc.record({ type: fc.constant('elsewhere'), complexId, events: fc.option(someEvents) }),
    fc.record({ type: fc.constant('correct'), complexId, days: fc.option(fc.nat(4)) }),
    fc.record({ type: fc.constant('wait'), hours: fc.nat(200) }),
  );

  /** Makes a move, and resolves to the complexes that the user was told about. */
  async function play(other, { type, complexId: id, ...rest }) {
    if (type === 'wait') return (notifier.advanceTo(notifier.now + rest.hours * HOUR), []);
    if (type === 'undo') {
      const ending = app.select(selectEndings).at(-1);
      if (ending) await undoLast();
      return ending?.complexIds ?? [];
    }
    if (type === 'elsewhere') {
      await other.sync();
      other.dispatch(
        rest.events
          ? setEnabledEvents({ complexId: id, enabledEvents: rest.events })
          : unstarComplex(id),
      );
      await other.sync();
      await app.dispatch(syncWatchlist());
      return app.select(selectLosses).map((loss) => loss.complexId);
    }
    if (type === 'correct') {
      await app.dispatch(changeSeen(id));
      const index = [A, B].indexOf(id);
      const periods = rest.days === null ? [] : rankedPeriods(addDays('2027-01-04', rest.days));
      listings[index] = makeListing({
        id,
        periods,
        status: periods.length ? 'listed' : 'cancelled',
      });
      await app.foreground();
      return app.select(selectUnseenNews, notifier.now).map(({ complex }) => complex.id);
    }
    const window = type === 'tick' && segment(id, rest.index);
    if (window === undefined) return [];
    const known = app.select(selectEndings);
    await act(id, type, { ...rest, segment: window, at: notifier.now + 3 * DAY });
    await app.dispatch(confirmAct());
    const fresh = app.select(selectEndings).filter((ending) => !known.includes(ending));
    return fresh.flatMap((ending) => (type === 'settings' ? [A, B] : ending.complexIds));
  }

  let explained = 0;
  const isAlwaysShown = fc.asyncProperty(
    fc.array(move, { minLength: 6, maxLength: 12 }),
    async (moves) => {
      await install();
      const other = await withSecondDevice(app);
      const instants = () =>
        app.select(selectPlan).map((alert) => `${alert.complexId} ${alert.fireAt}`);
      for (const one of moves) {
        const before = instants();
        const toldOf = await play(other, one);
        const gone = before
          .filter((alert) => !instants().includes(alert))
          .map((alert) => alert.split(' '))
          .filter(([, fireAt]) => Date.parse(fireAt) > notifier.now);
        expect(gone.filter(([id]) => !toldOf.includes(id))).toEqual([]);
        explained += gone.length;
      }
    },
  );
  await fc.assert(isAlwaysShown, { seed: 20270110, numRuns: 60 });
  expect(explained).toBeGreaterThan(200);
});
