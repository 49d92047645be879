import * as v from 'valibot';
import { SPECIAL_CATEGORIES, UNRANKED_STAGES } from './complex.js';
import { ComplexIdField, CountField, InstantField, TimeField } from './fields.js';

export const APPLICATION_STAGES = ['special', 'priority1', 'priority2', ...UNRANKED_STAGES];
export const STAGES = [...APPLICATION_STAGES, 'winnerAnnounce', 'documents', 'contract'];

/** Where an interval's clock times came from. */
const Hours = v.picklist(['standard', 'stated', 'assumed']);

export const ScheduleItemSchema = v.object({
  id: v.string(),
  complexId: ComplexIdField,
  stage: v.picklist(STAGES),
  supplyCategory: v.picklist(['general', ...SPECIAL_CATEGORIES, 'none']),
  startAt: InstantField,
  endAt: InstantField,
  // Both null for a window that stays open overnight.
  dailyWindowStart: v.nullable(TimeField),
  dailyWindowEnd: v.nullable(TimeField),
  smsAt: v.nullable(InstantField),
  slots: v.array(v.object({ start: InstantField, end: InstantField })),
  hours: Hours,
  // `local`, `gyeonggi`, `other`, or the operator's own name for a group.
  audience: v.nullable(v.string()),
  channel: v.nullable(v.picklist(['online', 'inPerson'])),
  // The announcement's page that the hours were read from.
  page: v.nullable(CountField),
  shortlistAt: v.nullable(InstantField),
  shortlistHours: v.nullable(Hours),
  // On the winner item of a ranked sale whose document dates are not known.
  documentsExpected: v.boolean(),
});
