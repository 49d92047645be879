// What the reader finds in one announcement. Stored findings outlive a release, so a field that
// is added here must be optional.
import * as v from 'valibot';
import { CountField, DayField, ScoreTableSchema, SummarySchema, TimeField } from '#core';

const HoursSchema = v.strictObject({
  open: TimeField,
  close: TimeField,
  continuous: v.boolean(),
  lunch: v.nullable(v.strictObject({ start: TimeField, end: TimeField })),
});

/** One printed period. An announcement's readings of a stage may disagree. */
const ReadingSchema = v.strictObject({
  stage: v.picklist(['application', 'shortlist', 'documents', 'winnerAnnounce', 'contract']),
  channel: v.nullable(v.picklist(['online', 'inPerson'])),
  from: DayField,
  to: DayField,
  hours: v.nullable(HoursSchema),
  time: v.nullable(TimeField),
  page: CountField,
});

export const FindingsSchema = v.strictObject({
  periods: v.array(ReadingSchema),
  rewin: v.nullable(v.strictObject({ years: CountField, page: CountField })),
  residence: v.nullable(v.strictObject({ months: CountField, page: CountField })),
  summaries: v.array(v.pick(SummarySchema, ['category', 'items'])),
  scoreTables: v.array(v.omit(ScoreTableSchema, ['complexId'])),
});
