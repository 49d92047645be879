import * as v from 'valibot';
import { REGIONS } from '../records/complex.js';
import { ComplexIdField, CountField, DayField, WholeField } from '../records/fields.js';

/** One of the nearest comparable deals. Every record of a complex repeats the comparison. */
export const BenchmarkSchema = v.object({
  complexId: ComplexIdField,
  compareName: v.string(),
  dealPrice: CountField,
  dealDate: DayField,
  areaM2: v.number(),
  floor: v.nullable(WholeField),
  presale: v.boolean(),
  source: v.string(),
  // The sale price minus the median, so negative is cheaper. Both are null with too few deals.
  estimatedGain: v.nullable(WholeField),
  medianPrice: v.nullable(CountField),
  salePrice: CountField,
  saleAreaM2: v.number(),
  dealCount: CountField,
  scope: v.picklist(['complex', 'dong', 'district']),
  scopeName: v.string(),
  periodStart: DayField,
  periodEnd: DayField,
});

/** One line of a notice's results (with `complexId`), or a year of an area's (with `region`). */
export const PastResultSchema = v.object({
  complexId: v.nullable(ComplexIdField),
  region: v.nullable(v.picklist(REGIONS)),
  year: CountField,
  // For an area, the median cut-off, and applicants over units.
  cutoffPoints: v.nullable(v.number()),
  competitionRate: v.nullable(v.number()),
  // The stage that was applied in, or a special-supply group.
  supplyType: v.string(),
  scope: v.picklist(['own', 'earlier', 'district', 'region']),
  // The unit type, such as 84A, or the area's name.
  label: v.string(),
  // A notice's lines only. `shortfall` is the units left over, in place of a rate.
  noticeDate: v.optional(v.nullable(DayField)),
  audience: v.optional(v.nullable(v.picklist(['local', 'gyeonggi', 'other']))),
  shortfall: v.optional(v.nullable(CountField)),
  // A `special` line only: each of SPECIAL_GROUPS that had units. Those filled by nomination have no
  // rate, and are left out of the line's own. A rate ignores income tiers and residence, so it is
  // not anyone's odds.
  groups: v.optional(
    v.array(
      v.object({
        group: v.string(),
        units: CountField,
        applicants: CountField,
        competitionRate: v.nullable(v.number()),
      }),
    ),
  ),
  // An area's lines only.
  noticeCount: v.optional(CountField),
});
