import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useTheme } from 'styled-components/native';
import { Ionicon } from '../components/common/Ionicon';
import { useWords } from '../hooks/useWords';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { selectSettings } from '../store/preferences';
import { later } from './later';
import { withBoundary } from './ScreenBoundary';

const Tabs = createBottomTabNavigator();

const ICONS = {
  Calendar: { chosen: 'calendar', other: 'calendar-outline' },
  Search: { chosen: 'search', other: 'search-outline' },
  Watchlist: { chosen: 'star', other: 'star-outline' },
  Settings: { chosen: 'settings', other: 'settings-outline' },
};
const BAR_HEIGHT = 58;

/** A link to a complex opens over the tabs, so the welcome waits until the user comes back. */
function ToWelcome({ navigation }) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) navigation.reset({ routes: [{ name: 'Onboarding' }] });
  }, [navigation, isFocused]);
  return null;
}

export function TabsNavigator({ navigation }) {
  const { t } = useWords();
  const { colors, type } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { isOnboarded } = useSelector(selectSettings);

  if (!isOnboarded) return <ToWelcome navigation={navigation} />;
  return (
    <Tabs.Navigator
      screenLayout={withBoundary}
      screenOptions={({ route: { name } }) => ({
        title: t(`common.screens.${name}`),
        headerTitleAlign: 'center',
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: type.caption,
        tabBarIcon: ({ focused, color, size }) => (
          <Ionicon
            aria-hidden
            name={ICONS[name][focused ? 'chosen' : 'other']}
            color={color}
            size={size}
          />
        ),
      })}
    >
      <Tabs.Screen name="Calendar" component={CalendarScreen} options={{ headerShown: false }} />
      <Tabs.Screen name="Search" component={later.Search} />
      <Tabs.Screen name="Watchlist" component={later.Watchlist} />
      <Tabs.Screen name="Settings" component={later.Settings} />
    </Tabs.Navigator>
  );
}
