import {
  MIN_DEALS,
  NEWER_HOME_YEARS,
  distinct,
  formatWon,
  gainInWords,
  sharesGainWithFund,
  similarAreaRange,
  sizeOf,
} from '@aptcal/core';
import { useWords } from '../../hooks/useWords';
import { Body, Card, Column, Figure, Heading, Note, Row } from '../common';
import { DealList } from './DealList';
import { DealsChart } from './DealsChart';
import { dottedDay, squareMetres } from './parts';
import { useBenefit } from './useBenefit';

const dealsText = (t, { scope, scopeName, dealCount }) =>
  t(`details.price.deals.${scope}`, { count: dealCount, name: scopeName });

function AgainstNewer({ newer }) {
  const { t } = useWords();
  const years = NEWER_HOME_YEARS;
  if (newer.estimatedGain === null)
    return <Body>{t('details.price.newer.tooFew', { years })}</Body>;
  const { direction, gap } = gainInWords(newer.estimatedGain);
  return (
    <Column $gap="none">
      <Body $bold $color="strong">
        {t(`details.price.newer.${direction}`, { years, amount: formatWon(gap) })}
      </Body>
      <Note>{dealsText(t, newer)}</Note>
    </Column>
  );
}

function Estimate({ complex, size, comparison }) {
  const { t } = useWords();
  const { direction, gap } = gainInWords(size.estimatedGain);
  return (
    <>
      <Figure $color={direction === 'below' ? 'link' : 'strong'}>
        {t(`details.price.${direction}`, { amount: formatWon(gap) })}
      </Figure>
      {size.newer && <AgainstNewer newer={size.newer} />}
      {sharesGainWithFund(complex) && <Body $tone="warning">{t('details.price.fund')}</Body>}
      <DealsChart size={size} day={comparison.periodEnd} />
    </>
  );
}

function Basis({ size, comparison: { periodStart, periodEnd, source } }) {
  const { t } = useWords();
  const { saleAreaM2, buildYears } = size;
  const [least, most] = similarAreaRange(saleAreaM2).map((area) => squareMetres(Math.max(area, 0)));
  const years = buildYears && distinct([buildYears.from, buildYears.to]).join('–');
  const facts = [
    dealsText(t, size),
    `${least}–${most}\u00a0m²`,
    years && t('details.price.built', { years }),
  ];
  const period = `${dottedDay(periodStart)}–${dottedDay(periodEnd)}`;
  return (
    <Column $gap="none">
      <Note>{facts.filter(Boolean).join(' · ')}</Note>
      <Note>{`${period} · ${t('details.source', { source })}`}</Note>
    </Column>
  );
}

/** For the size of `unitType`, or else the one with the most units. Nothing for a rental. */
export function PriceBenefitCard({ complex, unitType }) {
  const { t } = useWords();
  const benefit = useBenefit(complex, unitType);
  if (!benefit) return null;
  const { reason, size } = benefit;
  return (
    <Card testID="price-benefit" $gap="md">
      <Row $spread $wrap $rowGap="none">
        <Heading>{t('details.price.title')}</Heading>
        {size && <Note>{t('details.price.size', { area: sizeOf(size.saleAreaM2) })}</Note>}
      </Row>
      {reason ? (
        <Column $gap="hair">
          <Figure>{t(`details.price.none.${reason}`)}</Figure>
          <Body>{t(`details.price.why.${reason}`, { least: MIN_DEALS })}</Body>
        </Column>
      ) : (
        <Estimate complex={complex} {...benefit} />
      )}
      {size && <Basis {...benefit} />}
      {size && <DealList key={size.saleAreaM2} size={size} />}
    </Card>
  );
}
