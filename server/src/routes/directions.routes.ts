import { DEFAULT_LANGUAGE } from '../schemas/common.schemas.js';
import { getRouteSchema } from '../schemas/directions.schemas.js';
import { getCaller } from './caller.js';
import { createDeadline } from './deadline.js';
import type { App, RouteDependencies } from './types.js';

export function registerDirectionsRoutes(
  app: App,
  { directionsService, limitRate, upstreamTimeoutMs }: RouteDependencies,
): void {
  app.get(
    '/route',
    {
      schema: getRouteSchema,
      config: { session: 'optional' },
      onRequest: limitRate('route'),
    },
    (request, reply) => {
      const { query } = request;
      return directionsService.getWalkingRoute(
        {
          origin: { lat: query.fromLat, lng: query.fromLng },
          destination: { lat: query.toLat, lng: query.toLng },
          language: query.language ?? DEFAULT_LANGUAGE,
        },
        getCaller(request),
        createDeadline(reply, upstreamTimeoutMs),
      );
    },
  );
}
