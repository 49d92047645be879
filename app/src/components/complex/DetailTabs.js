// The three tabs that read the details. `choice` is `{unitTypes, unitType, onChoose}`, which they share.
import { isForRent, shortTypeName, specialGroupsOf, unitTypeColumns } from '@aptcal/core';
import { useWords } from '../../hooks/useWords';
import { Body, Card, Heading, LinkRow, Note } from '../common';
import { DetailsStatus } from '../details/DetailsStatus';
import { PastResultsCard } from '../details/PastResultsCard';
import { PointsShare } from '../details/PointsShare';
import { PriceBenefitCard } from '../details/PriceBenefitCard';
import { RentCard } from '../details/RentCard';
import { RentalScoreCard } from '../details/RentalScoreCard';
import { SummaryCard } from '../details/SummaryCard';
import { EligibilityCard } from '../profile/EligibilityCard';
import { PaymentPlanCard } from '../winner/PaymentPlanCard';
import { AboutCard } from './AboutCard';
import { TypeChooser } from './TypeChooser';
import { UnitTypeTable } from './UnitTypeTable';

function SpecialUnits({ unitType }) {
  const { t } = useWords();
  const groups = specialGroupsOf(unitType).map(([group, count]) => {
    const name = t(`details.group.${group}`, { defaultValue: t('complex.types.otherGroups') });
    return `${name}\u00a0${count}`;
  });
  if (!groups.length) return null;
  return (
    <Note>
      {t('complex.types.special', { name: shortTypeName(unitType), groups: groups.join(' · ') })}
    </Note>
  );
}

function UnitTypesCard({ complex, choice }) {
  const { t } = useWords();
  const { unitTypes, unitType } = choice;
  const { money } = unitTypeColumns(complex, unitTypes);
  const amounts = t(`complex.fact.${isForRent(complex) ? 'rent' : 'price'}`);
  return (
    <Card testID="unit-types" $gap="sm">
      <Heading>{t('complex.types.title')}</Heading>
      {unitType ? (
        <>
          <UnitTypeTable complex={complex} {...choice} />
          {!money && <Note>{t('complex.unknown', { names: amounts })}</Note>}
          <SpecialUnits unitType={unitType} />
          <PointsShare complex={complex} unitType={unitType} />
        </>
      ) : (
        <Body>{t('complex.types.none')}</Body>
      )}
    </Card>
  );
}

/** No card is drawn before its data has been read once, so a failure never reads as "no data". */
export function CostTab({ timeline, details, status, choice, onTabChange }) {
  const { t } = useWords();
  const { complex } = timeline;
  const { unitType, unitTypes } = choice;
  const hasRentsByType = unitTypeColumns(complex, unitTypes).money === 'rent';
  return (
    <>
      <DetailsStatus {...status} />
      {(details || unitType) && <UnitTypesCard complex={complex} choice={choice} />}
      {unitType && <PaymentPlanCard timeline={timeline} unitType={unitType} />}
      {isForRent(complex) && !hasRentsByType && <RentCard rent={complex.rent} />}
      <PriceBenefitCard complex={complex} unitType={unitType} />
      {unitType && details?.pastResults.length > 0 && (
        <Card>
          <LinkRow
            icon="podium-outline"
            label={t('complex.types.results', { name: shortTypeName(unitType) })}
            onPress={() => onTabChange('eligibility')}
          />
        </Card>
      )}
    </>
  );
}

export function EligibilityTab({ timeline, details, status, choice }) {
  const { complex } = timeline;
  return (
    <>
      <EligibilityCard timeline={timeline} />
      <DetailsStatus {...status} />
      {details?.pastResults.length > 0 && <TypeChooser complex={complex} {...choice} />}
      <PastResultsCard complex={complex} unitType={choice.unitType} />
    </>
  );
}

export function SummaryTab({ timeline: { complex }, terms, details, status, choice }) {
  return (
    <>
      <DetailsStatus {...status} />
      {details?.summaries.length > 0 && <TypeChooser complex={complex} {...choice} />}
      <SummaryCard complex={complex} unitType={choice.unitType} />
      <RentalScoreCard complex={complex} />
      <AboutCard complex={complex} terms={terms} />
    </>
  );
}
