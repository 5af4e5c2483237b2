import Type from 'typebox';
import { Compile } from 'typebox/compile';
import { ApiError } from '../../errors.js';
import type { Coordinates } from '../../geo.js';
import type { Language } from '../../schemas/common.schemas.js';
import type { Route } from '../../schemas/directions.schemas.js';
import { readJson } from '../upstream.js';
import {
  createGoogleRequester,
  toLatLng,
  type GoogleCall,
} from './google-api.js';
import { GoogleRouteSchema, parseRoute, ROUTE_FIELDS } from './route.parser.js';

const routesValidator = Compile(
  Type.Object({ routes: Type.Optional(Type.Array(GoogleRouteSchema)) }),
);

export interface RouteQuery {
  origin: Coordinates;
  destination: Coordinates;
  language: Language;
}

export type RoutesClient = ReturnType<typeof createRoutesClient>;

export function createRoutesClient(baseUrl: string, apiKey: string) {
  const sendRequest = createGoogleRequester('Routes API', baseUrl, apiKey);

  return {
    /** Returns undefined if Google finds no route. */
    async computeWalkingRoute(
      { origin, destination, language }: RouteQuery,
      call: GoogleCall,
    ): Promise<Route | undefined> {
      const request = {
        path: '/directions/v2:computeRoutes',
        fields: ROUTE_FIELDS.map(field => `routes.${field}`),
        body: {
          origin: { location: { latLng: toLatLng(origin) } },
          destination: { location: { latLng: toLatLng(destination) } },
          travelMode: 'WALK',
          // The default, OVERVIEW, is too coarse for the app's 40 m off-route test.
          polylineQuality: 'HIGH_QUALITY',
          languageCode: language,
          units: 'METRIC',
        },
      };
      const response = await sendRequest(request, call);
      const [route] =
        readJson(response, routesValidator).routes?.map(parseRoute) ?? [];
      if (route?.polyline.length === 0) {
        throw new ApiError(
          'upstream_failed',
          'Routes API returned a route without a polyline',
        );
      }
      return route;
    },
  };
}
