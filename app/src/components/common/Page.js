import { HeaderHeightContext } from '@react-navigation/elements';
import { use } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme/themedStyles';

/** The column that every page and list keeps to, also on a wide screen. */
export const usePageStyles = themedStyles(({ gutter, pageWidth }) => ({
  column: { width: '100%', maxWidth: pageWidth, alignSelf: 'center', padding: gutter, gap: 12 },
}));

/** A scrolling screen that stays clear of the home bar and the keyboard. */
export function Page({ children, ...props }) {
  const { column } = usePageStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    // Android no longer shrinks an edge-to-edge window for the keyboard. iOS insets the scroll view.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      keyboardVerticalOffset={use(HeaderHeightContext) ?? 0}
      style={{ flex: 1 }}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, { paddingBottom: bottom + 24 }]}
        {...props}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
