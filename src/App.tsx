import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { AppShell } from './AppShell';
import { ServicesContext } from './hooks/useServices';
import { createI18n } from './i18n/createI18n';
import type { AppServices } from './services/types';
import { createAppStore } from './store/createAppStore';
import { launchApp } from './store/launchApp';

export function App({ services }: { services: AppServices }) {
  const [store] = useState(() => createAppStore(services));
  const [i18n] = useState(() => createI18n(services.locale.language));

  useEffect(() => {
    const launch = store.dispatch(launchApp());
    return () => void launch.then(disconnect => disconnect());
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <services.SafeAreaProvider>
              <AppShell />
            </services.SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
