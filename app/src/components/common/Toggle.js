// A phone's own switch follows a drag by itself.
export { Switch as Toggle } from 'react-native';
