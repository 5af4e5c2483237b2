import type { Venue } from '../../dev/city/city.js';
import { ALWAYS_OPEN, type Schedule } from '../../dev/city/opening-hours.js';
import { VENUE_KINDS } from '../../dev/city/venue-kinds.js';
import { createRandom } from '../../dev/random.js';
import { pickPointInCircle } from '../../src/geo.js';
import { ORIGIN } from './requests.js';

export const ALWAYS_CLOSED: Schedule = { periods: [] };

/** Returns an open venue within 700 m of ORIGIN. */
export function buildVenue(id: string, overrides?: Partial<Venue>): Venue {
  return {
    id,
    location: pickPointInCircle(
      { center: ORIGIN, radiusM: 700 },
      createRandom(id),
    ),
    kind: VENUE_KINDS.bistro,
    photoCount: 1,
    schedule: ALWAYS_OPEN,
    ...overrides,
  };
}

export function buildVenues(
  count: number,
  overrides?: Partial<Venue>,
): Venue[] {
  return Array.from({ length: count }, (_, index) =>
    buildVenue(`venue${index}`, overrides),
  );
}
