// react-native-web's Image is three elements, and is drawn again as it loads and is measured.
import { themedStyles } from '../../theme/themedStyles';
import { LightView } from '../common';

const useStyles = themedStyles(({ isDark }) => {
  const ink = `rgb(255 255 255 / ${isDark ? 0.1 : 0.65})`;
  return {
    hatch: {
      flex: 1,
      backgroundImage: `repeating-linear-gradient(135deg, ${ink} 0 0.9px, transparent 1.6px 4.06px, ${ink} 4.76px 5.66px)`,
    },
  };
});

export const Hatch = () => <LightView style={useStyles().hatch} />;
