import { useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  useColorScheme,
} from 'react-native';
import { DoubleTapGuard } from './components/DoubleTapGuard';
import { NoticeToast } from './components/NoticeToast';
import { FormatterContext } from './hooks/useFormatter';
import { useServices } from './hooks/useServices';
import { useAppSelector } from './hooks/useStore';
import { ColorSchemeContext } from './hooks/useTheme';
import { createFormatter } from './i18n/createFormatter';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';
import { selectIsLaunched } from './store/device/deviceSlice';
import { selectSettings } from './store/settingsSlice';
import { palettes } from './theme/colors';

/** Applies the user's settings, and shows the navigator once the stored state has loaded. */
export function AppShell() {
  const { t } = useTranslation();
  const services = useServices();
  const isLaunched = useAppSelector(selectIsLaunched);
  const { appearance, units } = useAppSelector(selectSettings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const backgroundColor = palettes[colorScheme].background;

  const formatter = useMemo(
    () => createFormatter(t, services.locale, units),
    [t, services, units],
  );

  useEffect(() => {
    if (isLaunched) {
      services.appearance.setAppearance(appearance);
    }
  }, [appearance, isLaunched, services]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <FormatterContext value={formatter}>
        <StatusBar
          barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.shell, { backgroundColor }]}
        >
          <ErrorBoundary
            FallbackComponent={RecoveryScreen}
            onError={error => services.reportError(error, 'render')}
          >
            {isLaunched && <RootNavigator />}
          </ErrorBoundary>
        </KeyboardAvoidingView>
        <NoticeToast />
        {isLaunched && <DoubleTapGuard />}
      </FormatterContext>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1 },
});
