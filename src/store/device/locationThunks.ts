import type { LocationError } from '../../services/types';
import type { AppThunk } from '../types';
import { fixReceived, locationAccessChanged } from './deviceSlice';

export const checkLocationAccess = () =>
  updateLocationAccess('checkLocationAccess');

export const requestLocationAccess = () =>
  updateLocationAccess('requestLocationAccess');

/** Never rejects: after a failure the last known access stands. */
function updateLocationAccess(
  method: 'checkLocationAccess' | 'requestLocationAccess',
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { permissions, reportError }) => {
    try {
      dispatch(locationAccessChanged(await permissions[method]()));
    } catch (error) {
      reportError(error, method);
    }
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
