import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { ProfileSchema, readCertificate } from '../index.js';
import { ABSTRACT, FAMILY, RANK, inventedHousehold } from '../testing/certificates.js';

const read = (pages) => readCertificate(pages, '2027-01-06');

test('the order of the pieces, and text cut into single letters, change nothing', () => {
  const cut = (piece) => {
    const widths = [...piece.text].map((letter) => (letter < '\x7f' ? 0.5 : 1) * piece.height);
    const xOf = (index) => widths.slice(0, index).reduce((sum, width) => sum + width, piece.x);
    return [...piece.text].map((text, index) => ({
      ...piece,
      text,
      x: xOf(index),
      width: widths[index],
    }));
  };
  for (const [page] of [ABSTRACT, inventedHousehold(FAMILY), RANK]) {
    assert.deepEqual(read([{ ...page, pieces: page.pieces.flatMap(cut).reverse() }]), read([page]));
  }
});

test('fuzz: a mangled certificate gives a failure or sound values, and never throws', () => {
  const originals = [ABSTRACT, inventedHousehold(FAMILY), RANK].map(([page]) => page);
  const anyText = fc.oneof(
    fc.constantFrom(...originals.flatMap(({ pieces }) => pieces.map(({ text }) => text))),
    fc.string({ unit: 'binary', maxLength: 12 }),
    fc.constantFrom('', '\0', '9'.repeat(5000), '2027-13-45', '[', '주소', '성명', '가입일'),
  );
  const anyNumber = fc.oneof(fc.integer({ min: -50, max: 900 }), fc.double());
  const change = fc.tuple(
    fc.nat(),
    fc.record(
      { text: anyText, x: anyNumber, y: anyNumber, width: anyNumber, height: anyNumber },
      { requiredKeys: [] },
    ),
  );
  const Values = v.partial(ProfileSchema);
  let readCount = 0;
  fc.assert(
    fc.property(
      fc.constantFrom(...originals),
      fc.array(change, { maxLength: 25 }),
      (page, changes) => {
        const pieces = [...page.pieces];
        for (const [at, fields] of changes)
          pieces[at % pieces.length] = { ...pieces[at % pieces.length], ...fields };
        const result = read([{ ...page, pieces }]);
        if (result.failure) return;
        readCount += 1;
        for (const { values } of [result, ...result.people]) v.parse(Values, values);
      },
    ),
    { seed: 11, numRuns: 1500 },
  );
  assert.ok(readCount > 1000);
});
