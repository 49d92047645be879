import { Image, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

const TILE = require('./hatch.png');

/** Stripes over a bar whose hours were not published. */
export function Hatch() {
  const { isDark } = useTheme();
  const size = { width: '100%', height: '100%', opacity: isDark ? 0.1 : 0.65 };
  return (
    <Image aria-hidden source={TILE} resizeMode="repeat" style={[StyleSheet.absoluteFill, size]} />
  );
}
