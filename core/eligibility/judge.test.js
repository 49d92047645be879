import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { toTimeline } from '../schedule/index.js';
import { findTurn } from '../steps/index.js';
import { at, makeListing } from '../testing/index.js';
import { NO_ACCOUNT, SILENT_PROFILE, makeProfile } from '../testing/profile.js';
import {
  FIELD_NAMES,
  createJudge,
  explainVerdicts,
  lastClosing,
  readAnswers,
  sortOutEligible,
  standingAt,
  toAnswers,
} from './index.js';

const NOW = at('2027-01-03 12:00');
const timelineFor = (fields) => toTimeline(makeListing(fields));
const offer = (name, stage, fields) =>
  timelineFor({ name, offer: name, periods: [{ stage, from: '2027-01-08' }], ...fields });
const OFFERS = [
  timelineFor({ name: 'ranked' }),
  offer('unranked', 'unranked'),
  offer('remaining', 'remaining'),
  offer('random', 'random'),
  offer('officetel', 'unranked'),
  offer('publicRental', 'priority1', { applySite: 'lh', housingType: 'publicRental' }),
];
const namesOf = (timelines) => timelines.map(({ complex }) => complex.name);
const sortOut = (answers, now = NOW) =>
  sortOutEligible(OFFERS, createJudge(makeProfile(answers)), now);

describe('the filter', () => {
  test('with no account only the unranked family passes, and a public rental may fit', () => {
    const { passing, withMaybes, counts } = sortOut(NO_ACCOUNT);
    assert.deepEqual(namesOf(passing), ['unranked', 'remaining', 'random', 'officetel']);
    assert.equal(namesOf(withMaybes).at(-1), 'publicRental');
    assert.deepEqual(counts, { eligible: 4, check: 0, maybe: 1 });
  });

  test('for an owner 무순위 and 재공급 stay listed, and are counted apart', () => {
    const { passing, counts } = sortOut({ householdOwnsHome: true, ownsSeveralHomes: false });
    assert.equal(passing.length, 5);
    assert.deepEqual(counts, { eligible: 3, check: 2, maybe: 0 });
  });

  test("LH's leftover units may fit, with or without an account", () => {
    const leftover = offer('random', 'priority1', { applySite: 'lh' });
    assert.equal(standingAt(createJudge(makeProfile(NO_ACCOUNT))(leftover), NOW), 'maybe');
  });

  test('skipping everything says no to nothing', () => {
    assert.deepEqual(sortOut(SILENT_PROFILE).counts, { eligible: 0, check: 4, maybe: 2 });
  });

  test('a complex leaves when its last window closes, or when it is cancelled', () => {
    assert.ok(namesOf(sortOut({}, at('2027-01-07 17:29')).passing).includes('ranked'));
    assert.ok(!namesOf(sortOut({}, at('2027-01-07 17:30')).passing).includes('ranked'));
    assert.equal(lastClosing(OFFERS, at('2027-01-08 12:00')), at('2027-01-07 17:30'));
    assert.equal(
      standingAt(createJudge(makeProfile())(timelineFor({ status: 'cancelled' })), NOW),
      'no',
    );
  });

  test('only the "no" stages are hidden, and the timeline keeps its identity', () => {
    const judge = createJudge(
      makeProfile({ married: false, marriedAt: null, isHouseholdHead: false }),
    );
    const [shown] = sortOutEligible(OFFERS, judge, NOW).passing;
    assert.deepEqual(
      shown.segments.map(({ stage }) => stage),
      ['priority2', 'winnerAnnounce', 'contract'],
    );
    assert.deepEqual(shown.days, { from: '2027-01-07', to: '2027-01-27' });
    assert.equal(sortOutEligible(OFFERS, judge, NOW).passing[0], shown);
    assert.equal(judge(shown), judge(OFFERS[0]));
  });
});

