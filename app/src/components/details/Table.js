import styled from 'styled-components/native';

export const Table = styled.View.attrs({ role: 'table' })({});

export const TableRow = styled.View.attrs({ role: 'row' })(({ theme }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap: theme.space.sm,
  padding: `${theme.space.sm}px 0`,
  borderBottomWidth: 1,
  borderColor: theme.colors.border,
}));

/** `$share` is its part of the width. All but the `$first` hold figures, and stand to the right. */
export const Cell = styled.View.attrs(({ role = 'cell' }) => ({ role }))(({ $share, $first }) => ({
  flex: $share,
  alignItems: $first ? 'flex-start' : 'flex-end',
}));
