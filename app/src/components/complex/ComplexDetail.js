import { isFinished } from '@aptcal/core';
import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useFindTurn } from '../../hooks/useFindTurn';
import { selectProgress } from '../../store/preferences';
import { selectWatchItem } from '../../store/watch';
import { OpenInApp } from '../account/OpenInApp';
import { UpcomingAlerts } from '../alerts/UpcomingAlerts';
import { ContentBanner } from '../calendar/ContentBanner';
import { Page } from '../common';
import { DetailCards } from '../details/DetailCards';
import { EligibilityCard } from '../profile/EligibilityCard';
import { AppointmentSheet } from './AppointmentSheet';
import { ContractWarning, WonWarning } from './ContractWarning';
import { NextTurnCard } from './NextTurnCard';
import { StatusCallouts } from './StatusCallouts';
import { ProgressCard } from './ProgressCard';
import { SlotsCard } from './SlotsCard';
import { SourceLinks } from './SourceLinks';
import { StageTimeline } from './StageTimeline';
import { WinnerCard } from './WinnerCard';

/** The winner announcement to show: until the user has a result, or the complex has ended. */
function awaitedWinner({ segments }, progress, now) {
  if (isFinished(progress) || ['won', 'reserve'].includes(progress.status)) return null;
  const winners = segments.filter(({ stage }) => stage === 'winnerAnnounce');
  const hasMore = progress.status === 'applied' || segments.some(({ over }) => now < over);
  return winners.find(({ over }) => now < over) ?? (hasMore ? winners.at(-1) : null);
}

export function ComplexDetail({ timeline }) {
  const { complex } = timeline;
  const now = useNow();
  const progress = useSelector((state) => selectProgress(state, complex.id));
  const isStarred = useSelector((state) => Boolean(selectWatchItem(state, complex.id)));
  const turn = useFindTurn()(timeline, now);
  const [isBooking, setBooking] = useState(false);
  const page = useRef(null);
  const hasWon = progress.status === 'won';
  const isCancelled = complex.status === 'cancelled';
  const winner = awaitedWinner(timeline, progress, now);
  const isWinnerNext = Boolean(winner) && turn?.segment === winner;
  const book = () => setBooking(true);

  // The warning moves to the top on "Won", and the user goes with it.
  useEffect(() => {
    if (hasWon) page.current.scrollTo({ y: 0 });
  }, [hasWon]);

  const slots = (!isCancelled || progress.appointments.length > 0) && (
    <SlotsCard timeline={timeline} now={now} onAddAppointment={book} />
  );
  const winnerCard = winner && (
    <WinnerCard timeline={timeline} segment={winner} isNextTurn={isWinnerNext} now={now} />
  );
  // The midnight alert lands here, so the way to the result goes above the stages that are over.
  const isResultOut = winner && now >= winner.start;
  return (
    <Page ref={page}>
      {hasWon && <WonWarning timeline={timeline} now={now} />}
      <ContentBanner />
      <StatusCallouts timeline={timeline} />
      {hasWon && slots}
      {isResultOut && winnerCard}
      <StageTimeline timeline={timeline} now={now} />
      {turn && !isWinnerNext && !hasWon && (
        <NextTurnCard timeline={timeline} turn={turn} now={now} />
      )}
      {!isResultOut && winnerCard}
      {(!isCancelled || progress.status) && (
        <ProgressCard timeline={timeline} isStarred={isStarred} now={now} onAddAppointment={book} />
      )}
      {!hasWon && !isCancelled && <ContractWarning timeline={timeline} now={now} />}
      {!hasWon && slots}
      {isStarred && <UpcomingAlerts complexId={complex.id} />}
      <OpenInApp complexId={complex.id} />
      <EligibilityCard timeline={timeline} />
      <DetailCards complex={complex} />
      <SourceLinks timeline={timeline} />
      {isBooking && (
        <AppointmentSheet timeline={timeline} now={now} onClose={() => setBooking(false)} />
      )}
    </Page>
  );
}
