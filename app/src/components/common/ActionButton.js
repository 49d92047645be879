import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Strong } from './Typography';

const KINDS = {
  filled: { fill: 'primaryFill', border: 'primaryFill', ink: 'onFill' },
  danger: { fill: 'dangerFill', border: 'dangerFill', ink: 'onFill' },
  outlined: { fill: 'card', border: 'primary', ink: 'link' },
  quiet: { ink: 'link' },
};

const Frame = styled(Touchable)(({ theme, $look }) => ({
  minHeight: theme.touchTarget + 2,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 6,
  padding: '8px 14px',
  borderRadius: theme.radius.control,
  borderWidth: 1,
  borderColor: theme.colors[$look.border] ?? 'transparent',
  backgroundColor: theme.colors[$look.fill] ?? 'transparent',
}));

export function ActionButton({ label, kind = 'filled', icon, busy, disabled, ...props }) {
  const { colors } = useTheme();
  const look = KINDS[kind];
  return (
    <Frame $look={look} disabled={disabled || busy} aria-busy={busy} {...props}>
      {busy && <ActivityIndicator aria-hidden color={colors[look.ink]} />}
      {icon && !busy && <Icon name={icon} size={18} color={look.ink} />}
      <Strong $color={look.ink} $center>
        {label}
      </Strong>
    </Frame>
  );
}
