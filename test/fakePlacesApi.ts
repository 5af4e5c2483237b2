import type { Place } from '../src/domain/places/place';
import type { PlacesApi } from '../src/services/api/placesApi';
import { buildRoute } from './routeBuilders';

export function createFakePlacesApi(server: {
  places: Place[];
}): jest.Mocked<PlacesApi> {
  return {
    searchPlaces: jest
      .fn()
      .mockImplementation(() =>
        Promise.resolve({ places: server.places, filteredCount: 0 }),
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
    getPhotoUrl: jest.fn((photoRef, widthPx) => `${photoRef}@${widthPx}`),
  };
}
