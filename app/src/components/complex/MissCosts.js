import { workOutMissPenalty } from '@aptcal/core';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Body, Column, Note, Row } from '../common';

const Bullet = styled(Body).attrs({ 'aria-hidden': true })({ flexShrink: 0 });

function rewinCost(t, { years, kind }, winnerDay) {
  if (years === null) return kind === 'restricted' && t('complex.miss.rewinUnknown');
  if (years === 0) return kind === 'restricted' && t('complex.miss.rewinNone');
  if (!winnerDay) return t('complex.miss.rewin', { count: years });
  return t('complex.miss.rewinUntil', {
    count: years,
    year: Number(winnerDay.slice(0, 4)) + years,
  });
}

/** The particulars of what missing the contract costs, and the law that says so. */
export function MissCosts({ timeline: { complex, segments }, tone }) {
  const { t } = useWords();
  const penalty = workOutMissPenalty(complex);
  const winnerDay = segments.find(({ stage }) => stage === 'winnerAnnounce')?.firstDay;
  const costs = [
    penalty.accountSpent && t('complex.miss.accountSpent'),
    rewinCost(t, penalty, winnerDay),
    penalty.priorityBarred && t('complex.miss.priorityBarred'),
  ].filter(Boolean);
  const sources = [
    t(penalty.accountSpent ? 'complex.miss.lawRanked' : 'complex.miss.law'),
    penalty.page ? t('complex.announcementPage', { page: penalty.page }) : t('complex.miss.check'),
  ];
  return (
    <Column $gap="xs">
      {penalty.accountSpent && (
        <Body $bold $tone={tone}>
          {t('complex.miss.stillAWinner')}
        </Body>
      )}
      {costs.map((cost) => (
        <Row key={cost} $top $gap="sm">
          <Bullet $tone={tone}>•</Bullet>
          <Body $tone={tone}>{cost}</Body>
        </Row>
      ))}
      <Note $tone={tone}>{sources.join(' · ')}</Note>
    </Column>
  );
}
