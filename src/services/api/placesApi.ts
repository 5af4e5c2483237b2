import type { AxiosInstance } from 'axios';
import type { FilterSettings } from '../../domain/draw/filters';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { WalkingRoute } from '../../domain/guidance/route';
import type { Language } from '../../domain/language';
import type { Photo, Place } from '../../domain/places/place';
import { hasErrorCode, type ApiErrorCode } from './apiError';
import type { Query, Schemas } from './types';

export interface PlaceSearch {
  /** 'nearest' finds the places nearest to `point`; 'open' finds open, well-rated ones. */
  method: NonNullable<Query<'searchPlaces'>['method']>;
  point: Coordinates;
}

export interface PlaceSearchResult {
  /** Open places in the circle that match the filters. */
  places: Place[];
  /** Number of places in the circle that were found but are not open. */
  closedCount: number;
  /** Number of open places that were found but fail the filters. */
  filteredCount: number;
  /** True if the search saw every place in the circle. */
  isComplete: boolean;
  /** The distance from the search's point within which it saw every place, if it is incomplete. */
  coveredRadiusM?: number;
}

/** `headers` identify a subscriber, whose photos have their own allowance. */
export interface PhotoSource {
  uri: string;
  headers: Record<string, string>;
}

export interface PlacesApi {
  searchPlaces(
    center: Coordinates,
    filters: FilterSettings,
    search: PlaceSearch,
    signal?: AbortSignal,
  ): Promise<PlaceSearchResult>;
  /** Resolves to null if no walking route exists. */
  getRoute(
    from: Coordinates,
    to: Coordinates,
    signal?: AbortSignal,
  ): Promise<WalkingRoute | null>;
  /** A place that Google no longer lists has no photos. */
  getPlacePhotos(placeId: string): Promise<Photo[]>;
  getPhotoSource(photoRef: string, maxWidthPx: number): PhotoSource;
}

function toPlace({ photoRefs, photos, ...place }: Schemas['Place']): Place {
  return {
    ...place,
    photos: photos ?? photoRefs.map(ref => ({ ref, credits: [] })),
  };
}

/** Returns a rejection handler for an error code that only means "no result". */
function ignoreErrorCode(code: ApiErrorCode) {
  return (error: unknown) => {
    if (!hasErrorCode(error, code)) {
      throw error;
    }
  };
}

export function createPlacesApi(
  http: AxiosInstance,
  language: Language,
): PlacesApi {
  return {
    async searchPlaces({ lat, lng }, filters, { method, point }, signal) {
      const { categories, cuisineMode } = filters;
      const params: Query<'searchPlaces'> = {
        lat,
        lng,
        radius: filters.radiusM,
        openNow: true,
        method,
        searchLat: point.lat,
        searchLng: point.lng,
        diet: filters.diet,
        categories: cuisineMode === 'only' ? categories : [],
        excludedCategories: cuisineMode === 'except' ? categories : [],
        maxPrice: filters.maxPrice,
        minRating: filters.minRating,
        language,
      };
      const { data, headers } = await http.get<Schemas['Place'][]>('/places', {
        params,
        signal,
      });
      const coveredRadiusM = Number(headers['x-covered-radius']);
      return {
        places: data.map(toPlace),
        closedCount: Number(headers['x-closed-count'] ?? 0),
        filteredCount: Number(headers['x-filtered-count'] ?? 0),
        isComplete: headers['x-complete'] === 'true',
        coveredRadiusM: Number.isNaN(coveredRadiusM)
          ? undefined
          : coveredRadiusM,
      };
    },

    async getRoute(from, to, signal) {
      const params: Query<'getRoute'> = {
        fromLat: from.lat,
        fromLng: from.lng,
        toLat: to.lat,
        toLng: to.lng,
        mode: 'walking',
        language,
      };
      const response = await http
        .get<Schemas['Route']>('/route', { params, signal })
        .catch(ignoreErrorCode('no_route'));
      return response?.data ?? null;
    },

    async getPlacePhotos(placeId) {
      const path = `/places/${encodeURIComponent(placeId)}/photos`;
      const response = await http
        .get<Schemas['Photo'][]>(path)
        .catch(ignoreErrorCode('not_found'));
      return response?.data ?? [];
    },

    getPhotoSource(ref, maxWidth) {
      const params: Query<'getPhoto'> = { ref, maxWidth };
      const { Authorization } = http.defaults.headers.common;
      const headers: PhotoSource['headers'] =
        typeof Authorization === 'string' ? { Authorization } : {};
      return { uri: http.getUri({ url: '/photo', params }), headers };
    },
  };
}
