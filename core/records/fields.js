import * as v from 'valibot';

const matching = (pattern, expected) =>
  v.pipe(v.string(), v.regex(pattern, `Expected ${expected}`));
const DAY = String.raw`\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])`;

export const DayField = matching(new RegExp(`^${DAY}$`), 'a date such as 2027-01-06');
export const TimeField = matching(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'a time such as 09:30');
export const InstantField = matching(
  new RegExp(String.raw`^${DAY}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\+09:00$`),
  'a KST instant such as 2027-01-06T09:00:00+09:00',
);
export const WebLinkField = matching(/^https?:\/\/\S+$/, 'an http or https link');
export const ComplexIdField = matching(
  /^[a-z]+-[A-Za-z0-9-]{1,80}$/,
  'a complex id such as applyhome-2025000527',
);
export const WholeField = v.pipe(v.number(), v.integer());
export const CountField = v.pipe(WholeField, v.minValue(0));
