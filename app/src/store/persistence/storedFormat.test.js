import * as v from 'valibot';
import { decode, encodeWhole } from './storedFormat';

const isChecked = jest.fn(() => true);
const name = v.pipe(v.string(), v.check(isChecked));
const FILE = { place: 'files', schema: v.object({ name }) };
const STATE = { name: '가온숲' };

beforeEach(() => isChecked.mockClear());

test('a file is not checked again under the schema that wrote it, but a row is', () => {
  expect(decode(FILE, encodeWhole(FILE, STATE))).toEqual(STATE);
  expect(isChecked).not.toHaveBeenCalled();
  const row = { schema: FILE.schema };
  expect(decode(row, encodeWhole(row, STATE))).toEqual(STATE);
  expect(isChecked).toHaveBeenCalled();
});

test('a later schema gives a file its defaults, or refuses it', () => {
  const under = (entries) =>
    decode({ ...FILE, schema: v.object(entries) }, encodeWhole(FILE, STATE));
  expect(under({ name, units: v.nullish(v.number(), null) })).toEqual({ ...STATE, units: null });
  expect(() => under({ name: v.number() })).toThrow('Expected number');
});

test('a migration runs though the schema is the same', () => {
  const later = { ...FILE, migrations: [(old) => ({ name: `${old.name} 1단지` })] };
  expect(decode(later, encodeWhole(FILE, STATE))).toEqual({ name: '가온숲 1단지' });
});
