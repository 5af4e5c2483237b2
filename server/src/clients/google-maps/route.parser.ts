import polylineCodec from '@googlemaps/polyline-codec';
import Type, { type Static } from 'typebox';
import { Compile } from 'typebox/compile';
import type { Coordinates } from '../../geo.js';
import type { Maneuver, Route } from '../../schemas/directions.schemas.js';
import { fromLatLng, LatLngSchema } from './google-api.js';

const MANEUVERS = new Map<string | undefined, Maneuver>([
  ['DEPART', 'depart'],
  ['STRAIGHT', 'straight'],
  ['NAME_CHANGE', 'straight'],
  ['MERGE', 'straight'],
  ['TURN_LEFT', 'turn_left'],
  ['TURN_RIGHT', 'turn_right'],
  ['TURN_SLIGHT_LEFT', 'slight_left'],
  ['TURN_SLIGHT_RIGHT', 'slight_right'],
  ['TURN_SHARP_LEFT', 'sharp_left'],
  ['TURN_SHARP_RIGHT', 'sharp_right'],
  ['UTURN_LEFT', 'uturn_left'],
  ['UTURN_RIGHT', 'uturn_right'],
  ['FORK_LEFT', 'keep_left'],
  ['FORK_RIGHT', 'keep_right'],
  ['RAMP_LEFT', 'keep_left'],
  ['RAMP_RIGHT', 'keep_right'],
  ['ROUNDABOUT_LEFT', 'roundabout_left'],
  ['ROUNDABOUT_RIGHT', 'roundabout_right'],
  ['FERRY', 'ferry'],
  ['FERRY_TRAIN', 'ferry'],
]);

const LocationSchema = Type.Object({ latLng: LatLngSchema });

const pathProperties = {
  distanceMeters: Type.Optional(Type.Integer({ minimum: 0 })),
  polyline: Type.Optional(
    Type.Object({ encodedPolyline: Type.Optional(Type.String()) }),
  ),
};

const GoogleStepSchema = Type.Object({
  ...pathProperties,
  startLocation: LocationSchema,
  endLocation: LocationSchema,
  navigationInstruction: Type.Optional(
    Type.Partial(
      Type.Object({ maneuver: Type.String(), instructions: Type.String() }),
    ),
  ),
});
type GoogleStep = Static<typeof GoogleStepSchema>;
const stepValidator = Compile(GoogleStepSchema);

export const GoogleRouteSchema = Type.Object({
  ...pathProperties,
  duration: Type.Optional(Type.String({ pattern: '^\\d+(\\.\\d+)?s$' })),
  warnings: Type.Optional(Type.Array(Type.String())),
  legs: Type.Array(
    Type.Object({ steps: Type.Optional(Type.Array(Type.Unknown())) }),
  ),
});

/** The fields that `parseRoute` reads. */
export const ROUTE_FIELDS = [
  'distanceMeters',
  'duration',
  'polyline',
  'warnings',
  ...Object.keys(GoogleStepSchema.properties).map(
    field => `legs.steps.${field}`,
  ),
];

function decodePolyline({
  polyline,
}: Pick<GoogleStep, 'polyline'>): Coordinates[] | undefined {
  return polyline?.encodedPolyline
    ? polylineCodec
        .decode(polyline.encodedPolyline)
        .map(([lat, lng]) => ({ lat, lng }))
    : undefined;
}

/** Joins the steps' polylines. Each starts at the last point of the one before. */
function joinStepPolylines(steps: GoogleStep[]): Coordinates[] {
  return steps.flatMap((step, index) => {
    const points = decodePolyline(step) ?? [
      fromLatLng(step.startLocation.latLng),
      fromLatLng(step.endLocation.latLng),
    ];
    return index === 0 ? points : points.slice(1);
  });
}

function parseStep(step: GoogleStep): Route['steps'][number] {
  const end = fromLatLng(step.endLocation.latLng);
  return {
    instruction: step.navigationInstruction?.instructions ?? '',
    maneuver: MANEUVERS.get(step.navigationInstruction?.maneuver),
    distanceM: step.distanceMeters ?? 0,
    endLat: end.lat,
    endLng: end.lng,
  };
}

/** Converts `route`, leaving out malformed steps. */
export function parseRoute(route: Static<typeof GoogleRouteSchema>): Route {
  const steps = route.legs
    .flatMap(leg => leg.steps ?? [])
    .filter(step => stepValidator.Check(step));
  return {
    polyline: decodePolyline(route) ?? joinStepPolylines(steps),
    steps: steps.map(parseStep),
    totalM: route.distanceMeters ?? 0,
    durationS: Math.round(Number.parseFloat(route.duration ?? '0s')),
    warnings: route.warnings,
  };
}
