import { withConsequences } from '../eligibility/index.js';
import { readAbstract } from './abstract.js';
import { readHousehold } from './household.js';
import { toLines } from './lines.js';
import { readRank } from './rank.js';

export const CERTIFICATE_LIMITS = {
  bytes: 10 * 1024 * 1024,
  pages: 20,
  pieces: 30_000,
  ms: 15_000,
};

/** A title stands in this top share of the first page. */
const TITLE_AREA = 0.3;
const LONGEST_TITLE = 45;
/** A picture of a page may still carry a browser's header and footer as text. */
const FEWEST_HANGUL = 20;
const RANK_TITLE = /(순위|가입|순위\(가입\)|가입\(순위\))(확인서|증명서)(\(.*\)|\[.*\])?$/;

const READERS = { abstract: readAbstract, household: readHousehold, rank: readRank };

/** By its title, since an announcement names all three in its running text. */
function detectKind(firstPage) {
  const top = firstPage.filter((line) => line.top <= TITLE_AREA).map(({ squeezed }) => squeezed);
  const isTitled = (name) =>
    top.some((text) =>
      new RegExp(`^(주민등록표)?\\(${name}\\)|^주민등록표${name}$|이${name}은`).test(text),
    );
  if (top.some((text) => text.includes('주민등록표'))) {
    if (isTitled('초본')) return 'abstract';
    if (isTitled('등본')) return 'household';
  }
  return top.some((text) => text.length <= LONGEST_TITLE && RANK_TITLE.test(text)) ? 'rank' : null;
}

const given = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value != null));

/**
 * Reads pages of `{height, pieces: [{text, x, y, width, height}]}`, with y running down. It gives
 * `{failure}` (`picture`, `otherDocument` or `noFields`), or `{kind, values, people, applicant,
 * caveats}`. `values` are profile fields. A 등본 adds those of each of its `people`, and `applicant`
 * is the index of the one who asked for it, or null.
 */
export function readCertificate(pdfPages, today) {
  const pages = pdfPages.map(toLines);
  const text = pages.flatMap((lines) => lines.map(({ squeezed }) => squeezed)).join('');
  const kind = detectKind(pages[0] ?? []);
  if (!kind) {
    const isBare =
      text.replace(/[^가-힣]/g, '').length < FEWEST_HANGUL &&
      pages.every((lines) => lines.length <= 2);
    return { failure: isBare ? 'picture' : 'otherDocument' };
  }
  const { values, people = [], applicant = null, caveats = [] } = READERS[kind](pages, today);
  if (!people.length && !Object.keys(given(values)).length) return { failure: 'noFields' };
  return {
    kind,
    values: given(values),
    people: people.map((person) => ({ name: person.name, values: given(person.values) })),
    applicant,
    caveats,
  };
}

/**
 * What several certificates say together, as `{values, mixesPeople}`. A later one wins a field.
 */
export function combineCertificates(certificates) {
  let values = {};
  const births = new Set();
  for (const { values: own, people, applicant } of certificates) {
    const added = { ...own, ...people[applicant]?.values };
    if (added.birthDate) births.add(added.birthDate);
    values = given({ ...values, ...withConsequences(values, added) });
  }
  return { values, mixesPeople: births.size > 1 };
}
