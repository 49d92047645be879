import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { ActionButton, Body, Column, Note, Row, Strong } from '../common';

export const Figure = styled(Strong)({ fontSize: 19, lineHeight: '26px', fontWeight: '800' });

const Amount = styled(Body).attrs({ $bold: true, $color: 'strong' })({ marginLeft: 'auto' });

/** Dates here span years, and a weekday would add nothing. */
export const dottedDay = (day) => day.replaceAll('-', '.');

export const signed = (points) => (points < 0 ? `−${-points}` : `+${points}`);

export function FactRow({ label, value }) {
  return (
    <Row $spread $wrap $gap={4}>
      <Body>{label}</Body>
      <Amount>{value}</Amount>
    </Row>
  );
}

export function Disclosure({ isOpen, label, onChange }) {
  const { t } = useTranslation();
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
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (values.length <= count) return [values, null];
  const label = t('details.showAll', { count: values.length });
  const button = <Disclosure isOpen={isOpen} label={label} onChange={setOpen} />;
  return [isOpen ? values : values.slice(0, count), button];
}

export function PageNote({ page }) {
  const { t } = useTranslation();
  return page ? <Note>{t('details.page', { page })}</Note> : null;
}

export function SeeAnnouncement({ reason }) {
  const { t } = useTranslation();
  return (
    <Column $gap={2}>
      <Strong>{t('details.seeAnnouncement')}</Strong>
      <Note>{reason}</Note>
    </Column>
  );
}
