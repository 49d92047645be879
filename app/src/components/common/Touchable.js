import { Pressable } from 'react-native';

const PRESSED = { opacity: 0.6 };
const DISABLED = { opacity: 0.45 };

const CHOICE_ROLES = ['checkbox', 'radio', 'tab'];

export function Touchable({ role = 'button', style, disabled, ...props }) {
  // On the web, Pressable takes the space bar only for a button.
  function chooseOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    props.onPress(event);
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onKeyDown={CHOICE_ROLES.includes(role) ? chooseOnSpace : undefined}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...props}
    />
  );
}
