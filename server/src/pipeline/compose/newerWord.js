// The operator's word wins over what the issuer had said, and loses to what it says afterwards.
// A layer's `standing` remembers what the issuer had said, and whether it has been overtaken since.
import { isDeepStrictEqual } from 'node:util';
import { distinct } from '#core';
import { overallRange } from '../read/facts/periods.js';
import { fileIn } from '../store/findings.js';
import { versionsByFeed } from '../store/notices/versions.js';
import { mergeNotices } from './mergeNotices.js';

const listed = (texts) => distinct(texts).sort().join(', ');

/** Without audiences and categories, which come and go with no change of date. */
const summarise = (periods) => ({
  dates: listed(periods.flatMap(({ from, to }) => (from ? distinct([from, to]).join(' to ') : []))),
  hours: listed(periods.flatMap(({ hours }) => (hours ? `${hours.open}~${hours.close}` : []))),
});

/** A feed that only catches up with the entry leaves it, and its hours, in force. */
function contradicts(given, before, fed) {
  const own = summarise(given);
  const isNew = (part) => fed[part] !== '' && ![before[part], own[part]].includes(fed[part]);
  // Hours alone follow the feed's dates.
  const followsDates = given.length > 0 && own.dates === '';
  const isSameSpan = own.dates !== '' && fed.dates === summarise([overallRange(given)]).dates;
  return isNew('hours') || (isNew('dates') && !followsDates && !isSameSpan);
}

function judgeStages(stages = {}, standing, notices) {
  if (notices.length === 0) return null;
  const { periods } = mergeNotices(notices);
  const judged = Object.entries(stages).map(([stage, given]) => {
    const fed = summarise(periods.filter((period) => period.stage === stage));
    const before = isDeepStrictEqual(standing?.[stage]?.given, given) && standing[stage];
    const isOvertaken = before && (before.isOvertaken || contradicts(given, before.fed, fed));
    // A stage that drops out of one reply and comes back has not changed.
    return [stage, { given, fed: before && !fed.dates ? before.fed : fed, isOvertaken }];
  });
  return judged.length > 0 ? Object.fromEntries(judged) : null;
}

/** A saved announcement is overtaken by a correction of its notice, or by a download that changes. */
function judgeFile({ complexId, version, standing }, { notices, announcements }) {
  const feeds = versionsByFeed(notices);
  const downloaded = announcements.find(({ origin }) => origin === 'download');
  const current = {
    file: fileIn(version),
    // One correction reaches each feed on its own day, so the feeds are not added up.
    versions: Math.max(1, ...feeds.map(({ length }) => length)),
    download: fileIn(downloaded?.version),
  };
  if (standing?.file !== current.file) return { ...current, isOvertaken: false };

  const isForNewest = feeds.some(([newest, older]) => older && newest.id === complexId);
  const isCorrected = current.versions > standing.versions && !isForNewest;
  const isReplaced =
    standing.download !== null && ![standing.download, current.file].includes(current.download);
  return { ...current, isOvertaken: standing.isOvertaken || isCorrected || isReplaced };
}

/**
 * `inForce` is the `layers` less what the issuer has overtaken, which `overtaken` lists as `stages`
 * and `files`. `changed` is the standings to store, of `entries` and of `files`.
 */
export function weighLayers(layers) {
  const { notices, announcements, entry, entryId, entryStanding } = layers;
  const ofStages = entry && judgeStages(entry.stages, entryStanding, notices);
  const stages = Object.entries(ofStages ?? {}).filter(([, { isOvertaken }]) => isOvertaken);
  const saved = announcements
    .filter(({ origin }) => origin === 'folder')
    .map((file) => ({ file, complexId: file.complexId, standing: judgeFile(file, layers) }));
  const files = saved.filter(({ standing }) => standing.isOvertaken).map(({ file }) => file);
  const standingStages = Object.entries(entry?.stages ?? {}).filter(
    ([stage]) => !ofStages?.[stage].isOvertaken,
  );
  return {
    inForce: {
      ...layers,
      entry: entry && { ...entry, stages: Object.fromEntries(standingStages) },
      announcements: announcements.filter((each) => !files.includes(each)),
    },
    overtaken: { stages: stages.map(([stage, { fed }]) => ({ stage, ...fed })), files },
    changed: {
      entries:
        entry && !isDeepStrictEqual(ofStages, entryStanding)
          ? [{ complexId: entryId, standing: ofStages }]
          : [],
      files: saved.filter(({ file, standing }) => !isDeepStrictEqual(standing, file.standing)),
    },
  };
}
