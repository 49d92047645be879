import styled from 'styled-components/native';
import { styledType } from '../../theme/scales';
import { Icon, Touchable } from '../common';

const Target = styled(Touchable)(({ theme }) => ({
  minHeight: theme.touchTarget,
  minWidth: theme.touchTarget,
  maxWidth: '100%',
  justifyContent: 'center',
}));

// Being chosen fills it, which shows without colour and takes no room, as a tick would.
const Face = styled.View(({ theme: { colors, radius, space }, $selected }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.xs,
  padding: `${space.md}px`,
  borderWidth: 1,
  borderRadius: radius.pill,
  borderColor: $selected ? colors.primaryFill : colors.border,
  backgroundColor: $selected ? colors.primaryFill : colors.card,
}));

const Label = styled.Text(({ theme, $color }) => ({
  ...styledType('label'),
  flexShrink: 1,
  color: theme.colors[$color],
}));

/** A chip narrow enough that the bar above a list keeps to one line. `count` follows the label. */
export function BarChip({ label, icon, count, selected = false, role = 'button', ...props }) {
  const color = selected ? 'onFill' : 'body';
  return (
    <Target role={role} aria-checked={role === 'checkbox' ? selected : undefined} {...props}>
      <Face $selected={selected}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Label $color={color}>{label}</Label>
        {count ? <Label $color="danger">{count}</Label> : null}
      </Face>
    </Target>
  );
}
