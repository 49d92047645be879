// With no portal key, the same importers read these invented notices.
import { min } from 'drizzle-orm';
import { kstDay } from '#core';
import { notices as storedNotices } from '../db/schema/pipeline.js';
import { applyhomeTables } from './applyhomeRows.js';
import { sampleNotices } from './catalogue.js';
import { sampleEntries } from './entries.js';
import { lhNotices, myhomeRentalRows } from './publicRows.js';
import { createSamplePortal } from './wire.js';

/** `{send, entries}`: a stand-in for `fetch` that plays the portal, and the operator's YAML texts. */
export async function openSample({ db, now }) {
  // Whatever was offered since the first import stays listed, as it would on the portal.
  const [{ first }] = await db
    .select({ first: min(storedNotices.firstReadAt) })
    .from(storedNotices);
  const today = kstDay(now);
  const notices = sampleNotices({ since: kstDay(Math.min(first ?? now, now)), today });
  const send = createSamplePortal({
    tables: applyhomeTables(notices),
    lh: lhNotices(notices),
    itemsOf: (operation) => (operation === 'rsdtRcritNtcList' ? myhomeRentalRows(notices) : []),
  });
  return { send, entries: sampleEntries(notices) };
}
