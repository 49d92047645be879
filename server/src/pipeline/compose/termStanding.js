// How an entry's corrections of printed terms stand against an announcement that replaces theirs.
import { isDeepStrictEqual } from 'node:util';
import { followFiles } from './replacedFiles.js';

const withoutPage = (term) => {
  if (!term) return null;
  const { page, ...value } = term;
  return value;
};

const term = (field) => ({
  path: ['terms'],
  fields: [field],
  printedIn: ({ terms }) => ({ [field]: terms?.[field] }),
  comparable: withoutPage,
});

/** The fields of a plan that only make sense together go together. */
const payment = (...fields) => ({
  path: ['terms', 'payments'],
  fields,
  printedIn: ({ terms }) => terms?.payments ?? {},
});

const rule = (field, valueIn) => ({
  path: ['rules'],
  fields: [field],
  printedIn: (findings) => ({ [field]: valueIn(findings) }),
});

const CORRECTIONS = [
  ...['resaleBan', 'residenceDuty', 'contractPlace', 'reserveDraw'].map(term),
  payment('downPercent', 'interimPercent', 'balancePercent'),
  payment('downParts'),
  payment('interimDays', 'interimPercents'),
  payment('balanceDay', 'balanceDaysAfterSigning'),
  payment('hasInterimLoan'),
  rule('rewinYears', ({ rewin }) => rewin?.years),
  rule('residenceMonths', ({ residence }) => residence?.months),
].map((each) => ({ ...each, name: [...each.path, each.fields[0]].join('.') }));

/** These divide the percentages, and no longer add up once those have changed. */
const PARTS_OF = { downPercent: ['downParts', 'interimPercents'] };

const isStated = (value) => value !== null && value.length !== 0;

const valuesIn = (holder, { fields, comparable = (value) => value }) =>
  Object.fromEntries(
    fields.flatMap((field) =>
      field in holder ? [[field, comparable(holder[field]) ?? null]] : [],
    ),
  );

const contradicts = (given, { before, now }) =>
  Object.values(now).some(isStated) &&
  !isDeepStrictEqual(before, now) &&
  !isDeepStrictEqual({ ...now, ...given }, now);

/** `[name, standing]` for each printed term that the entry corrects. `earlier(name, given)` is its last one. */
export const judgeTerms = (entry, earlier, files) =>
  CORRECTIONS.flatMap((correction) => {
    const { name, path, printedIn } = correction;
    const given = valuesIn(path.reduce((holder, key) => holder?.[key], entry) ?? {}, correction);
    if (Object.keys(given).length === 0) return [];
    const before = earlier(name, given);
    const { printed, replacements } = followFiles(files, before?.printed, (findings) =>
      valuesIn(printedIn(findings), correction),
    );
    const isOvertaken = before?.isOvertaken || replacements.some((it) => contradicts(given, it));
    return [[name, { given, printed, isOvertaken }]];
  });

const without = (holder, [key, ...path], fields) =>
  key
    ? { ...holder, [key]: without(holder[key], path, fields) }
    : Object.fromEntries(Object.entries(holder).filter(([field]) => !fields.includes(field)));

const overtakenIn = (standing) => CORRECTIONS.filter(({ name }) => standing[name]?.isOvertaken);

/** The entry less the corrections that its `standing` says are overtaken. */
export function withoutOvertakenTerms(entry, standing) {
  const rest = overtakenIn(standing).reduce(
    (left, { path, fields }) => without(left, path, [...fields, ...(PARTS_OF[fields[0]] ?? [])]),
    entry,
  );
  // With nothing left to lay over them, the printed payments keep their page.
  const isEmptied = rest.terms?.payments && Object.keys(rest.terms.payments).length === 0;
  return isEmptied ? without(rest, ['terms'], ['payments']) : rest;
}

export const describeTerms = (standing) =>
  overtakenIn(standing).map(
    ({ name, path }) =>
      `${path.join('.')}.${Object.keys(standing[name].given).join(', ')} is no longer used: the issuer's announcement has since changed it`,
  );
