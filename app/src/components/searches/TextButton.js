import styled from 'styled-components/native';
import { Body, Icon, Touchable } from '../common';

const Target = styled(Touchable)(({ theme }) => ({
  minHeight: theme.touchTarget,
  flexShrink: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: theme.space.xs,
}));

/** A link-coloured action that lines up with the text around it. */
export const TextButton = ({ label, icon, ...props }) => (
  <Target {...props}>
    {icon && <Icon name={icon} size={16} color="link" />}
    <Body $bold $color="link">
      {label}
    </Body>
  </Target>
);
