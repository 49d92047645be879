import { ownSupply, shortTypeName } from '@aptcal/core';
import { memo } from 'react';
import { useWords } from '../../hooks/useWords';
import { Note, Row, Title } from '../common';
import { WonWarning } from './ContractWarning';
import { NextTurnCard } from './NextTurnCard';

/** Takes the offer's place for a winner or a reserve: where they stand, and what is due next. */
export const ResultHeader = memo(function ResultHeader({ timeline, progress, turn, now }) {
  const { t } = useWords();
  const { status, unitType } = progress;
  const supply = ownSupply(timeline, progress);
  const own = [
    unitType && shortTypeName({ name: unitType }),
    supply && t(`winner.supply.${supply}`),
  ];
  return (
    <>
      {timeline.complex.status !== 'cancelled' && (
        <Row $wrap $rowGap="none">
          <Title maxFontSizeMultiplier={1.4}>{t(`complex.chosen.${status}`)}</Title>
          <Note>{own.filter(Boolean).join(' · ')}</Note>
        </Row>
      )}
      {status === 'won' ? (
        <WonWarning timeline={timeline} turn={turn} now={now} />
      ) : (
        turn && <NextTurnCard timeline={timeline} turn={turn} now={now} />
      )}
    </>
  );
});
