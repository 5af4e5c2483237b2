import {
  isFixAccurate,
  isFixFresh,
  type LocationFix,
} from '../../domain/geo/locationFix';
import type { LocationError } from '../../services/types';
import type { AppThunk } from '../types';
import { fixReceived, locationAccessChanged } from './deviceSlice';

export function checkLocationAccess(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { permissions }) => {
    dispatch(locationAccessChanged(await permissions.checkLocationAccess()));
  };
}

export function requestLocationAccess(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { permissions }) => {
    dispatch(locationAccessChanged(await permissions.requestLocationAccess()));
  };
}

/** Ignores 'unavailable', which is transient: the draw deadline and the weak-signal notice cover it. */
export function handleLocationError(error: LocationError): AppThunk {
  return dispatch => {
    if (error !== 'unavailable') {
      dispatch(locationAccessChanged(error));
    }
  };
}

/** Requests a fix ahead of a draw, so that the draw rarely waits for one. */
export function prefetchFix(): AppThunk {
  return (dispatch, _getState, { location }) =>
    location.requestFix(
      fix => dispatch(fixReceived(fix)),
      error => dispatch(handleLocationError(error)),
    );
}

/** Resolves to the first fix that is fresh and accurate enough for a draw. Rejects on abort. */
export function waitForUsableFix(
  signal: AbortSignal,
): AppThunk<Promise<LocationFix>> {
  return async (dispatch, getState, { location }) => {
    const { latestFix } = getState().device;
    if (latestFix && isFixUsable(latestFix)) {
      return latestFix;
    }

    let stopWatcher = () => {};
    return new Promise<LocationFix>((resolve, reject) => {
      signal.addEventListener('abort', () =>
        reject(new Error('Aborted before a usable location fix')),
      );
      stopWatcher = location.watchFixes(
        fix => {
          if (isFixUsable(fix)) {
            dispatch(fixReceived(fix));
            resolve(fix);
          }
        },
        error => dispatch(handleLocationError(error)),
      );
    }).finally(() => stopWatcher());
  };
}

function isFixUsable(fix: LocationFix): boolean {
  return isFixAccurate(fix) && isFixFresh(fix, Date.now());
}
