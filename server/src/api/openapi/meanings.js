// What the schemas cannot say. It is kept out of core's records, which every app downloads.

export const INTRODUCTION = [
  'Instants are ISO 8601 with `+09:00`, days are dates in Korea Standard Time, clock times are ' +
    '`HH:mm`, and money is whole won. Null means that no source says.',
  'Any origin may call. Replies are compressed with brotli or gzip on request. A refusal is ' +
    '`{error, message}`, and where waiting helps, `Retry-After` gives the seconds. Any address ' +
    'may also answer 403 `forbidden`, 404 `not_found` or 500 `internal_error`.',
  'A later server may add fields and routes, so ignore what you do not know. A client may send its ' +
    'version as `X-App-Version`. One that sends none is never refused as too old.',
].join('\n\n');

export const REFUSAL_MEANINGS = {
  app_too_old: 'X-App-Version is older than the operator allows',
  body_too_large: 'The body is over 1 KB for sign-in, or over 256 KB for a list',
  busy: 'Too many requests for calendar files, or for ended years, are waiting',
  code_not_sent: 'The SMS hook failed. The new code and the earlier one both work',
  complex_not_found: 'None of the ids is known. An empty file would wipe a subscribed calendar',
  database_unavailable:
    'The database cannot be reached. Content needs it only for old complexes and unknown ids. ' +
    'A write may or may not have been saved',
  disk_full: 'The server has no room to save',
  if_match_required: 'The request has no If-Match',
  invalid_request: 'A parameter, a header or the body is malformed. The message names it',
  list_changed: 'If-Match is not the list’s present ETag. Read the list again, and redo the change',
  not_ready: 'The first import has not published anything yet',
  not_signed_in: 'The token is missing, expired or signed out, or its account was deleted',
  sign_in_unavailable: 'The server has real data and no SMS hook',
  too_many_codes: 'This number, this address or everyone together has asked for too many codes',
  too_many_events: 'The file would hold over 3,000 events',
  too_many_requests: 'This address has used up its requests for the minute',
  too_many_tries: 'This number or this address has tried too many codes',
  unsupported_media_type: 'The body is not JSON',
  wrong_code: 'The code is wrong, used or expired',
};

const page = 'The announcement’s page, counted in sheets of the PDF. Null for another source';
const estimate = {
  salePrice: 'The midpoint of the prices of this size’s unit types',
  medianPrice: 'The median of the comparable deals. Null with fewer than three',
  estimatedGain: 'The sale price minus the median, so a negative figure means a cheaper sale',
  scope: 'The nearest place that has three comparable deals',
  presale: 'True for the sale of a presale right (분양권 or 입주권)',
};

const WatchItem = {
  enabledEvents: 'The star’s switches that are on. `contractStart` covers documents and payments',
  source: 'Where the star was made',
  userId: 'Set by the server',
};

