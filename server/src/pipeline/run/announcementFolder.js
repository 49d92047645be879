import { findMisfiled } from '../compose/composeComplex.js';
import {
  listAnnouncementFiles,
  readAnnouncementFile,
} from '../read/operator/announcementFolder.js';
import { isPublished, resolveComplexId } from '../store/complexes.js';
import { loadAttempts, stampForReader } from '../store/findings.js';
import { loadLayers } from '../store/layers.js';
import { importAnnouncement } from './importAnnouncement.js';

const origin = 'folder';
const OTHER_DATES =
  "Its dates are not this complex's, so it is not used. Is it the latest announcement?";

/** Resolves to the problem, if any. A file is read once, unless its complex is asked for. */
async function importFile(context, { id, file, publishedId }, last) {
  const { db, settings } = context;
  if (!(await isPublished(db, publishedId))) return `No complex has the id ${id}`;
  const bytes = await readAnnouncementFile(settings.dataDir, file).catch((error) => error);
  if (bytes instanceof Error) return bytes.message;
  const attempt = { complexId: id, origin, version: stampForReader(bytes) };
  const isRead = !context.complexId && last?.version === attempt.version;
  const unreadable = isRead ? last.problem : await importAnnouncement(context, attempt, bytes);
  if (unreadable) return unreadable;
  const misfiled = (await loadLayers(db, [publishedId])).flatMap(findMisfiled);
  return misfiled.some(({ complexId }) => complexId === id) && OTHER_DATES;
}

export const announcementFolderSource = {
  name: 'announcement-files',
  async run(context) {
    const { db, settings, complexId } = context;
    const attempts = await loadAttempts(db, origin);
    const outcome = { rows: 0, rejected: [], warnings: [] };
    for (const { id, file } of await listAnnouncementFiles(settings.dataDir)) {
      const publishedId = await resolveComplexId(db, id);
      if (complexId && complexId !== publishedId) continue;
      const reason = await importFile(context, { id, file, publishedId }, attempts.get(id));
      if (reason) outcome.rejected.push({ id: file, reason });
      else outcome.rows++;
    }
    return outcome;
  },
};
