import { priceBasis } from '@aptcal/core';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { themedStyles } from '../../theme/themedStyles';
import { Body, Column, Icon, LightButton, Note, Touchable } from '../common';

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

const Tick = ({ isOn }) => (
  <Icon name={isOn ? 'checkbox' : 'square-outline'} size={24} color="link" />
);

const useStyles = themedStyles(({ touchTarget }) => ({
  box: { width: touchTarget, height: touchTarget, alignItems: 'center', justifyContent: 'center' },
}));

export function CheckBox({ label, isOn, onChange }) {
  const styles = useStyles();
  return (
    <LightButton
      role="checkbox"
      aria-label={label}
      aria-checked={isOn}
      style={styles.box}
      onPress={() => onChange(!isOn)}
    >
      <Tick isOn={isOn} />
    </LightButton>
  );
}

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

/** Where the amounts come from. */
export function PriceBasis({ complex, page, isTyped }) {
  const { t } = useWords();
  const basis = isTyped ? 'typed' : priceBasis(complex);
  const source = page ? t('winner.checkPage', { page }) : t('winner.checkAnnouncement');
  return <Note>{`${t(`winner.basis.${basis}`)} ${source}`}</Note>;
}
