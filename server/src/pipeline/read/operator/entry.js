// One entry of an operator's file, read into the layer that composeComplex takes.
import * as v from 'valibot';
import {
  ComplexIdField,
  ComplexSchema,
  HOUSEHOLDS,
  HOUSING_TYPES,
  OFFERS,
  SUMMARY_CATEGORIES,
  SUPPLY_TYPES,
  addDays,
} from '#core';
import { locatePlace } from '../facts/cells.js';
import { siteOfLink, siteOfIssuer } from '../facts/issuers.js';
import { scheduleSchema } from './schedule.js';
import { Terms, UnitType } from './terms.js';
import {
  Count,
  Day,
  FilledText,
  Flag,
  Link,
  Points,
  Region,
  Text,
  Won,
  listOf,
  mapping,
  oneOf,
  oneOrMore,
  orNull,
  withDefaults,
} from './values.js';

const NEEDED_TO_ADD = ['name', 'region', 'housingType'];
// A date with no year takes the nearest one. Seen from here, that is in the year after the notice.
const HALF_YEAR_DAYS = 180;
const USUAL_OFFERS = {
  privateApt: 'ranked',
  publicApt: 'ranked',
  officetel: 'officetel',
  urbanHousing: 'officetel',
  privateRental: 'privateRental',
  publicRental: 'publicRental',
  happyHousing: 'publicRental',
};

/** Whether the id is of a complex that an entry adds, and that no feed describes. */
export const isManualId = (id) => id.startsWith('manual-');

const FIELDS = {
  name: FilledText,
  region: Region,
  district: Text,
  dong: orNull(FilledText),
  address: Text,
  housingType: oneOf(HOUSING_TYPES),
  offer: oneOf(OFFERS),
  supplyTypes: oneOrMore(oneOf(SUPPLY_TYPES)),
  households: oneOrMore(oneOf(HOUSEHOLDS)),
  operator: Text,
  applySite: oneOf(ComplexSchema.entries.applySite.options),
  announcementUrl: orNull(Link),
  resultUrl: orNull(Link),
  noticeDate: orNull(Day),
  units: orNull(Count),
  salePriceMin: orNull(Won),
  salePriceMax: orNull(Won),
  rent: orNull(
    withDefaults(mapping({}, { deposit: orNull(Won), monthly: orNull(Won) }), {
      deposit: null,
      monthly: null,
    }),
  ),
  unitTypes: listOf(UnitType),
  status: oneOf(ComplexSchema.entries.status.options),
};

const Rules = mapping(
  {},
  {
    national: orNull(Flag),
    speculationZone: orNull(Flag),
    adjustmentZone: orNull(Flag),
    priceCapped: orNull(Flag),
    underPublicHousingAct: orNull(Flag),
    residenceMonths: orNull(Count),
    rewinYears: orNull(Count),
  },
);

const SummaryItems = listOf(
  withDefaults(mapping({ label: FilledText, value: FilledText }, { page: Count }), { page: null }),
);
const Summaries = v.pipe(
  mapping({}, Object.fromEntries(SUMMARY_CATEGORIES.map((category) => [category, SummaryItems]))),
  v.transform((tabs) => Object.entries(tabs).map(([category, items]) => ({ category, items }))),
);

const OnlyFor = orNull(oneOrMore(FilledText));
const Options = v.pipe(
  listOf(mapping({ label: FilledText, points: Points }, { onlyFor: OnlyFor })),
  v.nonEmpty('is empty'),
);
const ScoreTable = v.pipe(
  mapping(
    { title: FilledText },
    {
      lottery: Flag,
      page: Count,
      criteria: listOf(mapping({ label: FilledText, options: Options }, { onlyFor: OnlyFor })),
    },
  ),
  v.transform(({ title, lottery = false, page = null, criteria = [] }) => ({
    title,
    lottery,
    page,
    criteria: criteria.map((criterion, index) => ({ key: `c${index + 1}`, ...criterion })),
  })),
  v.check(
    ({ lottery, criteria }) => lottery === (criteria.length === 0),
    'needs either criteria or "lottery: true"',
  ),
);

const entrySchema = (nearDay) =>
  mapping(
    {
      id: v.pipe(
        Text,
        ComplexIdField,
        v.regex(
          /^(manual|applyhome|lh|myhome)-/,
          'must start with manual-, applyhome-, lh- or myhome-',
        ),
      ),
    },
    {
      ...FIELDS,
      schedule: scheduleSchema(nearDay),
      rules: Rules,
      terms: Terms,
      summaries: Summaries,
      scoreTables: listOf(ScoreTable),
      usePdf: Flag,
      withdrawn: Flag,
    },
  );

/** What follows from the other fields of a complex that no feed describes. */
function impliedFields({
  address = '',
  region,
  housingType,
  operator: issuer = '',
  announcementUrl,
}) {
  const site = URL.canParse(announcementUrl) ? siteOfLink(announcementUrl) : null;
  return {
    district: locatePlace(address, region).district,
    offer: USUAL_OFFERS[housingType],
    applySite: site ?? siteOfIssuer(issuer) ?? 'other',
  };
}

/** `{id, entry}`, with a null entry for one that is withdrawn, or else `{mistakes}`. */
export function readEntry(written) {
  const noticeDate = v.safeParse(Day, written?.noticeDate);
  const schema = entrySchema(
    noticeDate.success ? addDays(noticeDate.output, HALF_YEAR_DAYS) : undefined,
  );
  const { output, issues } = v.safeParse(schema, written, { abortPipeEarly: true });
  if (issues) {
    return {
      mistakes: issues.map((issue) => ({
        field: v.getDotPath(issue) ?? 'entry',
        message: issue.message,
      })),
    };
  }
  const { id, withdrawn, schedule, rules, terms, summaries, scoreTables, usePdf, ...given } =
    output;
  if (withdrawn) return { id, entry: null };

  const missing = isManualId(id) ? NEEDED_TO_ADD.filter((field) => !(field in given)) : [];
  if (missing.length > 0) {
    return { mistakes: missing.map((field) => ({ field, message: 'is needed to add a complex' })) };
  }
  const fields = isManualId(id) ? { ...impliedFields(given), ...given } : given;
  return { id, entry: { fields, stages: schedule, rules, terms, summaries, scoreTables, usePdf } };
}
