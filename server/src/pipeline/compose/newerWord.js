// The operator's word wins over what the issuer had said, and loses to what it says afterwards.
// A layer's `standing` remembers what the issuer had said, and whether it has been overtaken since.
import { isDeepStrictEqual } from 'node:util';
import { fileIn } from '../store/findings.js';
import { versionsByFeed } from '../store/notices/versions.js';
import { withEntryStages } from './entryStages.js';
import { mergeNotices } from './mergeNotices.js';
import { filesOf } from './replacedFiles.js';
import { describeStage, judgeStage } from './stageStanding.js';
import { describeTerms, judgeTerms, withoutOvertakenTerms } from './termStanding.js';

/** The entry's stages less those that a feed has overtaken, and as a new announcement prints them. */
const stagesInForce = ({ stages = {} }, standing) =>
  Object.fromEntries(
    Object.entries(stages)
      .filter(([stage]) => !standing[stage]?.isOvertaken)
      .map(([stage, given]) => [stage, standing[stage]?.reprinted ?? given]),
  );

/** The standing of each of the entry's stages and corrected terms, by its name. */
function judgeEntry({ entry, entryStanding, notices, announcements }) {
  const earlier = (name, given) =>
    isDeepStrictEqual(entryStanding?.[name]?.given, given) ? entryStanding[name] : null;
  const stages = Object.entries(entry.stages ?? {});
  const fedPeriods = notices.length > 0 ? mergeNotices(notices).periods : [];
  const soFar = Object.fromEntries(stages.map(([stage, given]) => [stage, earlier(stage, given)]));
  const known = withEntryStages(fedPeriods, stagesInForce(entry, soFar));
  const files = entry.usePdf === false ? null : filesOf(announcements, known);
  const judged = Object.fromEntries([
    ...stages.map(([stage, given]) => [
      stage,
      judgeStage(stage, given, soFar[stage], { fedPeriods, files, known }),
    ]),
    ...(files ? judgeTerms(entry, earlier, files) : []),
  ]);
  // As the database gives it back, so that an unchanged standing is seen to be so.
  return JSON.parse(JSON.stringify(judged));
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

function weighEntry(layers) {
  const { entry, entryId, entryStanding } = layers;
  if (!entry) return { entry, warnings: [], changed: [] };
  const standing = judgeEntry(layers);
  return {
    entry: { ...withoutOvertakenTerms(entry, standing), stages: stagesInForce(entry, standing) },
    warnings: [
      ...Object.keys(entry.stages ?? {}).flatMap((stage) => describeStage(stage, standing[stage])),
      ...describeTerms(standing),
    ],
    changed: isDeepStrictEqual(standing, entryStanding ?? {})
      ? []
      : [{ complexId: entryId, standing }],
  };
}

/**
 * `inForce` is the `layers` less what the issuer has overtaken, and `warnings` tells the operator
 * which parts of the entry those are. `changed` is the standings to store, of `entries` and of `files`.
 */
export function weighLayers(layers) {
  const saved = layers.announcements
    .filter(({ origin }) => origin === 'folder')
    .map((file) => ({ file, complexId: file.complexId, standing: judgeFile(file, layers) }));
  const overtaken = saved.filter(({ standing }) => standing.isOvertaken).map(({ file }) => file);
  const announcements = layers.announcements.filter((each) => !overtaken.includes(each));
  const { entry, warnings, changed } = weighEntry({ ...layers, announcements });
  return {
    inForce: { ...layers, entry, announcements },
    warnings,
    changed: {
      entries: changed,
      files: saved.filter(({ file, standing }) => !isDeepStrictEqual(standing, file.standing)),
    },
  };
}
