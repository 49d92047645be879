import { findMisfiled } from '../compose/composeComplex.js';
import { weighLayers } from '../compose/newerWord.js';
import {
  listAnnouncementFiles,
  readAnnouncementFile,
} from '../read/operator/announcementFolder.js';
import { isPublished, resolveComplexId } from '../store/complexes.js';
import { loadAttempts, stampForReader, storeFailure } from '../store/findings.js';
import { loadLayers } from '../store/layers.js';
import { importAnnouncement, isSettled, planRetry, sideBySide } from './importAnnouncement.js';

const origin = 'folder';
const OTHER_DATES =
  "Its dates are not this complex's, so it is not used. Is it the latest announcement?";

/** Resolves to the problem, if any. A file that was read is read again only when it is asked for. */
async function readIfDue(context, id, bytes, last) {
  const { db, now } = context;
  const version = stampForReader(bytes);
  const attempt = { complexId: id, origin, lastCheck: version };
  if (isSettled(last, attempt, now)) return last.problem;
  const problem = await importAnnouncement(context, { ...attempt, version }, bytes);
  const failuresOfThisFile = last?.lastCheck === version ? last : null;
  if (problem) await storeFailure(db, attempt, { problem, ...planRetry(failuresOfThisFile, now) });
  return problem;
}

async function importFile(context, { id, file, publishedId }, last) {
  const { db, settings } = context;
  if (!(await isPublished(db, publishedId))) return `No complex has the id ${id}`;
  const bytes = await readAnnouncementFile(settings.dataDir, file).catch((error) => error);
  if (bytes instanceof Error) return bytes.message;
  const unreadable = await readIfDue(context, id, bytes, last);
  if (unreadable) return unreadable;
  const misfiled = (await loadLayers(db, [publishedId])).flatMap((layers) =>
    findMisfiled(weighLayers(layers).inForce),
  );
  return misfiled.some(({ complexId }) => complexId === id) && OTHER_DATES;
}

export const announcementFolderSource = {
  name: 'announcement-files',
  async run(context) {
    const { db, settings, complexId } = context;
    const attempts = complexId ? new Map() : await loadAttempts(db, origin);
    const { files, warnings } = await listAnnouncementFiles(settings.dataDir);
    const outcomes = await sideBySide(files, async ({ id, file }) => {
      const publishedId = await resolveComplexId(db, id);
      if (complexId && complexId !== publishedId) return [];
      const reason = await importFile(context, { id, file, publishedId }, attempts.get(id));
      return { id: file, reason };
    });
    const rejected = outcomes.flat().filter(({ reason }) => reason);
    return { rows: outcomes.flat().length - rejected.length, rejected, warnings };
  },
};
