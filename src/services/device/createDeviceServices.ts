import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform, useWindowDimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createApiClient } from '../api/apiClient';
import type { AppServices } from '../types';
import { createAndroidPermissions } from './androidPermissions';
import { appearance } from './appearance';
import { appState } from './appState';
import { backButton } from './backButton';
import { billing } from './billing';
import { buildSettings } from './buildSettings';
import { createConfig } from './config';
import { dialogs } from './dialogs';
import { errorLog } from './errorLog';
import { haptics } from './haptics';
import { heading } from './heading';
import { images } from './images';
import { iosPermissions } from './iosPermissions';
import { createKeepAwake } from './keepAwake';
import { links } from './links';
import { getLocale } from './locale';
import { location } from './location';
import { createNetwork } from './network';
import { PlaceMap } from './PlaceMap';
import { random } from './random';
import { screenReader } from './screenReader';
import { tokenStorage } from './tokenStorage';

export function createDeviceServices(): AppServices {
  const { apiBaseUrl, hasMapsApiKey } = buildSettings;
  const locale = getLocale();

  return {
    ...errorLog,
    api: createApiClient({ baseUrl: apiBaseUrl, language: locale.language }),
    appearance,
    appState,
    backButton,
    billing,
    config: createConfig(buildSettings, locale.language),
    dialogs,
    haptics,
    heading,
    images,
    keepAwake: createKeepAwake(errorLog.reportError),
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
    PlaceMap: hasMapsApiKey ? PlaceMap : null,
  };
}
