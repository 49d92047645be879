import { canStillApply, isUnrankedForSpecialOnly, standingAt } from '@aptcal/core';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectJudge } from '../../store/profile';
import { VerdictPill } from './VerdictPill';

const SPECIAL_ONLY = { key: 'specialOnly' };

function Standing({ judgement }) {
  const verdict = standingAt(judgement, useNow());
  return verdict === 'no' ? null : <VerdictPill verdict={verdict} toCheck={judgement.toCheck} />;
}

function SpecialOnly({ timeline }) {
  const isOpen = canStillApply(timeline, useNow());
  return isOpen ? <VerdictPill verdict="check" toCheck={SPECIAL_ONLY} /> : null;
}

/** Shown while the user can still apply. With no profile, only an offer that is not for all has one. */
export function VerdictBadge({ timeline }) {
  const judge = useSelector(selectJudge);
  if (judge) return <Standing judgement={judge(timeline)} />;
  return isUnrankedForSpecialOnly(timeline) ? <SpecialOnly timeline={timeline} /> : null;
}
