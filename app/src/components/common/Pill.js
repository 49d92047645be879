import { useTheme } from 'styled-components/native';
import { themedStyles } from '../../theme/themedStyles';
import { LightText } from './Light';

const useStyles = themedStyles(({ type, space }) => ({
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.hair,
    borderRadius: 11,
    ...type.label,
  },
}));

/** A short label in the colours of a `stage` or of a `tone`. */
export function Pill({ label, stage, tone = 'info' }) {
  const styles = useStyles();
  const { stages, tones } = useTheme();
  const colors = stage
    ? { backgroundColor: stages[stage].tint, color: stages[stage].text }
    : { backgroundColor: tones[tone].fill, color: tones[tone].text };
  return <LightText style={[styles.pill, colors]}>{label}</LightText>;
}
