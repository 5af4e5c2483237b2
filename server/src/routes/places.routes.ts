import { DEFAULT_LANGUAGE } from '../schemas/common.schemas.js';
import {
  FILTERED_COUNT_HEADER,
  searchPlacesSchema,
} from '../schemas/places.schemas.js';
import { createDeadline } from './deadline.js';
import type { App, RouteDependencies } from './types.js';

export function registerPlacesRoutes(
  app: App,
  { placesService, limitRate, upstreamTimeoutMs }: RouteDependencies,
): void {
  app.get(
    '/places',
    { schema: searchPlacesSchema, onRequest: limitRate('places') },
    async ({ query }, reply) => {
      const { places, filteredCount } = await placesService.searchPlaces(
        {
          circle: {
            center: { lat: query.lat, lng: query.lng },
            radiusM: query.radius,
          },
          filters: {
            cuisines: query.categories ?? [],
            maxPrice: query.maxPrice,
            minRating: query.minRating,
          },
          language: query.language ?? DEFAULT_LANGUAGE,
        },
        createDeadline(reply, upstreamTimeoutMs),
      );
      reply.header(FILTERED_COUNT_HEADER, filteredCount);
      return places;
    },
  );
}
