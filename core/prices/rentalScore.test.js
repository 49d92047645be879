import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  NO_OPTION,
  criterionKey,
  offeredCriteria,
  standingQuestions,
  sumRentalScore,
} from './index.js';

test('a rental score is the sum of the chosen options, and forgets a changed criterion', () => {
  const criterion = (key, ...all) => ({
    key,
    label: key,
    options: all.map((points) => ({ label: `${points}`, points })),
  });
  const table = {
    title: '일반',
    criteria: [criterion('a', 1, 3), criterion('b', -5), criterion('c', 2), criterion('d', 2)],
  };
  const choices = Object.fromEntries(
    [1, 0, NO_OPTION].map((choice, index) => [criterionKey(table, table.criteria[index]), choice]),
  );
  assert.deepEqual(sumRentalScore(table, choices), { total: -2, unanswered: 1 });
  const corrected = { ...table, criteria: table.criteria.with(0, criterion('a', 1, 2, 3)) };
  assert.deepEqual(sumRentalScore(corrected, choices), { total: -5, unanswered: 2 });
  assert.deepEqual(sumRentalScore({ ...table, title: '우선' }, choices), {
    total: 0,
    unanswered: 4,
  });
});

test('points kept to a rank or group are offered, and counted, only for it', () => {
  const option = (points, onlyFor) => ({ label: `${points}점`, points, onlyFor });
  const table = {
    title: '청년',
    criteria: [
      { key: 'a', label: '수급자', onlyFor: ['1순위'], options: [option(3)] },
      { key: 'b', label: '소득', onlyFor: ['2순위', '3순위'], options: [option(2)] },
      { key: 'c', label: '거주', onlyFor: null, options: [option(5, ['대학생']), option(1)] },
    ],
  };
  const [rank, group] = standingQuestions(table);
  assert.deepEqual([rank.names, group.names], [['1순위', '2순위', '3순위'], ['대학생']]);
  const everyFirst = Object.fromEntries(table.criteria.map((one) => [criterionKey(table, one), 0]));
  const as = (rankChoice, groupChoice) => ({
    ...everyFirst,
    [rank.key]: rankChoice,
    [group.key]: groupChoice,
  });
  const offered = (choices) =>
    offeredCriteria(table, choices)?.map(({ label, options }) => label + options.length);

  assert.equal(offered(as(0, undefined)), undefined);
  assert.deepEqual(offered(as(0, 0)), ['수급자1', '거주2']);
  assert.deepEqual(offered(as(2, NO_OPTION)), ['소득1', '거주1']);
  assert.deepEqual(sumRentalScore(table, as(0, 0)), { total: 8, unanswered: 0 });
  assert.deepEqual(sumRentalScore(table, as(2, NO_OPTION)), { total: 2, unanswered: 1 });
});
