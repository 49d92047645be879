import { formatWon } from '@aptcal/core';
import { useWords } from '../../hooks/useWords';
import { Card, Heading, Note } from '../common';
import { FactRow } from './parts';

/** A rental's stand-in for the price benefit. With no amount known, the Rent tab says where to look. */
export function RentCard({ rent }) {
  const { t } = useWords();
  const known = ['deposit', 'monthly'].filter((part) => rent?.[part] != null);
  if (known.length === 0) return null;
  return (
    <Card>
      <Heading>{t('details.rent.title')}</Heading>
      {known.map((part) => (
        <FactRow key={part} label={t(`details.rent.${part}`)} value={formatWon(rent[part])} />
      ))}
      <Note>{t('details.rent.note')}</Note>
    </Card>
  );
}
