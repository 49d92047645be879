import styled from 'styled-components/native';

export const Column = styled.View(({ $gap = 8, $grow }) => ({
  gap: $gap,
  ...($grow && { flex: 1 }),
}));

export const Row = styled.View(({ $gap = 8, $spread, $wrap, $top }) => ({
  flexDirection: 'row',
  alignItems: $top ? 'flex-start' : 'center',
  justifyContent: $spread ? 'space-between' : 'flex-start',
  flexWrap: $wrap ? 'wrap' : 'nowrap',
  gap: $gap,
}));

export const Card = styled.View(({ theme, $tone = 'plain', $gap = 10 }) => ({
  backgroundColor: theme.tones[$tone].fill,
  borderColor: theme.tones[$tone].border,
  borderWidth: 1,
  borderRadius: theme.radius.card,
  padding: theme.gutter,
  gap: $gap,
}));

export const Divider = styled.View(({ theme }) => ({
  height: 1,
  backgroundColor: theme.colors.border,
}));
