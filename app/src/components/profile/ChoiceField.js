import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { themedStyles } from '../../theme/themedStyles';
import { Body, Chip, Column, Note, Row } from '../common';

const NONE = '';

const useStyles = themedStyles(({ colors, font, radius }) => ({
  picker: {
    minHeight: 48,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
    color: colors.strong,
    fontFamily: font,
    fontSize: 16,
  },
  item: { color: colors.strong },
}));

/** One of `options`, each `{value, label}` with a string value, or null for no answer. */
export function ChoiceField({ label, hint, options, value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Column $gap={6}>
      <Body $bold>{label}</Body>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value ?? NONE}
        onValueChange={(chosen) => onChange(chosen === NONE ? null : chosen)}
        dropdownIconColor={colors.muted}
        style={styles.picker}
        itemStyle={styles.item}
      >
        <Picker.Item label={t('profile.choose')} value={NONE} />
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
      {hint ? <Note>{hint}</Note> : null}
    </Column>
  );
}

/** Tapping the chosen answer again takes it back. */
export function YesNoField({ label, hint, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Column $gap={2} role="radiogroup" aria-label={label}>
      <Body $bold>{label}</Body>
      <Row $wrap>
        {[true, false].map((answer) => (
          <Chip
            key={answer}
            role="radio"
            icon={value === answer ? 'radio-button-on' : 'radio-button-off'}
            label={t(answer ? 'profile.yes' : 'profile.no')}
            selected={value === answer}
            onPress={() => onChange(value === answer ? null : answer)}
          />
        ))}
      </Row>
      {hint ? <Note>{hint}</Note> : null}
    </Column>
  );
}
