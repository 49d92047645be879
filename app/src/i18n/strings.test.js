import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@aptcal/core';
import { wordsIn } from './index';
import './later';

const allStringsIn = (language) =>
  wordsIn(language).i18n.getResourceBundle(language, 'translation');

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const withoutSingulars = (language) =>
  flatten(allStringsIn(language)).filter(([key]) => !key.endsWith('_one'));

test('Korean and English have the same keys, with the same values to fill in', () => {
  const outline = (language) =>
    Object.fromEntries(
      withoutSingulars(language).map(([key, text]) => [
        key,
        // Each language picks its own parts of a date.
        key.startsWith('time.') || [...new Set(text.match(/{{\w+/g))].sort(),
      ]),
    );
  expect(outline('en')).toEqual(outline('ko'));
});

test('every key that the code names exists', () => {
  // A key may be chosen before it is passed on, or be the start of a template.
  const areas = Object.keys(allStringsIn('ko')).join('|');
  const named = new RegExp(
    `\\bt\\(\\s*'([\\w.]+)'|'((?:${areas})\\.[\\w.]+)'|\`((?:${areas})\\.[\\w.]+)\\.\\$`,
    'g',
  );
  const keys = ['..', '../../../core']
    .map((folder) => path.join(__dirname, folder))
    .flatMap((root) => readdirSync(root, { recursive: true }).map((file) => path.join(root, file)))
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(named)])
    .map((match) => match.slice(1).find(Boolean));
  expect(keys.length).toBeGreaterThan(100);
  for (const { i18n } of LANGUAGES.map(wordsIn)) {
    expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
  }
});

test('a name is shown as it is, whatever it holds', () => {
  const name = '<b>$t(common.save) {{name}} & "A"';
  expect(wordsIn('en').t('watchlist.star', { name })).toBe(`Star ${name}`);
});
