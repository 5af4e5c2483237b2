import { z } from 'zod';
import { placeSchema, type Place } from '../places/place';

export const VERDICTS = ['loved', 'blocked'] as const;

/** Holds enough of the place to list it after its visits are deleted. */
export const placeVerdictSchema = placeSchema
  .pick({
    placeId: true,
    name: true,
    address: true,
    category: true,
    lat: true,
    lng: true,
  })
  .extend({ verdict: z.enum(VERDICTS) });

export type PlaceVerdict = z.infer<typeof placeVerdictSchema>;
export type Verdict = PlaceVerdict['verdict'];

export function createPlaceVerdict(
  place: Place,
  verdict: Verdict,
): PlaceVerdict {
  const { placeId, name, address, category, lat, lng } = place;
  return { placeId, name, address, category, lat, lng, verdict };
}
