import Type, { type Static } from 'typebox';
import {
  defineComponent,
  describeErrors,
  GOOGLE_MAPS_CALL_ERRORS,
  LanguageSchema,
  LatitudeSchema,
  LongitudeSchema,
} from './common.schemas.js';

export const ManeuverComponent = defineComponent(
  'Maneuver',
  Type.Enum(
    [
      'depart',
      'straight',
      'turn_left',
      'turn_right',
      'slight_left',
      'slight_right',
      'sharp_left',
      'sharp_right',
      'uturn_left',
      'uturn_right',
      'keep_left',
      'keep_right',
      'roundabout_left',
      'roundabout_right',
      'ferry',
    ],
    { type: 'string' },
  ),
);
export type Maneuver = Static<typeof ManeuverComponent.ref>;

export const RouteComponent = defineComponent(
  'Route',
  Type.Object({
    polyline: Type.Array(
      Type.Object({ lat: LatitudeSchema, lng: LongitudeSchema }),
    ),
    steps: Type.Array(
      Type.Object(
        {
          instruction: Type.String({
            description: "Google's text; empty when it gives none.",
          }),
          distanceM: Type.Integer(),
          endLat: LatitudeSchema,
          endLng: LongitudeSchema,
          maneuver: Type.Optional(ManeuverComponent.ref),
        },
        {
          description:
            'instruction and maneuver apply at the start of the step.',
        },
      ),
    ),
    totalM: Type.Integer(),
    durationS: Type.Integer(),
    warnings: Type.Optional(
      Type.Array(Type.String(), {
        description: 'Notices that must be displayed with the route.',
      }),
    ),
  }),
);
export type Route = Static<typeof RouteComponent.ref>;

export const getRouteSchema = {
  operationId: 'getRoute',
  summary: 'Compute a walking route',
  querystring: Type.Object({
    fromLat: LatitudeSchema,
    fromLng: LongitudeSchema,
    toLat: LatitudeSchema,
    toLng: LongitudeSchema,
    mode: Type.Literal('walking'),
    language: Type.Optional(LanguageSchema),
  }),
  response: {
    200: RouteComponent.ref,
    ...describeErrors(...GOOGLE_MAPS_CALL_ERRORS, 'no_route'),
  },
};
