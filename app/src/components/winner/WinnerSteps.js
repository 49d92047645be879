import { listSteps, outlineWin } from '@aptcal/core';
import { Fragment } from 'react';
import { useNow } from '../../hooks/useNow';
import { useProgress } from '../../hooks/useProgress';
import { useTerms } from '../../hooks/useTerms';
import { useTurn } from '../../hooks/useTurn';
import { Card, Divider } from '../common';
import { ContractStep } from './ContractStep';
import { DocumentsStep } from './DocumentsStep';
import { DownPaymentStep } from './DownPaymentStep';
import { CalendarOffer, PaymentsStep } from './PaymentsStep';
import { ReserveSteps } from './ReserveSteps';

const PARTS = {
  documents: DocumentsStep,
  down: DownPaymentStep,
  contract: ContractStep,
  payments: PaymentsStep,
};

/** The path from the result to the keys, for a winner, a reserve or one who has signed. */
export function WinnerSteps({ timeline }) {
  const { id } = timeline.complex;
  const now = useNow();
  const progress = useProgress(id);
  const terms = useTerms(id);
  const turn = useTurn(timeline, now);
  const steps = listSteps(timeline, { progress, terms }, now);
  const shared = { timeline, terms, progress, turn, now };
  if (progress.status === 'reserve') {
    return (
      <Card testID="reserve-steps">
        <ReserveSteps steps={steps} {...shared} />
      </Card>
    );
  }
  return (
    <>
      {turn?.segment.payment && <CalendarOffer timeline={timeline} />}
      <Card testID="winner-steps" $gap="sm">
        {outlineWin(timeline, { progress, terms }, steps, turn).map((part, index) => {
          const Part = PARTS[part.name];
          return (
            <Fragment key={part.name}>
              {index > 0 && <Divider />}
              <Part number={index + 1} part={part} {...shared} />
            </Fragment>
          );
        })}
      </Card>
    </>
  );
}
