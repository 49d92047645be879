// What a complex offers, and on what terms. Null means that no source says, and 0 is a printed 없음.
import * as v from 'valibot';
import { SPECIAL_CATEGORIES } from './complex.js';
import { ComplexIdField, CountField, DayField, TimeField, WebLinkField } from './fields.js';

const maybe = v.nullable;
const Percent = v.pipe(v.number(), v.minValue(0), v.maxValue(100));
/** Null for what came from a feed or the operator, and not from the announcement. */
const page = maybe(CountField);

/**
 * Whom special supply is for. `other` is the feed's own 기타, and `unspecified` is what it gives only
 * as a total, as for 재공급 and 신혼희망타운.
 */
export const SPECIAL_GROUPS = [
  ...SPECIAL_CATEGORIES,
  ...['youth', 'parents', 'elderly', 'agency', 'relocated', 'other', 'unspecified'],
];

export const UnitTypeSchema = v.object({
  name: v.string(),
  // Its estate, where a notice has several: their types can share a name.
  estate: v.optional(maybe(v.string()), null),
  areaM2: maybe(v.number()),
  supplyAreaM2: maybe(v.number()),
  price: maybe(CountField),
  // A rental has these in place of a price.
  deposit: maybe(CountField),
  monthlyRent: maybe(CountField),
  // Some feeds give only the total.
  units: maybe(CountField),
  generalUnits: maybe(CountField),
  // By each of SPECIAL_GROUPS that a source counts, which may be 0. A later server may add groups.
  specialUnits: v.record(v.string(), CountField),
});

/** One part of a split 계약금. With neither `percent` nor `amount`, it differs by home or is the rest. */
const DownPart = v.object({
  percent: maybe(Percent),
  amount: maybe(CountField),
  // With neither of these, it is due on signing.
  day: maybe(DayField),
  daysAfterSigning: maybe(CountField),
});

const Payments = v.object({
  downPercent: Percent,
  interimPercent: Percent,
  balancePercent: Percent,
  // Empty where the 계약금 is paid at once.
  downParts: v.array(DownPart),
  interimDays: v.array(DayField),
  // One for each of `interimDays`, or empty where they are equal.
  interimPercents: v.array(Percent),
  // With neither of these, the balance is due at move-in.
  balanceDay: maybe(DayField),
  balanceDaysAfterSigning: maybe(CountField),
  hasInterimLoan: maybe(v.boolean()),
  page,
});

/** A paper that a winner hands in. `group` is the printed kind of supply, or null for everyone. */
const Paper = v.object({
  name: v.string(),
  group: maybe(v.string()),
  condition: maybe(v.string()),
  page,
});

/** The terms that only the announcement gives. */
export const PrintedTermsSchema = v.object({
  resaleBan: maybe(v.object({ months: maybe(CountField), untilRegistration: v.boolean(), page })),
  residenceDuty: maybe(v.object({ years: v.number(), page })),
  contractPlace: maybe(v.object({ text: v.string(), page })),
  payments: maybe(Payments),
  // `entryBy` is when reserves must be inside.
  reserveDraw: maybe(v.object({ day: DayField, entryBy: maybe(TimeField), page })),
  papers: v.array(Paper),
});

export const TermsSchema = v.object({
  complexId: ComplexIdField,
  unitTypes: v.array(UnitTypeSchema),
  phone: maybe(v.string()),
  website: maybe(WebLinkField),
  builder: maybe(v.string()),
  moveInMonth: maybe(v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/))),
  ...PrintedTermsSchema.entries,
});
