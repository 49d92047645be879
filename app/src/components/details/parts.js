import { useState } from 'react';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Column, Note, Row, Strong } from '../common';

const Amount = styled(Body).attrs({ $bold: true, $color: 'strong' })({ marginLeft: 'auto' });

/** Dates here span years, and a weekday would add nothing. */
export const dottedDay = (day) => day.replaceAll('-', '.');

export const squareMetres = (area) => Math.floor(Number((area * 100).toFixed(6))) / 100;

export const signed = (points) => (points < 0 ? `−${-points}` : `+${points}`);

export function FactRow({ label, value }) {
  return (
    <Row $spread $wrap $gap="xs">
      <Body>{label}</Body>
      <Amount>{value}</Amount>
    </Row>
  );
}

export function Disclosure({ isOpen, label, onChange }) {
  const { t } = useWords();
  return (
    <ActionButton
      kind="quiet"
      icon={isOpen ? 'chevron-up' : 'chevron-down'}
      label={isOpen ? t('details.showLess') : label}
      aria-expanded={isOpen}
      onPress={() => onChange(!isOpen)}
    />
  );
}

/** The first `count` values or all of them, and the button that switches, if one is needed. */
export function useFolded(values, count) {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  // The button takes as much room as one more value would.
  if (values.length <= count + 1) return [values, null];
  const label = t('details.showAll', { count: values.length });
  const button = <Disclosure isOpen={isOpen} label={label} onChange={setOpen} />;
  return [isOpen ? values : values.slice(0, count), button];
}

export function PageNote({ page }) {
  const { t } = useWords();
  return page ? <Note>{t('details.page', { page })}</Note> : null;
}

export function SeeAnnouncement({ reason }) {
  const { t } = useWords();
  return (
    <Column $gap="hair">
      <Strong>{t('details.seeAnnouncement')}</Strong>
      <Note>{reason}</Note>
    </Column>
  );
}
