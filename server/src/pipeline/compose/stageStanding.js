// How one stage of an entry stands against what the feeds and the announcement have said since.
import { distinct } from '#core';
import { overallRange } from '../read/facts/periods.js';
import { hasDatesOf } from './printedHours.js';
import { printedStage, readingsFor } from './printedStage.js';
import { followFiles } from './replacedFiles.js';

const listed = (periods, textOf) =>
  distinct(periods.flatMap((period) => textOf(period) || []))
    .sort()
    .join(', ');

/** Without audiences and categories, which come and go with no change of date. */
const summarise = (periods) => ({
  dates: listed(periods, ({ from, to }) => from && distinct([from, to]).join(' to ')),
  hours: listed(periods, ({ hours }) => hours && `${hours.open}~${hours.close}`),
});

/** With what only an announcement says. */
const summariseFully = (periods) => ({
  ...summarise(periods),
  time: listed(periods, ({ time }) => time),
  lunch: listed(periods, ({ hours }) => hours?.lunch && `${hours.lunch.start}~${hours.lunch.end}`),
  closedOn: listed(periods, ({ closedOn }) => closedOn),
  shortlistDay: listed(periods, ({ shortlist }) => shortlist?.day),
  shortlistTime: listed(periods, ({ shortlist }) => shortlist?.time),
});

/** An issuer that only catches up with the `word` in force leaves it, and its hours, as it is. */
function contradicts(word, before, now) {
  const own = summariseFully(word);
  const isNew = (part) => now[part] !== '' && ![before[part], own[part]].includes(now[part]);
  // Hours alone follow the feed's dates.
  const followsDates = word.length > 0 && own.dates === '';
  const isSameSpan = own.dates !== '' && now.dates === summarise([overallRange(word)]).dates;
  const keepsDates = followsDates || isSameSpan;
  return Object.keys(now).some((part) => isNew(part) && !(part === 'dates' && keepsDates));
}

/** The new file may have changed the stage in a way that cannot be served. */
function leavesDoubt(word, periods, { before, now }) {
  const [own, read] = [word, periods].map(summariseFully);
  const isUnread = ['dates', 'hours', 'time'].some((part) => own[part] && !read[part]);
  const hasOtherDates = now.some(
    (reading) =>
      reading.stage !== 'shortlist' && ![...before, ...periods].some(hasDatesOf(reading)),
  );
  return isUnread || (hasOtherDates && word.length > 0);
}

function againstFiles(stage, given, standing, { files, known }) {
  const { printed, replacements, hasStranger } = followFiles(files, standing.printed, (findings) =>
    readingsFor(stage, findings),
  );
  let { reprinted = null, isUnclear = false } = standing;
  for (const replacement of replacements) {
    const [before, now] = [replacement.before, replacement.now].map((readings) =>
      printedStage(stage, known, readings),
    );
    const isChanged = contradicts(reprinted ?? given, summariseFully(before), summariseFully(now));
    if (isChanged) reprinted = now;
    isUnclear = leavesDoubt(reprinted ?? given, now, replacement);
  }
  return { printed, reprinted, isUnclear, hasStranger };
}

/**
 * A stage's standing, from the one `before`. `isOvertaken` says that a feed has changed the stage.
 * `reprinted` is its periods where a replaced announcement has, which a feed may be slow to follow.
 */
export function judgeStage(stage, given, before, { fedPeriods, files, known }) {
  const fed = summarise(fedPeriods.filter((period) => period.stage === stage));
  const isOvertaken = Boolean(
    before && (before.isOvertaken || contradicts(before.reprinted ?? given, before.fed, fed)),
  );
  // A stage that drops out of one reply and comes back has not changed.
  const ofFeeds = { given, fed: before && !fed.dates ? before.fed : fed, isOvertaken };
  return isOvertaken || !files
    ? ofFeeds
    : { ...ofFeeds, ...againstFiles(stage, given, before ?? {}, { files, known }) };
}

/** What the operator should be told of a stage's standing, if anything. */
export function describeStage(stage, { fed, isOvertaken, reprinted, isUnclear, hasStranger }) {
  const changedTo = (who, { dates, hours, time }) =>
    `schedule.${stage} is no longer used: ${who} has since changed it to ${dates} ${hours || time || ''}`.trim();
  if (isOvertaken) return [changedTo('the issuer', fed)];
  return [
    reprinted && changedTo("the issuer's announcement", summariseFully(reprinted)),
    (isUnclear || hasStranger) &&
      `schedule.${stage} may be out of date: the announcement was replaced, and does not clearly give it. Check it`,
  ].filter(Boolean);
}
