import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates';
import { getDistanceM } from '../geo/geo';
import { normalizeText } from '../textNormalization';

const MAX_DUPLICATE_DISTANCE_M = 15;

export const PHOTO_WIDTH_PX = { thumbnail: 200, full: 1200 };

const creditSchema = z.object({
  name: z.string(),
  url: z.string().optional(),
});

const photoSchema = z.object({
  ref: z.string(),
  credits: z.array(creditSchema),
  /** The photo's page on Google Maps. */
  sourceUrl: z.string().optional(),
});

/** The price of a meal, in whole units of an ISO 4217 currency. */
const priceRangeSchema = z.object({
  currency: z.string(),
  min: z.number(),
  max: z.number().optional(),
});

export const placeSchema = coordinatesSchema.extend({
  placeId: z.string(),
  name: z.string(),
  address: z.string().optional(),
  category: z.string(),
  /** The provider's localized name for the kind of place. */
  categoryName: z.string().optional(),
  /** Every cuisine that the place serves; `category` is the main one. */
  cuisines: z.array(z.string()).optional(),
  priceLevel: z.int().min(0).max(4).optional(),
  priceRange: priceRangeSchema.optional(),
  /** ISO 4217 currency of the place's country. */
  currency: z.string().optional(),
  rating: z.number().optional(),
  ratingCount: z.int().optional(),
  websiteUrl: z.string().optional(),
  photos: z.array(photoSchema),
  attributions: z.array(creditSchema).optional(),
  hoursText: z.array(z.string()),
  openNowAtDraw: z.boolean(),
  closesAt: z.iso.datetime({ offset: true }).optional(),
  utcOffsetMinutes: z.number().optional(),
});

export const placeSnapshotSchema = placeSchema.extend({
  fetchedAt: z.iso.datetime(),
});

export type Credit = z.infer<typeof creditSchema>;
export type Place = z.infer<typeof placeSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type PriceRange = z.infer<typeof priceRangeSchema>;

type Listing = Pick<Place, 'placeId' | 'name' | 'lat' | 'lng'>;

/** Google can list one place twice, with one name and pin, and return either listing. */
export function isSamePlace(a: Listing, b: Listing): boolean {
  return (
    a.placeId === b.placeId ||
    (getDistanceM(a, b) <= MAX_DUPLICATE_DISTANCE_M &&
      normalizeText(a.name) === normalizeText(b.name))
  );
}
