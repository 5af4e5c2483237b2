import type { AxiosInstance } from 'axios';
import type { FilterSettings } from '../../domain/draw/filters';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { WalkingRoute } from '../../domain/guidance/route';
import type { Language } from '../../domain/language';
import type { Photo, Place } from '../../domain/places/place';
import { hasErrorCode } from './apiError';
import type { Query, Schemas } from './types';

export interface PlaceSearchResult {
  places: Place[];
  /** Number of open places that the server found and removed by the filters. */
  filteredCount: number;
}

export interface PlacesApi {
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
}

function toPlace({
  photoRefs,
  photos,
  ...place
}: Schemas['Place'] & { photos?: Photo[] }): Place {
  return {
    ...place,
    photos: photos ?? photoRefs.map(ref => ({ ref, credits: [] })),
  };
}

export function createPlacesApi(
  http: AxiosInstance,
  language: Language,
): PlacesApi {
  return {
    async searchPlaces({ lat, lng }, filters, signal) {
      const params: Query<'searchPlaces'> = {
        lat,
        lng,
        radius: filters.radiusM,
        openNow: true,
        categories: filters.categories,
        maxPrice: filters.maxPrice,
        minRating: filters.minRating,
        language,
      };
      const { data, headers } = await http.get<Schemas['Place'][]>('/places', {
        params,
        signal,
      });
      return {
        places: data.map(toPlace),
        filteredCount: Number(headers['x-filtered-count'] ?? 0),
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
      try {
        const { data } = await http.get<Schemas['Route']>('/route', {
          params,
          signal,
        });
        return data;
      } catch (error) {
        if (hasErrorCode(error, 'no_route')) {
          return null;
        }
        throw error;
      }
    },

    async getPlacePhotos(placeId) {
      const path = `/places/${encodeURIComponent(placeId)}/photos`;
      return (await http.get<Schemas['Photo'][]>(path)).data;
    },

    getPhotoUrl(ref, maxWidth) {
      const params: Query<'getPhoto'> = { ref, maxWidth };
      return http.getUri({ url: '/photo', params });
    },
  };
}
