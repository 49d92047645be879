import { DAY, awaitedResult, kstInstant, warningFor, wasChosen } from '@aptcal/core';
import { memo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectWatchItem } from '../../store/watch';
import { OpenInApp } from '../account/OpenInApp';
import { UpcomingAlerts } from '../alerts/UpcomingAlerts';
import { WinnerSteps } from '../winner/WinnerSteps';
import { AppointmentSheet } from './AppointmentSheet';
import { CalendarLinks } from './CalendarLinks';
import { ContractWarning } from './ContractWarning';
import { NextTurnCard } from './NextTurnCard';
import { ProgressCard } from './ProgressCard';
import { StageTimeline } from './StageTimeline';
import { WinnerCard } from './WinnerCard';

const Schedule = memo(function Schedule({ timeline, progress, turn, now }) {
  const { complex, days } = timeline;
  const isStarred = useSelector((state) => Boolean(selectWatchItem(state, complex.id)));
  const [isBooking, setBooking] = useState(false);
  const isChosen = wasChosen(progress);
  const isCancelled = complex.status === 'cancelled';
  const winner = awaitedResult(timeline, progress, now);
  const isWinnerNext = Boolean(winner) && turn?.segment === winner;
  // It leads from the day before, so that at midnight it turns into the result where it stands.
  const isResultNear = winner && now >= kstInstant(winner.firstDay) - DAY;
  // A winner's steps hold their appointments.
  const mayBook = !isChosen && (!isCancelled || progress.appointments.length > 0);
  return (
    <>
      {isChosen && <WinnerSteps timeline={timeline} />}
      {(isResultNear || isWinnerNext) && (
        <WinnerCard timeline={timeline} segment={winner} isNextTurn={isWinnerNext} now={now} />
      )}
      {turn && !isWinnerNext && !isChosen && (
        <NextTurnCard timeline={timeline} turn={turn} now={now} />
      )}
      <StageTimeline
        timeline={timeline}
        now={now}
        onAddAppointment={mayBook && (() => setBooking(true))}
      />
      {warningFor(timeline, progress) === 'ifWon' && (
        <ContractWarning timeline={timeline} now={now} />
      )}
      {(!isCancelled || progress.status) && (
        <ProgressCard timeline={timeline} isStarred={isStarred} now={now} />
      )}
      {isStarred && <UpcomingAlerts complexId={complex.id} />}
      {days && <CalendarLinks timeline={timeline} />}
      <OpenInApp complexId={complex.id} />
      {isBooking && (
        <AppointmentSheet timeline={timeline} now={now} onClose={() => setBooking(false)} />
      )}
    </>
  );
});

/** It takes nothing of the details, so it is not drawn again as they load. */
export const ScheduleTab = ({ timeline, progress, turn, now }) => (
  <Schedule timeline={timeline} progress={progress} turn={turn} now={now} />
);
