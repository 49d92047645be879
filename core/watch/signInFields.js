import * as v from 'valibot';

export const CODE_LENGTH = 6;

/** NFKC turns full-width digits into plain ones. Contacts apps paste invisible direction marks. */
const withoutSeparators = (text) => text.normalize('NFKC').replace(/[\s().\u200b-\u206f−-]/g, '');

const TypedDigits = v.pipe(v.string(), v.maxLength(40), v.transform(withoutSeparators));

const MOBILE = /^(?:(?:\+|00)?820?|0)10(\d{8})$/;

/** A Korean mobile number as people type it. The output is `+8210` and eight digits. */
export const PhoneField = v.pipe(
  TypedDigits,
  v.regex(MOBILE, 'Expected a Korean mobile number such as 010-1234-5678'),
  v.transform((digits) => digits.replace(MOBILE, '+8210$1')),
);

export const CodeField = v.pipe(
  TypedDigits,
  v.regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Expected ${CODE_LENGTH} digits`),
);
