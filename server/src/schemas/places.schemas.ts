import Type, { type Static } from 'typebox';
import {
  defineComponent,
  describeErrors,
  GOOGLE_MAPS_CALL_ERRORS,
  LanguageSchema,
  LatitudeSchema,
  LongitudeSchema,
} from './common.schemas.js';
import { CreditComponent, MAX_PHOTO_COUNT } from './photos.schemas.js';

export const FILTERED_COUNT_HEADER = 'X-Filtered-Count';

export const CUISINES = [
  'ramen',
  'sushi',
  'japanese',
  'curry',
  'chinese',
  'korean',
  'southeast_asian',
  'italian',
  'burgers',
  'mexican',
  'mediterranean',
  'grill',
  'sandwiches',
  'cafe',
  'vegetarian',
  'halal',
] as const;

export const CuisineComponent = defineComponent(
  'Cuisine',
  Type.Enum(CUISINES, { type: 'string' }),
);
export type Cuisine = Static<typeof CuisineComponent.ref>;

export const PlaceComponent = defineComponent(
  'Place',
  Type.Object({
    placeId: Type.String(),
    name: Type.String(),
    lat: LatitudeSchema,
    lng: LongitudeSchema,
    category: Type.String({
      description: 'The best-fitting Cuisine, else "restaurant".',
    }),
    photoRefs: Type.Array(Type.String(), { maxItems: MAX_PHOTO_COUNT }),
    hoursText: Type.Array(Type.String(), {
      description:
        'One line per weekday, in an order that depends on the language.',
    }),
    openNowAtDraw: Type.Boolean(),
    address: Type.Optional(Type.String()),
    priceLevel: Type.Optional(Type.Integer({ minimum: 0, maximum: 4 })),
    rating: Type.Optional(Type.Number()),
    cuisines: Type.Optional(Type.Array(CuisineComponent.ref)),
    categoryName: Type.Optional(
      Type.String({
        description: "Google's localized name for the primary type.",
      }),
    ),
    closesAt: Type.Optional(Type.String({ format: 'date-time' })),
    utcOffsetMinutes: Type.Optional(Type.Integer()),
    photoCredits: Type.Optional(
      Type.Array(Type.Array(CreditComponent.ref), {
        description: 'The authors of the photo at the same index of photoRefs.',
      }),
    ),
    attributions: Type.Optional(
      Type.Array(CreditComponent.ref, {
        description: 'Data providers that must be displayed with the place.',
      }),
    ),
  }),
);
export type Place = Static<typeof PlaceComponent.ref>;

export const searchPlacesSchema = {
  operationId: 'searchPlaces',
  summary: 'Sample the open places in a circle',
  querystring: Type.Object({
    lat: LatitudeSchema,
    lng: LongitudeSchema,
    radius: Type.Integer({
      minimum: 1,
      maximum: 1500,
      description: 'In metres.',
    }),
    openNow: Type.Literal(true),
    categories: Type.Optional(
      Type.Array(CuisineComponent.ref, { maxItems: CUISINES.length }),
    ),
    maxPrice: Type.Optional(
      Type.Integer({
        minimum: 1,
        maximum: 4,
        description: 'A place without a price level passes.',
      }),
    ),
    minRating: Type.Optional(
      Type.Number({
        minimum: 1,
        maximum: 5,
        description: 'A place without a rating fails.',
      }),
    ),
    language: Type.Optional(LanguageSchema),
  }),
  response: {
    200: Type.Array(PlaceComponent.ref, {
      description:
        'Distinct open places within the radius that pass the filters',
      headers: {
        [FILTERED_COUNT_HEADER]: Type.Integer({
          description:
            'The number of open places in the circle that were found but failed the filters.',
        }),
      },
    }),
    ...describeErrors(...GOOGLE_MAPS_CALL_ERRORS),
  },
};
