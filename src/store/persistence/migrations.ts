// Each migration declares the old fields that it reads, so that it is independent of today's schemas.
import { z } from 'zod';

const placeV1Schema = z.looseObject({
  photoRefs: z.array(z.string()),
  photoCredits: z.array(z.unknown()).optional(),
});

const placeOwnerSchema = z.looseObject({ place: placeV1Schema.optional() });

/** Joins the parallel photo arrays of a visit's or a draw's place. */
export function joinPhotoArrays(data: unknown): unknown {
  const record = placeOwnerSchema.parse(data);
  if (!record.place) {
    return record;
  }
  const { photoRefs, photoCredits, ...place } = record.place;
  const photos = photoRefs.map((ref, index) => ({
    ref,
    credits: photoCredits?.[index] ?? [],
  }));
  return { ...record, place: { ...place, photos } };
}
