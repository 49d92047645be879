// The operator's values. YAML gives them all as text, so that `10:00` and `2027.10` stay as typed.
import * as v from 'valibot';
import { GROUPED_DIGITS, NATIONWIDE, WebLinkField, findRegion } from '#core';
import { parsePrintedPeriod } from '../../../reader/index.js';
import { cleanText, parseMonth, parsePhone } from '../facts/cells.js';

const LONGEST_TEXT = 2000;
const EMPTY = /^(|~|null)$/i;
const YES = /^(true|yes|y|예)$/i;
const NO = /^(false|no|n|아니[오요])$/i;
const MONEY = new RegExp(
  `^(?:(${GROUPED_DIGITS})억)?(?:(${GROUPED_DIGITS})만)?(${GROUPED_DIGITS})?원?$`,
);

export const Text = v.pipe(
  v.string('expected text'),
  v.maxLength(LONGEST_TEXT, `is longer than ${LONGEST_TEXT} characters`),
  v.transform((text) => cleanText(text).normalize('NFC')),
);

export const FilledText = v.pipe(Text, v.nonEmpty('is empty'));

/** Turns what `read` throws into an issue at the value's place. */
export const readWith = (read) =>
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    try {
      return read(dataset.value);
    } catch (error) {
      addIssue({ message: error.message });
      return NEVER;
    }
  });

export const reading = (expected, read) =>
  v.pipe(
    Text,
    readWith((text) => {
      const value = read(text.normalize('NFKC'));
      if (value === null) throw new Error(`"${text}" is not ${expected}`);
      return value;
    }),
  );

function numberIn(text, pattern, most) {
  const digits = text.replaceAll(' ', '').replace('−', '-').match(pattern)?.[1];
  const number = Number(digits?.replaceAll(',', ''));
  return Math.abs(number) <= most ? number || 0 : null;
}

function wonIn(text) {
  const [, ...parts] = text.replaceAll(' ', '').match(MONEY) ?? [];
  const [hundredMillions, tenThousands, ones] = parts.map((part) =>
    Number(part?.replaceAll(',', '') ?? 0),
  );
  // People say "3억 5,000" for 3억 5,000만.
  const isAmbiguous = parts[0] && !parts[1] && ones > 0 && ones < 10_000;
  const won = hundredMillions * 1e8 + tenThousands * 1e4 + ones;
  return parts.some(Boolean) && !isAmbiguous && Number.isSafeInteger(won) ? won : null;
}

export const Count = reading('a whole number', (text) =>
  numberIn(text, new RegExp(`^(${GROUPED_DIGITS})(?:세대|호)?$`), 1e6),
);
export const Points = reading('a number of points such as 3 or -5', (text) =>
  numberIn(text, /^([+-]?\d+)점?$/, 1000),
);
export const Area = reading('an area such as 59.98', (text) =>
  numberIn(text, /^(\d+(?:\.\d+)?)(?:m2)?$/, 10_000),
);
export const Percent = reading('a percentage such as 10 or 10%', (text) =>
  numberIn(text, /^(\d+(?:\.\d+)?)%?$/, 100),
);
export const DayCount = reading('a number of days', (text) => numberIn(text, /^(\d+)일?$/, 3650));
export const Month = reading('a month such as 2030.03', parseMonth);
export const Phone = reading('a telephone number', parsePhone);
export const Won = reading('an amount such as 350,000,000 or 3억 5,000만', wonIn);
export const Flag = reading('true or false', (text) =>
  YES.test(text) ? true : NO.test(text) ? false : null,
);
export const Region = reading('a province, or 전국', (text) =>
  text === NATIONWIDE ? text : findRegion(text),
);
export const Link = v.pipe(Text, WebLinkField);

const YEAR_LAST = /(?<![\d./-])\d\d?([./-]) ?\d\d?\1 ?20\d\d(?![./-]\d| ?년)/;

export function parsePeriodText(text, nearDay) {
  try {
    return parsePrintedPeriod(text, { nearDay });
  } catch (cause) {
    if (!YEAR_LAST.test(text)) throw cause;
    throw new Error(`Cannot read "${text}": write the year first, as in 2030.03.01`, { cause });
  }
}

export const Day = v.pipe(
  Text,
  readWith((text) => {
    const { from, to } = parsePeriodText(text);
    if (!from || from !== to) throw new Error(`"${text}" is not one date`);
    return from;
  }),
);

export const oneOf = (choices) =>
  reading(
    `one of ${choices.join(', ')}`,
    (text) => choices.find((choice) => choice.toLowerCase() === text.toLowerCase()) ?? null,
  );

/** A value that can be cleared, with `null` or by leaving it blank. */
export const orNull = (schema) =>
  v.pipe(
    v.unknown(),
    v.transform((value) => (typeof value === 'string' && EMPTY.test(value.trim()) ? null : value)),
    v.nullable(schema),
  );

const isMapping = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** A mapping with these fields. A misspelt field is a mistake: ignoring it would lose a deadline. */
export function mapping(required, optional = {}) {
  const entries = {
    ...required,
    ...Object.fromEntries(
      Object.entries(optional).map(([name, schema]) => [name, v.optional(schema)]),
    ),
  };
  const names = Object.keys(entries).join(', ');
  return v.pipe(
    v.custom(isMapping, `expected the fields ${names}`),
    v.strictObject(entries, ({ expected }) =>
      expected === 'never' ? `is not a field here; use ${names}` : 'is missing',
    ),
  );
}

export const withDefaults = (schema, defaults) =>
  v.pipe(
    schema,
    v.transform((value) => ({ ...defaults, ...value })),
  );

export const listOf = (schema) => v.array(schema, 'expected a list');

/** A list, or its only item. */
export const oneOrMore = (schema) =>
  v.lazy((value) =>
    Array.isArray(value)
      ? v.array(schema)
      : v.pipe(
          schema,
          v.transform((item) => [item]),
        ),
  );
