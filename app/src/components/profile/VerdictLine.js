import {
  canStillApply,
  isUnfamiliar,
  isUnrankedForSpecialOnly,
  standingAt,
  suppliesStillOpen,
} from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectJudge, selectProfile } from '../../store/profile';
import { Pill, Touchable } from '../common';
import { VerdictBadge } from './VerdictBadge';
import { VerdictPill } from './VerdictPill';
import { shortSupplyLabel } from './supplyLabel';

const MOST_NAMED = 2;

// A thumb's target around a small pill, without making its line any taller.
const Target = styled(Touchable)(({ theme }) => ({
  flexShrink: 1,
  padding: `${theme.space.xl}px 0`,
  margin: `${-theme.space.xl}px 0`,
}));

function Invitation() {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Target onPress={() => navigation.navigate('Eligibility')}>
      <Pill label={t('profile.line.invitation')} />
    </Target>
  );
}

/** General supply is named even where special groups would fill the line. */
function namesOf(t, supplies, complex) {
  const labelOf = (supply) => shortSupplyLabel(t, supply, complex);
  if (supplies.length <= MOST_NAMED) return supplies.map(labelOf).join(t('profile.line.and'));
  const general = supplies.filter(({ category }) => !category).map(labelOf);
  const special = t('profile.line.specials', { count: supplies.length - general.length });
  return [special, ...general].join(t('profile.line.and'));
}

/** The user's verdict in one line, for a complex's header. Nothing once applications are over. */
export function VerdictLine({ timeline }) {
  const { t } = useWords();
  const now = useNow();
  const profile = useSelector(selectProfile);
  const judge = useSelector(selectJudge);
  const { complex } = timeline;
  const isJudged = !isUnfamiliar(complex) && complex.status !== 'cancelled';
  if (!isJudged || !canStillApply(timeline, now)) return null;
  if (!profile) {
    return isUnrankedForSpecialOnly(timeline) ? (
      <VerdictBadge timeline={timeline} />
    ) : (
      <Invitation />
    );
  }
  const judgement = judge(timeline);
  const verdict = standingAt(judgement, now);
  if (verdict === 'no') {
    const wasOpen = standingAt(judgement, 0) !== 'no';
    return <VerdictPill verdict="no" label={wasOpen ? t('profile.line.over') : undefined} />;
  }
  if (verdict !== 'eligible') return <VerdictPill verdict={verdict} toCheck={judgement.toCheck} />;
  const supplies = namesOf(t, suppliesStillOpen(profile, timeline, verdict, now), complex);
  return <VerdictPill verdict={verdict} label={t('profile.line.eligible', { supplies })} />;
}
