import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { useTheme } from 'styled-components/native';
import { useWords } from '../../hooks/useWords';

/** One of a few `options`, each `{value, label}`, all in view. */
export function SegmentPicker({ options, value, onChange, style }) {
  const { colors, type, isDark, touchTarget } = useTheme();
  const { t } = useWords();
  const labels = options.map(({ label }) => label);
  const fontStyle = { ...type.body, fontWeight: '600', color: colors.body };
  return (
    <SegmentedControl
      values={labels}
      // Android speaks each tab's test id, which is otherwise its index.
      testIDS={labels}
      accessibilityHintSeperator={t('common.outOf')}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => onChange(options[nativeEvent.selectedSegmentIndex].value)}
      appearance={isDark ? 'dark' : 'light'}
      backgroundColor={isDark ? colors.card : colors.border}
      tintColor={isDark ? colors.rail : colors.card}
      fontStyle={fontStyle}
      activeFontStyle={{ ...fontStyle, fontWeight: '700', color: colors.strong }}
      style={[{ height: touchTarget }, style]}
    />
  );
}
