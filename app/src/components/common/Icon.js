import { useTheme } from 'styled-components/native';
import { Ionicon } from './Ionicon';

/** Decoration only: whatever holds an icon carries the label. `color` is a theme colour's name. */
export function Icon({ name, size = 20, color = 'muted', tone }) {
  const { colors, tones } = useTheme();
  return (
    <Ionicon aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />
  );
}
