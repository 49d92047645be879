// The reply schemas of release 1.0, which refuses a whole reply over one value that it does not know.
// It is installed on phones, so never edit this file to make a test pass: mend the server instead.
import * as v from 'valibot';

const matching = (pattern, expected) =>
  v.pipe(v.string(), v.regex(pattern, `Expected ${expected}`));
const DAY = String.raw`\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])`;

const DayField = matching(new RegExp(`^${DAY}$`), 'a date such as 2027-01-06');
const TimeField = matching(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'a time such as 09:30');
const InstantField = matching(
  new RegExp(String.raw`^${DAY}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\+09:00$`),
  'a KST instant such as 2027-01-06T09:00:00+09:00',
);
const WebLinkField = matching(/^https?:\/\/\S+$/, 'an http or https link');
const ComplexIdField = matching(
  /^[a-z]+-[A-Za-z0-9-]{1,80}$/,
  'a complex id such as applyhome-2025000527',
);
const WholeField = v.pipe(v.number(), v.integer());
const CountField = v.pipe(WholeField, v.minValue(0));

const REGIONS =
  '서울 경기 인천 부산 대구 광주 대전 울산 세종 강원 충북 충남 전북 전남 경북 경남 제주'.split(' ');
const NATIONWIDE = '전국';

const HOUSING_TYPES = [
  'privateApt',
  'publicApt',
  'officetel',
  'urbanHousing',
  'privateRental',
  'publicRental',
  'happyHousing',
];
const SPECIAL_CATEGORIES = ['newlywed', 'firstTime', 'multiChild', 'newborn'];
const UNRANKED_STAGES = ['unranked', 'remaining', 'random'];
const SUPPLY_TYPES = ['general', ...SPECIAL_CATEGORIES, ...UNRANKED_STAGES];
const OFFERS = [
  'ranked',
  'unranked',
  'remaining',
  'random',
  'officetel',
  'privateRental',
  'publicRental',
  'convertibleRental',
];

const Flag = v.nullable(v.boolean());

const RulesSchema = v.object({
  national: Flag,
  speculationZone: Flag,
  adjustmentZone: Flag,
  priceCapped: Flag,
  areaClass: v.nullable(v.picklist(['regulated', 'capital', 'other'])),
  accountMonths: v.nullable(CountField),
  accountPayments: v.nullable(CountField),
  deposits: v.nullable(
    v.object({ seoulBusan: CountField, metropolitan: CountField, elsewhere: CountField }),
  ),
  floorAreas: v.array(v.number()),
  residenceMonths: v.nullable(CountField),
  residencePage: v.nullable(CountField),
  rewinYears: v.nullable(CountField),
  rewinPage: v.nullable(CountField),
});

const ComplexSchema = v.object({
  id: ComplexIdField,
  name: v.pipe(v.string(), v.nonEmpty()),
  region: v.picklist([...REGIONS, NATIONWIDE]),
  district: v.string(),
  housingType: v.picklist(HOUSING_TYPES),
  operator: v.string(),
  announcementUrl: v.nullable(WebLinkField),
  salePriceMin: v.nullable(CountField),
  salePriceMax: v.nullable(CountField),
  units: v.nullable(CountField),
  updatedAt: InstantField,
  address: v.string(),
  noticeDate: v.nullable(DayField),
  offer: v.picklist(OFFERS),
  supplyTypes: v.array(v.picklist(SUPPLY_TYPES)),
  applySite: v.picklist(['applyhome', 'lh', 'sh', 'gh', 'other']),
  resultUrl: v.nullable(WebLinkField),
  rent: v.nullable(v.object({ deposit: v.nullable(CountField), monthly: v.nullable(CountField) })),
  rules: RulesSchema,
  status: v.picklist(['listed', 'corrected', 'unlisted', 'cancelled']),
  aliases: v.array(ComplexIdField),
  sample: v.boolean(),
});

const APPLICATION_STAGES = ['special', 'priority1', 'priority2', ...UNRANKED_STAGES];
const STAGES = [...APPLICATION_STAGES, 'winnerAnnounce', 'documents', 'contract'];
const Hours = v.picklist(['standard', 'stated', 'assumed']);

const ScheduleItemSchema = v.object({
  id: v.string(),
  complexId: ComplexIdField,
  stage: v.picklist(STAGES),
  supplyCategory: v.picklist(['general', ...SPECIAL_CATEGORIES, 'none']),
  startAt: InstantField,
  endAt: InstantField,
  dailyWindowStart: v.nullable(TimeField),
  dailyWindowEnd: v.nullable(TimeField),
  smsAt: v.nullable(InstantField),
  slots: v.array(v.object({ start: InstantField, end: InstantField })),
  hours: Hours,
  audience: v.nullable(v.string()),
  channel: v.nullable(v.picklist(['online', 'inPerson'])),
  page: v.nullable(CountField),
  shortlistAt: v.nullable(InstantField),
  shortlistHours: v.nullable(Hours),
  documentsExpected: v.boolean(),
});

const SUMMARY_CATEGORIES = ['incomeAssets', 'rent', 'specialEligibility', 'documents'];
const Page = v.nullable(CountField);

const SummarySchema = v.object({
  complexId: ComplexIdField,
  category: v.picklist(SUMMARY_CATEGORIES),
  items: v.array(v.object({ label: v.string(), value: v.string(), page: Page })),
  docStart: v.nullable(DayField),
  docEnd: v.nullable(DayField),
});

const ScoreTableSchema = v.object({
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

const BenchmarkSchema = v.object({
  complexId: ComplexIdField,
  compareName: v.string(),
  dealPrice: CountField,
  dealDate: DayField,
  areaM2: v.number(),
  floor: v.nullable(WholeField),
  presale: v.boolean(),
  source: v.string(),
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

const PastResultSchema = v.object({
  complexId: v.nullable(ComplexIdField),
  region: v.nullable(v.picklist(REGIONS)),
  year: CountField,
  cutoffPoints: v.nullable(v.number()),
  competitionRate: v.nullable(v.number()),
  supplyType: v.string(),
  scope: v.picklist(['own', 'earlier', 'district', 'region']),
  label: v.string(),
  noticeDate: v.optional(v.nullable(DayField)),
  audience: v.optional(v.nullable(v.picklist(['local', 'gyeonggi', 'other']))),
  shortfall: v.optional(v.nullable(CountField)),
  noticeCount: v.optional(CountField),
});

export const REPLY_SCHEMAS = {
  '/complexes': v.array(ComplexSchema),
  '/schedule': v.array(ScheduleItemSchema),
  '/benchmarks': v.array(BenchmarkSchema),
  '/past-results': v.array(PastResultSchema),
  '/summaries': v.array(SummarySchema),
  '/score-tables': v.array(ScoreTableSchema),
};
