import { getDistanceM } from '../src/domain/geo/geo';
import type { Place } from '../src/domain/places/place';
import type { PlacesApi } from '../src/services/api/placesApi';
import { buildSearchResult } from './builders';
import { buildRoute } from './routeBuilders';

export function createFakePlacesApi(server: {
  places: Place[];
}): jest.Mocked<PlacesApi> {
  return {
    searchPlaces: jest.fn((...[center, { radiusM }]) =>
      Promise.resolve(
        buildSearchResult(
          server.places.filter(place => getDistanceM(center, place) <= radiusM),
        ),
      ),
    ),
    getRoute: jest.fn((from, to) =>
      Promise.resolve(
        buildRoute([
          { lat: from.lat, lng: from.lng },
          { lat: to.lat, lng: from.lng },
          { lat: to.lat, lng: to.lng },
        ]),
      ),
    ),
    getPlacePhotos: jest.fn(placeId =>
      Promise.resolve([{ ref: `${placeId}-fresh-photo`, credits: [] }]),
    ),
    getPhotoSource: jest.fn((photoRef, widthPx) => ({
      uri: `${photoRef}@${widthPx}`,
      headers: {},
    })),
  };
}
