import { isForRent } from '@aptcal/core';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadDetails, selectDetails, selectDetailsRequest } from '../../store/details';
import { DetailsStatus } from './DetailsStatus';
import { PastResultsCard } from './PastResultsCard';
import { PriceBenefitCard } from './PriceBenefitCard';
import { RentCard } from './RentCard';
import { RentalScoreCard } from './RentalScoreCard';
import { SummaryCard } from './SummaryCard';

const SCORED_TYPES = ['publicRental', 'happyHousing'];

function LoadedCards({ complex, routes }) {
  const tables = routes.scoreTables.records;
  const isScored = SCORED_TYPES.includes(complex.housingType) || tables.length > 0;
  return (
    <>
      {!isForRent(complex) && <PriceBenefitCard benchmarks={routes.benchmarks.records} />}
      <PastResultsCard complex={complex} results={routes.pastResults.records} />
      <SummaryCard summaries={routes.summaries.records} />
      {isScored && <RentalScoreCard complexId={complex.id} tables={tables} />}
    </>
  );
}

/** No card is drawn before its data has been read once, so a failure never reads as "no data". */
export function DetailCards({ complex }) {
  const { id, updatedAt } = complex;
  const dispatch = useDispatch();
  const details = useSelector((state) => selectDetails(state, id));
  const request = useSelector((state) => selectDetailsRequest(state, id));
  useEffect(() => {
    dispatch(loadDetails(id));
  }, [dispatch, id, updatedAt]);

  return (
    <>
      {isForRent(complex) && <RentCard rent={complex.rent} />}
      <DetailsStatus
        request={request}
        readAt={details?.readAt}
        onRetry={() => dispatch(loadDetails(id))}
      />
      {details && <LoadedCards key={id} complex={complex} routes={details.routes} />}
    </>
  );
}
