import { MIN_DEALS, similarAreaRange } from '@aptcal/core';
import { Fragment, useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { formatWon } from '../../utils/formatWon';
import { Body, Card, Column, Divider, Figure, Heading, Note } from '../common';
import { Disclosure, FactRow, dottedDay } from './parts';

const MANWON = 10_000;

const squareMetres = (area) => Math.floor(Number((area * 100).toFixed(6))) / 100;

function Deal({ deal }) {
  const { t } = useWords();
  const facts = [
    dottedDay(deal.dealDate),
    `${squareMetres(deal.areaM2)} m²`,
    deal.floor !== null && t('details.price.floor', { floor: deal.floor }),
    deal.presale && t('details.price.presale'),
  ];
  return (
    <Column $gap="none">
      <FactRow label={deal.compareName} value={formatWon(deal.dealPrice)} />
      <Note>{facts.filter(Boolean).join(' · ')}</Note>
    </Column>
  );
}

function Estimate({ estimatedGain, salePrice, saleAreaM2, medianPrice }) {
  const { t } = useWords();
  // Deals are reported in 만 원, so anything finer would be false precision.
  const gap = Math.round(Math.abs(estimatedGain) / MANWON) * MANWON;
  const direction = gap === 0 ? 'level' : estimatedGain < 0 ? 'below' : 'above';
  return (
    <>
      <Figure $color={direction === 'below' ? 'link' : 'strong'}>
        {t(`details.price.${direction}`, { amount: formatWon(gap) })}
      </Figure>
      <Column $gap="hair">
        <FactRow
          label={t('details.price.sale', { area: Math.floor(saleAreaM2) })}
          value={formatWon(salePrice)}
        />
        <FactRow label={t('details.price.median')} value={formatWon(medianPrice)} />
      </Column>
    </>
  );
}

function Basis({ dealCount, scope, scopeName, saleAreaM2, periodStart, periodEnd, source }) {
  const { t } = useWords();
  const [least, most] = similarAreaRange(saleAreaM2).map((area) => squareMetres(Math.max(area, 0)));
  const deals = t(`details.price.deals.${scope}`, { count: dealCount, name: scopeName });
  const period = `${dottedDay(periodStart)}–${dottedDay(periodEnd)}`;
  return (
    <Column $gap="none">
      <Note>{`${deals} · ${least}–${most} m²`}</Note>
      <Note>{`${period} · ${t('details.source', { source })}`}</Note>
    </Column>
  );
}

export function PriceBenefitCard({ benchmarks }) {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  const [comparison] = benchmarks;
  return (
    <Card testID="price-benefit">
      <Heading>{t('details.price.title')}</Heading>
      {comparison?.estimatedGain == null ? (
        <Column $gap="hair">
          <Figure>{t('details.price.notEnough')}</Figure>
          <Body>{t(`details.price.${comparison ? 'tooFew' : 'none'}`, { least: MIN_DEALS })}</Body>
        </Column>
      ) : (
        <Estimate {...comparison} />
      )}
      {comparison && <Basis {...comparison} />}
      {isOpen &&
        benchmarks.map((deal, index) => (
          <Fragment key={index}>
            <Divider />
            <Deal deal={deal} />
          </Fragment>
        ))}
      {comparison && (
        <Disclosure isOpen={isOpen} label={t('details.price.nearest')} onChange={setOpen} />
      )}
    </Card>
  );
}
