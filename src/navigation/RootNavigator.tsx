import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstructionAnnouncements } from '../hooks/useInstructionAnnouncements';
import { useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { AboutScreen } from '../screens/About/AboutScreen';
import { LicensesScreen } from '../screens/About/LicensesScreen';
import { BlockedPlacesScreen } from '../screens/BlockedPlaces/BlockedPlacesScreen';
import { FiltersScreen } from '../screens/Filters/FiltersScreen';
import { ResetButton } from '../screens/Filters/ResetButton';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewer/PhotoViewerScreen';
import { PocketScreen } from '../screens/Pocket/PocketScreen';
import { PremiumScreen } from '../screens/Premium/PremiumScreen';
import { RevealScreen } from '../screens/Reveal/RevealScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { VisitDetailScreen } from '../screens/VisitDetail/VisitDetailScreen';
import { selectIsPremium } from '../store/account/accountSelectors';
import { selectRevealedVisit } from '../store/draw/drawSelectors';
import { selectIsPocketMode } from '../store/guidance/guidanceSelectors';
import type { RootState } from '../store/types';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The state decides which screens exist, so a restart resumes in the same phase. */
function selectPhase(state: RootState) {
  if (!state.settings.onboardingDone) {
    return 'onboarding';
  }
  if (selectIsPocketMode(state)) {
    return 'pocket';
  }
  return selectRevealedVisit(state) ? 'reveal' : 'main';
}

export function RootNavigator() {
  const { t } = useTranslation();
  const phase = useAppSelector(selectPhase);
  const isPremium = useAppSelector(selectIsPremium);
  const theme = useNavigationTheme();
  useInstructionAnnouncements();

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenOptions={{ animation: 'fade' }}>
          {phase === 'onboarding' && (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          {phase === 'main' && (
            <Stack.Screen name="Tabs" component={TabNavigator} />
          )}
          {phase === 'pocket' && (
            <Stack.Screen
              name="Pocket"
              component={PocketScreen}
              options={{
                autoHideHomeIndicator: true,
                navigationBarHidden: true,
              }}
            />
          )}
          {phase === 'reveal' && (
            <Stack.Screen name="Reveal" component={RevealScreen} />
          )}
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            navigationKey={phase}
          />
        </Stack.Group>
        {phase === 'main' && (
          <Stack.Group
            screenOptions={{
              headerShown: true,
              headerShadowVisible: false,
              headerTitleAlign: 'center',
              headerBackTitle: t('common.back'),
              headerBackButtonDisplayMode: 'minimal',
            }}
          >
            <Stack.Screen
              name="VisitDetail"
              component={VisitDetailScreen}
              options={{ headerShown: false }}
            />
            <Stack.Screen
              name="Filters"
              component={FiltersScreen}
              options={{
                title: t('screens.Filters'),
                // On iOS 26 the gesture would start on the radius slider. The edge swipe remains.
                fullScreenGestureEnabled: false,
                headerRight: isPremium ? () => <ResetButton /> : undefined,
              }}
            />
            <Stack.Screen
              name="Premium"
              component={PremiumScreen}
              options={{ title: t('screens.Premium') }}
            />
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{ title: t('screens.SignIn') }}
            />
            <Stack.Screen
              name="BlockedPlaces"
              component={BlockedPlacesScreen}
              options={{ title: t('screens.BlockedPlaces') }}
            />
            <Stack.Screen
              name="About"
              component={AboutScreen}
              options={{ title: t('screens.About') }}
            />
            <Stack.Screen
              name="Licenses"
              component={LicensesScreen}
              options={{ title: t('screens.Licenses') }}
            />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme() {
  const { colorScheme, colors } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.linkText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [colorScheme, colors],
  );
}
