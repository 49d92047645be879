import { describeTurn } from '@aptcal/core';
import { memo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useProgress } from '../../hooks/useProgress';
import { useTerms } from '../../hooks/useTerms';
import { useTurn } from '../../hooks/useTurn';
import { VerdictBadge } from '../profile/VerdictBadge';
import { ComplexCard } from '../schedule/ComplexCard';
import { OfferFacts } from '../schedule/OfferFacts';
import { StatusFlags } from '../schedule/StatusFlags';
import { TurnLines } from '../schedule/TurnLines';
import { NewMark } from '../searches/NewMark';

export const SearchRow = memo(function SearchRow({ words, timeline, onOpen }) {
  const now = useNow();
  const { complex } = timeline;
  const turn = useTurn(timeline, now);
  const progress = useProgress(complex.id);
  const terms = useTerms(complex.id);
  const described = describeTurn(words, turn, { timeline, progress, terms }, now);
  const marks = (
    <>
      <NewMark complexId={complex.id} />
      <StatusFlags words={words} timeline={timeline} />
    </>
  );
  return (
    <ComplexCard testID="search-row" complex={complex} marks={marks} onOpen={onOpen}>
      <OfferFacts words={words} timeline={timeline} />
      <TurnLines
        turn={described}
        stage={turn?.segment.stage}
        before={<VerdictBadge timeline={timeline} />}
        withCountdown
      />
    </ComplexCard>
  );
});
