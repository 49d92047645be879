// What the reader finds in one announcement. Stored findings outlive a release, so a field that
// is added here must be optional.
import * as v from 'valibot';
import {
  CountField,
  DayField,
  PrintedTermsSchema,
  ScoreTableSchema,
  SummarySchema,
  TimeField,
} from '#core';
import { CLOSED_DAYS } from './printed/index.js';

const HoursSchema = v.strictObject({
  open: TimeField,
  close: TimeField,
  continuous: v.boolean(),
  lunch: v.nullable(v.strictObject({ start: TimeField, end: TimeField })),
});

/**
 * One printed period. An announcement's readings of a stage may disagree. Where the last day has
 * hours of its own, there are two consecutive readings of one stage and channel, beside one of the
 * whole period without hours.
 */
const ReadingSchema = v.strictObject({
  stage: v.picklist(['application', 'shortlist', 'documents', 'winnerAnnounce', 'contract']),
  channel: v.nullable(v.picklist(['online', 'inPerson'])),
  from: DayField,
  to: DayField,
  hours: v.nullable(HoursSchema),
  time: v.nullable(TimeField),
  closedOn: v.optional(v.array(v.picklist(CLOSED_DAYS))),
  page: CountField,
});

export const FindingsSchema = v.strictObject({
  periods: v.array(ReadingSchema),
  rewin: v.nullable(v.strictObject({ years: CountField, page: CountField })),
  residence: v.nullable(v.strictObject({ months: CountField, page: CountField })),
  summaries: v.array(v.pick(SummarySchema, ['category', 'items'])),
  scoreTables: v.array(v.omit(ScoreTableSchema, ['complexId'])),
  terms: v.optional(PrintedTermsSchema),
});
