import { ApiError } from '../../../src/services/api/apiError';
import type { ApiClient } from '../../../src/services/api/apiClient';
import type { Simulator } from '../simulator/simulator';
import { followPath } from '../simulator/walk';

/** Wraps `api` so that requests fail while offline and `simulator` receives each route. */
export function createPreviewApi(
  api: ApiClient,
  simulator: Simulator,
): ApiClient {
  const { settings } = simulator;

  function assertOnline() {
    if (settings.getState().isOffline) {
      throw new ApiError('network_error');
    }
  }

  async function sendIfOnline<Result>(sendRequest: () => Promise<Result>) {
    assertOnline();
    const result = await sendRequest();
    // Going offline during a request loses its response.
    assertOnline();
    return result;
  }

  return {
    setToken: token => api.setToken(token),
    searchPlaces: (...args) => sendIfOnline(() => api.searchPlaces(...args)),
    async getRoute(from, to, signal) {
      const route = await sendIfOnline(() => api.getRoute(from, to, signal));
      if (route) {
        const state = settings.getState();
        const path = [...route.polyline, { lat: to.lat, lng: to.lng }];
        settings.setState(followPath(state, path, state.shouldAutoWalk));
        simulator.logEvent('Route', `${route.totalM} m`);
      }
      return route;
    },
    getPlacePhotos: placeId => sendIfOnline(() => api.getPlacePhotos(placeId)),
    getPhotoSource: (...args) => api.getPhotoSource(...args),
    async requestSignInCode(email) {
      const result = await sendIfOnline(() => api.requestSignInCode(email));
      simulator.refreshInbox(email.normalize('NFKC').trim());
      return result;
    },
    verifySignInCode: (...args) =>
      sendIfOnline(() => api.verifySignInCode(...args)),
    signOut: (...args) => sendIfOnline(() => api.signOut(...args)),
    deleteAccount: () => sendIfOnline(() => api.deleteAccount()),
    getEntitlement: () => sendIfOnline(() => api.getEntitlement()),
    verifyReceipt: receipt => sendIfOnline(() => api.verifyReceipt(receipt)),
  };
}
