import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  APPLICATION_STAGES,
  DAY,
  HOUSING_TYPES,
  STAGES,
  SUPPLY_TYPES,
  TermsSchema,
  addDays,
  distinct,
  eachDay,
  kstDay,
  monthOf,
  shiftMonth,
} from '#core';
import { sampleNotices } from '../../src/sample/catalogue.js';
import { useImporter } from '../support/importHarness.js';
import { NOW } from '../support/inventedRows.js';

const importer = await useImporter();
const importSample = (now) => importer.run({ now, settings: { portalServiceKey: undefined } });
const sorted = (values) => distinct(values).sort();

test('with no key, labelled invented complexes of every kind are imported with no request', async () => {
  const { ok, sources } = await importSample(NOW);
  assert.equal(ok, true);
  assert.deepEqual(
    [sources.flatMap(({ rejected }) => rejected), importer.portal.requests],
    [[], []],
  );
  const status = await importer.status();
  assert.deepEqual(
    [status.sources.flatMap(({ warnings }) => warnings), status.missingAnnouncements],
    [[], []],
  );

  const [, rows, details] = await importer.content();
  const items = rows.flatMap(({ schedule }) => schedule);
  assert.ok(rows.every(({ record }) => record.sample));
  assert.deepEqual(sorted(rows.map(({ record }) => record.housingType)), sorted(HOUSING_TYPES));
  assert.deepEqual(sorted(rows.flatMap(({ record }) => record.supplyTypes)), sorted(SUPPLY_TYPES));
  assert.deepEqual(sorted(items.map(({ stage }) => stage)), sorted(STAGES));
  assert.deepEqual(sorted(details.map(({ kind }) => kind)), [
    'benchmarks',
    'past-results',
    'price-comparisons',
    'score-tables',
    'summaries',
    'terms',
  ]);
  const terms = details.filter(({ kind }) => kind === 'terms').map(({ records }) => records[0]);
  assert.equal(terms.length, rows.length);
  for (const field of Object.keys(TermsSchema.entries)) {
    assert.ok(
      terms.some((each) => each[field] !== null && each[field].length !== 0),
      field,
    );
  }
  assert.ok(
    terms.some(({ payments }) => payments?.downParts.length && payments.interimDays.length),
  );
  assert.deepEqual(sorted(rows.flatMap(({ record }) => record.households ?? [])), [
    'newlywed',
    'youth',
  ]);
  assert.ok(details.some(({ records }) => records[0].lottery));
  assert.ok(rows.some(({ schedule }) => schedule.length === 0));

  const contracts = items.filter(({ stage, hours }) => stage === 'contract' && hours === 'stated');
  assert.ok(
    contracts.some(({ slots }) => slots.length === 6),
    'three days with a lunch break',
  );
  assert.deepEqual(sorted(contracts.flatMap(({ channel }) => channel ?? [])), [
    'inPerson',
    'online',
  ]);
  assert.ok(
    items.some(
      ({ stage, dailyWindowEnd }) => APPLICATION_STAGES.includes(stage) && !dailyWindowEnd,
    ),
  );
});

test('on any day something is open, is signed, and has winners today and tonight', () => {
  for (const today of eachDay('2030-01-01', '2030-03-31')) {
    const notices = sampleNotices({ since: today, today });
    const isOn = (stage, day) =>
      notices.some(({ days }) => days[stage]?.[0] <= day && day <= days[stage][1]);
    assert.ok(isOn('apply', today) && isOn('contract', today), today);
    assert.ok(isOn('winners', today) && isOn('winners', addDays(today, 1)), today);

    const toCome = notices.filter(
      ({ feed, days }) => feed === 'apartment' && days.winners[0] > today,
    );
    assert.ok(distinct(toCome.map(({ days }) => days.winners[0])).length < toCome.length, today);
    const nextMonth = shiftMonth(monthOf(today), 1);
    assert.ok(
      notices.filter(({ days }) =>
        Object.values(days)
          .flat()
          .some((day) => day.startsWith(nextMonth)),
      ).length >= 8,
      today,
    );
    assert.equal(distinct(notices.map(({ name }) => name)).length, 37, today);
    assert.ok(
      notices.every(({ noticeDate }) => noticeDate <= today),
      today,
    );
  }
});

test('later imports add complexes and change none', async () => {
  await importSample(NOW);
  const first = await importer.all();
  for (const now of [NOW + DAY, NOW + 9 * DAY]) {
    await importSample(now);
    const rows = await importer.all();
    assert.deepEqual(
      rows.filter(({ id }) => first.some((row) => row.id === id)),
      first,
    );
    assert.ok(
      rows.some(({ schedule }) =>
        schedule.some(
          ({ stage, startAt }) =>
            stage === 'winnerAnnounce' && startAt.startsWith(kstDay(now + DAY)),
        ),
      ),
    );
  }
});
