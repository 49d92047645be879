// For what is drawn by the hundred and never measured. A `style` holds entries of `themedStyles`,
// and plain objects of computed positions and colours. LightSpan is for text inside other text.
export { Text as LightSpan, Text as LightText, View as LightView } from 'react-native';
export { Touchable as LightButton } from './Touchable';
