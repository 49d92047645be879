import Toast from 'react-native-toast-message';

// The library's spring goes on drawing frames for a second, in JavaScript on all but iOS.
const SLIDE = { type: 'timing', duration: 180 };

/** `action` is `{label, onPress}`. The kit's ToastHost draws it. */
export const showToast = (text, { tone = 'plain', action } = {}) =>
  Toast.show({
    text1: text,
    props: { tone, action },
    animationConfig: SLIDE,
    visibilityTime: action ? 8000 : 4000,
  });

export const hideToast = () => Toast.hide();