describe('the 1st-priority day', () => {
  const periods = ['local', 'gyeonggi', 'other'].map((audience, day) => ({
    stage: 'priority1',
    audience,
    from: `2027-01-0${5 + day}`,
  }));
  const seoul = (residenceMonths) => timelineFor({ rules: { residenceMonths } });
  const suwon = (residenceMonths) =>
    timelineFor({ region: '경기', district: '수원시 영통구', periods, rules: { residenceMonths } });
  const gyeonggi = (residenceCity, more) => ({ residenceRegion: '경기', residenceCity, ...more });
  const recent = { residenceSince: '2026-01-01' };

  // prettier-ignore
  for (const [name, timeline, answers, expected] of [
    ['two years to the day', seoul(24), { residenceSince: '2024-12-24' }, 'local'],
    ['a day short', seoul(24), { residenceSince: '2024-12-25' }, 'other'],
    ['a neighbour', seoul(null), gyeonggi('수원시'), 'other'],
    ['an unknown period that matters', seoul(null), recent, 'local other'],
    ['an unknown period, after many years', seoul(null), {}, 'local'],
    ['no period', seoul(0), { residenceSince: null }, 'local'],
    ['the stay skipped', seoul(24), { residenceSince: null }, 'local other'],
    ['the region skipped', seoul(24), { residenceRegion: null }, 'local other'],
    ['no window of theirs', seoul(24), { residenceRegion: '부산' }, 'local other'],
    ['another 구 of the city', suwon(12), gyeonggi('수원시'), 'local'],
    ['another city of 경기', suwon(12), gyeonggi('오산시'), 'gyeonggi'],
    ['new to a city of 경기', suwon(12), gyeonggi('오산시', recent), 'gyeonggi other'],
    ['the city skipped', suwon(12), gyeonggi(null), 'local gyeonggi'],
    ['Seoul, for 경기', suwon(12), {}, 'other'],
  ]) {
    test(`${name}: ${expected}`, () => {
      const { segments } = createJudge(makeProfile(answers))(timeline).ownTimeline;
      assert.equal(segments.flatMap(({ audiences }) => audiences).join(' '), expected);
    });
  }

  test('is the next turn, and both days being possible still reads eligible', () => {
    const { ownTimeline } = createJudge(makeProfile(gyeonggi('수원시')))(seoul(24));
    assert.equal(findTurn(ownTimeline, {}, at('2027-01-04 18:00')).at, at('2027-01-06 09:00'));
    const { verdict, reasons } = explainVerdicts(makeProfile(recent), seoul(null)).stages[1];
    assert.deepEqual([verdict, reasons.at(-1).key], ['eligible', 'dayUnsure']);
  });
});

test('skipping more answers never turns a verdict into "no", and each has a reason', () => {
  const flag = fc.boolean();
  const day = fc.constantFrom('2010-01-01', '2023-01-01', '2026-10-01', '2027-01-02');
  const answers = fc.record({
    residenceRegion: fc.constantFrom('서울', '경기', '부산'),
    accountOpenedAt: day,
    marriedAt: day,
    lastWinAt: day,
    depositTotal: fc.nat(9_000_000),
    ...Object.fromEntries(
      ['isHouseholdHead', 'householdOwnsHome', 'married', 'hasAccount', 'hasWon'].map((name) => [
        name,
        flag,
      ]),
    ),
  });
  const periods = ['newlywed', 'firstTime', 'multiChild', 'newborn'].map((supplyCategory) => ({
    stage: 'special',
    supplyCategory,
    from: '2027-01-08',
  }));
  const timelines = [
    ...OFFERS,
    timelineFor({ periods }),
    timelineFor({ periods, rules: { national: true } }),
  ];
  const stagesFor = (typed) =>
    timelines.flatMap((timeline) =>
      explainVerdicts(readAnswers(typed, NOW).profile, timeline).stages.map((one) => ({
        ...one,
        timeline,
      })),
    );
  fc.assert(
    fc.property(answers, fc.subarray(FIELD_NAMES), (given, skipped) => {
      const typed = toAnswers(makeProfile(given));
      const full = stagesFor(typed);
      const partial = stagesFor({
        ...typed,
        ...Object.fromEntries(skipped.map((name) => [name, null])),
      });
      for (const { timeline, stage, category, verdict, reasons } of partial) {
        assert.ok(reasons.length);
        const isSame = (one) =>
          one.timeline === timeline &&
          one.stage === stage &&
          (!category || !one.category || one.category === category);
        if (verdict === 'no') assert.ok(full.filter(isSame).every((one) => one.verdict === 'no'));
      }
    }),
    { seed: 3, numRuns: 300 },
  );
});
