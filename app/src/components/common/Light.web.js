// react-native-web's Text and View each set up pressing, measuring and nesting. These do not.
import { StyleSheet, unstable_createElement as createElement } from 'react-native';

const box = { position: 'relative', boxSizing: 'border-box', borderStyle: 'solid', borderWidth: 0 };

const styles = StyleSheet.create({
  view: { ...box, display: 'flex', flexDirection: 'column', flexShrink: 0, minWidth: 0 },
  // A button would otherwise centre the text inside it.
  text: { ...box, overflowWrap: 'break-word', textAlign: 'start' },
  clip: { maxWidth: '100%', overflow: 'hidden', whiteSpace: 'nowrap' },
  tail: { maxWidth: '100%', overflow: 'hidden', whiteSpace: 'nowrap', textOverflow: 'ellipsis' },
});

export const LightView = ({ style, accessible, ...props }) =>
  createElement('div', { ...props, style: [styles.view, style] });

/** `numberOfLines` can only be 1. */
export const LightText = ({
  style,
  numberOfLines,
  ellipsizeMode = 'tail',
  maxFontSizeMultiplier,
  ...props
}) =>
  createElement('div', {
    ...props,
    style: [styles.text, numberOfLines && styles[ellipsizeMode], style],
  });
