import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { v4 as createUuid } from 'uuid';
import { version } from '../../../package.json';
import { createApiClient } from '../../../src/services/api/apiClient';
import { createErrorLog } from '../../../src/services/errorLog';
import type { AppServices } from '../../../src/services/types';
import type { SimulatedStoreBilling } from '../../fakes/simulatedStoreBilling';
import type { Simulator } from '../simulator/simulator';
import { PhoneSafeAreaProvider } from './PhoneSafeAreaProvider';
import { createPreviewApi } from './previewApi';
import { previewBackButton } from './previewBackButton';
import { createPreviewBilling } from './previewBilling';
import { createPreviewDialogs } from './previewDialogs';
import { previewImages } from './previewImages';
import { createPreviewLinks } from './previewLinks';
import { getPreviewLocale } from './previewLocale';
import { createPreviewPermissions } from './previewPermissions';
import { PlaceMap } from './PlaceMap';

const TOKEN_KEY = 'simulator/token';

export interface PreviewServices extends AppServices {
  billing: SimulatedStoreBilling;
}

export function createPreviewServices(
  simulator: Simulator,
  apiBaseUrl: string,
): PreviewServices {
  const { logEvent, settings, systemUi } = simulator;
  const locale = getPreviewLocale(settings.getState().language);
  const api = createApiClient({
    baseUrl: apiBaseUrl,
    language: locale.language,
  });

  return {
    ...createErrorLog(AsyncStorage),
    api: createPreviewApi(api, simulator),
    appearance: {
      setAppearance: appearance => systemUi.setState({ appearance }),
    },
    appState: simulator.appState,
    backButton: previewBackButton,
    billing: createPreviewBilling(simulator),
    config: {
      appVersion: version,
      termsUrl: `${apiBaseUrl}/terms?language=${locale.language}`,
      privacyUrl: `${apiBaseUrl}/privacy?language=${locale.language}`,
    },
    dialogs: createPreviewDialogs(simulator),
    haptics: { playPattern: pattern => logEvent('Haptic', pattern) },
    heading: simulator.heading,
    images: previewImages,
    keepAwake: {
      acquireWakeLock() {
        logEvent('Wake lock', 'acquired');
        return () => logEvent('Wake lock', 'released');
      },
    },
    links: createPreviewLinks(simulator),
    locale,
    location: simulator.location,
    network: simulator.network,
    permissions: createPreviewPermissions(simulator),
    random: { getFraction: Math.random, createId: () => createUuid() },
    screenReader: { announceText: text => logEvent('Announced', text) },
    storage: AsyncStorage,
    tokenStorage: {
      readToken: () => AsyncStorage.getItem(TOKEN_KEY),
      writeToken: token => AsyncStorage.setItem(TOKEN_KEY, token),
      deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
    },
    useFontScale: () =>
      useSyncExternalStore(
        settings.subscribe,
        () => settings.getState().fontScale,
      ),
    SafeAreaProvider: PhoneSafeAreaProvider,
    PlaceMap,
  };
}
