import { composePastResults } from '../compose/composePastResults.js';
import { sumKnown } from '../read/facts/cells.js';
import { loadComplexResults } from '../store/results.js';
import { publishDetails } from './publishDetails.js';

/** One new result changes its whole area, so this publishes them all. Resolves to their lines' count. */
export async function publishPastResults(db, today) {
  const complexes = await loadComplexResults(db, today);
  await publishDetails(db, 'past-results', composePastResults(complexes));
  return sumKnown(complexes.map(({ result }) => result?.lines.length));
}
