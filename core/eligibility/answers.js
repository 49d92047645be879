// Between a form's answers, which are text and choices, and the profile's values.
import { citiesIn } from '../regions/index.js';
import { kstDay, kstIso } from '../time/index.js';
import { parseTypedCount, parseTypedDay, parseTypedWon } from '../typed/index.js';
import { FIELD_NAMES, PROFILE_FIELDS, SMALLEST_PAYMENT, questionFields } from './questions.js';

const EARLIEST_DAY = '1900-01-01';
const PARSERS = { day: parseTypedDay, count: parseTypedCount, won: parseTypedWon };

const dayText = (day) => day.replaceAll('-', '.');
const wonText = (won) => (won && won % 10_000 === 0 ? `${won / 10_000}만` : String(won));
const PRINTERS = { day: dayText, count: String, won: wonText };

/** A profile's values, or some of them, as a form shows them. */
export function toAnswers(values) {
  const shown = (name) => (PRINTERS[PROFILE_FIELDS[name].kind] ?? ((same) => same))(values[name]);
  const given = FIELD_NAMES.filter((name) => (values?.[name] ?? null) !== null);
  return Object.fromEntries(given.map((name) => [name, shown(name)]));
}

function readField({ kind, least, most, isAfterBirth }, answer, earlier, today) {
  if (answer === null || String(answer).trim() === '') return { value: null };
  if (kind === 'city') {
    return { value: citiesIn(earlier.residenceRegion).includes(answer) ? answer : null };
  }
  if (!PARSERS[kind]) return { value: answer };
  const value = PARSERS[kind](answer);
  if (value === null || (kind === 'day' && value < EARLIEST_DAY)) return { error: kind };
  if (value > 0 && value < least) return { error: 'tooSmall' };
  if (kind !== 'day') return value > most ? { error: 'tooLarge' } : { value };
  if (value > today) return { error: 'future' };
  return isAfterBirth && value < (earlier.birthDate ?? '') ? { error: 'beforeBirth' } : { value };
}

const isAsked = ({ kind, isAsked: follows }, earlier) =>
  kind === 'city' ? citiesIn(earlier.residenceRegion).length > 0 : (follows?.(earlier) ?? true);

/** Answers that may be true together, but more often hide a slip. */
function doubtsAbout({ married, childrenCount, dependants, depositCount, depositTotal }) {
  const doubts = {};
  if (dependants !== null && dependants < childrenCount + Number(married)) {
    doubts.dependants = 'fewDependants';
  }
  if (depositTotal !== null && depositTotal < depositCount * SMALLEST_PAYMENT) {
    doubts.depositTotal = 'smallTotal';
  }
  return doubts;
}

/**
 * `{profile, errors, doubts, asked}`. `doubts` are for the user to confirm. `asked` names the fields that apply, given the other answers; the
 * rest are null in the profile, as are those left empty or in error.
 */
export function readAnswers(answers, now) {
  const profile = {};
  const errors = {};
  const asked = [];
  for (const [name, field] of Object.entries(PROFILE_FIELDS)) {
    profile[name] = null;
    if (!isAsked(field, profile)) continue;
    asked.push(name);
    const { value = null, error } = readField(field, answers[name] ?? null, profile, kstDay(now));
    profile[name] = value;
    if (error) errors[name] = error;
  }
  return {
    profile: { ...profile, updatedAt: kstIso(now) },
    errors,
    doubts: doubtsAbout(profile),
    asked,
  };
}

/** `change` with what it undoes: a city and a stay belong to their place, and go when that changes. */
export function withConsequences(answers, change) {
  const changes = (name) =>
    name in change && Boolean(answers[name]) && change[name] !== answers[name];
  return {
    ...(changes('residenceRegion') && { residenceCity: null, residenceSince: null }),
    ...(changes('residenceCity') && { residenceSince: null }),
    ...change,
  };
}

/** The fields of a question that apply to a profile, as `{answered, missing}` names. */
export function answeredFields(profile, question, now) {
  const { asked } = readAnswers(toAnswers(profile), now);
  const names = questionFields(question).filter((name) => asked.includes(name));
  const isGiven = (name) => (profile[name] ?? null) !== null;
  return { answered: names.filter(isGiven), missing: names.filter((name) => !isGiven(name)) };
}
