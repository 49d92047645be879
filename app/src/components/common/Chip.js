import { themedStyles } from '../../theme/themedStyles';
import { Icon } from './Icon';
import { LightButton, LightText, LightView } from './Light';

const useStyles = themedStyles(({ tones, type, space, radius, touchTarget }) => {
  const face = ({ border, fill }) => ({
    paddingVertical: 7,
    paddingHorizontal: space.xl,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: border,
    backgroundColor: fill,
  });
  const label = { flexShrink: 1, ...type.body };
  return {
    // The target is taller than the pill that it shows.
    target: { minHeight: touchTarget, maxWidth: '100%', justifyContent: 'center' },
    face: face(tones.plain),
    selectedFace: face(tones.info),
    withIcon: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    label: { ...label, color: tones.plain.text },
    selectedLabel: { ...label, fontWeight: '700', color: tones.info.text },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  };
});

/** A choice that is on or off. Give `role="radio"` to one of several, or `"button"` to an opener. */
export function Chip({ label, selected = false, icon, role = 'checkbox', ...props }) {
  const styles = useStyles();
  const shownIcon = icon ?? (selected && 'checkmark');
  const face = selected ? styles.selectedFace : styles.face;
  const words = selected ? styles.selectedLabel : styles.label;
  return (
    <LightButton
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...props}
    >
      {shownIcon ? (
        <LightView style={[face, styles.withIcon]}>
          <Icon name={shownIcon} size={16} tone={selected ? 'info' : 'plain'} />
          <LightText style={words}>{label}</LightText>
        </LightView>
      ) : (
        <LightText style={[face, words]}>{label}</LightText>
      )}
    </LightButton>
  );
}

/** Wraps chips. Their tall targets already space the rows. */
export const ChipRow = ({ style, ...props }) => (
  <LightView style={[useStyles().row, style]} {...props} />
);
