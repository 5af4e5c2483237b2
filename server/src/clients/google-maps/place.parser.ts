import Type from 'typebox';
import { Compile } from 'typebox/compile';
import { PlaceIdSchema } from '../../schemas/photos.schemas.js';
import type { Diet, Place } from '../../schemas/places.schemas.js';
import { fromLatLng, LatLngSchema, OptionalString } from './google-api.js';
import { parseCredit, parseWebUrl } from './link.parser.js';
import { parsePhotos } from './photo.parser.js';
import { isDiningType, matchCuisines, matchDiets } from './place-types.js';
import { parseCountryCurrency, parsePriceRange } from './price.parser.js';

/** A business in a search result, with the facts that only the server's checks need. */
export interface Listing extends Place {
  isDining: boolean;
  diets: Diet[];
}

const PRICE_LEVELS = new Map([
  ['PRICE_LEVEL_FREE', 0],
  ['PRICE_LEVEL_INEXPENSIVE', 1],
  ['PRICE_LEVEL_MODERATE', 2],
  ['PRICE_LEVEL_EXPENSIVE', 3],
  ['PRICE_LEVEL_VERY_EXPENSIVE', 4],
]);

const GooglePlaceSchema = Type.Object({
  id: PlaceIdSchema,
  displayName: Type.Object({ text: Type.String({ minLength: 1 }) }),
  location: LatLngSchema,
  types: Type.Optional(Type.Array(Type.String())),
  primaryType: OptionalString,
  primaryTypeDisplayName: Type.Optional(Type.Object({ text: OptionalString })),
  formattedAddress: OptionalString,
  shortFormattedAddress: OptionalString,
  addressComponents: Type.Optional(Type.Array(Type.Unknown())),
  businessStatus: OptionalString,
  priceLevel: OptionalString,
  priceRange: Type.Optional(Type.Unknown()),
  rating: Type.Optional(Type.Number()),
  userRatingCount: Type.Optional(Type.Integer({ minimum: 0 })),
  websiteUri: OptionalString,
  servesVegetarianFood: Type.Optional(Type.Boolean()),
  currentOpeningHours: Type.Optional(
    Type.Object({
      openNow: Type.Optional(Type.Boolean()),
      weekdayDescriptions: Type.Optional(Type.Array(Type.String())),
      nextCloseTime: Type.Optional(Type.String({ format: 'date-time' })),
    }),
  ),
  utcOffsetMinutes: Type.Optional(Type.Integer()),
  photos: Type.Optional(Type.Array(Type.Unknown())),
  attributions: Type.Optional(
    Type.Array(
      Type.Object({ provider: OptionalString, providerUri: OptionalString }),
    ),
  ),
});
const placeValidator = Compile(GooglePlaceSchema);

/**
 * Returns the fields to request for `parseListing`. Google bills them at the
 * Enterprise tier, except that `servesVegetarianFood` costs more.
 */
export function getListingFields(diet?: Diet): string[] {
  return Object.keys(GooglePlaceSchema.properties).filter(
    field => field !== 'servesVegetarianFood' || diet === 'vegetarian',
  );
}

/** Returns undefined if `record` is malformed. */
export function parseListing(record: unknown): Listing | undefined {
  if (!placeValidator.Check(record)) {
    return undefined;
  }
  const {
    types = [],
    primaryType = types[0] ?? 'restaurant',
    businessStatus = 'OPERATIONAL',
    currentOpeningHours: hours,
  } = record;
  const allTypes = [primaryType, ...types];
  const cuisines = matchCuisines(allTypes);
  const priceRange = parsePriceRange(record.priceRange);
  const photos = parsePhotos(record.photos);
  return {
    placeId: record.id,
    name: record.displayName.text,
    ...fromLatLng(record.location),
    category: cuisines[0] ?? 'restaurant',
    cuisines,
    isDining: isDiningType(primaryType),
    diets: matchDiets(allTypes, record.servesVegetarianFood),
    categoryName: record.primaryTypeDisplayName?.text,
    address: record.shortFormattedAddress ?? record.formattedAddress,
    priceLevel: PRICE_LEVELS.get(record.priceLevel ?? ''),
    priceRange,
    currency:
      priceRange?.currency ?? parseCountryCurrency(record.addressComponents),
    rating: record.rating,
    ratingCount: record.userRatingCount,
    websiteUrl: parseWebUrl(record.websiteUri),
    openNowAtDraw: businessStatus === 'OPERATIONAL' && hours?.openNow === true,
    hoursText: hours?.weekdayDescriptions ?? [],
    closesAt: hours?.nextCloseTime,
    utcOffsetMinutes: record.utcOffsetMinutes,
    photoRefs: photos.map(photo => photo.ref),
    photos,
    attributions: record.attributions?.flatMap(
      ({ provider, providerUri }) => parseCredit(provider, providerUri) ?? [],
    ),
  };
}
