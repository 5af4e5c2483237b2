import Type from 'typebox';
import { Compile } from 'typebox/compile';
import {
  MAX_PHOTO_COUNT,
  PhotoRefSchema,
  PlaceIdSchema,
  type Credit,
  type Photo,
} from '../../schemas/photos.schemas.js';
import type { Place } from '../../schemas/places.schemas.js';
import { fromLatLng, LatLngSchema } from './google-api.js';
import { matchCuisines, NON_DINING_PRIMARY_TYPES } from './place-types.js';

const PRICE_LEVELS = new Map([
  ['PRICE_LEVEL_FREE', 0],
  ['PRICE_LEVEL_INEXPENSIVE', 1],
  ['PRICE_LEVEL_MODERATE', 2],
  ['PRICE_LEVEL_EXPENSIVE', 3],
  ['PRICE_LEVEL_VERY_EXPENSIVE', 4],
]);

const OptionalString = Type.Optional(Type.String());

const photoValidator = Compile(
  Type.Object({
    name: PhotoRefSchema,
    authorAttributions: Type.Optional(
      Type.Array(
        Type.Object({ displayName: OptionalString, uri: OptionalString }),
      ),
    ),
  }),
);

const GooglePlaceSchema = Type.Object({
  id: PlaceIdSchema,
  displayName: Type.Object({ text: Type.String({ minLength: 1 }) }),
  location: LatLngSchema,
  types: Type.Optional(Type.Array(Type.String())),
  primaryType: OptionalString,
  primaryTypeDisplayName: Type.Optional(Type.Object({ text: OptionalString })),
  formattedAddress: OptionalString,
  shortFormattedAddress: OptionalString,
  businessStatus: OptionalString,
  priceLevel: OptionalString,
  rating: Type.Optional(Type.Number()),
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

/** The fields that `parsePlace` reads. Google bills them at the Enterprise tier. */
export const PLACE_FIELDS = Object.keys(GooglePlaceSchema.properties);

function parseCredit(name?: string, uri?: string): Credit | undefined {
  // Older author URIs are protocol-relative.
  const url = uri?.replace(/^(http:)?\/\//, 'https://');
  return name
    ? { name, url: url?.startsWith('https://') ? url : undefined }
    : undefined;
}

/** Returns the first well-formed photos of `records`. */
export function parsePhotos(records: unknown[] = []): Photo[] {
  return records
    .filter(record => photoValidator.Check(record))
    .slice(0, MAX_PHOTO_COUNT)
    .map(({ name, authorAttributions = [] }) => ({
      ref: name,
      credits: authorAttributions.flatMap(
        ({ displayName, uri }) => parseCredit(displayName, uri) ?? [],
      ),
    }));
}

/** Returns undefined if `record` is malformed or is not primarily a dining business. */
export function parsePlace(record: unknown): Place | undefined {
  if (!placeValidator.Check(record)) {
    return undefined;
  }
  const {
    primaryType = 'restaurant',
    types = [],
    businessStatus = 'OPERATIONAL',
    currentOpeningHours: hours,
  } = record;
  if (NON_DINING_PRIMARY_TYPES.includes(primaryType)) {
    return undefined;
  }
  const cuisines = matchCuisines([primaryType, ...types]);
  const photos = parsePhotos(record.photos);
  return {
    placeId: record.id,
    name: record.displayName.text,
    ...fromLatLng(record.location),
    category: cuisines[0] ?? 'restaurant',
    cuisines,
    categoryName: record.primaryTypeDisplayName?.text,
    address: record.shortFormattedAddress ?? record.formattedAddress,
    priceLevel: PRICE_LEVELS.get(record.priceLevel ?? ''),
    rating: record.rating,
    openNowAtDraw: businessStatus === 'OPERATIONAL' && hours?.openNow === true,
    hoursText: hours?.weekdayDescriptions ?? [],
    closesAt: hours?.nextCloseTime,
    utcOffsetMinutes: record.utcOffsetMinutes,
    photoRefs: photos.map(photo => photo.ref),
    photoCredits: photos.map(photo => photo.credits),
    attributions: record.attributions?.flatMap(
      ({ provider, providerUri }) => parseCredit(provider, providerUri) ?? [],
    ),
  };
}
