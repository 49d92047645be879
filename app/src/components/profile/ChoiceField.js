import { Picker } from '@react-native-picker/picker';
import styled, { useTheme } from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { styledType } from '../../theme/scales';
import { Body, Chip, Column, Note, Row } from '../common';

const NONE = '';

const Menu = styled(Picker).attrs(({ theme }) => ({ itemStyle: { color: theme.colors.strong } }))(
  ({ theme }) => ({
    minHeight: 48,
    padding: `0 ${theme.space.lg}px`,
    borderWidth: 1,
    borderRadius: theme.radius.control,
    borderColor: theme.colors.fieldBorder,
    backgroundColor: theme.colors.card,
    color: theme.colors.strong,
    ...styledType('field'),
  }),
);

/** One of `options`, each `{value, label}` with a string value, or null for no answer. */
export function ChoiceField({ label, hint, options, value, onChange }) {
  const { t } = useWords();
  const { colors } = useTheme();
  return (
    <Column $gap="sm">
      <Body $bold>{label}</Body>
      <Menu
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value ?? NONE}
        onValueChange={(chosen) => onChange(chosen === NONE ? null : chosen)}
        dropdownIconColor={colors.muted}
      >
        <Picker.Item label={t('profile.choose')} value={NONE} />
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Menu>
      {hint ? <Note>{hint}</Note> : null}
    </Column>
  );
}

/** One of a few `options`. Tapping the chosen answer again takes it back. */
export function ChipsField({ label, hint, options, value, onChange }) {
  return (
    <Column $gap="hair" role="radiogroup" aria-label={label}>
      <Body $bold>{label}</Body>
      <Row $wrap $rowGap="none">
        {options.map(({ value: answer, label: name }) => (
          <Chip
            key={answer}
            role="radio"
            icon={value === answer ? 'radio-button-on' : 'radio-button-off'}
            label={name}
            selected={value === answer}
            onPress={() => onChange(value === answer ? null : answer)}
          />
        ))}
      </Row>
      {hint ? <Note>{hint}</Note> : null}
    </Column>
  );
}
