import type { Entitlement } from '../src/domain/account/entitlement';
import type { Place } from '../src/domain/places/place';
import type { ApiClient } from '../src/services/api/types';
import { buildEntitlement, USER } from './builders';
import { buildRoute } from './routeBuilders';

/** The data that the fake API answers with. A test may change it at any time. */
export interface ServerData {
  places: Place[];
  entitlement: Entitlement;
}

export function createFakeApi(server: ServerData): jest.Mocked<ApiClient> {
  return {
    setToken: jest.fn(),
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
    requestSignInCode: jest.fn().mockResolvedValue({ resendAfterS: 30 }),
    verifySignInCode: jest
      .fn()
      .mockResolvedValue({ ...USER, token: 'new-token' }),
    signOut: jest.fn().mockResolvedValue(undefined),
    deleteAccount: jest.fn().mockResolvedValue(undefined),
    getEntitlement: jest.fn(() => Promise.resolve(server.entitlement)),
    verifyReceipt: jest.fn().mockImplementation(() => {
      server.entitlement = buildEntitlement();
      return Promise.resolve(server.entitlement);
    }),
  };
}
