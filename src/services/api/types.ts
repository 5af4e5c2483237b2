import type { Coordinates } from '../../domain/geo/coordinates';
import type { Entitlement } from '../../domain/account/entitlement';
import type { FilterSettings } from '../../domain/draw/filters';
import type { Photo, Place } from '../../domain/places/place';
import type { WalkingRoute } from '../../domain/guidance/route';

export interface PlaceSearchResult {
  places: Place[];
  /** Number of open places that the server found and removed by the filters. */
  filteredCount: number;
}

export interface Session {
  token: string;
  userId: string;
  email: string;
}

export interface StoreReceipt {
  store: 'app_store' | 'play_store';
  /** The signed transaction (App Store) or the purchase token (Google Play). */
  receipt: string;
}

/** Every request rejects with an `ApiError`. */
export interface ApiClient {
  /** Sets the Bearer token of later requests. */
  setToken(token: string | null): void;
  searchPlaces(
    center: Coordinates,
    filters: FilterSettings,
    signal?: AbortSignal,
  ): Promise<PlaceSearchResult>;
  /** Resolves to null if no walking route exists. */
  getRoute(
    from: Coordinates,
    to: Coordinates,
    signal?: AbortSignal,
  ): Promise<WalkingRoute | null>;
  getPlacePhotos(placeId: string): Promise<Photo[]>;
  getPhotoUrl(photoRef: string, maxWidthPx: number): string;
  requestSignInCode(email: string): Promise<{ resendAfterS: number }>;
  verifySignInCode(email: string, code: string): Promise<Session>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  getEntitlement(): Promise<Entitlement>;
  verifyReceipt(receipt: StoreReceipt): Promise<Entitlement>;
}
