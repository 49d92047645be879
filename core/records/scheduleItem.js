import * as v from 'valibot';
import { SPECIAL_CATEGORIES, UNRANKED_STAGES } from './complex.js';
import { ComplexIdField, CountField, InstantField, TimeField } from './fields.js';
import { choice } from './tolerant.js';

export const APPLICATION_STAGES = ['special', 'priority1', 'priority2', ...UNRANKED_STAGES];
export const STAGES = [...APPLICATION_STAGES, 'winnerAnnounce', 'documents', 'contract'];

/** 해당지역, 기타경기 and 기타지역. Any other audience is an issuer's own name for a group. */
export const RESIDENCE_AUDIENCES = ['local', 'gyeonggi', 'other'];

export const isApplication = ({ stage }) => APPLICATION_STAGES.includes(stage);

/** What a winner must turn up for. */
export const isDuty = ({ stage }) => stage === 'documents' || stage === 'contract';

/** Winners and shortlists are posted: they have no closing time to meet. */
export const isPosting = ({ stage }) => stage === 'winnerAnnounce' || stage === 'shortlist';

/** Where an interval's clock times came from. */
const Hours = choice(['standard', 'stated', 'assumed'], () => 'assumed');

export const ScheduleItemSchema = v.object({
  id: v.string(),
  complexId: ComplexIdField,
  stage: choice(STAGES),
  supplyCategory: choice(['general', ...SPECIAL_CATEGORIES, 'none'], () => 'none'),
  startAt: InstantField,
  endAt: InstantField,
  // Both null for a window that stays open overnight.
  dailyWindowStart: v.nullable(TimeField),
  dailyWindowEnd: v.nullable(TimeField),
  smsAt: v.nullable(InstantField),
  slots: v.array(v.object({ start: InstantField, end: InstantField })),
  hours: Hours,
  audience: v.nullable(v.string()),
  channel: v.nullable(choice(['online', 'inPerson'], () => null)),
  // The announcement's page that the hours were read from.
  page: v.nullable(CountField),
  shortlistAt: v.nullable(InstantField),
  shortlistHours: v.nullable(Hours),
  // On the winner item of a ranked sale whose document dates are not known.
  documentsExpected: v.boolean(),
});
