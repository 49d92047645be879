// Follows the feed's own link to the announcement of each complex that has not ended.
import { and, eq, inArray, sql } from 'drizzle-orm';
import { groupedBy, kstDay } from '#core';
import { complexes } from '../../db/schema/content.js';
import { announcements, notices } from '../../db/schema/pipeline.js';
import { MAX_PDF_BYTES } from '../../reader/index.js';
import { isOpen } from '../store/complexes.js';
import { versionsByFeed } from '../store/notices/versions.js';
import { PortalError } from '../read/portal/index.js';
import { RobotsRefusal, createDownloader } from '../read/downloads/issuerSites.js';
import { pdfLinkIn } from '../read/downloads/announcementLink.js';
import { noteAnnouncement, publishPdf, versionOf } from './importAnnouncement.js';

const origin = 'download';
const MAX_PAGE_BYTES = 2 * 2 ** 20;

/** The newest version, in each feed, of every wanted complex. The soonest to end come first. */
async function readTargets({ db, now, complexId }) {
  const rows = await db
    .select({
      id: notices.id,
      complexId: notices.complexId,
      clues: notices.clues,
      facts: notices.facts,
    })
    .from(notices)
    .innerJoin(complexes, eq(complexes.id, notices.complexId))
    .where(complexId ? eq(complexes.id, complexId) : isOpen(kstDay(now)))
    .orderBy(complexes.lastDay, complexes.id);
  return [...groupedBy(rows, (row) => row.complexId).values()].flatMap((ofComplex) => {
    const linked = versionsByFeed(ofComplex).flatMap(([newest]) =>
      newest.facts.pdf ? newest : [],
    );
    // 청약홈 lets its files be fetched, and LH is known not to.
    return linked.find(({ facts }) => facts.pdf.page) ?? linked[0] ?? [];
  });
}

async function linkOf({ id, facts: { pdf } }, download) {
  if (pdf.file) return pdf.file;
  const { body, url } = await download(pdf.page, MAX_PAGE_BYTES);
  return pdfLinkIn(body.toString(), url, id.slice(id.indexOf('-') + 1));
}

/** Resolves to the problem, if any. A page is asked once a day, or when the notice's dates move. */
async function refresh(context, target, stored, download) {
  const dates = JSON.stringify(target.facts.periods);
  const lastCheck = versionOf(`${kstDay(context.now)} ${target.id} ${dates}`);
  if (stored?.lastCheck === lastCheck) return stored.problem;

  const row = { complexId: target.complexId, origin, lastCheck };
  let problem = null;
  try {
    const link = await linkOf(target, download);
    // A file can be replaced under the same link when its dates are corrected.
    const version = link && versionOf(`${link} ${dates}`);
    if (link && version !== stored?.version) {
      const { body } = await download(link, MAX_PDF_BYTES);
      return await publishPdf(context, { ...row, version }, body);
    }
    if (link) problem = stored.problem;
  } catch (error) {
    if (!(error instanceof PortalError)) throw error;
    if (error.transient) return error.message;
    if (!(error instanceof RobotsRefusal)) problem = error.message;
  }
  await noteAnnouncement(context.db, { ...row, problem });
  return problem;
}

export const pdfDownloadSource = {
  name: 'announcement-downloads',
  async read(context) {
    const { db, portal, complexId: onlyId, isSample, report } = context;
    const targets = isSample ? [] : await readTargets(context);
    const { complexId, version, lastCheck, problem, findings } = announcements;
    const isTarget = and(
      eq(announcements.origin, origin),
      inArray(
        complexId,
        targets.map((target) => target.complexId),
      ),
    );
    const rows = onlyId
      ? []
      : await db
          .select({ complexId, version, lastCheck, problem })
          .from(announcements)
          .where(isTarget);
    const stored = new Map(rows.map((row) => [row.complexId, row]));

    const download = createDownloader(portal);
    const rejected = [];
    for (const [index, target] of targets.entries()) {
      const reason = await refresh(context, target, stored.get(target.complexId), download);
      if (reason) rejected.push({ id: target.complexId, reason });
      if (index % 25 === 24) report(`announcement-downloads: ${index + 1} of ${targets.length}`);
    }
    const read = await db.$count(announcements, and(isTarget, sql`${findings} is not null`));
    return { rows: read, rejected, warnings: [] };
  },
};
