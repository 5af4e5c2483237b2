import type { ComponentType, PropsWithChildren } from 'react';
import type { Coordinates } from '../domain/geo/coordinates';
import type { Language } from '../domain/language';
import type { LocationFix } from '../domain/geo/locationFix';
import type { MapsUrls } from '../domain/places/mapsUrl';
import type { Appearance } from '../domain/settings';
import type { StoreReceipt } from './api/accountApi';
import type { ApiClient } from './api/apiClient';
import type { PhotoSource } from './api/placesApi';

export type Unsubscribe = () => void;

/** Everything that differs between a phone and a test. An entry point passes it to `App`. */
export interface AppServices extends ErrorLog {
  api: ApiClient;
  appearance: AppearanceService;
  appState: AppStateService;
  backButton: BackButtonService;
  billing: Billing;
  config: AppConfig;
  dialogs: DialogService;
  haptics: HapticsService;
  heading: HeadingService;
  images: ImageService;
  keepAwake: KeepAwakeService;
  links: LinkService;
  locale: Locale;
  location: LocationService;
  network: NetworkService;
  permissions: PermissionService;
  random: RandomSource;
  screenReader: ScreenReaderService;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  /** A hook that returns the system's text size factor. */
  useFontScale: () => number;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  /** Null in a build without a Maps key. */
  PlaceMap: ComponentType<PlaceMapProps> | null;
}

export interface AppearanceService {
  /** Applies `appearance` to what the system draws: dialogs, keyboard and navigation bar. */
  setAppearance(appearance: Appearance): void;
}

export interface AppStateService {
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface BackButtonService {
  /** Replaces the action of Android's back button or gesture with `listener`. */
  interceptPress(listener: () => void): Unsubscribe;
}

export interface StorePurchase extends StoreReceipt {
  transactionId: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'canceled' };

/** The monthly subscription in the device's app store. Methods reject if the store fails. */
export interface Billing {
  /** `displayPrice` is the renewal price as the store formats it. */
  getProduct(): Promise<{ displayPrice: string }>;
  /** `accountToken` is the user ID, which the store records with the purchase. */
  purchase(accountToken: string): Promise<PurchaseResult>;
  /** Returns the store account's current purchases. May prompt for store credentials. */
  restore(): Promise<StorePurchase[]>;
  manage(): Promise<void>;
  /** Returns paid purchases that the server has not confirmed yet. Never prompts. */
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Calls `listener` when a purchase completes outside `purchase()`, such as a pending one. */
  watchPurchases(listener: () => void): Unsubscribe;
}

export interface AppConfig {
  appVersion: string;
  termsUrl: string;
  privacyUrl: string;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface DialogService {
  /** Asks before a destructive action. Resolves to false on cancel or dismissal. */
  confirmAction(confirmation: Confirmation): Promise<boolean>;
}

export interface ErrorLog {
  /** Logs `error` on the device. `operation` is a constant that names the failed call. */
  reportError: (error: unknown, operation: string) => void;
  /** Resolves to the latest errors, one a line. They hold no personal data. */
  readErrorLog: () => Promise<string>;
}

/** 'attention' asks the user to look at the screen. */
export type HapticPattern =
  'left' | 'right' | 'wrongWay' | 'attention' | 'success';

export interface HapticsService {
  playPattern(pattern: HapticPattern): void;
}

export interface HeadingService {
  /**
   * Reports the device heading, clockwise from true north. `position` determines
   * the magnetic declination. Calls `onUnavailable` if the device has no compass.
   */
  watchHeading(
    position: Coordinates,
    onHeading: (headingDeg: number) => void,
    onUnavailable: () => void,
  ): Unsubscribe;
}

/** The image fills its parent and is hidden from screen readers. */
export interface RemoteImageProps {
  source: PhotoSource;
  contentFit: 'cover' | 'contain';
  onLoad?: () => void;
  onError?: () => void;
}

export interface ImageService {
  RemoteImage: ComponentType<RemoteImageProps>;
  /** Downloads `source` into the disk cache. A failure is ignored. */
  prefetchImage(source: PhotoSource): void;
  /** Removes every image from the memory and disk caches. */
  clearCache(): Promise<void>;
}

export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): Unsubscribe;
}

/** Labels of the choice between maps apps, on platforms that offer one. */
export interface MapsChoiceLabels {
  appleMaps: string;
  googleMaps: string;
  cancel: string;
}

/** Methods reject if no app can handle the request. */
export interface LinkService {
  openUrl(url: string): Promise<void>;
  openInMaps(urls: MapsUrls, labels: MapsChoiceLabels): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Locale {
  /** The supported language that the user prefers. */
  language: Language;
  /** BCP 47 tag in that language, for dates and numbers; for example 'en-GB'. */
  languageTag: string;
  uses24HourClock: boolean;
  /** ISO 3166 code of the device's region. */
  countryCode: string;
  /** ISO 4217 currency of that region. */
  currency: string;
}

export type LocationError = 'denied' | 'servicesOff' | 'unavailable';

export interface LocationService {
  /** Requests one fix. Never shows a system dialog. */
  requestFix(
    onFix: (fix: LocationFix) => void,
    onError: (error: LocationError) => void,
  ): void;
  /** Reports about one fix a second. */
  watchFixes(
    onFix: (fix: LocationFix) => void,
    onError: (error: LocationError) => void,
  ): Unsubscribe;
}

/** 'undetermined' means that a request may show the system prompt. */
export type LocationAccess =
  'undetermined' | 'granted' | 'approximate' | 'servicesOff' | 'denied';

export interface PermissionService {
  checkLocationAccess(): Promise<LocationAccess>;
  /** Requests precise location while the app is in use. */
  requestLocationAccess(): Promise<LocationAccess>;
  /** Opens the page of the system settings on which the user can remedy `access`. */
  openSettings(access: LocationAccess): Promise<void>;
}

export interface NetworkService {
  /** Reports the current state, then each change. An unknown state is not offline. */
  watchOffline(listener: (isOffline: boolean) => void): Unsubscribe;
}

export interface RandomSource {
  /** Returns a uniformly distributed number in [0, 1). */
  getFraction(): number;
  createId(): string;
}

export interface ScreenReaderService {
  announceText(text: string): void;
}

export type StorageEntry = readonly [key: string, value: string | null];

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly StorageEntry[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** The map fills its parent, shows one pin and ignores gestures. */
export interface PlaceMapProps {
  position: Coordinates;
  colorScheme: 'light' | 'dark';
}
