// The eight questions and the profile that they fill. The check and Document Import both use them.
import * as v from 'valibot';
import { MOST_DEPENDANTS } from '../points/index.js';
import { CountField, DayField, InstantField, REGIONS } from '../records/index.js';

const yes = (name) => (answers) => answers[name] === true;
const no = (name) => (answers) => answers[name] === false;

/** An account takes no payment under 2만 원. */
export const SMALLEST_PAYMENT = 20_000;

/** Siblings and housemates do not count, so with only them one lives `alone`. */
export const LIVES_WITH = ['alone', 'parent', 'adultChild'];

/** `isAsked` sees the answers above it. Beyond `least` and `most`, a number other than 0 is a slip. */
export const PROFILE_FIELDS = {
  birthDate: { question: 'birth', kind: 'day' },
  residenceRegion: { question: 'residence', kind: 'region' },
  residenceCity: { question: 'residence', kind: 'city' },
  residenceSince: { question: 'residence', kind: 'day', isAfterBirth: true },
  isHouseholdHead: { question: 'head', kind: 'flag' },
  householdOwnsHome: { question: 'homes', kind: 'flag' },
  ownsSeveralHomes: { question: 'homes', kind: 'flag', isAsked: yes('householdOwnsHome') },
  everOwnedHome: { question: 'homes', kind: 'flag', isAsked: no('householdOwnsHome') },
  homelessSince: {
    question: 'homes',
    kind: 'day',
    isAsked: yes('everOwnedHome'),
    isAfterBirth: true,
  },
  married: { question: 'marriage', kind: 'flag' },
  marriedAt: { question: 'marriage', kind: 'day', isAsked: yes('married'), isAfterBirth: true },
  dependants: { question: 'family', kind: 'count', most: MOST_DEPENDANTS },
  childrenCount: { question: 'family', kind: 'count', most: MOST_DEPENDANTS },
  youngestBornAt: {
    question: 'family',
    kind: 'day',
    isAsked: ({ childrenCount }) => childrenCount > 0,
    isAfterBirth: true,
  },
  isExpecting: { question: 'family', kind: 'flag' },
  livesWith: {
    question: 'family',
    kind: 'company',
    isAsked: ({ married, childrenCount }) => !married && !childrenCount,
  },
  hasAccount: { question: 'account', kind: 'flag' },
  accountOpenedAt: {
    question: 'account',
    kind: 'day',
    isAsked: yes('hasAccount'),
    isAfterBirth: true,
  },
  depositCount: { question: 'account', kind: 'count', isAsked: yes('hasAccount'), most: 999 },
  depositTotal: {
    question: 'account',
    kind: 'won',
    isAsked: yes('hasAccount'),
    least: SMALLEST_PAYMENT,
    most: 1e9,
  },
  hasWon: { question: 'win', kind: 'flag' },
  lastWinAt: { question: 'win', kind: 'day', isAsked: yes('hasWon'), isAfterBirth: true },
};

export const FIELD_NAMES = Object.keys(PROFILE_FIELDS);
export const QUESTIONS = [...new Set(FIELD_NAMES.map((name) => PROFILE_FIELDS[name].question))];

export const questionFields = (question) =>
  FIELD_NAMES.filter((name) => PROFILE_FIELDS[name].question === question);

const STORED_AS = {
  day: DayField,
  region: v.picklist(REGIONS),
  city: v.string(),
  flag: v.boolean(),
  company: v.picklist(LIVES_WITH),
  count: CountField,
  won: CountField,
};

/** Null is an answer that was skipped, which is not the same as "no" or 0. */
export const ProfileSchema = v.object({
  ...Object.fromEntries(
    FIELD_NAMES.map((name) => [name, v.nullable(STORED_AS[PROFILE_FIELDS[name].kind])]),
  ),
  // 1.0 did not ask it.
  livesWith: v.nullish(STORED_AS.company, null),
  updatedAt: InstantField,
});
