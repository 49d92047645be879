import { Pressable } from 'react-native';
import { onceATap } from '../../utils/doubleTaps';

const PRESSED = { opacity: 0.6 };
const DISABLED = { opacity: 0.45 };

const CHOICE_ROLES = ['checkbox', 'radio', 'tab'];

/** A double tap is one press, unless the control `repeats`, as the month's arrows do. */
export function Touchable({ role = 'button', style, disabled, repeats, onPress, ...props }) {
  // On the web, Pressable takes the space bar only for a button.
  function chooseOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress(event);
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onceATap(onPress, repeats)}
      onKeyDown={CHOICE_ROLES.includes(role) ? chooseOnSpace : undefined}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...props}
    />
  );
}
