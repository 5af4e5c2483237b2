import type { Static } from 'typebox';
import { getDistanceM, type Circle } from '../../src/geo.js';
import type { City, CityPlace } from '../city/city.js';
import { isOpenNow } from '../city/opening-hours.js';
import { fromLatLng } from './lat-lng.js';
import type {
  searchNearbySchema,
  searchTextSchema,
} from './request.schemas.js';

type NearbyRequest = Static<typeof searchNearbySchema.body>;
type TextRequest = Static<typeof searchTextSchema.body>;

/** A location bias does not restrict, so results come from this far beyond its circle. */
const BIAS_MARGIN_M = 500;

function listByDistance(city: City, circle: Circle): CityPlace[] {
  return city
    .listPlaces(circle)
    .map(place => ({
      place,
      distanceM: getDistanceM(circle.center, place.location),
    }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ place }) => place);
}

export function hasConflictingTypes({
  includedTypes = [],
  excludedTypes = [],
}: NearbyRequest): boolean {
  return includedTypes.some(type => excludedTypes.includes(type));
}

function matchesTypes(
  { kind: { types } }: CityPlace,
  {
    includedTypes = [],
    excludedTypes = [],
    excludedPrimaryTypes = [],
  }: NearbyRequest,
): boolean {
  return (
    (includedTypes.length === 0 ||
      types.some(type => includedTypes.includes(type))) &&
    !types.some(type => excludedTypes.includes(type)) &&
    !excludedPrimaryTypes.some(type => type === types[0])
  );
}

export function searchNearby(city: City, request: NearbyRequest): CityPlace[] {
  const { center, radius } = request.locationRestriction.circle;
  return listByDistance(city, { center: fromLatLng(center), radiusM: radius })
    .filter(place => matchesTypes(place, request))
    .slice(0, request.maxResultCount);
}

/** Every word of the query must occur in the place's types. No word is an operator. */
function matchesText(
  { kind: { types } }: CityPlace,
  { textQuery, includedType }: TextRequest,
): boolean {
  const words = types.flatMap(type => type.split('_'));
  return (
    types.includes(includedType) &&
    textQuery
      .toLowerCase()
      .split(' ')
      .every(word => words.includes(word))
  );
}

export function searchText(city: City, request: TextRequest): CityPlace[] {
  const { center, radius } = request.locationBias.circle;
  return listByDistance(city, {
    center: fromLatLng(center),
    radiusM: radius + BIAS_MARGIN_M,
  })
    .filter(place => (place.rating ?? 0) >= (request.minRating ?? 0))
    .filter(place => matchesText(place, request))
    .filter(
      ({ schedule, location }) => schedule && isOpenNow(schedule, location.lng),
    )
    .slice(0, request.pageSize);
}
