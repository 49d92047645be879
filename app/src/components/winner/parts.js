import { formatWon, paymentDay, paymentLabel, priceBasis } from '@aptcal/core';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Body, Column, Icon, Note, Row, Touchable } from '../common';

const Line = styled(Touchable)(({ theme }) => ({
  minHeight: theme.touchTarget,
  flexDirection: 'row',
  alignItems: 'center',
  gap: theme.space.md,
}));

const Boxed = styled(Line)(({ theme }) => ({
  padding: `${theme.space.xs}px ${theme.space.xl}px`,
  borderWidth: 1,
  borderColor: theme.colors.border,
  borderRadius: theme.radius.control,
}));

const Box = styled(Touchable)(({ theme }) => ({
  width: theme.touchTarget,
  height: theme.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
}));

const Shrinking = styled(Column)({ flexShrink: 1 });

const Tick = ({ isOn }) => (
  <Icon name={isOn ? 'checkbox' : 'square-outline'} size={24} color="link" />
);

export const CheckBox = ({ label, isOn, onChange }) => (
  <Box role="checkbox" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
    <Tick isOn={isOn} />
  </Box>
);

export const CheckRow = ({ label, hint, isOn, onChange }) => (
  <Line role="checkbox" aria-checked={isOn} onPress={() => onChange(!isOn)}>
    <Tick isOn={isOn} />
    <Column $grow $gap="none">
      <Body $color="strong">{label}</Body>
      {hint ? <Note>{hint}</Note> : null}
    </Column>
  </Line>
);

/** A framed line that does one thing, named at its right: a value to change, or "Copy". */
export const FramedRow = ({ icon, label, action, ...props }) => (
  <Boxed {...props}>
    {icon && <Icon name={icon} size={18} />}
    <Column $grow>
      <Body>{label}</Body>
    </Column>
    <Body $bold $color="link" $right>
      {action}
    </Body>
  </Boxed>
);

/** A payment's name, day and amount. */
export function PaymentFacts({ payment, color = 'strong' }) {
  const words = useWords();
  const { percent, amount, isByLoan } = payment;
  const notes = [paymentDay(words, payment), isByLoan && words.t('winner.payment.byLoan')];
  return (
    <Row $spread $wrap $rowGap="none">
      <Shrinking $gap="none">
        <Body $bold $color={color}>
          {paymentLabel(words, payment) + (percent === null ? '' : ` · ${percent}%`)}
        </Body>
        <Note>{notes.filter(Boolean).join(' · ')}</Note>
      </Shrinking>
      {amount !== null && (
        <Body $bold $color={color}>
          {formatWon(amount)}
        </Body>
      )}
    </Row>
  );
}

/** Where the amounts come from. */
export function PriceBasis({ complex, page, isTyped }) {
  const { t } = useWords();
  const basis = isTyped ? 'typed' : priceBasis(complex);
  const source = page ? t('winner.checkPage', { page }) : t('winner.checkAnnouncement');
  return <Note>{`${t(`winner.basis.${basis}`)} ${source}`}</Note>;
}
