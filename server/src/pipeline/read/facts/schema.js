// What a feed says of one offer, as `notices.facts` holds it. Stored facts outlive a release, so
// a field that is added here must be optional.
import * as v from 'valibot';
import {
  ComplexSchema,
  DayField,
  SPECIAL_CATEGORIES,
  STAGES,
  SummarySchema,
  TermsSchema,
  TimeField,
  UnitTypeSchema,
  WebLinkField,
} from '#core';

const { entries: record } = ComplexSchema;

const PeriodSchema = v.strictObject({
  stage: v.picklist(STAGES),
  from: DayField,
  to: DayField,
  supplyCategory: v.optional(v.picklist([...SPECIAL_CATEGORIES, 'none'])),
  audience: v.nullish(v.string()),
  hours: v.optional(v.strictObject({ open: TimeField, close: TimeField, continuous: v.boolean() })),
  shortlist: v.optional(v.strictObject({ day: DayField })),
});

const StoredUnitType = v.strictObject({
  ...v.partial(UnitTypeSchema).entries,
  ...v.pick(UnitTypeSchema, ['name', 'areaM2', 'units', 'price']).entries,
});

const FLAGS = [
  'national',
  'speculationZone',
  'adjustmentZone',
  'priceCapped',
  'inPublicHousingDistrict',
];
const CONTACTS = ['phone', 'website', 'builder', 'moveInMonth'];

export const FactsSchema = v.strictObject({
  ...v.pick(ComplexSchema, [
    ...['name', 'region', 'district', 'address', 'housingType', 'offer', 'units'],
    ...['operator', 'applySite', 'announcementUrl', 'noticeDate'],
  ]).entries,
  categories: v.array(v.picklist(SPECIAL_CATEGORIES)),
  periods: v.array(PeriodSchema),

  // What only some feeds give.
  unitTypes: v.optional(v.array(StoredUnitType)),
  salePriceMin: v.optional(record.salePriceMin),
  rent: v.optional(record.rent),
  ...v.partial(v.pick(TermsSchema, CONTACTS)).entries,
  underPublicHousingAct: v.nullish(v.boolean()),
  rules: v.optional(v.partial(v.strictObject(v.pick(record.rules, FLAGS).entries))),
  summaries: v.optional(v.array(v.pick(SummarySchema, ['category', 'items']))),
  // The announcement's link, or that of the page which has it.
  pdf: v.nullish(
    v.union([v.strictObject({ file: WebLinkField }), v.strictObject({ page: WebLinkField })]),
  ),

  // What LH's list said of it. The list is cheap to read, and a change there is worth two calls.
  listEntry: v.optional(v.string()),

  // What links a notice to its other versions, and to its copies in other feeds.
  state: v.optional(v.picklist(['listed', 'corrected', 'cancelled'])),
  isAmendment: v.optional(v.boolean()),
  estateNames: v.optional(v.array(v.string())),
  series: v.optional(v.string()),
  replaces: v.nullish(v.string()),
  sameAs: v.nullish(v.string()),
});
