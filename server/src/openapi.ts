import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { SessionComponent } from './schemas/auth.schemas.js';
import { EntitlementComponent } from './schemas/billing.schemas.js';
import {
  ErrorResponseComponent,
  SESSION_SECURITY,
} from './schemas/common.schemas.js';
import { CreditComponent, PhotoComponent } from './schemas/photos.schemas.js';
import {
  CuisineComponent,
  DietComponent,
  PlaceComponent,
  PriceRangeComponent,
} from './schemas/places.schemas.js';
import {
  ManeuverComponent,
  RouteComponent,
} from './schemas/directions.schemas.js';

const COMPONENTS = [
  CreditComponent,
  CuisineComponent,
  DietComponent,
  EntitlementComponent,
  ErrorResponseComponent,
  ManeuverComponent,
  PhotoComponent,
  PlaceComponent,
  PriceRangeComponent,
  RouteComponent,
  SessionComponent,
];

const SECURITY_BY_SESSION_MODE = {
  required: SESSION_SECURITY,
  optional: [...SESSION_SECURITY, {}],
  none: [],
};

/** Registers the named schemas and makes `app.swagger()` describe later routes. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Lunchward API',
        version: '1.0.0',
        description:
          'Responses with status 429 or 503 have a Retry-After header in seconds.',
      },
      components: {
        securitySchemes: {
          sessionToken: { type: 'http', scheme: 'bearer' },
          pubSubToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        },
      },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        security: SECURITY_BY_SESSION_MODE[route.config?.session ?? 'required'],
        ...schema,
      },
    }),
    refResolver: { buildLocalReference: schema => schema.$id as string },
  });
  for (const { definition } of COMPONENTS) {
    app.addSchema(definition);
  }
}
