import { themedStyles } from '../../theme/themedStyles';
import { Icon } from './Icon';
import { LightButton } from './Light';

// Every row of a list has one, for its star.
const useStyles = themedStyles(({ touchTarget }) => ({
  frame: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

export function IconButton({ icon, label, color = 'strong', style, ...props }) {
  const styles = useStyles();
  return (
    <LightButton aria-label={label} style={[styles.frame, style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </LightButton>
  );
}
