import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates';

export const PHOTO_WIDTH_PX = { thumbnail: 200, full: 1200 };

const creditSchema = z.object({
  name: z.string(),
  url: z.string().optional(),
});

const placeSchema = coordinatesSchema.extend({
  placeId: z.string(),
  name: z.string(),
  address: z.string().optional(),
  category: z.string(),
  /** The provider's localized name for the kind of place. */
  categoryName: z.string().optional(),
  /** Every cuisine that the place serves; `category` is the main one. */
  cuisines: z.array(z.string()).optional(),
  priceLevel: z.int().min(0).max(4).optional(),
  rating: z.number().optional(),
  photoRefs: z.array(z.string()),
  /** The authors of each photo, indexed like `photoRefs`. */
  photoCredits: z.array(z.array(creditSchema)).optional(),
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

export interface Photo {
  ref: string;
  credits: Credit[];
}

export function getPhotos(place: Place): Photo[] {
  return place.photoRefs.map((ref, index) => ({
    ref,
    credits: place.photoCredits?.[index] ?? [],
  }));
}
