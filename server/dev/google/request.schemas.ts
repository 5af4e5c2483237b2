import Type, { type TProperties } from 'typebox';
import { LanguageSchema } from '../../src/schemas/common.schemas.js';
import { LatLngSchema } from './lat-lng.js';
import { PLACE_TYPES } from './valid-names.js';

// The subset of Google's requests that the fake implements, with Google's limits.

const defineBody = <Properties extends TProperties>(
  properties: Properties,
) => ({
  body: Type.Object(
    { ...properties, languageCode: LanguageSchema },
    { additionalProperties: false },
  ),
});

const ResultCountSchema = Type.Integer({ minimum: 1, maximum: 20 });
const WaypointSchema = Type.Object({
  location: Type.Object({ latLng: LatLngSchema }),
});
const AreaSchema = Type.Object({
  circle: Type.Object({
    center: LatLngSchema,
    radius: Type.Number({ exclusiveMinimum: 0, maximum: 50_000 }),
  }),
});
const PlaceTypeSchema = Type.String({ enum: PLACE_TYPES });
const PlaceTypesSchema = Type.Optional(
  Type.Array(PlaceTypeSchema, { maxItems: 50 }),
);

export const searchNearbySchema = defineBody({
  locationRestriction: AreaSchema,
  includedTypes: PlaceTypesSchema,
  excludedTypes: PlaceTypesSchema,
  excludedPrimaryTypes: PlaceTypesSchema,
  rankPreference: Type.Literal('DISTANCE'),
  maxResultCount: ResultCountSchema,
});

export const searchTextSchema = defineBody({
  textQuery: Type.String({ minLength: 1 }),
  includedType: PlaceTypeSchema,
  strictTypeFiltering: Type.Literal(true),
  locationBias: AreaSchema,
  rankPreference: Type.Literal('DISTANCE'),
  openNow: Type.Literal(true),
  minRating: Type.Optional(
    Type.Number({ minimum: 0, maximum: 5, multipleOf: 0.5 }),
  ),
  pageSize: ResultCountSchema,
});

export const computeRoutesSchema = defineBody({
  origin: WaypointSchema,
  destination: WaypointSchema,
  travelMode: Type.Literal('WALK'),
  polylineQuality: Type.Enum(['HIGH_QUALITY', 'OVERVIEW']),
  units: Type.Literal('METRIC'),
});

export const placeDetailsSchema = {
  params: Type.Object({ id: Type.String() }),
};

export const photoSchema = {
  params: Type.Object({
    id: Type.String(),
    index: Type.Integer({ minimum: 0 }),
  }),
  querystring: Type.Object({
    maxWidthPx: Type.Integer({ minimum: 1, maximum: 4800 }),
    skipHttpRedirect: Type.Optional(Type.Boolean()),
  }),
};
