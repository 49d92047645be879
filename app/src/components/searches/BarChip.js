import { themedStyles } from '../../theme/themedStyles';
import { Icon, LightButton, LightText, LightView } from '../common';

const useStyles = themedStyles(({ colors, type, space, radius, touchTarget }) => {
  const face = (borderColor, backgroundColor) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor,
    backgroundColor,
  });
  const label = (color) => ({ flexShrink: 1, ...type.label, color });
  return {
    target: {
      minHeight: touchTarget,
      minWidth: touchTarget,
      maxWidth: '100%',
      justifyContent: 'center',
    },
    face: face(colors.border, colors.card),
    // Being chosen fills it, which shows without colour and takes no room, as a tick would.
    selectedFace: face(colors.primaryFill, colors.primaryFill),
    label: label(colors.body),
    selectedLabel: label(colors.onFill),
    count: label(colors.danger),
  };
});

/** A chip narrow enough that the bar above a list keeps to one line. `count` follows the label. */
export function BarChip({ label, icon, count, selected = false, role = 'button', ...props }) {
  const styles = useStyles();
  return (
    <LightButton
      role={role}
      aria-checked={role === 'checkbox' ? selected : undefined}
      style={styles.target}
      {...props}
    >
      <LightView style={selected ? styles.selectedFace : styles.face}>
        {icon && <Icon name={icon} size={14} color={selected ? 'onFill' : 'body'} />}
        <LightText style={selected ? styles.selectedLabel : styles.label}>{label}</LightText>
        {count ? <LightText style={styles.count}>{count}</LightText> : null}
      </LightView>
    </LightButton>
  );
}
