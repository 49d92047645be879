// For what is drawn by the hundred, and is never pressed, measured or nested in other text.
export { Text as LightText, View as LightView } from 'react-native';
