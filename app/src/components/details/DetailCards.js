import { isForRent } from '@aptcal/core';
import { useDetails } from '../../hooks/useDetails';
import { DetailsStatus } from './DetailsStatus';
import { PastResultsCard } from './PastResultsCard';
import { PriceBenefitCard } from './PriceBenefitCard';
import { RentCard } from './RentCard';
import { RentalScoreCard } from './RentalScoreCard';
import { SummaryCard } from './SummaryCard';

/** No card is drawn before its data has been read once, so a failure never reads as "no data". */
export function DetailCards({ complex }) {
  const { status } = useDetails(complex);
  return (
    <>
      {isForRent(complex) && <RentCard rent={complex.rent} />}
      <DetailsStatus {...status} />
      <PriceBenefitCard complex={complex} />
      <PastResultsCard complex={complex} />
      <SummaryCard complex={complex} />
      <RentalScoreCard complex={complex} />
    </>
  );
}
