// The PDFs that the operator drops at DATA_DIR/notices/<complexId>.pdf.
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { complexes } from '../../db/schema/content.js';
import { announcements } from '../../db/schema/pipeline.js';
import { MAX_PDF_BYTES } from '../../reader/index.js';
import { misfiledPdfsOf } from '../compose/composeComplex.js';
import { listFolder, readFileUpTo } from '../read/operator/folders.js';
import { resolveComplexId } from '../store/complexes.js';
import { readLayers } from '../publish/publishComplexes.js';
import { publishPdf, versionOf } from './importAnnouncement.js';

const origin = 'folder';
const OTHER_DATES =
  "Its dates are not this complex's, so it is not used. Is it the latest announcement?";

export const pdfFolderSource = {
  name: 'announcement-files',
  async read(context) {
    const { db, settings } = context;
    const folder = path.join(settings.dataDir, 'notices');
    const { complexId, version, problem } = announcements;
    const rows = await db
      .select({ complexId, version, problem })
      .from(announcements)
      .where(eq(announcements.origin, origin));
    const stored = new Map(rows.map((row) => [row.complexId, row]));

    async function problemWith(name, id, publishedId) {
      if ((await db.$count(complexes, eq(complexes.id, publishedId))) === 0) {
        return `No complex has the id ${id}`;
      }
      const bytes = await readFileUpTo(MAX_PDF_BYTES, folder, name).catch((error) => error);
      if (bytes instanceof Error) return bytes.message;
      const row = { complexId: id, origin, version: versionOf(bytes) };
      const isRead = !context.complexId && stored.get(id)?.version === row.version;
      const unreadable = isRead ? stored.get(id).problem : await publishPdf(context, row, bytes);
      if (unreadable) return unreadable;
      const misfiled = (await readLayers(db, [publishedId])).flatMap(misfiledPdfsOf);
      return misfiled.some((pdf) => pdf.complexId === id) && OTHER_DATES;
    }

    const outcome = { rows: 0, rejected: [], warnings: [] };
    for (const name of await listFolder(folder, /\.pdf$/i)) {
      const id = path.parse(name).name;
      const publishedId = await resolveComplexId(db, id);
      if (context.complexId && context.complexId !== publishedId) continue;
      const reason = await problemWith(name, id, publishedId);
      if (reason) outcome.rejected.push({ id: `notices/${name}`, reason });
      else outcome.rows++;
    }
    return outcome;
  },
};
