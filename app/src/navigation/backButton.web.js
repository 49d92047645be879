import { IconButton } from '../components/common';

/** The library's own is smaller than a thumb, and is named in English whatever the app's language. */
export const backButtonOptions = (spokenLabel, navigation) => ({
  headerLeft: ({ canGoBack }) =>
    canGoBack && <IconButton icon="arrow-back" label={spokenLabel} onPress={navigation.goBack} />,
});
