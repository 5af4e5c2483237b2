import { ApiError } from '../errors.js';
import {
  getDistanceM,
  pickPointInCircle,
  type Circle,
  type Coordinates,
} from '../geo.js';
import { DEFAULT_LANGUAGE } from '../schemas/common.schemas.js';
import {
  searchPlacesSchema,
  type SearchHeaders,
} from '../schemas/places.schemas.js';
import type { PlaceSearchResult } from '../services/places.service.js';
import { getCaller } from './caller.js';
import { createDeadline } from './deadline.js';
import type { App, RouteDependencies } from './types.js';

/** Allows for a client's rounding and projection of a point at the edge of the circle. */
const SEARCH_POINT_TOLERANCE_M = 100;

function getSearchPoint(
  circle: Circle,
  lat?: number,
  lng?: number,
): Coordinates {
  if (lat === undefined && lng === undefined) {
    return pickPointInCircle(circle, Math.random);
  }
  if (
    lat === undefined ||
    lng === undefined ||
    getDistanceM(circle.center, { lat, lng }) >
      circle.radiusM + SEARCH_POINT_TOLERANCE_M
  ) {
    throw new ApiError(
      'invalid_request',
      'searchLat and searchLng must be a point in the circle',
      {
        field: lng === undefined ? 'searchLng' : 'searchLat',
      },
    );
  }
  return { lat, lng };
}

function toHeaders(result: PlaceSearchResult): SearchHeaders {
  return {
    'X-Filtered-Count': result.filteredCount,
    'X-Closed-Count': result.closedCount,
    'X-Complete': result.isComplete ? 'true' : 'false',
    ...(result.coveredRadiusM !== undefined && {
      'X-Covered-Radius': result.coveredRadiusM,
    }),
  };
}

export function registerPlacesRoutes(
  app: App,
  { placesService, limitRate, upstreamTimeoutMs }: RouteDependencies,
): void {
  app.get(
    '/places',
    {
      schema: searchPlacesSchema,
      config: { session: 'optional' },
      onRequest: limitRate('places'),
    },
    async (request, reply) => {
      const { query } = request;
      const circle = {
        center: { lat: query.lat, lng: query.lng },
        radiusM: query.radius,
      };
      const result = await placesService.searchPlaces(
        {
          circle,
          method: query.method ?? 'nearest',
          searchPoint: getSearchPoint(circle, query.searchLat, query.searchLng),
          filters: {
            cuisines: query.categories ?? [],
            excludedCuisines: query.excludedCategories ?? [],
            diet: query.diet,
            maxPrice: query.maxPrice,
            minRating: query.minRating,
          },
          language: query.language ?? DEFAULT_LANGUAGE,
        },
        getCaller(request),
        createDeadline(reply, upstreamTimeoutMs),
      );
      reply.headers(toHeaders(result));
      return result.places;
    },
  );
}
