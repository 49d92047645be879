// Follows the feed's own link to the announcement of each complex that has not ended.
import { kstDay } from '#core';
import { MAX_PDF_BYTES } from '../../reader/index.js';
import { readAnnouncementLink } from '../read/downloads/announcementLink.js';
import { RobotsRefusal, createDownloader } from '../read/downloads/issuerSites.js';
import { PortalError } from '../read/portal/index.js';
import { loadAttempts, stampForReader, storeAttempt } from '../store/findings.js';
import { loadLinkingNotices } from '../store/notices/loadNotices.js';
import { importAnnouncement } from './importAnnouncement.js';

const origin = 'download';

/** Resolves to the problem, if any. A page is asked once a day, or when the notice's dates move. */
async function importLinked(context, notice, last, download) {
  const dates = JSON.stringify(notice.facts.periods);
  const lastCheck = stampForReader(`${kstDay(context.now)} ${notice.id} ${dates}`);
  if (last?.lastCheck === lastCheck) return last.problem;

  const attempt = { complexId: notice.complexId, origin, lastCheck };
  let problem = null;
  try {
    const link = await readAnnouncementLink(notice, download);
    // A file can be replaced under the same link when its dates are corrected.
    const version = link && stampForReader(`${link} ${dates}`);
    if (link && version !== last?.version) {
      const { body } = await download(link, MAX_PDF_BYTES);
      return await importAnnouncement(context, { ...attempt, version }, body);
    }
    if (link) problem = last.problem;
  } catch (error) {
    if (!(error instanceof PortalError)) throw error;
    if (error.transient) return error.message;
    if (!(error instanceof RobotsRefusal)) problem = error.message;
  }
  await storeAttempt(context.db, attempt, problem);
  return problem;
}

export const announcementDownloadsSource = {
  name: 'announcement-downloads',
  async run(context) {
    const { db, portal, now, complexId: onlyId, isSample, report } = context;
    const notices = isSample ? [] : await loadLinkingNotices(db, kstDay(now), onlyId);
    const before = onlyId ? new Map() : await loadAttempts(db, origin);

    const download = createDownloader(portal);
    const rejected = [];
    for (const [index, notice] of notices.entries()) {
      const reason = await importLinked(context, notice, before.get(notice.complexId), download);
      if (reason) rejected.push({ id: notice.complexId, reason });
      if (index % 25 === 24) report(`announcement-downloads: ${index + 1} of ${notices.length}`);
    }
    const after = await loadAttempts(db, origin);
    const read = notices.filter(({ complexId }) => after.get(complexId)?.hasFindings);
    return { rows: read.length, rejected, warnings: [] };
  },
};
