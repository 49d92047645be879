// The library's control measures itself at every drawing, and tells a browser's screen reader
// nothing of which segment is chosen.
import { themedStyles } from '../../theme/themedStyles';
import { LightButton, LightText, LightView } from './Light';

const useStyles = themedStyles(({ colors, type, isDark, touchTarget }) => {
  const label = { ...type.body, fontWeight: '600', color: colors.body, textAlign: 'center' };
  const ground = isDark ? colors.card : colors.border;
  return {
    track: {
      flexDirection: 'row',
      minHeight: touchTarget,
      borderRadius: 9,
      backgroundColor: ground,
    },
    segment: {
      flex: 1,
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: ground,
      borderRadius: 9,
    },
    chosen: { backgroundColor: isDark ? colors.rail : colors.card },
    label,
    chosenLabel: { ...label, fontWeight: '700', color: colors.strong },
  };
});

export function SegmentPicker({ options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <LightView role="group" style={[styles.track, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <LightButton
            key={option.label}
            repeats
            aria-pressed={isChosen}
            style={[styles.segment, isChosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            <LightText style={isChosen ? styles.chosenLabel : styles.label}>
              {option.label}
            </LightText>
          </LightButton>
        );
      })}
    </LightView>
  );
}
