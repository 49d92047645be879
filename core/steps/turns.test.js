import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  HOUR,
  NO_PROGRESS,
  STAGES,
  addDays,
  compareTurns,
  countMoreToday,
  createWords,
  describeDuty,
  describeTiming,
  describeTurn,
  findTurn,
  hoursLabel,
  kstDay,
  kstIso,
  listSteps,
  ownTurnLabel,
  planAlerts,
  toTimeline,
} from '../index.js';
import { at, makeListing, makeWatchItem, rankedPeriods } from '../testing/index.js';

const words = createWords('en', { isInKorea: () => true });
const LH = { applySite: 'lh' };
const OFFICE = { open: '10:00', close: '17:00' };

const timelineOf = (periods, fields) => toTimeline(makeListing({ periods, ...fields }));
const user = (progress) => ({ progress: { ...NO_PROGRESS, ...progress } });
const booked = (kind, time) => [{ id: 'a', kind, at: kstIso(at(time)) }];

function turnText(timeline, time, progress) {
  const turn = findTurn(timeline, user(progress), at(time));
  const { label, when } = describeTurn(words, turn, { timeline, ...user(progress) }, at(time));
  return when ? `${label}: ${when}` : label;
}

const plan = (timeline, progress) =>
  planAlerts({
    watchItems: [makeWatchItem(timeline.complex.id)],
    schedule: timeline.items,
    settings: { dayBeforeOn: true, atEndOn: true },
    progress: { [timeline.complex.id]: user(progress).progress },
    now: 0,
  }).map(({ fireAt, eventType }) => `${fireAt.slice(5, 16)} ${eventType}`);

test('a known deadline today comes before what may still be open, which is counted', () => {
  const today = [{ stage: 'priority1', from: '2027-01-06' }];
  const turns = [timelineOf(today, LH), timelineOf(today), timelineOf(rankedPeriods('2027-01-07'))]
    .map((timeline) => findTurn(timeline, {}, at('2027-01-06 17:10')))
    .sort(compareTurns);
  assert.deepEqual(
    turns.map(({ state }) => state),
    ['open', 'maybeOpen', 'upcoming'],
  );
  assert.equal(countMoreToday(turns), 1);
});

test('an open application stays the turn, unless another closes sooner', () => {
  const open = { stage: 'priority1', audience: '청년', from: '2027-01-04', to: '2027-04-30' };
  const other = (to) => ({ stage: 'priority1', audience: '고령자', from: '2027-01-11', to });
  const contract = { stage: 'contract', from: '2027-03-03' };
  const turnWith = (period) => turnText(timelineOf([open, period], LH), '2027-01-06 20:00');
  assert.match(turnWith(contract), /^Application · 청년/);
  assert.match(turnWith(other('2027-05-31')), /^Application · 청년/);
  assert.match(turnWith(other('2027-01-12')), /^Application · 고령자: opens/);
});

test("a closed group's window alerts, but is the turn only for one who says so", () => {
  const groups = ['다자녀', '신혼부부', '생애최초', '노부모', '기관추천'];
  const timeline = timelineOf(
    [
      { stage: 'special', audience: '사전청약당첨자', from: '2027-01-11' },
      ...groups.map((audience) => ({ stage: 'special', audience, from: '2027-01-25' })),
    ],
    LH,
  );
  assert.ok(turnText(timeline, '2027-01-08').startsWith(`Application · ${groups.join(', ')}:`));
  assert.ok(plan(timeline).includes('01-11T15:00 appEnd'));
  const claimedItemIds = [timeline.items[0].id];
  assert.match(turnText(timeline, '2027-01-08', { claimedItemIds }), /사전청약당첨자/);
});

test("a reserve's turn is their appointment, and never the winners' contract", () => {
  const timeline = timelineOf(rankedPeriods('2027-01-04'));
  const appointments = booked('draw', '2027-01-27 14:00');
  assert.equal(
    turnText(timeline, '2027-01-26 11:00', { status: 'reserve', appointments }),
    'Unit draw: tomorrow (Wed 27 Jan) 14:00',
  );
  assert.equal(turnText(timeline, '2027-01-26', { status: 'reserve' }), 'Waiting to be called');
});

