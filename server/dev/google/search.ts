import type { Static } from 'typebox';
import { fromLatLng } from '../../src/clients/google-maps/google-api.js';
import {
  getTextQuery,
  matchCuisines,
} from '../../src/clients/google-maps/place-types.js';
import {
  getDistanceM,
  wrapLongitude,
  type Coordinates,
} from '../../src/geo.js';
import type { City, CityPlace } from '../city/city.js';
import { isOpenNow } from '../city/opening-hours.js';
import type {
  searchNearbySchema,
  searchTextSchema,
} from './request.schemas.js';

export function searchNearby(
  city: City,
  request: Static<typeof searchNearbySchema.body>,
): CityPlace[] {
  const { circle } = request.locationRestriction;
  const center = fromLatLng(circle.center);
  return city
    .listPlaces({ center, radiusM: circle.radius })
    .filter(place =>
      place.kind.types.some(type => request.includedTypes.includes(type)),
    )
    .map(place => ({ place, distanceM: getDistanceM(center, place.location) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, request.maxResultCount)
    .map(({ place }) => place);
}

function listPlacesInRectangle(
  city: City,
  low: Coordinates,
  high: Coordinates,
): CityPlace[] {
  const halfHeightDeg = (high.lat - low.lat) / 2;
  const halfWidthDeg = wrapLongitude(high.lng - low.lng) / 2;
  const center = {
    lat: low.lat + halfHeightDeg,
    lng: wrapLongitude(low.lng + halfWidthDeg),
  };
  return city
    .listPlaces({ center, radiusM: getDistanceM(center, low) })
    .filter(
      ({ location }) =>
        Math.abs(location.lat - center.lat) <= halfHeightDeg &&
        Math.abs(wrapLongitude(location.lng - center.lng)) <= halfWidthDeg,
    );
}

/** Understands only the queries that the real client sends. */
function matchesQuery(place: CityPlace, textQuery: string): boolean {
  return (
    textQuery === getTextQuery([]) ||
    matchCuisines(place.kind.types).some(cuisine =>
      textQuery.includes(getTextQuery([cuisine])),
    )
  );
}

/** The rating stands in for Google's relevance ranking. */
export function searchText(
  city: City,
  request: Static<typeof searchTextSchema.body>,
): CityPlace[] {
  const { low, high } = request.locationRestriction.rectangle;
  return listPlacesInRectangle(city, fromLatLng(low), fromLatLng(high))
    .filter(place => matchesQuery(place, request.textQuery))
    .filter(
      ({ schedule, location }) => schedule && isOpenNow(schedule, location.lng),
    )
    .filter(place => (place.rating ?? 0) >= (request.minRating ?? 0))
    .sort((a, b) => (b.rating ?? 0) - (a.rating ?? 0))
    .slice(0, request.pageSize);
}
