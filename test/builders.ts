import type { Photo, Place } from '../src/domain/places/place';
import { DAY_MS, toIsoString } from '../src/domain/time';
import type { Visit } from '../src/domain/visits/visit';
import type { PlaceSearchResult } from '../src/services/api/placesApi';
import { getPoint } from './routeBuilders';

/** Tuesday noon, local time. */
export const NOW_MS = new Date(2027, 0, 12, 12).getTime();

/** The default route leads 300 m north, turns right and leads 400 m east. */
export const DESTINATION = getPoint(300, 400);

export function buildPhoto(ref: string, overrides: Partial<Photo> = {}): Photo {
  return { ref, credits: [], ...overrides };
}

export function buildPlace(
  placeId: string,
  overrides: Partial<Place> = {},
): Place {
  return {
    placeId,
    name: `Place ${placeId}`,
    ...DESTINATION,
    address: '14 Lantern Lane',
    category: 'ramen',
    priceLevel: 2,
    rating: 4.2,
    photos: [
      buildPhoto(`${placeId}-photo-1`),
      buildPhoto(`${placeId}-photo-2`),
    ],
    hoursText: ['Mon: Closed', 'Tue: 11:00–21:00'],
    openNowAtDraw: true,
    ...overrides,
  };
}

export function buildSearchResult(
  places: Place[],
  overrides: Partial<PlaceSearchResult> = {},
): PlaceSearchResult {
  return {
    places,
    closedCount: 0,
    filteredCount: 0,
    isComplete: true,
    ...overrides,
  };
}

export function buildVisit(place: Place, ageMs = DAY_MS): Visit {
  const arrivedAt = toIsoString(NOW_MS - ageMs);
  return {
    id: `visit-${place.placeId}-${ageMs}`,
    drawId: `draw-${place.placeId}-${ageMs}`,
    placeId: place.placeId,
    arrivedAt,
    deleted: false,
    walkedM: 700,
    walkDurationS: 540,
    place: { ...place, fetchedAt: arrivedAt },
  };
}
