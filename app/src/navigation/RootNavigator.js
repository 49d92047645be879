import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useTheme } from 'styled-components/native';
import { AlertEffects } from '../components/alerts/AlertEffects';
import { useWords } from '../hooks/useWords';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { backButtonOptions } from './backButton';
import { later } from './later';
import { withBoundary } from './ScreenBoundary';
import { TabsNavigator } from './TabsNavigator';
import { linking } from './linking';

const Stack = createNativeStackNavigator();

const NO_HEADER = { headerShown: false };

function navigationTheme({ isDark, colors, font }) {
  const base = isDark ? DarkTheme : DefaultTheme;
  const weight = (fontWeight) => ({ fontFamily: font, fontWeight });
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.link,
      background: colors.page,
      card: colors.card,
      text: colors.strong,
      border: colors.border,
    },
    fonts: {
      regular: weight('400'),
      medium: weight('600'),
      bold: weight('700'),
      heavy: weight('800'),
    },
  };
}

export function RootNavigator() {
  const { t } = useWords();
  const theme = useTheme();
  const [isReady, setReady] = useState(false);
  const appName = t('common.appName');
  return (
    <NavigationContainer
      linking={linking}
      theme={useMemo(() => navigationTheme(theme), [theme])}
      documentTitle={{
        formatter: (options) => [options?.title, appName].filter(Boolean).join(' · '),
      }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenLayout={withBoundary}
        screenOptions={({ route: { name }, navigation }) => ({
          title: t(`common.screens.${name === 'Tabs' ? 'Calendar' : name}`),
          headerTitleAlign: 'center',
          headerBackButtonDisplayMode: 'minimal',
          ...backButtonOptions(t('common.back'), navigation),
        })}
      >
        <Stack.Screen name="Tabs" component={TabsNavigator} options={NO_HEADER} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} options={NO_HEADER} />
        <Stack.Screen name="Complex" component={later.Complex} />
        <Stack.Screen name="Announcement" component={later.Announcement} />
        <Stack.Screen name="Eligibility" component={later.Eligibility} />
        <Stack.Screen name="DocumentImport" component={later.DocumentImport} />
        <Stack.Screen name="Points" component={later.Points} />
        <Stack.Screen name="Account" component={later.Account} />
        <Stack.Screen name="AlertCheckup" component={later.AlertCheckup} />
        <Stack.Screen name="DueAlerts" component={later.DueAlerts} />
        <Stack.Screen
          name="NewNotices"
          component={later.NewNotices}
          options={{ title: t('searches.new') }}
        />
        <Stack.Screen
          name="SavedSearch"
          component={later.SavedSearch}
          options={{ title: t('searches.title') }}
        />
      </Stack.Navigator>
      {isReady && <AlertEffects />}
    </NavigationContainer>
  );
}
