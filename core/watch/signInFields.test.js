import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { CodeField, PhoneField } from './signInFields.js';

test('every way of typing a mobile number gives the same one', () => {
  for (const typed of [
    '01023456789',
    '010-2345-6789',
    ' 010 2345 6789\n',
    '010.2345.6789',
    '(010) 2345–6789',
    '+82 10-2345-6789',
    '+82 010 2345 6789',
    '+82 (0)10 2345 6789',
    '821023456789',
    '0082 10 2345 6789',
    '＋８２　１０－２３４５－６７８９',
    '\u202d010\u20112345\u20116789\u202c',
    '\u2066+82 10-2345-6789\u2069',
  ]) {
    assert.equal(v.parse(PhoneField, typed), '+821023456789', typed);
  }
});

test('anything but an eleven-digit 010 number is refused', () => {
  for (const typed of [
    '',
    '010-234-5678',
    '010-2345-67890',
    '011-2345-6789',
    '02-2345-6789',
    '070-2345-6789',
    '+81 10 2345 6789',
    '010-2345-6789 x1',
    1023456789,
  ]) {
    assert.equal(v.is(PhoneField, typed), false, typed);
  }
});

test('a code keeps its leading zeros, and may be spaced or full-width', () => {
  assert.equal(v.parse(CodeField, '００１ 234'), '001234');
  assert.equal(v.is(CodeField, '1234567'), false);
});
