// What each complex shows: its own results, those of its earlier notices, and its area's by year.
import { REGIONS, complexNameKey, groupedBy, medianOf } from '#core';
import { rateOf, sumKnown } from '../read/facts/cells.js';

const MOST_EARLIER_NOTICES = 3;
const YEARS_OF_AN_AREA = 3;

/** A city counts as a whole, since addresses often leave out its 구. */
const cityIn = ({ district }) => district.split(' ')[0];
const sameComplexKey = (complex) => {
  const name = complexNameKey(complex.name);
  return name && cityIn(complex) + complex.region + name;
};

// Like is compared with like: an officetel's rate says nothing about a ranked sale.
const AREA_KEYS = {
  district: (complex) => cityIn(complex) && `${complex.offer} ${complex.region} ${cityIn(complex)}`,
  region: (complex) => `${complex.offer} ${complex.region}`,
};

const noticeRecords = (complexId, scope, { year, noticeDate, result }) =>
  result.lines.map(
    ([label, supplyType, audience, competitionRate, shortfall, cutoffPoints, groups]) => ({
      complexId,
      region: null,
      year,
      cutoffPoints,
      competitionRate,
      supplyType,
      scope,
      label,
      noticeDate,
      audience,
      shortfall,
      ...(groups && { groups }),
    }),
  );

function yearRecord(scope, complexes) {
  const [first] = complexes;
  const results = complexes.map(({ result }) => result);
  const lines = results.flatMap((result) => result.lines);
  const total = (field) => sumKnown(results.map((result) => result[field]));
  const localCutoffs = lines.flatMap(([, , audience, , , cutoff]) =>
    audience === 'local' && cutoff ? cutoff : [],
  );
  return {
    complexId: null,
    region: first.region,
    year: first.year,
    cutoffPoints: medianOf(localCutoffs),
    competitionRate: rateOf(total('applicants'), total('units')),
    supplyType: lines.some(([, supplyType]) => supplyType === 'priority1')
      ? 'priority1'
      : 'general',
    scope,
    label: scope === 'region' ? first.region : cityIn(first),
    noticeCount: complexes.length,
  };
}

/** A function from a complex to its area's latest years, up to its own. */
function areaRecordsFinder(scope, finished) {
  const keyOf = AREA_KEYS[scope];
  const counted = finished.filter((one) => one.result.units > 0 && REGIONS.includes(one.region));
  const yearRecords = (complexes) =>
    [...groupedBy(complexes, ({ year }) => year).values()]
      .map((sameYear) => yearRecord(scope, sameYear))
      .sort((a, b) => b.year - a.year);
  const byArea = new Map(
    [...groupedBy(counted, keyOf)].map(([key, all]) => [key, yearRecords(all)]),
  );
  return (complex) =>
    ((keyOf(complex) && byArea.get(keyOf(complex))) || [])
      .filter(({ year }) => year <= complex.year)
      .slice(0, YEARS_OF_AN_AREA);
}

/**
 * A Map from each complex's id to its PastResult records. Each complex is `{id, name, region,
 * district, offer, noticeDate, year}`, with its `result` if it has one.
 */
export function composePastResults(complexes) {
  const finished = complexes
    .filter(({ result }) => result)
    .sort((a, b) => `${b.noticeDate} ${b.id}`.localeCompare(`${a.noticeDate} ${a.id}`));
  const namesakes = groupedBy(finished, sameComplexKey);
  const finders = Object.keys(AREA_KEYS).map((scope) => areaRecordsFinder(scope, finished));

  function composeRecords(complex) {
    const key = sameComplexKey(complex);
    const earlier = ((key && namesakes.get(key)) || [])
      .filter(({ noticeDate }) => noticeDate < complex.noticeDate)
      .slice(0, MOST_EARLIER_NOTICES);
    return [
      ...(complex.result ? noticeRecords(complex.id, 'own', complex) : []),
      ...earlier.flatMap((notice) => noticeRecords(complex.id, 'earlier', notice)),
      ...finders.flatMap((find) => find(complex)),
    ];
  }
  return new Map(complexes.map((complex) => [complex.id, composeRecords(complex)]));
}
