// The eight questions and the profile that they fill. The check and Document Import both use them.
import * as v from 'valibot';
import { MOST_DEPENDANTS } from '../points/index.js';
import { CountField, DayField, InstantField, REGIONS } from '../records/index.js';

const yes = (name) => (answers) => answers[name] === true;
const no = (name) => (answers) => answers[name] === false;

/** `isAsked` sees the answers above it. `most` is the largest number that is not a slip. */
export const PROFILE_FIELDS = {
  birthDate: { question: 'birth', kind: 'day' },
  residenceRegion: { question: 'residence', kind: 'region' },
  residenceCity: { question: 'residence', kind: 'city' },
  residenceSince: { question: 'residence', kind: 'day', isAfterBirth: true },
  isHouseholdHead: { question: 'head', kind: 'flag' },
  householdOwnsHome: { question: 'homes', kind: 'flag' },
  ownsSeveralHomes: { question: 'homes', kind: 'flag', isAsked: yes('householdOwnsHome') },
  everOwnedHome: { question: 'homes', kind: 'flag', isAsked: no('householdOwnsHome') },
  homelessSince: { question: 'homes', kind: 'day', isAsked: yes('everOwnedHome') },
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
  hasAccount: { question: 'account', kind: 'flag' },
  accountOpenedAt: { question: 'account', kind: 'day', isAsked: yes('hasAccount') },
  depositCount: { question: 'account', kind: 'count', isAsked: yes('hasAccount'), most: 999 },
  depositTotal: { question: 'account', kind: 'won', isAsked: yes('hasAccount'), most: 1e9 },
  hasWon: { question: 'win', kind: 'flag' },
  lastWinAt: { question: 'win', kind: 'day', isAsked: yes('hasWon') },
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
  count: CountField,
  won: CountField,
};

/** Null is an answer that was skipped, which is not the same as "no" or 0. */
export const ProfileSchema = v.object({
  ...Object.fromEntries(
    FIELD_NAMES.map((name) => [name, v.nullable(STORED_AS[PROFILE_FIELDS[name].kind])]),
  ),
  updatedAt: InstantField,
});
