import * as v from 'valibot';
import { ComplexIdField, CountField, DayField, WholeField } from './fields.js';

export const SUMMARY_CATEGORIES = ['incomeAssets', 'rent', 'specialEligibility', 'documents'];

/** Null for what came from a feed or the operator, and not from the announcement's PDF. */
const Page = v.nullable(CountField);

export const SummarySchema = v.object({
  complexId: ComplexIdField,
  category: v.picklist(SUMMARY_CATEGORIES),
  items: v.array(v.object({ label: v.string(), value: v.string(), page: Page })),
  docStart: v.nullable(DayField),
  docEnd: v.nullable(DayField),
});

/** The printed ranks or groups that alone may claim the points. Absent or null, anyone may. */
const OnlyFor = v.optional(v.nullable(v.array(v.string())));

/** A notice can have several. One marked `lottery` has no criteria. */
export const ScoreTableSchema = v.object({
  complexId: ComplexIdField,
  title: v.string(),
  lottery: v.boolean(),
  page: Page,
  criteria: v.array(
    v.object({
      key: v.string(),
      label: v.string(),
      onlyFor: OnlyFor,
      options: v.array(v.object({ label: v.string(), points: WholeField, onlyFor: OnlyFor })),
    }),
  ),
});
