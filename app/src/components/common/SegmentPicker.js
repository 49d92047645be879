import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { useTheme } from 'styled-components/native';

/** One of a few `options`, each `{value, label}`, all in view. */
export function SegmentPicker({ options, value, onChange, style }) {
  const { colors, type, isDark, touchTarget } = useTheme();
  const fontStyle = { ...type.body, fontWeight: '600', color: colors.body };
  return (
    <SegmentedControl
      values={options.map(({ label }) => label)}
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
