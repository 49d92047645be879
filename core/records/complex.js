import * as v from 'valibot';
import { ComplexIdField, CountField, DayField, InstantField, WebLinkField } from './fields.js';
import { RulesSchema } from './rules.js';
import { UNKNOWN, asItIs, choice } from './tolerant.js';

export const REGIONS =
  '서울 경기 인천 부산 대구 광주 대전 울산 세종 강원 충북 충남 전북 전남 경북 경남 제주'.split(' ');
export const NATIONWIDE = '전국';

export const HOUSING_TYPES = [
  'privateApt',
  'publicApt',
  'officetel',
  'urbanHousing',
  'privateRental',
  'publicRental',
  'happyHousing',
];
export const SPECIAL_CATEGORIES = ['newlywed', 'firstTime', 'multiChild', 'newborn'];
export const UNRANKED_STAGES = ['unranked', 'remaining', 'random'];
export const SUPPLY_TYPES = ['general', ...SPECIAL_CATEGORIES, ...UNRANKED_STAGES];

/** Whom a rental can be meant for. */
export const HOUSEHOLDS = ['newlywed', 'newborn', 'youth'];

/** The legal kind of offer. It decides who may apply, and what a missed contract costs. */
export const OFFERS = [
  'ranked', // a sale by special supply, 1st and 2nd priority
  'unranked', // 무순위
  'remaining', // 불법행위 재공급
  'random', // 임의공급
  'officetel', // with 도시형 and 생활형숙박시설
  'privateRental',
  'publicRental',
  'convertibleRental', // 분양전환 공공임대
];

/** A field that release 1.0's records lack. */
const added = (schema) => v.optional(v.nullable(schema), null);

export const ComplexSchema = v.object({
  id: ComplexIdField,
  name: v.pipe(v.string(), v.nonEmpty()),
  region: choice([...REGIONS, NATIONWIDE], asItIs),
  district: v.string(),
  housingType: choice(HOUSING_TYPES),
  // The issuer's name.
  operator: v.string(),
  announcementUrl: v.nullable(WebLinkField),
  salePriceMin: v.nullable(CountField),
  salePriceMax: v.nullable(CountField),
  units: v.nullable(CountField),
  updatedAt: InstantField,
  address: v.string(),
  noticeDate: v.nullable(DayField),
  offer: choice(OFFERS),
  supplyTypes: v.array(choice(SUPPLY_TYPES)),
  applySite: choice(['applyhome', 'lh', 'sh', 'gh', 'other'], () => 'other'),
  resultUrl: v.nullable(WebLinkField),
  // The lowest deposit and monthly rent, in won.
  rent: v.nullable(v.object({ deposit: v.nullable(CountField), monthly: v.nullable(CountField) })),
  rules: RulesSchema,
  status: choice(['listed', 'corrected', 'unlisted', 'cancelled']),
  // Ids that were published apart before they were found to be this same notice.
  aliases: v.array(ComplexIdField),
  sample: v.boolean(),
  // The exclusive areas of its smallest and largest unit types.
  areaMinM2: added(v.number()),
  areaMaxM2: added(v.number()),
  // Each size on offer in whole ㎡, as type names round it, with its lowest price or deposit.
  sizes: added(v.array(v.object({ areaM2: CountField, lowestPrice: v.nullable(CountField) }))),
  // The legal dong, such as 반포동 or 배방읍 세교리.
  dong: added(v.string()),
  // Those that a rental's title or groups name. Null for a sale.
  households: added(v.array(choice(HOUSEHOLDS))),
});

/** A kind or state of offer that this release does not know. It is listed, but never judged. */
export const isUnfamiliar = ({ housingType, offer, status }) =>
  housingType === UNKNOWN || offer === UNKNOWN || status === UNKNOWN;
