import { useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { ToastHost } from './components/common';
import { WordsContext } from './hooks/useWords';
import { i18n } from './i18n';
import './services/dragClicks';
import { announceLanguage } from './services/pageLanguage';
import { selectWords } from './store/preferences';
import { darkTheme, lightTheme } from './theme';
import './theme/fonts';

function Language({ children }) {
  const words = useSelector(selectWords);
  useLayoutEffect(() => {
    i18n.changeLanguage(words.language);
    announceLanguage(words.language);
  }, [words]);
  return (
    <I18nextProvider i18n={i18n}>
      <WordsContext value={words}>{children}</WordsContext>
    </I18nextProvider>
  );
}

export function AppProviders({ store, children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <Provider store={store}>
      <Language>
        <ThemeProvider theme={theme}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
            <SafeAreaProvider>
              <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
              {children}
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </Language>
    </Provider>
  );
}
