import * as v from 'valibot';
import { ComplexIdField, CountField, DayField, WholeField } from '../records/fields.js';
import { choice } from '../records/tolerant.js';

export const NO_ESTIMATE_REASONS = [
  'landLease', // 토지임대부
  'sharedGain', // 이익공유형
  'sharing', // 나눔형, which is either of those two
  'partEquity', // 지분적립형
  'noPrice',
  'noDistrict',
  'unread', // The deals source has failed, or has not run yet.
];

const Deal = v.object({
  name: v.string(),
  day: DayField,
  areaM2: v.number(),
  price: CountField,
  floor: v.nullable(WholeField),
  presale: v.boolean(),
  buildYear: v.nullable(CountField),
});

const estimate = {
  scope: v.picklist(['complex', 'dong', 'district']),
  scopeName: v.string(),
  dealCount: CountField,
  // The sale price minus the median, so negative is cheaper. Both are null with no estimate.
  medianPrice: v.nullable(CountField),
  estimatedGain: v.nullable(WholeField),
};

const Size = v.object({
  saleAreaM2: v.number(),
  salePrice: CountField,
  ...estimate,
  buildYears: v.nullable(v.object({ from: CountField, to: CountField })),
  // Against homes up to 10 years old. Null where none of the deals above is known to be older.
  newer: v.nullable(v.object(estimate)),
  // Nearest first. Of very many, an even spread by price.
  deals: v.array(Deal),
});

/** One for each sale. `sizes` begins with the one that has the most units. */
export const PriceComparisonSchema = v.object({
  complexId: ComplexIdField,
  reason: v.nullable(choice(NO_ESTIMATE_REASONS)),
  source: v.string(),
  periodStart: v.nullable(DayField),
  periodEnd: v.nullable(DayField),
  sizes: v.array(Size),
});
