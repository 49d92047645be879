import styled, { useTheme } from 'styled-components/native';
import { styledType } from '../../theme/scales';
import { forgetLastTap } from '../../utils/doubleTaps';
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

export function TextField({ label, hideLabel, hint, error, onChangeText, ...props }) {
  const { colors } = useTheme();
  function type(text) {
    forgetLastTap();
    onChangeText(text);
  }
  return (
    <Column $gap="sm">
      {!hideLabel && <Body $bold>{label}</Body>}
      <Box
        aria-label={label}
        aria-invalid={Boolean(error)}
        $invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        onChangeText={type}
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
