import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWords, dayStatus, spokenLine, toTimeline, withPayments } from '../index.js';
import { at, makeListing, makeTerms } from '../testing/index.js';

const timeline = toTimeline(makeListing());
const lineOf = (progress) => withPayments(timeline, { terms: makeTerms(), progress });

test('a signed contract runs on through its unsettled payments', () => {
  const paymentEdits = { 'interim-2': { isPaid: true }, 'interim-6': { isByLoan: true } };
  const { segments, days } = lineOf({ status: 'signed', paymentEdits });
  assert.deepEqual(
    segments.filter(({ payment }) => payment).map(({ firstDay }) => firstDay),
    ['2027-06-15', '2028-04-17', '2028-09-15', '2029-02-15'],
  );
  assert.deepEqual(days, { from: '2027-01-04', to: '2029-02-15' });
  assert.equal(lineOf({ status: 'won' }), timeline);
});

test('a payment is given a day, and no hours', () => {
  const words = createWords('en');
  const payment = lineOf({ status: 'signed' }).segments.find((segment) => segment.payment);
  assert.equal(spokenLine(words, timeline.complex, [payment]), 'Instalment 1 Tue 15 Jun');
  assert.equal(dayStatus(words, payment, '2027-06-15', at('2027-06-15 10:00')), 'due today');
});
