import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  DAY,
  HOUR,
  NO_PROGRESS,
  STAGES,
  WATCH_EVENTS,
  addDays,
  armingWindow,
  mayAlertAfter,
  planAlerts,
  toSegments,
} from '../index.js';
import { ZONES, at, makeListing, makeWatchItem, rankedPeriods } from '../testing/index.js';

const START = at('2027-01-01');
const BOTH_ON = { dayBeforeOn: true, atEndOn: true };
const check = (...args) => fc.assert(fc.property(...args), { seed: 20270106, numRuns: 300 });

const clock = (halves) => `${String(halves >> 1).padStart(2, '0')}:${halves % 2 ? '30' : '00'}`;
const hours = fc
  .tuple(fc.uniqueArray(fc.nat(48), { minLength: 2, maxLength: 2 }), fc.boolean())
  .map(([ends, continuous]) => ({
    open: clock(Math.min(...ends)),
    close: clock(Math.max(...ends)),
    continuous,
  }));
const period = fc
  .tuple(fc.constantFrom(...STAGES), fc.nat(30), fc.nat(9), fc.option(hours, { nil: undefined }))
  .map(([stage, offset, length, hours]) => {
    const from = addDays('2027-01-05', offset);
    return { stage, from, to: addDays(from, length), hours, time: hours?.open };
  });
const input = fc
  .record({
    periods: fc.array(period, { maxLength: 6 }),
    applySite: fc.constantFrom('applyhome', 'lh'),
    enabledEvents: fc.subarray([...WATCH_EVENTS]),
    status: fc.constantFrom(null, 'applied', 'won', 'reserve'),
    settings: fc.record({
      dayBeforeOn: fc.boolean(),
      atEndOn: fc.boolean(),
      winnerAlert: fc.constantFrom('midnight', 'morning', 'both'),
    }),
  })
  .map(({ periods, applySite, enabledEvents, status, settings }) => ({
    watchItems: [makeWatchItem('applyhome-1', { enabledEvents })],
    schedule: makeListing({ periods, applySite }).items,
    progress: { 'applyhome-1': { ...NO_PROGRESS, status } },
    settings,
    now: START,
  }));
const everythingOn = (given) => ({
  ...given,
  watchItems: [makeWatchItem('applyhome-1')],
  settings: { ...given.settings, ...BOTH_ON },
});

test('a plan is sorted, has no id twice, and never alerts at or after a closing time', () => {
  check(input, (given) => {
    const plan = planAlerts(given);
    const times = plan.map(({ fireAt }) => fireAt);
    assert.deepEqual(times, [...times].sort());
    assert.equal(new Set(plan.map(({ id }) => id)).size, plan.length);
    for (const { fireAt, closesAt } of plan) assert.ok(closesAt === null || fireAt < closesAt);
  });
});

test('time passing only takes alerts off the front', () => {
  check(input, fc.nat(45 * 48), (given, halfHours) => {
    const now = START + (halfHours * HOUR) / 2;
    const rest = planAlerts(given).filter(({ fireAt }) => Date.parse(fireAt) > now);
    assert.deepEqual(planAlerts({ ...given, now }), rest);
  });
});

test('a star may alert for as long as any of its alerts matters', () => {
  check(input, (given) => {
    const timeline = { segments: toSegments(given.schedule) };
    for (const { mattersUntil } of planAlerts({ ...everythingOn(given), progress: undefined })) {
      assert.ok(mayAlertAfter(timeline, undefined, Date.parse(mattersUntil) - 1));
    }
    assert.equal(mayAlertAfter(timeline, undefined, START + 50 * DAY), false);
  });
});

test('a switch only ever takes alerts away', () => {
  check(input, (given) => {
    const all = planAlerts(everythingOn(given)).map(({ id }) => id);
    for (const { id } of planAlerts(given)) assert.ok(all.includes(id), id);
  });
});

test('with everything on, every window alerts an hour before it closes', () => {
  check(input, (given) => {
    const plan = planAlerts({ ...everythingOn(given), progress: undefined });
    const times = plan.map(({ fireAt }) => Date.parse(fireAt));
    for (const { stage, due, end } of toSegments(given.schedule)) {
      assert.ok(due <= end && (stage === 'winnerAnnounce' || times.includes(due - HOUR)));
    }
  });
});

test('the arming window holds the soonest and the wins, and asks to be renewed in time', () => {
  const instants = fc
    .uniqueArray(fc.integer({ min: 1, max: 2000 }), { maxLength: 200, size: 'max' })
    .map((steps) => steps.sort((a, b) => a - b).map((step) => START + (step * HOUR) / 2));
  check(instants, fc.integer({ min: 1, max: 20 }), (times, winEvery) => {
    const all = times.map((at, index) => ({ at, hasWin: index % winEvery === 0 }));
    const { armed, uncoveredFrom, renewAt } = armingWindow(all, START);
    const left = all.filter((instant) => !armed.includes(instant));
    assert.equal(armed.length, Math.min(60, all.length));
    assert.deepEqual(armed.slice(0, 10), all.slice(0, 10));
    if (all.filter(({ hasWin }) => hasWin).length <= 50) assert.ok(!left.some((i) => i.hasWin));
    assert.equal(uncoveredFrom, left[0]?.at ?? null);
    if (left.length) assert.ok(START < renewAt && renewAt < uncoveredFrom);
    else assert.equal(renewAt, null);
    if (uncoveredFrom > START + 2 * DAY) assert.ok(uncoveredFrom - renewAt >= 4 * HOUR);
  });
});

test('five time zones plan the same instants across their daylight-saving days', (t) => {
  const { TZ } = process.env;
  t.after(() => (TZ === undefined ? delete process.env.TZ : (process.env.TZ = TZ)));
  // Los Angeles changes on the first and last, and Santiago on the two between.
  for (const change of ['2027-03-14', '2027-04-04', '2027-09-05', '2027-11-07']) {
    for (let daysBefore = 0; daysBefore < 25; daysBefore++) {
      const firstDay = addDays(change, -daysBefore);
      const [first, ...others] = ZONES.map((zone) => {
        process.env.TZ = zone;
        const schedule = makeListing({ periods: rankedPeriods(firstDay) }).items;
        const watchItems = [makeWatchItem('applyhome-1')];
        return planAlerts({ watchItems, schedule, settings: BOTH_ON, now: START });
      });
      for (const other of others) assert.deepEqual(other, first);
      const winner = first.findLast(({ eventType }) => eventType === 'winner');
      assert.equal(winner.fireAt, `${addDays(firstDay, 9)}T00:00:00+09:00`);
      const eves = first.filter(({ offset }) => offset === 'dayBefore');
      assert.ok(eves.every(({ fireAt }) => fireAt.endsWith('T09:00:00+09:00')));
    }
  }
});
