// Follows the feed's own link to the announcement of each complex that has not ended.
import { addDays, kstDay } from '#core';
import { MAX_PDF_BYTES } from '../../reader/index.js';
import { readAnnouncementLink, withMirror } from '../read/downloads/announcementLink.js';
import { RobotsRefusal, createDownloader } from '../read/downloads/issuerSites.js';
import { PortalError } from '../read/portal/index.js';
import {
  isByThisReader,
  loadAttempts,
  stampForReader,
  storeFailure,
  storeSuccess,
} from '../store/findings.js';
import { loadLinkingNotices } from '../store/notices/loadNotices.js';
import { importAnnouncement, isSettled, planRetry, sideBySide } from './importAnnouncement.js';

const origin = 'download';
// For this long after posting, a page with no link is taken to be waiting for its file.
const LINK_EXPECTED_DAYS = 2;

/** Resolves to the `PortalError` that `work` throws, if it does. */
const faultOf = (work) =>
  work().catch((error) => (error instanceof PortalError ? error : Promise.reject(error)));

/** Resolves to null once the stored findings are those of the file behind `link`, or to the fault. */
async function importFile({ download, ...context }, attempt, link, last) {
  const known = isByThisReader(last?.version) && last.validators?.link === link && last.validators;
  const unreadable = new Set();
  const faults = [];
  for (const address of withMirror(link)) {
    const fault = await faultOf(async () => {
      const { body, validators, isUnchanged } = await download(address, MAX_PDF_BYTES, known);
      const version = isUnchanged ? last.version : stampForReader(body);
      const checked = { ...attempt, version, validators: { ...validators, link } };
      if (version === last?.version) {
        await storeSuccess(context.db, checked);
        return null;
      }
      if (unreadable.has(version)) return faults[0];
      unreadable.add(version);
      const problem = await importAnnouncement(context, checked, body);
      return problem && new PortalError(problem);
    });
    if (!fault) return null;
    faults.push(fault);
  }
  return faults[0];
}

/** Resolves to the problem, if any. A notice is checked once a day, or when its dates move. */
async function importLinked(context, notice, last) {
  const { db, now, download } = context;
  const today = kstDay(now);
  const lastCheck = stampForReader(`${today} ${notice.id} ${JSON.stringify(notice.facts.periods)}`);
  const attempt = { complexId: notice.complexId, origin, lastCheck };
  if (isSettled(last, attempt, now)) return last.problem;

  const link = await faultOf(() => readAnnouncementLink(notice, download));
  const fault = typeof link === 'string' ? await importFile(context, attempt, link, last) : link;
  if (link && !fault) return null;
  // A site that is down is no fault of this file's.
  if (fault?.transient) return fault.message;

  const problem = fault && !(fault instanceof RobotsRefusal) ? fault.message : null;
  const isAwaited = !link && notice.facts.noticeDate >= addDays(today, -LINK_EXPECTED_DAYS);
  const retry = problem || isAwaited ? planRetry(last, now) : { retryAt: null };
  await storeFailure(db, attempt, { problem, ...retry });
  return problem;
}

export const announcementDownloadsSource = {
  name: 'announcement-downloads',
  async run(context) {
    const { db, portal, now, complexId: onlyId, isSample, report } = context;
    const notices = isSample ? [] : await loadLinkingNotices(db, kstDay(now), onlyId);
    const before = onlyId ? new Map() : await loadAttempts(db, origin);

    const downloading = { ...context, download: createDownloader(portal) };
    let done = 0;
    const rejected = await sideBySide(notices, async (notice) => {
      const reason = await importLinked(downloading, notice, before.get(notice.complexId));
      if (++done % 25 === 0) report(`announcement-downloads: ${done} of ${notices.length}`);
      return reason ? { id: notice.complexId, reason } : [];
    });
    const after = await loadAttempts(db, origin);
    const read = notices.filter(({ complexId }) => after.get(complexId)?.hasFindings);
    return { rows: read.length, rejected: rejected.flat(), warnings: [] };
  },
};
