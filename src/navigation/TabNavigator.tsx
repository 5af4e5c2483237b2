import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components/Icon';
import { useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { NavigateScreen } from '../screens/Navigate/NavigateScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { selectIsWalking } from '../store/draw/drawSelectors';
import type { RootScreenProps, TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const tabIcons = {
  Home: 'home',
  Navigate: 'arrow',
  History: 'history',
  Settings: 'settings',
} as const;

export function TabNavigator({ navigation }: RootScreenProps<'Tabs'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWalking = useAppSelector(selectIsWalking);

  useEffect(() => {
    if (isWalking) {
      navigation.popTo('Tabs', { screen: 'Navigate' });
    }
  }, [isWalking, navigation]);

  return (
    <Tab.Navigator
      initialRouteName={isWalking ? 'Navigate' : 'Home'}
      screenOptions={({ route }) => ({
        title: t(`screens.${route.name}`),
        headerShown: false,
        tabBarAccessibilityLabel: t(`screens.${route.name}`),
        tabBarActiveTintColor: colors.linkText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: true,
        tabBarStyle: { backgroundColor: colors.cardBackground },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={tabIcons[route.name]}
            color={focused ? 'linkText' : 'textSecondary'}
            size={22}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Navigate" component={NavigateScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
