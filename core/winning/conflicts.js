// What one win does to the user's other stars (주택공급에 관한 규칙, articles 7, 28, 53 and 54).
import { workOutMissPenalty } from '../schedule/index.js';
import { isFinished } from '../steps/progress.js';
import { firstContractDay } from './payments.js';
import { winnerDay } from './periods.js';

const RANKED = ['ranked', 'convertibleRental'];
const RE_OFFERS = ['unranked', 'remaining'];

/** Why `win` harms an application to `next`: `barred`, `mayBar`, `noFirstPriority`, `owner`, `account`. */
function reasonsAgainst(next, { timeline, progress }) {
  const { offer, rules, noticeDate } = next;
  const isRanked = RANKED.includes(offer);
  const isSale = [...RANKED, ...RE_OFFERS].includes(timeline.complex.offer);
  if (!isSale || !(isRanked || RE_OFFERS.includes(offer))) return [];

  const { kind, years, priorityBarred, accountSpent } = workOutMissPenalty(timeline.complex);
  const isRegulated = rules.areaClass === 'regulated';
  const isPublic = isRanked && (rules.national || offer === 'convertibleRental');
  const isBarrable = isRegulated || isPublic;
  if (years > 0 && isBarrable) return ['barred'];

  const mayRestrict = years > 0 || (years === null && kind !== 'none');
  const signedOn =
    progress.status === 'signed' && (progress.signedOn ?? firstContractDay(timeline));
  const ownsByNotice = signedOn !== false && !(signedOn > noticeDate);
  return [
    mayRestrict && (isBarrable || rules.areaClass === null) && 'mayBar',
    priorityBarred && isRanked && isRegulated && 'noFirstPriority',
    ownsByNotice && (isPublic || !isRanked) && 'owner',
    accountSpent && isRanked && 'account',
  ].filter(Boolean);
}

/**
 * Among `stars` (`{timeline, progress}`), a Map from each complex id that an earlier win voids or
 * bars to `{won, reasons}`, where `won` is that win's complex. It silences nothing.
 */
export function findWinConflicts(stars) {
  const wins = stars.filter(({ progress }) => ['won', 'signed'].includes(progress.status));
  const conflicts = new Map();
  for (const { timeline, progress } of wins.length ? stars : []) {
    if (isFinished(progress)) continue;
    // Winner dates set the order, though a reserve is shut out by a later win too.
    const [conflict] = wins
      .filter((win) => win.timeline !== timeline)
      .filter(
        (win) => progress.status === 'reserve' || !(winnerDay(win.timeline) > winnerDay(timeline)),
      )
      .map((win) => ({ won: win.timeline.complex, reasons: reasonsAgainst(timeline.complex, win) }))
      .filter(({ reasons }) => reasons.length);
    if (conflict) conflicts.set(timeline.complex.id, conflict);
  }
  return conflicts;
}
