import Type, { type Static } from 'typebox';
import {
  defineComponent,
  describeErrors,
  GOOGLE_MAPS_CALL_ERRORS,
  LanguageSchema,
  LatitudeSchema,
  LongitudeSchema,
} from './common.schemas.js';
import {
  CreditComponent,
  MAX_PHOTO_COUNT,
  PhotoComponent,
} from './photos.schemas.js';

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

export const DIETS = ['vegetarian', 'vegan', 'halal'] as const;

export const DietComponent = defineComponent(
  'Diet',
  Type.Enum(DIETS, { type: 'string' }),
);
export type Diet = Static<typeof DietComponent.ref>;

export const CurrencySchema = Type.String({
  pattern: '^[A-Z]{3}$',
  description: 'An ISO 4217 code.',
});

export const PriceRangeComponent = defineComponent(
  'PriceRange',
  Type.Object(
    {
      currency: CurrencySchema,
      min: Type.Integer({ minimum: 0 }),
      max: Type.Optional(Type.Integer({ minimum: 0 })),
    },
    { description: 'The price per person, in whole units of the currency.' },
  ),
);
export type PriceRange = Static<typeof PriceRangeComponent.ref>;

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
    priceRange: Type.Optional(PriceRangeComponent.ref),
    currency: Type.Optional(CurrencySchema),
    rating: Type.Optional(Type.Number()),
    ratingCount: Type.Optional(Type.Integer({ minimum: 0 })),
    websiteUrl: Type.Optional(
      Type.String({ description: 'An absolute http or https URL.' }),
    ),
    cuisines: Type.Optional(Type.Array(CuisineComponent.ref)),
    categoryName: Type.Optional(
      Type.String({
        description: "Google's localized name for the primary type.",
      }),
    ),
    closesAt: Type.Optional(Type.String({ format: 'date-time' })),
    utcOffsetMinutes: Type.Optional(Type.Integer()),
    photos: Type.Optional(
      Type.Array(PhotoComponent.ref, {
        maxItems: MAX_PHOTO_COUNT,
        description: 'The photos of photoRefs, with their credits and sources.',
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

const SearchMethodSchema = Type.Enum(['nearest', 'open'], {
  type: 'string',
  description:
    '"nearest", the default, examines the 20 places nearest to the search point. "open" skips places that are closed or under minRating, but omits many others and searches for only the first of categories.',
});
export type SearchMethod = Static<typeof SearchMethodSchema>;

export const SearchHeadersSchema = Type.Object({
  'X-Filtered-Count': Type.Integer({
    description:
      'The number of open places in the circle that were found but failed the filters.',
  }),
  'X-Closed-Count': Type.Integer({
    description:
      'The number of places in the circle that were found but are not known to be open.',
  }),
  'X-Complete': Type.Enum(['true', 'false'], {
    type: 'string',
    description:
      'True if the search found every place of the searched types in the circle. The types depend only on categories, excludedCategories and diet.',
  }),
  'X-Covered-Radius': Type.Optional(
    Type.Integer({
      description:
        'Metres from the search point to the farthest place examined. Sent only for an incomplete "nearest" search.',
    }),
  ),
});
export type SearchHeaders = Static<typeof SearchHeadersSchema>;

const defineCuisineList = (description: string) =>
  Type.Optional(
    Type.Array(CuisineComponent.ref, {
      maxItems: CUISINES.length,
      description,
    }),
  );

export const searchPlacesSchema = {
  operationId: 'searchPlaces',
  summary: 'Find open places in a circle with one upstream search',
  description:
    'The search starts from searchLat and searchLng, which default to a random point in the circle.',
  querystring: Type.Object({
    lat: LatitudeSchema,
    lng: LongitudeSchema,
    radius: Type.Integer({
      minimum: 1,
      maximum: 1500,
      description: 'In metres.',
    }),
    openNow: Type.Literal(true),
    searchLat: Type.Optional(LatitudeSchema),
    searchLng: Type.Optional(LongitudeSchema),
    method: Type.Optional(SearchMethodSchema),
    categories: defineCuisineList('A place must have one of these.'),
    excludedCategories: defineCuisineList('A place must have none of these.'),
    diet: Type.Optional(DietComponent.ref),
    maxPrice: Type.Optional(
      Type.Integer({
        minimum: 1,
        maximum: 4,
        description:
          'A place without a price level is judged by its price range, and passes if it has neither.',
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
      headers: SearchHeadersSchema.properties,
    }),
    ...describeErrors(...GOOGLE_MAPS_CALL_ERRORS),
  },
};
