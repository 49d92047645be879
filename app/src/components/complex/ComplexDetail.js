import { DAY, awaitedResult, kstInstant, warningFor } from '@aptcal/core';
import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useProgress } from '../../hooks/useProgress';
import { useTurn } from '../../hooks/useTurn';
import { selectWatchItem } from '../../store/watch';
import { OpenInApp } from '../account/OpenInApp';
import { UpcomingAlerts } from '../alerts/UpcomingAlerts';
import { ContentBanner } from '../calendar/ContentBanner';
import { Page } from '../common';
import { DetailCards } from '../details/DetailCards';
import { EligibilityCard } from '../profile/EligibilityCard';
import { AppointmentSheet } from './AppointmentSheet';
import { ContractWarning, WonWarning } from './ContractWarning';
import { HeaderActions } from './HeaderActions';
import { NextTurnCard } from './NextTurnCard';
import { StatusCallouts } from './StatusCallouts';
import { ProgressCard } from './ProgressCard';
import { SlotsCard } from './SlotsCard';
import { SourceLinks } from './SourceLinks';
import { StageTimeline } from './StageTimeline';
import { WinnerCard } from './WinnerCard';

export function ComplexDetail({ timeline, embedded }) {
  const { complex } = timeline;
  const now = useNow();
  const progress = useProgress(complex.id);
  const isStarred = useSelector((state) => Boolean(selectWatchItem(state, complex.id)));
  const turn = useTurn(timeline, now);
  const [isBooking, setBooking] = useState(false);
  const page = useRef(null);
  const warning = warningFor(timeline, progress);
  const hasWon = warning === 'won';
  const isCancelled = complex.status === 'cancelled';
  const winner = awaitedResult(timeline, progress, now);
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
  // It leads from the day before, so that at midnight it turns into the result where it stands.
  const isResultNear = winner && now >= kstInstant(winner.firstDay) - DAY;
  return (
    <Page ref={page}>
      {embedded && <HeaderActions complex={complex} />}
      <StatusCallouts timeline={timeline} />
      {hasWon && <WonWarning timeline={timeline} turn={turn} now={now} />}
      <ContentBanner />
      {hasWon && slots}
      {isResultNear && winnerCard}
      <StageTimeline timeline={timeline} now={now} />
      {turn && !isWinnerNext && !hasWon && (
        <NextTurnCard timeline={timeline} turn={turn} now={now} />
      )}
      {!isResultNear && winnerCard}
      {(!isCancelled || progress.status) && (
        <ProgressCard timeline={timeline} isStarred={isStarred} now={now} onAddAppointment={book} />
      )}
      {warning === 'ifWon' && <ContractWarning timeline={timeline} now={now} />}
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
