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
      options: v.array(v.object({ label: v.string(), points: WholeField })),
    }),
  ),
});
