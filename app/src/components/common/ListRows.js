import styled, { useTheme } from 'styled-components/native';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';
import { Body, Note } from './Typography';

const frame = ({ theme }) => ({
  minHeight: theme.touchTarget,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
});
const PlainRow = styled.View(frame);
const PressableRow = styled(Touchable)(frame);

function Wording({ label, hint, color = 'strong' }) {
  return (
    <Column $grow $gap="none">
      <Body $color={color}>{label}</Body>
      {hint ? <Note>{hint}</Note> : null}
    </Column>
  );
}

export function SwitchRow({ label, spokenLabel = label, hint, value, onChange }) {
  const { colors } = useTheme();
  return (
    <PlainRow>
      <Wording label={label} hint={hint} />
      <Toggle
        // A phone's switch ignores aria-label.
        accessibilityLabel={spokenLabel}
        value={value}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ true: colors.primary, false: colors.fieldBorder }}
        thumbColor={colors.onFill}
        activeThumbColor={colors.onFill}
      />
    </PlainRow>
  );
}

/** Opens another screen, or with `danger` starts something that deletes. */
export function LinkRow({ icon, label, hint, danger, ...props }) {
  return (
    <PressableRow {...props}>
      {icon && <Icon name={icon} color={danger ? 'danger' : 'link'} />}
      <Wording label={label} hint={hint} color={danger ? 'danger' : 'strong'} />
      <Icon name="chevron-forward" size={18} />
    </PressableRow>
  );
}