test('a cancellation, or a period that has moved away, stands above an appointment', () => {
  const won = user({ status: 'won', appointments: booked('contract', '2027-01-26 14:00') });
  function duty(timeline) {
    const now = at('2027-01-20');
    const { hitch, title } = describeDuty(words, findTurn(timeline, won, now), timeline, now);
    return [hitch, title];
  }
  const appointment = 'Contract appointment: Tue 26 Jan 14:00';
  assert.deepEqual(duty(timelineOf(rankedPeriods('2027-01-04'))), [null, appointment]);
  assert.deepEqual(duty(timelineOf([], { status: 'cancelled' })), [
    'The announcement you won was cancelled',
    appointment,
  ]);
  assert.deepEqual(duty(timelineOf([{ stage: 'contract', from: '2027-02-01', hours: OFFICE }])), [
    'Your appointment is outside the announced period. Contract: Mon 1 Feb 10:00–17:00',
    appointment,
  ]);
});

test('a contract whose last day closes early has one deadline', () => {
  const timeline = timelineOf([
    { stage: 'contract', from: '2027-01-28', to: '2027-01-29', hours: OFFICE },
    { stage: 'contract', from: '2027-02-01', hours: { open: '10:00', close: '12:00' } },
  ]);
  assert.equal(timeline.segments.length, 1);
  assert.equal(hoursLabel(words, timeline.segments[0]), '10:00–17:00 (last day 10:00–12:00)');
  assert.equal(turnText(timeline, '2027-01-29 16:30'), 'Contract: closes Mon 1 Feb 12:00');
  assert.deepEqual(plan(timeline, { status: 'won' }), [
    '01-27T09:00 contractStart',
    '01-28T09:00 contractDay',
    '01-29T09:00 contractDay',
    '02-01T09:00 contractLastDay',
    '02-01T11:00 contractStart',
  ]);
});

test('days that a source leaves out have no slots, and the deadline moves up to the last open one', () => {
  const closedOn = ['saturday', 'sunday'];
  const period = { from: '2027-01-22', to: '2027-01-31', hours: OFFICE, closedOn };
  for (const stage of ['contract', 'priority1']) {
    const [{ slots, lastDay }] = timelineOf([{ stage, ...period }]).segments;
    assert.deepEqual(
      slots.map(({ start }) => kstDay(start).slice(8)),
      ['22', '25', '26', '27', '28', '29'],
    );
    assert.equal(lastDay, '2027-01-29');
  }
});

test('a one-day contract with no published hours may close at noon', () => {
  const timeline = timelineOf([{ stage: 'contract', from: '2027-01-25' }]);
  assert.equal(plan(timeline).at(-1), '01-25T11:00 contractStart');
  assert.equal(
    turnText(timeline, '2027-01-25 11:00'),
    'Contract: may close as early as today 12:00',
  );
  assert.equal(turnText(timeline, '2027-01-25 12:00'), 'Contract: may still be open');
});

test('the 08:00 text is named only after the posting, and any 00:00 is tonight at midnight', () => {
  const winners = (time) =>
    timelineOf([{ stage: 'winnerAnnounce', from: '2027-01-13', time }]).segments[0];
  assert.equal(hoursLabel(words, winners('16:00')), 'posted at 16:00');
  assert.equal(hoursLabel(words, winners('00:00')), '00:00 · text 08:00');
  const { when, countdownTo } = describeTiming(words, winners('00:00'), at('2027-01-12 22:00'));
  assert.deepEqual(
    [when, countdownTo],
    ['tonight at midnight (Wed 13 Jan 00:00)', 'posted in 2 h'],
  );
});

