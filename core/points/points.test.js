import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_ACCOUNT, makeProfile } from '../testing/profile.js';
import { calculatePoints, pointsFromTyped, pointsOn } from './index.js';

const score = (inputs) =>
  calculatePoints({ homelessYears: 0, dependants: 0, accountMonths: 0, ...inputs });
const on = (fields, day = '2027-01-06') => pointsOn(makeProfile(fields), day);
const SINGLE = { married: false, marriedAt: null };

test('5 years, 2 dependants and 7 years of account make 12 + 15 + 9 = 36', () => {
  const points = { homeless: 12, dependants: 15, account: 9, total: 36 };
  assert.deepEqual(calculatePoints({ homelessYears: 5, dependants: 2, accountMonths: 84 }), points);
  assert.deepEqual(on(), points);
});

test('the account steps at 6 months, at 12, and then yearly', () => {
  const months = [0, 5, 6, 11, 12, 23, 24, 84, 179, 180, 600];
  assert.deepEqual(
    months.map((accountMonths) => score({ accountMonths }).account),
    [1, 1, 2, 2, 3, 3, 4, 9, 16, 17, 17],
  );
});

test('each part has its cap, and the total is 84', () => {
  assert.deepEqual(
    [0, 0.9, 1, 14, 15, 40].map((homelessYears) => score({ homelessYears }).homeless),
    [2, 2, 4, 30, 32, 32],
  );
  assert.deepEqual(
    [0, 1, 5, 6, 9].map((dependants) => score({ dependants }).dependants),
    [5, 10, 30, 35, 35],
  );
  assert.equal(score({ homelessYears: 40, dependants: 9, accountMonths: 600 }).total, 84);
});

test("a spouse's account adds up to 3, within the 17", () => {
  const months = [null, 0, 11, 12, 23, 24, 120];
  assert.deepEqual(
    months.map((spouseAccountMonths) => score({ spouseAccountMonths }).account - 1),
    [0, 1, 1, 2, 2, 3, 3],
  );
  assert.equal(score({ accountMonths: 14 * 12, spouseAccountMonths: 36 }).account, 17);
});

test('a bad input is named', () => {
  assert.throws(() => score({ dependants: -1 }), /dependants must be/);
  assert.throws(() => score({ accountMonths: NaN }), /accountMonths must be/);
});

test('years without a home run from 30, from marriage or from the last sale', () => {
  const sold = { everOwnedHome: true, homelessSince: '2024-02-01' };
  for (const [fields, expected] of [
    [{ birthDate: '1998-03-01', ...SINGLE }, 0],
    [{ birthDate: '1997-01-07', ...SINGLE }, 0],
    [{ birthDate: '1997-01-06', ...SINGLE }, 2],
    [{ birthDate: '1995-05-01', marriedAt: '2021-06-10' }, 12],
    [{ birthDate: '1980-01-01', ...sold }, 6],
    [{ birthDate: '1980-01-01', ...sold, married: null, marriedAt: null }, 6],
    [{ householdOwnsHome: true, everOwnedHome: null }, 0],
  ]) {
    assert.equal(on(fields).homeless, expected, JSON.stringify(fields));
  }
  assert.equal(on(sold, '2024-01-31').homeless, 0);
});

test('years as a minor count 2 from before 2024, and 5 in all', () => {
  assert.equal(on({ birthDate: '2005-01-01', accountOpenedAt: '2010-01-01' }).account, 7);
  assert.equal(on({ birthDate: '2007-01-01', accountOpenedAt: '2010-01-01' }).account, 7);
  assert.equal(
    on({ birthDate: '2012-01-01', accountOpenedAt: '2013-01-01' }, '2032-01-01').account,
    8,
  );
});

test('a missing answer gives no score, but "no account" is an answer', () => {
  for (const name of ['birthDate', 'everOwnedHome', 'marriedAt', 'dependants', 'accountOpenedAt']) {
    assert.equal(on({ [name]: null }), null, name);
  }
  assert.equal(pointsOn(null, '2027-01-06'), null);
  assert.equal(on(NO_ACCOUNT).account, 0);
});

test('the calculator reads its fields as typed', () => {
  assert.equal(
    pointsFromTyped({ homelessYears: '5년', dependants: '２명', accountMonths: '7년' }).points
      .total,
    36,
  );
  assert.equal(pointsFromTyped({ homelessYears: '0' }).points.total, 7);
  assert.equal(pointsFromTyped({}).points.total, 5);
  assert.deepEqual(pointsFromTyped({ homelessYears: '-1', dependants: '21' }), {
    points: null,
    errors: { homelessYears: 'count', dependants: 'tooLarge' },
  });
});
