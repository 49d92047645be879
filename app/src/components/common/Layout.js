// `$gap` and the like name a step of the theme's spacing scale.
import styled from 'styled-components/native';
import { pageColumn } from '../../theme/pageColumn';

export const Fill = styled.View({ flex: 1 });

export const Column = styled.View(({ theme, $gap = 'md', $grow }) => ({
  gap: theme.space[$gap],
  ...($grow && { flex: 1 }),
}));

export const Row = styled.View(
  ({ theme, $gap = 'md', $rowGap = $gap, $spread, $wrap, $top, $grow }) => ({
    flexDirection: 'row',
    alignItems: $top ? 'flex-start' : 'center',
    justifyContent: $spread ? 'space-between' : 'flex-start',
    flexWrap: $wrap ? 'wrap' : 'nowrap',
    columnGap: theme.space[$gap],
    rowGap: theme.space[$rowGap],
    ...($grow && { flex: 1 }),
  }),
);

export const PageColumn = styled.View(({ theme, $gap = 'xl', $above, $below }) => ({
  ...pageColumn(theme),
  paddingTop: theme.space[$above] ?? theme.gutter,
  paddingBottom: theme.space[$below] ?? theme.gutter,
  gap: theme.space[$gap],
}));

export const Card = styled.View(({ theme, $tone = 'plain', $gap = 'lg' }) => ({
  backgroundColor: theme.tones[$tone].fill,
  borderColor: theme.tones[$tone].border,
  borderWidth: 1,
  borderRadius: theme.radius.card,
  padding: theme.gutter,
  gap: theme.space[$gap],
}));

export const Divider = styled.View(({ theme }) => ({
  height: 1,
  backgroundColor: theme.colors.border,
}));
