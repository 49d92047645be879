import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

/** Whether the window has reached one of the theme's widths: `wideScreen` or `threeColumns`. */
export const useIsWide = (threshold = 'wideScreen') =>
  useWindowDimensions().width >= useTheme()[threshold];
