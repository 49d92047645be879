// What each route is for, and what it answers. What it takes is read from the route itself.
import {
  BenchmarkSchema,
  ComplexSchema,
  CountField,
  InstantField,
  PastResultSchema,
  PriceComparisonSchema,
  ScheduleItemSchema,
  ScoreTableSchema,
  SummarySchema,
  TermsSchema,
  WatchItemSchema,
} from '#core';
import * as v from 'valibot';

const ETag = 'Send it as If-None-Match to get a 304 while nothing has changed';

const PUBLIC_REFUSALS = {
  400: ['invalid_request'],
  429: ['too_many_requests'],
  503: ['not_ready', 'database_unavailable', 'busy'],
};
const ACCOUNT_REFUSALS = { 426: ['app_too_old'], 503: ['database_unavailable', 'disk_full'] };

/** A reply, and the 304 that may stand for it. */
const conditional = (reply) => ({
  200: reply,
  304: { description: 'Unchanged', headers: reply.headers },
});

const content = (summary, Record) => ({
  tags: ['content'],
  summary,
  description:
    '`complexId=a,b` chooses up to 300 complexes whatever their dates. An alias gives its complex, ' +
    'and an unknown id is left out. `from` and `to` choose those with a day in that range, both ' +
    'ends included. With neither, you get all but those that ended over 60 days ago. A chosen ' +
    'complex comes with all of its records, even those outside the range.',
  replies: conditional({
    description: 'All the records of the chosen complexes, in the order of their ids',
    body: v.array(Record),
    headers: {
      ETag,
      'X-Sources':
        'JSON: `{readAt, isStale, hasFailed}` for each of applyhome, lh, myhome, manual and deals. ' +
        '`readAt` is when the source was last read whole, or null. It is stale after six hours or ' +
        'two import intervals, whichever is longer, or if it has only ever failed',
    },
  }),
  refusals: { ...PUBLIC_REFUSALS, 426: ['app_too_old'] },
});

const signingIn = (summary, reply, refusals) => ({
  tags: ['accounts'],
  summary,
  replies: { 200: reply },
  refusals: {
    ...ACCOUNT_REFUSALS,
    413: ['body_too_large'],
    415: ['unsupported_media_type'],
    503: [...ACCOUNT_REFUSALS[503], 'sign_in_unavailable'],
    ...refusals,
  },
});

const signedIn = (summary, replies, refusals) => ({
  tags: ['accounts'],
  summary,
  security: [{ token: [] }],
  replies,
  refusals: { ...ACCOUNT_REFUSALS, 401: ['not_signed_in'], ...refusals },
});

const WATCH_LIST = {
  description: 'The account’s stars',
  body: v.array(WatchItemSchema),
  headers: {
    ETag: 'Send it as If-Match to write, or as If-None-Match to read only what has changed',
    'X-Outbox-Applied':
      'The highest X-Outbox-Number saved for this X-Device-Id, or 0. Drop your changes up to it, ' +
      'and number the next ones on from it, so that a lost reply never repeats a change',
    'X-Renewed-Token':
      'A token to use from now on. Sent once the present one is a day old, which still works',
    'X-Restore-Mark':
      'Changes when the server is restored from a backup. Add back the stars that the list has lost',
  },
};

const Health = v.object({
  status: v.literal('ok'),
  database: v.picklist(['ok', 'unreachable', 'disk_full', 'failing']),
  sample: v.boolean(),
  complexes: CountField,
  sources: v.array(
    v.object({
      name: v.string(),
      ok: v.boolean(),
      lastAttemptAt: InstantField,
      lastSuccessAt: v.nullable(InstantField),
      rows: CountField,
    }),
  ),
});

export const OPERATIONS = {
  'GET /complexes': content('Complexes', ComplexSchema),
  'GET /schedule': content('Each stage’s interval', ScheduleItemSchema),
  'GET /benchmarks': content('Nearby prices', BenchmarkSchema),
  'GET /past-results': content('Past competition rates and cut-offs', PastResultSchema),
  'GET /summaries': content('Summaries of the announcement', SummarySchema),
  'GET /score-tables': content('Rental score tables', ScoreTableSchema),
  'GET /terms': content('Unit types, contacts, payments and restrictions', TermsSchema),
  'GET /price-comparisons': content('Each size against its own deals', PriceComparisonSchema),
  'GET /calendar.ics': {
    tags: ['content'],
    summary: 'A calendar to import or subscribe to',
    description:
      'Give either `complexId` or filters. Ids give every stage, with the alarms of a new star. ' +
      'Filters give the application windows of the matching complexes that have not ended, with ' +
      'one alarm for each complex. An event keeps its UID when its date is corrected, and a ' +
      'cancelled one stays as STATUS:CANCELLED.',
    replies: conditional({
      description: 'iCalendar',
      type: 'text/calendar',
      body: v.string(),
      headers: { ETag },
    }),
    refusals: {
      ...PUBLIC_REFUSALS,
      400: ['invalid_request', 'too_many_events'],
      404: ['complex_not_found'],
    },
  },

  'POST /auth/code': signingIn(
    'Send a sign-in code to a Korean mobile number',
    {
      description:
        'The code was sent. It works once, for five minutes. A number may ask for one a minute, ' +
        'five an hour and ten a day',
      body: v.object({ resendAfterSeconds: CountField, isOnConsole: v.boolean() }),
    },
    { 400: ['invalid_request'], 429: ['too_many_codes'], 502: ['code_not_sent'] },
  ),
  'POST /auth/verify': signingIn(
    'Exchange a code for a token. The first sign-in makes the account',
    {
      description: 'Signed in. The token is opaque, and lasts 180 days',
      body: v.object({ token: v.string(), userId: v.string() }),
    },
    { 400: ['invalid_request', 'wrong_code'], 429: ['too_many_tries'] },
  ),
  'POST /auth/sign-out': signedIn('End this device’s tokens, and no others', {
    204: { description: 'Signed out. A 401 also means that the token is dead' },
  }),
  'GET /watch': signedIn('Read the stars', conditional(WATCH_LIST), { 400: ['invalid_request'] }),
  'PUT /watch': signedIn(
    'Replace the stars, if they are still those that If-Match names',
    {
      200: WATCH_LIST,
      204: {
        description: 'Saved exactly as sent, and the request said Prefer: return=minimal',
        headers: { ...WATCH_LIST.headers, 'Preference-Applied': 'return=minimal' },
      },
    },
    {
      400: ['invalid_request'],
      412: ['list_changed'],
      413: ['body_too_large'],
      415: ['unsupported_media_type'],
      428: ['if_match_required'],
    },
  ),
  'DELETE /account': signedIn('Delete the account with its stars, and end all its tokens', {
    204: { description: 'Deleted' },
  }),

  'GET /health': {
    tags: ['server'],
    summary: 'Whether content can be served, and the state of the database and of each source',
    replies: {
      200: {
        description: 'Content can be served, even if a source or the database is failing',
        body: Health,
      },
    },
    refusals: { 503: ['not_ready'] },
  },
  'GET /openapi.json': {
    tags: ['server'],
    summary: 'This description',
    replies: conditional({
      description: 'OpenAPI 3.1',
      body: v.looseObject({}),
      headers: { ETag },
    }),
  },
};
