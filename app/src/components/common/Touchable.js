import { Pressable } from 'react-native';

const PRESSED = { opacity: 0.6 };
const DISABLED = { opacity: 0.45 };

export function Touchable({ role = 'button', style, disabled, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...props}
    />
  );
}
