// A search returns only the 20 places nearest to its point. If a user's searches
// cover the circle evenly over time, every place in it is offered equally often.
import { z } from 'zod';
import { coordinatesSchema, type Coordinates } from '../geo/coordinates';
import {
  METERS_PER_DEGREE,
  normalizeSignedDegrees,
  toRadians,
} from '../geo/geo';
import { DAY_MS, getElapsedMs } from '../time';
import type { FilterSettings } from './filters';

export const MAX_SEARCH_AREA_COUNT = 100;
const MAX_SEARCH_AREA_AGE_MS = 180 * DAY_MS;
const TRIAL_POINT_COUNT = 200;

/** A disc in which a search found every place of its types. */
export const searchAreaSchema = coordinatesSchema.extend({
  radiusM: z.number(),
  placeTypesKey: z.string(),
  searchedAt: z.iso.datetime(),
});

export type SearchArea = z.infer<typeof searchAreaSchema>;

/** Returns the same key for filters that search the same place types. */
export function getPlaceTypesKey({
  diet,
  cuisineMode,
  categories,
}: FilterSettings): string {
  const cuisines = categories.map(cuisine => `${cuisineMode} ${cuisine}`);
  return [diet, ...cuisines.sort()].join();
}

export function isSearchAreaCurrent(area: SearchArea, nowMs: number): boolean {
  return getElapsedMs(area.searchedAt, nowMs) <= MAX_SEARCH_AREA_AGE_MS;
}

/** Returns a random point in the circle around `center` that lies in the fewest `areas`. */
export function pickSearchPoint(
  center: Coordinates,
  filters: FilterSettings,
  areas: SearchArea[],
  getFraction: () => number,
): Coordinates {
  // Positions are on a plane around `center`, which is accurate at walking distances.
  const metersPerLngDegree =
    METERS_PER_DEGREE * Math.cos(toRadians(center.lat));
  const placeTypesKey = getPlaceTypesKey(filters);
  const discs = areas
    .filter(area => area.placeTypesKey === placeTypesKey)
    .map(({ lat, lng, radiusM }) => ({
      northM: (lat - center.lat) * METERS_PER_DEGREE,
      eastM: normalizeSignedDegrees(lng - center.lng) * metersPerLngDegree,
      radiusM,
    }));

  const points = Array.from({ length: TRIAL_POINT_COUNT }, () => {
    const distanceM = filters.radiusM * Math.sqrt(getFraction());
    const bearingRad = 2 * Math.PI * getFraction();
    const northM = distanceM * Math.cos(bearingRad);
    const eastM = distanceM * Math.sin(bearingRad);
    const coveringDiscs = discs.filter(
      disc =>
        (disc.northM - northM) ** 2 + (disc.eastM - eastM) ** 2 <=
        disc.radiusM ** 2,
    );
    return { northM, eastM, coverCount: coveringDiscs.length };
  });
  const { northM, eastM } = points.reduce((least, point) =>
    point.coverCount < least.coverCount ? point : least,
  );

  return {
    lat: center.lat + northM / METERS_PER_DEGREE,
    lng: normalizeSignedDegrees(center.lng + eastM / metersPerLngDegree),
  };
}