/** For each route, by a field's name at any depth of the reply. */
export const FIELD_MEANINGS = {
  'GET /complexes': {
    id: 'Kept for life. The part before the first dash names its source in X-Sources',
    aliases: 'The ids of its corrections and of its copies in other feeds',
    operator: 'The issuer, who offers the homes',
    offer:
      'The legal kind of offer. `unranked` is 무순위, `remaining` is 재공급, `random` is 임의공급, ' +
      'and `convertibleRental` is 분양전환 공공임대',
    rules: 'The facts that decide eligibility and the cost of a missed contract',
    national: '국민주택',
    speculationZone: '투기과열지구',
    adjustmentZone: '조정대상지역',
    priceCapped: '분양가상한제',
    deposits: 'What the account must hold for the smallest home, by where the applicant lives',
    smallestAreas: 'For each supply, the smallest exclusive area that has units in it',
    rewinYears: 'The printed years of 재당첨 제한, where 0 is 없음',
    rent: 'The lowest deposit and monthly rent',
    areaMinM2: 'The smallest exclusive area',
    areaMaxM2: 'The largest exclusive area',
    sizes: 'Each exclusive area on offer, rounded down, with its lowest price or deposit',
    households: 'Those that a rental’s title or groups name. Null for a sale',
    updatedAt: 'When an import last changed it',
    status:
      '`corrected`: a correction exists, but its dates are not known yet. `unlisted`: its source ' +
      'no longer lists it. Both keep their schedule. A `cancelled` complex has no schedule items',
    sample: 'True for invented data',
  },
  'GET /schedule': {
    id: 'Holds no date, so it survives a correction',
    endAt: 'Exclusive. An end at midnight belongs to the day that it ends',
    dailyWindowStart: 'Each day’s opening. Null for a window that stays open overnight',
    dailyWindowEnd: 'Each day’s closing. Null for a window that stays open overnight',
    slots: 'Each open stretch of documents, of a contract, or of a window with closed days',
    hours:
      '`standard` hours are 청약홈’s, and `stated` ones come from a source. Nobody published ' +
      '`assumed` hours, so never show them as a fact',
    audience: '`local` (해당지역), `gyeonggi`, `other`, or the issuer’s own name for a group',
    smsAt: 'When winners get their text message',
    shortlistAt:
      'When those who must send documents are named. It is on another stage’s item while the ' +
      'documents have no dates',
    documentsExpected: 'On a winner item: documents will be due, on dates that are not known yet',
    page,
  },
  'GET /benchmarks': estimate,
  'GET /price-comparisons': {
    ...estimate,
    reason:
      'Why there is no estimate. The first four are sales of part of a home or of its gain. ' +
      '`unread` means that the deals source has failed or has not run',
    sizes: 'The size with the most units comes first',
    newer: 'The same against homes up to ten years old, where some of the deals are older',
    deals:
      'Nearest first. Of over 150, the nearest five and an even spread by price are listed, while ' +
      'the count and the median are of them all',
  },
  'GET /past-results': {
    scope:
      '`own` and `earlier` are lines of this notice and of up to three earlier ones of the same ' +
      'name. `district` and `region` pool up to three years of similar offers, and repeat for ' +
      'each complex in the reply',
    label: 'The unit type, or the area’s name',
    competitionRate: 'Applicants over units. For an area, of the first general round',
    cutoffPoints: 'The lowest winning points. For an area, the median among the types that filled',
    shortfall: 'The units that were left over, given in place of a rate',
    groups: 'On a `special` line. Groups that are filled by nomination have no rate',
  },
  'GET /summaries': { value: 'Quoted from the announcement, and never reworded', page },
  'GET /score-tables': {
    lottery: 'True where tenants are picked by lot. The table then has no criteria',
    onlyFor: 'The printed ranks or groups that alone may claim these points',
    page,
  },
  'GET /terms': {
    areaM2: 'The exclusive area',
    price: '청약홈 gives the type’s highest price, and LH its average',
    specialUnits: 'By special group. `unspecified` is what a feed gives only as a total',
    resaleBan: '전매제한, where 0 months is 없음',
    residenceDuty: '거주의무, where 0 years is 없음',
    downParts:
      'The parts of a split 계약금. One with no `percent` or `amount` is the rest, and one with ' +
      'no `day` or `daysAfterSigning` is due on signing',
    interimPercents: 'One for each of `interimDays`, or empty where they are equal',
    balanceDay: 'With neither this nor `balanceDaysAfterSigning`, the balance is due at move-in',
    entryBy: 'When reserves must be inside',
    group: 'The printed kind of supply, or null for everyone',
    condition: 'Null where the whole group must hand the paper in',
    page,
  },
  'POST /auth/code': { isOnConsole: 'True on a sample server that prints the code in its log' },
  'GET /watch': WatchItem,
  'PUT /watch': WatchItem,
  'GET /health': {
    database:
      '`unreachable`: it does not answer. `disk_full`: the embedded database has under 32 MB ' +
      'free. `failing`: it answers, but the content cannot be read',
    ok: 'Whether the last read succeeded. `aptcal status` gives the reason',
  },
};
