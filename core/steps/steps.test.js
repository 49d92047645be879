import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  NO_PROGRESS,
  changesBetween,
  findWinnerClashes,
  isOutsidePeriod,
  kstIso,
  workOutMissPenalty,
  findTurn,
  listSteps,
  toTimeline,
} from '../index.js';
import { at, makeComplex, makeListing, rankedPeriods } from '../testing/index.js';

const ranked = toTimeline(makeListing());
const { segments, items } = ranked;
const shortId = (segment) => segment?.id.replace('applyhome-1:', '') ?? null;
const remaining = (progress) =>
  listSteps(ranked, { progress: { ...NO_PROGRESS, ...progress } }, 0)
    .filter(({ role }) => role !== 'done')
    .map(({ segment }) => shortId(segment));
const appliedIn = (name) => ({ status: 'applied', appliedItemIds: [`applyhome-1:${name}`] });

test('the next turn moves on as each stage closes', () => {
  const turnAt = (time) => {
    const turn = findTurn(ranked, {}, at(`2027-01-${time}`));
    return turn && [shortId(turn.segment), turn.state, kstIso(turn.at).slice(8, 16)];
  };
  assert.deepEqual(turnAt('05 17:29'), ['priority1:local', 'open', '05T17:30']);
  assert.deepEqual(turnAt('05 17:30'), ['priority1:other', 'upcoming', '06T09:00']);
  assert.deepEqual(turnAt('27 16:30'), ['contract', 'maybeOpen', '27T16:00']);
  assert.equal(turnAt('28 00:00'), null);
});

test('an open application comes before a result that is posted on its closing day', () => {
  const periods = [
    { stage: 'priority1', from: '2027-01-04', to: '2027-03-04' },
    { stage: 'winnerAnnounce', from: '2027-03-04' },
  ];
  const timeline = toTimeline(makeListing({ applySite: 'lh', periods }));
  assert.equal(findTurn(timeline, {}, at('2027-01-06 12:00')).segment.stage, 'priority1');
});

test('a general application ends the other general windows, and a special one does not', () => {
  assert.deepEqual(remaining(appliedIn('priority1:local')), [
    'special:newlywed',
    'winnerAnnounce',
    'contract',
  ]);
  assert.deepEqual(remaining(appliedIn('special:newlywed')), [
    'priority1:local',
    'priority1:other',
    'priority2',
    'winnerAnnounce',
    'contract',
  ]);
  assert.deepEqual(remaining({ status: 'won' }), ['contract']);
  for (const status of ['notApplied', 'notSelected', 'signed'])
    assert.deepEqual(remaining({ status }), []);
  assert.ok(!remaining({ mutedItemIds: ['applyhome-1:priority2'] }).includes('priority2'));
});

test("a winner's nearest duty is documents, then their appointment, then the contract's end", () => {
  const periods = [
    ...rankedPeriods('2027-01-04'),
    { stage: 'documents', from: '2027-01-16', to: '2027-01-20' },
  ];
  const timeline = toTimeline(makeListing({ periods }));
  const progress = {
    status: 'won',
    appointments: [{ id: 'a', kind: 'contract', at: '2027-01-26T11:00:00+09:00' }],
  };
  const duties = ['13 09:00', '21 00:00', '26 11:00', '28 00:00'].map((time) => {
    const duty = findTurn(timeline, { progress }, at(`2027-01-${time}`));
    return duty && (duty.segment.appointment?.id ?? duty.segment.stage);
  });
  assert.deepEqual(duties, ['documents', 'a', 'contract', null]);
});

test('an appointment is outside the period only by what is really known', () => {
  const hours = { open: '10:00', close: '17:00', lunch: { start: '12:00', end: '13:00' } };
  const stated = toTimeline(
    makeListing({ periods: [{ stage: 'contract', from: '2027-01-25', hours }] }),
  ).segments;
  const outside = (some, time, kind = 'contract') =>
    isOutsidePeriod(some, kind, at(`2027-01-${time}`));
  assert.deepEqual(
    ['25 10:00', '25 12:30', '25 17:00', '26 11:00'].map((time) => outside(stated, time)),
    [false, true, true, true],
  );
  assert.deepEqual(
    [
      outside(segments, '25 18:00'),
      outside(segments, '28 11:00'),
      outside(segments, '28 11:00', 'draw'),
    ],
    [false, true, false],
  );
});

const UNKNOWN = { speculationZone: null, adjustmentZone: null, priceCapped: null };
const FREE = { speculationZone: false, adjustmentZone: false, priceCapped: false };
for (const [offer, rules, kind, years] of [
  ['ranked', { ...FREE, speculationZone: true }, 'restricted', 10],
  ['ranked', { ...FREE, priceCapped: true }, 'restricted', 10],
  ['ranked', { ...FREE, adjustmentZone: true }, 'restricted', 7],
  ['ranked', FREE, 'restricted', 0],
  ['ranked', { ...FREE, speculationZone: true, rewinYears: 5 }, 'restricted', 5],
  ['ranked', UNKNOWN, 'restricted', null],
  ['unranked', UNKNOWN, 'unknown', null],
  ['unranked', { ...FREE, priceCapped: true }, 'none', 0],
  ['unranked', { ...UNKNOWN, rewinYears: 10 }, 'restricted', 10],
  ['unranked', { ...UNKNOWN, rewinYears: 0 }, 'none', 0],
  ['remaining', UNKNOWN, 'restricted', null],
  ['convertibleRental', FREE, 'restricted', null],
  ['officetel', { speculationZone: true }, 'none', 0],
  ['random', UNKNOWN, 'none', 0],
  ['publicRental', UNKNOWN, 'none', 0],
]) {
  test(`missing a ${offer} contract with ${JSON.stringify(rules)} is ${kind}, ${years} years`, () => {
    const penalty = workOutMissPenalty(makeComplex({ offer, rules }));
    assert.deepEqual([penalty.kind, penalty.years], [kind, years]);
  });
}

test('ranked complexes clash on a shared winner date, and officetels do not', () => {
  const timelines = [{}, {}, { offer: 'officetel' }, { periods: rankedPeriods('2027-01-05') }].map(
    (fields, index) => toTimeline(makeListing({ id: `applyhome-${index}`, ...fields })),
  );
  const clashes = findWinnerClashes(timelines);
  assert.deepEqual([...clashes.keys()], ['applyhome-0', 'applyhome-1']);
  assert.deepEqual(clashes.get('applyhome-0'), {
    day: '2027-01-13',
    others: [timelines[1].complex],
  });
});

test('changes pair old with new, and name what was added or withdrawn', () => {
  const periods = rankedPeriods('2027-01-04')
    .filter(({ stage }) => stage !== 'priority2')
    .map((period) => (period.stage === 'contract' ? { ...period, to: '2027-01-26' } : period))
    .concat({ stage: 'documents', from: '2027-01-18' });
  const changes = changesBetween(items, makeListing({ periods }).items);
  assert.deepEqual(
    changes.map(({ before, after }) => [before?.lastDay, after?.lastDay]),
    [
      [undefined, '2027-01-18'],
      ['2027-01-27', '2027-01-26'],
      ['2027-01-07', undefined],
    ],
  );
  assert.deepEqual(changesBetween(items, makeListing({ id: 'lh-2' }).items), []);
});
