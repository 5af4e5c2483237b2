import { Image, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createEmitter } from '../dev/fakes/emitter';
import { createFakeAppState } from '../dev/fakes/fakeAppState';
import { createFakeHeading } from '../dev/fakes/fakeHeading';
import { createFakeLocation } from '../dev/fakes/fakeLocation';
import { createFakeNetwork } from '../dev/fakes/fakeNetwork';
import { createFakePermissions } from '../dev/fakes/fakePermissions';
import { createErrorLog } from '../src/services/errorLog';
import type { AppServices, Locale } from '../src/services/types';
import { buildEntitlement, PURCHASE } from './accountBuilders';
import { buildPlace } from './builders';
import { createFakeAccountApi } from './fakeAccountApi';
import { createFakePlacesApi } from './fakePlacesApi';
import { createMemoryStorage } from './memoryStorage';
import { ORIGIN } from './routeBuilders';

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export type TestServices = ReturnType<typeof createTestServices>;

/** A device that is online at `ORIGIN`, with location access and one open place nearby. */
export function createTestServices() {
  /** The data that the fake API responds with. A test may change it at any time. */
  const server = {
    places: [buildPlace('A')],
    entitlement: buildEntitlement({ status: 'none', currentPeriodEnd: null }),
  };
  const keychain = { token: null as string | null };
  const backPresses = createEmitter<void>();
  const purchaseUpdates = createEmitter<void>();
  const locale: Locale = {
    language: 'en',
    languageTag: 'en-GB',
    uses24HourClock: true,
    countryCode: 'GB',
    currency: 'GBP',
  };
  const errorLog = createErrorLog(createMemoryStorage());
  let idCount = 0;

  const services = {
    api: { ...createFakeAccountApi(server), ...createFakePlacesApi(server) },
    appearance: { setAppearance: jest.fn() },
    appState: createFakeAppState(),
    backButton: { interceptPress: backPresses.subscribe },
    billing: {
      getProduct: jest.fn().mockResolvedValue({ displayPrice: '€2.49' }),
      purchase: jest
        .fn()
        .mockResolvedValue({ status: 'purchased', purchase: PURCHASE }),
      restore: jest.fn().mockResolvedValue([]),
      manage: jest.fn().mockResolvedValue(undefined),
      getUnfinishedPurchases: jest.fn().mockResolvedValue([]),
      finishPurchase: jest.fn().mockResolvedValue(undefined),
      watchPurchases: purchaseUpdates.subscribe,
    },
    config: {
      appVersion: '1.2.3',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    dialogs: { confirmAction: jest.fn().mockResolvedValue(true) },
    haptics: { playPattern: jest.fn() },
    heading: createFakeHeading(),
    images: {
      RemoteImage: ({ source, onLoad, onError }) => (
        <Image
          testID={source.uri}
          source={source}
          onLoad={onLoad}
          onError={onError}
        />
      ),
      prefetchImage: jest.fn(),
      clearCache: jest.fn().mockResolvedValue(undefined),
    },
    keepAwake: { acquireWakeLock: jest.fn(() => jest.fn()) },
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openInMaps: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    locale,
    location: createFakeLocation(ORIGIN),
    network: createFakeNetwork(),
    permissions: createFakePermissions('granted'),
    random: {
      getFraction: jest.fn(() => 0),
      createId: () => `id-${++idCount}`,
    },
    readErrorLog: errorLog.readErrorLog,
    reportError: jest.fn(errorLog.reportError),
    screenReader: { announceText: jest.fn() },
    storage: createMemoryStorage(),
    tokenStorage: {
      readToken: jest.fn(() => Promise.resolve(keychain.token)),
      writeToken: (token: string) => setToken(token),
      deleteToken: () => setToken(null),
    },
    useFontScale: () => 1,
    SafeAreaProvider: props => (
      <SafeAreaProvider {...props} initialMetrics={SCREEN_METRICS} />
    ),
    PlaceMap: () => <View />,
  } satisfies AppServices;

  function setToken(token: string | null) {
    keychain.token = token;
    return Promise.resolve();
  }

  return { ...services, backPresses, keychain, purchaseUpdates, server };
}
