import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { at } from '../testing/index.js';
import { makeProfile } from '../testing/profile.js';
import { ProfileSchema, QUESTIONS, readAnswers, toAnswers } from './index.js';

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
