import { distinct } from '#core';
import { overallRange } from '../read/facts/periods.js';

const ofStage = (periods, stage) => periods.filter((period) => period.stage === stage);

/** Hours with no dates go on the feed's own periods, and so follow them when they move. */
function onFeedDates(given, fromFeed) {
  const isFor = (period) => (each) =>
    ['audience', 'supplyCategory'].every((name) => !each[name] || each[name] === period[name]);
  return fromFeed.flatMap((period) => {
    const hours = given.filter(isFor(period));
    return hours.length > 0 ? hours.map((each) => ({ ...period, ...each })) : period;
  });
}

/** Special supply that names no one keeps the feed's categories. */
function onOwnDates(given, fromFeed) {
  const categories = distinct(fromFeed.flatMap(({ supplyCategory }) => supplyCategory ?? []));
  return given.flatMap((period) =>
    categories.length > 0 && !period.supplyCategory && !period.audience
      ? categories.map((supplyCategory) => ({ ...period, supplyCategory }))
      : period,
  );
}

const isHoursOnly = (given) => given.length > 0 && !given[0].from;

/** The feed's periods with an entry's `stages`, each of which replaces that stage. */
export const withEntryStages = (periods, stages = {}) => [
  ...periods.filter(({ stage }) => !stages[stage]),
  ...Object.entries(stages).flatMap(([stage, given]) =>
    (isHoursOnly(given) ? onFeedDates : onOwnDates)(given, ofStage(periods, stage)),
  ),
];

/** Where an entry that is in force differs from the feed, one of the two is mistaken. */
export function describeDisagreements(stages, periods) {
  return Object.entries(stages).flatMap(([stage, given]) => {
    const fed = overallRange(ofStage(periods, stage));
    if (isHoursOnly(given)) return fed ? [] : `schedule.${stage} has hours but no known dates`;
    const own = overallRange(given);
    if (!fed || !own || (fed.from === own.from && fed.to === own.to)) return [];
    return `schedule.${stage} overrides the feed, which says ${fed.from} to ${fed.to}`;
  });
}
