import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from './Icon';
import { Body, Strong } from './Typography';

const Centred = styled.View({ alignItems: 'center', gap: 10, padding: '32px 20px' });

/** Stands in for a list that is loading (`busy`), empty or failed. Children say what to do next. */
export function EmptyState({ icon, busy, title, text, children }) {
  const { colors } = useTheme();
  return (
    <Centred role="status">
      {busy ? (
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      ) : (
        <Icon name={icon} size={40} />
      )}
      <Strong $center>{title}</Strong>
      {text ? <Body $center>{text}</Body> : null}
      {children}
    </Centred>
  );
}
