import { useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import styled, { ThemeProvider } from 'styled-components/native';
import { Overlays } from './components/acts/Overlays';
import { SwipeRoot } from './components/common';
import './services/dragClicks';
import { announceLanguage } from './services/pageLanguage';
import { selectWords } from './store/preferences';
import { darkTheme, lightTheme } from './theme';
import './theme/fonts';

const Ground = styled(SwipeRoot)(({ theme }) => ({
  flex: 1,
  backgroundColor: theme.colors.page,
}));

function Language({ children }) {
  const { language, i18n } = useSelector(selectWords);
  useLayoutEffect(() => void announceLanguage(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function AppProviders({ store, children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <Provider store={store}>
      <Language>
        <ThemeProvider theme={theme}>
          <Ground>
            <SafeAreaProvider>
              <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
              {children}
              <Overlays />
            </SafeAreaProvider>
          </Ground>
        </ThemeProvider>
      </Language>
    </Provider>
  );
}
