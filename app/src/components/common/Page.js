import { HeaderHeightContext } from '@react-navigation/elements';
import { use } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { PageColumn } from './Layout';

const AboveKeyboard = styled.KeyboardAvoidingView({ flex: 1 });

/** A scrolling screen that stays clear of the home bar and the keyboard. */
export function Page({ children, ...props }) {
  const { bottom } = useSafeAreaInsets();
  return (
    // Android no longer shrinks an edge-to-edge window for the keyboard. iOS insets the scroll view.
    <AboveKeyboard
      behavior="padding"
      enabled={Platform.OS === 'android'}
      keyboardVerticalOffset={use(HeaderHeightContext) ?? 0}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
        {...props}
      >
        <PageColumn $below="section">{children}</PageColumn>
      </ScrollView>
    </AboveKeyboard>
  );
}
