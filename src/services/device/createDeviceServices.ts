import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform, useWindowDimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createApiClient } from '../api/apiClient';
import { createErrorLog } from '../errorLog';
import type { AppServices } from '../types';
import { createAndroidPermissions } from './androidPermissions';
import { appearance } from './appearance';
import { appState } from './appState';
import { backButton } from './backButton';
import { billing } from './billing';
import { buildSettings } from './buildSettings';
import { dialogs } from './dialogs';
import { haptics } from './haptics';
import { heading } from './heading';
import { images } from './images';
import { iosPermissions } from './iosPermissions';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { getLocale } from './locale';
import { location } from './location';
import { createNetwork } from './network';
import { random } from './random';
import { screenReader } from './screenReader';
import { tokenStorage } from './tokenStorage';
import { PlaceMap } from './PlaceMap';

export function createDeviceServices(): AppServices {
  const { apiBaseUrl, ...config } = buildSettings;
  const locale = getLocale();

  return {
    ...createErrorLog(AsyncStorage),
    api: createApiClient({ baseUrl: apiBaseUrl, language: locale.language }),
    appearance,
    appState,
    backButton,
    billing,
    config,
    dialogs,
    haptics,
    heading,
    images,
    keepAwake,
    links,
    locale,
    location,
    network: createNetwork(),
    permissions:
      Platform.OS === 'ios' ? iosPermissions : createAndroidPermissions(),
    random,
    screenReader,
    storage: AsyncStorage,
    tokenStorage,
    useFontScale: () => useWindowDimensions().fontScale,
    SafeAreaProvider,
    PlaceMap,
  };
}
