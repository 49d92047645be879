import Toast from 'react-native-toast-message';

/** `action` is `{label, onPress}`. The kit's ToastHost draws it. */
export const showToast = (text, { tone = 'plain', action } = {}) =>
  Toast.show({ text1: text, props: { tone, action }, visibilityTime: action ? 8000 : 4000 });

export const hideToast = () => Toast.hide();
