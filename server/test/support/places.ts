import type { CityPlace } from '../../dev/city/city.js';
import { ALWAYS_OPEN, type Schedule } from '../../dev/city/opening-hours.js';
import { PLACE_KINDS } from '../../dev/city/place-kinds.js';
import { createRandom } from '../../dev/random.js';
import { pickPointInCircle } from '../../src/geo.js';
import { ORIGIN } from './requests.js';

export const ALWAYS_CLOSED: Schedule = { periods: [] };

/** Returns an open place within 700 m of ORIGIN. */
export function buildPlace(
  id: string,
  overrides?: Partial<CityPlace>,
): CityPlace {
  return {
    id,
    name: { en: id, ja: id },
    location: pickPointInCircle(
      { center: ORIGIN, radiusM: 700 },
      createRandom(id),
    ),
    kind: PLACE_KINDS.bistro,
    photoCount: 1,
    schedule: ALWAYS_OPEN,
    ...overrides,
  };
}

export function buildPlaces(
  count: number,
  overrides?: Partial<CityPlace>,
): CityPlace[] {
  return Array.from({ length: count }, (_, index) =>
    buildPlace(`place${index}`, overrides),
  );
}
