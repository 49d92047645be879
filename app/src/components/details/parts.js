import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { ActionButton, Body, Column, Note, Row, Strong } from '../common';

export const Figure = styled(Strong)({ fontSize: 19, lineHeight: '26px', fontWeight: '800' });

/** Dates here span years, and a weekday would add nothing. */
export const dottedDay = (day) => day.replaceAll('-', '.');

export const signed = (points) => (points < 0 ? `−${-points}` : `+${points}`);

export function FactRow({ label, value }) {
  return (
    <Row $spread $wrap $gap={4}>
      <Body>{label}</Body>
      <Body $bold $color="strong">
        {value}
      </Body>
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
