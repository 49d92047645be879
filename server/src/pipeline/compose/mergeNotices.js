// One set of facts from all the versions and copies of a notice.
import { distinct, isApplication } from '#core';
import { feedOf, versionsByFeed } from '../store/notices/versions.js';
import { stageFamily } from '../read/facts/periods.js';

const isUnknown = (value) => value == null || value === '' || value.length === 0;

/** Each field from the first of the objects that knows it. */
const firstKnown = (objects) =>
  Object.fromEntries(
    objects
      .toReversed()
      .flatMap((object) => Object.entries(object ?? {}))
      .filter(([, value]) => !isUnknown(value)),
  );

/** What one feed says now. A version without dates leaves the last ones, flagged as corrected. */
function currentCopy(versions) {
  const [newest] = versions;
  const isUsable = ({ facts, clues }) => facts.periods.length > 0 && clues.state !== 'cancelled';
  const dated = versions.find(isUsable) ?? newest;
  const { state } = newest.clues;
  return {
    ...newest,
    facts: dated.facts,
    state: state === 'listed' && dated !== newest ? 'corrected' : state,
  };
}

/** 마이홈 can carry an LH correction before LH's own feed has given it. */
const isAheadOfLh = ({ clues }, copies) =>
  clues.isAmendment && copies.some((copy) => feedOf(copy) === 'lh' && clues.sameAs > copy.id);

function hoursRank({ periods, applySite }) {
  const applications = periods.filter(isApplication);
  if (applications.some(({ hours }) => hours)) return 3;
  if (applications.length === 0) return 0;
  return applySite === 'applyhome' ? 2 : 1;
}

function decideStatus(copies, lead) {
  if (copies.some(({ state }) => state === 'cancelled')) return 'cancelled';
  const isAwaiting = copies.some(({ state }) => state === 'corrected');
  if (isAwaiting && !isAheadOfLh(lead, copies)) return 'corrected';
  const watched = copies.filter((copy) => feedOf(copy) !== 'myhome');
  return watched.length > 0 && watched.every(({ listed }) => !listed) ? 'unlisted' : 'listed';
}

/** The current copy with the better hours leads, and the others fill in what it lacks. */
export function mergeNotices(notices) {
  const copies = versionsByFeed(notices).map(currentCopy);
  const ranked = copies.toSorted(
    (a, b) =>
      isAheadOfLh(b, copies) - isAheadOfLh(a, copies) || hoursRank(b.facts) - hoursRank(a.facts),
  );
  const all = ranked.map(({ facts }) => facts);
  const periods = all.reduce((kept, facts) => {
    const families = new Set(kept.map(stageFamily));
    return [...kept, ...facts.periods.filter((period) => !families.has(stageFamily(period)))];
  }, []);
  return {
    ...firstKnown(all),
    rules: firstKnown(all.map(({ rules }) => rules)),
    categories: distinct(all.flatMap(({ categories }) => categories)),
    periods,
    status: decideStatus(copies, ranked[0]),
  };
}
