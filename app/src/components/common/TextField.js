import styled, { useTheme } from 'styled-components/native';
import { styledType } from '../../theme/scales';
import { Column } from './Layout';
import { Body, Note } from './Typography';

const Box = styled.TextInput(({ theme, $invalid }) => ({
  minHeight: 48,
  padding: '10px 14px',
  borderWidth: 1,
  borderRadius: theme.radius.control,
  borderColor: $invalid ? theme.colors.danger : theme.colors.fieldBorder,
  backgroundColor: theme.colors.card,
  color: theme.colors.strong,
  ...styledType('field'),
}));

export function TextField({ label, hideLabel, hint, error, ...props }) {
  const { colors } = useTheme();
  return (
    <Column $gap="sm">
      {!hideLabel && <Body $bold>{label}</Body>}
      <Box
        aria-label={label}
        aria-invalid={Boolean(error)}
        $invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        {...props}
      />
      {error ? (
        <Note role="alert" $color="danger">
          {error}
        </Note>
      ) : null}
      {hint && !error ? <Note>{hint}</Note> : null}
    </Column>
  );
}
