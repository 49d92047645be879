import { ScrollView } from 'react-native';

export { View as MeasuredView } from 'react-native';

// FlashList animates whatever it is given, so its default, which is animated already, costs double.
export const Scroller = (props) => <ScrollView scrollEventThrottle={1} {...props} />;
