import styled from 'styled-components/native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Body } from './Typography';

// The target is taller than the pill that it shows.
const Target = styled(Touchable)(({ theme }) => ({
  minHeight: theme.touchTarget,
  maxWidth: '100%',
  justifyContent: 'center',
}));

const Face = styled.View(({ theme, $tone }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap: 4,
  padding: '7px 12px',
  borderWidth: 1,
  borderRadius: theme.radius.pill,
  borderColor: theme.tones[$tone].border,
  backgroundColor: theme.tones[$tone].fill,
}));

/** A choice that is on or off. Give `role="radio"` to one of several, or `"button"` to an opener. */
export function Chip({ label, selected = false, icon, role = 'checkbox', ...props }) {
  const tone = selected ? 'info' : 'plain';
  const shownIcon = icon ?? (selected && 'checkmark');
  return (
    <Target role={role} aria-checked={role === 'button' ? undefined : selected} {...props}>
      <Face $tone={tone}>
        {shownIcon && <Icon name={shownIcon} size={16} tone={tone} />}
        <Body $tone={tone} $bold={selected}>
          {label}
        </Body>
      </Face>
    </Target>
  );
}

/** Wraps chips. Their tall targets already space the rows. */
export const ChipRow = styled.View({
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: 6,
});
