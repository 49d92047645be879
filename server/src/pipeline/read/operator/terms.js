// The `unitTypes` and `terms` of an operator's entry, under the names that `/terms` serves.
import * as v from 'valibot';
import { SPECIAL_GROUPS } from '#core';
import { sumKnown } from '../facts/cells.js';
import { datedPostingIn } from './schedule.js';
import {
  Area,
  Count,
  Day,
  DayCount,
  FilledText,
  Flag,
  Link,
  Month,
  Percent,
  Phone,
  Won,
  listOf,
  mapping,
  oneOrMore,
  orNull,
  readWith,
  reading,
  withDefaults,
} from './values.js';

const SHARES = ['downPercent', 'interimPercent', 'balancePercent'];

const addsUpTo = (percents, whole) => Math.abs(sumKnown(percents) - whole) < 0.01;

export const UnitType = v.pipe(
  mapping(
    { name: FilledText, areaM2: Area },
    {
      estate: orNull(FilledText),
      supplyAreaM2: orNull(Area),
      price: orNull(Won),
      deposit: orNull(Won),
      monthlyRent: orNull(Won),
      units: Count,
      generalUnits: orNull(Count),
      specialUnits: mapping({}, Object.fromEntries(SPECIAL_GROUPS.map((group) => [group, Count]))),
    },
  ),
  v.check(
    (type) => ['units', 'generalUnits', 'specialUnits'].some((field) => field in type),
    'needs units, or generalUnits and specialUnits',
  ),
  v.transform((type) => ({
    price: null,
    units: sumKnown([type.generalUnits, ...Object.values(type.specialUnits ?? {})]),
    ...type,
  })),
);

/** The months in `3년`, `6개월`, `1년 6개월` or `없음`. A bare number could be either unit. */
function monthsIn(text) {
  if (/^(없음|0)$/.test(text)) return 0;
  const [whole, years = 0, months = 0] =
    text.match(/^(?:(\d\d?) ?년)? ?(?:(\d{1,3}) ?개월)?$/) ?? [];
  return whole ? years * 12 + Number(months) : null;
}

const Months = reading('a period such as 3년, 6개월 or 없음', monthsIn);

/** A term that is written as short text, or as the mapping that is served. */
const shortOrFull = (short, full, defaults) =>
  withDefaults(
    v.lazy((value) => (typeof value === 'string' ? short : full)),
    { ...defaults, page: null },
  );

const into = (schema, toFields) => v.pipe(schema, v.transform(toFields));

const ResaleBan = shortOrFull(
  into(Months, (months) => ({ months })),
  v.pipe(
    mapping({}, { months: orNull(Count), untilRegistration: Flag, page: Count }),
    v.check(
      ({ months, untilRegistration }) => Number.isInteger(months) || untilRegistration === true,
      'needs months, or "untilRegistration: true"',
    ),
  ),
  { months: null, untilRegistration: false },
);

const ResidenceDuty = shortOrFull(
  into(Months, (months) => ({ years: months / 12 })),
  mapping({ years: Count }, { page: Count }),
);

const ContractPlace = shortOrFull(
  into(FilledText, (text) => ({ text })),
  mapping({ text: FilledText }, { page: Count }),
);

const Time = reading('a time such as 14:00', (text) =>
  /^([01]?\d|2[0-3]):[0-5]\d$/.test(text) ? text.padStart(5, '0') : null,
);

const ReserveDraw = shortOrFull(
  into(v.pipe(FilledText, readWith(datedPostingIn)), ({ day, time = null }) => ({
    day,
    entryBy: time,
  })),
  mapping({ day: Day }, { entryBy: orNull(Time), page: Count }),
  { entryBy: null },
);

const Paper = shortOrFull(
  into(FilledText, (name) => ({ name })),
  mapping(
    { name: FilledText },
    { group: orNull(FilledText), condition: orNull(FilledText), page: Count },
  ),
  { group: null, condition: null },
);

const DownPart = withDefaults(
  mapping({}, { percent: Percent, amount: Won, day: Day, daysAfterSigning: DayCount }),
  { percent: null, amount: null, day: null, daysAfterSigning: null },
);

const Payments = v.pipe(
  mapping(
    {},
    {
      ...Object.fromEntries(SHARES.map((share) => [share, Percent])),
      downParts: listOf(DownPart),
      interimDays: oneOrMore(Day),
      interimPercents: oneOrMore(Percent),
      balanceDay: orNull(Day),
      balanceDaysAfterSigning: orNull(DayCount),
      hasInterimLoan: orNull(Flag),
      page: Count,
    },
  ),
  v.check(
    (given) => {
      const percents = SHARES.flatMap((share) => given[share] ?? []);
      return percents.length === 0 || (percents.length === 3 && addsUpTo(percents, 100));
    },
    `give all of ${SHARES.join(', ')}, adding up to 100, or none of them`,
  ),
  v.check(
    ({ interimDays = [] }) => String(interimDays) === String(interimDays.toSorted()),
    'interimDays must be in order',
  ),
  v.check(
    ({ interimPercents = [], interimDays, interimPercent }) =>
      interimPercents.length === 0 ||
      (interimPercents.length === interimDays?.length && addsUpTo(interimPercents, interimPercent)),
    'interimPercents needs one value for each of interimDays, adding up to interimPercent',
  ),
  v.check(
    ({ downParts = [] }) => downParts.slice(0, -1).every((part) => part.percent || part.amount),
    'each of downParts but the last needs its percent or its amount',
  ),
);

export const Terms = mapping(
  {},
  {
    phone: orNull(Phone),
    website: orNull(Link),
    builder: orNull(FilledText),
    moveInMonth: orNull(Month),
    resaleBan: orNull(ResaleBan),
    residenceDuty: orNull(ResidenceDuty),
    contractPlace: orNull(ContractPlace),
    payments: orNull(Payments),
    reserveDraw: orNull(ReserveDraw),
    papers: listOf(Paper),
  },
);
