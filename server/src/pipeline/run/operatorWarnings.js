// What the operator should look at in the entries and announcements that are stored.
import { groupedBy, kstDay } from '#core';
import { lacksPayments } from '../compose/composeComplex.js';
import { describeDisagreements } from '../compose/entryStages.js';
import { mergeNotices } from '../compose/mergeNotices.js';
import { weighLayers } from '../compose/newerWord.js';
import { loadEntries } from '../store/entries.js';
import { loadOvertakenFileIds } from '../store/findings.js';
import { loadLayers } from '../store/layers.js';

function describeEntry(layers) {
  const { inForce, warnings } = weighLayers(layers);
  const fed = layers.notices.length > 0 ? mergeNotices(layers.notices).periods : [];
  return [
    ...warnings,
    ...describeDisagreements(inForce.entry.stages, fed),
    ...(lacksPayments(inForce)
      ? ['terms.payments has no effect without the three percentages']
      : []),
  ];
}

async function findEntryWarnings(db, today) {
  const rows = await loadEntries(db, today);
  const live = groupedBy(
    rows.filter(({ publishedId, isLive }) => publishedId && isLive),
    ({ publishedId }) => publishedId,
  );
  const ofLive = (await loadLayers(db, [...live.keys()])).flatMap((layers) => {
    const ids = live.get(layers.id).map(({ id }) => id);
    const found =
      ids.length > 1
        ? [`only one of the entries ${ids.join(', ')} is in force`]
        : describeEntry(layers);
    return found.map((text) => `${layers.id}: ${text}`);
  });
  return [
    ...rows
      .filter(({ publishedId }) => !publishedId)
      .map(({ id }) => `${id}: no feed has this id yet, so its entry has no effect`),
    ...ofLive,
  ];
}

export async function findOperatorWarnings(db, now) {
  const today = kstDay(now);
  return {
    ofEntries: await findEntryWarnings(db, today),
    ofFiles: (await loadOvertakenFileIds(db, today)).map(
      (id) =>
        `notices/${id}.pdf is no longer used: the issuer has since replaced the announcement. Save the new one`,
    ),
  };
}
