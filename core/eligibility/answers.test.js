import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { at } from '../testing/index.js';
import { makeProfile } from '../testing/profile.js';
import { ProfileSchema, QUESTIONS, readAnswers, toAnswers, withConsequences } from './index.js';

const read = (answers) => readAnswers(answers, at('2027-01-06 09:00'));

test('there are eight questions, and a profile survives being shown and saved again', () => {
  assert.equal(QUESTIONS.length, 8);
  const profile = v.parse(ProfileSchema, makeProfile());
  assert.deepEqual(read(toAnswers(profile)).profile, profile);
});

test('a skipped answer is kept apart from "no" and from 0', () => {
  const { profile } = read({ married: false, dependants: '0', childrenCount: ' ' });
  assert.deepEqual(
    [profile.married, profile.hasAccount, profile.dependants, profile.childrenCount],
    [false, null, 0, null],
  );
});

test('an answer that no longer applies is left out', () => {
  const { profile, errors } = read({
    hasAccount: false,
    depositTotal: '많이',
    residenceRegion: '서울',
    residenceCity: '수원시',
  });
  assert.deepEqual([profile.depositTotal, profile.residenceCity, errors], [null, null, {}]);
});

test('an impossible or future answer is an error of its field', () => {
  const { errors } = read({
    birthDate: '1990.1.5',
    residenceSince: '2027.1.7',
    married: true,
    marriedAt: '1989.1.1',
    dependants: '21',
    childrenCount: '둘',
    hasAccount: true,
    accountOpenedAt: '2023.2.29',
    depositTotal: '많이',
    hasWon: true,
    lastWinAt: '2027.1.6',
  });
  assert.deepEqual(errors, {
    residenceSince: 'future',
    marriedAt: 'beforeBirth',
    dependants: 'tooLarge',
    childrenCount: 'count',
    accountOpenedAt: 'day',
    depositTotal: 'won',
  });
  assert.deepEqual(read({ birthDate: '1090.1.5' }).errors, { birthDate: 'day' });
});

test("no date may come before one's own birth", () => {
  const dated = [
    'residenceSince',
    'homelessSince',
    'marriedAt',
    'youngestBornAt',
    'accountOpenedAt',
    'lastWinAt',
  ];
  const answers = toAnswers(makeProfile({ everOwnedHome: true, hasWon: true }));
  for (const name of dated) {
    assert.deepEqual(read({ ...answers, [name]: '1991.10.16' }).errors, { [name]: 'beforeBirth' });
    assert.deepEqual(read({ ...answers, [name]: '1991.10.17' }).errors, {});
  }
});

test('a total under one payment is refused, as it has lost its 만', () => {
  const errorOf = (depositTotal) => read({ hasAccount: true, depositTotal }).errors.depositTotal;
  assert.deepEqual(['1500', '19999', '20000', '1500만', '0'].map(errorOf), [
    'tooSmall',
    'tooSmall',
    undefined,
    undefined,
    undefined,
  ]);
});

test('answers that seldom go together are asked about', () => {
  const doubtsOf = (answers) => Object.values(read({ hasAccount: true, ...answers }).doubts);
  assert.deepEqual(doubtsOf({ childrenCount: '3', dependants: '0' }), ['fewDependants']);
  assert.deepEqual(doubtsOf({ married: true, childrenCount: '3', dependants: '3' }), [
    'fewDependants',
  ]);
  assert.deepEqual(doubtsOf({ married: true, childrenCount: '3', dependants: '4' }), []);
  assert.deepEqual(doubtsOf({ childrenCount: '3' }), []);
  assert.deepEqual(doubtsOf({ depositCount: '83', depositTotal: '153만' }), ['smallTotal']);
  assert.deepEqual(doubtsOf({ depositCount: '83', depositTotal: '166만' }), []);
});

test('a stay belongs to its place, and is asked again when that changes', () => {
  const typed = { residenceRegion: '경기', residenceCity: '수원시', residenceSince: '2018.4.23' };
  const after = (change, before = typed) =>
    Object.values({ ...before, ...withConsequences(before, change) });
  assert.deepEqual(after({ residenceRegion: '부산' }), ['부산', null, null]);
  assert.deepEqual(after({ residenceCity: '오산시' }), ['경기', '오산시', null]);
  assert.deepEqual(
    after({ residenceRegion: '경기', residenceCity: '수원시' }),
    Object.values(typed),
  );
  assert.deepEqual(
    after({ residenceCity: '수원시' }, { ...typed, residenceCity: null }),
    Object.values(typed),
  );
});

test('a profile stored before a question was added opens with it skipped', () => {
  const { livesWith, ...stored } = makeProfile();
  assert.deepEqual(v.parse(ProfileSchema, stored), { ...stored, livesWith: null });
});
