// Each migration declares the old fields that it reads, so that it is independent of today's schemas.
import { z } from 'zod';
import { WALKING_SPEED_MPS } from '../../domain/draw/walkingTime';
import { DAY_MS, toIsoString } from '../../domain/time';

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

const entitlementV1Schema = z.looseObject({
  status: z.string(),
  currentPeriodEnd: z.string().nullable(),
  checkedAt: z.string(),
});

const accountV1Schema = z.looseObject({
  entitlement: entitlementV1Schema.nullable(),
});

/** Version 1 granted `active` for 7 days after the check, and `past_due` for 3 days after the period. */
function getPremiumUntil({
  status,
  currentPeriodEnd,
  checkedAt,
}: z.infer<typeof entitlementV1Schema>): string | null {
  if (status === 'active') {
    return toIsoString(Date.parse(checkedAt) + 7 * DAY_MS);
  }
  return status === 'past_due' && currentPeriodEnd
    ? toIsoString(Date.parse(currentPeriodEnd) + 3 * DAY_MS)
    : null;
}

/** Gives a cached entitlement the premium time that it had. Whether it renews is unknown. */
export function addPremiumUntil(data: unknown): unknown {
  const { entitlement, ...account } = accountV1Schema.parse(data);
  return {
    ...account,
    entitlement: entitlement && {
      ...entitlement,
      premiumUntil: getPremiumUntil(entitlement),
      willRenew: null,
    },
  };
}

const filtersV1Schema = z.looseObject({
  categories: z.array(z.string()).default([]),
});
const DIET_CATEGORIES = ['vegetarian', 'halal'];

/** Moves a diet out of the cuisines. Both diets meant either one, which vegetarian satisfies. */
export function extractDiet(data: unknown): unknown {
  const { categories, ...filters } = filtersV1Schema.parse(data);
  return {
    ...filters,
    diet: DIET_CATEGORIES.find(diet => categories.includes(diet)),
    categories: categories.filter(
      category => !DIET_CATEGORIES.includes(category),
    ),
  };
}

const drawV2Schema = z.looseObject({
  previousRoutesM: z.number().default(0),
  route: z
    .looseObject({ polyline: z.array(z.unknown()), computedAt: z.string() })
    .optional(),
});

/** Converts the distance on an active draw's earlier routes to an odometer at the start of its route. */
export function addOdometer(data: unknown): unknown {
  const { previousRoutesM, ...draw } = drawV2Schema.parse(data);
  if (!draw.route) {
    return draw;
  }
  const odometer = {
    distanceM: previousRoutesM,
    durationS: previousRoutesM / WALKING_SPEED_MPS,
    position: draw.route.polyline[0],
    timestampMs: Date.parse(draw.route.computedAt),
  };
  return { ...draw, odometer };
}
