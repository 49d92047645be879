import styled from 'styled-components/native';
import { Column, Icon, Touchable } from '../common';

const Frame = styled(Touchable)(({ theme }) => ({
  minHeight: theme.touchTarget,
  flexDirection: 'row',
  alignItems: 'center',
  gap: theme.space.xs,
}));

/** A row that opens to more, below it. */
export function Opener({ isOpen, onChange, tone, children, ...props }) {
  return (
    <Frame aria-expanded={isOpen} onPress={() => onChange(!isOpen)} {...props}>
      <Column $grow $gap="hair">
        {children}
      </Column>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} tone={tone} />
    </Frame>
  );
}
