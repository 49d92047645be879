import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useTheme } from 'styled-components/native';
import { AlertEffects } from '../components/alerts/AlertEffects';
import { SeenOnOpening } from '../components/searches/SeenOnOpening';
import { useWords } from '../hooks/useWords';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AlertCheckupScreen } from '../screens/alerts/AlertCheckupScreen';
import { DueAlertsScreen } from '../screens/alerts/DueAlertsScreen';
import { AnnouncementScreen } from '../screens/complex/AnnouncementScreen';
import { ComplexScreen } from '../screens/complex/ComplexScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { DocumentImportScreen } from '../screens/profile/DocumentImportScreen';
import { EligibilityScreen } from '../screens/profile/EligibilityScreen';
import { PointsScreen } from '../screens/profile/PointsScreen';
import { NewNoticesScreen } from '../screens/searches/NewNoticesScreen';
import { SavedSearchScreen } from '../screens/searches/SavedSearchScreen';
import { withBoundary } from './ScreenBoundary';
import { TabsNavigator } from './TabsNavigator';
import { linking } from './linking';

const Stack = createNativeStackNavigator();

const NO_HEADER = { headerShown: false };

const OpenedComplex = (props) => (
  <>
    <ComplexScreen {...props} />
    <SeenOnOpening complexId={props.route.params.id} />
  </>
);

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
        screenOptions={({ route: { name } }) => ({
          title: t(`common.screens.${name === 'Tabs' ? 'Calendar' : name}`),
          headerTitleAlign: 'center',
          headerBackButtonDisplayMode: 'minimal',
        })}
      >
        <Stack.Screen name="Tabs" component={TabsNavigator} options={NO_HEADER} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} options={NO_HEADER} />
        <Stack.Screen name="Complex" component={OpenedComplex} />
        <Stack.Screen name="Announcement" component={AnnouncementScreen} />
        <Stack.Screen name="Eligibility" component={EligibilityScreen} />
        <Stack.Screen name="DocumentImport" component={DocumentImportScreen} />
        <Stack.Screen name="Points" component={PointsScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="AlertCheckup" component={AlertCheckupScreen} />
        <Stack.Screen name="DueAlerts" component={DueAlertsScreen} />
        <Stack.Screen
          name="NewNotices"
          component={NewNoticesScreen}
          options={{ title: t('searches.new') }}
        />
        <Stack.Screen
          name="SavedSearch"
          component={SavedSearchScreen}
          options={{ title: t('searches.title') }}
        />
      </Stack.Navigator>
      {isReady && <AlertEffects />}
    </NavigationContainer>
  );
}