test('a countdown says to what, and a window that is over says that it closed', () => {
  const period = { stage: 'priority1', from: '2027-01-05', to: '2027-01-07' };
  const timing = (time, fields) =>
    describeTiming(words, timelineOf([period], fields).segments[0], at(`2027-01-${time}`));
  assert.deepEqual(
    ['02 12:00', '05 08:00', '05 12:00', '07 17:00'].map((time) => timing(time).countdownTo),
    ['opens D-3', 'opens in 1 h', 'closes D-2', 'closes in 30 m'],
  );
  assert.equal(timing('07 19:00').sentence, 'Closed (today 17:30)');
  assert.equal(timing('09 19:00', LH).sentence, 'Closed (Thu 7 Jan)');
});

const period = fc
  .record({
    stage: fc.constantFrom(...STAGES),
    audience: fc.constantFrom(null, null, 'local', '사전청약당첨자'),
    from: fc.nat(4).map((days) => addDays('2027-01-04', days)),
    length: fc.nat(3),
    hours: fc.constantFrom(undefined, OFFICE, { open: '08:00', close: '24:00', continuous: true }),
  })
  .map((drawn) => ({ ...drawn, to: addDays(drawn.from, drawn.length) }));
const instant = fc.nat(7 * 48).map((halves) => at('2027-01-04') + (halves * HOUR) / 2);
const star = fc.record({
  timeline: fc
    .tuple(fc.array(period, { maxLength: 5 }), fc.constantFrom('applyhome', 'lh'))
    .map(([periods, applySite]) => timelineOf(periods, { applySite })),
  progress: fc
    .record({
      status: fc.constantFrom(null, null, 'won', 'reserve', 'notApplied'),
      appointments: fc.array(
        instant.map((time) => ({ id: `a${time}`, kind: 'draw', at: kstIso(time) })),
        { maxLength: 2 },
      ),
    })
    .map((progress) => user(progress).progress),
});

test("no deadline of the user's that closes today is hidden, and the soonest leads", () => {
  const isNothingHidden = fc.property(fc.array(star, { maxLength: 5 }), instant, (stars, now) => {
    const closingToday = stars.flatMap(({ timeline, progress }) =>
      listSteps(timeline, { progress }, now).filter(
        ({ role, state, edge, segment }) =>
          role === 'mine' &&
          state !== 'ended' &&
          edge !== 'posted' &&
          segment.lastDay === kstDay(now),
      ),
    );
    const turns = stars
      .flatMap(({ timeline, progress }) => findTurn(timeline, { progress }, now) ?? [])
      .sort(compareTurns);
    const isToday = ({ segment, edge }) => edge !== 'posted' && segment.lastDay === kstDay(now);
    const leads = turns.length > 0 && isToday(turns[0]);
    assert.equal(countMoreToday(turns) + Number(leads), closingToday.length);

    const known = turns.filter((turn) => isToday(turn) && now < turn.segment.due);
    if (known.length) {
      assert.equal(turns[0].segment.due, Math.min(...known.map(({ segment }) => segment.due)));
    }
    // Within a complex, only an application in progress may stand before a sooner deadline.
    for (const { segment, alsoToday } of turns) {
      const sooner = alsoToday.filter(
        (other) => now < other.segment.due && other.segment.due < segment.due,
      );
      assert.ok(sooner.every((other) => segment.isApplication && !other.segment.isApplication));
    }
  });
  fc.assert(isNothingHidden, { seed: 20270110, numRuns: 500 });
});

test('a contract is called the user’s own only once they have won', () => {
  const timeline = timelineOf(rankedPeriods('2027-01-04'));
  const labelAt = (now, progress) =>
    ownTurnLabel(words, findTurn(timeline, user(progress), now), { timeline, ...user(progress) });
  const { start } = timeline.segments.at(-1);
  assert.equal(labelAt(start), 'If you won, contract');
  assert.equal(labelAt(start, { status: 'applied' }), 'If you won, contract');
  assert.equal(labelAt(start, { status: 'won' }), 'Contract');
  assert.equal(labelAt(at('2027-01-04 10:00')), 'Special');
});
