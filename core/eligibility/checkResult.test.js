import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toTimeline } from '../schedule/index.js';
import {
  NO_ACCOUNT,
  SINGLE,
  at,
  makeListing,
  makeProfile,
  rankedPeriods,
} from '../testing/index.js';
import {
  createJudge,
  groupsNamedIn,
  likelyGroups,
  mostTellingAnswer,
  soonestFirst,
} from './index.js';

const NOW = at('2027-01-03 12:00');
const ranked = (name, firstDay) =>
  toTimeline(makeListing({ name, periods: rankedPeriods(firstDay) }));
const unranked = toTimeline(
  makeListing({
    name: 'unranked',
    offer: 'unranked',
    periods: [{ stage: 'unranked', from: '2027-01-08' }],
  }),
);
const TIMELINES = [
  ranked('late', '2027-01-18'),
  unranked,
  ranked('soon', '2027-01-04'),
  ranked('over', '2026-12-01'),
];

function tellingFor(answers) {
  const profile = makeProfile(answers);
  const telling = mostTellingAnswer(profile, TIMELINES, createJudge(profile), NOW);
  return telling && Object.values(telling).join(' ');
}

test('complexes are listed by the window that the user is eligible in, soonest first', () => {
  const listFor = (profile) =>
    soonestFirst(profile, TIMELINES, createJudge(profile), NOW).map(
      ({ timeline, segment }) => `${timeline.complex.name} ${segment.stage}`,
    );
  assert.deepEqual(listFor(makeProfile()), ['soon special', 'unranked unranked', 'late special']);
  assert.equal(listFor(makeProfile({ marriedAt: null }))[0], 'soon priority1');
});

test('the answer that stands before the most complexes is named', () => {
  const accountSkipped = { ...NO_ACCOUNT, hasAccount: null };
  assert.equal(tellingFor({}), null);
  assert.equal(tellingFor(accountSkipped), 'opens account 2');
  assert.equal(tellingFor({ birthDate: null }), 'opens birth 3');
  assert.equal(tellingFor({ birthDate: null, residenceRegion: null }), 'needed birth 3');
  assert.equal(tellingFor(NO_ACCOUNT), 'closes account 2');
});

test("a passage's groups are read from its words, and the user's from their answers", () => {
  assert.deepEqual(groupsNamedIn('신혼 부부 특별 공급 · 신생아우선공급'), ['newlywed']);
  assert.deepEqual(groupsNamedIn('청년안심주택 임대조건'), []);
  const groupsOf = (answers) => likelyGroups(makeProfile(answers), '2026-12-24');
  assert.deepEqual(groupsOf({}), ['newlywed', 'firstTime']);
  assert.deepEqual(groupsOf({ ...SINGLE, birthDate: '1986-12-25' }), ['youth', 'firstTime']);
  assert.deepEqual(groupsOf({ ...SINGLE, birthDate: '1986-12-24' }), ['firstTime']);
  assert.deepEqual(groupsOf({ ...SINGLE, birthDate: '1961-12-24', everOwnedHome: true }), [
    'elderly',
  ]);
});
