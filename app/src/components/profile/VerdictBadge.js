import { standingAt } from '@aptcal/core';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectJudge } from '../../store/profile';
import { VerdictPill } from './VerdictPill';

function Standing({ judgement }) {
  const verdict = standingAt(judgement, useNow());
  return verdict === 'no' ? null : <VerdictPill verdict={verdict} />;
}

/** Shown while the user can still apply. */
export function VerdictBadge({ timeline }) {
  const judge = useSelector(selectJudge);
  return judge && <Standing judgement={judge(timeline)} />;
}
