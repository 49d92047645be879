import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, i18n, stringsIn } from './index';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const withoutSingulars = (language) =>
  flatten(stringsIn(language)).filter(([key]) => !key.endsWith('_one'));

test('Korean and English have the same keys, with the same values to fill in', () => {
  const outline = (language) =>
    Object.fromEntries(
      withoutSingulars(language).map(([key, text]) => [
        key,
        [...new Set(text.match(/{{\w+/g))].sort(),
      ]),
    );
  expect(outline('en')).toEqual(outline('ko'));
});

test('every key that the code names exists', () => {
  const root = path.join(__dirname, '..');
  const keys = readdirSync(root, { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .flatMap((file) => [
      ...readFileSync(path.join(root, file), 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g),
    ])
    .map(([, key]) => key);
  expect(keys.length).toBeGreaterThan(100);
  for (const lng of LANGUAGES) expect(keys.filter((key) => !i18n.exists(key, { lng }))).toEqual([]);
});

test('a name is shown as it is, whatever it holds', () => {
  const name = '<b>$t(common.save) {{name}} & "A"';
  expect(i18n.t('watchlist.star', { lng: 'en', name })).toBe(`Star ${name}`);
});
