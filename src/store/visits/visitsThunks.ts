import { noticeRaised } from '../noticeSlice';
import { removeUnreadableVisitData } from '../persistence/backups';
import type { AppThunk } from '../types';
import {
  photoRefreshFailed,
  photoRefreshStarted,
  photosRefreshed,
  visitDataCleared,
  visitDeleted,
} from './visitsSlice';

export function deleteVisit(visitId: string): AppThunk {
  return dispatch => {
    dispatch(visitDeleted(visitId));
    dispatch(noticeRaised({ kind: 'visitDeleted', visitId }));
  };
}

export function clearVisitData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { images, reportError }) => {
    dispatch(visitDataCleared());
    try {
      await Promise.all([
        dispatch(removeUnreadableVisitData()),
        images.clearCache(),
      ]);
      dispatch(noticeRaised({ kind: 'visitDataCleared' }));
    } catch (error) {
      reportError(error, 'clearVisitData');
      dispatch(noticeRaised({ kind: 'saveFailed' }));
    }
  };
}

/** Replaces a place's expired photo references, at most once a launch. */
export function refreshPhotos(placeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    if (getState().visits.refreshedPlaceIds[placeId]) {
      return;
    }
    dispatch(photoRefreshStarted(placeId));
    try {
      const photos = await api.getPlacePhotos(placeId);
      dispatch(photosRefreshed({ placeId, photos }));
    } catch {
      dispatch(photoRefreshFailed(placeId));
    }
  };
}
