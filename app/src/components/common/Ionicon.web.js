// The library's own component would fetch all 1,300 icons, and draw each one twice.
import { StyleSheet } from 'react-native';
import ICONS from '../../../generated/icons.json';

const [className] = StyleSheet(
  StyleSheet.create({ icon$raw: { font: 'normal 1em/normal ionicons', userSelect: 'none' } })
    .icon$raw,
);

/** The web's font holds only the icons whose whole name stands in quotes somewhere in the app. */
export function Ionicon({ name, size, color, ...props }) {
  // eslint-disable-next-line no-restricted-syntax -- An icon's size is not on the type scale.
  const look = { fontSize: size, color };
  return (
    <span {...props} className={className} style={look}>
      {name && String.fromCodePoint(ICONS[name] ?? '?'.codePointAt(0))}
    </span>
  );
}
