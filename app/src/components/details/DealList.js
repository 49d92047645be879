import { formatWon } from '@aptcal/core';
import { Fragment, useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { Column, Divider, Note } from '../common';
import { Disclosure, FactRow, dottedDay, squareMetres, useFolded } from './parts';

const DEALS_AT_FIRST = 5;

function Deal({ deal: { name, price, day, areaM2, floor, presale, buildYear } }) {
  const { t } = useWords();
  const facts = [
    dottedDay(day),
    `${squareMetres(areaM2)}\u00a0m²`,
    floor !== null && t('details.price.floor', { floor }),
    presale
      ? t('details.price.presale')
      : buildYear && t('details.price.built', { years: buildYear }),
  ];
  return (
    <Column $gap="none">
      <FactRow label={name} value={formatWon(price)} />
      <Note>{facts.filter(Boolean).join(' · ')}</Note>
    </Column>
  );
}

function Deals({ deals, dealCount, salePrice, medianPrice }) {
  const { t } = useWords();
  const [shown, foldButton] = useFolded(deals, DEALS_AT_FIRST);
  return (
    <>
      <FactRow label={t('details.price.sale')} value={formatWon(salePrice)} />
      {medianPrice !== null && (
        <FactRow label={t('details.price.median')} value={formatWon(medianPrice)} />
      )}
      {shown.map((deal, index) => (
        <Fragment key={index}>
          <Divider />
          <Deal deal={deal} />
        </Fragment>
      ))}
      {deals.length < dealCount && (
        <Note>{t('details.price.someOf', { listed: deals.length, all: dealCount })}</Note>
      )}
      {foldButton}
    </>
  );
}

/** The chart's deals as text, nearest first. */
export function DealList({ size }) {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  if (size.deals.length === 0) return null;
  return (
    <>
      <Disclosure isOpen={isOpen} label={t('details.price.nearest')} onChange={setOpen} />
      {isOpen && <Deals {...size} />}
    </>
  );
}
