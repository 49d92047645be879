import { HeaderBackButton } from '@react-navigation/elements';

/** The library would name it in English, whatever the app's language. */
export const backButtonOptions = (spokenLabel, navigation) => ({
  headerLeft: ({ canGoBack, ...props }) =>
    canGoBack && (
      <HeaderBackButton {...props} accessibilityLabel={spokenLabel} onPress={navigation.goBack} />
    ),
});
