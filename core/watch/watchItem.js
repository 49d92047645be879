import * as v from 'valibot';
import { ComplexIdField, InstantField, asItIs, choice } from '../records/index.js';

export const WATCH_EVENTS = ['appStart', 'appEnd', 'winner', 'contractStart'];

/** The switch of the documents, the contract and the payments. */
export const DUTY_EVENT = 'contractStart';

export const MAX_STARS = 300;

export const RandomIdField = v.pipe(
  v.string(),
  v.regex(/^[\w-]{1,64}$/, 'Expected up to 64 letters, digits, dashes or underscores'),
);

// A device writes the whole list back, so it must hand on what it does not know.
export const WatchEventsField = v.array(choice(WATCH_EVENTS, asItIs));

export const WatchItemSchema = v.object({
  id: RandomIdField,
  complexId: ComplexIdField,
  // Null for a guest's star.
  userId: v.nullable(RandomIdField),
  enabledEvents: WatchEventsField,
  createdAt: InstantField,
  source: choice(['app', 'web'], asItIs),
});
