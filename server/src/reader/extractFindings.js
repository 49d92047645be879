import { buildOutline, withNested } from './document/outline.js';
import { layOutPages } from './page/layout.js';
import { findPeriods } from './periods/findPeriods.js';
import { guessNearDay } from './periods/nearDay.js';
import { findResidence, findRewin } from './restrictions.js';
import { findScoreTables } from './scores/findScoreTables.js';
import { documentItems } from './summaries/documents.js';
import { incomeAssetItems } from './summaries/incomeAssets.js';
import { rentItems } from './summaries/rent.js';
import { eligibilityItems } from './summaries/specialEligibility.js';
import { findTerms } from './terms/findTerms.js';

function tenureOf(nodes) {
  const text = nodes.map((node) => node.text ?? '').join(' ');
  const count = (words) => text.match(words)?.length ?? 0;
  const ofRenting = count(/임대차|임대 ?보증금|임대료|임대 ?조건/g);
  if (ofRenting <= count(/분양 ?대금|공급 ?금액|공급 ?계약|중도금/g)) return 'sale';
  return count(/민간 ?임대/g) > count(/공공 ?(?:임대|주택)/g) ? 'privateRental' : 'publicRental';
}

export function extractFindings(drawings) {
  const outline = buildOutline(layOutPages(drawings));
  const nodes = withNested(outline);
  const tenure = tenureOf(nodes);
  const isRental = tenure !== 'sale';
  const nearDay = guessNearDay(nodes);
  const periods = findPeriods(outline, nearDay);
  const tabs = {
    incomeAssets: incomeAssetItems(nodes),
    rent: isRental ? rentItems(nodes) : [],
    specialEligibility: eligibilityItems(nodes, isRental),
    documents: documentItems(nodes, periods),
  };
  return {
    periods,
    rewin: findRewin(nodes),
    residence: findResidence(nodes),
    summaries: Object.entries(tabs).flatMap(([category, items]) =>
      items.length ? { category, items } : [],
    ),
    // A sale has score tables too, for special supply, but they are not a rental score.
    scoreTables: isRental ? findScoreTables(nodes) : [],
    terms: findTerms(nodes, { periods, nearDay, tenure }),
  };
}
